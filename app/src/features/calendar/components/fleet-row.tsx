import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import type { LocalDate } from "@peer-rental/core/time";

import { GRID_TEXT_SCALE } from "@/components/dates/day-cell";
import { PinnedCell } from "@/components/dates/two-way-scroll";
import { useColors } from "@/lib/theme";

import { countFreeUnits, entriesOn } from "../entries";
import type { FleetLine } from "../fleet-lines";
import type { FleetCell } from "../fleet-selection";
import { layDays } from "../lanes";
import { ClosedDays } from "./closed-days";
import { DAY_LANES, DayBars } from "./entry-bar";
import { FleetCells, type FleetDay } from "./fleet-cells";
import { useGeometry } from "./fleet-geometry";
import { FleetPrices } from "./fleet-prices";
import { FreeCount } from "./free-count";

const BARS = { lanes: DAY_LANES, top: 14, laneHeight: 20 };
const DENSE_BARS = { lanes: 1, top: 7, laneHeight: 13 };

/** On a listing's own line, how many of its units are free on each day that has no bar. */
const FreeCounts = memo(function FreeCounts({ line, days }: { line: FleetLine; days: FleetDay[] }) {
  const { dayColumns, isDense } = useGeometry();
  const { units } = line.listing;
  return days.map(({ date, column }) =>
    entriesOn(line.drawn, date).length > 0 ? null : (
      <FreeCount
        key={date}
        isShort
        free={countFreeUnits(line.entries, units, date)}
        total={units.length}
        style={[dayColumns(column), { top: isDense ? 2 : 18 }]}
      />
    ),
  );
});

interface FleetRowProps {
  line: FleetLine;
  index: number;
  from: LocalDate;
  to: LocalDate;
  dayCount: number;
  /** The days near the view. */
  days: FleetDay[];
  /** While days are selected, the title is a checkbox. Otherwise it opens the listing's own calendar. */
  isChecked?: boolean;
  firstSelected?: number;
  lastSelected?: number;
  onPressCell: (cell: FleetCell) => void;
  onPressTitle: (line: FleetLine) => void;
}

export const FleetRow = memo(function FleetRow(props: FleetRowProps) {
  const { line, index, from, to, dayCount, days, isChecked, onPressCell, onPressTitle } = props;
  const { firstSelected = 0, lastSelected = -1 } = props;
  const colors = useColors();
  const { dayColumns, rowHeight, titleWidth, isDense } = useGeometry();
  const { listing, unit, drawn } = line;
  const bars = useMemo(() => {
    const { lanes, ...sizes } = isDense ? DENSE_BARS : BARS;
    return <DayBars {...layDays(drawn, from, to, lanes)} {...sizes} columns={dayCount} />;
  }, [drawn, from, to, dayCount, isDense]);
  const listingTitle = listing.active ? listing.title : `${listing.title} (off)`;
  const title = unit ? `${listingTitle} ${unit.name}` : listingTitle;

  return (
    <View style={[styles.row, { top: index * rowHeight, height: rowHeight, borderBottomColor: colors.surfaceVariant }]}>
      <PinnedCell
        style={[
          styles.title,
          {
            width: titleWidth,
            backgroundColor: isChecked ? colors.primaryContainer : unit ? colors.background : colors.card,
            borderRightColor: colors.outlineVariant,
          },
        ]}
      >
        <TouchableRipple
          role={isChecked === undefined ? "button" : "checkbox"}
          aria-checked={isChecked}
          aria-label={isChecked === undefined ? `Calendar of ${title}` : title}
          onPress={() => onPressTitle(line)}
          style={[styles.titleButton, unit && styles.unit]}
        >
          <>
            {isChecked !== undefined && (
              <Icon
                source={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
                size={18}
                color={colors.primary}
              />
            )}
            <Text
              variant="labelMedium"
              numberOfLines={isDense ? 1 : 3}
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
              style={[styles.titleText, !listing.active && { color: colors.muted }]}
            >
              {unit?.name ?? title}
            </Text>
          </>
        </TouchableRipple>
      </PinnedCell>
      {isChecked && (
        <View
          style={[
            dayColumns(firstSelected, lastSelected - firstSelected + 1),
            styles.selected,
            { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
          ]}
        />
      )}
      <ClosedDays line={line} days={days} />
      {!unit && <FleetPrices days={days} tariff={listing.tariff} />}
      {!unit && listing.units.length > 1 && <FreeCounts line={line} days={days} />}
      <View aria-hidden style={[dayColumns(0, dayCount), styles.overlay]}>
        {bars}
      </View>
      <FleetCells
        {...{ line, title, days, firstSelected, lastSelected }}
        firstPosition={(index + 1) * dayCount}
        onPress={onPressCell}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0, flexDirection: "row", borderBottomWidth: 1 },
  title: { borderRightWidth: 1 },
  titleButton: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 8, paddingRight: 4 },
  unit: { paddingLeft: 20 },
  titleText: { flex: 1, letterSpacing: 0 },
  selected: { borderLeftWidth: 2, borderRightWidth: 2 },
  overlay: { pointerEvents: "none" },
});
