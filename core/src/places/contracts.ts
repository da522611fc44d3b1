import { z } from "zod";

import { defineRoute } from "../api/index.ts";

// PostgreSQL raises an error where a product is too small to store. This much of a degree is a tenth of a millimetre.
const dropNoise = (degrees: number) => (Math.abs(degrees) < 1e-9 ? 0 : degrees);

export const latitudeSchema = z
  .number("Latitude must be a number from -90 to 90.")
  .min(-90)
  .max(90)
  .overwrite(dropNoise);
export const longitudeSchema = z
  .number("Longitude must be a number from -180 to 180.")
  .min(-180)
  .max(180)
  .overwrite(dropNoise);

const ZIP_HINT = "Enter a five-digit ZIP code, like 78704.";

/** Takes ZIP+4 too, and keeps the first five digits. */
export const zipSchema = z
  .string(ZIP_HINT)
  .trim()
  .regex(/^\d{5}(\s*[-–]?\s*\d{4})?$/, ZIP_HINT)
  .overwrite((zip) => zip.slice(0, 5));

export const placeSchema = z.object({ zip: z.string(), city: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.infer<typeof placeSchema>;

const townSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
export type Town = z.infer<typeof townSchema>;

const degrees = z.coerce.number<number>("Give each edge in degrees.");

export const placeRoutes = {
  towns: defineRoute({
    method: "GET",
    path: "/towns",
    topic: "places",
    summary: "The largest towns in an area, largest first, for naming them on a map",
    access: "public",
    query: z.object({ south: degrees, west: degrees, north: degrees, east: degrees }),
    response: z.object({ towns: z.array(townSchema) }),
  }),
  lookUp: defineRoute({
    method: "GET",
    path: "/places/:zip",
    topic: "places",
    summary: "Find a ZIP code's city and center",
    access: "public",
    params: z.object({ zip: zipSchema }),
    response: placeSchema,
  }),
};
