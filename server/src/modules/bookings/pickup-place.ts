import type { ListingRow } from "../listings/index.ts";
import { placeOfZip } from "../places/index.ts";
import type { LineRow } from "./tables.ts";

/** With its town and ZIP code, unless the owner typed those into it. */
async function wholeAddressOf({ pickupAddress, pickupZip }: ListingRow): Promise<string> {
  // A house number, which comes first, can look like a ZIP code.
  if (!pickupZip || pickupAddress.includes(pickupZip, 1)) return pickupAddress;
  const { city } = await placeOfZip(pickupZip);
  const hasTown = pickupAddress.toLowerCase().includes(`, ${city.split(",")[0]?.toLowerCase()}`);
  return hasTown ? `${pickupAddress} ${pickupZip}` : `${pickupAddress}, ${city} ${pickupZip}`;
}

/** Where a listing's item is picked up, as a booking keeps it. */
export const pickupPlaceOf = async (listing: ListingRow): Promise<LineRow["pickup"]> => ({
  address: await wholeAddressOf(listing),
  lat: listing.pickupLat,
  lng: listing.pickupLng,
});
