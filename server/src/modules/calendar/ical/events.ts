import ICAL from "ical.js";

import { MAX_FEED_EVENT_LENGTH, MAX_FEED_EVENT_RULES } from "@peer-rental/core/calendar";
import { DAY_MS } from "@peer-rental/core/time";

import { type Component, type Property, parseComponent, propertiesOf, textOf } from "./parse.ts";
import type { Rule } from "./repeats.ts";
import { type Stamp, type ToInstant, readStamp } from "./stamps.ts";
import { UnreadableEvent } from "./unreadable.ts";

/** Days follow the wall clock, so one may have 23 or 25 hours. */
export interface Length {
  days: number;
  milliseconds: number;
}

export interface Occurrence {
  reading: number;
  zone: ToInstant;
  length: Length;
  allDay: boolean;
}

/** Its own fields describe its first occurrence. */
export interface CalendarEvent extends Occurrence {
  uid: string;
  sequence: number;
  cancelled: boolean;
  /** Whether it takes time that is still to come. Google marks all-day events as free by default, so those count. */
  blocks: boolean;
  rules: Rule[];
  extraStarts: { start: Stamp; length?: Length }[];
  exceptions: Stamp[];
  /** The occurrence of its series that this event stands in for. */
  replaces?: Stamp;
  /** It changes every later occurrence of its series in the same way. */
  changesLater: boolean;
}

interface Zones {
  named: (name: string) => ToInstant;
  /** For times that name no zone. */
  local: ToInstant;
}

const NO_LENGTH: Length = { days: 0, milliseconds: 0 };

const endsTooSoon = () => new UnreadableEvent("ends before it starts");

function readDuration(text: string): Length {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text);
  if (isNegative) throw endsTooSoon();
  return { days: weeks * 7 + days, milliseconds: ((hours * 60 + minutes) * 60 + seconds) * 1000 };
}

function lengthBetween(start: Stamp, end: Stamp, zone: ToInstant, allDay: boolean): Length {
  const length = allDay
    ? { days: Math.ceil((end.reading - start.reading) / DAY_MS), milliseconds: 0 }
    : { days: 0, milliseconds: (end.zone ?? zone)(end.reading) - zone(start.reading) };
  if (length.days < 0 || length.milliseconds < 0) throw endsTooSoon();
  return length;
}

/** A period is a start with either an end or a duration. */
function readPeriod([from, until]: unknown[], ownZone: ToInstant | undefined, usualZone: ToInstant) {
  const [start, end] = [readStamp(from, ownZone), String(until)];
  const length = end.includes("P")
    ? readDuration(end)
    : lengthBetween(start, readStamp(end), start.zone ?? usualZone, false);
  return { start, length };
}

const valuesOf = <T>(lines: Property[], zones: Zones, read: (value: unknown, zone?: ToInstant) => T): T[] =>
  lines.flatMap(([, { tzid }, type, ...values]) => {
    const zone = tzid && type !== "date" ? zones.named(tzid) : undefined;
    return values.map((value) => read(value, zone));
  });

/** Each period of a free/busy export that is not marked free becomes an event of its own. */
function readBusyPeriods(component: Component, zones: Zones): CalendarEvent[] {
  const lines = propertiesOf(component, "freebusy").filter(([, { fbtype }]) => fbtype?.toUpperCase() !== "FREE");
  const periods = valuesOf(lines, zones, (value, zone) => readPeriod(value as unknown[], zone, zones.local));
  return periods.map(({ start, length }) => ({
    reading: start.reading,
    zone: start.zone ?? zones.local,
    length,
    allDay: false,
    uid: "",
    sequence: 0,
    cancelled: false,
    blocks: true,
    rules: [],
    extraStarts: [],
    exceptions: [],
    changesLater: false,
  }));
}

/** An event that ended before the reading `first` is not measured, so a fault in its zone or length does no harm. */
function readEvent(event: Component, zones: Zones, first: number): CalendarEvent[] {
  const stampsOf = (name: string) => valuesOf(propertiesOf(event, name), zones, readStamp);
  const says = (name: string, value: string) => textOf(event, name) === value;

  const [replaces] = stampsOf("recurrence-id");
  const changesLater = propertiesOf(event, "recurrence-id")[0]?.[1].range?.toUpperCase() === "THISANDFUTURE";
  const cancelled = says("status", "CANCELLED");
  const start = stampsOf("dtstart")[0] ?? replaces;
  if (!start && cancelled) return [];
  if (!start) throw new UnreadableEvent("has no start");

  const allDay = start.isDate || (says("x-microsoft-cdo-alldayevent", "TRUE") && start.reading % DAY_MS === 0);
  const zone = start.zone ?? zones.local;

  // A moved occurrence stands alone, even where a program copies the series' rule into it.
  const rules = replaces ? [] : propertiesOf(event, "rrule").map(([, , , rule]) => rule as Rule);
  if (rules.length > MAX_FEED_EVENT_RULES) throw new UnreadableEvent("has more repeat rules than we can follow");
  const extraStarts = valuesOf(replaces ? [] : propertiesOf(event, "rdate"), zones, (value, ownZone) =>
    Array.isArray(value) ? readPeriod(value, ownZone, zone) : { start: readStamp(value, ownZone) },
  );

  const [end] = stampsOf("dtend");
  const happensOnce = rules.length + extraStarts.length === 0 && !changesLater;
  const isOver = end && happensOnce && Math.max(start.reading, end.reading) < first;
  const blocks = !isOver && !cancelled && (allDay || !says("transp", "TRANSPARENT"));
  const measure = () =>
    end ? lengthBetween(start, end, zone, allDay) : readDuration(textOf(event, "duration") || "PT0S");

  return [
    {
      reading: start.reading,
      zone,
      length: blocks ? measure() : NO_LENGTH,
      allDay,
      uid: textOf(event, "uid"),
      sequence: Number(textOf(event, "sequence")) || 0,
      cancelled,
      blocks,
      rules,
      extraStarts,
      exceptions: stampsOf("exdate"),
      replaces,
      changesLater,
    },
  ];
}

export function readEvents(source: string, zones: Zones, first: number): CalendarEvent[] {
  if (source.startsWith("BEGIN:VFREEBUSY")) return readBusyPeriods(parseComponent(source), zones);
  if (source.startsWith("BEGIN:VAVAILABILITY")) throw new UnreadableEvent("gives working hours, which we don't read");
  if (source.length > MAX_FEED_EVENT_LENGTH) throw new UnreadableEvent("can't be read: its list of dates is too long");
  return readEvent(parseComponent(source), zones, first);
}
