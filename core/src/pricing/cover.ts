import type { Rates } from "../listings/index.ts";
import type { Cents } from "../money/index.ts";
import { countOf } from "../text/index.ts";
import { type Span, toInterval, wall } from "../time/index.ts";

const DAY_HOURS = 24;
const WEEK_HOURS = 7 * DAY_HOURS;

interface Units {
  weeks: number;
  days: number;
  hours: number;
}

export interface SpanPrice {
  subtotal: Cents;
  /** What is charged for: `1 week and 3 days`. */
  chargedAs: string;
  /** Why that is more time than was asked for, where it is: `A week is cheaper than 4 days`. */
  reason: string | null;
}

function hoursIn(span: Span): number {
  const { from, until } = toInterval(span);
  return Math.ceil(wall(until).diff(wall(from), "minute") / 60);
}

/** A whole unit either always beats the smaller ones or never does, so only three counts can be the cheapest. */
const countsWorthTrying = (hours: number, unitHours: number) => [
  Math.floor(hours / unitHours),
  Math.ceil(hours / unitHours),
  0,
];

/** The closest fit comes first, so that it wins a tie. */
function coversOf(rates: Rates, length: number): Units[] {
  return (rates.rateWeek === null ? [0] : countsWorthTrying(length, WEEK_HOURS))
    .flatMap((weeks) => {
      const rest = Math.max(0, length - weeks * WEEK_HOURS);
      return countsWorthTrying(rest, DAY_HOURS).map((days) => ({
        weeks,
        days,
        hours: Math.max(0, rest - days * DAY_HOURS),
      }));
    })
    .filter(({ hours }) => hours === 0 || rates.rateHour !== null);
}

const costOf = ({ weeks, days, hours }: Units, rates: Rates): Cents =>
  weeks * (rates.rateWeek ?? 0) + days * rates.rateDay + hours * (rates.rateHour ?? 0);

function describeUnits({ weeks, days, hours }: Units): string {
  return Object.entries({ week: weeks, day: days, hour: hours })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => countOf(count, unit))
    .join(", ")
    .replace(/, ([^,]+)$/, " and $1");
}

function explain({ weeks, days, hours }: Units, length: number, rates: Rates): string | null {
  const spare = weeks * WEEK_HOURS + days * DAY_HOURS + hours - length;
  if (spare === 0) return null;

  const used = (days > 0 ? DAY_HOURS : WEEK_HOURS) - spare;
  const part = describeUnits({ weeks: 0, days: Math.floor(used / DAY_HOURS), hours: used % DAY_HOURS });
  if (days === 0) return `A week is cheaper than ${part}`;
  return rates.rateHour === null ? "Part of a day counts as a day" : `A day is cheaper than ${part}`;
}

/** The cheapest set of weeks, days and hours that covers a span. Hours are read off the wall clock and rounded up. */
export function priceSpan(rates: Rates, span: Span): SpanPrice {
  const length = hoursIn(span);
  const cover = coversOf(rates, length).reduce((best, next) =>
    costOf(next, rates) < costOf(best, rates) ? next : best,
  );
  return { subtotal: costOf(cover, rates), chargedAs: describeUnits(cover), reason: explain(cover, length, rates) };
}

/** A line's price: the owner's quoted one where there is one, and otherwise by the rates. */
export function priceLine(rates: Rates, span: Span, quotedPrice: Cents | null = null): SpanPrice {
  if (quotedPrice === null) return priceSpan(rates, span);
  return { subtotal: quotedPrice, chargedAs: "Quoted price", reason: null };
}

/** What moving a line's end adds to its subtotal, quoted or not. It is never negative, and can be zero. */
export const extraSubtotal = (rates: Rates, { start, end }: Span, newEnd: Span["end"]): Cents =>
  priceSpan(rates, { start, end: newEnd }).subtotal - priceSpan(rates, { start, end }).subtotal;
