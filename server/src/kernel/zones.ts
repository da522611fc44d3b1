import { DateTime } from "luxon";

import { MINUTE_MS, type WallTime, wall } from "@peer-rental/core/time";

const MAX_REMEMBERED = 5000;

/** Asking `Intl` about a zone is slow, and the same few minutes are asked about again and again. */
function remembering<Time extends string | number, Answer>(convert: (time: Time, zone: string) => Answer) {
  const answers = new Map<string, Answer>();
  return (time: Time, zone: string): Answer => {
    const key = `${zone} ${time}`;
    const answer = answers.get(key) ?? convert(time, zone);
    if (answers.size >= MAX_REMEMBERED) answers.clear();
    answers.set(key, answer);
    return answer;
  };
}

const firstOccurrence = remembering((time: WallTime, zone) => {
  const readings = DateTime.fromISO(time, { zone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
});

const wallTimeOfMinute = remembering((minute: number, zone) =>
  DateTime.fromMillis(minute * MINUTE_MS, { zone }).toFormat("yyyy-MM-dd'T'HH:mm"),
);

/** A time that the clocks skip moves forward; one that they repeat is its first occurrence. */
export const toInstant = (time: WallTime, zone: string): Date => new Date(firstOccurrence(time, zone));

export const wallTimeAt = (instant: Date, zone: string): WallTime =>
  wallTimeOfMinute(Math.floor(instant.getTime() / MINUTE_MS), zone);

/** When a month, written like `2027-06`, begins in a zone, and when the next one does. */
export const monthIn = (month: string, zone: string) => ({
  from: toInstant(`${month}-01T00:00`, zone),
  until: toInstant(`${wall(`${month}-01`).add(1, "month").format("YYYY-MM")}-01T00:00`, zone),
});
