import { setImmediate as nextTurn } from "node:timers/promises";

import { IANAZone } from "luxon";

import { MAX_FEED_OCCURRENCES, MAX_HORIZON_DAYS, MAX_RENTAL_DAYS } from "@peer-rental/core/calendar";
import { DAY_MS, type Interval, type LocalDate, MINUTE_MS } from "@peer-rental/core/time";

import { type CalendarEvent, type Length, type Stamp, readEvent } from "./events.ts";
import { parseCalendar } from "./parse.ts";
import { repeatsOf } from "./repeats.ts";
import { UnreadableCalendar, tooManyOccurrences } from "./unreadable.ts";
import { type ToInstant, UTC, clockOf, zoneFinder } from "./zones.ts";

/** Repeats are followed as far as any rental could reach, so that raising the horizon uncovers nothing. */
const REPEAT_DAYS = MAX_HORIZON_DAYS + MAX_RENTAL_DAYS + 1;
const MAX_KEPT_OCCURRENCES = 4 * MAX_FEED_OCCURRENCES;
const LATEST_READING = Date.UTC(2999, 0);
const TURN_MS = 10;
const MAX_WORK_MS = 10_000;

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
  const pace = pacer();
  const first = Date.parse(today);
  const [horizon, last] = [first + (horizonDays + 1) * DAY_MS, first + REPEAT_DAYS * DAY_MS];
  const local = clockOf(IANAZone.create(timeZone));

  const calendar = parseCalendar(text);
  const zones = { named: zoneFinder(calendar.zones, last), local: local.toInstant };
  const events: CalendarEvent[] = [];
  for (const component of calendar.events) {
    await pace();
    const event = readEvent(component, zones);
    if (event) events.push(event);
  }

  const found = new Map<string, Interval>();
  let [total, withinHorizon] = [0, 0];
  for (const { event, isExcluded } of currentEvents(events)) {
    for (const occurrence of occurrencesOf(event, first, last)) {
      await pace();
      if (occurrence.reading + spanOf(occurrence.length) < first - 2 * DAY_MS || isExcluded(occurrence)) continue;
      const [from, until] = event.allDay ? wholeDays(occurrence) : onLocalClock(occurrence, local.toReading);
      if (until <= Math.max(from, first) || from >= LATEST_READING) continue;

      if (from < horizon) withinHorizon++;
      if (withinHorizon > MAX_FEED_OCCURRENCES || ++total > MAX_KEPT_OCCURRENCES) throw tooManyOccurrences();
      const interval = { from: toWallTime(from), until: toWallTime(until) };
      found.set(interval.from + interval.until, interval);
    }
  }
  return {
    eventCount: calendar.events.length,
    intervals: [...found].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, interval]) => interval),
  };
}

/** Lets other requests in while a large file is read, and gives up on one that takes too long. */
function pacer(): () => Promise<void> {
  let [turnStarted, worked] = [performance.now(), 0];
  return async () => {
    const turn = performance.now() - turnStarted;
    if (turn < TURN_MS) return;
    worked += turn;
    if (worked > MAX_WORK_MS) throw tooManyOccurrences();
    await nextTurn();
    turnStarted = performance.now();
  };
}

interface Occurrence {
  reading: number;
  zone: ToInstant;
  length: Length;
}

const spanOf = ({ days, milliseconds }: Length) => days * DAY_MS + milliseconds;
const dayOf = (reading: number) => Math.floor(reading / DAY_MS);
const toWallTime = (reading: number) => new Date(Math.min(reading, LATEST_READING)).toISOString().slice(0, 16);

function* occurrencesOf(event: CalendarEvent, first: number, last: number): Generator<Occurrence> {
  const { zone, length } = event;
  yield { reading: event.start, zone, length };
  for (const { start, length: ownLength = length } of event.extraStarts) {
    const reading = start.isDate ? start.reading + event.start - dayOf(event.start) * DAY_MS : start.reading;
    yield { reading, zone: start.zone ?? zone, length: ownLength };
  }
  for (const rule of event.rules) {
    for (const reading of repeatsOf(event, rule, first - spanOf(length) - 2 * DAY_MS, last)) {
      if (reading !== event.start) yield { reading, zone, length };
    }
  }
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

/** The latest version of each event that takes time, with a test for its occurrences that were removed or moved. */
function* currentEvents(events: CalendarEvent[]) {
  const keyOf = ({ uid, replaces }: CalendarEvent) => `${replaces?.reading}:${uid}`;
  const latest = new Map<string, number>();
  const movedFrom = new Map<string, Stamp[]>();
  for (const event of events.filter(({ uid }) => uid)) {
    latest.set(keyOf(event), Math.max(event.sequence, latest.get(keyOf(event)) ?? 0));
    const moved = movedFrom.get(event.uid) ?? [];
    if (event.replaces) moved.push(event.replaces);
    movedFrom.set(event.uid, moved);
  }

  const current = events.filter((event) => event.sequence >= (latest.get(keyOf(event)) ?? 0));
  const cancelledSeries = new Set(current.flatMap((event) => (event.cancelled && !event.replaces ? event.uid : [])));
  for (const event of current) {
    if (!event.blocks || (event.replaces && cancelledSeries.has(event.uid))) continue;
    // A moved occurrence stands alone, even where a program copies the series' rule into it.
    if (event.replaces) yield { event: { ...event, rules: [], extraStarts: [] }, isExcluded: () => false };
    else yield { event, isExcluded: excluding(event, [...event.exceptions, ...(movedFrom.get(event.uid) ?? [])]) };
  }
}

function excluding(event: CalendarEvent, stamps: Stamp[]): (occurrence: Occurrence) => boolean {
  const [days, instants] = [new Set<number>(), new Set<number>()];
  for (const { reading, isDate, zone } of stamps) {
    // Exchange names an all-day occurrence by its midnight, sometimes in UTC, which is then up to half a day off.
    if (event.allDay) days.add(dayOf(zone === UTC ? reading + DAY_MS / 2 : reading));
    else if (isDate) days.add(dayOf(reading));
    else instants.add((zone ?? event.zone)(reading));
  }
  return ({ reading, zone }) => days.has(dayOf(reading)) || (instants.size > 0 && instants.has(zone(reading)));
}
