import { type RawBuilder, sql } from "kysely";

import type { Page } from "@peer-rental/core/api";
import type { ListingSummary } from "@peer-rental/core/listings";
import type { SearchQuery } from "@peer-rental/core/search";

import { toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { selectHits } from "./hits.ts";
import { stemsOf } from "./words.ts";

/**
 * The cards for `hits`, a query that gives `listing_id` and `price` for one more listing than the page
 * holds. The offset keeps a plan that was made for a few listings from reading them all.
 */
export async function pageOfHits(
  ctx: Context,
  hits: RawBuilder<unknown>,
  limit: number,
): Promise<Page<ListingSummary>> {
  const { rows } = await sql<ListingSummary & { price: number }>`
    select hit.price, id, owner_id, ${personIn("listings.ownerId")} as owner, title, category, to_json(photos[1:1]) as photos, rate_hour,
      rate_day, rate_week, deposit, sale_price, for_rent, for_sale, public_lat as pickup_lat, public_lng as pickup_lng,
      delivery_options, badge, rating, review_count
    from (${hits}) hit, lateral (select * from listings where id = hit.listing_id offset 0) listings
    order by hit.price, hit.listing_id`.execute(ctx.db);
  return toPage(rows, limit, ({ price, id }) => `${price}_${id}`);
}

export async function searchListings(ctx: Context, query: SearchQuery): Promise<Page<ListingSummary>> {
  const stems = stemsOf(query.q ?? "");
  if (query.q && stems.length === 0) return { items: [], nextCursor: null };
  return pageOfHits(ctx, selectHits(ctx, query, stems), query.limit);
}
