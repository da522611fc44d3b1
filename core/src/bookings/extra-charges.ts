import { z } from "zod";

import { idSchema, instantSchema } from "../api/index.ts";
import { type Cents, centsSchema } from "../money/index.ts";
import { sumOf } from "../pricing/index.ts";
import { HOUR_MS } from "../time/index.ts";

/** What one booking's extra charges may come to: $1,000. */
export const MAX_EXTRA_CHARGES: Cents = 100_000;
/** How many can be sent for one booking, withdrawn ones included. */
export const MAX_EXTRA_CHARGE_COUNT = 50;
/** After this long with no answer, a charge goes to support. */
export const CHARGE_ANSWER_MS = 48 * HOUR_MS;

export const CHARGE_STATUS_LABELS = {
  requested: "Waiting for the renter",
  disputed: "With support",
  confirming: "Confirming",
  paid: "Paid",
  owed: "Unpaid",
  denied: "Not allowed",
  withdrawn: "Withdrawn",
} as const;
export type ChargeStatus = keyof typeof CHARGE_STATUS_LABELS;

/** For fuel, cleaning, distance and the like. It carries no fees and no tax. */
export const extraChargeSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  /** What the owner asked for. */
  askedAmount: centsSchema,
  /** The same, unless support allowed less or the owner withdrew it. */
  amount: centsSchema,
  note: z.string(),
  photos: z.array(z.string()),
  /** `disputed` also covers one that went unanswered. `owed`: its payment was refused, so it is a debt. */
  status: z.enum(Object.keys(CHARGE_STATUS_LABELS) as ChargeStatus[]),
  /** Why the renter disputes it. */
  objection: z.string().nullable(),
  /** Support's reason for its decision. */
  ruling: z.string().nullable(),
  answerBy: instantSchema,
});
export type ExtraCharge = z.infer<typeof extraChargeSchema>;

export const isUndecidedCharge = ({ status }: Pick<ExtraCharge, "status">): boolean =>
  status === "requested" || status === "disputed";

/** What the owner can still ask for. */
export const roomForCharges = (charges: Pick<ExtraCharge, "amount">[]): Cents =>
  MAX_EXTRA_CHARGES - sumOf(charges, "amount");
