import { z } from "zod";

import { idSchema, instantSchema } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";
import { totalsSchema } from "../pricing/index.ts";

/** Where one of a booking's lines would move to. */
const lineMoveSchema = z.object({
  lineId: idSchema,
  /** Differs from the line's where the owner offers another item in its place. */
  listingId: idSchema,
  title: z.string(),
  start: z.string(),
  end: z.string(),
  /** The pickup and the return on the listing's wall clock. */
  pickupTime: z.string(),
  dueTime: z.string(),
});
export type LineMove = z.infer<typeof lineMoveSchema>;

/** What accepting a change now would do. */
export const changeEffectSchema = z.object({
  moves: z.array(lineMoveSchema),
  /** What the renter is charged, fees and tax included. It is negative for a refund. */
  amount: centsSchema,
  /** What each part of the bill moves by. */
  difference: totalsSchema,
  /** Null where free cancellation would be over. */
  freeCancellationUntil: instantSchema.nullable(),
  deposit: centsSchema,
});
export type ChangeEffect = z.infer<typeof changeEffectSchema>;

export const changeSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  /** Who proposed it. The other side answers. */
  by: z.enum(["renter", "owner"]),
  /** The renter asks only for a later end. It is also listed among the booking's `extensions`. */
  isExtension: z.boolean(),
  moves: z.array(lineMoveSchema),
  /** What the renter is charged, fees and tax included. It is negative for a refund. */
  amount: centsSchema,
  /** `confirming`: accepted, and the provider has not answered. */
  status: z.enum(["requested", "confirming", "approved", "declined", "withdrawn", "expired"]),
  /** Why the last charge for it was refused. */
  paymentProblem: z.string().nullable(),
  expiresAt: instantSchema,
});
export type Change = z.infer<typeof changeSchema>;

/** How many changes can be proposed for one booking. */
export const MAX_CHANGES = 200;
