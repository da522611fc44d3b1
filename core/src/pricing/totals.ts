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
  /** Sales tax on the subtotal and the delivery fee. */
  tax: centsSchema,
  total: centsSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export interface BillLine extends Pick<Totals, "subtotal" | "deliveryFee"> {
  /** The sales tax rate at its pickup place, to three decimals. */
  taxPercent: number;
}

/** What a bill depends on besides its lines. */
export interface BillTerms extends FeeRates {
  /** What the owner has taken off the subtotal. */
  discount?: Cents;
}

/** Worked in thousandths of a percent, so that no binary fraction decides a half cent. */
export const percentHalfUp = (amount: Cents, percent: number): Cents =>
  Math.floor((amount * Math.round(percent * 1000) + 50_000) / 100_000);

export const sumOf = <Key extends string>(items: Record<Key, Cents>[], key: Key): Cents =>
  items.reduce((sum, item) => sum + item[key], 0);

/** Splits an amount in proportion to the items' `key`. Rounding the running total makes the parts add up exactly. */
export function apportion<Key extends string, Item extends Record<Key, Cents>>(amount: Cents, items: Item[], key: Key) {
  const whole = sumOf(items, key) || 1;
  let counted = 0;
  const shareSoFar = () => Math.round(amount * (counted / whole));
  return items.map((item) => {
    const before = shareSoFar();
    counted += item[key];
    return { item, share: shareSoFar() - before };
  });
}

/** Each line with its taxable amount and its part of the tax. The tax is rounded once for each rate. */
export function taxLines<Line extends BillLine>(lines: Line[], discount: Cents = 0) {
  const taxed = apportion(Math.min(discount, sumOf(lines, "subtotal")), lines, "subtotal").map(({ item, share }) => ({
    ...item,
    taxable: item.subtotal - share + item.deliveryFee,
  }));
  return [...new Set(lines.map((line) => line.taxPercent))].flatMap((percent) => {
    const atRate = taxed.filter((line) => line.taxPercent === percent);
    const tax = percentHalfUp(sumOf(atRate, "taxable"), percent);
    return apportion(tax, atRate, "taxable").map(({ item, share }) => ({ ...item, tax: share }));
  });
}

/** One booking's bill. Each fee is taken on the whole subtotal, so it is rounded once. */
export function priceBooking(lines: BillLine[], { discount = 0, ...fees }: BillTerms = FEE_RATES): Totals {
  const subtotal = Math.max(0, sumOf(lines, "subtotal") - discount);
  const deliveryFee = sumOf(lines, "deliveryFee");
  const serviceFee = percentHalfUp(subtotal, fees.servicePercent);
  const protectionFee = percentHalfUp(subtotal, fees.protectionPercent);
  const tax = sumOf(taxLines(lines, discount), "tax");
  const total = subtotal + serviceFee + protectionFee + deliveryFee + tax;
  return { subtotal, serviceFee, protectionFee, deliveryFee, tax, total };
}

/** What each part of a bill moves by. Pricing both bills whole makes many small changes cost the same as one large one. */
export const billDifference = (before: Totals, after: Totals): Totals => ({
  subtotal: after.subtotal - before.subtotal,
  serviceFee: after.serviceFee - before.serviceFee,
  protectionFee: after.protectionFee - before.protectionFee,
  deliveryFee: after.deliveryFee - before.deliveryFee,
  tax: after.tax - before.tax,
  total: after.total - before.total,
});
