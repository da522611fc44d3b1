import { z } from "zod";

import { type Cents, centsSchema } from "../money/index.ts";

/** Whole percentages of the subtotal. A booking keeps the ones that it was made with. */
export interface FeeRates {
  servicePercent: number;
  protectionPercent: number;
}

export const FEE_RATES: FeeRates = { servicePercent: 10, protectionPercent: 8 };

export const totalsSchema = z.object({
  subtotal: centsSchema,
  serviceFee: centsSchema,
  protectionFee: centsSchema,
  deliveryFee: centsSchema,
  total: centsSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

const percentHalfUp = (amount: Cents, percent: number): Cents => Math.floor((amount * percent + 50) / 100);

export const sumOf = <Key extends string>(items: Record<Key, Cents>[], key: Key): Cents =>
  items.reduce((sum, item) => sum + item[key], 0);

/** One booking's bill. Each fee is taken on the whole subtotal, so it is rounded once. */
export function priceBooking(lines: Pick<Totals, "subtotal" | "deliveryFee">[], fees: FeeRates = FEE_RATES): Totals {
  const subtotal = sumOf(lines, "subtotal");
  const deliveryFee = sumOf(lines, "deliveryFee");
  const serviceFee = percentHalfUp(subtotal, fees.servicePercent);
  const protectionFee = percentHalfUp(subtotal, fees.protectionPercent);
  return {
    subtotal,
    serviceFee,
    protectionFee,
    deliveryFee,
    total: subtotal + serviceFee + protectionFee + deliveryFee,
  };
}

/**
 * What a bill moves by when its subtotal or delivery fee does: up for an extension, down (in negative amounts) for a
 * dropped line. Pricing both bills whole makes many small changes cost the same as one large one.
 */
export function priceChange(
  booked: Pick<Totals, "subtotal" | "deliveryFee">,
  { subtotal, deliveryFee = 0 }: { subtotal: Cents; deliveryFee?: Cents },
  fees: FeeRates = FEE_RATES,
): Totals {
  const before = priceBooking([booked], fees);
  const after = priceBooking([booked, { subtotal, deliveryFee }], fees);
  return {
    subtotal,
    serviceFee: after.serviceFee - before.serviceFee,
    protectionFee: after.protectionFee - before.protectionFee,
    deliveryFee,
    total: after.total - before.total,
  };
}
