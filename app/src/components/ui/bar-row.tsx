import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

import { Fill, Row } from "./stack";
import { Muted } from "./typography";

interface BarRowProps {
  label: string;
  figure: string;
  /** How much of the full length the bar takes, from 0 to 1. */
  share: number;
  quiet?: boolean;
}

/** One line of a horizontal bar chart, which reads as plain text to a screen reader. */
export function BarRow({ label, figure, share, quiet }: BarRowProps) {
  const colors = useColors();
  return (
    <Row>
      <Muted maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.label}>
        {label}
      </Muted>
      <Fill>
        <View
          style={[styles.bar, { width: `${share * 100}%`, backgroundColor: quiet ? colors.outline : colors.primary }]}
        />
      </Fill>
      <Text variant="labelLarge" style={styles.figure}>
        {figure}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: "30%" },
  bar: { height: 14, minWidth: 2, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  figure: { minWidth: 52, textAlign: "right", fontVariant: ["tabular-nums"] },
});
