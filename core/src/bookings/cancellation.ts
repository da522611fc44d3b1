import type { Cents } from "../money/index.ts";
import { type BillLine, type BillTerms, type Totals, priceBooking } from "../pricing/index.ts";

/** Where a booking's money ends up. The four parts add up to its total. */
export interface Split {
  refund: Cents;
  ownerShare: Cents;
  fees: Cents;
  tax: Cents;
}

export const splitForCompletion = ({ subtotal, deliveryFee, serviceFee, protectionFee, tax }: Totals): Split => ({
  refund: 0,
  ownerShare: subtotal + deliveryFee,
  fees: serviceFee + protectionFee,
  tax,
});

/** All that is off the subtotal after a late cancellation: half of what was left, with the odd cent. */
export const discountAfterLateCancellation = (lines: BillLine[], terms: BillTerms): Cents =>
  (terms.discount ?? 0) + Math.ceil(priceBooking(lines, terms).subtotal / 2);

/** A late cancellation refunds half the subtotal and the tax on that half, and no fee. */
export function splitForCancellation(lines: BillLine[], terms: BillTerms, { late }: { late: boolean }): Split {
  const bill = priceBooking(lines, terms);
  if (!late) return { refund: bill.total, ownerShare: 0, fees: 0, tax: 0 };
  const kept = priceBooking(lines, { ...terms, discount: discountAfterLateCancellation(lines, terms) });
  const { ownerShare, tax } = splitForCompletion(kept);
  const { fees } = splitForCompletion(bill);
  return { refund: bill.total - ownerShare - fees - tax, ownerShare, fees, tax };
}
