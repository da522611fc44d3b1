import type { Category } from "@peer-rental/core/listings";
import type { Point } from "@peer-rental/core/places";

import type { Context } from "../../kernel/context.ts";
import { cellsAround, isWithin, nearnessTo } from "./cells.ts";

/** The ids of the nearest listings for rent in a category, as a subquery. */
export function nearestRentals(ctx: Context, centre: Point, miles: number, category: Category, limit: number) {
  return ctx.db
    .selectFrom("searchEntries")
    .select("listingId")
    .where("cell", "in", cellsAround(centre, miles))
    .where("category", "=", category)
    .where("forRent", "=", true)
    .where(isWithin(centre, miles))
    .orderBy(nearnessTo(centre), "desc")
    .limit(limit);
}
