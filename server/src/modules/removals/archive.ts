import { conflict, notFound } from "@peer-rental/core/api";
import { OPEN_BOOKING_STATUSES } from "@peer-rental/core/bookings";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { OFF, changeListing } from "../listings/index.ts";
import { hasOutsideRentalAhead } from "../outside-rentals/index.ts";
import { setFeatured } from "../storefronts/index.ts";

async function refuseIfInUse({ db }: Context, listingId: string): Promise<void> {
  const booking = await db
    .selectFrom("bookingLines as line")
    .innerJoin("bookings", "bookings.id", "line.bookingId")
    .select("bookings.id")
    .where("line.listingId", "=", listingId)
    .where("line.status", "<>", "dropped")
    .where("bookings.status", "in", OPEN_BOOKING_STATUSES)
    .limit(1)
    .executeTakeFirst();
  if (booking)
    throw conflict(
      "This item has an open request or booking. Turn it off for now, and archive it when that has ended.",
    );

  const outside = await db
    .selectFrom("blocks")
    .select("id")
    .where("listingId", "=", listingId)
    .where("stage", "in", ["reserved", "out"])
    .limit(1)
    .executeTakeFirst();
  if (outside) throw conflict("A rental that you made elsewhere is still open. End it in the calendar first.");

  const sale = await db
    .selectFrom("sales")
    .select("id")
    .where("listingId", "=", listingId)
    .where((where) => where("status", "in", ["confirming", "paid"]).or("payoutAt", "is not", null))
    .limit(1)
    .executeTakeFirst();
  if (sale) throw conflict("The sale of this item isn't finished. Archive it when you have been paid.");
}

/** The row stays, because past bookings, receipts and reviews point to it. */
export const archiveListing = (ctx: Context, ownerId: string, listingId: string) =>
  changeListing(ctx, listingId, async (ctx, listing) => {
    if (listing.ownerId !== ownerId) throw notFound("listing");
    if (listing.archivedAt) return {};
    await refuseIfInUse(ctx, listingId);
    if (await hasOutsideRentalAhead(ctx, listing)) {
      throw conflict("This item has a rental made elsewhere. Mark it back or delete it first.");
    }
    await setFeatured(ctx, { listingId, ownerId }, false);
    announceChange(ctx, [ownerId], ["marketing", "service"]);
    return { ...OFF, trackerId: null, archivedAt: ctx.clock.now() };
  });
