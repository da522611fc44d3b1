import type { ViewStyle } from "react-native";

import { TARGET } from "@/lib/theme";

export const TITLE_WIDTH = 100;
export const DAY_WIDTH = TARGET;
export const ROW_HEIGHT = 56;
export const HEADING_HEIGHT = 56;

// In a browser, these keep a day that takes the keyboard's focus from staying under the pinned titles or heading.
export const CLEAR_OF_TITLES = { scrollMarginLeft: TITLE_WIDTH } as ViewStyle;
export const CLEAR_OF_HEADING = { scrollMarginTop: HEADING_HEIGHT } as ViewStyle;

const MARGIN = 3;

/** The rows or columns to draw: those in view, and a margin on each side. */
export const windowAt = (leading: number, inView: number): [first: number, last: number] => [
  Math.max(leading - MARGIN, 0),
  leading + Math.ceil(inView) + MARGIN,
];

export const dayColumns = (first: number, count = 1) => ({
  position: "absolute" as const,
  top: 0,
  bottom: 0,
  left: TITLE_WIDTH + first * DAY_WIDTH,
  width: count * DAY_WIDTH,
});
