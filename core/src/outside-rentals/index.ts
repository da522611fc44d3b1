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
  typedText,
} from "../api/index.ts";
import { openRequestSchema } from "../calendar/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { checkSpan, localDateSchema, spanFields } from "../time/index.ts";

/** A phone or walk-in customer's rental. It takes dates as a booking does, but no money moves and the plan doesn't cover it. */
const outsideRentalSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  title: z.string(),
  unitId: idSchema.nullable(),
  /** Null for a listing of one item. */
  unitName: z.string().nullable(),
  name: z.string(),
  phone: z.string(),
  note: z.string(),
  /** What the customer paid the owner, for the owner's own records. */
  paid: centsSchema.nullable(),
  start: z.string(),
  end: z.string(),
  pickup: z.string(),
  due: z.string(),
  stage: z.enum(["reserved", "out", "overdue", "returned"]),
  handedOverAt: instantSchema.nullable(),
  returnedAt: instantSchema.nullable(),
});
export type OutsideRental = z.infer<typeof outsideRentalSchema>;

const entryFields = {
  name: requiredLine("The name", 80),
  ...spanFields,
  phone: typedLine("The phone number", 30).optional(),
  note: typedText("The note", 500).optional(),
  paid: enteredCents("The amount paid", { min: 0 }).nullish(),
  /** Left out, it gets the unit that fits best. */
  unitId: idSchema.nullish(),
};

export const outsideEntrySchema = z.object(entryFields).superRefine(checkSpan);
export type OutsideEntry = z.output<typeof outsideEntrySchema>;

export const outsideRentalRoutes = {
  record: defineRoute({
    method: "POST",
    path: "/listings/:id/outside-rentals",
    topic: "calendar",
    summary: "Record a rental made elsewhere. Refused unless a unit is free; declines the requests that it leaves none",
    params: idParams,
    body: outsideEntrySchema,
    response: outsideRentalSchema,
  }),
  preview: defineRoute({
    method: "GET",
    path: "/listings/:id/outside-rentals/preview",
    topic: "calendar",
    summary: "Say which requests a rental made elsewhere would decline. `rentalId` names one whose dates would change",
    params: idParams,
    query: z
      .object({ ...spanFields, unitId: idSchema.optional(), rentalId: idSchema.optional() })
      .superRefine(checkSpan),
    response: z.object({ declined: z.array(openRequestSchema) }),
  }),
  list: defineRoute({
    method: "GET",
    path: "/outside-rentals",
    topic: "calendar",
    summary:
      "List your rentals made elsewhere that start between two dates, newest first, with the sum paid for them all",
    query: pageQuery.extend({ from: localDateSchema.optional(), to: localDateSchema.optional() }),
    response: pageOf(outsideRentalSchema).extend({ count: z.int(), paid: centsSchema }),
  }),
  read: defineRoute({
    method: "GET",
    path: "/outside-rentals/:id",
    topic: "calendar",
    summary: "Read a rental made elsewhere",
    params: idParams,
    response: outsideRentalSchema,
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/outside-rentals/:id",
    topic: "calendar",
    summary: "Change a rental made elsewhere. Once it is out only its end can move",
    params: idParams,
    body: z.object(entryFields).partial().superRefine(checkSpan),
    response: outsideRentalSchema,
  }),
  handover: defineRoute({
    method: "POST",
    path: "/outside-rentals/:id/handover",
    topic: "calendar",
    summary: "Mark a rental made elsewhere as out. Refused while someone else has its unit",
    params: idParams,
    response: outsideRentalSchema,
  }),
  return: defineRoute({
    method: "POST",
    path: "/outside-rentals/:id/return",
    topic: "calendar",
    summary: "Mark a rental made elsewhere as back, which frees the rest of its dates",
    params: idParams,
    response: outsideRentalSchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/outside-rentals/:id",
    topic: "calendar",
    summary: "Delete a rental made elsewhere and free its dates. Refused while it is out",
    params: idParams,
    response: doneSchema,
  }),
};
