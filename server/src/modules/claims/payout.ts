import { defineJob, schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { changeBooking } from "../bookings/index.ts";
import { transferChanged } from "../payments/index.ts";
import { saveClaim } from "./claims.ts";

const claimPayout = ({ db }: Context, bookingId: string) =>
  db
    .selectFrom("payouts")
    .select("status")
    .where("subjectId", "=", bookingId)
    .where("reason", "=", "claim")
    .executeTakeFirst();

/** An approved claim is `paid` for as long as its payout is. */
export const followPayout = defineJob("claims.follow-payout", (ctx, bookingId) =>
  changeBooking(ctx, bookingId, async (ctx, booking) => {
    const payout = await claimPayout(ctx, bookingId);
    await saveClaim(ctx, booking, { status: payout?.status === "paid" ? "paid" : "approved" });
  }),
);

// The transfer's transaction holds the lock on the money, which must come after the booking's. So a job does the work.
export const transferListener = transferChanged.on(async (ctx, { subjectId, status }) => {
  if (status !== "pending" && (await claimPayout(ctx, subjectId)))
    await schedule(ctx, { job: followPayout, subject: subjectId });
});
