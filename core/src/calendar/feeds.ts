import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, instantSchema, typedLine } from "../api/index.ts";

export const MAX_FEED_BYTES = 5 * 1024 * 1024;
export const MAX_FEED_EVENTS = 30_000;
/** The characters in one event's lines about time. Its title and description don't count. */
export const MAX_FEED_EVENT_LENGTH = 250_000;
export const MAX_FEED_EVENT_RULES = 3;
export const MAX_FEED_ZONES = 100;
/** Within the listing's horizon. */
export const MAX_FEED_OCCURRENCES = 20_000;
export const MAX_FEED_OCCURRENCES_IN_ALL = 80_000;
export const MAX_LINKED_CALENDARS = 10;
export const FEED_READ_MINUTES = 15;

const calendarSourceSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  /** Null if its events take every unit. */
  unitId: idSchema.nullable(),
  kind: z.enum(["upload", "link"]),
  name: z.string(),
  url: z.string().nullable(),
  /** The last read that replaced its blocks. */
  lastReadAt: instantSchema.nullable(),
  blockCount: z.int(),
  /** Why the last read changed nothing or blocks nothing, and which of its events were skipped. */
  warning: z.string().nullable(),
  /** It came back with no events, and its blocks stay until the owner confirms that. */
  awaitsConfirmation: z.boolean(),
  /** Bookings that one of its events overlaps, with the booking's own dates. */
  clashes: z.array(z.object({ bookingId: idSchema, renterName: z.string(), start: z.string(), end: z.string() })),
});
export type CalendarSource = z.infer<typeof calendarSourceSchema>;

const ADDRESS_MESSAGE = "Paste an address that starts with https:// or webcal://.";

export const calendarLinkSchema = z.object({
  url: typedLine("The address", 2000)
    .overwrite((url) => url.replace(/^webcals?:/i, "https:"))
    .pipe(z.url({ protocol: /^https$/, error: ADDRESS_MESSAGE })),
  /** Left empty, it is named after its host. */
  name: typedLine("The name", 60).default(""),
  /** With no unit named, its events take them all. */
  unitId: idSchema.nullish(),
});

const feedAddressesSchema = z.object({ listing: z.string(), fleet: z.string() });
export type FeedAddresses = z.infer<typeof feedAddressesSchema>;

export const feedRoutes = {
  sources: defineRoute({
    method: "GET",
    path: "/listings/:id/calendar/sources",
    topic: "calendar",
    summary: "List the calendars that a listing imports",
    params: idParams,
    response: z.object({ items: z.array(calendarSourceSchema), nextCursor: z.null() }),
  }),
  upload: defineRoute({
    method: "POST",
    path: "/listings/:id/calendar/import",
    topic: "calendar",
    summary: "Import an iCalendar file, in place of the last upload",
    params: idParams,
    consumes: "text/calendar",
    bodyLimit: MAX_FEED_BYTES,
    body: z.string("Send the calendar file as text/calendar."),
    response: calendarSourceSchema,
  }),
  link: defineRoute({
    method: "POST",
    path: "/listings/:id/calendar/sources",
    topic: "calendar",
    summary: "Link a calendar by its address. Refused unless it can be read now",
    params: idParams,
    body: calendarLinkSchema,
    response: calendarSourceSchema,
  }),
  refresh: defineRoute({
    method: "POST",
    path: "/calendar/sources/:id/refresh",
    topic: "calendar",
    summary: "Read a linked calendar now. A failed read comes back as the source's warning",
    params: idParams,
    response: calendarSourceSchema,
  }),
  confirmEmpty: defineRoute({
    method: "POST",
    path: "/calendar/sources/:id/confirm-empty",
    topic: "calendar",
    summary: "Confirm that a calendar really has no events, which frees its dates",
    params: idParams,
    response: calendarSourceSchema,
  }),
  unlink: defineRoute({
    method: "DELETE",
    path: "/calendar/sources/:id",
    topic: "calendar",
    summary: "Remove an imported calendar and free its dates",
    params: idParams,
    response: doneSchema,
  }),
  addresses: defineRoute({
    method: "GET",
    path: "/listings/:id/calendar/addresses",
    topic: "calendar",
    summary: "Read the secret iCalendar addresses of a listing and of its owner's whole fleet",
    params: idParams,
    response: feedAddressesSchema,
  }),
  replaceAddress: defineRoute({
    method: "POST",
    path: "/listings/:id/calendar/addresses/replace",
    topic: "calendar",
    summary: "Replace one of the two secret addresses. The old one stops working",
    params: idParams,
    body: z.object({ scope: z.enum(["listing", "fleet"]) }),
    response: feedAddressesSchema,
  }),
  feed: defineRoute({
    method: "GET",
    path: "/feeds/:secret/calendar.ics",
    topic: "calendar",
    summary: "The iCalendar feed behind a secret address",
    access: "public",
    params: z.object({ secret: z.string().regex(/^[\w-]{1,100}$/, "That isn't a calendar address.") }),
    /** With `unit`, only what takes that unit. */
    query: z.object({ unit: idSchema.optional() }),
    produces: "text/calendar",
    response: z.string(),
  }),
};
