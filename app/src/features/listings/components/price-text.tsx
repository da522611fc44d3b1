import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useColors } from "@/lib/theme";

/** The price that leads a card or a listing. */
export const PriceText = ({ children, large }: { children: string; large?: boolean }) => (
  <Text variant={large ? "headlineMedium" : "titleLarge"} style={[styles.price, { color: useColors().primary }]}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ price: { fontWeight: "700" } });
