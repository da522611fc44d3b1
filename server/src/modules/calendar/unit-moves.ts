import { conflict, invalid, notFound } from "@peer-rental/core/api";
import { type UnitLabel, freeUnits } from "@peer-rental/core/calendar";
import { describeSpan } from "@peer-rental/core/time";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { type ListingRow, lockListings, readListing } from "../listings/index.ts";
import { readBlocksById, saveBlocks } from "./blocks.ts";
import { ownBlocksOnly, readForPlacing, toRental } from "./placement.ts";
import { toAvailability, withoutBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";
import { unknownUnit } from "./units.ts";

async function readOwnRental(ctx: Context, ownerId: string, id: string) {
  const [rental] = await readBlocksById(ctx, [id]);
  const listing = rental?.stage && (await readListing(ctx, rental.listingId));
  if (!rental || !listing || listing.ownerId !== ownerId) throw notFound("rental");
  return { rental, listing };
}

async function readChoices(ctx: Context, listing: ListingRow, block: BlockRow) {
  const rental = toRental(block);
  const schedule = (await readForPlacing(ctx, [listing], [rental]))(listing.id);
  const positions = freeUnits(toAvailability(ownBlocksOnly(withoutBlocks(schedule, [rental.id]))), rental);
  return { all: schedule.units, free: positions.flatMap((position) => schedule.units[position] ?? []) };
}

export async function listFreeUnits(ctx: Context, ownerId: string, rentalId: string): Promise<UnitLabel[]> {
  const { rental, listing } = await readOwnRental(ctx, ownerId, rentalId);
  if (rental.stage !== "reserved") return [];
  return (await readChoices(ctx, listing, rental)).free.filter(({ id }) => id !== rental.unitId);
}

/** No request is declined by a move, since the owner can move the rental back. */
export const moveRental = (ctx: Context, ownerId: string, rentalId: string, unitId: string) =>
  inTransaction(ctx, async (ctx): Promise<UnitLabel> => {
    await lockListings(ctx, [(await readOwnRental(ctx, ownerId, rentalId)).listing.id]);
    const { rental, listing } = await readOwnRental(ctx, ownerId, rentalId);
    const { all, free } = await readChoices(ctx, listing, rental);
    const unit = all.find(({ id }) => id === unitId);
    if (!unit) throw unknownUnit();
    if (unitId === rental.unitId) return unit;

    if (rental.stage !== "reserved") throw conflict("It has been handed over, so its unit can't change.");
    if (!free.includes(unit)) {
      const message = `${unit.name} isn't free for all of ${describeSpan(toRental(rental))}.`;
      throw invalid("unitId", message, "dates_unavailable");
    }
    await saveBlocks(ctx, [{ ...rental, unitId }]);
    announceChange(ctx, [ownerId], ["calendar", "bookings"]);
    return unit;
  });
