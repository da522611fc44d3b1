import { z } from "zod";

import { defineRoute, idSchema } from "../api/index.ts";
import { handoverSchema } from "../calendar/index.ts";
import { localDateSchema } from "../time/index.ts";

const rentalTaskSchema = handoverSchema.extend({
  kind: z.enum(["pickup", "delivery", "return"]),
  /** Whether the item has gone out. A return can't be marked before that. */
  isOut: z.boolean(),
  /** The renter says that they brought it back, and the owner has yet to confirm that. */
  isReported: z.boolean(),
  /** Where a delivered item goes, and is collected from. */
  address: z.string().nullable(),
  /** Of a customer from elsewhere. */
  phone: z.string().nullable(),
});
export type RentalTask = z.infer<typeof rentalTaskSchema>;

const serviceTaskSchema = handoverSchema
  .pick({ listingId: true, title: true, unitName: true, at: true, state: true })
  .extend({
    kind: z.literal("service"),
    serviceId: idSchema,
    work: z.string(),
  });
export type ServiceTask = z.infer<typeof serviceTaskSchema>;

const daysWorkSchema = z.object({
  date: z.string(),
  today: z.string(),
  /** Overdue ones first, and then in order of time. */
  items: z.array(z.discriminatedUnion("kind", [rentalTaskSchema, serviceTaskSchema])),
  nextCursor: z.null(),
});
export type DaysWork = z.infer<typeof daysWorkSchema>;

const whereaboutsSchema = z.object({
  listingId: idSchema,
  /** How many of its units are out, and how many of those are overdue. */
  out: z.int(),
  overdue: z.int(),
  /** When the first of those that are out is due. */
  dueBack: z.string().nullable(),
  nextPickup: z.string().nullable(),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

export const todayRoutes = {
  work: defineRoute({
    method: "GET",
    path: "/today",
    topic: "calendar",
    summary: "List a day's pickups, deliveries, returns and service. Today's list also has all that is overdue",
    query: z.object({ date: localDateSchema.optional() }),
    response: daysWorkSchema,
  }),
  whereabouts: defineRoute({
    method: "GET",
    path: "/me/whereabouts",
    topic: "calendar",
    summary: "Say which of your listings are out, and when each next goes. Those with no rental ahead are left out",
    response: z.object({ items: z.array(whereaboutsSchema), nextCursor: z.null() }),
  }),
};
