import type { Cents } from "../money/index.ts";
import { HOUR_MS, type LocalDate, type Span, addDays, dateOf, toInterval, toMillis } from "../time/index.ts";
import { type Tariff, dayPriceOn, pricesWithin } from "./tariff.ts";

export const DAY_HOURS = 24;
export const MONTH_DAYS = 28;
export const UNIT_DAYS = { month: MONTH_DAYS, week: 7 };
type LongUnit = keyof typeof UNIT_DAYS;

/** Twenty-four hours of a rental, or what is left at its end. It has the price of the date on which it starts. */
interface Period {
  date: LocalDate;
  hours: number;
  price: Cents;
}

/** How one period is paid for. `extra` is what a period inside a week or a month costs above the usual day rate. */
export interface Charge extends Period {
  by: "hour" | "day" | "extra";
  amount: Cents;
}

/** The cheapest way to pay for a span. */
export interface Cover {
  subtotal: Cents;
  /** The weeks and months, each with the hours of it that are rented. */
  units: { unit: LongUnit; rate: Cents; hours: number }[];
  charges: Charge[];
}

function periodsOf(tariff: Tariff, span: Span): Period[] {
  const { from, until } = toInterval(span);
  const length = Math.ceil((toMillis(until) - toMillis(from)) / HOUR_MS);
  const narrowed = { ...tariff, datePrices: pricesWithin(tariff.datePrices, span) };
  return Array.from({ length: Math.ceil(length / DAY_HOURS) }, (_, index) => {
    const date = addDays(dateOf(from), index);
    return { date, hours: Math.min(DAY_HOURS, length - index * DAY_HOURS), price: dayPriceOn(narrowed, date) };
  });
}

/** The hourly rate is always open to a period. On a tie, the closer fit wins. */
function orByTheHour({ rateHour }: Tariff, period: Period, by: Charge["by"], amount: Cents): Charge {
  const hourly = period.hours * (rateHour ?? Infinity);
  const wins = hourly < amount || (hourly === amount && by === "day" && period.hours < DAY_HOURS);
  return wins ? { ...period, by: "hour", amount: hourly } : { ...period, by, amount };
}

interface Step {
  /** Of this period and all that follow it. */
  cost: Cents;
  /** The week or month that starts with this period, if one does. */
  opens?: { unit: LongUnit; rate: Cents };
}

/**
 * Works back from the last period. A period never costs more inside a week or a month than outside, so each of those
 * runs for as long as it can, and a period has three choices: to be paid for alone, or to open either.
 */
function cheapestSteps(tariff: Tariff, alone: Charge[], inside: Charge[]): Step[] {
  const count = alone.length;
  const extrasBefore = [0];
  for (const { amount } of inside) extrasBefore.push((extrasBefore.at(-1) ?? 0) + amount);

  const steps: Step[] = Array.from({ length: count + 1 }, () => ({ cost: 0 }));
  const costFrom = (index: number) => steps[index]?.cost ?? 0;
  const offers = [
    { unit: "week", rate: tariff.rateWeek },
    { unit: "month", rate: tariff.rateMonth },
  ] as const;

  for (let index = count - 1; index >= 0; index--) {
    let best: Step = { cost: (alone[index]?.amount ?? 0) + costFrom(index + 1) };
    for (const { unit, rate } of offers) {
      if (rate === null) continue;
      const next = Math.min(count, index + UNIT_DAYS[unit]);
      const cost = rate + (extrasBefore[next] ?? 0) - (extrasBefore[index] ?? 0) + costFrom(next);
      const isUsedUp = alone[index + UNIT_DAYS[unit] - 1]?.hours === DAY_HOURS;
      if (cost < best.cost || (cost === best.cost && isUsedUp)) best = { cost, opens: { unit, rate } };
    }
    steps[index] = best;
  }
  return steps;
}

export function cheapestCover(tariff: Tariff, span: Span): Cover {
  const periods = periodsOf(tariff, span);
  const alone = periods.map((period) => orByTheHour(tariff, period, "day", period.price));
  const inside = periods.map((period) =>
    orByTheHour(tariff, period, "extra", Math.max(0, period.price - tariff.rateDay)),
  );
  const steps = cheapestSteps(tariff, alone, inside);

  const cover: Cover = { subtotal: steps[0]?.cost ?? 0, units: [], charges: [] };
  for (let index = 0; index < periods.length;) {
    const opens = steps[index]?.opens;
    const charges = opens ? inside.slice(index, index + UNIT_DAYS[opens.unit]) : alone.slice(index, index + 1);
    if (opens) cover.units.push({ ...opens, hours: charges.reduce((sum, { hours }) => sum + hours, 0) });
    cover.charges.push(...charges.filter(({ amount }) => amount > 0 || !opens));
    index += charges.length;
  }
  return cover;
}
