import { isDeepStrictEqual } from "node:util";

import { type ListingRow, listingChanged } from "../listings/index.ts";
import { cellOf, unitVector } from "./cells.ts";
import type { SearchEntry } from "./tables.ts";
import { wordsInCell } from "./words.ts";

function entryFor(listing: ListingRow | null): SearchEntry | null {
  if (!listing?.active) return null;
  const point = { lat: listing.publicLat, lng: listing.publicLng };
  const cell = cellOf(point);
  return {
    listingId: listing.id,
    ...unitVector(point),
    cell,
    price: listing.rateDay || (listing.salePrice ?? 0),
    forRent: listing.forRent,
    forSale: listing.forSale,
    delivers: listing.deliveryOptions.length > 0,
    category: listing.category,
    words: wordsInCell(cell, `${listing.title} ${listing.description}`),
  };
}

export const keepEntriesCurrent = listingChanged.on(async ({ db }, { before, after }) => {
  const [old, entry] = [entryFor(before), entryFor(after)];
  if (isDeepStrictEqual(old, entry)) return;
  if (old) await db.deleteFrom("searchEntries").where("listingId", "=", after.id).execute();
  if (entry) await db.insertInto("searchEntries").values(entry).execute();
});
