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

export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** The point `miles` from `start`, setting out on a compass bearing in degrees. */
export function pointAway(start: Point, miles: number, bearing: number): Point {
  const [lat, arc, heading] = [toRadians(start.lat), miles / EARTH_RADIUS_MILES, toRadians(bearing)];
  const endLat = Math.asin(Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading));
  const turn = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * Math.sin(endLat),
  );
  return { lat: toDegrees(endLat), lng: ((start.lng + toDegrees(turn) + 540) % 360) - 180 };
}
