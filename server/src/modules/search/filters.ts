import { type RawBuilder, sql } from "kysely";

import type { SearchQuery } from "@peer-rental/core/search";

import type { Context } from "../../kernel/context.ts";
import { bookableDuring } from "../calendar/index.ts";
import { nearnessTo } from "./cells.ts";

export type Sql = RawBuilder<unknown>;

export const allOf = (...conditions: unknown[]): Sql =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** The column of a row named `entry` by which this search is ordered, and to which its price range applies. */
export const priceFor = ({ forSale }: SearchQuery): Sql => (forSale ? sql`entry.sale_price` : sql`entry.price`);

/** The conditions that a row named `entry` answers by itself, other than its place and its words. */
export function filtersOf(query: SearchQuery): Sql {
  const { category, minPrice, maxPrice, start, delivery, forSale, cursor } = query;
  const price = priceFor(query);
  const [lastPrice, lastId] = cursor?.split("_") ?? [];
  const hasDailyRange = !forSale && (minPrice != null || maxPrice != null);
  return allOf(
    category && sql`entry.category = ${category}`,
    minPrice != null && sql`${price} >= ${minPrice}`,
    maxPrice != null && sql`${price} <= ${maxPrice}`,
    delivery && sql`${nearnessTo(query)} >= entry.delivery_nearness`,
    forSale && sql`entry.sale_price is not null`,
    (start || hasDailyRange) && sql`entry.for_rent`,
    cursor && sql`(${price}, entry.listing_id) > (${lastPrice}::integer, ${lastId}::uuid)`,
  );
}

export const booksInstantly = (listingIdColumn: string): Sql => sql`
  exists (select from rental_rules rules where rules.listing_id = ${sql.ref(listingIdColumn)} and instant_book offset 0)`;

/** The conditions that take other tables to answer. They are checked last, and on as few entries as will do. */
export const calendarFiltersOf = (ctx: Context, { start, end, instantBook }: SearchQuery): Sql =>
  allOf(
    instantBook && sql`entry.for_rent and ${booksInstantly("entry.listingId")}`,
    start && end && bookableDuring(ctx, "entry.listingId", { start, end }),
  );
