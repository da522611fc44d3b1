import type { NativeScrollEvent } from "react-native";

/** How long a finger rests before it drags and no longer scrolls. */
export const HOLD_MS = 300;

/** Measured from the surface's top left corner, however far its content has scrolled. */
export interface Point {
  x: number;
  y: number;
}

export interface DragHandlers {
  onDragStart: (point: Point) => void;
  onDragMove: (point: Point) => void;
  onDragEnd?: () => void;
}

/** Which of `count` cells of equal `size` holds `offset`. Beyond either end, it is the nearest. */
export const cellAt = (offset: number, size: number, count: number): number =>
  Math.min(Math.max(Math.floor(offset / size), 0), count - 1);

/** In a browser, a scroll view that another screen has just covered reports an offset of 0, which is not its own. */
export const isOnShow = ({ layoutMeasurement }: NativeScrollEvent): boolean => layoutMeasurement.height > 0;
