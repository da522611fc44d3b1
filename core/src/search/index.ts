import { z } from "zod";

import { defineRoute, doneSchema, idParams, pageOf, pageQuery, queryFlag, typedLine } from "../api/index.ts";
import { categorySchema, listingSummarySchema } from "../listings/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { latitudeSchema, longitudeSchema } from "../places/index.ts";
import { checkSpan, spanFields } from "../time/index.ts";

const MIN_RADIUS_MILES = 5;
const MAX_RADIUS_MILES = 100;
export const DEFAULT_RADIUS_MILES = 25;
export const RADIUS_CHOICES = [MIN_RADIUS_MILES, 10, DEFAULT_RADIUS_MILES, 50, MAX_RADIUS_MILES];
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

/** The last price and id, and after them how the words were understood, so that every page answers the same question. */
const CURSOR = /^\d{1,9}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(_\d{1,2}_[01]{0,50}_[a-z.]{0,200})?$/;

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
    instantBook: queryFlag.optional(),
    cursor: z.string().regex(CURSOR, "That cursor didn't come from a search.").optional(),
    limit: pageQuery.shape.limit,
  })
  .superRefine(checkSpan)
  .superRefine(checkPriceRange);
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const searchResultSchema = listingSummarySchema.extend({
  /** With dates: the whole price if it is picked up, with fees and tax. */
  total: centsSchema.optional(),
  instantBook: z.boolean().default(false),
});
export type SearchResult = z.output<typeof searchResultSchema>;

/** How the words were understood, where that is not simply as they were typed. */
const searchedSchema = z.object({
  /** Such as "generators". Null if the results only mention the words. */
  showing: z.string().nullable(),
  /** The words that were left out, because no result had them along with the rest. */
  dropped: z.array(z.string()),
  /** The equipment that was asked for, if there is none within the radius. */
  lacking: z.string().nullable(),
});
export type Searched = z.output<typeof searchedSchema>;

/** "Showing generators. None mention “quiet”." */
export function describeSearched({ showing, dropped, lacking }: Searched): string {
  return [
    lacking && `No ${lacking} nearby.`,
    showing ? `Showing ${showing}.` : "These listings mention your words.",
    dropped.length > 0 && `None mention ${dropped.map((word) => `“${word}”`).join(" or ")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Each filter, and the fields of a search that set it. */
export const FILTER_FIELDS = {
  dates: ["start", "end"],
  price: ["minPrice", "maxPrice"],
  delivery: ["delivery"],
  instantBook: ["instantBook"],
  forSale: ["forSale"],
  category: ["category"],
} as const satisfies Record<string, (keyof SearchQuery)[]>;
export type FilterName = keyof typeof FILTER_FIELDS;
const FILTER_NAMES = Object.keys(FILTER_FIELDS) as FilterName[];

type Filtered = Partial<Record<(typeof FILTER_FIELDS)[FilterName][number], unknown>>;

export const filtersIn = (search: Filtered): FilterName[] =>
  FILTER_NAMES.filter((name) => FILTER_FIELDS[name].some((field) => (search[field] ?? false) !== false));

export const withoutFilters = <Search extends Filtered>(search: Search, names: FilterName[]): Search => ({
  ...search,
  ...Object.fromEntries(names.flatMap((name) => FILTER_FIELDS[name].map((field) => [field, undefined]))),
});

const remedySchema = z.object({
  cause: z.enum(["filters", "distance", "words"]),
  /** Those to remove. */
  filters: z.array(z.enum(FILTER_NAMES)),
  /** The smallest wider radius that finds something, if one does. */
  radius: z.number().nullable(),
});
export type Remedy = z.output<typeof remedySchema>;

export const searchRoutes = {
  find: defineRoute({
    method: "GET",
    path: "/listings",
    topic: "search",
    summary:
      "Search the active listings around a point, cheapest first. Prices are daily rates, or with `forSale` sale " +
      "prices. `delivery` means that it reaches the point. Each comes with its cover photo only",
    access: "public",
    query: searchQuerySchema,
    response: pageOf(searchResultSchema).extend({ searched: searchedSchema.optional() }),
  }),
  remedy: defineRoute({
    method: "GET",
    path: "/search/remedy",
    topic: "search",
    summary: "Why a search finds nothing, and the smallest change that finds something",
    access: "public",
    query: searchQuerySchema,
    response: remedySchema,
  }),
  similar: defineRoute({
    method: "GET",
    path: "/listings/:id/similar",
    topic: "search",
    summary: "The cheapest few rentals of the same kind near a listing. With dates, only those that are free",
    access: "public",
    params: idParams,
    query: z.object({ start: spanFields.start.optional(), end: spanFields.end.optional() }).superRefine(checkSpan),
    response: z.object({ items: z.array(searchResultSchema) }),
  }),
};

export const savedRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/me/saved-listings",
    topic: "search",
    summary: "The listings that you saved for later, last saved first",
    query: pageQuery,
    response: pageOf(searchResultSchema.extend({ active: z.boolean() })),
  }),
  check: defineRoute({
    method: "GET",
    path: "/me/saved-listings/:id",
    topic: "search",
    summary: "Whether you have saved a listing",
    params: idParams,
    response: z.object({ saved: z.boolean() }),
  }),
  save: defineRoute({
    method: "PUT",
    path: "/me/saved-listings/:id",
    topic: "search",
    summary: "Save a listing for later",
    params: idParams,
    response: doneSchema,
  }),
  forget: defineRoute({
    method: "DELETE",
    path: "/me/saved-listings/:id",
    topic: "search",
    summary: "Remove a listing from those that you saved",
    params: idParams,
    response: doneSchema,
  }),
};
