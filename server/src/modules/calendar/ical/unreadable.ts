import { MAX_FEED_OCCURRENCES } from "@peer-rental/core/calendar";

/** Why a calendar can't be imported, in words for its owner. */
export class UnreadableCalendar extends Error {}

export const tooManyOccurrences = () =>
  new UnreadableCalendar(
    `That calendar has too many events or repeats. At most ${MAX_FEED_OCCURRENCES.toLocaleString("en-US")} occurrences can be imported.`,
  );
