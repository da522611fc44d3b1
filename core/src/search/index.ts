import { z } from "zod";

import { defineRoute, pageOf, pageQuery, queryFlag, typedLine } from "../api/index.ts";
import { categorySchema, listingSummarySchema } from "../listings/index.ts";
import { enteredCents } from "../money/index.ts";
import { latitudeSchema, longitudeSchema } from "../places/index.ts";
import { checkSpan, spanFields } from "../time/index.ts";

const MIN_RADIUS_MILES = 5;
const MAX_RADIUS_MILES = 100;
export const DEFAULT_RADIUS_MILES = 25;
export const MAX_SEARCH_LENGTH = 100;

const RADIUS_HINT = `Choose a radius from ${MIN_RADIUS_MILES} to ${MAX_RADIUS_MILES} miles.`;

/** In a query string a number is text, and a blank is not zero. */
const inQuery = <S extends z.ZodType>(schema: S) =>
  z.preprocess(
    (value: number | string | undefined) =>
      typeof value === "string" ? (value.trim() ? Number(value) : undefined) : value,
    schema,
  );

export function checkPriceRange(
  { minPrice, maxPrice }: { minPrice?: number | null; maxPrice?: number | null },
  context: z.RefinementCtx,
): void {
  if (minPrice == null || maxPrice == null || minPrice <= maxPrice) return;
  context.addIssue({ code: "custom", path: ["maxPrice"], message: "The highest price is below the lowest." });
}

export const priceRangeFields = {
  minPrice: enteredCents("The lowest price").nullish(),
  maxPrice: enteredCents("The highest price").nullish(),
};

const searchQuerySchema = z
  .object({
    lat: inQuery(latitudeSchema),
    lng: inQuery(longitudeSchema),
    radius: inQuery(
      z
        .number(RADIUS_HINT)
        .min(MIN_RADIUS_MILES, RADIUS_HINT)
        .max(MAX_RADIUS_MILES, RADIUS_HINT)
        .default(DEFAULT_RADIUS_MILES),
    ).default(DEFAULT_RADIUS_MILES),
    q: typedLine("A search", MAX_SEARCH_LENGTH).optional(),
    category: categorySchema.optional(),
    minPrice: inQuery(priceRangeFields.minPrice).optional(),
    maxPrice: inQuery(priceRangeFields.maxPrice).optional(),
    start: spanFields.start.optional(),
    end: spanFields.end.optional(),
    delivery: queryFlag.optional(),
    forSale: queryFlag.optional(),
    cursor: z
      .string()
      .regex(/^\d{1,9}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "That cursor didn't come from a search.")
      .optional(),
    limit: pageQuery.shape.limit,
  })
  .superRefine(checkSpan)
  .superRefine(checkPriceRange);
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchRoutes = {
  find: defineRoute({
    method: "GET",
    path: "/listings",
    topic: "search",
    summary: "Search the active listings around a point, cheapest first. Each comes with its cover photo only",
    query: searchQuerySchema,
    response: pageOf(listingSummarySchema),
  }),
};
