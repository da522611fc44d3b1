import { uploadPhoto } from "./media.ts";
import { AUSTIN, type TestUser } from "./server.ts";

/** A $40 a day trailer in Austin, with no deposit. */
export const listingFields = async (owner: TestUser, fields: Record<string, unknown> = {}) => ({
  title: "Utility trailer",
  category: "trailers",
  description: "5 by 8 feet, with a ramp.",
  condition: "good",
  photos: fields.photos ?? [await uploadPhoto(owner)],
  rateDay: 4000,
  deposit: 0,
  pickupAddress: "1 Sample Street",
  pickupLat: AUSTIN.lat,
  pickupLng: AUSTIN.lng,
  ...fields,
});

export const createListing = async (owner: TestUser, fields?: Record<string, unknown>) =>
  owner.post("/listings", await listingFields(owner, fields));
