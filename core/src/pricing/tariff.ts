import { z } from "zod";

import { type ListedRates, listedRatesSchema } from "../listings/index.ts";
import { type Cents, centsSchema } from "../money/index.ts";
import { type LocalDate, type Span, addDays, dateOf, toMillis } from "../time/index.ts";

/** A day rate for some dates, such as a holiday or a season. Both dates are inclusive. */
const datePriceSchema = z.object({ start: z.string(), end: z.string(), rateDay: centsSchema });
export type DatePrice = z.infer<typeof datePriceSchema>;

/** All that a span's price depends on. The date prices are in order, and don't overlap. */
export const tariffSchema = listedRatesSchema.extend({ datePrices: z.array(datePriceSchema) });
export type Tariff = z.infer<typeof tariffSchema>;

export function toTariff(rates: ListedRates, datePrices: DatePrice[]): Tariff {
  const { rateHour, rateDay, rateWeek, rateMonth, weekdayRates } = rates;
  return { rateHour, rateDay, rateWeek, rateMonth, weekdayRates, datePrices };
}

/** A date's price wins over its weekday's, and that over the usual day rate. */
export function dayPriceOn({ rateDay, weekdayRates, datePrices }: Tariff, date: LocalDate): Cents {
  const dated = datePrices.find(({ end }) => date <= end);
  if (dated && dated.start <= date) return dated.rateDay;
  return weekdayRates[new Date(toMillis(date)).getUTCDay()] ?? rateDay;
}

/** Whether any day has a price other than the usual one. */
export const hasDayPrices = ({ rateDay, weekdayRates, datePrices }: Tariff): boolean =>
  [...Object.values(weekdayRates), ...datePrices.map((price) => price.rateDay)].some((price) => price !== rateDay);

const isSomeDays = ({ start, end }: Span) => start <= end;

/** The parts of the prices that fall on a span's dates. */
export function pricesWithin<Price extends DatePrice>(prices: Price[], span: Span): Price[] {
  const [first, last] = [dateOf(span.start), dateOf(span.end)];
  return prices
    .map((price) => ({
      ...price,
      start: price.start < first ? first : price.start,
      end: price.end > last ? last : price.end,
    }))
    .filter(isSomeDays);
}

/** The parts of the prices that fall on other dates than a span's. */
export function pricesOutside<Price extends DatePrice>(prices: Price[], span: Span): Price[] {
  const [before, after] = [addDays(dateOf(span.start), -1), addDays(dateOf(span.end), 1)];
  return prices
    .flatMap((price) => [
      { ...price, end: price.end > before ? before : price.end },
      { ...price, start: price.start < after ? after : price.start },
    ])
    .filter(isSomeDays);
}

/** The prices once a span's dates have been given `replacements` in place of what they had. */
export const replacePrices = (prices: DatePrice[], span: Span, replacements: DatePrice[]): DatePrice[] =>
  [...pricesOutside(prices, span), ...replacements].sort((a, b) => (a.start < b.start ? -1 : 1));

/** For a booked line that moves to `wanted`. Dates that it already has keep their prices, and added ones take today's. */
export const tariffForChange = (booked: Tariff & Span, todaysPrices: DatePrice[], wanted: Span): Tariff =>
  toTariff(booked, pricesWithin(replacePrices(todaysPrices, booked, pricesWithin(booked.datePrices, booked)), wanted));
