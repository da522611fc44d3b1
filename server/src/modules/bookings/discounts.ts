import { invalid } from "@peer-rental/core/api";
import { type DiscountEffect, splitForCompletion } from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";
import { differenceTo } from "./bill.ts";
import { refund } from "./endings.ts";
import { assertAmountShown } from "./facts.ts";
import { recordEvent } from "./history.ts";
import { reprice } from "./lines.ts";
import { type BookingRecord, keptLines } from "./records.ts";

export function priceDiscount(booking: BookingRecord, amount: Cents): DiscountEffect {
  if (amount > booking.subtotal) {
    throw invalid("amount", `You can take off at most ${formatCents(booking.subtotal)}, which is the subtotal.`);
  }
  const difference = differenceTo(booking, keptLines(booking), booking.discount + amount);
  return {
    difference,
    refund: Math.min(-difference.total, booking.refundable),
    ownerShare: splitForCompletion(booking).ownerShare - amount,
  };
}

/** The owner's refund. It lowers the subtotal, so the fees and the tax follow, and the owner's share bears the rest. */
export async function giveDiscount(
  ctx: Context,
  booking: BookingRecord,
  { amount, reason, expectedRefund }: { amount: Cents; reason: string; expectedRefund?: Cents },
): Promise<void> {
  const effect = priceDiscount(booking, amount);
  assertAmountShown("The refund", effect.refund, expectedRefund);
  await reprice(ctx, booking, { discount: booking.discount + amount });
  const refunded = await refund(ctx, booking, { amount: -effect.difference.total, reason: "Given back by the owner" });
  await recordEvent(ctx, booking, {
    kind: "discounted",
    by: "owner",
    note: reason,
    text: `The owner took ${formatCents(amount)} off the price. The renter is refunded ${formatCents(refunded)}.`,
    tell: { renter: "Refund from the owner" },
  });
}
