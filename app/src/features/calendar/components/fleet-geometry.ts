import { createContext, use } from "react";
import { Platform, type ViewStyle, useWindowDimensions } from "react-native";

import { TARGET } from "@/lib/theme";

function geometryOf(
  sizes: Record<"titleWidth" | "dayWidth" | "rowHeight" | "headingHeight", number>,
  isDense: boolean,
) {
  const { titleWidth, dayWidth, headingHeight } = sizes;
  return {
    ...sizes,
    isDense,
    dayColumns: (first: number, count = 1) => ({
      position: "absolute" as const,
      top: 0,
      bottom: 0,
      left: titleWidth + first * dayWidth,
      width: count * dayWidth,
    }),
    /** In a browser, this keeps a day that takes the keyboard's focus from staying under the pinned titles or heading. */
    clearOfPinned: { scrollMarginLeft: titleWidth, scrollMarginTop: headingHeight } as ViewStyle,
  };
}

export const FOR_THUMBS = geometryOf({ titleWidth: 100, dayWidth: TARGET, rowHeight: 56, headingHeight: 56 }, false);
const FOR_A_MOUSE = geometryOf({ titleWidth: 220, dayWidth: 36, rowHeight: 32, headingHeight: 52 }, true);
const DESKTOP_WIDTH = 1100;

/** A desktop window gets small cells, so that a month of a yard is in view at once. */
export const useFittingGeometry = () =>
  useWindowDimensions().width >= DESKTOP_WIDTH && Platform.OS === "web" ? FOR_A_MOUSE : FOR_THUMBS;

export const FleetGeometry = createContext(FOR_THUMBS);
export const useGeometry = () => use(FleetGeometry);

const MARGIN = 3;

/** The rows or columns to draw: those in view, and a margin on each side. */
export const windowAt = (leading: number, inView: number): [first: number, last: number] => [
  Math.max(leading - MARGIN, 0),
  leading + Math.ceil(inView) + MARGIN,
];
