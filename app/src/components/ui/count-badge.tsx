import { StyleSheet, Text, type TextProps } from "react-native";

import { TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

/** A red count. Unlike Paper's Badge, it grows with its text. */
export function CountBadge({ style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <Text
      {...props}
      numberOfLines={1}
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      style={[styles.badge, { backgroundColor: colors.error, color: colors.onError }, style]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: 12,
    fontSize: 11,
    lineHeight: 18,
    fontWeight: "600",
    textAlign: "center",
    pointerEvents: "none",
  },
});
