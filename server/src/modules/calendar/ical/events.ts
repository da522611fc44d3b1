import ICAL from "ical.js";

import { DAY_MS } from "@peer-rental/core/time";

import { type Component, type Property, propertiesOf, textOf } from "./parse.ts";
import { UnreadableCalendar, tooManyOccurrences } from "./unreadable.ts";
import { type ToInstant, UTC } from "./zones.ts";

/** A date or a time as a file gives it. */
export interface Stamp {
  reading: number;
  isDate: boolean;
  /** Left out where the file names no zone. */
  zone?: ToInstant;
}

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
  /** Whether it takes its time. Google marks all-day events as free by default, so those always do. */
  blocks: boolean;
  start: number;
  zone: ToInstant;
  length: Length;
  rules: object[];
  extraStarts: { start: Stamp; length?: Length }[];
  exceptions: Stamp[];
  /** The occurrence of its series that this event stands in for. */
  replaces?: Stamp;
}

interface Zones {
  named: (name: string) => ToInstant;
  /** For times that name no zone. */
  local: ToInstant;
}

const STAMP = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z?))?$/;
const MAX_VALUES_PER_EVENT = 5000;
const MAX_RULES_PER_EVENT = 3;
const EARLIEST_READING = Date.UTC(1600, 0);

export function readStamp(value: unknown, zone?: ToInstant): Stamp {
  const [, date, time, utc] = STAMP.exec(String(value)) ?? [];
  const reading = Date.parse(`${date}T${time ?? "00:00:00"}Z`);
  if (!(reading >= EARLIEST_READING) || new Date(Date.parse(`${date}`)).toISOString().slice(0, 10) !== date) {
    throw new UnreadableCalendar(`That calendar has a date that we can't read: "${String(value).slice(0, 30)}".`);
  }
  return { reading, isDate: !time, zone: utc ? UTC : zone };
}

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

export function readEvent(event: Component, zones: Zones): CalendarEvent | undefined {
  const rules = propertiesOf(event, "rrule").map(([, , , rule]) => rule as object);
  const valueCount = event[1].reduce((count, [, , , ...values]) => count + values.length, 0);
  if (rules.length > MAX_RULES_PER_EVENT || valueCount > MAX_VALUES_PER_EVENT) throw tooManyOccurrences();

  const zoneOf = ([, { tzid }, type]: Property) => (tzid && type !== "date" ? zones.named(tzid) : undefined);
  const stampsOf = (name: string) =>
    propertiesOf(event, name).flatMap((line) => line.slice(3).map((value) => readStamp(value, zoneOf(line))));
  const says = (name: string, value: string) => textOf(event, name).toUpperCase() === value;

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
  const [end] = stampsOf("dtend");
  const length = end ? lengthBetween(start, end, zone, allDay) : readDuration(textOf(event, "duration") || "PT0S");

  const extraStarts = propertiesOf(event, "rdate").flatMap((line) =>
    line.slice(3).map((value) => {
      if (!Array.isArray(value)) return { start: readStamp(value, zoneOf(line)) };
      const [from, to] = [readStamp(value[0], zoneOf(line)), String(value[1])];
      const length = to.includes("P") ? readDuration(to) : lengthBetween(from, readStamp(to), from.zone ?? zone, false);
      return { start: from, length };
    }),
  );

  return {
    uid: textOf(event, "uid"),
    sequence: Number(textOf(event, "sequence")) || 0,
    cancelled,
    allDay,
    blocks: !cancelled && (allDay || !says("transp", "TRANSPARENT")),
    start: start.reading,
    zone,
    length,
    rules,
    extraStarts,
    exceptions: stampsOf("exdate"),
    replaces,
  };
}
