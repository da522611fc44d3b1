import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { StatusBar } from "expo-status-bar";

import { PromptHost } from "@/components/ui/overlay/prompt-host";
import { ToastHost } from "@/components/ui/overlay/toast-host";
import { SessionGate } from "@/features/accounts/components/session-gate";
import { WaitingForSignIn } from "@/features/messages/components/waiting-for-sign-in";
import { DemoShortcuts } from "@/features/sandbox/components/demo-shortcuts";
import { useIsWindowClaimed } from "@/hooks/use-whole-window";
import { AppProviders } from "@/lib/app-providers";
import "@/lib/keyboard-access";
import { COLUMN_WIDTH, useColors } from "@/lib/theme";
import { useEarlyLinks } from "@/navigation/early-links";
import { SignedInApp } from "@/navigation/signed-in-app";
import { VisitorApp } from "@/navigation/visitor-app";

function Frame() {
  useEarlyLinks();
  const colors = useColors();
  const maxWidth = useIsWindowClaimed() ? "100%" : COLUMN_WIDTH;
  return (
    <View style={[styles.window, { backgroundColor: colors.elevation.level3 }]}>
      <StatusBar style="light" />
      <Portal.Host>
        <View style={[styles.column, { maxWidth, backgroundColor: colors.background }]}>
          <SessionGate
            visitorScreens={<VisitorApp />}
            shortcuts={
              <>
                <WaitingForSignIn />
                <DemoShortcuts />
              </>
            }
          >
            <SignedInApp />
          </SessionGate>
        </View>
        <PromptHost />
      </Portal.Host>
      <ToastHost />
    </View>
  );
}

export const App = () => (
  <AppProviders>
    <Frame />
  </AppProviders>
);

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  column: { flex: 1, width: "100%", alignSelf: "center" },
});
