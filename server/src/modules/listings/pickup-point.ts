import { createHmac } from "node:crypto";

import type { ListingEntry } from "@peer-rental/core/listings";
import { type Point, pointAway } from "@peer-rental/core/places";

import { installationSecret } from "../../db/app-state.ts";
import type { Context } from "../../kernel/context.ts";
import { placeOfZip, timeZoneAt } from "../places/index.ts";

const SECRET_KEY = "listings.public-point";
/** Snapping moves a point by under 0.1 miles, so the whole shift stays between 0.05 and 0.5. */
const SNAP_DEGREES = 0.002;
const SHIFT_MILES = { min: 0.15, max: 0.39 };

/**
 * The shift comes from a secret and the place, not from chance or the id. All the listings in one driveway share one
 * public point, however often they are edited, so that averaging them reveals nothing.
 */
async function publicPointOf({ db }: Context, exact: Point): Promise<Point> {
  const secret = await installationSecret(db, SECRET_KEY);
  const snap = (degrees: number) => Math.round(degrees / SNAP_DEGREES) * SNAP_DEGREES;
  const snapped = { lat: snap(exact.lat), lng: snap(exact.lng) };
  const digest = createHmac("sha256", secret).update(`${snapped.lat},${snapped.lng}`).digest();
  const fraction = (offset: number) => digest.readUInt32BE(offset) / 2 ** 32;

  const miles = SHIFT_MILES.min + fraction(0) * (SHIFT_MILES.max - SHIFT_MILES.min);
  const { lat, lng } = pointAway(snapped, miles, fraction(4) * 360);
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

type Pickup = Pick<ListingEntry, "pickupZip" | "pickupLat" | "pickupLng">;

/** The columns that follow from where an item is picked up. A point wins over a ZIP code. */
export async function locate(ctx: Context, { pickupZip = null, pickupLat, pickupLng }: Pickup) {
  const centre = pickupZip ? await placeOfZip(pickupZip, "pickupZip") : null;
  const exact = pickupLat != null && pickupLng != null ? { lat: pickupLat, lng: pickupLng } : centre;
  if (!exact) throw new Error("A listing needs a point or a ZIP code.");

  const shown = await publicPointOf(ctx, exact);
  return {
    pickupZip,
    pickupLat: exact.lat,
    pickupLng: exact.lng,
    publicLat: shown.lat,
    publicLng: shown.lng,
    timeZone: timeZoneAt(exact),
  };
}
