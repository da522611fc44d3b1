import { z } from "zod";

import {
  type Interval,
  type LocalDate,
  MINUTE_MS,
  type Span,
  type WallTime,
  addDays,
  dateOf,
  fromMillis,
  toMillis,
} from "../time/index.ts";

export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

export const intervalSchema = z.object({ from: z.string(), until: z.string() });

export const startOfDay = (date: LocalDate | WallTime): WallTime => `${dateOf(date)}T00:00`;
export const timeOfDay = (time: WallTime): string => time.slice(-"00:00".length);

export const minutesBetween = (from: LocalDate | WallTime, to: LocalDate | WallTime): number =>
  (toMillis(to) - toMillis(from)) / MINUTE_MS;

export const addMinutes = (time: LocalDate | WallTime, minutes: number): WallTime =>
  fromMillis(toMillis(time) + minutes * MINUTE_MS);

export const weekdayOf = (date: LocalDate | WallTime): number => new Date(toMillis(date)).getUTCDay();

export const earlier = (a: string, b: string): string => (a < b ? a : b);
export const later = (a: string, b: string): string => (a > b ? a : b);

/** Whole days come back as inclusive dates, anything else as times. */
export const toSpan = ({ from, until }: Interval): Span =>
  from === startOfDay(from) && until === startOfDay(until)
    ? { start: dateOf(from), end: addDays(dateOf(until), -1) }
    : { start: from, end: until };

/** The first and last day that an interval touches. */
export const daysTouched = ({ from, until }: Interval): Span => ({
  start: dateOf(from),
  end: dateOf(addMinutes(until, -1)),
});

export const widen = ({ from, until }: Interval, minutes: number): Interval => ({
  from: addMinutes(from, -minutes),
  until: addMinutes(until, minutes),
});

/** The same time as sorted intervals, no two of which touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { from, until } of [...intervals].sort((a, b) => (a.from < b.from ? -1 : Number(a.from > b.from)))) {
    const last = merged.at(-1);
    if (last && from <= last.until) last.until = later(last.until, until);
    else merged.push({ from, until });
  }
  return merged;
}

/** The position of the first of some merged intervals that ends after `time`, or their number if none does. */
export function firstEndingAfter(merged: readonly Interval[], time: WallTime): number {
  let [low, high] = [0, merged.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((merged[middle] as Interval).until <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first of some merged intervals that overlaps `wanted`. */
export function firstOverlap(merged: readonly Interval[], wanted: Interval): Interval | undefined {
  const found = merged[firstEndingAfter(merged, wanted.from)];
  return found && found.from < wanted.until ? found : undefined;
}

/** What is left of an interval without `cut`: nothing, one part, or the two sides. */
export const subtractInterval = ({ from, until }: Interval, cut: Interval): Interval[] =>
  [
    { from, until: earlier(until, cut.from) },
    { from: later(from, cut.until), until },
  ].filter((part) => part.from < part.until);
