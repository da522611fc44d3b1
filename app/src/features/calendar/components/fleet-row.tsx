import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import type { FleetRow as Row } from "@peer-rental/core/calendar";
import type { LocalDate } from "@peer-rental/core/time";

import { GRID_TEXT_SCALE } from "@/components/dates/day-cell";
import { PinnedCell } from "@/components/dates/two-way-scroll";
import { useColors } from "@/lib/theme";

import { entriesOf } from "../entries";
import type { FleetCell } from "../fleet-selection";
import { layDays } from "../lanes";
import { ClosedDays } from "./closed-days";
import { DAY_LANES, DayBars } from "./entry-bar";
import { FleetCells, type FleetDay } from "./fleet-cells";
import { ROW_HEIGHT, TITLE_WIDTH, dayColumns } from "./fleet-geometry";
import { FleetPrices } from "./fleet-prices";

const LANE_HEIGHT = 20;

interface FleetRowProps {
  row: Row;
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
  onPressTitle: (listingId: string) => void;
}

export const FleetRow = memo(function FleetRow(props: FleetRowProps) {
  const { row, index, from, to, dayCount, days, isChecked, onPressCell, onPressTitle } = props;
  const { firstSelected = 0, lastSelected = -1 } = props;
  const colors = useColors();
  const entries = useMemo(() => entriesOf(row), [row]);
  const bars = useMemo(
    () => <DayBars {...layDays(entries, from, to, DAY_LANES)} columns={dayCount} top={14} laneHeight={LANE_HEIGHT} />,
    [entries, from, to, dayCount],
  );
  const { handoverDays } = row.rules;
  const title = row.active ? row.title : `${row.title} (off)`;

  return (
    <View style={[styles.row, { top: index * ROW_HEIGHT, borderBottomColor: colors.surfaceVariant }]}>
      <PinnedCell
        style={[
          styles.title,
          {
            backgroundColor: isChecked ? colors.primaryContainer : colors.card,
            borderRightColor: colors.outlineVariant,
          },
        ]}
      >
        <TouchableRipple
          role={isChecked === undefined ? "button" : "checkbox"}
          aria-checked={isChecked}
          aria-label={isChecked === undefined ? `Calendar of ${title}` : title}
          onPress={() => onPressTitle(row.listingId)}
          style={styles.titleButton}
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
              numberOfLines={3}
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
              style={[styles.titleText, !row.active && { color: colors.muted }]}
            >
              {title}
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
      <ClosedDays days={days} handoverDays={handoverDays} />
      <FleetPrices days={days} tariff={row.tariff} />
      <View aria-hidden style={[dayColumns(0, dayCount), styles.overlay]}>
        {bars}
      </View>
      <FleetCells
        {...{ title, entries, days, handoverDays, firstSelected, lastSelected }}
        listingId={row.listingId}
        tariff={row.tariff}
        firstPosition={(index + 1) * dayCount}
        onPress={onPressCell}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0, height: ROW_HEIGHT, flexDirection: "row", borderBottomWidth: 1 },
  title: { width: TITLE_WIDTH, borderRightWidth: 1 },
  titleButton: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 8, paddingRight: 4 },
  titleText: { flex: 1, letterSpacing: 0 },
  selected: { borderLeftWidth: 2, borderRightWidth: 2 },
  overlay: { pointerEvents: "none" },
});
