import type { Context } from "../../kernel/context.ts";
import { accountDeleted, accountSuspended } from "../accounts/index.ts";
import { type Columns, changeListing } from "./changes.ts";
import { OFF } from "./switching.ts";
import type { ListingRow } from "./tables.ts";

async function changeAllOf(ctx: Context, ownerId: string, decide: (listing: ListingRow) => Columns): Promise<void> {
  const owned = await ctx.db.selectFrom("listings").select("id").where("ownerId", "=", ownerId).orderBy("id").execute();
  for (const { id } of owned) await changeListing(ctx, id, (_ctx, listing) => decide(listing));
}

export const accountListeners = [
  accountSuspended.on((ctx, { userId }) => changeAllOf(ctx, userId, () => OFF)),
  // The title stays, because other people's bookings and receipts name it.
  accountDeleted.on((ctx, { userId }) =>
    changeAllOf(ctx, userId, ({ publicLat, publicLng }) => ({
      ...OFF,
      description: "",
      photos: [],
      pickupAddress: "",
      pickupInstructions: "",
      rentalTerms: "",
      pickupZip: null,
      pickupLat: publicLat,
      pickupLng: publicLng,
      trackerId: null,
    })),
  ),
];
