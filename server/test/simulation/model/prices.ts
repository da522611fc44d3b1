import { DAY, HOUR, isByHour, reading } from "./clock.ts";

// Nothing in this folder comes from the product's code, and no amount comes from its answers.

export interface Rates {
  rateHour: number | null;
  rateDay: number;
  rateWeek: number | null;
  /** The day rate on Saturdays and Sundays. */
  rateWeekend: number | null;
}

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** The cheapest way to pay for every 24-hour period of a span: by the hour, at its own price, or inside a week. */
export function cheapest({ rateHour, rateDay, rateWeek, rateWeekend }: Rates, start: string, end: string): number {
  const hours = Math.ceil((reading(end) - reading(start)) / HOUR) + (isByHour(end) ? 0 : 24);
  const prices = Array.from({ length: Math.ceil(hours / 24) }, (_, period) => {
    const isWeekend = new Date(reading(start) + period * DAY).getUTCDay() % 6 === 0;
    return isWeekend ? (rateWeekend ?? rateDay) : rateDay;
  });
  const byHour = (period: number) => (rateHour ?? Infinity) * Math.min(24, hours - period * 24);
  // A week may stop short of a dear period, which is then paid by the hour.
  const extras = prices.map((price, period) => Math.min(Math.max(0, price - rateDay), byHour(period)));
  const costFrom: number[] = [];
  for (let period = prices.length - 1; period >= 0; period--) {
    const surcharges = sum(extras.slice(period, period + 7));
    costFrom[period] = Math.min(
      Math.min(prices[period], byHour(period)) + (costFrom[period + 1] ?? 0),
      (rateWeek ?? Infinity) + surcharges + (costFrom[period + 7] ?? 0),
    );
  }
  return costFrom[0];
}

/** `taxRate` is in thousandths of a percent. */
export const taxOn = (amount: number, taxRate: number) => Math.round((amount * taxRate) / 100_000);

export const totalOf = (subtotal: number, delivery: number, taxRate: number) =>
  subtotal +
  Math.round(subtotal / 10) +
  Math.round((subtotal * 2) / 25) +
  delivery +
  taxOn(subtotal + delivery, taxRate);
