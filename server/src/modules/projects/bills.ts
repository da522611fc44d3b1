import { earlier, later } from "@peer-rental/core/calendar";
import type { Cents } from "@peer-rental/core/money";
import {
  type SpanPrice,
  type Tariff,
  type Totals,
  findDeliveryOption,
  priceBooking,
  priceLine,
  pricesWithin,
  sumOf,
  toTariff,
} from "@peer-rental/core/pricing";
import type { Span } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { readTariffs } from "../calendar/index.ts";
import type { ListingRow } from "../listings/index.ts";
import { type TaxTerms, withTaxRates } from "../tax/index.ts";
import type { ItemRow } from "./tables.ts";

/** All of an item that its price depends on. */
export type Wish = Omit<ItemRow, "id" | "projectId">;

export const PICKUP = { deliveryLabel: null, deliveryZip: null, deliveryAddress: null };
export const NOT_QUOTED = { quotedPrice: null, quoteId: null, quotedUntil: null };

/** An item that is picked up at the usual times, at the listing's rates. */
export const plainWish = ({ listingId, start, end }: Span & { listingId: string }): Wish => ({
  listingId,
  start,
  end,
  pickupTime: null,
  returnTime: null,
  ...PICKUP,
  ...NOT_QUOTED,
});

export interface Cost extends SpanPrice, TaxTerms {
  listing: ListingRow;
  /** With the prices of the item's own dates only, which its booking keeps. */
  tariff: Tariff;
  /** It had a quoted price, whose term is over. */
  quoteLapsed: boolean;
  deliveryFee: Cents;
  deposit: Cents;
}

export const optionOf = ({ deliveryLabel }: Wish, listing: ListingRow) =>
  deliveryLabel === null ? undefined : findDeliveryOption(listing.deliveryOptions, deliveryLabel);

export async function withCosts<Item extends Wish>(
  ctx: Context,
  items: Item[],
  listings: ListingRow[],
): Promise<(Item & Cost)[]> {
  if (items.length === 0) return [];
  const dates = {
    start: items.map(({ start }) => start).reduce(earlier),
    end: items.map(({ end }) => end).reduce(later),
  };
  const [tariffOf, taxed] = await Promise.all([readTariffs(ctx, listings, dates), withTaxRates(ctx, listings)]);
  const listingById = new Map(taxed.map((listing) => [listing.id, listing]));
  return items.map((item) => {
    const listing = listingById.get(item.listingId);
    if (!listing) throw new Error(`Listing ${item.listingId} was not read with its cart`);
    const option = optionOf(item, listing);
    const tariff = toTariff(listing, pricesWithin(tariffOf(listing.id).datePrices, item));
    const quoteLapsed = item.quotedUntil !== null && item.quotedUntil <= ctx.clock.now();
    const current = quoteLapsed ? { ...item, ...NOT_QUOTED } : item;
    return {
      ...current,
      ...priceLine(tariff, item, current.quotedPrice),
      quoteLapsed,
      listing,
      tariff,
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
