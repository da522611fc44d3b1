import { type RawBuilder, sql } from "kysely";

import type { Page } from "@peer-rental/core/api";
import type { ListingSummary } from "@peer-rental/core/listings";
import type { SearchQuery } from "@peer-rental/core/search";

import { toPage } from "../../db/paging.ts";
import { listOf } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { bookableDuring } from "../calendar/index.ts";
import { cellsAround, isWithin } from "./cells.ts";
import { stemsInCell, stemsOf } from "./words.ts";

/** The conditions on a row named `entry`, other than its place and its words. */
export function filtersOf(ctx: Context, query: SearchQuery): RawBuilder<unknown> {
  const { category, minPrice, maxPrice, start, end, delivery, forSale, cursor } = query;
  const [lastPrice, lastId] = cursor?.split("_") ?? [];
  const conditions = [
    sql`true`,
    category && sql`entry.category = ${category}`,
    minPrice != null && sql`entry.price >= ${minPrice}`,
    maxPrice != null && sql`entry.price <= ${maxPrice}`,
    delivery && sql`entry.delivers`,
    forSale && sql`entry.for_sale`,
    cursor && sql`(entry.price, entry.listing_id) > (${lastPrice}::integer, ${lastId}::uuid)`,
    start && end && sql`entry.for_rent and ${bookableDuring(ctx, "entry.listingId", { start, end })}`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

/** Takes a page's worth from each cell, in the index's own order, and merges them. No cell is read to its end. */
function cheapestByCell(ctx: Context, query: SearchQuery, stems: string[]): RawBuilder<unknown> {
  const cells = cellsAround(query, query.radius);
  const [keys, match] =
    stems.length === 0
      ? [listOf(cells, "integer"), sql`entry.cell = probe`]
      : [
          sql`${listOf(
            cells.map((cell) => stemsInCell(cell, stems)),
            "text",
          )}::tsquery[]`,
          sql`entry.words @@ probe`,
        ];
  // Written into the text, since a prepared plan must know how few rows are wanted.
  const limit = sql.lit(query.limit + 1);
  return sql`
    select hit.* from unnest(${keys}) probe, lateral (
      select entry.listing_id, entry.price from search_entries entry
      where ${match} and ${isWithin(query, query.radius)} and ${filtersOf(ctx, query)}
      order by entry.price, entry.listing_id limit ${limit}
    ) hit
    order by price, listing_id limit ${limit}`;
}

/** The cards for `hits`, a query that gives `listing_id` and `price` for one more listing than the page holds. */
export async function pageOfHits(
  ctx: Context,
  hits: RawBuilder<unknown>,
  limit: number,
): Promise<Page<ListingSummary>> {
  const { rows } = await sql<ListingSummary & { price: number }>`
    select hit.price, id, owner_id, ${personIn("listings.ownerId")} as owner, title, category, to_json(photos[1:1]) as photos, rate_hour,
      rate_day, rate_week, deposit, sale_price, for_rent, for_sale, public_lat as pickup_lat, public_lng as pickup_lng,
      delivery_options, badge, rating, review_count
    from (${hits}) hit join listings on listings.id = hit.listing_id
    order by hit.price, hit.listing_id`.execute(ctx.db);
  return toPage(rows, limit, ({ price, id }) => `${price}_${id}`);
}

export async function searchListings(ctx: Context, query: SearchQuery): Promise<Page<ListingSummary>> {
  const stems = stemsOf(query.q ?? "");
  if (query.q && stems.length === 0) return { items: [], nextCursor: null };
  return pageOfHits(ctx, cheapestByCell(ctx, query, stems), query.limit);
}
