// The entry of the thread that reads calendars. The build makes it `dist/server/calendar-worker.js`.
import { type BusyTimes, type Place, readBusyTimes } from "./read.ts";
import { UnreadableCalendar } from "./unreadable.ts";

export type Reading = BusyTimes | { failure: string };

export function read({ text, place }: { text: string; place: Place }): Reading {
  try {
    return readBusyTimes(text, place);
  } catch (error) {
    if (error instanceof UnreadableCalendar) return { failure: error.message };
    throw error;
  }
}

/** Answers once the thread has loaded its code. */
export const start = (): void => undefined;
