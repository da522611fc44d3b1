import { conflict, invalid, notFound } from "@peer-rental/core/api";
import type { Unit, UnitLabel } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";

import { anyId } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { type ListingRow, editListing, listingChanged, readOwnListing } from "../listings/index.ts";
import { deleteBlocks, readBlocksById, saveBlocks, selectBlocks } from "./blocks.ts";
import { declineRequests, findUnserved } from "./collisions.ts";
import { blockAsLost } from "./custody.ts";
import { announceCalendars, lockOwnListing, nowAt } from "./own-listings.ts";
import { readForPlacing, relocate, toRental } from "./placement.ts";
import { onUnits } from "./schedules.ts";
import { readUnits } from "./units.ts";

async function unitsOf(ctx: Context, listingId: string): Promise<Unit[]> {
  const units = (await readUnits(ctx, [listingId]))(listingId);
  const lost = idsOf(await readBlocksById(ctx, idsOf(units)));
  return units.map((unit) => ({ ...unit, lost: lost.includes(unit.id) }));
}

export async function listUnits(ctx: Context, ownerId: string, listingId: string): Promise<Unit[]> {
  await readOwnListing(ctx, ownerId, listingId);
  return unitsOf(ctx, listingId);
}

/** New units are named by numbers, up to the new quantity, that no other unit goes by. */
async function addUnits(ctx: Context, listingId: string, present: UnitLabel[], count: number): Promise<void> {
  const { last } = await ctx.db
    .selectFrom("units")
    .select(({ fn }) => fn.max<number | null>("number").as("last"))
    .where("listingId", "=", listingId)
    .executeTakeFirstOrThrow();
  const names = Array.from({ length: present.length + count }, (_, index) => `#${index + 1}`)
    .filter((name) => !present.some((unit) => unit.name === name))
    .slice(-count);
  const units = names.map((name, index) => {
    const number = (last ?? 0) + index + 1;
    return { id: number === 1 ? listingId : ctx.newId(), listingId, number, name };
  });
  await ctx.db.insertInto("units").values(units).execute();
}

const readLiveRentals = (ctx: Context, listing: ListingRow) =>
  selectBlocks(ctx, [listing.id], { from: nowAt(ctx, listing), until: null })
    .where("stage", "in", ["reserved", "out"])
    .execute();

/** Moves the units' rentals to the units that stay, and drops their blocks and linked calendars. */
async function removeUnits(ctx: Context, listing: ListingRow, unitIds: string[], refusal: string): Promise<void> {
  const live = await readLiveRentals(ctx, listing);
  const stranded = live.filter(({ unitId }) => unitId && unitIds.includes(unitId));
  if (stranded.length > 0) {
    const whole = (await readForPlacing(ctx, [listing], live.map(toRental)))(listing.id);
    const schedule = onUnits(whole, ({ id }) => !unitIds.includes(id));
    // Failing a simple move, all that is yet to go out is dealt again, which closes the gaps between rentals.
    const waiting = live.flatMap((rental) =>
      rental.stage === "reserved" ? { ...rental, unitId: null } : stranded.includes(rental) ? rental : [],
    );
    const moved = relocate(schedule, stranded) ?? relocate(schedule, waiting);
    if (!moved) throw invalid("quantity", refusal);
    await deleteBlocks(ctx, "id", idsOf(moved));
    await saveBlocks(ctx, moved);
  }
  await ctx.db
    .deleteFrom("blocks")
    .where("listingId", "=", listing.id)
    .where("unitId", "=", anyId(unitIds))
    .where("reason", "<>", "booking")
    .execute();
  await ctx.db
    .deleteFrom("calendarSources")
    .where("listingId", "=", listing.id)
    .where("unitId", "=", anyId(unitIds))
    .execute();
  await ctx.db.updateTable("units").set({ removed: true }).where("id", "=", anyId(unitIds)).execute();
  await declineRequests(ctx, await findUnserved(ctx, listing));
}

/** Keeps as many units as the quantity says. Lost ones go first, then the newest of those that are in the yard. */
export const followQuantity = listingChanged.on(async (ctx, { before, after: listing }) => {
  if (before?.quantity === listing.quantity) return;
  const units = before ? await unitsOf(ctx, listing.id) : [];
  const spare = units.length - listing.quantity;
  if (spare < 0) await addUnits(ctx, listing.id, units, -spare);
  if (spare <= 0) return;

  const out = (await readLiveRentals(ctx, listing)).filter(({ stage }) => stage === "out").map(({ unitId }) => unitId);
  const worth = ({ id, lost }: Unit) => (out.includes(id) ? 2 : lost ? 0 : 1);
  const going = units
    .reverse()
    .sort((a, b) => worth(a) - worth(b))
    .slice(0, spare);
  const refusal = `Approved bookings need more than ${countOf(listing.quantity, "unit")}. Cancel some, or wait until they are over.`;
  await removeUnits(ctx, listing, idsOf(going), refusal);
});

/** Runs `work` on one of the owner's units, once its listing is locked. */
const withOwnUnit = <T>(
  ctx: Context,
  ownerId: string,
  id: string,
  work: (ctx: Context, unit: Unit, others: Unit[], listing: ListingRow) => Promise<T>,
) =>
  inTransaction(ctx, async (ctx) => {
    const { listingId } = await ctx.db
      .selectFrom("units")
      .select("listingId")
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => notFound("unit"));
    const listing = await lockOwnListing(ctx, ownerId, listingId);
    const units = await unitsOf(ctx, listingId);
    const unit = units.find((unit) => unit.id === id);
    if (!unit) throw notFound("unit");
    announceCalendars(ctx, [listing]);
    const others = units.filter((other) => other !== unit);
    return work(ctx, unit, others, listing);
  });

export const changeUnit = (ctx: Context, ownerId: string, id: string, changes: Partial<Omit<Unit, "id">>) =>
  withOwnUnit(ctx, ownerId, id, async (ctx, unit, others, listing): Promise<Unit> => {
    const { name, lost } = { ...unit, ...changes };
    if (others.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
      throw invalid("name", "Another unit has that name.");
    }
    await ctx.db.updateTable("units").set({ name }).where("id", "=", id).execute();
    if (lost && !unit.lost) await blockAsLost(ctx, listing, id);
    if (!lost && unit.lost) await deleteBlocks(ctx, "id", [id]);
    return { id, name, lost };
  });

export const removeUnit = (ctx: Context, ownerId: string, id: string) =>
  withOwnUnit(ctx, ownerId, id, async (ctx, unit, others, listing) => {
    if (others.length === 0) throw conflict("This is the listing's only unit. Turn the listing off instead.");
    await removeUnits(ctx, listing, [id], `${unit.name} is out, or has a booking that no other unit is free for.`);
    await editListing(ctx, ownerId, listing.id, { quantity: others.length });
  });
