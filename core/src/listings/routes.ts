import { defineRoute, doneSchema, idParams, pageOf, pageQuery, typedLine } from "../api/index.ts";
import { reasonBody } from "../moderation/index.ts";
import { MAX_TITLE_LENGTH, listingChangesSchema, listingEntrySchema } from "./entry.ts";
import { listingSchema } from "./listing.ts";

export const listingRoutes = {
  create: defineRoute({
    method: "POST",
    path: "/listings",
    topic: "listings",
    summary: "List an item",
    body: listingEntrySchema,
    response: listingSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/listings/:id",
    topic: "listings",
    summary: "Edit a listing, or turn it on or off",
    params: idParams,
    body: listingChangesSchema,
    response: listingSchema,
  }),
  archive: defineRoute({
    method: "DELETE",
    path: "/listings/:id",
    topic: "listings",
    summary: "Archive a listing for good. It is refused while a booking or sale is open",
    params: idParams,
    response: doneSchema,
  }),
  get: defineRoute({
    method: "GET",
    path: "/listings/:id",
    topic: "listings",
    summary: "Read a listing",
    access: "public",
    params: idParams,
    response: listingSchema,
  }),
  own: defineRoute({
    method: "GET",
    path: "/me/listings",
    topic: "listings",
    summary: "Your own listings, on or off, newest first",
    query: pageQuery.extend({ q: typedLine("The search", MAX_TITLE_LENGTH).optional() }),
    response: pageOf(listingSchema),
  }),
  ofOwner: defineRoute({
    method: "GET",
    path: "/users/:id/listings",
    topic: "listings",
    summary: "An owner's active listings, newest first",
    access: "public",
    params: idParams,
    query: pageQuery,
    response: pageOf(listingSchema),
  }),
  takeDown: defineRoute({
    method: "POST",
    path: "/admin/listings/:id/take-down",
    topic: "listings",
    summary: "Take a listing down, so that its owner can't turn it on or copy it. Its waiting requests are declined",
    access: "admin",
    params: idParams,
    body: reasonBody,
    response: listingSchema,
  }),
  restore: defineRoute({
    method: "POST",
    path: "/admin/listings/:id/restore",
    topic: "listings",
    summary: "Let the owner turn a taken-down listing on again",
    access: "admin",
    params: idParams,
    body: reasonBody,
    response: listingSchema,
  }),
};
