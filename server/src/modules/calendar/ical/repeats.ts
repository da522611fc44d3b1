import ICAL from "ical.js";
import { RRuleTemporal } from "rrule-temporal";

import { DAY_MS } from "@peer-rental/core/time";

import { type ToInstant, readStamp } from "./stamps.ts";
import { UnreadableEvent, tooMuchToFollow } from "./unreadable.ts";

/** An `RRULE` as ical.js parses it. Only the parts that are read here are named. */
export interface Rule {
  freq?: string;
  until?: string;
  interval?: number;
}

/** The first and last readings that matter. */
export interface Window {
  first: number;
  last: number;
}

interface Series {
  start: number;
  /** Left out for an all-day series. */
  zone?: ToInstant;
}

const MAX_INTERVAL = 1000;
/** The library gives up on a rule after this many steps, which is well above the limit on occurrences. */
const MAX_STEPS = 200_000;

/**
 * The readings within a window at which a rule starts its series. The library is given the wall clock as if it were
 * UTC, because a file may use a zone that only the file defines. `UNTIL` is an instant, so it is applied here.
 */
export function repeatsOf({ start, zone }: Series, { until, ...rule }: Rule, { first, last }: Window): number[] {
  if (!rule.freq || (rule.interval ?? 1) > MAX_INTERVAL) throw new UnreadableEvent("has a repeat that we can't follow");

  const limit = until ? readStamp(until) : undefined;
  const hasEnded = (reading: number) => {
    if (!limit || reading < limit.reading - DAY_MS) return false;
    if (limit.isDate) return reading >= limit.reading + DAY_MS;
    return (limit.zone && zone ? zone(reading) : reading) > limit.reading;
  };
  const end = Math.min(last, (limit?.reading ?? last) + DAY_MS);
  if (end < Math.max(first, start)) return [];

  const repeats = new RRuleTemporal({
    rruleString: [
      `DTSTART:${new Date(start).toISOString().replace(/[-:]|\.\d+/g, "")}`,
      ICAL.stringify.property(["rrule", {}, "recur", rule], ICAL.design.icalendar, true),
    ].join("\n"),
    maxIterations: MAX_STEPS,
    maxCandidateEvaluations: MAX_STEPS,
  });
  try {
    return repeats
      .between(new Date(Math.max(first, start)), new Date(end), true)
      .map(({ epochMilliseconds }) => epochMilliseconds)
      .filter((reading) => !hasEnded(reading));
  } catch (error) {
    throw (error as Error).message.startsWith("Maximum") ? tooMuchToFollow() : error;
  }
}
