import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { type Span, type WallTime, describeTime } from "@peer-rental/core/time";

import { TARGET, useColors } from "@/lib/theme";

import { ArrowKeys, arrowCell } from "./arrow-keys";
import { GRID_TEXT_SCALE } from "./day-cell";
import { isWithin } from "./selection";

const COLUMNS = 4;

interface TimeGridProps {
  times: WallTime[];
  selection: Span | null;
  isLive?: (time: WallTime) => boolean;
  onPress: (time: WallTime) => void;
}

/** Times of one day, chosen the way days are. */
export function TimeGrid({ times, selection, isLive = () => true, onPress }: TimeGridProps) {
  const colors = useColors();
  return (
    <ArrowKeys stride={COLUMNS} style={styles.grid}>
      {times.map((time, position) => {
        const isSelected = isWithin(selection, time);
        const live = isLive(time);
        const [backgroundColor, color] =
          time === selection?.start || time === selection?.end
            ? [colors.primary, colors.onPrimary]
            : isSelected
              ? [colors.primaryContainer, colors.onPrimaryContainer]
              : live
                ? [colors.elevation.level2, colors.primary]
                : ["transparent", colors.muted];
        return (
          <View key={time} style={styles.cell}>
            <TouchableRipple
              role="button"
              aria-label={describeTime(time) + (isSelected ? ", selected" : live ? "" : ", unavailable")}
              borderless
              onPress={() => onPress(time)}
              style={[styles.time, { backgroundColor }]}
              {...arrowCell(position, position === 0)}
            >
              <Text
                variant={live || isSelected ? "labelLarge" : "bodyMedium"}
                numberOfLines={1}
                maxFontSizeMultiplier={GRID_TEXT_SCALE}
                style={{ color }}
              >
                {describeTime(time)}
              </Text>
            </TouchableRipple>
          </View>
        );
      })}
    </ArrowKeys>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  cell: { width: `${100 / COLUMNS}%`, padding: 2 },
  time: { height: TARGET, borderRadius: 8, alignItems: "center", justifyContent: "center" },
});
