import { type ReactNode, memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalDate, Span } from "@peer-rental/core/time";

import { Muted } from "@/components/ui/typography";
import { TARGET } from "@/lib/theme";

import { DayCell, type DayLook, GRID_TEXT_SCALE } from "./day-cell";
import { type Month, WEEKDAYS, WEEK_LENGTH, type Week, weeksOf } from "./months";
import { isWithin } from "./selection";

export interface MonthGridProps {
  month: Month;
  today: LocalDate;
  selection?: Span | null;
  /** Keep it and the other functions stable, and a selection redraws only the days that it changes. */
  lookOf: (date: LocalDate) => DayLook;
  /** Left out, the days only inform. */
  onPressDay?: (date: LocalDate) => void;
  weekHeight?: number;
  /** Among many months, only one is a stop for the Tab key. */
  skipsTab?: boolean;
  /** Drawn over a week. It takes no taps and is not read out, so `lookOf` must say what it shows. */
  renderOverlay?: (week: Week) => ReactNode;
}

/** The days of one month. Every calendar and date picker in the app is made of it. */
export const MonthGrid = memo(function MonthGrid(props: MonthGridProps) {
  const { month, today, selection, lookOf, onPressDay, weekHeight, skipsTab, renderOverlay } = props;
  const weeks = useMemo(
    () =>
      weeksOf(month).map((week) => ({
        ...week,
        days: week.dates.map((date) => ({ date, ...lookOf(date) })),
        overlay: renderOverlay?.(week),
      })),
    [month, lookOf, renderOverlay],
  );
  const live = weeks.flatMap((week) => week.days).filter((day) => !day.disabled);
  const tabStop = (live.find((day) => day.date === (selection?.start ?? today)) ?? live[0])?.date;

  return (
    <View style={styles.grid}>
      {weeks.map(({ first, indent, days, overlay }) => (
        <View key={first} style={[styles.row, indent > 0 && styles.indented]}>
          {days.map((day) => (
            <DayCell
              key={day.date}
              {...day}
              isToday={day.date === today}
              isTabStop={!skipsTab && day.date === tabStop}
              isSelected={isWithin(selection, day.date)}
              isStart={day.date === selection?.start}
              isEnd={day.date === selection?.end}
              height={weekHeight}
              onPress={onPressDay}
            />
          ))}
          {overlay ? (
            <View aria-hidden style={styles.overlay}>
              {overlay}
            </View>
          ) : null}
        </View>
      ))}
    </View>
  );
});

export const WeekdayRow = () => (
  <View aria-hidden style={[styles.grid, styles.row]}>
    {WEEKDAYS.map((weekday) => (
      <Muted key={weekday} variant="labelMedium" maxFontSizeMultiplier={GRID_TEXT_SCALE} style={styles.weekday}>
        {weekday.slice(0, 3)}
      </Muted>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // On a narrow phone the grid spreads into the gutters, so that each day stays a full target.
  grid: { width: "100%", minWidth: WEEK_LENGTH * TARGET, alignSelf: "center" },
  row: { flexDirection: "row" },
  indented: { justifyContent: "flex-end" },
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  weekday: { flex: 1, textAlign: "center", paddingVertical: 6 },
});
