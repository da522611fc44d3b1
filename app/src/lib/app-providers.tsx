import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { QueryClientProvider } from "@tanstack/react-query";

import { drawIcon } from "./icons";
import { queryClient } from "./query-client";
import { darkTheme, lightTheme } from "./theme";

const PAPER_SETTINGS = { icon: drawIcon };

// Paper comes last, because what its portals show sees only the providers above it.
export const AppProviders = ({ children }: { children: ReactNode }) => (
  <SafeAreaProvider>
    <KeyboardProvider>
      <QueryClientProvider client={queryClient}>
        <PaperProvider settings={PAPER_SETTINGS} theme={useColorScheme() === "dark" ? darkTheme : lightTheme}>
          {children}
        </PaperProvider>
      </QueryClientProvider>
    </KeyboardProvider>
  </SafeAreaProvider>
);
