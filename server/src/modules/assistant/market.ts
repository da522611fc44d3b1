import { sql } from "kysely";

import { type ItemToPrice, MARKET_DAYS, MARKET_MILES, MIN_COMPARABLES, type Market } from "@peer-rental/core/assistant";
import { CATEGORY_LABELS } from "@peer-rental/core/listings";

import type { Context } from "../../kernel/context.ts";
import { nearestRentals, stemsOf } from "../search/index.ts";

const NEAREST = 300;

/** How much of the coming month the row of `listings` is booked, from 0 to 1. */
export const bookedShare = (ctx: Context) => sql<number>`(
  select coalesce(sum(extract(epoch from least(ends, last) - greatest(starts, first))), 0) / ${MARKET_DAYS * 86_400}
  from (select ${ctx.clock.now()}::timestamptz at time zone listings.time_zone as first) now,
    lateral (select first + make_interval(days => ${MARKET_DAYS}) as last) horizon, blocks
  where blocks.listing_id = listings.id and reason = 'booking' and tsrange(starts, ends) && tsrange(first, last))`;

export interface Comparable {
  title: string;
  rateDay: number;
  bookedShare: number;
}

export function findComparables(
  ctx: Context,
  ownerId: string,
  item: Omit<ItemToPrice, "title">,
): Promise<Comparable[]> {
  return ctx.db
    .selectFrom("listings")
    .select(["title", "rateDay", bookedShare(ctx).as("bookedShare")])
    .where("id", "in", nearestRentals(ctx, item, MARKET_MILES, item.category, NEAREST))
    .where("ownerId", "<>", ownerId)
    .orderBy("rateDay")
    .execute();
}

// Sizes and short words ("12", "ft", "for", "with") say nothing of what a thing is, though "saw" does.
const FILLER = new Set(["and", "for", "the", "with", "inch", "kit", "set"]);
const keywordsOf = (title: string) => stemsOf(title).filter((stem) => /^\p{L}{3,}$/u.test(stem) && !FILLER.has(stem));

/** Sums up `nearby`, which is in order of price: those with a word of the title, if there are enough, or else all. */
export function summariseMarket(
  nearby: Comparable[],
  { title, category }: Pick<ItemToPrice, "title" | "category">,
): Market {
  // Nearly every trailer is called one, which doesn't make a dump trailer like a kayak trailer.
  const categoryWords = stemsOf(CATEGORY_LABELS[category]);
  const keywords = keywordsOf(title).filter((word) => !categoryWords.includes(word));
  const similar = nearby.filter((other) => keywordsOf(other.title).some((word) => keywords.includes(word)));
  const [basis, comparables] =
    similar.length >= MIN_COMPARABLES ? (["similar", similar] as const) : (["category", nearby] as const);
  const count = comparables.length;
  if (count < MIN_COMPARABLES) return { count, basis, figures: null };

  const rateAt = (position: number) => comparables[position]?.rateDay ?? 0;
  const middle = (count - 1) / 2;
  const figures = {
    low: rateAt(0),
    median: Math.round((rateAt(Math.floor(middle)) + rateAt(Math.ceil(middle))) / 2),
    high: rateAt(count - 1),
    bookedShare: comparables.reduce((sum, other) => sum + other.bookedShare, 0) / count,
  };
  return { count, basis, figures };
}

export const readMarket = async (ctx: Context, ownerId: string, item: ItemToPrice): Promise<Market> =>
  summariseMarket(await findComparables(ctx, ownerId, item), item);

/** The market as the model sees it: figures in dollars, and nothing of any one neighbour. */
export const marketInDollars = ({ count, basis, figures }: Market) => ({
  comparables: count,
  basis,
  dailyRates: figures && { low: figures.low / 100, median: figures.median / 100, high: figures.high / 100 },
  percentBookedNextMonth: figures && Math.round(figures.bookedShare * 100),
});
