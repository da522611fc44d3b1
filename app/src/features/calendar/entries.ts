import {
  type Block,
  type FleetRow,
  type OpenRequest,
  type UnitLabel,
  daysTouched,
  hoursOn,
  toSpan,
} from "@peer-rental/core/calendar";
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
export type Schedule = Pick<
  FleetRow,
  "listingId" | "title" | "rules" | "units" | "blocks" | "requests" | "turnarounds"
>;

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
  /** `unit` is a rental that is yet to go out, on a unit that may not be there for it. */
  trouble?: "clash" | "overdue" | "unit";
  /** Left out if it is about the whole listing, as everything is for a listing of one item. */
  unit?: UnitLabel;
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
  key: `${block.id} ${block.unitId} ${block.start}`,
  kind: block.reason,
  name: block.booking?.renterName ?? block.note,
  trouble: block.booking?.stage === "overdue" ? "overdue" : block.clash ? "clash" : block.booking?.trouble && "unit",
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
function turnaroundEntry(gap: Interval & { unitId?: string }, rules: Schedule["rules"]): Entry {
  const touched = daysTouched(gap);
  const endsBeforeOpening = gap.until <= hoursOn(rules, touched.end).from;
  const days = {
    start: addDays(touched.start, gap.from >= hoursOn(rules, gap.from).until ? 1 : 0),
    end: addDays(touched.end, endsBeforeOpening ? -1 : 0),
  };
  return { ...gap, span: toSpan(gap), days, key: `gap ${gap.unitId} ${gap.from}`, kind: "turnaround", name: "" };
}

export function entriesOf({ blocks, requests, turnarounds, rules, units }: Schedule): Entry[] {
  const unitWith = new Map(units.length > 1 ? units.map((unit) => [unit.id, unit]) : []);
  // A past rental of a unit that has since been removed takes nothing.
  const unitOf = (id?: string | null) =>
    id && units.length > 1 ? (unitWith.get(id) ?? { id, name: "A removed unit" }) : undefined;
  return [
    ...blocks.map((block) => ({ ...blockEntry(block), unit: unitOf(block.unitId) })),
    ...requests.map(requestEntry),
    ...turnarounds.map((gap) => ({ ...turnaroundEntry(gap, rules), unit: unitOf(gap.unitId) })),
  ]
    .filter(({ days }) => days.start <= days.end)
    .sort((a, b) => ENTRY_KINDS.indexOf(a.kind) - ENTRY_KINDS.indexOf(b.kind) || a.from.localeCompare(b.from));
}

/** What is drawn for one unit: its own entries, and the blocks that take every unit. A request has no unit yet. */
export const entriesOfUnit = (entries: Entry[], unitId: string): Entry[] =>
  entries.filter(({ unit, kind }) => (unit ? unit.id === unitId : kind !== "request"));

/** What is drawn for a whole listing. Its units' own entries show only in the count of those that are free. */
export const entriesOfListing = (entries: Entry[]): Entry[] => entries.filter(({ unit }) => !unit);

/** How many units have nothing on a day. */
export function countFreeUnits(entries: Entry[], units: UnitLabel[], date: LocalDate): number {
  const taken = new Set(entriesOn(entries, date).flatMap(({ kind, unit }) => (kind === "request" ? [] : [unit?.id])));
  return taken.has(undefined) ? 0 : units.filter(({ id }) => !taken.has(id)).length;
}

export const entriesOn = (entries: Entry[], date: LocalDate): Entry[] =>
  entries.filter(({ days }) => days.start <= date && date <= days.end);

export function entriesDuring(entries: Entry[], span: Span): Entry[] {
  const interval = toInterval(span);
  return entries.filter((entry) => overlaps(entry, interval));
}

/** A tap on one of these opens it. A tap on the owner's own block selects, so that part of it can be freed. */
export const opensOnTap = ({ kind }: Entry): boolean => kind !== "owner" && kind !== "turnaround";

export const TROUBLE_LABELS = { clash: "Clash", overdue: "Overdue", unit: "At risk" };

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
  return [PHRASES[kind](name), hasHours && hours, trouble && `(${TROUBLE_LABELS[trouble].toLowerCase()})`]
    .filter(Boolean)
    .join(" ");
}

/** What a screen reader says of a day or a time that holds these. */
export const describeState = (entries: Entry[]): string => entries.map(describeEntry).join("; ") || "free";

/** The state of a day of a listing with several units, such as "2 of 6 free; requested by Sam". */
export const describeUnits = (entries: Entry[], units: UnitLabel[], date: LocalDate): string =>
  [
    `${countFreeUnits(entries, units, date)} of ${units.length} free`,
    ...entriesOfListing(entriesOn(entries, date)).map(describeEntry),
  ].join("; ");

/** Adds to a day's state that its weekday has no pickups or returns. */
export const withoutHandovers = (state: string): string => `${state}, no handovers`;
