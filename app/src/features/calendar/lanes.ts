import { type LocalDate, daysBetween } from "@peer-rental/core/time";

import type { Entry } from "./entries";

/** An entry's first and last cell. They lie outside the track where it runs on beyond it. */
export interface Extent {
  entry: Entry;
  first: number;
  last: number;
}

export interface Bar extends Extent {
  lane: number;
  /** Nothing else is drawn in its cells, so it may fill them. */
  isAlone: boolean;
  runsIn: boolean;
  runsOut: boolean;
}

export interface Track {
  bars: Bar[];
  /** For each cell, how many entries found no lane. */
  hidden: number[];
}

/** Gives each entry, in order, the first lane that is free all along it. */
export function layBars(extents: Extent[], cellCount: number, laneCount: number): Track {
  const lanes = Array.from({ length: laneCount }, () => Array<boolean>(cellCount).fill(false));
  const hidden = Array<number>(cellCount).fill(0);
  const isClear = (cells: boolean[], first: number, last: number) => !cells.slice(first, last + 1).includes(true);

  const placed = extents.flatMap((extent) => {
    const [first, last] = [Math.max(extent.first, 0), Math.min(extent.last, cellCount - 1)];
    if (first > last) return [];
    const lane = lanes.findIndex((cells) => isClear(cells, first, last));
    if (lane < 0) {
      for (let cell = first; cell <= last; cell++) hidden[cell] = (hidden[cell] ?? 0) + 1;
      return [];
    }
    lanes[lane]?.fill(true, first, last + 1);
    return { ...extent, first, last, lane, runsIn: extent.first < first, runsOut: extent.last > last };
  });

  const bars = placed.map((bar) => ({
    ...bar,
    isAlone: lanes.every((cells, lane) => lane === bar.lane || isClear(cells, bar.first, bar.last)),
  }));
  return { bars, hidden };
}

export function layDays(entries: Entry[], from: LocalDate, to: LocalDate, laneCount: number): Track {
  const extents = entries
    .filter(({ days }) => days.start <= to && from <= days.end)
    .map((entry) => ({ entry, first: daysBetween(from, entry.days.start), last: daysBetween(from, entry.days.end) }));
  return layBars(extents, daysBetween(from, to) + 1, laneCount);
}
