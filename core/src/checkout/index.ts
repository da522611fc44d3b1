import { z } from "zod";

import { defineRoute, idParams, idSchema, pageOf, pageQuery, typedText } from "../api/index.ts";
import { MAX_NOTE_LENGTH, bookingSchema, shownCents } from "../bookings/index.ts";
import { MAX_PROJECT_ITEMS } from "../projects/index.ts";

export const orderNoteSchema = typedText("The note", MAX_NOTE_LENGTH);

export const orderSchema = z.object({
  projectId: idSchema,
  paymentMethodId: z.guid("Choose a payment method.").toLowerCase(),
  /** The card for deposits when paying from a bank account. Left out, a saved card is used. */
  depositMethodId: idSchema.optional(),
  expectedTotal: shownCents("The expected total"),
  expectedDeposit: shownCents("The expected deposit").optional(),
  expectedChargedNow: shownCents("The expected charge").optional(),
  /** The project's `termsVersion`, once the renter has accepted the owners' terms. */
  acceptedTerms: typedText("The accepted terms", 100).nullish(),
  /** What the renter wants each owner to know. */
  notes: z
    .array(z.object({ ownerId: idSchema, text: orderNoteSchema }))
    .max(MAX_PROJECT_ITEMS)
    .optional(),
});
export type Order = z.infer<typeof orderSchema>;

export const checkoutRoutes = {
  checkOut: defineRoute({
    method: "POST",
    path: "/checkout",
    topic: "bookings",
    summary: "Book a project's items: one booking per owner, held or instantly approved, all or nothing",
    movesMoney: true,
    body: orderSchema,
    response: z.object({ bookings: z.array(bookingSchema) }),
  }),
  ofProject: defineRoute({
    method: "GET",
    path: "/projects/:id/bookings",
    topic: "bookings",
    summary: "List the bookings that were checked out from one of your projects, newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(bookingSchema),
  }),
};
