import { z } from "zod";

import { idSchema, instantSchema } from "../api/index.ts";
import { subjectSchema } from "../ledger/index.ts";
import { centsSchema } from "../money/index.ts";

export const MONEY_STATE_LABELS = {
  confirming: "Confirming",
  held: "On hold",
  captured: "Became a charge",
  released: "Released",
  on_its_way: "On its way",
  done: "Done",
  offset: "Taken off what was owed",
  declined: "Declined",
  returned: "Came back",
  disputed: "Disputed",
  needs_destination: "Choose where it goes",
} as const;
export type MoneyState = keyof typeof MONEY_STATE_LABELS;

/** One hold, charge, refund, earning or payout, as a person reads it. */
export const moneyEventSchema = z.object({
  id: idSchema,
  kind: z.enum(["hold", "charge", "refund", "earning", "payout"]),
  /** "Deposit hold". */
  label: z.string(),
  /** What was rented or bought. */
  title: z.string(),
  /** The card, or why it was declined or refunded. */
  detail: z.string().nullable(),
  amount: centsSchema,
  state: z.enum(Object.keys(MONEY_STATE_LABELS) as MoneyState[]),
  /** Null where the order was never placed. */
  subject: subjectSchema.nullable(),
  at: instantSchema,
});
export type MoneyEvent = z.infer<typeof moneyEventSchema>;

/** A refund that can't go back the way it came, and waits for the payer to say where to send it. */
export const waitingRefundSchema = z.object({ id: idSchema, title: z.string(), amount: centsSchema });
export type WaitingRefund = z.infer<typeof waitingRefundSchema>;

/** A charge that the payer's bank declined, took back or disputes. */
export const debtSchema = z.object({
  id: idSchema,
  title: z.string(),
  reason: z.string(),
  outstanding: centsSchema,
  createdAt: instantSchema,
});
export type Debt = z.infer<typeof debtSchema>;
