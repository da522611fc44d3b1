import { invalid } from "@peer-rental/core/api";
import { type OpenRequest, type SkippedListing, later } from "@peer-rental/core/calendar";
import { toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { selectNamedBlocks } from "./blocks.ts";
import { describeBooking } from "./describe.ts";
import { openRequests, requestsBlocked } from "./hooks.ts";
import { firstOccurrenceIn, hullOf } from "./occurrences.ts";
import type { BlockRow } from "./tables.ts";

export const readOpenRequests = async (ctx: Context, listingIds: string[]): Promise<OpenRequest[]> =>
  listingIds.length === 0 ? [] : (await openRequests.run(ctx, { listingIds })).flat();

/** What some new blocks would run into: bookings, which stop them, and requests, which give way. */
export async function findCollisions(ctx: Context, listings: ListingRow[], blocks: BlockRow[]) {
  if (blocks.length === 0) return { allowed: [], skipped: [], declined: [] };
  const listingIds = listings.map(({ id }) => id);
  const { from, until } = hullOf(
    blocks.map(({ starts, ends, reach }) => ({ from: starts, until: later(ends, reach ?? ends) })),
  );
  const window = { from, until: blocks.some(({ reach }) => reach === null) ? null : until };
  const bookingsOf = lookupBy(
    "listingId",
    await selectNamedBlocks(ctx, listingIds, window).where("stage", "in", ["reserved", "out"]).execute(),
  );

  const blocksOf = lookupBy("listingId", blocks);
  const skipped = listings.flatMap(({ id, title }): SkippedListing[] => {
    const booking = bookingsOf(id).find(({ starts, ends }) =>
      blocksOf(id).some((block) => firstOccurrenceIn(block, { from: starts, until: ends })),
    );
    return booking ? [{ listingId: id, title, reason: `That overlaps ${describeBooking(booking)}.` }] : [];
  });

  const skippedIds = new Set(skipped.map(({ listingId }) => listingId));
  const declined = (await readOpenRequests(ctx, listingIds)).filter(
    (request) =>
      !skippedIds.has(request.listingId) &&
      blocksOf(request.listingId).some((block) => firstOccurrenceIn(block, toInterval(request))),
  );
  return { allowed: blocks.filter(({ listingId }) => !skippedIds.has(listingId)), skipped, declined };
}

export function assertNoneSkipped([first]: SkippedListing[]): void {
  if (first) throw invalid("start", `${first.reason} Choose other dates, or cancel it first.`, "dates_unavailable");
}

export async function declineRequests(ctx: Context, requests: OpenRequest[]): Promise<void> {
  const bookingIds = [...new Set(requests.map(({ bookingId }) => bookingId))];
  if (bookingIds.length > 0) await requestsBlocked.run(ctx, { bookingIds });
}
