import { ApiError, conflict } from "@peer-rental/core/api";
import { summariseMessage } from "@peer-rental/core/messages";
import { MAX_OPEN_REPORTS, type UserReport } from "@peer-rental/core/moderation";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { readUser } from "../accounts/index.ts";
import { readListing } from "../listings/index.ts";
import { attachPhotos } from "../media/index.ts";
import { readMessage } from "../messages/index.ts";
import { insertFlag } from "../moderation/index.ts";
import { readPublishedReview } from "../reviews/index.ts";

/** Support staff can't read conversations, so a flag carries its own copy of what was reported. */
async function describeReport(ctx: Context, reporterId: string, { subject, id, reason }: UserReport) {
  switch (subject) {
    case "user":
      return { userId: (await readUser(ctx, id)).id, reason };
    case "listing": {
      const { ownerId, title } = await readListing(ctx, id);
      return { userId: ownerId, listingId: id, reason: `${title}: ${reason}` };
    }
    case "message": {
      const message = await readMessage(ctx, reporterId, id);
      const { senderId: userId, photoUrls: photos } = message;
      await attachPhotos(ctx, { uploaderId: userId, urls: photos, path: "id", audience: [], staff: true });
      return { userId, rule: id, photos, reason: `${reason}\n\nThe message: ${summariseMessage(message)}` };
    }
    case "review": {
      const { authorId, stars, text } = await readPublishedReview(ctx, id);
      return { userId: authorId, rule: id, reviewId: id, reason: `${reason}\n\nThe ${stars}-star review: ${text}` };
    }
  }
}

export const fileReport = (ctx: Context, reporterId: string, report: UserReport): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    const flag = await describeReport(ctx, reporterId, report);
    if (flag.userId === reporterId) throw conflict("You can't report yourself or anything of your own.");

    const open = await ctx.db
      .selectFrom("flags")
      .select("id")
      .where((where) => where.and({ reporterId, kind: "report", status: "open" }))
      .limit(MAX_OPEN_REPORTS)
      .execute();
    if (open.length === MAX_OPEN_REPORTS) {
      throw new ApiError(429, "too_fast", "We're still looking into your earlier reports. Try again in a few days.");
    }
    if (!(await insertFlag(ctx, { ...flag, kind: "report", reporterId }))) {
      throw conflict(`You have already reported this ${report.subject}, and we're looking into it.`);
    }
  });
