import { z } from "zod";

import { defineRoute, idParams, requiredText } from "../api/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { totalsSchema } from "../pricing/index.ts";
import { bookingSchema } from "./booking.ts";
import { shownCents } from "./routes.ts";
import { MAX_NOTE_LENGTH } from "./terms.ts";

const amountOff = enteredCents("The amount", { min: 1 });

export const discountSchema = z.object({ amount: amountOff, reason: requiredText("A reason", MAX_NOTE_LENGTH) });

const discountEffectSchema = z.object({
  /** What each part of the bill moves by. */
  difference: totalsSchema,
  /** What the renter gets back. Send it back as `expectedRefund`. */
  refund: centsSchema,
  /** What the owner is then paid. */
  ownerShare: centsSchema,
});
export type DiscountEffect = z.infer<typeof discountEffectSchema>;

export const discountRoutes = {
  price: defineRoute({
    method: "GET",
    path: "/bookings/:id/discount-price",
    topic: "bookings",
    summary: "For its owner, what taking an amount off a booking would refund",
    params: idParams,
    query: z.object({ amount: z.coerce.number<number>("The amount must be a number of cents.").pipe(amountOff) }),
    response: discountEffectSchema,
  }),
  give: defineRoute({
    method: "POST",
    path: "/bookings/:id/discounts",
    topic: "bookings",
    summary: "As the owner, take an amount off the subtotal. The renter gets it back with its fees and tax",
    movesMoney: true,
    params: idParams,
    body: discountSchema.extend({ expectedRefund: shownCents("The expected refund").optional() }),
    response: bookingSchema,
  }),
};
