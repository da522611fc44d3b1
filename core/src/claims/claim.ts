import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema } from "../api/index.ts";
import { claimSummarySchema, sideSchema } from "../bookings/index.ts";
import { type Cents, centsSchema } from "../money/index.ts";

/** The most that the protection plan covers for all of one booking's claims: $10,000. */
export const MAX_CLAIM: Cents = 1_000_000;

/** What the owner asked for, and the renter's side of it. */
const versionSchema = z.object({
  amount: centsSchema,
  description: z.string(),
  photos: z.array(z.string()),
  answer: z.string().nullable(),
  answerPhotos: z.array(z.string()),
});

export const claimSchema = claimSummarySchema.extend({
  ...versionSchema.shape,
  bookingId: idSchema,
  /** The lines that it is for. Empty where the owner named none. */
  lineIds: z.array(idSchema),
  /** Its items, or else the booking's. */
  title: z.string(),
  owner: personSchema,
  renter: personSchema,
  /** The viewer's side. Null for support staff. */
  side: sideSchema.nullable(),
  /** Each version that the renter answered before the owner changed it, oldest first. */
  earlier: z.array(versionSchema.extend({ replacedAt: instantSchema })),
  decision: z
    .object({
      /** `renter`: they accepted it, so support decided nothing. */
      by: z.enum(["admin", "renter"]),
      /** Zero where it was denied. */
      amount: centsSchema,
      /** Null until the deposit's capture has been answered. */
      fromDeposit: centsSchema.nullable(),
      fromPlan: centsSchema.nullable(),
      /** What the renter was charged besides the deposit, for a claim that they accepted. */
      charged: centsSchema,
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
