import type { Cents } from "@peer-rental/core/money";
import {
  type SpanPrice,
  type Totals,
  findDeliveryOption,
  priceBooking,
  priceLine,
  sumOf,
} from "@peer-rental/core/pricing";

import type { ListingRow } from "../listings/index.ts";
import type { TaxTerms } from "../tax/index.ts";
import type { ItemRow } from "./tables.ts";

/** All of an item that its price depends on. */
export type Wish = Omit<ItemRow, "id" | "projectId">;

export interface Cost extends SpanPrice, TaxTerms {
  listing: ListingRow;
  deliveryFee: Cents;
  deposit: Cents;
}

export const optionOf = ({ deliveryLabel }: Wish, listing: ListingRow) =>
  deliveryLabel === null ? undefined : findDeliveryOption(listing.deliveryOptions, deliveryLabel);

export function withCosts<Item extends Wish>(items: Item[], listings: (ListingRow & TaxTerms)[]): (Item & Cost)[] {
  const listingById = new Map(listings.map((listing) => [listing.id, listing]));
  return items.map((item) => {
    const listing = listingById.get(item.listingId);
    if (!listing) throw new Error(`Listing ${item.listingId} was not read with its cart`);
    const option = optionOf(item, listing);
    return {
      ...item,
      ...priceLine(listing, item, item.quotedPrice),
      listing,
      deliveryLabel: option?.label ?? item.deliveryLabel,
      deliveryFee: option?.fee ?? 0,
      deposit: listing.deposit,
      taxPlace: listing.taxPlace,
      taxPercent: listing.taxPercent,
    };
  });
}

export interface OwnerGroup<Line> extends Totals {
  ownerId: string;
  lines: Line[];
  deposit: Cents;
}

/** One bill for each owner, in the order in which they first appear. */
export function groupByOwner<Line extends Cost>(all: Line[]): OwnerGroup<Line>[] {
  return [...new Set(all.map((line) => line.listing.ownerId))].map((ownerId) => {
    const lines = all.filter((line) => line.listing.ownerId === ownerId);
    return { ownerId, lines, ...priceBooking(lines), deposit: sumOf(lines, "deposit") };
  });
}
