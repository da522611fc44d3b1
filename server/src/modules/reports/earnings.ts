import type { Earnings, OwnerFigures } from "@peer-rental/core/reports";

import type { Context } from "../../kernel/context.ts";
import { sumOutsideRentals } from "../outside-rentals/index.ts";
import { readOwnerEntries, splitEarning } from "./owner-entries.ts";
import { readUsage } from "./usage.ts";
import { addTo, readYear } from "./year.ts";

type Sums = Omit<OwnerFigures, "shareInUse">;

const NOTHING: Sums = {
  ...{ earned: 0, rent: 0, delivery: 0, extras: 0, claims: 0, sales: 0 },
  ...{ daysRented: 0, daysElsewhere: 0, daysOffered: 0 },
};

const withShare = <Row extends Sums>(row: Row) => ({
  ...row,
  shareInUse: (row.daysRented + row.daysElsewhere) / (row.daysOffered || 1),
});

/** Money counts in the month in which it was earned, and a day in the month in which it falls. */
export async function yearEarnings(ctx: Context, ownerId: string, wanted?: number): Promise<Earnings> {
  const year = await readYear(ctx, ownerId, wanted);
  const usage = await readUsage(ctx, ownerId, year);
  const total = { ...NOTHING };
  const months = year.months.map(({ month }) => ({ month, ...NOTHING }));
  const items = new Map(usage.map(({ months: _, ...item }) => [item.listingId, { ...item, ...NOTHING }]));

  function count(month: number, listingId: string | null, figures: Partial<Sums>) {
    for (const sums of [total, months[month], listingId && items.get(listingId)]) if (sums) addTo(sums, figures);
  }

  for (const { listingId, months } of usage) months.forEach((days, month) => count(month, listingId, days));
  for await (const entries of readOwnerEntries(ctx, ownerId, year)) {
    for (const entry of entries) {
      const month = year.months.findLastIndex(({ from }) => from <= entry.createdAt);
      for (const { listingId, kind, amount } of splitEarning(entry)) {
        count(month, listingId, { earned: amount, [kind]: amount });
      }
    }
  }

  return {
    year: year.year,
    isCurrent: year.isCurrent,
    total: withShare(total),
    months: months.map(withShare),
    items: [...items.values()]
      .filter(({ earned, daysOffered }) => earned > 0 || daysOffered > 0)
      .sort((a, b) => b.earned - a.earned || b.daysRented - a.daysRented || a.title.localeCompare(b.title))
      .map(withShare),
    elsewhere: await sumOutsideRentals(ctx, ownerId, { from: year.firstDay, to: `${year.year}-12-31` }),
  };
}
