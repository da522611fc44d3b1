import { z } from "zod";

import { instantSchema } from "../api/index.ts";
import { ledgerAccountSchema, subjectSchema } from "../ledger/index.ts";
import { centsSchema } from "../money/index.ts";

export const MAX_DIFFERENCES = 200;

export const differenceSchema = z.object({
  /** The idempotency key that both sides know the operation by, or "cash" for the balance. */
  key: z.string(),
  subject: subjectSchema.nullable(),
  ours: z.string(),
  theirs: z.string(),
});
export type Difference = z.infer<typeof differenceSchema>;

export const reconciliationSchema = z.object({
  /** Empty when the books agree. At most `MAX_DIFFERENCES` are listed. */
  differences: z.array(differenceSchema),
  compared: z.int(),
  /** Recent attempts with no answer yet, which are left out of the comparison. */
  inFlight: z.int(),
  ledgerCash: centsSchema,
  providerCash: centsSchema,
  balances: z.array(z.object({ account: ledgerAccountSchema, balance: centsSchema })),
  checkedAt: instantSchema,
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;
