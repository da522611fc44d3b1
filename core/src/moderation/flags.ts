import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema, requiredText } from "../api/index.ts";

export const FLAG_LABELS = {
  dispute: "Dispute",
  charge: "Disputed extra charge",
  report: "Report",
  fraud: "Possible fraud",
  deposit: "Deposit not held",
  debt: "Unpaid charge",
  payment: "Payment problem",
} as const;
export type FlagKind = keyof typeof FLAG_LABELS;

const MAX_REASON_LENGTH = 1000;

/** Why an admin acted, or why a user reports something. */
export const reasonSchema = requiredText("A reason", MAX_REASON_LENGTH);

/** What a flag or an admin's action is about. */
const subjectsSchema = z.object({
  user: personSchema.nullable(),
  bookingId: idSchema.nullable(),
  saleId: idSchema.nullable(),
  listingId: idSchema.nullable(),
});

export const flagSchema = subjectsSchema.extend({
  id: idSchema,
  kind: z.enum(Object.keys(FLAG_LABELS) as FlagKind[]),
  reason: z.string(),
  reporter: personSchema.nullable(),
  /** The two sides of a disputed booking or sale. The payer is its renter or its buyer. */
  payer: personSchema.nullable(),
  owner: personSchema.nullable(),
  /** Those of a reported message. */
  photos: z.array(z.string()),
  /** The review that was reported. */
  reviewId: idSchema.nullable(),
  status: z.enum(["open", "closed"]),
  resolution: z.string().nullable(),
  createdAt: instantSchema,
});
export type Flag = z.infer<typeof flagSchema>;

/** Money waits for a dispute, so only settling its booking or sale closes it. */
export const needsSettling = (flag: Pick<Flag, "kind" | "bookingId" | "saleId">): boolean =>
  (flag.kind === "dispute" || flag.kind === "charge") && (flag.bookingId ?? flag.saleId) !== null;

export const adminActionSchema = subjectsSchema.extend({
  id: idSchema,
  admin: personSchema,
  action: z.string(),
  reason: z.string(),
  createdAt: instantSchema,
});
export type AdminAction = z.infer<typeof adminActionSchema>;
