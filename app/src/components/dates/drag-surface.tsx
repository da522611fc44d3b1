import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

import { selectionAsync } from "expo-haptics";

import { type DragHandlers, HOLD_MS } from "./drag";

/** Around a scrolling grid: a swipe still scrolls, and a finger that is held first drags. */
export function DragSurface({ onDragStart, onDragMove, onDragEnd, children }: DragHandlers & { children: ReactNode }) {
  const drag = Gesture.Pan()
    .withTestId("drag-to-select")
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      void selectionAsync();
      onDragStart({ x, y });
    })
    .onUpdate(({ x, y }) => onDragMove({ x, y }))
    .onFinalize(() => onDragEnd?.());

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
