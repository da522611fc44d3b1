import { type RawBuilder, sql } from "kysely";

import type { Page } from "@peer-rental/core/api";
import type { ListingSummary } from "@peer-rental/core/listings";
import type { SearchQuery } from "@peer-rental/core/search";

import { toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { selectHits } from "./hits.ts";
import { stemsOf } from "./words.ts";

/** The cards for `hits`, a query that gives `listing_id` and `price` for one more listing than the page holds. */
export async function pageOfHits(
  ctx: Context,
  hits: RawBuilder<unknown>,
  limit: number,
): Promise<Page<ListingSummary>> {
  // One JSON value is quicker to read than 400 fields. The offset keeps a plan made for few listings from reading them all.
  const { rows } = await sql<{ cards: (ListingSummary & { price: number })[] | null }>`
    select json_agg(card order by price, id) as cards from (
      select hit.price, id, owner_id as "ownerId", ${personIn("listings.ownerId")} as owner, title, category,
        photos[1:1] as photos, rate_hour as "rateHour", rate_day as "rateDay", rate_week as "rateWeek", deposit,
        sale_price as "salePrice", for_rent as "forRent", for_sale as "forSale", public_lat as "pickupLat",
        public_lng as "pickupLng", delivery_options as "deliveryOptions", badge, rating, review_count as "reviewCount"
      from (${hits}) hit, lateral (select * from listings where id = hit.listing_id offset 0) listings
    ) card`.execute(ctx.db);
  return toPage(rows[0]?.cards ?? [], limit, ({ price, id }) => `${price}_${id}`);
}

export async function searchListings(ctx: Context, query: SearchQuery): Promise<Page<ListingSummary>> {
  const stems = stemsOf(query.q ?? "");
  if (query.q && stems.length === 0) return { items: [], nextCursor: null };
  return pageOfHits(ctx, selectHits(ctx, query, stems), query.limit);
}
