import type { Category } from "@peer-rental/core/listings";
import { DEFAULT_RADIUS_MILES } from "@peer-rental/core/search";

export const RADIUS_CHOICES = [5, 10, 25, 50, 100];

/** What the filter sheet sets. */
export interface Refinements {
  radius: number;
  minPrice?: number | null;
  maxPrice?: number | null;
  start?: string;
  end?: string;
  delivery?: boolean;
  forSale?: boolean;
}

export interface Filters extends Refinements {
  q?: string;
  category?: Category;
}

export const NO_REFINEMENTS: Refinements = { radius: DEFAULT_RADIUS_MILES };

/** How many of them narrow the search. The radius is always set, so it isn't counted. */
export const countRefinements = ({ minPrice, maxPrice, start, delivery, forSale }: Refinements): number =>
  [minPrice != null || maxPrice != null, start, delivery, forSale].filter(Boolean).length;
