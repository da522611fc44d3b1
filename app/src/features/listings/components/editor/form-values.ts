import type { UseFormReturn } from "react-hook-form";

import type { z } from "zod";

import type { Listing, ListingChanges, ListingEntry, listingEntrySchema } from "@peer-rental/core/listings";

export type FormValues = z.input<typeof listingEntrySchema>;
export type StartingValues = Partial<FormValues>;
export type EditorForm = Pick<UseFormReturn<FormValues, unknown, ListingEntry>, "control" | "setValue" | "formState">;

const pickupOf = ({
  pickupAddress = "",
  pickupInstructions = "",
  pickupZip = null,
  pickupLat,
  pickupLng,
}: Listing) => ({
  pickupAddress,
  pickupInstructions,
  pickupZip,
  pickupLat,
  pickupLng,
});

/** Most owners keep everything in one place, so a new listing starts where their last one is. */
export const blankValues = (homeZip: string | null, last?: Listing): StartingValues => ({
  title: "",
  description: "",
  condition: "good",
  photos: [],
  forRent: true,
  quantity: 1,
  rateHour: null,
  rateDay: null,
  rateWeek: null,
  rateMonth: null,
  weekdayRates: {},
  deposit: null,
  forSale: false,
  salePrice: null,
  deliveryOptions: [],
  trackerId: "",
  ...(last
    ? pickupOf(last)
    : { pickupAddress: "", pickupInstructions: "", pickupZip: homeZip, pickupLat: null, pickupLng: null }),
});

export function valuesOf(listing: Listing): StartingValues {
  const { title, category, description, condition, photos, deliveryOptions } = listing;
  const { forRent, rateHour, rateDay, rateWeek, deposit, forSale, salePrice, trackerId } = listing;
  return {
    ...{ title, category, description, condition, photos, deliveryOptions, forRent, rateHour, rateWeek },
    ...{ rateDay: rateDay || null, deposit: deposit || null, forSale, salePrice, trackerId: trackerId ?? "" },
    ...{ quantity: listing.quantity, rateMonth: listing.rateMonth, weekdayRates: listing.weekdayRates },
    ...pickupOf(listing),
  };
}

const NOT_FOR_RENT = {
  forRent: false,
  rateHour: null,
  rateDay: null,
  rateWeek: null,
  rateMonth: null,
  weekdayRates: null,
  deposit: null,
};
const NOT_FOR_SALE = { forSale: false, salePrice: null };

/** Prices that the form has put out of sight are not saved. */
export const withoutHiddenPrices = (entry: ListingEntry): ListingEntry => ({
  ...entry,
  ...(!entry.forRent && NOT_FOR_RENT),
  ...(!entry.forSale && NOT_FOR_SALE),
});

/** Only what the owner altered, so that a save doesn't undo what another device or an agent's draft has changed since. */
export function changesToSend(entry: ListingEntry, changes: ListingChanges): ListingChanges {
  const { forRent, forSale, pickupZip, pickupLat, pickupLng } = entry;
  // These three say where it is together: a new ZIP code alone would drop the marked point.
  const hasMoved = "pickupZip" in changes || "pickupLat" in changes || "pickupLng" in changes;
  const touches = (prices: object) => Object.keys(prices).some((name) => name in changes);
  return {
    ...changes,
    ...(hasMoved && { pickupZip, pickupLat, pickupLng }),
    ...(!forRent && touches(NOT_FOR_RENT) && NOT_FOR_RENT),
    ...(!forSale && touches(NOT_FOR_SALE) && NOT_FOR_SALE),
  };
}
