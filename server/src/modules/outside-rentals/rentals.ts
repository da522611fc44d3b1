import { conflict, invalid } from "@peer-rental/core/api";
import type { OutsideEntry, OutsideRental } from "@peer-rental/core/outside-rentals";
import { describeSpan } from "@peer-rental/core/time";

import { type Context, inTransaction } from "../../kernel/context.ts";
import {
  findHolders,
  freeDates,
  lockOwnListing,
  markPickedUp,
  markReturned,
  renameOutsideBlock,
  takeOutsideDates,
} from "../calendar/index.ts";
import type { ListingRow } from "../listings/index.ts";
import { readOutsideRental } from "./reads.ts";
import type { OutsideRentalRow } from "./tables.ts";

const save = (ctx: Context, id: string, changes: Partial<OutsideRentalRow>) =>
  ctx.db.updateTable("outsideRentals").set(changes).where("id", "=", id).execute();

function assertUnsold({ sold }: ListingRow): void {
  if (sold) throw conflict("This item has been sold.");
}

export const recordOutsideRental = (ctx: Context, ownerId: string, listingId: string, entry: OutsideEntry) =>
  inTransaction(ctx, async (ctx) => {
    const listing = await lockOwnListing(ctx, ownerId, listingId);
    assertUnsold(listing);
    const { name, start, end, phone = "", note = "", paid = null } = entry;
    const id = ctx.newId();
    const times = await takeOutsideDates(ctx, listing, { ...entry, id });
    await ctx.db
      .insertInto("outsideRentals")
      .values({ id, listingId, ownerId, name, phone, note, paid, start, end, ...times })
      .execute();
    return readOutsideRental(ctx, ownerId, id);
  });

/** Runs `work` on a rental as it stands once its listing is locked. */
const withRental = <T>(
  ctx: Context,
  ownerId: string,
  id: string,
  work: (ctx: Context, rental: OutsideRental, listing: ListingRow) => Promise<T>,
) =>
  inTransaction(ctx, async (ctx) => {
    const listing = await lockOwnListing(ctx, ownerId, (await readOutsideRental(ctx, ownerId, id)).listingId);
    return work(ctx, await readOutsideRental(ctx, ownerId, id), listing);
  });

export const changeOutsideRental = (ctx: Context, ownerId: string, id: string, changes: Partial<OutsideEntry>) =>
  withRental(ctx, ownerId, id, async (ctx, rental, listing) => {
    const { name, phone, note, paid, start, end } = { ...rental, ...changes };
    const isRepinned = Boolean(changes.unitId) && changes.unitId !== rental.unitId;
    if (start !== rental.start || end !== rental.end || isRepinned) {
      if (rental.returnedAt) throw conflict("This rental is over, so its dates can't change.");
      assertUnsold(listing);
      if (rental.handedOverAt && (start !== rental.start || isRepinned)) {
        throw invalid("start", "The item is out, so only the end can change.");
      }
      await save(ctx, id, await takeOutsideDates(ctx, listing, { id, name, start, end, unitId: changes.unitId }));
    }
    await renameOutsideBlock(ctx, listing, id, name);
    await save(ctx, id, { name, phone, note, paid, start, end });
    return readOutsideRental(ctx, ownerId, id);
  });

export const handOverOutsideRental = (ctx: Context, ownerId: string, id: string) =>
  withRental(ctx, ownerId, id, async (ctx, rental, listing) => {
    if (rental.returnedAt) throw conflict("This rental is over.");
    if (rental.handedOverAt) return rental;
    assertUnsold(listing);
    // A unit can be removed once its rentals' time has passed, even if nobody came for them.
    const unit = await ctx.db.selectFrom("units").select("removed").where("id", "=", rental.unitId).executeTakeFirst();
    if (unit?.removed) throw conflict("Its unit has been removed. Give the rental new dates first.");
    const holder = (await findHolders(ctx, [id]))[0]?.holder;
    if (holder) {
      const item = rental.unitName ?? "this item";
      throw conflict(`${holder.name} still has ${item} (${describeSpan(holder)}). Mark it returned first.`);
    }
    await markPickedUp(ctx, [listing], [id]);
    await save(ctx, id, { handedOverAt: ctx.clock.now() });
    return readOutsideRental(ctx, ownerId, id);
  });

export const returnOutsideRental = (ctx: Context, ownerId: string, id: string) =>
  withRental(ctx, ownerId, id, async (ctx, rental, listing) => {
    if (!rental.handedOverAt) throw conflict("This rental hasn't been marked as out.");
    if (rental.returnedAt) return rental;
    await markReturned(ctx, [listing], [id]);
    await save(ctx, id, { returnedAt: ctx.clock.now() });
    return readOutsideRental(ctx, ownerId, id);
  });

export const removeOutsideRental = (ctx: Context, ownerId: string, id: string) =>
  withRental(ctx, ownerId, id, async (ctx, rental, listing) => {
    if (rental.handedOverAt && !rental.returnedAt) throw conflict("The item is out. Mark it returned first.");
    await freeDates(ctx, [listing], [id]);
    await ctx.db.deleteFrom("outsideRentals").where("id", "=", id).execute();
  });
