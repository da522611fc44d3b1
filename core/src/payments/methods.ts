import { z } from "zod";

import { idSchema, requiredLine } from "../api/index.ts";

export const MAX_PAYMENT_METHODS = 50;

export const methodKindSchema = z.enum(["card", "bank"]);
export type MethodKind = z.infer<typeof methodKindSchema>;

export const paymentMethodSchema = z.object({
  id: idSchema,
  kind: methodKindSchema,
  label: z.string(),
  isDefault: z.boolean(),
  /** A bank account that is still being verified, and can't pay yet. */
  isWaiting: z.boolean(),
  /** Whether the bank declined the latest payment with it, or took it back. Given in lists. */
  wasDeclined: z.boolean().optional(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** What the provider's sheet gives in place of a card or account number. */
export const providerTokenBody = z.object({ token: requiredLine("A card or bank account", 200) });

export const entryPurposeSchema = z.enum(["payment", "payout"]);
export type EntryPurpose = z.infer<typeof entryPurposeSchema>;

/** The local provider's sheet offers these, and takes nothing else. */
export const TEST_TOKENS = [
  "card_ok",
  "bank_ok",
  "card_declined",
  "card_timeout",
  "card_capture_fails",
  "bank_returned",
  "bank_closed",
  "bank_unverified",
  "bank_balance_short",
  "card_disputed",
  "card_dispute_won",
] as const;
export type TestToken = (typeof TEST_TOKENS)[number];
