import { sql } from "kysely";

import { appLink } from "@peer-rental/core/links";
import type { Verdict } from "@peer-rental/core/reviews";
import { countOf } from "@peer-rental/core/text";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readUser, updateUser } from "../accounts/index.ts";
import { recordReview } from "../bookings/index.ts";
import { lockListings, setListingRating } from "../listings/index.ts";
import { notify } from "../notices/index.ts";

const SCORE = [sql<number>`avg(stars)`.as("rating"), sql<number>`count(*)`.as("reviewCount")] as const;

// Each rating is counted again under a lock on its row, so reviews that arrive together all count.
async function rateListings(ctx: Context, listingIds: string[], reviewId: string): Promise<void> {
  await lockListings(ctx, listingIds);
  await ctx.db
    .insertInto("listingReviews")
    .values(listingIds.map((listingId) => ({ listingId, reviewId })))
    .execute();
  const scores = await ctx.db
    .selectFrom("listingReviews")
    .innerJoin("reviews", "reviews.id", "reviewId")
    .select(["listingId", ...SCORE])
    .where("listingId", "in", listingIds)
    .groupBy("listingId")
    .execute();
  for (const { listingId, ...score } of scores) await setListingRating(ctx, listingId, score);
}

async function ratePerson(ctx: Context, id: string): Promise<void> {
  await ctx.db.selectFrom("users").select("id").where("id", "=", id).forNoKeyUpdate().execute();
  const score = await ctx.db.selectFrom("reviews").select(SCORE).where("subjectId", "=", id).executeTakeFirstOrThrow();
  await updateUser(ctx, id, score);
}

/** Gives the new review's id. */
export function writeReview(ctx: Context, authorId: string, bookingId: string, verdict: Verdict): Promise<string> {
  return inTransaction(ctx, async (ctx) => {
    const { side, renterId, ownerId, listingIds } = await recordReview(ctx, bookingId, authorId);
    const [id, subjectId] = [ctx.newId(), side === "renter" ? ownerId : renterId];
    await ctx.db
      .insertInto("reviews")
      .values({ ...verdict, id, bookingId, authorId, subjectId, side, createdAt: ctx.clock.now() })
      .execute();
    if (side === "renter") await rateListings(ctx, listingIds, id);
    await ratePerson(ctx, subjectId);

    await notify(ctx, {
      userId: subjectId,
      tab: "Bookings",
      title: "You have a new review",
      body: `${(await readUser(ctx, authorId)).displayName} gave you ${countOf(verdict.stars, "star")}.`,
      link: appLink("Bookings", "Person", { id: subjectId }),
    });
    announceChange(ctx, [renterId, ownerId], ["reviews"]);
    return id;
  });
}
