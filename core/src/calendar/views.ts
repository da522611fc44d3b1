import { z } from "zod";

import { defineRoute, idParams, idSchema, typedLine } from "../api/index.ts";
import { MAX_TITLE_LENGTH, categorySchema } from "../listings/index.ts";
import { tariffSchema } from "../pricing/index.ts";
import { daysBetween, localDateSchema } from "../time/index.ts";
import { blockSchema, openRequestSchema } from "./blocks.ts";
import { calendarDaySchema } from "./days.ts";
import { intervalSchema } from "./intervals.ts";
import { availabilitySchema } from "./obstacles.ts";
import { rentalRulesSchema } from "./rules.ts";
import { unitLabelSchema, unitTroubleSchema } from "./units.ts";

export const MAX_CALENDAR_DAYS = 1200;
export const MAX_FLEET_DAYS = 190;
export const DEFAULT_CALENDAR_DAYS = 90;

/** `from` is today unless given, and `to` is 90 days on. Both are inclusive. */
const rangeFields = { from: localDateSchema.optional(), to: localDateSchema.optional() };
export type DayRange = z.output<z.ZodObject<typeof rangeFields>>;

export function rangeProblem(from: string, to: string, maxDays: number): string | null {
  if (to < from) return "The last day can't come before the first.";
  return daysBetween(from, to) < maxDays ? null : `Ask for at most ${maxDays} days at once.`;
}

const ownerFields = {
  units: z.array(unitLabelSchema),
  blocks: z.array(blockSchema),
  requests: z.array(openRequestSchema),
  /** The gaps kept before and after rentals. With several units, each names its own. */
  turnarounds: z.array(intervalSchema.extend({ unitId: idSchema.optional() })),
};

const listingCalendarSchema = z
  .object({
    listingId: idSchema,
    title: z.string(),
    timeZone: z.string(),
    days: z.array(calendarDaySchema),
    /** From today to the end of the longest possible rental, whatever days were asked for. */
    availability: availabilitySchema,
    /** With the date prices of the days that were asked for, and of all that can be booked. */
    tariff: tariffSchema,
  })
  .extend(z.object(ownerFields).partial().shape);
export type ListingCalendar = z.infer<typeof listingCalendarSchema>;

const fleetRowSchema = z.object({
  listingId: idSchema,
  title: z.string(),
  category: categorySchema,
  photo: z.string().nullable(),
  active: z.boolean(),
  hourly: z.boolean(),
  rules: rentalRulesSchema,
  tariff: tariffSchema,
  ...ownerFields,
});
export type FleetRow = z.infer<typeof fleetRowSchema>;

/** A pickup or a return that is due on a day, or is overdue. */
export const handoverSchema = z.object({
  kind: z.enum(["pickup", "return"]),
  bookingId: idSchema,
  lineId: idSchema,
  listingId: idSchema,
  title: z.string(),
  renterName: z.string(),
  at: z.string(),
  state: z.enum(["waiting", "overdue", "done"]),
  /** Set for a rental made elsewhere, which both ids then name. */
  outside: z.literal(true).optional(),
  /** Left out for a listing of one item. */
  unitName: z.string().optional(),
  trouble: unitTroubleSchema.optional(),
});
export type Handover = z.infer<typeof handoverSchema>;

const fleetSchema = z.object({
  today: z.string(),
  from: z.string(),
  to: z.string(),
  handovers: z.array(handoverSchema),
  items: z.array(fleetRowSchema),
  nextCursor: z.string().nullable(),
});
export type Fleet = z.infer<typeof fleetSchema>;

export const calendarRoutes = {
  listing: defineRoute({
    method: "GET",
    path: "/listings/:id/calendar",
    topic: "calendar",
    summary: "Read a listing's days. Only its owner gets blocks, requests and turnarounds",
    access: "public",
    params: idParams,
    /** `extending` names the caller's own booking, or one line of it, which `availability` then leaves out. */
    query: z.object({ ...rangeFields, extending: idSchema.optional() }),
    response: listingCalendarSchema,
  }),
  fleet: defineRoute({
    method: "GET",
    path: "/calendar/fleet",
    topic: "calendar",
    summary: "Read the calendars of all the owner's rental listings, with today's pickups and returns",
    /** `q` keeps the listings that have all its words in their title, or in a unit's name. */
    query: z.object({
      ...rangeFields,
      cursor: idSchema.optional(),
      category: categorySchema.optional(),
      q: typedLine("The search", MAX_TITLE_LENGTH).optional(),
    }),
    response: fleetSchema,
  }),
};
