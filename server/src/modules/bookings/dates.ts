import { sql } from "kysely";

import { conflict } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { type RentalLine, findClashes, freeDates, markPickedUp, markReturned, takeDates } from "../calendar/index.ts";
import { listingsOf } from "../listings/index.ts";
import { type BookingRecord } from "./records.ts";
import type { LineRow } from "./tables.ts";

const listingIdsOf = (lines: LineRow[]) => lines.map((line) => line.listingId);
export const toRental = (line: LineRow): RentalLine => ({ ...line, pickup: line.pickupTime, due: line.dueTime });

export async function takeBookedDates(ctx: Context, booking: BookingRecord): Promise<void> {
  const listings = await listingsOf(ctx, booking.lines);
  const gone = listings.find((listing) => listing.sold || listing.takedownReason !== null);
  if (gone) throw conflict(`${gone.title} can no longer be rented. Decline the request.`);
  await takeDates(ctx, listings, booking, booking.lines.map(toRental));
}

export const giveBackDates = async (ctx: Context, lines: LineRow[]) =>
  freeDates(ctx, await listingsOf(ctx, lines), idsOf(lines));

/** The other open requests that can't have their time on this booking's listings, given any `supposed` lines too. */
export async function clashingRequestIds(
  ctx: Context,
  booking: BookingRecord,
  supposed: LineRow[] = [],
): Promise<string[]> {
  const wanted = await selectRequestedLines(ctx, listingIdsOf(booking.lines))
    .selectAll("line")
    .where("bookings.id", "<>", booking.id)
    .where("bookings.captureId", "is", null)
    .execute();
  const clashes = await findClashes(ctx, await listingsOf(ctx, wanted), wanted.map(toRental), supposed.map(toRental));
  return [...new Set(wanted.filter((_, index) => clashes[index]).map((line) => line.bookingId))];
}

export const selectRequestedLines = (ctx: Context, listingIds: string[]) =>
  ctx.db
    .selectFrom("bookingLines as line")
    .innerJoin("bookings", "bookings.id", "line.bookingId")
    .where(sql<boolean>`line.listing_id = any(${listingIds}::uuid[])`)
    .where("line.status", "=", "waiting")
    .where("line.dueAt", ">=", ctx.clock.now())
    .where("bookings.status", "=", "requested");

export async function requestIdsFor(ctx: Context, listingIds: string[]): Promise<string[]> {
  const lines = await selectRequestedLines(ctx, listingIds).select("line.bookingId").execute();
  return lines.map((line) => line.bookingId);
}

export const markOut = async (ctx: Context, lines: LineRow[]) =>
  markPickedUp(ctx, await listingsOf(ctx, lines), idsOf(lines));

/** Refuses whatever `markOut` would, and takes nothing. */
export async function rehearseMarkOut(ctx: Context, lines: LineRow[]): Promise<void> {
  await sql`savepoint rehearsal`.execute(ctx.db);
  await markOut(ctx, lines);
  await sql`rollback to savepoint rehearsal`.execute(ctx.db);
}

export async function markBack(ctx: Context, lines: LineRow[]): Promise<void> {
  const listings = await listingsOf(ctx, lines);
  for (const { id, backAt } of lines) await markReturned(ctx, listings, [id], backAt ?? undefined);
}
