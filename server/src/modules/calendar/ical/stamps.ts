import { DAY_MS } from "@peer-rental/core/time";

import { UnreadableEvent } from "./unreadable.ts";

// A reading of a wall clock is kept as the milliseconds that it would be in UTC.

/** Turns a reading of some zone's wall clock into an instant. */
export type ToInstant = (reading: number) => number;

export const UTC: ToInstant = (reading) => reading;

/** The number of a reading's day, counted from January 1, 1970. */
export const dayOf = (reading: number) => Math.floor(reading / DAY_MS);

/** A date or a time as a file gives it. */
export interface Stamp {
  reading: number;
  isDate: boolean;
  /** Left out where the file names no zone. */
  zone?: ToInstant;
}

const STAMP = /^(\d{4}-\d\d-(\d\d))(?:T(\d\d:\d\d:\d\d)(Z?))?$/;
const EARLIEST_READING = Date.UTC(1600, 0);

export function readStamp(value: unknown, zone?: ToInstant): Stamp {
  const [, date, day, time, utc] = STAMP.exec(String(value)) ?? [];
  const reading = Date.parse(`${date}T${time ?? "00:00:00"}Z`);
  // February 30 would be parsed as a day in March.
  if (!(reading >= EARLIEST_READING) || (Number(day) > 28 && new Date(`${date}`).getUTCDate() !== Number(day))) {
    throw new UnreadableEvent(
      `has a date that we can't read: "${String(value)
        .replace(/\p{Cc}/gu, "")
        .slice(0, 30)}"`,
    );
  }
  return { reading, isDate: !time, zone: utc ? UTC : zone };
}
