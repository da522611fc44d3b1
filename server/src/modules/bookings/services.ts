import type { Context } from "../../kernel/context.ts";
import { performAfterCommit } from "../payments/index.ts";
import { requestIdsFor } from "./dates.ts";
import { keptLines, readRecord, sideOf } from "./records.ts";
import { bookingLife, turnAway } from "./table.ts";

export const selectLines = (ctx: Context) =>
  ctx.db.selectFrom("bookingLines as line").innerJoin("bookings", "bookings.id", "line.bookingId");

/** Whether the item is promised to a renter or with one. Lock the listing first for the answer to hold. */
export async function hasBookingUnderWay(ctx: Context, listingId: string): Promise<boolean> {
  const line = await selectLines(ctx)
    .select("line.id")
    .where("line.listingId", "=", listingId)
    .where("line.status", "in", ["waiting", "out", "reported"])
    .where((where) => where("bookings.status", "in", ["approved", "active"]).or("bookings.captureId", "is not", null))
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}

/** Call this in a transaction that has locked the listing. `why` is a sentence for the renters. */
export const declineRequestsFor = async (ctx: Context, listingId: string, why: string): Promise<void> =>
  turnAway(ctx, await requestIdsFor(ctx, [listingId]), why);

/** Call this in a transaction. It declines what either of the two has asked of the other. */
export async function declineRequestsBetween(ctx: Context, userIds: [string, string], why: string): Promise<void> {
  const requests = await ctx.db
    .selectFrom("bookings")
    .select("id")
    .where("status", "=", "requested")
    .where("renterId", "in", userIds)
    .where("ownerId", "in", userIds)
    .execute();
  await turnAway(
    ctx,
    requests.map(({ id }) => id),
    why,
  );
}

/** Call this in the transaction that saves a review. It refuses one that the booking's table does not allow. */
export async function recordReview(ctx: Context, bookingId: string, authorId: string) {
  const booking = await readRecord(ctx, bookingId);
  const side = sideOf(booking, authorId);
  performAfterCommit(ctx, await bookingLife.run(ctx, bookingId, "review", { by: side }));

  const listingIds = [...new Set(keptLines(booking).map((line) => line.listingId))];
  return { side, renterId: booking.renterId, ownerId: booking.ownerId, listingIds };
}
