import { z } from "zod";

import {
  defineRoute,
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  requiredLine,
} from "../api/index.ts";
import { latitudeSchema, longitudeSchema } from "../places/index.ts";
import { MINUTE_MS } from "../time/index.ts";

const STALE_AFTER_MS = 30 * MINUTE_MS;
const MAX_PINGS_PER_BATCH = 1000;
const MAX_GEOFENCE_MILES = 1000;

export const isStale = (at: string, now: number): boolean => now - Date.parse(at) > STALE_AFTER_MS;

const positionSchema = z.object({ lat: z.number(), lng: z.number(), at: instantSchema, speedMph: z.number() });
export type Position = z.infer<typeof positionSchema>;

const pingSchema = z.object({
  trackerId: requiredLine("The tracker ID", 64),
  lat: latitudeSchema,
  lng: longitudeSchema,
  at: z.iso.datetime({ offset: true }).regex(/^2\d{3}/, "Use a year from 2000 to 2999."),
  speedMph: z.number().min(0).max(1000).default(0),
});
export type Ping = z.output<typeof pingSchema>;

declare module "../realtime/index.ts" {
  interface ServerFrames {
    ping: Position & { trackerId: string; outsideGeofence: boolean };
  }
}

export const trackerSettingsSchema = z.object({
  /** A circle round the pickup point. Null turns the alert off. */
  geofenceMiles: z
    .number("Enter the distance in miles.")
    .min(0.1, "The geofence must be at least 0.1 miles.")
    .max(MAX_GEOFENCE_MILES, `The geofence can be at most ${MAX_GEOFENCE_MILES} miles.`)
    .nullable(),
  shared: z.boolean(),
});
export type TrackerSettings = z.infer<typeof trackerSettingsSchema>;

const trackedItemSchema = trackerSettingsSchema.extend({
  /** The same as `listingId`. */
  id: idSchema,
  listingId: idSchema,
  title: z.string(),
  trackerId: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  /** These four are null until the first ping. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  at: instantSchema.nullable(),
  speedMph: z.number().nullable(),
  stale: z.boolean(),
  outsideGeofence: z.boolean(),
});
export type TrackedItem = z.infer<typeof trackedItemSchema>;

const intakeSchema = z.object({ stored: z.int() });

export const trackingRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/tracking",
    topic: "tracking",
    summary: "Your tracked items, with their last positions",
    query: pageQuery,
    response: pageOf(trackedItemSchema),
  }),
  trail: defineRoute({
    method: "GET",
    path: "/tracking/:id/trail",
    topic: "tracking",
    summary: "The latest positions of one of your listings",
    params: idParams,
    response: z.object({ positions: z.array(positionSchema) }),
  }),
  configure: defineRoute({
    method: "PUT",
    path: "/tracking/:id",
    topic: "tracking",
    summary: "Set a listing's geofence, and whether its position is shown",
    params: idParams,
    body: trackerSettingsSchema.partial(),
    response: doneSchema,
  }),
  position: defineRoute({
    method: "GET",
    path: "/listings/:id/position",
    topic: "tracking",
    summary: "Whether a listing is tracked, and where it is if its owner shows that",
    params: idParams,
    response: z.object({ tracked: z.boolean(), position: positionSchema.extend({ stale: z.boolean() }).nullable() }),
  }),
  deliver: defineRoute({
    method: "POST",
    path: "/partner/pings",
    topic: "tracking",
    summary: "For the tracking partner, whose bearer token is TRACKING_PARTNER_KEY: deliver pings, in any order",
    access: "public",
    body: z.object({
      pings: z
        .array(pingSchema.extend({ ownerId: idSchema }))
        .max(MAX_PINGS_PER_BATCH, `A batch holds at most ${MAX_PINGS_PER_BATCH} pings.`),
    }),
    response: intakeSchema,
  }),
  sandboxPing: defineRoute({
    method: "POST",
    path: "/sandbox/pings",
    topic: "sandbox",
    summary: "Deliver one ping to whichever listing has the tracker",
    access: "public",
    body: pingSchema,
    response: intakeSchema,
  }),
};
