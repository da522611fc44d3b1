import { type Ref, useImperativeHandle, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { Text } from "react-native-paper";

import { type LocalDate, addDays } from "@peer-rental/core/time";

import { GUTTER, useColors } from "@/lib/theme";

import { ArrowKeys } from "./arrow-keys";
import { GRID_TEXT_SCALE } from "./day-cell";
import { type Point, cellAt, isOnShow } from "./drag";
import { MonthGrid, type MonthGridProps, WeekdayRow } from "./month-grid";
import { type Month, WEEK_LENGTH, type Week, addMonths, monthOf, nameMonth, weeksOf } from "./months";
import { ScrollingDrag } from "./scrolling-drag";

const TITLE_HEIGHT = 48;

interface PlacedMonth {
  month: Month;
  weeks: Week[];
  offset: number;
  length: number;
}

function placeMonths(first: Month, last: Month, weekHeight: number): PlacedMonth[] {
  const placed: PlacedMonth[] = [];
  for (let month = first, offset = 0; month <= last; month = addMonths(month, 1)) {
    const weeks = weeksOf(month);
    const length = TITLE_HEIGHT + weeks.length * weekHeight;
    placed.push({ month, weeks, offset, length });
    offset += length;
  }
  return placed;
}

export interface MonthScrollerHandle {
  scrollTo: (date: LocalDate) => void;
}

interface MonthScrollerProps extends Omit<MonthGridProps, "month"> {
  first: Month;
  last: Month;
  /** The day that is in view at first. */
  opensAt: LocalDate;
  weekHeight: number;
  onDrag: (from: LocalDate, to: LocalDate) => void;
  ref?: Ref<MonthScrollerHandle>;
}

/** Month after month. Every height is known, so only those near the view are drawn, and a point names a day. */
export function MonthScroller({ first, last, opensAt, onDrag, selection, ref, ...grid }: MonthScrollerProps) {
  const colors = useColors();
  const { weekHeight } = grid;
  const months = useMemo(() => placeMonths(first, last, weekHeight), [first, last, weekHeight]);
  const indexOf = (date: LocalDate) =>
    Math.max(
      months.findLastIndex(({ month }) => month <= monthOf(date)),
      0,
    );

  /** Late in a month, the weeks that have passed are left above the view. */
  function offsetOf(date: LocalDate): number {
    const { offset = 0, weeks = [] } = months[indexOf(date)] ?? {};
    const week = weeks.findIndex(({ last }) => date <= last);
    return offset + (week > 2 ? TITLE_HEIGHT + (week - 1) * weekHeight : 0);
  }

  const list = useRef<ScrollView>(null);
  const view = useRef({ width: 0, scrolled: offsetOf(opensAt) });
  const [topMonth, setTopMonth] = useState(monthOf(opensAt));
  const anchor = useRef<LocalDate>(undefined);
  useImperativeHandle(ref, () => ({ scrollTo: (date) => list.current?.scrollTo({ y: offsetOf(date) }) }));

  const scrollBy = ({ y }: Point) => list.current?.scrollTo({ y: view.current.scrolled + y, animated: false });
  /** Runs when the months are first laid out, and again when a screen that covered them has gone. */
  const restore = () => scrollBy({ x: 0, y: 0 });

  const monthAt = (depth: number) => months.findLast(({ offset }) => offset <= depth);

  function follow(scrolled: number) {
    view.current.scrolled = scrolled;
    setTopMonth(monthAt(scrolled + TITLE_HEIGHT)?.month ?? first);
  }

  function dateAt({ x, y }: Point): LocalDate | undefined {
    const depth = y + view.current.scrolled;
    const placed = monthAt(depth);
    const week = placed?.weeks[cellAt(depth - placed.offset - TITLE_HEIGHT, weekHeight, placed.weeks.length)];
    if (!week) return undefined;
    const column = view.current.width / WEEK_LENGTH;
    return addDays(week.first, cellAt(x - week.indent * column, column, week.dates.length));
  }

  function dragTo(point: Point) {
    const date = dateAt(point);
    if (anchor.current && date) onDrag(anchor.current, date);
  }

  function startDrag(point: Point) {
    anchor.current = dateAt(point);
    dragTo(point);
  }

  // FlatList would do this, but on the web it draws nothing after a jump from its initial index to the very top.
  const { height } = useWindowDimensions();
  const { offset: top = 0, length: topLength = 0 } = months[indexOf(topMonth)] ?? {};
  const near = months.filter(({ offset, length }) => top <= offset + length && offset < top + topLength + height);

  const selectionIn = (month: Month) =>
    selection && monthOf(selection.start) <= month && month <= monthOf(selection.end) ? selection : null;

  return (
    <ArrowKeys stride={WEEK_LENGTH} style={styles.fill}>
      <View style={{ backgroundColor: colors.card }}>
        <WeekdayRow />
      </View>
      <ScrollingDrag onDragStart={startDrag} onDragMove={dragTo} onScrollBy={scrollBy}>
        <ScrollView
          ref={list}
          onContentSizeChange={restore}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => isOnShow(nativeEvent) && follow(nativeEvent.contentOffset.y)}
          onLayout={({ nativeEvent }) => (view.current.width = nativeEvent.layout.width)}
        >
          <View style={{ height: months.reduce((sum, { length }) => sum + length, 0) }}>
            {near.map(({ month, offset }) => (
              <View key={month} style={[styles.month, { top: offset }]}>
                <Text
                  variant="titleMedium"
                  role="heading"
                  aria-level={2}
                  maxFontSizeMultiplier={GRID_TEXT_SCALE}
                  style={styles.title}
                >
                  {nameMonth(month)}
                </Text>
                <MonthGrid {...grid} month={month} selection={selectionIn(month)} skipsTab={month !== topMonth} />
              </View>
            ))}
          </View>
        </ScrollView>
      </ScrollingDrag>
    </ArrowKeys>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  month: { position: "absolute", left: 0, right: 0 },
  title: { height: TITLE_HEIGHT, paddingTop: 14, paddingHorizontal: GUTTER },
});
