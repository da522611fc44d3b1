import type { ComponentProps } from "react";

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

type GlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

/** Icons are decoration: the control around one carries the label. Paper's own are announced as unnamed images. */
export function drawIcon({ name, color, size }: { name: string; color?: string; size: number }) {
  // An error in the console fails every browser test that draws this icon.
  if (!(name in MaterialCommunityIcons.glyphMap)) {
    console.error(`No icon is called "${name}". The web build has only those whose whole names are in the source.`);
  }
  return <MaterialCommunityIcons aria-hidden name={name as GlyphName} color={color} size={size} />;
}
