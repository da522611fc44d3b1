import { invalid } from "@peer-rental/core/api";
import { type Refusal, earlier, later } from "@peer-rental/core/calendar";

import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import type { ListingRow } from "../listings/index.ts";
import { deleteBlocks, readBlocksById, saveBlocks, selectNamedBlocks } from "./blocks.ts";
import { describeBooking } from "./describe.ts";
import { type RentalLine, placeLines, rentalBlock, withPresentUnits } from "./lines.ts";
import { occurrencesIn } from "./occurrences.ts";
import { announceCalendars, nowAt } from "./own-listings.ts";
import { readForPlacing } from "./placement.ts";
import type { BlockRow } from "./tables.ts";

// Everything here runs in the caller's transaction, on listings that it got from `lockListings`.

function listingOf(listings: ListingRow[], { listingId }: { listingId: string }): ListingRow {
  const listing = listings.find(({ id }) => id === listingId);
  if (!listing) throw new Error(`Listing ${listingId} was not locked.`);
  return listing;
}

function assertNoRefusal(
  listings: ListingRow[],
  lines: { listingId: string }[],
  path: string,
  verdicts: { refusal: Refusal | null }[],
) {
  for (const [index, line] of lines.entries()) {
    const refusal = verdicts[index]?.refusal;
    const item = lines.length > 1 ? `${listingOf(listings, line).title}: ` : "";
    if (refusal) throw invalid(path, item + refusal.message, "dates_unavailable");
  }
}

async function saveRentals(ctx: Context, listings: ListingRow[], rentals: BlockRow[]): Promise<void> {
  await saveBlocks(ctx, rentals);
  announceCalendars(ctx, listings);
}

/**
 * Gives each line of a booking a unit for its dates, or throws a 422. A line that has dates already gets these in
 * their place, so it is safe to repeat.
 */
export async function takeDates(
  ctx: Context,
  listings: ListingRow[],
  booking: { id: string; renterId: string },
  lines: Omit<RentalLine, "bookingId">[],
): Promise<void> {
  const wanted = await withPresentUnits(
    ctx,
    lines.map((line) => ({ ...line, bookingId: booking.id })),
  );
  const placements = placeLines(await readForPlacing(ctx, listings, lines), wanted);
  assertNoRefusal(listings, lines, "start", placements);
  const rentals = placements.flatMap(({ line, unit }) =>
    unit ? { ...rentalBlock(line, unit.id, line.present), renterId: booking.renterId } : [],
  );
  await saveRentals(ctx, listings, rentals);
}

export async function freeDates(ctx: Context, listings: ListingRow[], lineIds: string[]): Promise<void> {
  await deleteBlocks(ctx, "id", lineIds);
  announceCalendars(ctx, listings);
}

/** From here on an item blocks its calendar until it is back. An early handover also takes the time in between. */
export async function markPickedUp(ctx: Context, listings: ListingRow[], lineIds: string[]): Promise<void> {
  for (const rental of await readBlocksById(ctx, lineIds)) {
    const now = nowAt(ctx, listingOf(listings, rental));
    if (now < rental.starts) await assertNotPromised(ctx, rental, now);
    const early = { starts: earlier(rental.starts, now), pickup: earlier(rental.pickup ?? now, now) };
    await saveRentals(ctx, listings, [{ ...rental, ...early, stage: "out", reach: null }]);
  }
}

async function assertNotPromised(ctx: Context, rental: BlockRow, now: string): Promise<void> {
  const between = { from: now, until: rental.starts };
  const others = await selectNamedBlocks(ctx, [rental.listingId], between)
    .where("reason", "=", "booking")
    .where("unitId", "=", rental.unitId)
    .execute();
  const holder = others.find((other) => other.id !== rental.id && occurrencesIn(other, between, now).length > 0);
  if (!holder) return;
  const advice = holder.stage === "out" ? "Mark it returned first." : "Hand it over after that.";
  throw invalid("lineIds", `${describeBooking(holder)} has this item before then. ${advice}`, "dates_unavailable");
}

/** Frees what is left of each line's time, and starts its turnaround from the return. */
export async function markReturned(
  ctx: Context,
  listings: ListingRow[],
  lineIds: string[],
  at: Date = ctx.clock.now(),
): Promise<void> {
  const returned = (await readBlocksById(ctx, lineIds))
    .filter(({ stage }) => stage !== "returned")
    .map((rental): BlockRow => {
      const due = wallTimeAt(at, listingOf(listings, rental).timeZone);
      const ends = earlier(rental.ends, due);
      return { ...rental, ends, due, reach: later(ends, due), stage: "returned" };
    });
  const tookNoTime = ({ starts, ends }: BlockRow) => ends <= starts;
  await deleteBlocks(
    ctx,
    "id",
    returned.filter(tookNoTime).map(({ id }) => id),
  );
  await saveRentals(
    ctx,
    listings,
    returned.filter((rental) => !tookNoTime(rental)),
  );
}
