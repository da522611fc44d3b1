import { type Block, type FleetRow, type OpenRequest, daysTouched, hoursOn, toSpan } from "@peer-rental/core/calendar";
import {
  type Interval,
  type LocalDate,
  type Span,
  addDays,
  describeSpan,
  describeTime,
  hasTime,
  overlaps,
  toInterval,
} from "@peer-rental/core/time";

/** One listing's calendar, as the month, day and fleet views all get it. */
export type Schedule = Pick<FleetRow, "listingId" | "title" | "rules" | "blocks" | "requests" | "turnarounds">;

/** Where there is no room for all, the earlier kind is drawn. */
export const ENTRY_KINDS = ["booking", "request", "service", "imported", "lost", "owner", "turnaround"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Anything that is drawn on a calendar. */
export interface Entry extends Interval {
  key: string;
  kind: EntryKind;
  span: Span;
  /** The days on which it is drawn. */
  days: Span;
  /** The renter's name, the note, or the calendar that it came from. */
  name: string;
  trouble?: "clash" | "overdue";
  block?: Block;
  request?: OpenRequest;
}

function place({ start, end }: Span) {
  const span = { start, end };
  const interval = toInterval(span);
  return { ...interval, span, days: hasTime(start) ? daysTouched(interval) : span };
}

const blockEntry = (block: Block): Entry => ({
  ...place(block),
  key: `${block.id} ${block.start}`,
  kind: block.reason,
  name: block.booking?.renterName ?? block.note,
  trouble: block.booking?.stage === "overdue" ? "overdue" : block.clash ? "clash" : undefined,
  block,
});

const requestEntry = (request: OpenRequest): Entry => ({
  ...place(request),
  key: request.lineId,
  kind: "request",
  name: request.renterName,
  request,
});

/** A gap is drawn only on the days whose opening hours it takes. */
function turnaroundEntry(gap: Interval, rules: Schedule["rules"]): Entry {
  const touched = daysTouched(gap);
  const endsBeforeOpening = gap.until <= hoursOn(rules, touched.end).from;
  const days = {
    start: addDays(touched.start, gap.from >= hoursOn(rules, gap.from).until ? 1 : 0),
    end: addDays(touched.end, endsBeforeOpening ? -1 : 0),
  };
  return { ...gap, span: toSpan(gap), days, key: `gap ${gap.from}`, kind: "turnaround", name: "" };
}

export const entriesOf = ({ blocks, requests, turnarounds, rules }: Schedule): Entry[] =>
  [...blocks.map(blockEntry), ...requests.map(requestEntry), ...turnarounds.map((gap) => turnaroundEntry(gap, rules))]
    .filter(({ days }) => days.start <= days.end)
    .sort((a, b) => ENTRY_KINDS.indexOf(a.kind) - ENTRY_KINDS.indexOf(b.kind) || a.from.localeCompare(b.from));

export const entriesOn = (entries: Entry[], date: LocalDate): Entry[] =>
  entries.filter(({ days }) => days.start <= date && date <= days.end);

export function entriesDuring(entries: Entry[], span: Span): Entry[] {
  const interval = toInterval(span);
  return entries.filter((entry) => overlaps(entry, interval));
}

/** A tap on one of these opens it. A tap on the owner's own block selects, so that part of it can be freed. */
export const opensOnTap = ({ kind }: Entry): boolean => kind !== "owner" && kind !== "turnaround";

const PHRASES: Record<EntryKind, (name: string) => string> = {
  booking: (name) => `booked by ${name}`,
  request: (name) => `requested by ${name}`,
  service: (name) => `service: ${name}`,
  imported: (name) => `imported from ${name}`,
  lost: () => "lost",
  owner: (name) => (name ? `blocked: ${name}` : "blocked"),
  turnaround: () => "turnaround",
};

function describeEntry({ kind, name, span, days, trouble }: Entry): string {
  const hours =
    days.start === days.end ? `${describeTime(span.start)} to ${describeTime(span.end)}` : describeSpan(span);
  const hasHours = hasTime(span.start) && kind !== "turnaround";
  return [PHRASES[kind](name), hasHours && hours, trouble && `(${trouble})`].filter(Boolean).join(" ");
}

/** What a screen reader says of a day or a time that holds these. */
export const describeState = (entries: Entry[]): string => entries.map(describeEntry).join("; ") || "free";

/** Adds to a day's state that its weekday has no pickups or returns. */
export const withoutHandovers = (state: string): string => `${state}, no handovers`;
