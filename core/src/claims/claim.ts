import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema } from "../api/index.ts";
import { claimSummarySchema, sideSchema } from "../bookings/index.ts";
import { type Cents, centsSchema } from "../money/index.ts";

/** The most that the protection plan covers for one booking: $10,000. */
export const MAX_CLAIM: Cents = 1_000_000;

export const claimSchema = claimSummarySchema.extend({
  bookingId: idSchema,
  /** The booking's items. */
  title: z.string(),
  owner: personSchema,
  renter: personSchema,
  /** The viewer's side. Null for support staff. */
  side: sideSchema.nullable(),
  description: z.string(),
  photos: z.array(z.string()),
  /** The renter's side of it. */
  answer: z.string().nullable(),
  answerPhotos: z.array(z.string()),
  decision: z
    .object({
      /** Zero where it was denied. */
      amount: centsSchema,
      /** Null until the deposit's capture has been answered. */
      fromDeposit: centsSchema.nullable(),
      fromPlan: centsSchema.nullable(),
      reason: z.string(),
      at: instantSchema,
    })
    .nullable(),
  createdAt: instantSchema,
});
export type Claim = z.infer<typeof claimSchema>;

/** The deposit pays first, and the protection plan pays the rest. */
export function shareClaim(amount: Cents, depositHeld: Cents): { fromDeposit: Cents; fromPlan: Cents } {
  const fromDeposit = Math.min(amount, depositHeld);
  return { fromDeposit, fromPlan: amount - fromDeposit };
}
