import { listingRoutes } from "@peer-rental/core/listings";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { showListing } from "../listings/index.ts";
import { archiveListing } from "./archive.ts";
import { restoreListing, takeListingDown } from "./takedown.ts";

/** The two ways in which a listing leaves the marketplace. Both depend on its bookings, so they sit above them. */
export const removalsModule: Module = {
  endpoints: [
    endpoint(listingRoutes.archive, (ctx, { user, params }) =>
      archiveListing(ctx, user.id, params.id).then(() => ({})),
    ),
    endpoint(listingRoutes.takeDown, async (ctx, { user, params, body }) => {
      await takeListingDown(ctx, user.id, params.id, body.reason);
      return showListing(ctx, user, params.id);
    }),
    endpoint(listingRoutes.restore, async (ctx, { user, params, body }) => {
      await restoreListing(ctx, user.id, params.id, body.reason);
      return showListing(ctx, user, params.id);
    }),
  ],
};
