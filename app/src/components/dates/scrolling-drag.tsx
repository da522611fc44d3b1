import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useStableCallback } from "@/hooks/use-stable-callback";

import type { DragHandlers, Point } from "./drag";
import { DragSurface } from "./drag-surface";

/** Less than half a cell, so that a drag can rest on the last cell in view. */
const EDGE = 14;
const TICK_MS = 32;
const MAX_STEP = 28;

/** How far to scroll in one tick. The further past an edge the pointer is, the faster. */
function stepAt(position: number, start: number, end: number): number {
  const past = position < start + EDGE ? position - start - EDGE : Math.max(position - end + EDGE, 0);
  return Math.max(-MAX_STEP, Math.min(past, MAX_STEP));
}

interface ScrollingDragProps extends Omit<DragHandlers, "onDragEnd"> {
  /** Where the part that scrolls begins, if some of the surface is pinned. */
  corner?: Point;
  onScrollBy: (step: Point) => void;
  children: ReactNode;
}

/** A `DragSurface` that scrolls its grid while a drag rests at an edge. */
export function ScrollingDrag({
  corner = { x: 0, y: 0 },
  onDragStart,
  onDragMove,
  onScrollBy,
  children,
}: ScrollingDragProps) {
  const size = useRef({ width: Infinity, height: Infinity });
  const drag = useRef<{ origin: Point; pointer?: Point; timer: ReturnType<typeof setInterval> }>(undefined);

  const tick = useStableCallback(() => {
    const { origin, pointer } = drag.current ?? {};
    if (!origin || !pointer) return;
    const x = stepAt(pointer.x, corner.x, size.current.width);
    // A drag along a pinned heading is about the columns only.
    const y = origin.y < corner.y ? 0 : stepAt(pointer.y, corner.y, size.current.height);
    if ((x === 0 && y === 0) || origin.x < corner.x) return;
    onScrollBy({ x, y });
    onDragMove(pointer);
  });

  const stop = useStableCallback(() => clearInterval(drag.current?.timer));
  useEffect(() => stop, [stop]);

  function start(origin: Point) {
    stop();
    drag.current = { origin, timer: setInterval(tick, TICK_MS) };
    onDragStart(origin);
  }
  function move(pointer: Point) {
    if (drag.current) drag.current.pointer = pointer;
    onDragMove(pointer);
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}>
      <DragSurface onDragStart={start} onDragMove={move} onDragEnd={stop}>
        {children}
      </DragSurface>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
