import type { Cents } from "../money/index.ts";
import { type FeeRates, type Totals, priceChange } from "../pricing/index.ts";

/** Where a booking's money ends up. The three parts add up to its total. */
export interface Split {
  refund: Cents;
  ownerShare: Cents;
  fees: Cents;
}

export const splitForCompletion = ({ subtotal, deliveryFee, serviceFee, protectionFee }: Totals): Split => ({
  refund: 0,
  ownerShare: subtotal + deliveryFee,
  fees: serviceFee + protectionFee,
});

/** A late cancellation refunds half the subtotal, with the odd cent going to the renter, and no fee. */
export function splitForCancellation(totals: Totals, { late }: { late: boolean }): Split {
  if (!late) return { refund: totals.total, ownerShare: 0, fees: 0 };
  const refund = Math.ceil(totals.subtotal / 2);
  const { ownerShare, fees } = splitForCompletion(totals);
  return { refund, ownerShare: ownerShare - refund, fees };
}

/** The line's price with its fees, so that what remains costs what it would have cost booked alone. */
export const refundForDroppedLine = (
  booked: Totals,
  line: Pick<Totals, "subtotal" | "deliveryFee">,
  fees: FeeRates,
): Cents => Math.abs(priceChange(booked, { subtotal: -line.subtotal, deliveryFee: -line.deliveryFee }, fees).total);
