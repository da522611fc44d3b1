import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GUTTER } from "@/lib/theme";

/** A screen's scrolling body, with gutters. It keeps the focused field above the keyboard. */
export const ScrollBody = ({ children, gap = GUTTER }: { children: ReactNode; gap?: number }) => (
  <KeyboardAwareScrollView
    tabIndex={0}
    bottomOffset={2 * GUTTER}
    keyboardShouldPersistTaps="handled"
    style={styles.scroll}
    contentContainerStyle={{ gap, padding: GUTTER }}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({ scroll: { flex: 1 } });
