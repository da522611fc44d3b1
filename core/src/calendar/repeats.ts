import type { Interval, LocalDate, WallTime } from "../time/index.ts";
import { WEEK_MINUTES, addMinutes, minutesBetween } from "./intervals.ts";

/** An interval that repeats every week until `reach`, the end of its last repeat. With no `reach` it never stops. */
export interface Series extends Interval {
  reach: WallTime | null;
}

const weeksFrom = (from: WallTime, to: WallTime) => minutesBetween(from, to) / WEEK_MINUTES;

export const nthRepeat = ({ from, until }: Interval, n: number): Interval => ({
  from: addMinutes(from, n * WEEK_MINUTES),
  until: addMinutes(until, n * WEEK_MINUTES),
});

export const lastRepeat = ({ until, reach }: Series): number => (reach ? weeksFrom(until, reach) : Infinity);

/** The series whose last repeat starts by `lastDay`. */
export const weeklyFrom = (first: Interval, lastDay?: LocalDate | null): Series => ({
  ...first,
  reach: lastDay ? nthRepeat(first, Math.floor(weeksFrom(first.from, `${lastDay}T23:59`))).until : null,
});

/** The numbers of the first and last repeats that overlap a window. If none does, the last is below the first. */
export const repeatsWithin = (series: Series, window: Interval): [first: number, last: number] => [
  Math.max(0, Math.floor(weeksFrom(series.until, window.from)) + 1),
  Math.min(Math.ceil(weeksFrom(series.from, window.until)) - 1, lastRepeat(series)),
];

export function repeatsIn(series: Series, window: Interval): Interval[] {
  const [first, last] = repeatsWithin(series, window);
  return Array.from({ length: last - first + 1 }, (_, index) => nthRepeat(series, first + index));
}
