import { searchRoutes } from "@peer-rental/core/search";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { keepEntriesCurrent } from "./entries.ts";
import { searchListings } from "./find.ts";

export { nearestRentals } from "./comparables.ts";
export { searchListings } from "./find.ts";
export { stemsOf } from "./words.ts";

export const searchModule: Module = {
  endpoints: [endpoint(searchRoutes.find, (ctx, { query }) => searchListings(ctx, query))],
  listeners: [keepEntriesCurrent],
};
