import { forbidden } from "@peer-rental/core/api";
import type { Receipt } from "@peer-rental/core/bookings";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { readParties, readReceipt, sideOf } from "../bookings/index.ts";

export async function showReceipt(ctx: Context, bookingId: string, user: { id: string }): Promise<Receipt> {
  const addressee = await ctx.db
    .selectFrom("receiptAddressees")
    .select("billTo")
    .where((where) => where.and({ bookingId, renterId: user.id }))
    .executeTakeFirst();
  return {
    ...(await readReceipt(ctx, bookingId, user)),
    billTo: addressee?.billTo || null,
    testMode: ctx.providers.payments.isTestMode,
  };
}

export async function setBillTo(ctx: Context, bookingId: string, renterId: string, billTo: string): Promise<void> {
  if (sideOf(await readParties(ctx, bookingId), renterId) !== "renter") {
    throw forbidden("Only the renter's receipt can be made out to someone else.");
  }
  await ctx.db
    .insertInto("receiptAddressees")
    .values({ bookingId, renterId, billTo })
    .onConflict((conflict) => conflict.column("bookingId").doUpdateSet({ billTo }))
    .execute();
  announceChange(ctx, [renterId], ["bookings"]);
}
