import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";

import { useColors } from "@/lib/theme";

interface FreeCountProps {
  free: number;
  total: number;
  /** Only the number, for a narrow cell whose row says the rest. */
  isShort?: boolean;
  style: StyleProp<ViewStyle>;
}

/** How many of a listing's units are free on a day. It has no room to grow, and the day's label says the same. */
export function FreeCount({ free, total, isShort, style }: FreeCountProps) {
  const colors = useColors();
  const [backgroundColor, color] =
    free === total
      ? ["transparent", colors.muted]
      : free === 0
        ? [colors.primary, colors.onPrimary]
        : [colors.secondaryContainer, colors.onSecondaryContainer];
  return (
    <View aria-hidden style={[styles.place, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Text allowFontScaling={false} style={[styles.count, { color }]}>
          {isShort ? `${free}/${total}` : `${free} of ${total}\nfree`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", paddingHorizontal: 2, pointerEvents: "none" },
  pill: { borderRadius: 6, paddingVertical: 2 },
  count: { fontSize: 11, lineHeight: 12, textAlign: "center", letterSpacing: 0 },
});
