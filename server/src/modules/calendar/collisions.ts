import { invalid } from "@peer-rental/core/api";
import {
  type OpenRequest,
  type RentalMove,
  type SkippedListing,
  type UnitLabel,
  later,
} from "@peer-rental/core/calendar";
import { toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { type NamedBlock, saveBlocks, selectNamedBlocks } from "./blocks.ts";
import { describeBooking, spanOf } from "./describe.ts";
import { type RequestedLine, openRequests, requestsBlocked } from "./hooks.ts";
import { placeLines } from "./lines.ts";
import { firstOccurrenceIn, hullOf, shareUnit } from "./occurrences.ts";
import { readForPlacing, relocate, toRental } from "./placement.ts";
import { type Schedule, withBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";

export const readOpenRequests = async (ctx: Context, listingIds: string[]): Promise<RequestedLine[]> =>
  listingIds.length === 0 ? [] : (await openRequests.run(ctx, { listingIds })).flat();

/** Those of a listing's requests for which the schedule has no unit. */
function unserved(schedule: Schedule, requests: RequestedLine[]): OpenRequest[] {
  const lines = requests.map((request) => ({
    ...request,
    id: request.lineId,
  }));
  return placeLines(() => schedule, lines).flatMap(({ line, refusal }) => (refusal ? line : []));
}

/** The requests that no unit of a listing can serve, as it stands or with some blocks added. */
export async function findUnserved(ctx: Context, listing: ListingRow, added: BlockRow[] = []): Promise<OpenRequest[]> {
  const requests = await readOpenRequests(ctx, [listing.id]);
  if (requests.length === 0) return [];
  const schedule = (await readForPlacing(ctx, [listing], requests))(listing.id);
  return unserved(withBlocks(schedule, added), requests);
}

interface Collisions {
  /** The new blocks of the listings that aren't skipped. */
  allowed: BlockRow[];
  skipped: SkippedListing[];
  declined: OpenRequest[];
  moved: RentalMove[];
  /** The blocks of the moved rentals, on their new units. */
  relocated: BlockRow[];
}

async function readRentalsUnder(ctx: Context, listingIds: string[], blocks: BlockRow[]): Promise<NamedBlock[]> {
  const { from, until } = hullOf(
    blocks.map(({ starts, ends, reach }) => ({ from: starts, until: later(ends, reach ?? ends) })),
  );
  const window = { from, until: blocks.some(({ weekly, reach }) => weekly && reach === null) ? null : until };
  const rentals = await selectNamedBlocks(ctx, listingIds, window).where("stage", "in", ["reserved", "out"]).execute();
  const blocksOf = lookupBy("listingId", blocks);
  return rentals.filter((rental) =>
    blocksOf(rental.listingId).some(
      (block) => shareUnit(block, rental) && firstOccurrenceIn(block, { from: rental.starts, until: rental.ends }),
    ),
  );
}

/**
 * What some new blocks would run into. A rental stops them, unless `moveRentals` is set and another unit is free for
 * it. A request gives way if they leave it no unit.
 */
export async function findCollisions(
  ctx: Context,
  listings: ListingRow[],
  blocks: BlockRow[],
  { moveRentals = false } = {},
): Promise<Collisions> {
  const found: Collisions = { allowed: [], skipped: [], declined: [], moved: [], relocated: [] };
  if (blocks.length === 0) return found;
  const listingIds = listings.map(({ id }) => id);
  const blocksOf = lookupBy("listingId", blocks);
  const rentalsOf = lookupBy("listingId", await readRentalsUnder(ctx, listingIds, blocks));
  const requestsOf = lookupBy("listingId", await readOpenRequests(ctx, listingIds));

  // Only blocks on some of a listing's units leave a choice, so only then is the rest of its calendar needed.
  const choosing = listings.filter(({ id, quantity }) => quantity > 1 && blocksOf(id).some(({ unitId }) => unitId));
  const wanted = choosing.flatMap(({ id }) => [...rentalsOf(id).map(toRental), ...requestsOf(id)]);
  const scheduleOf = await readForPlacing(ctx, choosing, wanted);

  for (const listing of listings) {
    const [added, rentals, requests] = [blocksOf(listing.id), rentalsOf(listing.id), requestsOf(listing.id)];
    const schedule = wanted.some(({ listingId }) => listingId === listing.id)
      ? withBlocks(scheduleOf(listing.id), added)
      : undefined;

    const [inTheWay] = rentals;
    const canMove = moveRentals && schedule && added.every(({ unitId }) => unitId);
    const relocated = !inTheWay ? [] : canMove ? relocate(schedule, rentals) : null;
    if (!relocated) {
      const others = canMove && inTheWay?.stage === "reserved" ? ", and no other unit is free for it" : "";
      const reason = `That overlaps ${describeBooking(inTheWay as NamedBlock)}${others}.`;
      found.skipped.push({ listingId: listing.id, title: listing.title, reason });
      continue;
    }

    found.allowed.push(...added);
    found.relocated.push(...relocated);
    for (const [index, { id, renterName, ...times }] of rentals.entries()) {
      const to = schedule?.units.find((unit) => unit.id === relocated[index]?.unitId) as UnitLabel;
      found.moved.push({ id, renterName, ...spanOf(times), to });
    }
    const isTouched = (request: OpenRequest) =>
      [...added, ...relocated].some((block) => firstOccurrenceIn(block, toInterval(request)));
    found.declined.push(
      ...(schedule ? unserved(withBlocks(schedule, relocated), requests) : requests).filter(isTouched),
    );
  }
  return found;
}

export function assertNoneSkipped([first]: SkippedListing[]): void {
  if (first) throw invalid("start", `${first.reason} Choose other dates, or cancel it first.`, "dates_unavailable");
}

export async function declineRequests(ctx: Context, requests: OpenRequest[]): Promise<void> {
  const bookingIds = [...new Set(requests.map(({ bookingId }) => bookingId))];
  if (bookingIds.length > 0) await requestsBlocked.run(ctx, { bookingIds });
}

/** Moves the rentals and declines the requests that new blocks run into. */
export async function makeRoom(ctx: Context, { relocated, declined }: Collisions): Promise<void> {
  await saveBlocks(ctx, relocated);
  await declineRequests(ctx, declined);
}
