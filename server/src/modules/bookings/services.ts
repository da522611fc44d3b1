import type { Context } from "../../kernel/context.ts";
import { selectRequestedLines } from "./dates.ts";
import { turnAway } from "./endings.ts";
import { assertMove } from "./facts.ts";
import { announceBooking } from "./history.ts";
import { keptLines, lockBookings, lockRecords, missingBooking, save, sideOf } from "./records.ts";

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
export async function declineRequestsFor(ctx: Context, listingId: string, why: string): Promise<void> {
  const lines = await selectRequestedLines(ctx, [listingId]).select("line.bookingId").execute();
  await turnAway(
    ctx,
    await lockRecords(
      ctx,
      lines.map((line) => line.bookingId),
    ),
    why,
  );
}

/** Call this in the transaction that saves a review. It refuses one that the booking's table does not allow. */
export async function recordReview(ctx: Context, bookingId: string, authorId: string) {
  const [booking] = await lockBookings(ctx, [bookingId]);
  if (!booking) throw missingBooking();
  const side = sideOf(booking, authorId);
  assertMove(ctx, booking, "review", side);
  await save(ctx, booking, { reviewedBy: [...booking.reviewedBy, side] });
  announceBooking(ctx, booking);

  const listingIds = [...new Set(keptLines(booking).map((line) => line.listingId))];
  return { side, renterId: booking.renterId, ownerId: booking.ownerId, listingIds };
}

export const readParties = (ctx: Context, bookingId: string) =>
  ctx.db
    .selectFrom("bookings")
    .select(["renterId", "ownerId", "listingId", "title"])
    .where("id", "=", bookingId)
    .executeTakeFirstOrThrow(missingBooking);
