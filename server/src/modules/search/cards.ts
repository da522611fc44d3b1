import { sql } from "kysely";

import type { SearchResult } from "@peer-rental/core/search";

import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { type Sql, booksInstantly } from "./filters.ts";

/** The cards for `hits`, a query that gives `listing_id` and `place`, in the order of `place` and then of id. */
export async function readCards<Place>(ctx: Context, hits: Sql, order: "asc" | "desc" = "asc") {
  // One JSON value is quicker to read than 400 fields. The offset keeps a plan made for few listings from reading them all.
  const { rows } = await sql<{ cards: (SearchResult & { place: Place; active: boolean })[] | null }>`
    select json_agg(card order by place ${sql.raw(order)}, id) as cards from (
      select hit.place, id, owner_id as "ownerId", ${personIn("listings.ownerId")} as owner, title, category, active,
        photos[1:1] as photos, rate_hour as "rateHour", rate_day as "rateDay", rate_week as "rateWeek",
        deposit, sale_price as "salePrice", for_rent as "forRent", for_sale as "forSale",
        public_lat as "pickupLat", public_lng as "pickupLng", delivery_options as "deliveryOptions", badge, rating,
        review_count as "reviewCount", for_rent and ${booksInstantly("listings.id")} as "instantBook"
      from (${hits}) hit (listing_id, place), lateral (select * from listings where id = hit.listing_id offset 0) listings
    ) card`.execute(ctx.db);
  return rows[0]?.cards ?? [];
}
