import type { Refusal, RentalTimes } from "@peer-rental/core/calendar";
import { toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { newBlock, readBlocksById } from "./blocks.ts";
import { type Placement, placeOn, readForPlacing } from "./placement.ts";
import { type Schedule, type WantedSpan, toAvailability, withBlocks, withoutBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";

/** A booking's line, with the pickup and due times that it was given when requested. */
export interface RentalLine extends WantedSpan, RentalTimes {
  id: string;
  bookingId: string;
}

/** A line's block, on a unit. A line that is out stays out, from when it was handed over. */
export function rentalBlock(line: RentalLine, unitId: string, present?: BlockRow): BlockRow {
  const { id, listingId, bookingId: originId, pickup, due } = line;
  const fields = { id, listingId, unitId, reason: "booking", originId, pickup, due, stage: "reserved" } as const;
  const block = newBlock(fields, toInterval(line));
  return present?.stage === "out" ? { ...present, ends: block.ends, due } : block;
}

/** Gives each line a unit, or the reason why it has none. Each booking is taken by itself, with all its lines. */
export function placeLines<Line extends RentalLine>(
  scheduleOf: (listingId: string) => Schedule,
  lines: Line[],
): (Placement & { line: Line })[] {
  const placements = new Map<Line, Placement>();
  const linesOn = lookupBy("listingId", lines);
  for (const listingId of new Set(lines.map((line) => line.listingId))) {
    const schedule = scheduleOf(listingId);
    const availability = toAvailability(withoutBlocks(schedule, idsOf(lines)));
    const linesOf = lookupBy("bookingId", linesOn(listingId));
    for (const bookingId of new Set(linesOn(listingId).map((line) => line.bookingId))) {
      const together = linesOf(bookingId);
      placeOn(schedule, availability, together).forEach((placement, index) =>
        placements.set(together[index] as Line, placement),
      );
    }
  }
  return lines.map((line) => ({ ...(placements.get(line) as Placement), line }));
}

/** Lines that already have a block, with that block and its unit. A line that changes listings starts afresh. */
export async function withPresentUnits(ctx: Context, lines: RentalLine[]) {
  const blocksOf = lookupBy("id", await readBlocksById(ctx, idsOf(lines)));
  return lines.map((line) => {
    const present = blocksOf(line.id).find(({ listingId }) => listingId === line.listingId);
    return { ...line, present, unitId: present?.unitId, stage: present?.stage };
  });
}

/** For requests already made, each booking taken by itself: whether there is still a unit for each line. */
export async function findClashes(
  ctx: Context,
  listings: ListingRow[],
  lines: RentalLine[],
  /** Rentals to count as approved, though they aren't yet. */
  supposed: RentalLine[] = [],
): Promise<(Refusal | null)[]> {
  if (lines.length === 0) return [];
  const wantedIds = new Set(lines.map(({ listingId }) => listingId));
  const rivals = supposed.filter(({ listingId }) => wantedIds.has(listingId));
  const scheduleOf = await readForPlacing(ctx, listings, [...lines, ...rivals]);
  const takenOn = lookupBy(
    "listingId",
    placeLines(scheduleOf, await withPresentUnits(ctx, rivals)).flatMap(({ line, unit }) =>
      unit ? rentalBlock(line, unit.id) : [],
    ),
  );
  const supposing = (listingId: string) => withBlocks(scheduleOf(listingId), takenOn(listingId));
  return placeLines(supposing, await withPresentUnits(ctx, lines)).map(({ refusal }) => refusal);
}
