import {
  DAY_MINUTES,
  type Series,
  addMinutes,
  earlier,
  lastRepeat,
  later,
  nthRepeat,
  repeatsIn,
  repeatsWithin,
  startOfDay,
  subtractInterval,
} from "@peer-rental/core/calendar";
import { type Interval, type WallTime, overlaps } from "@peer-rental/core/time";

import type { BlockRow } from "./tables.ts";

/** A block that doesn't repeat is a series of one. */
export const seriesOf = ({ starts, ends, reach, weekly }: BlockRow): Series => ({
  from: starts,
  until: ends,
  reach: weekly ? reach : ends,
});

export function firstOccurrenceIn(block: BlockRow, window: Interval): Interval | undefined {
  const [first, last] = repeatsWithin(seriesOf(block), window);
  return first <= last ? nthRepeat(seriesOf(block), first) : undefined;
}

export const isLive = ({ stage }: BlockRow): boolean => stage === "reserved" || stage === "out";

/** Whether two blocks have a unit in common. */
export const shareUnit = (a: Pick<BlockRow, "unitId">, b: Pick<BlockRow, "unitId">): boolean =>
  !a.unitId || !b.unitId || a.unitId === b.unitId;

export const isOverdue = ({ stage, due }: BlockRow, now: WallTime): boolean =>
  stage === "out" && due !== null && due < now;

/** The time that a block takes within a window. An overdue item takes each day as it comes, until it is back. */
export function occurrencesIn(block: BlockRow, window: Interval, now: WallTime): Interval[] {
  if (block.weekly) return repeatsIn(seriesOf(block), window);
  const until = isOverdue(block, now) ? later(block.ends, addMinutes(startOfDay(now), DAY_MINUTES)) : block.ends;
  const taken = { from: block.starts, until };
  return overlaps(taken, window) ? [taken] : [];
}

/** From pickup to return, for a booking. */
export const timeOut = (block: BlockRow, now: WallTime): Interval | undefined =>
  block.pickup && block.due ? { from: block.pickup, until: isOverdue(block, now) ? now : block.due } : undefined;

/** What is left of a block once `cut` is freed. The pieces still need ids of their own. */
export function remainderOf(block: BlockRow, cut: Interval): BlockRow[] {
  const series = seriesOf(block);
  const [first, last] = repeatsWithin(series, cut);
  const piece = ({ from, until }: Interval) => ({ ...block, starts: from, ends: until, reach: until, weekly: false });
  const ragged = [...new Set([first, last])].flatMap((n) => subtractInterval(nthRepeat(series, n), cut)).map(piece);
  if (!block.weekly) return ragged;

  const before = first > 0 ? [{ ...block, reach: nthRepeat(series, first - 1).until }] : [];
  const next = nthRepeat(series, last + 1);
  const after = last < lastRepeat(series) ? [{ ...block, starts: next.from, ends: next.until }] : [];
  return [...before, ...ragged, ...after];
}

export const hullOf = (intervals: Interval[]): Interval =>
  intervals.reduce((a, b) => ({ from: earlier(a.from, b.from), until: later(a.until, b.until) }));
