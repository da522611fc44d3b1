import { notFound } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { type BookingRecord, save } from "./records.ts";
import type { ClaimRow } from "./tables.ts";

export const readClaim = ({ db }: Context, address: { id: string } | { bookingId: string }): Promise<ClaimRow> =>
  db
    .selectFrom("claims")
    .selectAll()
    .where((where) => where.and(address))
    .executeTakeFirstOrThrow(() => notFound("claim"));

/** The booking keeps a summary, which its own rules read. Once approved, its amount is the approved one. */
export async function publishClaim(
  ctx: Context,
  booking: BookingRecord,
  { id, status, amount, decision }: ClaimRow,
): Promise<void> {
  await save(ctx, booking, { claim: { id, status, amount: decision?.amount || amount } });
  announceChange(ctx, [booking.renterId, booking.ownerId], ["claims"]);
}

export async function saveClaim(ctx: Context, booking: BookingRecord, changes: Partial<ClaimRow>): Promise<void> {
  const claim = await ctx.db
    .updateTable("claims")
    .set(changes)
    .where("bookingId", "=", booking.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishClaim(ctx, booking, claim);
}
