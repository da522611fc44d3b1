import { MAX_FEED_OCCURRENCES, MAX_FEED_OCCURRENCES_IN_ALL } from "@peer-rental/core/calendar";

/** Why a whole calendar can't be imported, in words for its owner. */
export class UnreadableCalendar extends Error {}

/** Why one event is skipped. The message follows the event's name in a sentence: "has no start". */
export class UnreadableEvent extends Error {}

export const written = (count: number) => count.toLocaleString("en-US");

export const tooMuchToFollow = () =>
  new UnreadableCalendar(
    "That calendar has more events, repeats or exceptions than we can follow. " +
      `At most ${written(MAX_FEED_OCCURRENCES)} occurrences can be imported in the days open for booking, and ` +
      `${written(MAX_FEED_OCCURRENCES_IN_ALL)} in all. Use a calendar with only this item's events.`,
  );
