import { z } from "zod";

import { centsSchema } from "../money/index.ts";
import { moneyEventSchema } from "../payments/index.ts";
import { sideSchema } from "./booking.ts";

export const receiptSchema = z.object({
  side: sideSchema,
  /** Itemised, and adding up to `total`. What was given back is negative. */
  items: z.array(z.object({ key: z.string(), label: z.string(), amount: centsSchema })),
  /** Such as "You paid", "On hold", "You earned" or "You will earn". */
  totalLabel: z.string(),
  total: centsSchema,
  /** Each hold, charge, refund and payout that concerns this side. */
  movements: z.array(moneyEventSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;
