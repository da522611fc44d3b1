import { sql } from "kysely";

import { CLAIM_WINDOW_MS, isOpenClaim, splitForCompletion } from "@peer-rental/core/bookings";

import { inBatches } from "../../db/paging.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { claimBy } from "./facts.ts";
import { subjectOf } from "./records.ts";
import type { ClaimRow } from "./tables.ts";

/** What an owner will earn from every booking that is approved and not yet over. */
export async function listUpcomingEarnings(ctx: Context, ownerId: string) {
  const open = ctx.db
    .selectFrom("bookings")
    .select(["id", "title", "status", "disputed", "returnedAt"])
    .select(["subtotal", "deliveryFee", "serviceFee", "protectionFee", "tax", "total"])
    .select([
      sql<Date>`(select max(due_at) from booking_lines where booking_id = bookings.id and status <> 'dropped')`.as(
        "dueAt",
      ),
      sql<ClaimRow["status"][]>`to_json(array(select status from claims where booking_id = bookings.id))`.as("claims"),
    ])
    .where("ownerId", "=", ownerId)
    .where("status", "in", ["approved", "active", "returned"]);

  const now = ctx.clock.now();
  const earnings = [];
  for await (const bookings of inBatches(open)) {
    for (const booking of bookings) {
      const isClaimed = booking.claims.some((status) => isOpenClaim({ status }));
      const heldBecause = booking.disputed ? "A reported problem is open." : isClaimed ? "A claim is open." : null;
      const backAt = booking.dueAt > now ? booking.dueAt : now;
      earnings.push({
        subject: subjectOf(booking),
        title: booking.title,
        amount: splitForCompletion(booking).ownerShare,
        expectedAt: heldBecause ? null : (claimBy(booking) ?? after(backAt, CLAIM_WINDOW_MS)),
        heldBecause,
      });
    }
  }
  return earnings;
}
