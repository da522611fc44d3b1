import { MAX_FEED_EVENTS, MAX_FEED_OCCURRENCES, MAX_FEED_OCCURRENCES_IN_ALL } from "@peer-rental/core/calendar";

/** Why a calendar can't be imported, in words for its owner. */
export class UnreadableCalendar extends Error {}

const written = (count: number) => count.toLocaleString("en-US");

export const tooManyEvents = () =>
  new UnreadableCalendar(`That calendar has more than ${written(MAX_FEED_EVENTS)} events. Export fewer years.`);

export const tooManyOccurrences = () =>
  new UnreadableCalendar(
    `That calendar has too many events or repeats. At most ${written(MAX_FEED_OCCURRENCES)} occurrences can be imported ` +
      `in the days open for booking, and ${written(MAX_FEED_OCCURRENCES_IN_ALL)} in all.`,
  );

export const tooIntricate = () =>
  new UnreadableCalendar(
    "That calendar has more repeats, exceptions or time zones than we can follow. Use one with only this item's events.",
  );
