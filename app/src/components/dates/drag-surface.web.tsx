import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { type DragHandlers, HOLD_MS, type Point } from "./drag";

/** A press that wanders less than this is still a tap or a hold. */
const SLOP = 8;

/** A mouse drags at once. A finger must be held first, since a swipe scrolls. */
export function DragSurface({ onDragStart, onDragMove, onDragEnd, children }: DragHandlers & { children: ReactNode }) {
  const view = useRef<View>(null);
  const start = useEffectEvent(onDragStart);
  const move = useEffectEvent(onDragMove);
  const end = useEffectEvent(() => onDragEnd?.());

  useEffect(() => {
    const surface = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    let origin: Point | undefined;
    let hold: ReturnType<typeof setTimeout> | undefined;
    let hasDragged = false;

    function locate({ clientX, clientY }: PointerEvent): Point {
      const { left, top } = surface.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    }
    function begin() {
      if (!origin) return;
      hasDragged = true;
      start(origin);
    }
    function press(event: PointerEvent) {
      release();
      hasDragged = false;
      if (!event.isPrimary || event.button !== 0) return;
      origin = locate(event);
      if (event.pointerType !== "mouse") hold = setTimeout(begin, HOLD_MS);
    }
    function travel(event: PointerEvent) {
      if (!origin) return;
      const point = locate(event);
      if (!hasDragged && Math.hypot(point.x - origin.x, point.y - origin.y) > SLOP) {
        if (event.pointerType === "mouse") begin();
        else release();
      }
      if (hasDragged) move(point);
    }
    function release() {
      clearTimeout(hold);
      if (origin && hasDragged) end();
      origin = undefined;
    }
    function keepFromBrowser(event: Event) {
      if (origin && hasDragged && event.cancelable) event.preventDefault();
    }
    function swallowClick(event: MouseEvent) {
      const isFromKeyboard = event.detail === 0;
      if (hasDragged && !isFromKeyboard) event.stopPropagation();
    }

    surface.addEventListener("pointerdown", press, options);
    window.addEventListener("pointermove", travel, options);
    window.addEventListener("pointerup", release, options);
    window.addEventListener("pointercancel", release, options);
    surface.addEventListener("touchmove", keepFromBrowser, options);
    surface.addEventListener("contextmenu", keepFromBrowser, options);
    surface.addEventListener("click", swallowClick, options);
    return () => {
      release();
      listening.abort();
    };
  }, []);

  return (
    <View ref={view} style={styles.surface}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, userSelect: "none" } });
