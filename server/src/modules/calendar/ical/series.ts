import { DAY_MS } from "@peer-rental/core/time";

import type { Effort } from "./effort.ts";
import type { CalendarEvent, Length } from "./events.ts";
import { dayOf } from "./repeat-days.ts";
import { repeatsOf } from "./repeats.ts";
import { type Stamp, type ToInstant, UTC } from "./stamps.ts";

export interface Occurrence {
  reading: number;
  zone: ToInstant;
  length: Length;
}

type StampsByDay = Map<number, Stamp[]>;

/** No two zones' clocks are further apart. */
export const ZONE_SPREAD_DAYS = 2;

export const spanOf = ({ days, milliseconds }: Length) => days * DAY_MS + milliseconds;

/** An event's occurrences that may reach `first`. It yields nothing, now and then, so that the caller can pause. */
export function* occurrencesOf(
  event: CalendarEvent,
  { first, last }: { first: number; last: number },
  effort: Effort,
): Generator<Occurrence | undefined> {
  const { start, zone, length } = event;
  const earliest = first - spanOf(length);
  if (start >= earliest) yield { reading: start, zone, length };
  for (const { start: extra, measure } of event.extraStarts) {
    const reading = extra.isDate ? extra.reading + start - dayOf(start) * DAY_MS : extra.reading;
    if (measure || reading >= earliest) yield { reading, zone: extra.zone ?? zone, length: measure?.() ?? length };
  }
  const series = { start, zone: event.allDay ? undefined : zone };
  for (const rule of event.rules) {
    for (const readings of repeatsOf(series, rule, { first: earliest, last }, effort)) {
      if (readings.length === 0) yield;
      for (const reading of readings) if (reading !== start) yield { reading, zone, length };
    }
  }
}

function file(stamps: StampsByDay, stamp: Stamp): StampsByDay {
  const day = dayOf(stamp.reading);
  if (!stamps.get(day)?.push(stamp)) stamps.set(day, [stamp]);
  return stamps;
}

/** What a file's events say of each other: which are outdated, and which occurrences were moved. */
export class Revisions {
  private readonly latest = new Map<string, { sequence: number; cancelled: boolean }>();
  private readonly moved = new Map<string, StampsByDay>();

  constructor(private readonly effort: Effort) {}

  note(event: CalendarEvent): void {
    const { uid, sequence, cancelled, replaces } = event;
    if (!uid) return;
    const key = keyOf(event);
    const known = this.latest.get(key);
    if (!known || sequence > known.sequence || (sequence === known.sequence && cancelled)) {
      this.latest.set(key, { sequence, cancelled });
    }
    if (replaces) this.moved.set(uid, file(this.moved.get(uid) ?? new Map(), replaces));
  }

  isCurrent(event: CalendarEvent): boolean {
    if (event.replaces && this.latest.get(keyOf({ uid: event.uid }))?.cancelled) return false;
    return event.sequence >= (this.latest.get(keyOf(event))?.sequence ?? event.sequence);
  }

  /** A test for an event's occurrences that were removed or moved. It reads only the exceptions near each one. */
  excluding(event: CalendarEvent): (occurrence: Occurrence) => boolean {
    const moved = this.moved.get(event.uid);
    if (event.replaces || (!moved && event.exceptions.length === 0)) return () => false;
    const removed = event.exceptions.reduce(file, new Map());
    const [seen, days, instants] = [new Set<number>(), new Set<number>(), new Set<number>()];

    const readDay = (day: number) => {
      seen.add(day);
      for (const { reading, isDate, zone } of [...(removed.get(day) ?? []), ...(moved?.get(day) ?? [])]) {
        this.effort.spend("date");
        // Exchange names an all-day occurrence by its midnight, sometimes in UTC, which is then up to half a day off.
        if (event.allDay) days.add(dayOf(zone === UTC ? reading + DAY_MS / 2 : reading));
        else if (isDate) days.add(day);
        else instants.add((zone ?? event.zone)(reading));
      }
    };
    return ({ reading, zone }) => {
      const day = dayOf(reading);
      for (let near = day - ZONE_SPREAD_DAYS; near <= day + ZONE_SPREAD_DAYS; near++)
        if (!seen.has(near)) readDay(near);
      return days.has(day) || (instants.size > 0 && instants.has(zone(reading)));
    };
  }
}

const keyOf = ({ uid, replaces }: Pick<CalendarEvent, "uid" | "replaces">) =>
  `${replaces ? replaces.reading / 1000 : ""}:${uid}`;
