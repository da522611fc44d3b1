import type { Cents } from "../money/index.ts";
import type { Span } from "../time/index.ts";
import { cheapestCover } from "./cover.ts";
import { describeCover, explainSpareTime } from "./explain.ts";
import type { Tariff } from "./tariff.ts";

export interface SpanPrice {
  subtotal: Cents;
  /** What is charged for: `1 week and 3 days`, or `1 week $150, and 2 weekend days at $15 more`. */
  chargedAs: string;
  /** Why that is more time than was asked for, where it is: `A week is cheaper than 4 days`. */
  reason: string | null;
}

/** The cheapest way to pay for a span by the hour, day, week and month. Hours are on the wall clock, rounded up. */
export function priceSpan(tariff: Tariff, span: Span): SpanPrice {
  const cover = cheapestCover(tariff, span);
  return { subtotal: cover.subtotal, chargedAs: describeCover(cover, tariff), reason: explainSpareTime(cover, tariff) };
}

/** A line's price: the owner's quoted one where there is one, and otherwise by the tariff. */
export function priceLine(tariff: Tariff, span: Span, quotedPrice: Cents | null = null): SpanPrice {
  if (quotedPrice === null) return priceSpan(tariff, span);
  return { subtotal: quotedPrice, chargedAs: "Quoted price", reason: null };
}

/** What moving a line's end adds to its subtotal, quoted or not. It is never negative, and can be zero. */
export const extraSubtotal = (tariff: Tariff, { start, end }: Span, newEnd: Span["end"]): Cents =>
  priceSpan(tariff, { start, end: newEnd }).subtotal - priceSpan(tariff, { start, end }).subtotal;
