import type { Point } from "@peer-rental/core/places";

import type { Theme } from "@/lib/theme";

export const METRES_PER_MILE = 1609.344;

export interface MapPin extends Point {
  id: string;
  /** A few characters shown on the pin, such as a price. */
  label: string;
  spokenLabel?: string;
  look?: "plain" | "selected" | "alert" | "faded";
}

export interface MapCircle extends Point {
  id: string;
  miles: number;
  /** Drawn as an outline alone, as for a distance ring. */
  hollow?: boolean;
}

export interface MapViewProps {
  /** What the map shows, for a screen reader. */
  label: string;
  /** The map moves to show `miles` all round `centre` whenever either changes. */
  centre: Point;
  miles: number;
  pins?: MapPin[];
  circles?: MapCircle[];
  onPinPress?: (id: string) => void;
  onMapPress?: (point: Point) => void;
  /** Told how many miles the map spans from side to side, whenever it has moved. */
  onSpanChange?: (miles: number) => void;
  /** Left out, the map fills its parent. */
  height?: number;
}

export const pinColors = (colors: Theme["colors"], look: MapPin["look"] = "plain") =>
  ({
    plain: { fill: colors.background, text: colors.primary },
    selected: { fill: colors.primary, text: colors.onPrimary },
    alert: { fill: colors.errorContainer, text: colors.onErrorContainer },
    faded: { fill: colors.surfaceVariant, text: colors.onSurfaceVariant },
  })[look];

/** Where pins overlap, the higher level is drawn on top. */
export const pinLevel = ({ look }: MapPin): number => (look === "alert" ? 2 : look === "selected" ? 1 : 0);
