import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { type LocalDate, type Span, wall } from "@peer-rental/core/time";

import { arrowCell } from "@/components/dates/arrow-keys";
import { GRID_TEXT_SCALE } from "@/components/dates/day-cell";
import { isWithin } from "@/components/dates/selection";
import { PinnedCell } from "@/components/dates/two-way-scroll";
import { useColors } from "@/lib/theme";

import type { FleetCell } from "../fleet-selection";
import type { FleetDay } from "./fleet-cells";
import { useGeometry } from "./fleet-geometry";

interface DayHeadingProps extends FleetDay {
  isToday: boolean;
  isSelected: boolean;
  isTabStop: boolean;
  onPress: (cell: FleetCell) => void;
}

const DayHeading = memo(function DayHeading(props: DayHeadingProps) {
  const { date, column, name, isToday, isSelected, isTabStop, onPress } = props;
  const colors = useColors();
  const { dayColumns, clearOfPinned } = useGeometry();
  const day = wall(date);
  const opensMonth = day.date() === 1;
  return (
    <View style={[dayColumns(column), isSelected && { backgroundColor: colors.primaryContainer }]}>
      <Text
        aria-hidden
        variant="labelSmall"
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
        style={[styles.weekday, opensMonth && styles.month, { color: opensMonth ? colors.primary : colors.muted }]}
      >
        {day.format(opensMonth ? "MMM" : "ddd")}
      </Text>
      <TouchableRipple
        role="button"
        aria-label={[name, isToday && "today", "all listings", isSelected && "selected"].filter(Boolean).join(", ")}
        onPress={() => onPress({ date })}
        style={[styles.day, clearOfPinned]}
        {...arrowCell(column, isTabStop)}
      >
        <View style={[styles.disc, isToday && { borderColor: colors.primary }]}>
          <Text variant="titleSmall" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
            {day.date()}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
});

interface FleetHeadingProps {
  days: FleetDay[];
  /** The leftmost day in view. */
  leading: LocalDate;
  today: LocalDate;
  selection: Span | null;
  areAllChecked: boolean;
  onPressCell: (cell: FleetCell) => void;
  /** The corner checks every row while days are selected, and otherwise goes to a date. */
  onPressCorner: () => void;
}

export function FleetHeading({
  days,
  leading,
  today,
  selection,
  areAllChecked,
  onPressCell,
  onPressCorner,
}: FleetHeadingProps) {
  const colors = useColors();
  const { titleWidth, headingHeight } = useGeometry();
  const month = wall(leading).format("MMM YYYY");
  return (
    <View
      style={[
        styles.heading,
        { height: headingHeight, backgroundColor: colors.card, borderBottomColor: colors.outlineVariant },
      ]}
    >
      <PinnedCell style={{ width: titleWidth, backgroundColor: colors.card }}>
        <TouchableRipple
          role={selection ? "checkbox" : "button"}
          aria-checked={selection ? areAllChecked : undefined}
          aria-label={selection ? "All listings" : `${month}. Go to a date`}
          onPress={() => onPressCorner()}
          style={styles.corner}
        >
          <>
            {selection && (
              <Icon
                source={areAllChecked ? "checkbox-marked" : "checkbox-blank-outline"}
                size={18}
                color={colors.primary}
              />
            )}
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
              style={[styles.label, { color: colors.primary }]}
            >
              {selection ? "All" : month}
            </Text>
            {!selection && <Icon source="menu-down" size={18} color={colors.primary} />}
          </>
        </TouchableRipple>
      </PinnedCell>
      {days.map((day) => (
        <DayHeading
          key={day.date}
          {...day}
          isToday={day.date === today}
          isSelected={isWithin(selection, day.date)}
          isTabStop={day.date === leading}
          onPress={onPressCell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", borderBottomWidth: 1 },
  corner: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 8 },
  label: { flexShrink: 1 },
  weekday: { position: "absolute", top: 6, left: 0, right: 0, textAlign: "center" },
  day: { flex: 1, alignItems: "center", justifyContent: "flex-end", paddingBottom: 4 },
  month: { fontWeight: "700", textTransform: "uppercase" },
  disc: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
});
