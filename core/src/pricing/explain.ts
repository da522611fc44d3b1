import { type Cents, formatPrice } from "../money/index.ts";
import { countOf } from "../text/index.ts";
import { wall } from "../time/index.ts";
import { type Charge, type Cover, DAY_HOURS, UNIT_DAYS } from "./cover.ts";
import type { Tariff } from "./tariff.ts";

/** Past this many different prices, a bill gives their sum. */
const MAX_PRICES_NAMED = 3;

const total = <Key extends string>(items: Record<Key, number>[], key: Key) =>
  items.reduce((sum, item) => sum + item[key], 0);

const chargedBy = ({ charges }: Cover, by: Charge["by"]) => charges.filter((charge) => charge.by === by);

const listOf = (parts: string[], lastJoint: string) =>
  [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(lastJoint);

function describeCounts(counts: Record<string, number>): string {
  const named = Object.entries(counts).filter(([, count]) => count > 0);
  return listOf(
    named.map(([unit, count]) => countOf(count, unit)),
    " and ",
  );
}

/** `2 days at $40` and `1 weekend day at $55`. */
function describeDays(days: Charge[], usual: Cents, suffix = ""): string[] {
  const amounts = [...new Set(days.map(({ amount }) => amount))];
  if (amounts.length > MAX_PRICES_NAMED) {
    return [`${countOf(days.length, "day")} at ${formatPrice(total(days, "amount"))}${suffix} in all`];
  }
  return amounts.map((amount) => {
    const alike = days.filter((day) => day.amount === amount);
    const isWeekendPrice = alike.every(({ date, price }) => price !== usual && wall(date).day() % 6 === 0);
    return `${countOf(alike.length, isWeekendPrice ? "weekend day" : "day")} at ${formatPrice(amount)}${suffix}`;
  });
}

/** `1 week and 3 days`. Where a day has a price of its own, `1 week $150, and 2 weekend days at $15 more`. */
export function describeCover(cover: Cover, { rateDay }: Tariff): string {
  const [days, extras, hourly] = [chargedBy(cover, "day"), chargedBy(cover, "extra"), chargedBy(cover, "hour")];
  const unitsOf = (wanted: string) => cover.units.filter(({ unit }) => unit === wanted);
  const [months, weeks, hours] = [unitsOf("month"), unitsOf("week"), total(hourly, "hours")];
  if (extras.length === 0 && days.every(({ price }) => price === rateDay)) {
    return describeCounts({ month: months.length, week: weeks.length, day: days.length, hour: hours });
  }

  const priced = (count: number, unit: string, amount: Cents) =>
    count > 0 ? [`${countOf(count, unit)} ${formatPrice(amount)}`] : [];
  const parts = [
    ...priced(months.length, "month", total(months, "rate")),
    ...priced(weeks.length, "week", total(weeks, "rate")),
    ...describeDays(days, rateDay),
    ...priced(hours, "hour", total(hourly, "amount")),
    ...describeDays(extras, rateDay, " more"),
  ];
  return listOf(parts, ", and ");
}

/** Why more time is charged for than was asked for, where it is. */
export function explainSpareTime(cover: Cover, { rateHour }: Tariff): string | null {
  const describeHours = (hours: number) =>
    describeCounts({ day: Math.floor(hours / DAY_HOURS), hour: hours % DAY_HOURS });

  const unit = cover.units.find(({ unit, hours }) => hours < UNIT_DAYS[unit] * DAY_HOURS);
  if (unit) return `A ${unit.unit} is cheaper than ${describeHours(unit.hours)}`;
  const day = chargedBy(cover, "day").find(({ hours }) => hours < DAY_HOURS);
  if (!day) return null;
  return rateHour === null ? "Part of a day counts as a day" : `A day is cheaper than ${describeHours(day.hours)}`;
}
