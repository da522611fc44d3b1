import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { QueryClientProvider } from "@tanstack/react-query";

import { drawIcon } from "./icons";
import { KeyboardProvider } from "./keyboard";
import { queryClient } from "./query-client";
import { SideInsets } from "./side-insets";
import { darkTheme, lightTheme } from "./theme";

const PAPER_SETTINGS = { icon: drawIcon };

// Paper comes last, because what its portals show sees only the providers above it.
export function AppProviders({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <SafeAreaProvider>
      <SideInsets backgroundColor={theme.colors.background}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PaperProvider settings={PAPER_SETTINGS} theme={theme}>
              {children}
            </PaperProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SideInsets>
    </SafeAreaProvider>
  );
}
