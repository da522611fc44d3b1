import { dateOf } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { monthIn, wallTimeAt } from "../../kernel/zones.ts";
import { homeZoneOf } from "../accounts/index.ts";

/** A report's year, as far as it has come. Its days and months are those of the reader's home ZIP code. */
export async function readYear(ctx: Context, readerId: string, wanted?: number) {
  const zone = await homeZoneOf(ctx, readerId);
  const dayOf = (instant: Date) => dateOf(wallTimeAt(instant, zone));
  const today = dayOf(ctx.clock.now());
  const thisYear = Number(today.slice(0, 4));
  const year = wanted ?? thisYear;
  const [firstDay, newYearsEve] = [`${year}-01-01`, `${year}-12-31`];
  const months = Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`);
  return {
    year,
    isCurrent: year === thisYear,
    dayOf,
    firstDay,
    lastDay: today < newYearsEve ? today : newYearsEve,
    from: monthIn(`${year}-01`, zone).from,
    until: monthIn(`${year}-12`, zone).until,
    months: months.filter((month) => month <= today).map((month) => ({ month, ...monthIn(month, zone) })),
  };
}
export type Year = Awaited<ReturnType<typeof readYear>>;

/** Adds each of the figures to its running total. */
export function addTo<Key extends string>(totals: Record<Key, number>, figures: Partial<Record<Key, number>>): void {
  for (const key of Object.keys(figures) as Key[]) totals[key] += figures[key] ?? 0;
}
