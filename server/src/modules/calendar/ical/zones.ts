import ICAL from "ical.js";
import type { Zone } from "luxon";

import { MAX_FEED_ZONES, WEEK_MINUTES } from "@peer-rental/core/calendar";
import { DAY_MS, MINUTE_MS } from "@peer-rental/core/time";

import { type Component, parseComponent, propertiesOf, textOf, zoneNameIn } from "./parse.ts";
import { type Rule, repeatsOf } from "./repeats.ts";
import { type ToInstant, readStamp } from "./stamps.ts";
import { UnreadableCalendar, UnreadableEvent } from "./unreadable.ts";
import { fixedZoneNamed, regionNamed } from "./zone-names.ts";

/** Its offset is in minutes. */
type Offsets = Pick<Zone, "offset">;

const MAX_ZONE_CHANGES = 1000;

/** Asking `Intl` for an offset is slow, so each week is asked about once, and searched if the clocks change in it. */
function offsetsOf(zone: Offsets): (instant: number) => number {
  const known = new Map<number, number>();
  function inMinute(minute: number): number {
    let offset = known.get(minute);
    if (offset === undefined) known.set(minute, (offset = zone.offset(minute * MINUTE_MS)));
    return offset;
  }
  return (instant) => {
    const minute = Math.floor(instant / MINUTE_MS);
    let from = Math.floor(minute / WEEK_MINUTES) * WEEK_MINUTES;
    let until = from + WEEK_MINUTES;
    while (until - from > 1 && inMinute(from) !== inMinute(until)) {
      const middle = Math.floor((from + until) / 2);
      if (minute < middle) until = middle;
      else from = middle;
    }
    return inMinute(from) * MINUTE_MS;
  };
}

/** A time that the clocks skip or repeat is read with the offset from before the change, as RFC 5545 says. */
export function clockOf(zone: Offsets): { toInstant: ToInstant; toReading: (instant: number) => number } {
  const offsetAt = offsetsOf(zone);
  return {
    toReading: (instant) => instant + offsetAt(instant),
    toInstant(reading) {
      const [before, after] = [offsetAt(reading - DAY_MS), offsetAt(reading + DAY_MS)];
      const fits = (offset: number) => offsetAt(reading - offset) === offset;
      return reading - (before === after || fits(before) || !fits(after) ? before : after);
    },
  };
}

/** A zone as the file defines it, unless that is nothing like a real one. Its rules are followed from 1970 to `last`. */
function definedZone([, , seasons]: Component, last: number): Offsets | null {
  const changes: { at: number; before: number; after: number }[] = [];
  for (const season of seasons) {
    const [begins, from, to] = [
      textOf(season, "dtstart"),
      textOf(season, "tzoffsetfrom"),
      textOf(season, "tzoffsetto"),
    ];
    if (!begins || !from || !to) continue;
    const [before, after] = [minutesOf(from), minutesOf(to)];
    const start = readStamp(begins).reading;
    const readings = [start, ...propertiesOf(season, "rdate").flatMap((line) => line.slice(3).map(readingOf))];
    for (const [, , , rule] of propertiesOf(season, "rrule")) {
      if ((rule as Rule).freq !== "YEARLY") return null;
      const series = { start, zone: (reading: number) => reading - before * MINUTE_MS };
      const repeats = repeatsOf(series, rule as Rule, { first: 0, last });
      if (repeats.length > MAX_ZONE_CHANGES) return null;
      readings.push(...repeats);
    }
    if (changes.length + readings.length > MAX_ZONE_CHANGES) return null;
    changes.push(...readings.map((reading) => ({ at: reading - before * MINUTE_MS, before, after })));
  }
  const [earliest] = changes.sort((a, b) => a.at - b.at);
  if (!earliest) return null;
  return { offset: (instant) => changes.findLast(({ at }) => at <= instant)?.after ?? earliest.before };
}

const readingOf = (value: unknown) => readStamp(value).reading;
const minutesOf = (offset: string) => ICAL.UtcOffset.fromString(offset).toSeconds() / 60;

/**
 * Gives a lookup of the zones that a file's events name. It needn't be exact after `last`. A zone is found only once a
 * time in it matters, so those of past events cost nothing.
 */
export function zoneFinder(sources: string[], last: number): (name: string) => ToInstant {
  const definitions = new Map(sources.toReversed().map((source) => [zoneNameIn(source), source]));
  const lookups = new Map<string, ToInstant>();
  let inUse = 0;

  function find(name: string): ToInstant {
    if (++inUse > MAX_FEED_ZONES) {
      throw new UnreadableCalendar(`That calendar uses more than ${MAX_FEED_ZONES} time zones.`);
    }
    const source = definitions.get(name);
    const zone =
      regionNamed(name) ?? (source ? definedZone(parseComponent(source), last) : null) ?? fixedZoneNamed(name);
    if (zone) return clockOf(zone).toInstant;
    return () => {
      throw new UnreadableEvent(`uses a time zone that we don't know: "${name.replace(/\p{Cc}/gu, "").slice(0, 60)}"`);
    };
  }

  return (name) => {
    let found: ToInstant | undefined;
    const lookup = lookups.get(name) ?? ((reading: number) => (found ??= find(name))(reading));
    lookups.set(name, lookup);
    return lookup;
  };
}
