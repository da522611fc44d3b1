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
  /** Whether the bank declined the latest payment with it, or took it back. Given in lists. */
  wasDeclined: z.boolean().optional(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** What the provider's sheet gives in place of a card or account number. */
export const providerTokenBody = z.object({ token: requiredLine("A card or bank account", 200) });

/** The local provider's sheet offers these, and takes nothing else. */
export const TEST_TOKENS = [
  "card_ok",
  "bank_ok",
  "card_declined",
  "card_timeout",
  "card_capture_fails",
  "bank_returned",
  "bank_closed",
] as const;
export type TestToken = (typeof TEST_TOKENS)[number];
