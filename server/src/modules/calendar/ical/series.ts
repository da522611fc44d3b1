import { DAY_MS } from "@peer-rental/core/time";

import type { CalendarEvent, Length, Occurrence } from "./events.ts";
import { type Window, repeatsOf } from "./repeats.ts";
import { type Stamp, UTC, dayOf } from "./stamps.ts";

/** No two zones' clocks are further apart. */
export const ZONE_SPREAD_DAYS = 2;

export const spanOf = ({ days, milliseconds }: Length) => days * DAY_MS + milliseconds;

/** The occurrences that an event's own lines give, before any is removed or moved. */
function* plannedOccurrences(event: CalendarEvent, window: Window): Generator<Occurrence> {
  const { reading: start, zone, length, allDay } = event;
  const first = window.first - spanOf(length);
  if (start >= first) yield event;
  for (const { start: extra, length: ownLength } of event.extraStarts) {
    const reading = extra.isDate ? extra.reading + start - dayOf(start) * DAY_MS : extra.reading;
    if (ownLength || reading >= first) yield { reading, zone: extra.zone ?? zone, length: ownLength ?? length, allDay };
  }
  for (const rule of event.rules) {
    for (const reading of repeatsOf({ start, zone: allDay ? undefined : zone }, rule, { ...window, first })) {
      if (reading !== start) yield { reading, zone, length, allDay };
    }
  }
}

/** What a file's events say of each other: which are outdated, and which occurrences were moved. */
export class Revisions {
  private readonly latest = new Map<string, { sequence: number; cancelled: boolean }>();
  private readonly replacements = new Map<string, Replacement[]>();

  note(event: CalendarEvent): void {
    const { uid, sequence, cancelled, replaces } = event;
    if (!uid) return;
    const key = keyOf(event);
    const known = this.latest.get(key);
    if (!known || sequence > known.sequence || (sequence === known.sequence && cancelled)) {
      this.latest.set(key, { sequence, cancelled });
    }
    if (!replaces) return;
    if (!this.replacements.has(uid)) this.replacements.set(uid, []);
    this.replacements.get(uid)?.push({ ...event, replaces });
  }

  private isCurrent(event: CalendarEvent): boolean {
    if (event.replaces && this.latest.get(keyOf({ uid: event.uid }))?.cancelled) return false;
    return event.sequence >= (this.latest.get(keyOf(event))?.sequence ?? event.sequence);
  }

  /** The occurrences of an event that take time and may reach the window. Note every event of the file first. */
  *busyOccurrences(event: CalendarEvent, { first, last }: Window): Generator<Occurrence> {
    if (event.cancelled || !this.isCurrent(event)) return;
    const replacements = event.replaces ? [] : (this.replacements.get(event.uid) ?? []);
    const changes = replacements
      .filter((replacement) => replacement.changesLater && this.isCurrent(replacement))
      .map((change) => ({ ...change, shift: shiftOf(change, event) }))
      .sort((a, b) => a.replaces.reading - b.replaces.reading);
    if (!event.blocks && changes.length === 0) return;

    const isRemoved = matching([...event.exceptions, ...replacements.map(({ replaces }) => replaces)], event);
    // A change can move occurrences into the window from either side.
    const margin = Math.max(0, ...changes.map(({ shift, length }) => Math.abs(shift) + spanOf(length)));
    for (const occurrence of plannedOccurrences(event, { first: first - margin, last: last + margin })) {
      if (isRemoved(occurrence)) continue;
      const { reading, zone } = occurrence;
      const change = changes.findLast(({ replaces }) => (replaces.zone ?? zone)(replaces.reading) <= zone(reading));
      if (!(change ?? event).blocks) continue;
      yield change ? { ...change, reading: reading + change.shift, zone } : occurrence;
    }
  }
}

type Replacement = CalendarEvent & { replaces: Stamp };

/** How far a change moves its series. Within one zone it is measured on the wall clock, which repeats follow. */
function shiftOf({ reading, zone, replaces }: Replacement, series: CalendarEvent): number {
  const formerZone = replaces.zone ?? series.zone;
  return zone === formerZone ? reading - replaces.reading : zone(reading) - formerZone(replaces.reading);
}

/** Makes a test for the occurrences of `event` that these stamps name. It looks only at stamps near each occurrence. */
function matching(stamps: Stamp[], event: CalendarEvent): (occurrence: Occurrence) => boolean {
  if (stamps.length === 0) return () => false;
  const unread = new Map<number, Stamp[]>();
  for (const stamp of stamps) {
    if (!unread.get(dayOf(stamp.reading))?.push(stamp)) unread.set(dayOf(stamp.reading), [stamp]);
  }
  const [days, instants] = [new Set<number>(), new Set<number>()];

  function readDay(day: number) {
    for (const { reading, isDate, zone } of unread.get(day) ?? []) {
      // Exchange names an all-day occurrence by its midnight, sometimes in UTC, which is then up to half a day off.
      if (event.allDay) days.add(dayOf(zone === UTC ? reading + DAY_MS / 2 : reading));
      else if (isDate) days.add(day);
      else instants.add((zone ?? event.zone)(reading));
    }
    unread.delete(day);
  }
  return ({ reading, zone }) => {
    const day = dayOf(reading);
    for (let near = day - ZONE_SPREAD_DAYS; near <= day + ZONE_SPREAD_DAYS; near++) readDay(near);
    return days.has(day) || (instants.size > 0 && instants.has(zone(reading)));
  };
}

const keyOf = ({ uid, replaces }: Pick<CalendarEvent, "uid" | "replaces">) =>
  `${replaces ? replaces.reading / 1000 : ""}:${uid}`;
