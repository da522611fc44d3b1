import { defineJob, schedule } from "../../jobs/job.ts";
import { bookingLife } from "../bookings/index.ts";
import { performOperations, transferChanged } from "../payments/index.ts";

export const followPayout = defineJob("claims.follow-payout", async (ctx, bookingId) => {
  await performOperations(ctx, await bookingLife.run(ctx, bookingId, "followClaimPayouts", { by: "system" }));
});

// The transfer's transaction holds the lock on the money, which must come after the booking's. So a job does the work.
export const transferListener = transferChanged.on(async (ctx, { subjectId, status }) => {
  if (status === "pending") return;
  const claim = await ctx.db.selectFrom("claims").select("id").where("bookingId", "=", subjectId).executeTakeFirst();
  if (claim) await schedule(ctx, { job: followPayout, subject: subjectId });
});
