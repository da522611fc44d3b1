import { RADIUS_CHOICES, type Remedy, type SearchQuery, filtersIn, withoutFilters } from "@peer-rental/core/search";

import type { Context } from "../../kernel/context.ts";
import { findListings } from "./find.ts";

/** The smallest change to a search that finds something: one filter, all of them, the radius, or the words. */
export async function remedyFor(ctx: Context, query: SearchQuery): Promise<Remedy> {
  const finds = async (search: SearchQuery) =>
    (await findListings(ctx, { ...search, cursor: undefined, limit: 1 })).items.length > 0;
  async function radiusThatFinds(search: SearchQuery) {
    for (const radius of RADIUS_CHOICES.filter((miles) => miles > query.radius)) {
      if (await finds({ ...search, radius })) return radius;
    }
    return null;
  }

  const filters = filtersIn(query);
  const unfiltered = withoutFilters(query, filters);
  const radius = await radiusThatFinds(query);
  // A category says what is wanted, as words do, so going further is better than giving it up.
  if (radius && filters.every((name) => name === "category")) return { cause: "distance", filters: [], radius };
  if (filters.length > 0 && (await finds(unfiltered))) {
    for (const name of filters) {
      if (await finds(withoutFilters(query, [name]))) return { cause: "filters", filters: [name], radius };
    }
    return { cause: "filters", filters, radius };
  }
  if (radius) return { cause: "distance", filters: [], radius };

  const unfilteredRadius = filters.length > 0 ? await radiusThatFinds(unfiltered) : null;
  if (unfilteredRadius) return { cause: "distance", filters, radius: unfilteredRadius };
  const hasStock = query.q && (await finds({ ...unfiltered, q: undefined }));
  return { cause: hasStock ? "words" : "distance", filters: [], radius: null };
}
