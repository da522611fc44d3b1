import type { Category } from "@peer-rental/core/listings";

/** One for each active listing. `x`, `y` and `z` are its public point on a sphere of radius 1. */
export interface SearchEntry {
  listingId: string;
  x: number;
  y: number;
  z: number;
  cell: number;
  /** The daily rate, or the sale price of an item that is not for rent. */
  price: number;
  forRent: boolean;
  /** Null unless it is for sale. */
  salePrice: number | null;
  /** The nearness of the furthest point that it is delivered to. */
  deliveryNearness: number | null;
  category: Category;
  words: string;
}

declare module "../../db/schema.ts" {
  interface Tables {
    searchEntries: SearchEntry;
    /** A copy of an entry under each of its headings. */
    searchHeadings: Omit<SearchEntry, "words"> & { heading: string };
    /** The words that titles in a cell have had, against which typos are held. */
    searchSpellings: { cell: number; word: string };
    savedListings: { id: string; userId: string; listingId: string };
  }
}
