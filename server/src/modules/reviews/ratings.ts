import { sql } from "kysely";

import type { Context } from "../../kernel/context.ts";
import { updateUser } from "../accounts/index.ts";
import { type ListingRow, lockListings, setListingRating } from "../listings/index.ts";

const selectScore = (ctx: Context) =>
  ctx.db
    .selectFrom("reviews")
    .select([sql<number>`coalesce(avg(stars), 0)`.as("rating"), sql<number>`count(*)`.as("reviewCount")])
    .where("hiddenUntil", "is", null)
    .where("isRemoved", "=", false);

// Each rating is counted again under a lock on its row, so reviews that arrive together all count.
export async function ratePerson(ctx: Context, id: string): Promise<void> {
  await ctx.db.selectFrom("users").select("id").where("id", "=", id).forNoKeyUpdate().execute();
  await updateUser(ctx, id, await selectScore(ctx).where("subjectId", "=", id).executeTakeFirstOrThrow());
}

export async function rateListing(ctx: Context, id: string): Promise<void> {
  const score = selectScore(ctx).innerJoin("listingReviews", "reviewId", "reviews.id").where("listingId", "=", id);
  await setListingRating(ctx, id, await score.executeTakeFirstOrThrow());
}

/** Locks and gives the listings that the renter's review of a booking counts for. */
export async function lockReviewedListings(ctx: Context, bookingId: string): Promise<ListingRow[]> {
  const reviewed = await ctx.db
    .selectFrom("reviews")
    .innerJoin("listingReviews", "reviewId", "reviews.id")
    .select("listingId")
    .where("bookingId", "=", bookingId)
    .execute();
  return lockListings(
    ctx,
    reviewed.map(({ listingId }) => listingId),
  );
}
