import { z } from "zod";

import { idSchema, instantSchema } from "../api/index.ts";
import { subjectSchema } from "../ledger/index.ts";
import { centsSchema } from "../money/index.ts";

export const EARNING_LABELS = {
  rental: "Rental",
  cancellation: "Late cancellation",
  claim: "Claim",
  extra: "Extra charge",
  sale: "Sale",
} as const;
export type EarningReason = keyof typeof EARNING_LABELS;

export const payoutSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  bookingId: idSchema.nullable(),
  saleId: idSchema.nullable(),
  title: z.string(),
  reason: z.enum(Object.keys(EARNING_LABELS) as EarningReason[]),
  amount: centsSchema,
  status: z.enum(["pending", "paid", "failed"]),
  /** Why it failed, or why it has not been sent yet. */
  note: z.string().nullable(),
  expectedAt: instantSchema.nullable(),
  paidAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutAccountSchema = z.object({
  status: z.enum(["missing", "ready", "failed"]),
  label: z.string().nullable(),
  failure: z.string().nullable(),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

/** What an owner will earn from a booking or a sale that is not over yet. */
export const upcomingEarningSchema = z.object({
  subject: subjectSchema,
  title: z.string(),
  amount: centsSchema,
  expectedAt: instantSchema.nullable(),
  heldBecause: z.string().nullable(),
});
export type UpcomingEarning = z.infer<typeof upcomingEarningSchema>;

export const payoutSummarySchema = z.object({
  account: payoutAccountSchema,
  /** Earned, and not yet sent to the bank. */
  balance: centsSchema,
  /** Sent, and not yet arrived. */
  inTransit: centsSchema,
  paid: centsSchema,
  /** All of them, however many. */
  upcoming: z.array(upcomingEarningSchema),
  upcomingTotal: centsSchema,
  /** The last six months, oldest first, as `2027-06`. */
  months: z.array(z.object({ month: z.string(), earned: centsSchema })),
  /** The years that have a statement, newest first. */
  statementYears: z.array(z.int()),
});
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;
