import { appLink } from "@peer-rental/core/links";
import { countOf } from "@peer-rental/core/text";

import { defineJob } from "../../jobs/job.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readUser } from "../accounts/index.ts";
import { notify } from "../notices/index.ts";
import { lockReviewedListings, rateListing, ratePerson } from "./ratings.ts";

/** Shows a booking's hidden reviews to everyone, and counts them in the ratings. */
export const publishReviews = (ctx: Context, bookingId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const listings = await lockReviewedListings(ctx, bookingId);
    const published = await ctx.db
      .updateTable("reviews")
      .set({ hiddenUntil: null })
      .where("bookingId", "=", bookingId)
      .where("hiddenUntil", "is not", null)
      .returningAll()
      .execute();
    if (published.some(({ side }) => side === "renter")) for (const { id } of listings) await rateListing(ctx, id);

    // People are locked in order of id, as two of them may each have rented from the other.
    for (const { authorId, subjectId, stars } of published.sort((a, b) => (a.subjectId < b.subjectId ? -1 : 1))) {
      await ratePerson(ctx, subjectId);
      await notify(ctx, {
        userId: subjectId,
        namedId: authorId,
        tab: "Bookings",
        title: "You have a new review",
        body: `${(await readUser(ctx, authorId)).displayName} gave you ${countOf(stars, "star")}.`,
        link: appLink("Bookings", "Person", { id: subjectId }),
      });
      announceChange(ctx, [authorId, subjectId], ["reviews", "bookings"]);
    }
  });

export const publishAtDeadline = defineJob("reviews.publish", publishReviews);
