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
  typedLine,
} from "../api/index.ts";
import { latitudeSchema, longitudeSchema } from "../places/index.ts";
import { MINUTE_MS } from "../time/index.ts";

const STALE_AFTER_MS = 30 * MINUTE_MS;
const MAX_PINGS_PER_BATCH = 1000;
const MAX_GEOFENCE_MILES = 1000;

export const isStale = (at: string, now: number): boolean => now - Date.parse(at) > STALE_AFTER_MS;

const positionSchema = z.object({ lat: z.number(), lng: z.number(), at: instantSchema, speedMph: z.number() });
export type Position = z.infer<typeof positionSchema>;

export const pingSchema = z.object({
  trackerId: requiredLine("The tracker ID", 64),
  lat: latitudeSchema,
  lng: longitudeSchema,
  at: z.iso.datetime({ offset: true }).regex(/^2\d{3}/, "Use a year from 2000 to 2999."),
  /** Devices report an unknown speed as -1. That, or anything else impossible, counts as 0, and the position is kept. */
  speedMph: z.number().min(0).max(1000).default(0).catch(0),
});
export type Ping = z.output<typeof pingSchema>;

export const partnerPingSchema = pingSchema.extend({ ownerId: idSchema });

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
  /** Its unit. A listing's first unit has the listing's id. */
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

const addressSchema = z.object({ url: z.string() });

const report = {
  path: "/trackers/:secret",
  topic: "tracking",
  access: "public",
  params: z.object({ secret: z.string().regex(/^[\w-]{1,100}$/, "That isn't a tracker address.") }),
  query: z.looseObject({}),
  response: intakeSchema,
} as const;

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
  ofUnits: defineRoute({
    method: "GET",
    path: "/listings/:id/trackers",
    topic: "tracking",
    summary: "Which of a listing's units have which trackers",
    params: idParams,
    response: z.object({ items: z.array(z.object({ unitId: idSchema, trackerId: z.string() })), nextCursor: z.null() }),
  }),
  attach: defineRoute({
    method: "PUT",
    path: "/units/:id/tracker",
    topic: "tracking",
    summary: "Put a tracker on a unit, or with null take it off. A listing's own `trackerId` is its first unit's",
    params: idParams,
    body: z.object({ trackerId: typedLine("The tracker ID", 64).nullable() }),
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
        // Each is checked by itself, so that one bad ping costs no other tracker its position.
        .array(partnerPingSchema.or(z.unknown()))
        .max(MAX_PINGS_PER_BATCH, `A batch holds at most ${MAX_PINGS_PER_BATCH} pings.`),
    }),
    response: intakeSchema.extend({ skipped: z.array(z.object({ path: z.string(), message: z.string() })).optional() }),
  }),
  address: defineRoute({
    method: "GET",
    path: "/me/tracker-address",
    topic: "tracking",
    summary: "The secret address to which your trackers can send their positions",
    response: addressSchema,
  }),
  replaceAddress: defineRoute({
    method: "POST",
    path: "/me/tracker-address/replace",
    topic: "tracking",
    summary: "Replace your trackers' secret address. The old one stops working",
    response: addressSchema,
  }),
  reportByQuery: defineRoute({ ...report, method: "GET", summary: "Report a position in the OsmAnd protocol" }),
  report: defineRoute({
    ...report,
    method: "POST",
    summary: "Report a position as Traccar's forwarded JSON, or in the OsmAnd protocol (query, form or JSON)",
    body: z.record(z.string(), z.unknown(), "Send a JSON object or a form."),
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
