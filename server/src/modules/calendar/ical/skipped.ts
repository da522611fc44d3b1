import { countOf } from "@peer-rental/core/text";

import { type Entry, unescaped } from "./parse.ts";
import { UnreadableCalendar, UnreadableEvent } from "./unreadable.ts";

const MOST_NAMED = 5;
const NAME_LENGTH = 60;

/** The entries of one file that could not be read, each with its reason. */
export class Skipped {
  readonly reasons = new Map<Entry, string>();

  /** Gives what `read` finds in an entry, or nothing if it fails. A fault of the whole file is thrown on. */
  attempt<T>(entry: Entry, read: () => T[]): T[] {
    try {
      return read();
    } catch (error) {
      if (error instanceof UnreadableCalendar) throw error;
      // The libraries report a malformed rule, length or zone with a plain error.
      this.reasons.set(entry, error instanceof UnreadableEvent ? error.message : "has a line that we can't read");
      return [];
    }
  }

  /** Sentences for the owner that name the first few. */
  describe(): string {
    const named = [...this.reasons].slice(0, MOST_NAMED).map(([entry, reason]) => `${nameOf(entry)} ${reason}.`);
    const others = this.reasons.size - named.length;
    return [...named, ...(others > 0 ? [`${countOf(others, "other")} can't be read either.`] : [])].join(" ");
  }
}

function nameOf({ title, source }: Entry): string {
  const name = unescaped(title || (/\nUID:(.*)/i.exec(source)?.[1] ?? "")).replace(/\p{Cc}/gu, "");
  return name ? `"${[...name.slice(0, 2 * NAME_LENGTH)].slice(0, NAME_LENGTH).join("")}"` : "An event with no title";
}
