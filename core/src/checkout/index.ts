import { z } from "zod";

import { defineRoute, idSchema } from "../api/index.ts";
import { bookingSchema, shownCents } from "../bookings/index.ts";

export const orderSchema = z.object({
  projectId: idSchema,
  paymentMethodId: z.guid("Choose a payment method.").toLowerCase(),
  /** The card for deposits when paying from a bank account. Left out, a saved card is used. */
  depositMethodId: idSchema.optional(),
  expectedTotal: shownCents("The expected total"),
  expectedDeposit: shownCents("The expected deposit").optional(),
});
export type Order = z.infer<typeof orderSchema>;

export const checkoutRoutes = {
  checkOut: defineRoute({
    method: "POST",
    path: "/checkout",
    topic: "bookings",
    summary: "Book a project's items: one request and one hold per owner, all or nothing",
    movesMoney: true,
    body: orderSchema,
    response: z.object({ bookings: z.array(bookingSchema) }),
  }),
};
