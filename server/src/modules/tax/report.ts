import type { Cents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";
import type { TaxReport } from "@peer-rental/core/tax";

import { csvLines } from "../../http/csv.ts";
import type { Context } from "../../kernel/context.ts";
import { monthIn, wallTimeAt } from "../../kernel/zones.ts";
import { homeZoneOf } from "../accounts/index.ts";

/** Tax counts in the month in which it was charged or refunded. Months are those of the admin's home ZIP code. */
export async function taxReport(ctx: Context, adminId: string, wanted?: string): Promise<TaxReport> {
  const zone = await homeZoneOf(ctx, adminId);
  const month = wanted ?? wallTimeAt(ctx.clock.now(), zone).slice(0, 7);
  const { from, until } = monthIn(month, zone);
  const places = await ctx.db
    .selectFrom("taxMovements")
    .select(({ fn }) => ["place", "percent", fn.sum<Cents>("taxable").as("taxable"), fn.sum<Cents>("tax").as("tax")])
    .where("createdAt", ">=", from)
    .where("createdAt", "<", until)
    .groupBy(["place", "percent"])
    .orderBy("place")
    .orderBy("percent")
    .execute();
  return { month, places, taxable: sumOf(places, "taxable"), tax: sumOf(places, "tax") };
}

export function taxReportCsv({ month, places }: TaxReport): string {
  const rows = places.map(({ place, percent, taxable, tax }) => [month, place, percent, taxable / 100, tax / 100]);
  const columns = ["Month", "Place", "Rate (%)", "Taxable (USD)", "Tax (USD)"];
  return csvLines([columns, ...rows]);
}
