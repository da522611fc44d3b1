import type { Category } from "@peer-rental/core/listings";

/** One for each active listing. `x`, `y` and `z` are its public point on a sphere of radius 1. */
export interface SearchEntry {
  listingId: string;
  x: number;
  y: number;
  z: number;
  cell: number;
  /** The daily rate, or the sale price of an item that has none. */
  price: number;
  forRent: boolean;
  forSale: boolean;
  delivers: boolean;
  category: Category;
  words: string;
}

declare module "../../db/schema.ts" {
  interface Tables {
    searchEntries: SearchEntry;
  }
}
