import { invalid } from "@peer-rental/core/api";
import { type Refusal, earlier, extendedDue, later } from "@peer-rental/core/calendar";
import { type Span, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import type { ListingRow } from "../listings/index.ts";
import { deleteBlocks, newBlock, saveBlocks, selectNamedBlocks } from "./blocks.ts";
import { type Lengthening, type RentalLine, checkExtensions, findClashes } from "./checks.ts";
import { describeBooking } from "./describe.ts";
import { occurrencesIn } from "./occurrences.ts";
import { announceCalendars, nowAt } from "./own-listings.ts";
import type { BlockRow } from "./tables.ts";

// Everything here runs in the caller's transaction, on listings that it got from `lockListings`.

function listingOf(listings: ListingRow[], { listingId }: { listingId: string }): ListingRow {
  const listing = listings.find(({ id }) => id === listingId);
  if (!listing) throw new Error(`Listing ${listingId} was not locked.`);
  return listing;
}

function assertNoRefusal(
  listings: ListingRow[],
  lines: RentalLine[] | Lengthening[],
  path: string,
  refusals: (Refusal | null)[],
) {
  for (const [index, line] of lines.entries()) {
    const refusal = refusals[index];
    const item = lines.length > 1 ? `${listingOf(listings, line).title}: ` : "";
    if (refusal) throw invalid(path, item + refusal.message, "dates_unavailable");
  }
}

const readRentals = async (ctx: Context, lineIds: string[]): Promise<BlockRow[]> =>
  lineIds.length === 0 ? [] : ctx.db.selectFrom("blocks").selectAll().where("id", "in", lineIds).execute();

async function saveRentals(ctx: Context, listings: ListingRow[], rentals: BlockRow[]): Promise<void> {
  await saveBlocks(ctx, rentals);
  announceCalendars(ctx, listings);
}

/** Takes the dates of a booking that is being approved, or throws a 422. It is safe to repeat. */
export async function takeDates(
  ctx: Context,
  listings: ListingRow[],
  booking: { id: string; renterId: string },
  lines: RentalLine[],
): Promise<void> {
  assertNoRefusal(listings, lines, "start", await findClashes(ctx, listings, lines));
  const shared = { reason: "booking", originId: booking.id, renterId: booking.renterId, stage: "reserved" } as const;
  const rentals = lines.map(({ id, listingId, pickup, due, start, end }) =>
    newBlock({ ...shared, id, listingId, pickup, due }, toInterval({ start, end })),
  );
  await saveRentals(ctx, listings, rentals);
}

export async function freeDates(ctx: Context, listings: ListingRow[], lineIds: string[]): Promise<void> {
  await deleteBlocks(ctx, "id", lineIds);
  announceCalendars(ctx, listings);
}

/** Takes the added time of an extension, or throws a 422. It is safe to repeat. */
export async function extendDates(ctx: Context, listings: ListingRow[], lines: Lengthening[]): Promise<void> {
  const refusals = (await checkExtensions(ctx, listings, lines)).map(({ refusal }) => refusal);
  assertNoRefusal(listings, lines, "newEnd", refusals);
  await resetEnds(
    ctx,
    listings,
    lines.map((line) => ({ ...line, end: line.newEnd })),
  );
}

/** Makes lines end at their `end` with no check, as when an extension's charge is refused and its time is given back. */
export async function resetEnds(ctx: Context, listings: ListingRow[], lines: (Span & { id: string })[]): Promise<void> {
  const rentals = await readRentals(
    ctx,
    lines.map(({ id }) => id),
  );
  const changed = rentals.flatMap((rental) => {
    const line = lines.find(({ id }) => id === rental.id);
    if (!line || !rental.due || rental.stage === "returned") return [];
    const ends = toInterval(line).until;
    return { ...rental, ends, reach: rental.reach && ends, due: extendedDue(rental.due, line.end) };
  });
  await saveRentals(ctx, listings, changed);
}

/** From here on an item blocks its calendar until it is back. An early handover also takes the time in between. */
export async function markPickedUp(ctx: Context, listings: ListingRow[], lineIds: string[]): Promise<void> {
  for (const rental of await readRentals(ctx, lineIds)) {
    const now = nowAt(ctx, listingOf(listings, rental));
    if (now < rental.starts) await assertNotPromised(ctx, rental, now);
    const early = { starts: earlier(rental.starts, now), pickup: earlier(rental.pickup ?? now, now) };
    await saveRentals(ctx, listings, [{ ...rental, ...early, stage: "out", reach: null }]);
  }
}

async function assertNotPromised(ctx: Context, rental: BlockRow, now: string): Promise<void> {
  const between = { from: now, until: rental.starts };
  const others = await selectNamedBlocks(ctx, [rental.listingId], between).where("reason", "=", "booking").execute();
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
  const returned = (await readRentals(ctx, lineIds))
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
