import { sql } from "kysely";

import { type Page, type PageQuery, invalid } from "@peer-rental/core/api";
import { BADGE, type ListingPerformance, MAX_FEATURED, type Promotion } from "@peer-rental/core/marketing";

import { pageById } from "../../db/paging.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readOwnListing, setListingBadge } from "../listings/index.ts";
import { setFeatured } from "../storefronts/index.ts";

export function pagePerformance(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<ListingPerformance>> {
  const listings = ctx.db
    .selectFrom("listings")
    .select([
      "id",
      "title",
      "active",
      sql<boolean>`badge is not null`.as("badged"),
      sql<boolean>`exists (select from featured_listings where listing_id = listings.id)`.as("featured"),
      sql<number>`coalesce((select views from listing_views where listing_id = listings.id), 0)`.as("views"),
      sql<number>`(
        select count(*) from booking_lines line join bookings on bookings.id = line.booking_id
        where line.listing_id = listings.id and bookings.status in ('approved', 'active', 'returned', 'completed')
      )`.as("bookings"),
    ])
    .where("ownerId", "=", ownerId)
    .where("archivedAt", "is", null);
  return pageById(listings, query);
}

export function promote(
  ctx: Context,
  ownerId: string,
  listingId: string,
  { featured, badged }: Partial<Promotion>,
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await readOwnListing(ctx, ownerId, listingId);
    if (badged !== undefined) await setListingBadge(ctx, listingId, badged ? BADGE : null);
    if (featured !== undefined) await setFeatured(ctx, { listingId, ownerId }, featured);
    if (featured) {
      const all = await ctx.db
        .selectFrom("featuredListings")
        .select("listingId")
        .where("ownerId", "=", ownerId)
        .execute();
      if (all.length > MAX_FEATURED)
        throw invalid("featured", `You can feature ${MAX_FEATURED} listings. Turn one off first.`);
    }
    announceChange(ctx, [ownerId], ["marketing"]);
  });
}
