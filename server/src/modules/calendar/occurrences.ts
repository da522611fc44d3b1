import {
  DAY_MINUTES,
  WEEK_MINUTES,
  addMinutes,
  earlier,
  later,
  minutesBetween,
  startOfDay,
  subtractInterval,
} from "@peer-rental/core/calendar";
import { type Interval, type WallTime, overlaps } from "@peer-rental/core/time";

import type { BlockRow } from "./tables.ts";

const nthRepeat = ({ starts, ends }: BlockRow, n: number): Interval => ({
  from: addMinutes(starts, n * WEEK_MINUTES),
  until: addMinutes(ends, n * WEEK_MINUTES),
});

const weeksFrom = (from: WallTime, to: WallTime) => minutesBetween(from, to) / WEEK_MINUTES;

const lastRepeat = (block: BlockRow) => (block.reach ? weeksFrom(block.ends, block.reach) : Infinity);

/** The numbers of the first and last repeats that overlap a window. If none does, the last is below the first. */
function repeatsWithin(block: BlockRow, window: Interval): [first: number, last: number] {
  const first = Math.max(0, Math.floor(weeksFrom(block.ends, window.from)) + 1);
  const last = Math.ceil(weeksFrom(block.starts, window.until)) - 1;
  return [first, Math.min(last, block.weekly ? lastRepeat(block) : 0)];
}

export function firstOccurrenceIn(block: BlockRow, window: Interval): Interval | undefined {
  const [first, last] = repeatsWithin(block, window);
  return first <= last ? nthRepeat(block, first) : undefined;
}

export const isOverdue = ({ stage, due }: BlockRow, now: WallTime): boolean =>
  stage === "out" && due !== null && due < now;

/** The time that a block takes within a window. An overdue item takes each day as it comes, until it is back. */
export function occurrencesIn(block: BlockRow, window: Interval, now: WallTime): Interval[] {
  if (block.weekly) {
    const [first, last] = repeatsWithin(block, window);
    return Array.from({ length: last - first + 1 }, (_, index) => nthRepeat(block, first + index));
  }
  const until = isOverdue(block, now) ? later(block.ends, addMinutes(startOfDay(now), DAY_MINUTES)) : block.ends;
  const taken = { from: block.starts, until };
  return overlaps(taken, window) ? [taken] : [];
}

/** From pickup to return, for a booking. */
export const timeOut = (block: BlockRow, now: WallTime): Interval | undefined =>
  block.pickup && block.due ? { from: block.pickup, until: isOverdue(block, now) ? now : block.due } : undefined;

/** What is left of a block once `cut` is freed. The pieces still need ids of their own. */
export function remainderOf(block: BlockRow, cut: Interval): BlockRow[] {
  const [first, last] = repeatsWithin(block, cut);
  const piece = ({ from, until }: Interval) => ({ ...block, starts: from, ends: until, reach: until, weekly: false });
  const ragged = [...new Set([first, last])].flatMap((n) => subtractInterval(nthRepeat(block, n), cut)).map(piece);
  if (!block.weekly) return ragged;

  const before = first > 0 ? [{ ...block, reach: nthRepeat(block, first - 1).until }] : [];
  const next = nthRepeat(block, last + 1);
  const after = last < lastRepeat(block) ? [{ ...block, starts: next.from, ends: next.until }] : [];
  return [...before, ...ragged, ...after];
}

/** The end of the last repeat that starts by `lastStart`. */
export const reachOfRepeats = (first: Interval, lastStart: WallTime): WallTime =>
  addMinutes(first.until, Math.floor(weeksFrom(first.from, lastStart)) * WEEK_MINUTES);

export const hullOf = (intervals: Interval[]): Interval =>
  intervals.reduce((a, b) => ({ from: earlier(a.from, b.from), until: later(a.until, b.until) }));
