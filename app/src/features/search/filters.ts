import { z } from "zod";

import type { Category } from "@peer-rental/core/listings";
import { DEFAULT_RADIUS_MILES, checkPriceRange, priceRangeFields } from "@peer-rental/core/search";
import { checkSpan, spanFields } from "@peer-rental/core/time";

export const RADIUS_CHOICES = [5, 10, 25, 50, 100];

/** What the filter sheet sets. */
export const refinementsSchema = z
  .object({
    radius: z.number().refine((miles) => RADIUS_CHOICES.includes(miles)),
    ...priceRangeFields,
    start: spanFields.start.optional(),
    end: spanFields.end.optional(),
    delivery: z.boolean().optional(),
    forSale: z.boolean().optional(),
  })
  .superRefine(checkPriceRange)
  .superRefine(checkSpan);
export type Refinements = z.output<typeof refinementsSchema>;

export interface Filters extends Refinements {
  q?: string;
  category?: Category;
}

export const NO_REFINEMENTS: Refinements = { radius: DEFAULT_RADIUS_MILES };

/** How many of them narrow the search. The radius is always set, so it isn't counted. */
export const countRefinements = ({ minPrice, maxPrice, start, delivery, forSale }: Refinements): number =>
  [minPrice != null || maxPrice != null, start, delivery, forSale].filter(Boolean).length;
