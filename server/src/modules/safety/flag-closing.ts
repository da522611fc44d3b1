import type { Flag } from "@peer-rental/core/moderation";

import type { Context } from "../../kernel/context.ts";
import { type Ruling, assertImpartial, dismissFlag, readFlag } from "../moderation/index.ts";

async function partiesTo(ctx: Context, { user, reporter, bookingId, saleId }: Flag) {
  // A flag from a checkout that failed can name a booking that was never made.
  const booking = bookingId
    ? await ctx.db.selectFrom("bookings").select(["renterId", "ownerId"]).where("id", "=", bookingId).executeTakeFirst()
    : undefined;
  const sale = saleId
    ? await ctx.db.selectFrom("sales").select(["buyerId", "ownerId"]).where("id", "=", saleId).executeTakeFirst()
    : undefined;
  return [user?.id, reporter?.id, booking?.renterId, booking?.ownerId, sale?.buyerId, sale?.ownerId];
}

export async function closeFlagAsStaff(ctx: Context, id: string, ruling: Ruling): Promise<void> {
  assertImpartial(ruling.adminId, await partiesTo(ctx, await readFlag(ctx, id)));
  await dismissFlag(ctx, id, ruling);
}
