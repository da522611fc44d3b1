import { ApiError, conflict, notFound } from "@peer-rental/core/api";
import { MAX_OPEN_REPORTS, type UserReport } from "@peer-rental/core/moderation";

import type { Context } from "../../kernel/context.ts";
import { readUser } from "../accounts/index.ts";
import { insertFlag } from "./flags.ts";
import { reportedListing } from "./hooks.ts";

async function describeReport(ctx: Context, { subject, id, reason }: UserReport) {
  if (subject === "user") return { userId: (await readUser(ctx, id)).id, reason };
  const [listing] = await reportedListing.run(ctx, { listingId: id });
  if (!listing) throw notFound("listing");
  return { userId: listing.ownerId, listingId: id, reason: `${listing.title}: ${reason}` };
}

export async function fileReport(ctx: Context, reporterId: string, report: UserReport): Promise<void> {
  const flag = await describeReport(ctx, report);
  if (flag.userId === reporterId) throw conflict("You can't report yourself or your own listing.");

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
}
