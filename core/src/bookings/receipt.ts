import { z } from "zod";

import { defineRoute, doneSchema, idParams, typedText } from "../api/index.ts";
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
  /** Whom the renter's receipt is made out to, such as an employer. */
  billTo: z.string().nullable(),
  /** The payment provider moves no real money. */
  testMode: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const MAX_BILL_TO_LINES = 6;

export const billToSchema = z.object({
  billTo: typedText("Bill to", 300).refine(
    (text) => text.split("\n").length <= MAX_BILL_TO_LINES,
    `Use at most ${MAX_BILL_TO_LINES} lines.`,
  ),
});

const ofBooking = { topic: "bookings", params: idParams } as const;

export const receiptRoutes = {
  read: defineRoute({
    ...ofBooking,
    method: "GET",
    path: "/bookings/:id/receipt",
    summary: "Read your side's itemized receipt and money timeline",
    response: receiptSchema,
  }),
  print: defineRoute({
    ...ofBooking,
    method: "GET",
    path: "/bookings/:id/receipt.pdf",
    summary: "Download your side's receipt as a PDF",
    produces: "application/pdf",
    response: z.string(),
  }),
  setBillTo: defineRoute({
    ...ofBooking,
    method: "PUT",
    path: "/bookings/:id/receipt/bill-to",
    summary: "As the renter, have the receipt made out to someone else. Empty text removes it",
    body: billToSchema,
    response: doneSchema,
  }),
};
