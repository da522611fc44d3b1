import { z } from "zod";

import type { Category } from "@peer-rental/core/listings";
import { DEFAULT_RADIUS_MILES, RADIUS_CHOICES, checkPriceRange, priceRangeFields } from "@peer-rental/core/search";
import { checkSpan, spanFields } from "@peer-rental/core/time";

/** What the filter sheet sets. */
export const refinementsSchema = z
  .object({
    radius: z.number().refine((miles) => RADIUS_CHOICES.includes(miles)),
    ...priceRangeFields,
    start: spanFields.start.optional(),
    end: spanFields.end.optional(),
    delivery: z.boolean().optional(),
    forSale: z.boolean().optional(),
    instantBook: z.boolean().optional(),
  })
  .superRefine(checkPriceRange)
  .superRefine(checkSpan);
export type Refinements = z.output<typeof refinementsSchema>;

export interface Filters extends Refinements {
  q?: string;
  category?: Category;
}

export const NO_REFINEMENTS: Refinements = { radius: DEFAULT_RADIUS_MILES };
