import { DateTime } from "luxon";

import type { WallTime } from "@peer-rental/core/time";

/** A time that the clocks skip moves forward; one that they repeat is its first occurrence. */
export const toInstant = (time: WallTime, zone: string): Date => {
  const readings = DateTime.fromISO(time, { zone }).getPossibleOffsets();
  return new Date(Math.min(...readings.map((reading) => reading.toMillis())));
};

export const wallTimeAt = (instant: Date, zone: string): WallTime =>
  DateTime.fromJSDate(instant, { zone }).toFormat("yyyy-MM-dd'T'HH:mm");
