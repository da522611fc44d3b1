import ICAL from "ical.js";
import type { Zone } from "luxon";

import { DAY_MS, MINUTE_MS } from "@peer-rental/core/time";

import { type Component, propertiesOf, textOf } from "./parse.ts";
import { UnreadableCalendar } from "./unreadable.ts";
import { fixedZoneNamed, regionNamed } from "./zone-names.ts";

// A reading of a wall clock is kept here as the milliseconds that it would be in UTC.

/** Turns a reading of some zone's wall clock into an instant. */
export type ToInstant = (reading: number) => number;

export const UTC: ToInstant = (reading) => reading;

const MAX_ZONES = 100;
const MAX_ZONE_CHANGES = 300;

/** Asking `Intl` for an offset is slow, so each day is asked about once unless the clocks change on it. */
function offsetsOf(zone: Zone): (instant: number) => number {
  const atMidnight = new Map<number, number>();
  const onDay = (day: number) => {
    const offset = atMidnight.get(day) ?? zone.offset(day * DAY_MS);
    atMidnight.set(day, offset);
    return offset;
  };
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return (onDay(day) === onDay(day + 1) ? onDay(day) : zone.offset(instant)) * MINUTE_MS;
  };
}

/** A time that the clocks skip or repeat is read with the offset from before the change, as RFC 5545 says. */
export function clockOf(zone: Zone): { toInstant: ToInstant; toReading: (instant: number) => number } {
  const offsetAt = offsetsOf(zone);
  return {
    toReading: (instant) => instant + offsetAt(instant),
    toInstant(reading) {
      const [before, after] = [offsetAt(reading - DAY_MS), offsetAt(reading + DAY_MS)];
      const fits = (offset: number) => offsetAt(reading - offset) === offset;
      return reading - (fits(before) || !fits(after) ? before : after);
    },
  };
}

/** ical.js follows a zone's rules with no limit, so only the plain yearly ones that real programs write are let through. */
function isTame([, , changes]: Component): boolean {
  const rules = changes.flatMap((change) => propertiesOf(change, "rrule")).map(([, , , rule]) => rule as object);
  const isPlain = (rule: object) =>
    Object.entries(rule).every(([part, value]) =>
      part === "freq"
        ? value === "YEARLY"
        : ["bymonth", "byday", "until", "wkst"].includes(part)
          ? !Array.isArray(value)
          : part === "interval" && value === 1,
    );
  return changes.length > 0 && changes.length <= MAX_ZONE_CHANGES && rules.length <= 10 && rules.every(isPlain);
}

function definedZone(definition: Component, lastReading: number): ToInstant {
  const zone = new ICAL.Timezone(new ICAL.Component(definition));
  return (reading) => {
    const time = ICAL.Time.fromDateTimeString(new Date(Math.min(reading, lastReading)).toISOString().slice(0, 19));
    return reading - zone.utcOffset(time) * 1000;
  };
}

/** Gives a lookup of the zones that a file's events name. It needn't be exact after `lastReading`. */
export function zoneFinder(definitions: Component[], lastReading: number): (name: string) => ToInstant {
  const found = new Map<string, ToInstant>();

  function find(name: string): ToInstant {
    const region = regionNamed(name);
    if (region) return clockOf(region).toInstant;

    const definition = definitions.find((zone) => textOf(zone, "tzid") === name);
    if (definition && isTame(definition)) return definedZone(definition, lastReading);

    const fixed = fixedZoneNamed(name);
    if (fixed) return clockOf(fixed).toInstant;
    throw new UnreadableCalendar(`That calendar uses a time zone that we don't know: "${name.slice(0, 60)}".`);
  }

  return (name) => {
    if (found.size > MAX_ZONES) throw new UnreadableCalendar(`That calendar uses more than ${MAX_ZONES} time zones.`);
    const zone = found.get(name) ?? find(name);
    found.set(name, zone);
    return zone;
  };
}
