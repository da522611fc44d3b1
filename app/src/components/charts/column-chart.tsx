import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { Text } from "react-native-paper";

import { Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

const HEIGHT = 130;
const BAR_SHARE = 0.6;
/** Room above the tallest bar for its figure. */
const HEADROOM = 1.2;

interface ColumnChartProps {
  /** What the chart shows. A screen reader says this, then every figure. */
  title: string;
  /** Up to about eight, with short labels that differ. */
  bars: { label: string; value: number; muted?: boolean }[];
  describeValue?: (value: number) => string;
}

/** Bars with their figures on top. The chart library is large, so only lazy screens should import this. */
export function ColumnChart({ title, bars, describeValue = String }: ColumnChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  // The library's own initialSpacing is applied twice on the web.
  const inset = (slot * (1 - BAR_SHARE)) / 2;
  const maxValue = HEADROOM * Math.max(1, ...bars.map(({ value }) => value));
  const spoken = `${title}. ${bars.map(({ label, value }) => `${label}: ${describeValue(value)}`).join(", ")}`;

  return (
    <View accessible role="img" aria-label={spoken} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.plot, { borderBottomColor: colors.outline, paddingLeft: inset }]}>
        {width > 0 && (
          <BarChart
            data={bars.map(({ value, muted }) => ({ value, frontColor: muted ? colors.outline : colors.primary }))}
            width={width}
            height={HEIGHT}
            maxValue={maxValue}
            barWidth={slot * BAR_SHARE}
            spacing={slot * (1 - BAR_SHARE)}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
        <Row gap={0} style={styles.figures}>
          {bars.map(({ label, value }) => (
            <Text
              key={label}
              variant="labelSmall"
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={[styles.slot, { marginBottom: (HEIGHT * value) / maxValue }]}
            >
              {describeValue(value)}
            </Text>
          ))}
        </Row>
      </View>
      <Row gap={0} style={styles.labels}>
        {bars.map(({ label }) => (
          <Muted key={label} variant="labelSmall" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.slot}>
            {label}
          </Muted>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: "hidden", borderBottomWidth: 1, pointerEvents: "none" },
  figures: { position: "absolute", left: 0, right: 0, bottom: 2, alignItems: "flex-end" },
  labels: { alignItems: "flex-start", paddingTop: 4 },
  slot: { flex: 1, textAlign: "center", letterSpacing: 0 },
});
