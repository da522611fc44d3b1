import { sql } from "kysely";

import { startOfDay } from "@peer-rental/core/calendar";

import { anyId } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { newBlock, readBlocksById, renterNameOf, saveBlocks } from "./blocks.ts";
import { spanOf } from "./describe.ts";
import { announceCalendars, nowAt } from "./own-listings.ts";

const END_OF_TIME = "2999-12-31T00:00";

/** The other rentals that are out on these lines' units. A unit has one holder at a time. */
export async function findHolders(ctx: Context, lineIds: string[]) {
  const rows = await ctx.db
    .selectFrom("blocks as wanted")
    .innerJoin("blocks as held", (join) =>
      join.onRef("held.listingId", "=", "wanted.listingId").onRef("held.unitId", "=", "wanted.unitId"),
    )
    .leftJoin("users", "users.id", "held.renterId")
    .select(["wanted.id as lineId", "held.id", "held.originId", "held.renterId", "held.starts", "held.ends"])
    .select(renterNameOf("held"))
    .where("wanted.id", "=", anyId(lineIds))
    .whereRef("held.id", "<>", "wanted.id")
    .where("held.stage", "=", sql.lit("out"))
    .orderBy("held.starts")
    .execute();
  return rows.map(({ lineId, id, originId, renterId, renterName, ...times }) => ({
    lineId,
    holder: {
      lineId: id,
      bookingId: renterId ? originId : null,
      outsideId: renterId ? null : originId,
      name: renterName,
      ...spanOf(times),
    },
  }));
}

/** A lost unit is blocked for good, by a block that has the unit's id. The listing must be locked. */
export async function blockAsLost(ctx: Context, listing: ListingRow, unitId: string): Promise<void> {
  const fields = { id: unitId, listingId: listing.id, unitId, reason: "lost", originId: unitId } as const;
  await saveBlocks(ctx, [newBlock(fields, { from: startOfDay(nowAt(ctx, listing)), until: END_OF_TIME })]);
  announceCalendars(ctx, [listing]);
}

/**
 * Takes these lines' units off the calendar. Returns the listings that have only the one item, which the caller turns
 * off instead. Call it before `markReturned`, which may drop a line's block.
 */
export async function markLost(ctx: Context, listings: ListingRow[], lineIds: string[]): Promise<string[]> {
  const rentals = await readBlocksById(ctx, lineIds);
  for (const { listingId, unitId } of rentals) {
    const listing = listings.find(({ id }) => id === listingId);
    if (listing && listing.quantity > 1 && unitId) await blockAsLost(ctx, listing, unitId);
  }
  return listings.filter(({ quantity }) => quantity === 1).map(({ id }) => id);
}
