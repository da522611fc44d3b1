import { StyleSheet, View } from "react-native";

import { StatusBar } from "expo-status-bar";

import { PromptHost } from "@/components/ui/overlay/prompt-host";
import { ToastHost } from "@/components/ui/overlay/toast-host";
import { SessionGate } from "@/features/accounts/components/session-gate";
import { DemoShortcuts } from "@/features/sandbox/components/demo-shortcuts";
import { AppProviders } from "@/lib/app-providers";
import { COLUMN_WIDTH, useColors } from "@/lib/theme";
import { SignedInApp } from "@/navigation/signed-in-app";

function Frame() {
  const colors = useColors();
  return (
    <View style={[styles.window, { backgroundColor: colors.elevation.level3 }]}>
      <StatusBar style="light" />
      <View style={[styles.column, { backgroundColor: colors.background }]}>
        <SessionGate shortcuts={<DemoShortcuts />}>
          <SignedInApp />
        </SessionGate>
      </View>
      <PromptHost />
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
  window: { flex: 1, alignItems: "center", overflow: "hidden" },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH },
});
