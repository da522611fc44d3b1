import { DAY, HOUR, instantOf, isByHour, later, reading, wallTimeOf } from "./clock.ts";
import { type Rates, cheapest } from "./prices.ts";

export interface Terms extends Rates {
  deposit: number;
}

export interface Dates {
  start: string;
  end: string;
  pickupTime?: string;
  returnTime?: string;
}

/** One item of a booking. */
export interface Line extends Required<Dates> {
  id?: string;
  listingId: string;
  terms: Terms;
  deliveryFee: number;
  /** The price without late time. Changes can take a quoted one below zero, where it counts as zero. */
  rent: number;
  /** What has been billed for the time from `end` to `paidThrough`. */
  late: number;
  paidThrough: string;
  status: "waiting" | "out" | "reported" | "returned" | "lost" | "dropped";
  wasHandedOver?: boolean;
  /** When its late clock stopped. */
  backAt: number | null;
}

export interface Wish extends Dates {
  listingId: string;
  deliveryFee: number;
  quotedPrice?: number;
}

export const newLine = ({ quotedPrice, ...wish }: Wish, terms: Terms): Line => ({
  pickupTime: "09:00",
  returnTime: "18:00",
  ...wish,
  terms,
  rent: quotedPrice ?? cheapest(terms, wish.start, wish.end),
  late: 0,
  paidThrough: wish.end,
  status: "waiting",
  backAt: null,
});

const at = (when: string, time: string) => (isByHour(when) ? when : `${when}T${time}`);
export const pickupAt = (line: Line) => instantOf(at(line.start, line.pickupTime));
export const dueAt = (line: Line) => instantOf(at(line.end, line.returnTime));
export const priceOf = (line: Line) => Math.max(0, line.rent) + line.late;

/** What the rates say that the time between two ends is worth. */
const worth = ({ terms, start }: Line, from: string, to: string) =>
  cheapest(terms, start, to) - cheapest(terms, start, from);

/** The earliest end for which a return at this instant is not late. There is an hour's grace. */
function endCovering({ end, returnTime }: Line, instant: number): string {
  const over = reading(wallTimeOf(instant)) - reading(at(end, returnTime));
  if (over <= HOUR) return end;
  return later(end, isByHour(end) ? Math.ceil(over / HOUR) * HOUR : Math.ceil((over - HOUR) / DAY) * DAY);
}

/** The late time that is not yet billed. None accrues after a return. */
export function unbilledLateTime(line: Line, now: number) {
  const through = line.wasHandedOver ? endCovering(line, line.backAt ?? now) : line.end;
  return { through, amount: through > line.paidThrough ? worth(line, line.paidThrough, through) : 0 };
}

/** Late time that was billed for after the return is given back. */
export function withoutLateTimeAfterReturn(line: Line): Partial<Line> {
  const paidThrough = endCovering(line, line.backAt);
  if (paidThrough >= line.paidThrough) return {};
  return { paidThrough, late: Math.min(line.late, worth(line, line.end, paidThrough)) };
}

/** The price moves by what the booked rates say the change is worth. Late time that was billed stays paid for. */
export function moved(line: Line, dates: Partial<Dates>): Line {
  const next = { ...line, ...dates };
  const keepsLateTime = line.paidThrough > line.end && line.paidThrough > next.end;
  const paidThrough = keepsLateTime ? line.paidThrough : next.end;
  const difference = cheapest(line.terms, next.start, paidThrough) - cheapest(line.terms, line.start, line.paidThrough);
  const late = Math.min(line.late, worth(next, next.end, paidThrough));
  return { ...next, paidThrough, late, rent: line.rent + difference + line.late - late };
}

/** Another item in its place costs the booked price or less, and holds the lower deposit. */
export function substituted(line: Line, listingId: string, terms: Terms): Line {
  const own = cheapest(terms, line.start, line.end);
  const cheaper = own < priceOf(line) ? { terms, rent: own } : line;
  const deposit = Math.min(line.terms.deposit, terms.deposit);
  return { ...line, listingId, rent: cheaper.rent, terms: { ...cheaper.terms, deposit } };
}
