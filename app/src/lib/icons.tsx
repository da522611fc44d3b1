import type { ComponentProps } from "react";

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

type GlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

/** Icons are decoration: the control around one carries the label. Paper's own are announced as unnamed images. */
export const drawIcon = ({ name, color, size }: { name: string; color?: string; size: number }) => (
  <MaterialCommunityIcons aria-hidden name={name as GlyphName} color={color} size={size} />
);
