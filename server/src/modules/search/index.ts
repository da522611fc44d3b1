import { savedRoutes, searchRoutes } from "@peer-rental/core/search";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { keepEntriesCurrent } from "./entries.ts";
import { searchListings } from "./find.ts";
import { remedyFor } from "./remedy.ts";
import { eraseSavedListings, forgetListing, isSaved, pageSavedListings, saveListing } from "./saved.ts";
import { findSimilar } from "./similar.ts";

export { nearestRentals } from "./comparables.ts";
export { refreshSearchIndex } from "./entries.ts";
export { stemsOf } from "./language/words.ts";

export const searchModule: Module = {
  endpoints: [
    endpoint(searchRoutes.find, (ctx, { query }) => searchListings(ctx, query)),
    endpoint(searchRoutes.remedy, (ctx, { query }) => remedyFor(ctx, query)),
    endpoint(searchRoutes.similar, async (ctx, { identify, params, query }) => ({
      items: await findSimilar(ctx, (await identify())?.id, params.id, query),
    })),
    endpoint(savedRoutes.list, (ctx, { user, query }) => pageSavedListings(ctx, user.id, query)),
    endpoint(savedRoutes.check, async (ctx, { user, params }) => ({ saved: await isSaved(ctx, user.id, params.id) })),
    endpoint(savedRoutes.save, async (ctx, { user, params }) => {
      await saveListing(ctx, user.id, params.id);
      return {};
    }),
    endpoint(savedRoutes.forget, async (ctx, { user, params }) => {
      await forgetListing(ctx, user.id, params.id);
      return {};
    }),
  ],
  listeners: [keepEntriesCurrent, eraseSavedListings],
};
