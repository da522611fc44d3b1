import { DAY_MS, HOUR_MS, MINUTE_MS } from "@peer-rental/core/time";

import type { Effort } from "./effort.ts";
import { type Rule, modulo, setOf } from "./repeat-days.ts";

const CLOCK_FIELDS = [
  { freq: "HOURLY", part: "byhour", size: HOUR_MS, range: 24 },
  { freq: "MINUTELY", part: "byminute", size: MINUTE_MS, range: 60 },
  { freq: "SECONDLY", part: "bysecond", size: 1000, range: 60 },
] as const;

const valueOf = ({ size, range }: { size: number; range: number }, reading: number) =>
  modulo(Math.floor(reading / size), range);
const ascending = (values: Iterable<number>) => [...values].sort((a, b) => a - b);

/** The length of a rule's period, or of a day if the period is longer. */
export const tickOf = (rule: Rule): number => CLOCK_FIELDS.find(({ freq }) => freq === rule.freq)?.size ?? DAY_MS;

/** Each of `offsets` added to each of `bases`, in order. */
function combine(bases: number[], offsets: number[], effort: Effort): number[] {
  effort.spend("candidate", bases.length * offsets.length);
  const sums = [];
  for (const base of bases) for (const offset of offsets) sums.push(base + offset);
  return sums;
}

/** Turns the days that a rule picks in a period into the readings at which it starts on them. */
export function timePicker(rule: Rule, start: number, effort: Effort): (days: number[]) => number[] {
  const tick = tickOf(rule);
  const withinTick = CLOCK_FIELDS.filter(({ size }) => size < tick).reduce(
    (times, field) => {
      const offsets = ascending(setOf(rule[field.part]) ?? [valueOf(field, start)]).map((value) => value * field.size);
      return combine(times, offsets, effort);
    },
    [0],
  );
  const positions = [...(setOf(rule.bysetpos) ?? [])];
  function atPositions(readings: number[]): number[] {
    if (positions.length === 0) return readings;
    effort.spend("period", positions.length);
    return ascending(new Set(positions.flatMap((place) => readings.at(place > 0 ? place - 1 : place) ?? [])));
  }
  if (tick === DAY_MS) {
    return (days) =>
      atPositions(
        combine(
          days.map((day) => day * DAY_MS),
          withinTick,
          effort,
        ),
      );
  }

  const offsets = atPositions(withinTick);
  const [firstTick, stride] = [start - modulo(start, tick), tick * (rule.interval ?? 1)];
  const filters = CLOCK_FIELDS.flatMap((field) => {
    const wanted = field.size >= tick && setOf(rule[field.part]);
    return wanted ? (reading: number) => wanted.has(valueOf(field, reading)) : [];
  });
  return ([day]) => {
    if (day === undefined) return [];
    effort.spend("candidate", (DAY_MS / stride) * (1 + 2 * filters.length));
    const ticks = [];
    for (let at = day * DAY_MS + modulo(firstTick - day * DAY_MS, stride); at < (day + 1) * DAY_MS; at += stride) {
      if (filters.every((allows) => allows(at))) ticks.push(at);
    }
    return combine(ticks, offsets, effort);
  };
}
