import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { ScrollerContext, useProblemScroller } from "@/components/ui/problems-in-view";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "@/lib/keyboard";
import { GUTTER, TARGET } from "@/lib/theme";

/** An action bar with a line of text above its buttons, which rides on the keyboard. */
const ACTION_BAR_ROOM = TARGET + 4 * GUTTER;

/** A screen's scrolling body, with gutters. It keeps the focused field above the keyboard and the action bar. */
export function ScrollBody({ children, gap = GUTTER }: { children: ReactNode; gap?: number }) {
  const { fontScale } = useWindowDimensions();
  const { scroller, scrollProps } = useProblemScroller<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      tabIndex={0}
      bottomOffset={ACTION_BAR_ROOM * fontScale}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={{ gap, padding: GUTTER }}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 } });
