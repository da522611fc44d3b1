import { appLink } from "@peer-rental/core/links";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readParties } from "../bookings/index.ts";
import { type Ruling, assertImpartial, closeFlag, recordAdminAction } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";
import { lockReviewedListings, rateListing, ratePerson } from "./ratings.ts";
import { readPublishedReview } from "./reads.ts";

/** Takes a review out of every list and rating. Its author is told the reason, and can't write another. */
export const removeReview = (ctx: Context, id: string, ruling: Ruling): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const { bookingId, authorId, side } = await readPublishedReview(ctx, id);
    const { renterId, ownerId } = await readParties(ctx, bookingId);
    assertImpartial(ruling.adminId, [renterId, ownerId]);

    const listings = await lockReviewedListings(ctx, bookingId);
    await ctx.db.updateTable("reviews").set({ isRemoved: true }).where("id", "=", id).execute();
    for (const listing of listings) await rateListing(ctx, listing.id);
    await ratePerson(ctx, side === "renter" ? ownerId : renterId);

    await recordAdminAction(ctx, { ...ruling, action: "Removed a review", userId: authorId, bookingId });
    await closeFlag(ctx, { kind: "report", reviewId: id, resolution: `Removed: ${ruling.reason}` });
    await notify(ctx, {
      userId: authorId,
      tab: "Bookings",
      title: "Support removed your review",
      body: ruling.reason,
      link: appLink("Bookings", "Booking", { id: bookingId }),
    });
    announceChange(ctx, [renterId, ownerId], ["reviews"]);
  });
