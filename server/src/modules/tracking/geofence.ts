import { type Point, milesBetween } from "@peer-rental/core/places";

import type { Tracker } from "./tables.ts";

export const DEFAULT_GEOFENCE_MILES = 50;

// GPS wanders, so an item that is out must come well inside again before it can set off another alert.
const WAY_BACK_IN = 0.9;

export function isOutside(
  fence: Pick<Tracker, "geofenceMiles" | "pickupLat" | "pickupLng" | "outsideGeofence">,
  point: Point,
): boolean {
  if (fence.geofenceMiles === null) return false;
  const miles = milesBetween({ lat: fence.pickupLat, lng: fence.pickupLng }, point);
  return miles > fence.geofenceMiles * (fence.outsideGeofence ? WAY_BACK_IN : 1);
}
