import { z } from "zod";

import {
  defineRoute,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  requiredText,
  typedText,
} from "../api/index.ts";
import { photoUrlSchema } from "../media/index.ts";
import { enteredCents } from "../money/index.ts";
import { totalsSchema } from "../pricing/index.ts";
import { dateOrWallTimeSchema } from "../time/index.ts";
import { bookingSchema, extensionSchema } from "./booking.ts";
import { MAX_CONDITION_PHOTOS, MAX_NAMED_LINES, MAX_NOTE_LENGTH } from "./terms.ts";

/** `requests` are those waiting for the viewer as owner. The viewer's own requests are `upcoming`. */
export const SEGMENTS = ["upcoming", "active", "past", "requests"] as const;
export type Segment = (typeof SEGMENTS)[number];

/** An amount that the app showed, sent back so that the server can refuse if it has changed. */
export const shownCents = (label: string) => enteredCents(label, { max: Number.MAX_SAFE_INTEGER });

export const evidencePhotosSchema = z
  .array(photoUrlSchema, "Photos must be a list.")
  .max(MAX_CONDITION_PHOTOS, `Add at most ${MAX_CONDITION_PHOTOS} photos.`);

/** Left out, every line that the action applies to. */
export const lineIdsSchema = z.array(idSchema).min(1, "Choose at least one item.").max(MAX_NAMED_LINES).optional();

const noteSchema = typedText("The note", MAX_NOTE_LENGTH).optional();

export const conditionReportSchema = z.object({
  lineIds: lineIdsSchema,
  photos: evidencePhotosSchema.default([]),
  note: noteSchema,
});

export const returnSchema = conditionReportSchema.extend({
  /** When the items came back. Left out, now. */
  returnedAt: instantSchema.nullish(),
});

/** What the owner asks for the late time, before fees. Left out, all of it. Zero waives it. */
const lateSubtotalSchema = enteredCents("The amount", { max: Number.MAX_SAFE_INTEGER });

export const problemReportSchema = z.object({
  /** The owner says that what the renter reported returned isn't back, so late time counts again. */
  notBack: z.boolean().default(false),
  description: requiredText("What happened", MAX_NOTE_LENGTH),
  photos: evidencePhotosSchema.default([]),
});

/** Without `lineId`, it takes the lines that end last. */
const extensionRequestSchema = z.object({ newEnd: dateOrWallTimeSchema, lineId: idSchema.optional() });

const action = <const Name extends string, Body extends z.ZodType>(name: Name, summary: string, body: Body) =>
  defineRoute({
    method: "POST",
    path: `/bookings/:id/${name}`,
    topic: "bookings",
    summary,
    movesMoney: true,
    params: idParams,
    body,
    response: bookingSchema,
  });

const nothing = z.object({});
const methodChoice = z.object({ paymentMethodId: idSchema });

export const bookingRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/bookings",
    topic: "bookings",
    summary: "List your bookings as renter and as owner: an open segment soonest first, otherwise newest first",
    query: pageQuery.extend({ segment: z.enum(SEGMENTS).optional() }),
    response: pageOf(bookingSchema),
  }),
  read: defineRoute({
    method: "GET",
    path: "/bookings/:id",
    topic: "bookings",
    summary: "Read a booking, with what you may do next",
    params: idParams,
    response: bookingSchema,
  }),
  rivals: defineRoute({
    method: "GET",
    path: "/bookings/:id/rivals",
    topic: "bookings",
    summary: "For its owner, the other requests and changes that approving this booking, or its change, would end",
    params: idParams,
    response: z.object({
      count: z.int(),
      /** The oldest few. */
      rivals: z.array(bookingSchema),
      /** The same for the bookings whose waiting change or extension could then not be accepted. */
      changeCount: z.int(),
      changes: z.array(bookingSchema),
    }),
  }),

  approve: action("approve", "Approve a request, which charges the renter", nothing),
  decline: action("decline", "Decline a request", z.object({ note: noteSchema })),
  cancel: action(
    "cancel",
    "Withdraw a request or cancel a booking",
    z.object({ expectedRefund: shownCents("The expected refund").optional(), note: noteSchema }),
  ),
  changeMethod: action("payment-method", "Give another method after a failed payment", methodChoice),
  changeDepositCard: action("deposit-card", "Give another card after a declined deposit", methodChoice),
  waiveDeposit: action("waive-deposit", "Go ahead without a declined deposit", nothing),
  handover: action("handover", "Mark items handed over", conditionReportSchema),
  return: action("return", "Mark items returned", returnSchema),
  reportReturned: action("report-returned", "Say, as the renter, that items are back", conditionReportSchema),
  dropLine: action(
    "drop-line",
    "Drop and refund an item that was never collected",
    z.object({ lineId: idSchema, expectedRefund: shownCents("The expected refund").optional() }),
  ),
  billLateTime: action(
    "bill-late-time",
    "Charge the renter for overdue time, or for less. A declined charge becomes the renter's debt",
    z.object({ subtotal: lateSubtotalSchema.optional(), expectedAmount: shownCents("The expected amount").optional() }),
  ),
  reportProblem: action("problem", "Ask support to step in, which holds the payout", problemReportSchema),

  priceLateTime: defineRoute({
    method: "GET",
    path: "/bookings/:id/late-time-price",
    topic: "bookings",
    summary: "Price the late time, or a lower amount for it, with its fees",
    params: idParams,
    query: z.object({
      subtotal: z.coerce.number("The amount must be whole cents.").pipe(lateSubtotalSchema).optional(),
    }),
    response: totalsSchema,
  }),
  priceExtension: defineRoute({
    method: "GET",
    path: "/bookings/:id/extension-price",
    topic: "bookings",
    summary: "Price an extension. Dates that are taken give a 422",
    params: idParams,
    query: extensionRequestSchema,
    response: totalsSchema,
  }),
  extend: defineRoute({
    method: "POST",
    path: "/bookings/:id/extensions",
    topic: "bookings",
    summary: "Ask to keep items for longer",
    movesMoney: true,
    params: idParams,
    body: extensionRequestSchema.extend({
      expectedAmount: shownCents("The expected amount").optional(),
      /** Left out, the method that paid for the booking. */
      paymentMethodId: idSchema.optional(),
    }),
    response: extensionSchema,
  }),
  approveExtension: defineRoute({
    method: "POST",
    path: "/extensions/:id/approve",
    topic: "bookings",
    summary: "Approve an extension, which charges the renter",
    movesMoney: true,
    params: idParams,
    response: extensionSchema,
  }),
  declineExtension: defineRoute({
    method: "POST",
    path: "/extensions/:id/decline",
    topic: "bookings",
    summary: "Decline an extension",
    movesMoney: true,
    params: idParams,
    response: extensionSchema,
  }),
};
