import ICAL from "ical.js";

import { DAY_MS } from "@peer-rental/core/time";

import { type CalendarEvent, readStamp } from "./events.ts";
import { UnreadableCalendar, tooManyOccurrences } from "./unreadable.ts";

/** Enough for an hourly event over six years, or a daily one over a century. */
const MAX_STEPS_PER_RULE = 60_000;
const MAX_INTERVAL = 1000;
const MAX_PART_VALUES = 366;
/** A month or a year of weekdays costs ical.js about as much as this many plain steps. */
const WEEKDAY_SEARCH_STEPS = 100;

interface Rule {
  freq?: string;
  until?: string;
  count?: number;
  interval?: number;
  byday?: unknown;
}

const toTime = (reading: number) => ICAL.Time.fromDateTimeString(new Date(reading).toISOString().slice(0, 19));

/** ical.js searches for ever when a rule never matches, such as every February 30. This one counts its steps. */
class BoundedIterator extends ICAL.RecurIterator {
  // Only declared, as the parent's constructor already takes steps.
  declare private steps: number | undefined;

  private take(steps: number) {
    this.steps = (this.steps ?? 0) + steps;
    if (this.steps > MAX_STEPS_PER_RULE) throw tooManyOccurrences();
  }

  override check_contracting_rules() {
    this.take(1);
    return this.last.year > (this.rule.until?.year ?? 0) || super.check_contracting_rules();
  }

  override increment_month() {
    this.take(this.rule.parts.BYDAY ? WEEKDAY_SEARCH_STEPS : 1);
    super.increment_month();
  }

  override increment_year(years: number) {
    this.take(this.rule.parts.BYDAY ? WEEKDAY_SEARCH_STEPS : 1);
    super.increment_year(years);
  }
}

/** The readings at which one of an event's rules starts it, unless they are all over before `first`. */
export function* repeatsOf(event: CalendarEvent, rule: Rule, first: number, last: number): Generator<number> {
  const { until, ...pattern } = rule;
  const isEndless = !until && !rule.count;
  if (isEndless && rule.freq === "SECONDLY") throw tooManyOccurrences();
  const isOutsize = Object.values(rule).some((values) => Array.isArray(values) && values.length > MAX_PART_VALUES);
  if (!rule.freq || isOutsize || (rule.interval ?? 1) > MAX_INTERVAL) {
    throw new UnreadableCalendar("That calendar has a repeat that we can't follow.");
  }

  const limit = until ? readStamp(until) : undefined;
  const isWithinLimit = (reading: number) => {
    if (!limit) return true;
    if (limit.isDate) return reading < limit.reading + DAY_MS;
    return (limit.zone && !event.allDay ? event.zone(reading) : reading) <= limit.reading;
  };
  const searchEnd = Math.min(last, (limit?.reading ?? last) + DAY_MS);
  if (searchEnd < Math.max(first, event.start)) return;

  const bounded = new ICAL.Recur({ ...pattern, until: toTime(searchEnd) } as ConstructorParameters<
    typeof ICAL.Recur
  >[0]);
  const iterator = new BoundedIterator({ rule: bounded, dtstart: toTime(event.start) });
  for (let time = iterator.next(); time; time = iterator.next()) {
    const reading = Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
    if (reading >= searchEnd - 2 * DAY_MS && !isWithinLimit(reading)) return;
    yield reading;
  }
}
