export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_MILES = 3958.8;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The straight-line (great-circle) distance. */
export function milesBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
