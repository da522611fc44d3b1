import { z } from "zod";

import { defineRoute, idParams, idSchema, requiredText } from "../api/index.ts";
import { reasonSchema } from "../moderation/index.ts";
import { enteredCents } from "../money/index.ts";
import { MAX_EXTRA_CHARGES, extraChargeSchema } from "./extra-charges.ts";
import { evidencePhotosSchema } from "./routes.ts";
import { MAX_NOTE_LENGTH } from "./terms.ts";

export const newChargeSchema = z.object({
  amount: enteredCents("The amount", { min: 1, max: MAX_EXTRA_CHARGES }),
  note: requiredText("What it is for", MAX_NOTE_LENGTH),
  photos: evidencePhotosSchema.default([]),
});

export const chargeObjectionSchema = z.object({ note: requiredText("Your reason", MAX_NOTE_LENGTH) });

export const chargeRulingSchema = z.object({
  /** Zero allows none of it. */
  amount: enteredCents("The amount", { max: MAX_EXTRA_CHARGES }),
  reason: reasonSchema,
});

const onCharge = {
  method: "POST",
  topic: "bookings",
  movesMoney: true,
  params: idParams,
  response: extraChargeSchema,
} as const;

export const chargeRoutes = {
  add: defineRoute({
    ...onCharge,
    path: "/bookings/:id/charges",
    summary: "As the owner, ask the renter to pay for fuel, cleaning or the like",
    body: newChargeSchema,
  }),
  accept: defineRoute({
    ...onCharge,
    path: "/charges/:id/accept",
    summary: "Accept and pay an extra charge. If the payment is refused, its status is `owed` and it is a debt",
    body: z.object({ /** Left out, the method that paid for the booking. */ paymentMethodId: idSchema.optional() }),
  }),
  dispute: defineRoute({
    ...onCharge,
    path: "/charges/:id/dispute",
    summary: "Dispute an extra charge, which sends it to support",
    body: chargeObjectionSchema,
  }),
  withdraw: defineRoute({
    ...onCharge,
    path: "/charges/:id/withdraw",
    summary: "Withdraw an extra charge that is still open",
  }),
  decide: defineRoute({
    ...onCharge,
    path: "/admin/charges/:id/decide",
    access: "admin",
    summary: "Allow all, part or none of a disputed or unanswered extra charge",
    body: chargeRulingSchema,
  }),
};
