import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema, requiredText, typedText } from "../api/index.ts";
import { centsSchema, enteredCents } from "../money/index.ts";
import { totalsSchema } from "../pricing/index.ts";
import { checkSpan, spanFields } from "../time/index.ts";

/** How long an owner has to answer a request, and then how long the renter has to accept the answer. */
export const QUOTE_DAYS = 7;
const MAX_QUOTE_TEXT = 2000;
export const MAX_QUOTE_LINES = 20;
export const MAX_OPEN_REQUESTS_PER_OWNER = 3;

export const quoteRequestSchema = z
  .object({
    ownerId: idSchema,
    request: requiredText("A description", MAX_QUOTE_TEXT),
    start: spanFields.start.optional(),
    end: spanFields.end.optional(),
  })
  .superRefine(checkSpan);
export type QuoteRequest = z.output<typeof quoteRequestSchema>;

/** `price` stands in for the line's whole subtotal. */
const offeredLineSchema = z
  .object({ listingId: idSchema, ...spanFields, price: enteredCents("The price", { min: 100 }) })
  .superRefine(checkSpan);
export type OfferedLine = z.output<typeof offeredLineSchema>;

export const quoteOfferSchema = z.object({
  lines: z
    .array(offeredLineSchema, "Add at least one item.")
    .min(1, "Add at least one item.")
    .max(MAX_QUOTE_LINES, `A quote holds at most ${MAX_QUOTE_LINES} items.`),
  note: typedText("The note", MAX_QUOTE_TEXT).default(""),
});
export type QuoteOffer = z.output<typeof quoteOfferSchema>;

const quoteStatusSchema = z.enum(["requested", "sent", "accepted", "declined", "expired"]);
export type QuoteStatus = z.infer<typeof quoteStatusSchema>;

export const isOpenQuote = (status: QuoteStatus): boolean => status === "requested" || status === "sent";

export const quoteSummarySchema = z.object({
  id: idSchema,
  renterId: idSchema,
  ownerId: idSchema,
  /** The one who isn't the viewer. */
  other: personSchema,
  request: z.string(),
  /** The dates that the renter has in mind, if they gave any. */
  start: z.string().nullable(),
  end: z.string().nullable(),
  status: quoteStatusSchema,
  /** The lines' prices, before fees. */
  total: centsSchema,
  expiresAt: instantSchema,
  createdAt: instantSchema,
});
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;

export const quoteSchema = quoteSummarySchema.extend({
  lines: z.array(
    z.object({
      listingId: idSchema,
      title: z.string(),
      start: z.string(),
      end: z.string(),
      price: centsSchema,
      /** While the quote is open: why this line could not be booked now. */
      problem: z.string().nullable(),
    }),
  ),
  note: z.string(),
  /** What the renter would pay, without delivery. */
  bill: totalsSchema,
  /** For the renter: the project that accepting it filled, unless that has been deleted. */
  projectId: idSchema.nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;
