import { sql } from "kysely";

import type { Context } from "../../kernel/context.ts";
import { findClashes } from "../calendar/index.ts";
import { listingsOf } from "../listings/index.ts";
import { linesAfter } from "./change-effects.ts";
import { waitingChange } from "./change-records.ts";
import { clashingRequestIds, toRental } from "./dates.ts";
import { type BookingRecord, type Line, missingBooking, readRecord } from "./records.ts";
import { showBookings } from "./view.ts";

const RIVALS_SHOWN = 5;

async function clashingChangeIds(ctx: Context, { id }: BookingRecord, supposed: Line[]): Promise<string[]> {
  const waiting = await ctx.db
    .selectFrom("bookingChanges")
    .select(["bookingId", "moves"])
    .where("status", "=", sql.lit("requested"))
    .where(sql<boolean>`listing_ids && ${supposed.map((line) => line.listingId)}::uuid[]`)
    .where("bookingId", "<>", id)
    .execute();
  const wanted = waiting.flatMap(({ bookingId, moves }) =>
    moves.map((move) => ({ ...move, id: move.lineId, bookingId, pickup: move.pickupTime, due: move.dueTime })),
  );
  const clashes = await findClashes(ctx, await listingsOf(ctx, wanted), wanted, supposed.map(toRental));
  return [...new Set(wanted.filter((_, index) => clashes[index]).map((line) => line.bookingId))];
}

/** The other bookings whose request would be declined, or whose waiting change could not be accepted, if this one had these lines. */
export const displacedBy = async (ctx: Context, booking: BookingRecord, lines: Line[]) => ({
  requestIds: await clashingRequestIds(ctx, { ...booking, lines }, lines),
  changeIds: await clashingChangeIds(ctx, booking, lines),
});

/** What approving a request or accepting a change would end, so that its owner can choose between them first. */
export async function findRivals(ctx: Context, id: string, ownerId: string) {
  const booking = await readRecord(ctx, id);
  if (booking.ownerId !== ownerId) throw missingBooking();
  const change = waitingChange(booking);
  const lines = booking.status === "requested" ? booking.lines : change && linesAfter(booking, change.moves);
  const { requestIds, changeIds } = lines ? await displacedBy(ctx, booking, lines) : { requestIds: [], changeIds: [] };
  const oldest = async (ids: string[]) =>
    ids.length > 0 ? showBookings(ctx, ids.sort().slice(0, RIVALS_SHOWN), ownerId) : [];
  return {
    count: requestIds.length,
    rivals: await oldest(requestIds),
    changeCount: changeIds.length,
    changes: await oldest(changeIds),
  };
}
