import { StyleSheet, View } from "react-native";

import type { LocalDate } from "@peer-rental/core/time";

import { TARGET } from "@/lib/theme";

import { ArrowKeys } from "./arrow-keys";
import { MonthGrid, type MonthGridProps, WeekdayRow } from "./month-grid";
import { type Month, WEEK_LENGTH, addMonths, monthOf, nameMonth } from "./months";
import { Stepper } from "./stepper";

interface MonthPagerProps extends MonthGridProps {
  onTurn: (month: Month) => void;
  earliest?: LocalDate;
  latest?: LocalDate;
}

/** One month at a time. It keeps room for six weeks, so that its arrows stay under the thumb. */
export const MonthPager = ({ onTurn, earliest, latest, ...grid }: MonthPagerProps) => (
  <View>
    <Stepper
      title={nameMonth(grid.month)}
      unit="month"
      isFirst={earliest !== undefined && grid.month <= monthOf(earliest)}
      isLast={latest !== undefined && grid.month >= monthOf(latest)}
      onStep={(by) => onTurn(addMonths(grid.month, by))}
    />
    <WeekdayRow />
    <ArrowKeys stride={WEEK_LENGTH} style={styles.weeks}>
      <MonthGrid {...grid} />
    </ArrowKeys>
  </View>
);

export const MONTH_PAGER_HEIGHT = 7 * TARGET + 28;

const styles = StyleSheet.create({ weeks: { minHeight: 6 * TARGET } });
