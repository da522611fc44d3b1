import { listingRoutes } from "@peer-rental/core/listings";

import { endpoint } from "../../http/endpoint.ts";
import { createListing, editListing } from "./editing.ts";
import { pageActiveListings, pageOwnListings, showListing } from "./showing.ts";

export const endpoints = [
  endpoint(listingRoutes.create, async (ctx, { user, body }) => {
    const { id } = await createListing(ctx, user.id, body);
    return showListing(ctx, user, id);
  }),
  endpoint(listingRoutes.update, async (ctx, { user, params, body }) => {
    await editListing(ctx, user.id, params.id, body);
    return showListing(ctx, user, params.id);
  }),
  endpoint(listingRoutes.get, async (ctx, { identify, params }) => showListing(ctx, await identify(), params.id)),
  endpoint(listingRoutes.own, (ctx, { user, query }) => pageOwnListings(ctx, user.id, query)),
  endpoint(listingRoutes.ofOwner, (ctx, { params, query }) => pageActiveListings(ctx, params.id, query)),
];
