import { z } from "zod";

import { defineRoute, idParams, instantSchema, pageOf, pageQuery, requiredLine } from "../api/index.ts";
import { reasonSchema } from "../moderation/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { moneyEventSchema } from "../payments/index.ts";
import { bookingSchema } from "./booking.ts";
import { lineIdsSchema } from "./routes.ts";

export const SETTLEMENTS = ["lateCancellation", "ownerCancellation", "refund", "nothing"] as const;
export type Settlement = (typeof SETTLEMENTS)[number];

export const SETTLEMENT_LABELS: Record<Settlement, string> = {
  lateCancellation: "Late cancellation",
  ownerCancellation: "Owner's cancellation",
  refund: "Refund at the platform's cost",
  nothing: "No change",
};

const refundAmountSchema = enteredCents("The refund", { min: 1 });

export const settlementSchema = z
  .object({
    outcome: z.enum(SETTLEMENTS, "Choose an outcome."),
    amount: refundAmountSchema.nullish(),
    reason: reasonSchema,
    /** Marks the items returned at this time, or corrects the time of their return. */
    returnedAt: instantSchema.nullish(),
    lineIds: lineIdsSchema,
  })
  .refine(({ outcome, amount }) => outcome !== "refund" || amount != null, {
    path: ["amount"],
    error: "Enter the amount to refund.",
  });

export const adminRefundSchema = z.object({ amount: refundAmountSchema, reason: reasonSchema });

export const adminBookingSchema = z.object({
  booking: bookingSchema,
  /** What is left of the renter's charges. */
  refundable: centsSchema,
  movements: z.array(moneyEventSchema),
  /** What a settlement as each kind of cancellation would refund. Null unless a problem is open. */
  settlementRefunds: z.object({ lateCancellation: centsSchema, ownerCancellation: centsSchema }).nullable(),
});
export type AdminBooking = z.infer<typeof adminBookingSchema>;

export const adminBookingRoutes = {
  find: defineRoute({
    method: "GET",
    path: "/admin/bookings",
    topic: "bookings",
    summary: "Find bookings by the reference on their receipt",
    access: "admin",
    query: pageQuery.extend({ reference: requiredLine("The reference", 8) }),
    response: pageOf(bookingSchema),
  }),
  ofUser: defineRoute({
    method: "GET",
    path: "/admin/users/:id/bookings",
    topic: "bookings",
    summary: "List a user's bookings",
    access: "admin",
    params: idParams,
    query: pageQuery,
    response: pageOf(bookingSchema),
  }),
  read: defineRoute({
    method: "GET",
    path: "/admin/bookings/:id",
    topic: "bookings",
    summary: "Read any booking, with what can be refunded",
    access: "admin",
    params: idParams,
    response: adminBookingSchema,
  }),
  settle: defineRoute({
    method: "POST",
    path: "/admin/bookings/:id/settle",
    topic: "bookings",
    summary: "Settle a reported problem",
    access: "admin",
    movesMoney: true,
    params: idParams,
    body: settlementSchema,
    response: adminBookingSchema,
  }),
  refund: defineRoute({
    method: "POST",
    path: "/admin/bookings/:id/refund",
    topic: "bookings",
    summary: "Refund the renter at the platform's cost",
    access: "admin",
    movesMoney: true,
    params: idParams,
    body: adminRefundSchema,
    response: adminBookingSchema,
  }),
};
