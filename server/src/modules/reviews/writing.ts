import { appLink } from "@peer-rental/core/links";
import { REVIEW_DAYS, type Verdict } from "@peer-rental/core/reviews";
import { DAY_MS } from "@peer-rental/core/time";

import { schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { recordReview } from "../bookings/index.ts";
import { notify } from "../notices/index.ts";
import { publishAtDeadline, publishReviews } from "./publishing.ts";

/** Gives the new review's id. The first of a booking's two stays hidden, so that neither can be a reply to the other. */
export function writeReview(ctx: Context, authorId: string, bookingId: string, verdict: Verdict): Promise<string> {
  return inTransaction(ctx, async (ctx) => {
    const { side, renterId, ownerId, listingIds } = await recordReview(ctx, bookingId, authorId);
    const [id, subjectId] = [ctx.newId(), side === "renter" ? ownerId : renterId];
    const first = await ctx.db.selectFrom("reviews").select("id").where("bookingId", "=", bookingId).executeTakeFirst();
    const createdAt = ctx.clock.now();
    const hiddenUntil = after(createdAt, REVIEW_DAYS * DAY_MS);

    await ctx.db
      .insertInto("reviews")
      .values({ ...verdict, id, bookingId, authorId, subjectId, side, hiddenUntil, createdAt })
      .execute();
    if (side === "renter") {
      await ctx.db
        .insertInto("listingReviews")
        .values(listingIds.map((listingId) => ({ listingId, reviewId: id })))
        .execute();
    }
    announceChange(ctx, [authorId], ["reviews"]);
    if (first) return publishReviews(ctx, bookingId).then(() => id);

    await schedule(ctx, { job: publishAtDeadline, subject: bookingId, at: hiddenUntil });
    await notify(ctx, {
      userId: subjectId,
      tab: "Bookings",
      title: `The ${side} reviewed your rental`,
      body: `Write your own review within ${REVIEW_DAYS} days. You will see theirs when you have, or when that time is up.`,
      link: appLink("Bookings", "Review", { id: bookingId }),
    });
    return id;
  });
}
