import { DAY_MS } from "@peer-rental/core/time";

import type { Effort } from "./effort.ts";
import { type Rule, dayOf, dayPicker, periodsOf } from "./repeat-days.ts";
import { tickOf, timePicker } from "./repeat-times.ts";
import { type ToInstant, readStamp } from "./stamps.ts";
import { UnreadableCalendar, tooManyOccurrences } from "./unreadable.ts";

const MAX_INTERVAL = 1000;

interface Series {
  start: number;
  /** Left out for an all-day series. */
  zone?: ToInstant;
}

/**
 * The readings from `first` to `last` at which a rule starts its series, a period at a time, so that the caller can
 * pause even while none match. ical.js has an iterator, but it can't skip the past, and on some rules never returns.
 */
export function* repeatsOf(
  { start, zone }: Series,
  rule: Rule,
  { first, last }: { first: number; last: number },
  effort: Effort,
): Generator<number[]> {
  if (rule.freq === "SECONDLY" && !rule.until && !rule.count) throw tooManyOccurrences();
  if (!rule.freq || (rule.interval ?? 1) > MAX_INTERVAL) {
    throw new UnreadableCalendar("That calendar has a repeat that we can't follow.");
  }

  const limit = rule.until ? readStamp(rule.until) : undefined;
  const hasEnded = (reading: number) => {
    if (!limit || reading < limit.reading - DAY_MS) return false;
    if (limit.isDate) return reading >= limit.reading + DAY_MS;
    return (limit.zone && zone ? zone(reading) : reading) > limit.reading;
  };
  const searchEnd = Math.min(last, (limit?.reading ?? last) + DAY_MS);
  if (searchEnd < Math.max(first, start)) return;

  effort.spend("rule");
  const { numberOf, firstDay } = periodsOf(rule);
  const [daysIn, readingsOn] = [dayPicker(rule, dayOf(start), effort), timePicker(rule, start, effort)];
  const stride = tickOf(rule) === DAY_MS ? (rule.interval ?? 1) : 1;
  const [firstPeriod, lastPeriod] = [numberOf(dayOf(start)), numberOf(dayOf(searchEnd))];
  // Only a count needs the past.
  const skipped = rule.count || first <= start ? 0 : Math.floor((numberOf(dayOf(first)) - firstPeriod) / stride);

  let left = rule.count || Infinity;
  for (let period = firstPeriod + skipped * stride; period <= lastPeriod && left > 0; period += stride) {
    const wanted = [];
    for (const reading of readingsOn(daysIn({ from: firstDay(period), until: firstDay(period + 1) }))) {
      if (reading < start) continue;
      if (reading > searchEnd || hasEnded(reading)) left = 0;
      if (left-- <= 0) break;
      if (reading >= first) wanted.push(reading);
    }
    yield wanted;
  }
}
