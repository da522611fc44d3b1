import { type StyleProp, StyleSheet, Text, type TextStyle } from "react-native";

import { type Cents, formatPrice } from "@peer-rental/core/money";

/** At most six characters: `$42.50`, `$1,250`, `$12k`. */
function shorten(price: Cents): string {
  if (price < 100_00) return formatPrice(price);
  const dollars = Math.round(price / 100);
  return dollars < 10_000 ? formatPrice(dollars * 100) : `$${Math.round(dollars / 1000)}k`;
}

/** A price in a calendar's cell. It has no room to grow, and the day's label gives the exact amount. */
export const DayPrice = ({ price, color, style }: { price: Cents; color: string; style?: StyleProp<TextStyle> }) => (
  <Text aria-hidden allowFontScaling={false} style={[styles.price, { color }, style]}>
    {shorten(price)}
  </Text>
);

const styles = StyleSheet.create({ price: { fontSize: 10, lineHeight: 12, textAlign: "center" } });
