import { milesBetween } from "@peer-rental/core/places";

import { anyOf } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "../listings/index.ts";
import { findZip, nearestZip } from "../places/index.ts";
import type { TaxTerms } from "./tables.ts";

type Pickup = Pick<ListingRow, "pickupZip" | "pickupAddress" | "pickupLat" | "pickupLng">;

/** A ZIP code further than this from the pickup point is left over from an earlier address, or is not a ZIP code. */
const MAX_MILES_FROM_CENTER = 40;
const ZIP_ENDING_ADDRESS = /\b(\d{5})(?:-\d{4})?(?:[\s,]+(?:USA?|United States))?\.?$/i;

/** The pickup's ZIP code and its state. The owner's word is better than the nearest center, above all near a border. */
async function placesOf({ pickupZip, pickupAddress, pickupLat: lat, pickupLng: lng }: Pickup): Promise<string[]> {
  const stated = [pickupZip, ZIP_ENDING_ADDRESS.exec(pickupAddress)?.[1]];
  const areas = await Promise.all(stated.map((zip) => (zip ? findZip(zip) : undefined)));
  const area =
    areas.find((area) => area && milesBetween(area, { lat, lng }) <= MAX_MILES_FROM_CENTER) ??
    (await nearestZip({ lat, lng }));
  return area ? [area.zip, area.state] : [];
}

/** Gives each listing the sales tax rate of its pickup place. */
export async function withTaxRates<Listing extends Pickup>(
  { db }: Context,
  listings: Listing[],
): Promise<(Listing & TaxTerms)[]> {
  const isInUse = listings.length > 0 && (await db.selectFrom("taxRates").select("place").limit(1).executeTakeFirst());
  if (!isInUse) return listings.map((listing) => ({ ...listing, taxPlace: null, taxPercent: 0 }));

  const places = await Promise.all(listings.map(placesOf));
  const rates = await db.selectFrom("taxRates").selectAll().where("place", "=", anyOf(places.flat(), "text")).execute();
  const percents = new Map(rates.map(({ place, percent }) => [place, percent]));
  return listings.map((listing, index) => {
    const taxPlace = places[index]?.find((place) => percents.has(place)) ?? null;
    return { ...listing, taxPlace, taxPercent: percents.get(taxPlace ?? "") ?? 0 };
  });
}
