import { IANAZone } from "luxon";

import {
  MAX_FEED_OCCURRENCES,
  MAX_FEED_OCCURRENCES_IN_ALL,
  MAX_HORIZON_DAYS,
  MAX_RENTAL_DAYS,
} from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { DAY_MS, type Interval, type LocalDate, MINUTE_MS, fromMillis } from "@peer-rental/core/time";

import { type Occurrence, readEvents } from "./events.ts";
import { joinCalendar, splitCalendar } from "./parse.ts";
import { Revisions, ZONE_SPREAD_DAYS, spanOf } from "./series.ts";
import { Skipped } from "./skipped.ts";
import { dayOf } from "./stamps.ts";
import { UnreadableCalendar, tooMuchToFollow } from "./unreadable.ts";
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
  /** Names the events that were skipped, if any were. */
  skipped: string | null;
  /** If any event repeats: the file's lines about time, from which later occurrences can be found. */
  timetable: string | null;
}

type Readings = [from: number, until: number];

/**
 * The time that an iCalendar file takes. The zone of this process plays no part. A file can make this slow, so the
 * server calls it only through `readInWorker`.
 */
export function readBusyTimes(text: string, { timeZone, today, horizonDays }: Place): BusyTimes {
  const midnight = Date.parse(today);
  const horizon = midnight + (horizonDays + 1) * DAY_MS;
  const window = { first: midnight - ZONE_SPREAD_DAYS * DAY_MS, last: midnight + REPEAT_DAYS * DAY_MS };
  const local = clockOf(IANAZone.create(timeZone));

  const { entries, zones: definitions } = splitCalendar(text);
  const zones = { named: zoneFinder(definitions, window.last), local: local.toInstant };
  const [skipped, revisions] = [new Skipped(), new Revisions()];
  const events = entries.flatMap((entry) =>
    skipped.attempt(entry, () => readEvents(entry.source, zones, window.first)).map((event) => ({ entry, event })),
  );
  for (const { event } of events) revisions.note(event);

  const found: Readings[] = [];
  for (const { entry, event } of events) {
    const expand = () =>
      Array.from(revisions.busyOccurrences(event, window), (occurrence) =>
        occurrence.allDay ? wholeDays(occurrence) : onLocalClock(occurrence, local.toReading),
      );
    for (const [from, until] of skipped.attempt(entry, expand)) {
      if (until <= Math.max(from, midnight) || from >= LATEST_READING) continue;
      if (found.push([from, Math.min(until, LATEST_READING)]) > MAX_FEED_OCCURRENCES_IN_ALL) throw tooMuchToFollow();
    }
  }
  if (found.filter(([from]) => from < horizon).length > MAX_FEED_OCCURRENCES) throw tooMuchToFollow();

  const readable = entries.filter((entry) => !skipped.reasons.has(entry)).map(({ source }) => source);
  const { size } = skipped.reasons;
  if (size > 0 && readable.length === 0) {
    throw new UnreadableCalendar(`We couldn't read any event in that calendar. ${skipped.describe()}`);
  }
  return {
    eventCount: entries.length,
    intervals: toIntervals(found),
    skipped: size > 0 ? `We skipped ${countOf(size, "event")}, whose time is not blocked. ${skipped.describe()}` : null,
    timetable: events.some(({ event }) => event.rules.length > 0) ? joinCalendar([...definitions, ...readable]) : null,
  };
}

/**
 * Storing a block costs far more than finding it, so any after the first `MAX_FEED_OCCURRENCES` become one. They all
 * start beyond the horizon, and taking too much time there can't lead to a double booking.
 */
function toIntervals(found: Readings[]): Interval[] {
  const kept: Readings[] = [];
  for (const [from, until] of found.sort((a, b) => a[0] - b[0] || a[1] - b[1])) {
    const previous = kept.at(-1);
    if (previous && kept.length > MAX_FEED_OCCURRENCES) previous[1] = Math.max(previous[1], until);
    else if (from !== previous?.[0] || until !== previous[1]) kept.push([from, until]);
  }
  return kept.map(([from, until]) => ({ from: fromMillis(from), until: fromMillis(until) }));
}

/** The end date is exclusive, but an event is never shorter than its one day. */
function wholeDays({ reading, length }: Occurrence): Readings {
  const from = dayOf(reading) * DAY_MS;
  return [from, from + Math.max(1, Math.ceil(spanOf(length) / DAY_MS)) * DAY_MS];
}

function onLocalClock({ reading, zone, length }: Occurrence, toReading: (instant: number) => number): Readings {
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
