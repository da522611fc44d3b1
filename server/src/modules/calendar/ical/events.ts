import ICAL from "ical.js";

import { MAX_FEED_EVENT_RULES } from "@peer-rental/core/calendar";
import { DAY_MS } from "@peer-rental/core/time";

import type { Effort } from "./effort.ts";
import { type Component, type Property, propertiesOf, textOf } from "./parse.ts";
import type { Rule } from "./repeat-days.ts";
import { type Stamp, type ToInstant, readStamp } from "./stamps.ts";
import { UnreadableCalendar, tooIntricate } from "./unreadable.ts";

/** Days follow the wall clock, so one may have 23 or 25 hours. */
export interface Length {
  days: number;
  milliseconds: number;
}

export interface CalendarEvent {
  uid: string;
  sequence: number;
  cancelled: boolean;
  allDay: boolean;
  /** Whether it takes time that is still to come. Google marks all-day events as free by default, so those count. */
  blocks: boolean;
  start: number;
  zone: ToInstant;
  length: Length;
  rules: Rule[];
  /** One with a length of its own can `measure` it. */
  extraStarts: { start: Stamp; measure?: () => Length }[];
  exceptions: Stamp[];
  /** The occurrence of its series that this event stands in for. */
  replaces?: Stamp;
}

interface Zones {
  named: (name: string) => ToInstant;
  /** For times that name no zone. */
  local: ToInstant;
}

const NO_LENGTH: Length = { days: 0, milliseconds: 0 };

function readDuration(text: string): Length {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text);
  if (isNegative) throw endsTooSoon();
  return { days: weeks * 7 + days, milliseconds: ((hours * 60 + minutes) * 60 + seconds) * 1000 };
}

const endsTooSoon = () => new UnreadableCalendar("That calendar has an event that ends before it starts.");

function lengthBetween(start: Stamp, end: Stamp, zone: ToInstant, allDay: boolean): Length {
  const length = allDay
    ? { days: Math.ceil((end.reading - start.reading) / DAY_MS), milliseconds: 0 }
    : { days: 0, milliseconds: (end.zone ?? zone)(end.reading) - zone(start.reading) };
  if (length.days < 0 || length.milliseconds < 0) throw endsTooSoon();
  return length;
}

function readExtraStart(value: unknown, ownZone: ToInstant | undefined, eventZone: ToInstant) {
  if (!Array.isArray(value)) return { start: readStamp(value, ownZone) };
  const [start, end] = [readStamp(value[0], ownZone), String(value[1])];
  const measure = () =>
    end.includes("P") ? readDuration(end) : lengthBetween(start, readStamp(end), start.zone ?? eventZone, false);
  return { start, measure };
}

/** An event that ended before the reading `first` is not measured, so a fault in its zone or length does no harm. */
export function readEvent(event: Component, zones: Zones, first: number, effort: Effort): CalendarEvent | undefined {
  const zoneOf = ([, { tzid }, type]: Property) => (tzid && type !== "date" ? zones.named(tzid) : undefined);
  function valuesOf<T>(name: string, read: (value: unknown, zone?: ToInstant) => T): T[] {
    const values = [];
    for (const line of propertiesOf(event, name)) {
      const zone = zoneOf(line);
      effort.spend("date", line.length - 3);
      for (const value of line.slice(3)) values.push(read(value, zone));
    }
    return values;
  }
  const stampsOf = (name: string) => valuesOf(name, readStamp);
  const says = (name: string, value: string) => textOf(event, name) === value;

  const [replaces] = stampsOf("recurrence-id");
  const cancelled = says("status", "CANCELLED");
  const start = stampsOf("dtstart")[0] ?? replaces;
  if (!start && cancelled) return undefined;
  if (!start) throw new UnreadableCalendar("That calendar has an event with no start.");
  if (propertiesOf(event, "recurrence-id")[0]?.[1].range) {
    throw new UnreadableCalendar(
      "That calendar changes a series from one date on, which we can't follow. Split the series in two.",
    );
  }

  const allDay = start.isDate || (says("x-microsoft-cdo-alldayevent", "TRUE") && start.reading % DAY_MS === 0);
  const zone = start.zone ?? zones.local;

  // A moved occurrence stands alone, even where a program copies the series' rule into it.
  const rules = replaces ? [] : propertiesOf(event, "rrule").map(([, , , rule]) => rule as Rule);
  if (rules.length > MAX_FEED_EVENT_RULES) throw tooIntricate();
  const extraStarts = replaces ? [] : valuesOf("rdate", (value, ownZone) => readExtraStart(value, ownZone, zone));

  const [end] = stampsOf("dtend");
  const isOver = end && Math.max(start.reading, end.reading) < first && rules.length + extraStarts.length === 0;
  const blocks = !isOver && !cancelled && (allDay || !says("transp", "TRANSPARENT"));
  const measure = () =>
    end ? lengthBetween(start, end, zone, allDay) : readDuration(textOf(event, "duration") || "PT0S");

  return {
    uid: textOf(event, "uid"),
    sequence: Number(textOf(event, "sequence")) || 0,
    cancelled,
    allDay,
    blocks,
    start: start.reading,
    zone,
    length: blocks ? measure() : NO_LENGTH,
    rules,
    extraStarts,
    exceptions: stampsOf("exdate"),
    replaces,
  };
}
