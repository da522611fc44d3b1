import { IANAZone } from "luxon";

import {
  MAX_FEED_OCCURRENCES,
  MAX_FEED_OCCURRENCES_IN_ALL,
  MAX_HORIZON_DAYS,
  MAX_RENTAL_DAYS,
} from "@peer-rental/core/calendar";
import { DAY_MS, type Interval, type LocalDate, MINUTE_MS, fromMillis } from "@peer-rental/core/time";

import { Effort } from "./effort.ts";
import { type CalendarEvent, readEvent } from "./events.ts";
import { parseComponent, splitCalendar } from "./parse.ts";
import { dayOf } from "./repeat-days.ts";
import { type Occurrence, Revisions, ZONE_SPREAD_DAYS, occurrencesOf, spanOf } from "./series.ts";
import { UnreadableCalendar, tooManyOccurrences } from "./unreadable.ts";
import { clockOf, zoneFinder } from "./zones.ts";

/** Repeats are followed as far as any rental could reach, so that raising the horizon uncovers nothing. */
const REPEAT_DAYS = MAX_HORIZON_DAYS + MAX_RENTAL_DAYS + 1;
const LATEST_READING = Date.UTC(2999, 0);

export interface Place {
  timeZone: string;
  today: LocalDate;
  horizonDays: number;
}

export interface BusyTimes {
  eventCount: number;
  /** On the listing's wall clock, from today on, in order. */
  intervals: Interval[];
}

/** The time that an iCalendar file takes. The zone of this process plays no part. */
export async function readBusyTimes(text: string, place: Place): Promise<BusyTimes> {
  try {
    return await collect(text, place);
  } catch (cause) {
    if (cause instanceof UnreadableCalendar) throw cause;
    // ical.js reports a malformed rule, length or zone with a plain error.
    throw new UnreadableCalendar("That calendar has an event that we can't read.", { cause });
  }
}

async function collect(text: string, { timeZone, today, horizonDays }: Place): Promise<BusyTimes> {
  const effort = new Effort();
  const midnight = Date.parse(today);
  const horizon = midnight + (horizonDays + 1) * DAY_MS;
  const window = { first: midnight - ZONE_SPREAD_DAYS * DAY_MS, last: midnight + REPEAT_DAYS * DAY_MS };
  const local = clockOf(IANAZone.create(timeZone), effort);

  const calendar = await splitCalendar(text, effort);
  const zones = { named: await zoneFinder(calendar.zones, window.last, effort), local: local.toInstant };
  const revisions = new Revisions(effort);
  const events: CalendarEvent[] = [];
  for (const source of calendar.events) {
    await effort.giveWay();
    const event = readEvent(parseComponent(source), zones, window.first, effort);
    if (event) revisions.note(event);
    if (event?.blocks) events.push(event);
  }

  const found: [from: number, until: number][] = [];
  let withinHorizon = 0;
  for (const event of events) {
    await effort.giveWay();
    if (!revisions.isCurrent(event)) continue;
    const isExcluded = revisions.excluding(event);
    for (const occurrence of occurrencesOf(event, window, effort)) {
      await effort.giveWay();
      if (!occurrence) continue;
      effort.spend("occurrence");
      if (isExcluded(occurrence)) continue;
      const [from, until] = event.allDay ? wholeDays(occurrence) : onLocalClock(occurrence, local.toReading);
      if (until <= Math.max(from, midnight) || from >= LATEST_READING) continue;

      if (from < horizon && ++withinHorizon > MAX_FEED_OCCURRENCES) throw tooManyOccurrences();
      if (found.push([from, Math.min(until, LATEST_READING)]) > MAX_FEED_OCCURRENCES_IN_ALL) throw tooManyOccurrences();
    }
  }
  return { eventCount: calendar.events.length, intervals: await toIntervals(found, effort) };
}

/**
 * Storing a block costs far more than finding it, so any after the first `MAX_FEED_OCCURRENCES` become one. They all
 * start beyond the horizon, and taking too much time there can't lead to a double booking.
 */
async function toIntervals(found: [number, number][], effort: Effort): Promise<Interval[]> {
  const kept: [number, number][] = [];
  for (const [from, until] of found.sort((a, b) => a[0] - b[0] || a[1] - b[1])) {
    const previous = kept.at(-1);
    if (previous && kept.length > MAX_FEED_OCCURRENCES) previous[1] = Math.max(previous[1], until);
    else if (from !== previous?.[0] || until !== previous[1]) kept.push([from, until]);
  }
  const intervals: Interval[] = [];
  for (const [from, until] of kept) {
    await effort.giveWay();
    intervals.push({ from: fromMillis(from), until: fromMillis(until) });
  }
  return intervals;
}

/** The end date is exclusive, but an event is never shorter than its one day. */
function wholeDays({ reading, length }: Occurrence): [number, number] {
  const from = dayOf(reading) * DAY_MS;
  return [from, from + Math.max(1, Math.ceil(spanOf(length) / DAY_MS)) * DAY_MS];
}

function onLocalClock({ reading, zone, length }: Occurrence, toReading: (instant: number) => number): [number, number] {
  const start = zone(reading);
  const end = Math.min(
    zone(Math.min(reading + length.days * DAY_MS, LATEST_READING)) + length.milliseconds,
    LATEST_READING,
  );
  if (end <= start) return [0, 0];
  const from = Math.floor(toReading(start) / MINUTE_MS) * MINUTE_MS;
  // While the clocks go back, an event can end at an earlier reading than it began.
  const until = toReading(end) > from ? toReading(end) : from + end - start;
  return [from, Math.ceil(until / MINUTE_MS) * MINUTE_MS];
}
