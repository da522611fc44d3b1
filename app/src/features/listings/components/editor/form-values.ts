import type { UseFormReturn } from "react-hook-form";

import type { z } from "zod";

import type { Listing, ListingChanges, ListingEntry, listingEntrySchema } from "@peer-rental/core/listings";

export type FormValues = z.input<typeof listingEntrySchema>;
export type StartingValues = Partial<FormValues>;
export type EditorForm = Pick<UseFormReturn<FormValues, unknown, ListingEntry>, "control" | "setValue" | "formState">;

const pickupOf = ({ pickupAddress = "", pickupZip = null, pickupLat, pickupLng }: Listing) => ({
  pickupAddress,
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
  rateHour: null,
  rateDay: null,
  rateWeek: null,
  deposit: null,
  forSale: false,
  salePrice: null,
  deliveryOptions: [],
  trackerId: "",
  ...(last ? pickupOf(last) : { pickupAddress: "", pickupZip: homeZip, pickupLat: null, pickupLng: null }),
});

export function valuesOf(listing: Listing): StartingValues {
  const { title, category, description, condition, photos, deliveryOptions } = listing;
  const { forRent, rateHour, rateDay, rateWeek, deposit, forSale, salePrice, trackerId } = listing;
  return {
    ...{ title, category, description, condition, photos, deliveryOptions, forRent, rateHour, rateWeek },
    ...{ rateDay: rateDay || null, deposit: deposit || null, forSale, salePrice, trackerId: trackerId ?? "" },
    ...pickupOf(listing),
  };
}

/** Prices that the form has put out of sight are not saved. */
export const withoutHiddenPrices = (entry: ListingEntry): ListingEntry => ({
  ...entry,
  ...(!entry.forRent && { rateHour: null, rateDay: null, rateWeek: null, deposit: null }),
  ...(!entry.forSale && { salePrice: null }),
});

/** Only what the owner altered, so that a save doesn't undo what another device or an agent's draft has changed since. */
export function changesFrom(start: StartingValues, entry: ListingEntry): ListingChanges {
  const changes: ListingChanges = Object.fromEntries(
    Object.entries(entry).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name as keyof FormValues]),
    ),
  );
  // These three say where it is together: a new ZIP code alone would drop the marked point.
  const { pickupZip, pickupLat, pickupLng } = entry;
  const hasMoved = "pickupZip" in changes || "pickupLat" in changes || "pickupLng" in changes;
  return hasMoved ? { ...changes, pickupZip, pickupLat, pickupLng } : changes;
}
