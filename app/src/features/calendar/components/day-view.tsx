import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import {
  type RentalRules,
  SLOT_MINUTES,
  addMinutes,
  earlier,
  hoursOn,
  later,
  slotsWithin,
} from "@peer-rental/core/calendar";
import {
  type Interval,
  type LocalDate,
  type Span,
  addDays,
  describeTime,
  toInterval,
  wall,
} from "@peer-rental/core/time";

import { ArrowKeys, arrowCell } from "@/components/dates/arrow-keys";
import { GRID_TEXT_SCALE } from "@/components/dates/day-cell";
import { type Point, cellAt } from "@/components/dates/drag";
import { ScrollingDrag } from "@/components/dates/scrolling-drag";
import { Stepper } from "@/components/dates/stepper";
import { Muted } from "@/components/ui/typography";
import { GAP, TARGET, useColors } from "@/lib/theme";

import { type Entry, describeState, entriesDuring } from "../entries";
import { layBars } from "../lanes";
import { EntryBar } from "./entry-bar";

const TIME_WIDTH = 76;

interface DayViewProps {
  date: LocalDate;
  range: Span;
  rules: RentalRules;
  entries: Entry[];
  selection: Span | null;
  onTurn: (date: LocalDate) => void;
  onPressSlot: (slot: Span) => void;
  onDrag: (from: Span, to: Span) => void;
}

/** The opening hours, stretched to take in whatever starts or ends outside them, as it can once they have changed. */
function hoursShown(rules: RentalRules, date: LocalDate, entries: Entry[]): Interval {
  const day = toInterval({ start: date, end: date });
  let { from, until } = hoursOn(rules, date);
  for (const entry of entries.filter(({ kind }) => kind !== "turnaround")) {
    const firstSlot = { from: entry.from, until: addMinutes(entry.from, SLOT_MINUTES) };
    const lastSlot = { from: addMinutes(entry.until, -SLOT_MINUTES), until: entry.until };
    for (const slot of [entry.from > day.from && firstSlot, entry.until < day.until && lastSlot]) {
      if (slot) [from, until] = [earlier(from, slot.from), later(until, slot.until)];
    }
  }
  return { from: later(from, day.from), until: earlier(until, day.until) };
}

/** One day's opening hours, half an hour to a row. */
export function DayView({ date, range, rules, entries, selection, onTurn, onPressSlot, onDrag }: DayViewProps) {
  const colors = useColors();
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const anchor = useRef<Span>(undefined);

  const ofDay = entriesDuring(entries, { start: date, end: date });
  const times = slotsWithin(hoursShown(rules, date, ofDay));
  const slots = times.slice(0, -1).map((start, position) => ({ start, end: times[position + 1] ?? start }));
  const extents = ofDay
    .map((entry) => ({
      entry,
      first: slots.findIndex(({ end }) => entry.from < end),
      last: slots.findLastIndex(({ start }) => start < entry.until),
    }))
    .filter(({ first }) => first >= 0);
  const { bars } = layBars(extents, slots.length, extents.length);
  const laneWidth = 100 / (Math.max(0, ...bars.map(({ lane }) => lane)) + 1);

  const isSelected = (slot: Span) => selection !== null && selection.start <= slot.start && slot.end <= selection.end;
  const selected = { top: slots.findIndex(isSelected) * TARGET, height: slots.filter(isSelected).length * TARGET };

  const slotAt = ({ y }: Point) => slots[cellAt(y + scrolled.current, TARGET, slots.length)];
  function dragTo(point: Point) {
    const slot = slotAt(point);
    if (anchor.current && slot) onDrag(anchor.current, slot);
  }
  function startDrag(point: Point) {
    anchor.current = slotAt(point);
    dragTo(point);
  }

  return (
    <ArrowKeys stride={1} style={styles.fill}>
      <View style={{ backgroundColor: colors.card }}>
        <Stepper
          title={wall(date).format("dddd, MMMM D")}
          unit="day"
          isFirst={date <= range.start}
          isLast={date >= range.end}
          onStep={(by) => onTurn(addDays(date, by))}
        />
      </View>
      <ScrollingDrag
        onDragStart={startDrag}
        onDragMove={dragTo}
        onScrollBy={({ y }) => list.current?.scrollTo({ y: scrolled.current + y, animated: false })}
      >
        <ScrollView
          ref={list}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        >
          {selection && <View style={[styles.selection, selected, { backgroundColor: colors.primaryContainer }]} />}
          {slots.map((slot, position) => {
            const state = describeState(entriesDuring(ofDay, slot)) + (isSelected(slot) ? ", selected" : "");
            const isOnTheHour = slot.start.endsWith(":00");
            return (
              <TouchableRipple
                key={slot.start}
                role="button"
                aria-label={`${describeTime(slot.start)} to ${describeTime(slot.end)}, ${state}`}
                onPress={() => onPressSlot(slot)}
                style={[styles.slot, { borderTopColor: isOnTheHour ? colors.outlineVariant : colors.card }]}
                {...arrowCell(position, position === 0)}
              >
                <Muted variant={isOnTheHour ? "labelMedium" : "bodySmall"} maxFontSizeMultiplier={GRID_TEXT_SCALE}>
                  {describeTime(slot.start)}
                </Muted>
              </TouchableRipple>
            );
          })}
          <View aria-hidden style={styles.overlay}>
            {bars.map(({ entry, first, last, lane, isAlone }) => (
              <EntryBar
                key={entry.key}
                entry={entry}
                style={[
                  styles.bar,
                  { top: first * TARGET + 2, height: (last - first + 1) * TARGET - 3 },
                  isAlone ? styles.wide : { left: `${lane * laneWidth}%`, right: `${100 - (lane + 1) * laneWidth}%` },
                ]}
              />
            ))}
          </View>
          {selection && <View style={[styles.selection, styles.outline, selected, { borderColor: colors.primary }]} />}
        </ScrollView>
      </ScrollingDrag>
    </ArrowKeys>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slot: { height: TARGET, borderTopWidth: 1, paddingTop: 4, paddingLeft: GAP },
  selection: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  outline: { borderWidth: 2, borderRadius: 4 },
  overlay: { position: "absolute", top: 0, bottom: 0, left: TIME_WIDTH, right: GAP, pointerEvents: "none" },
  bar: { alignItems: "flex-start", padding: GAP, paddingHorizontal: GAP },
  wide: { left: 0, right: 0 },
});
