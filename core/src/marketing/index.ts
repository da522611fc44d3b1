import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, pageOf, pageQuery } from "../api/index.ts";

export const BADGE = "Owner's pick";
/** A page on which everything is featured features nothing. */
export const MAX_FEATURED = 12;

const promotionSchema = z.object({
  /** Leads the owner's storefront. */
  featured: z.boolean(),
  /** Wears the badge on its card. Neither changes the order of search results. */
  badged: z.boolean(),
});
export type Promotion = z.infer<typeof promotionSchema>;

const performanceSchema = promotionSchema.extend({
  id: idSchema,
  title: z.string(),
  active: z.boolean(),
  views: z.int(),
  bookings: z.int(),
});
export type ListingPerformance = z.infer<typeof performanceSchema>;

export const marketingRoutes = {
  performance: defineRoute({
    method: "GET",
    path: "/marketing/listings",
    topic: "marketing",
    summary: "Your listings' views, bookings and promotions",
    query: pageQuery,
    response: pageOf(performanceSchema),
  }),
  promote: defineRoute({
    method: "PATCH",
    path: "/marketing/listings/:id",
    topic: "marketing",
    summary: "Turn a listing's promotions on or off",
    params: idParams,
    body: promotionSchema.partial(),
    response: doneSchema,
  }),
};
