import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema } from "../api/index.ts";
import { unitTroubleSchema } from "../calendar/index.ts";
import { centsSchema } from "../money/index.ts";
import { tariffSchema, totalsSchema } from "../pricing/index.ts";
import { changeEffectSchema, changeSchema } from "./changes.ts";
import { extraChargeSchema } from "./extra-charges.ts";

export const BOOKING_STATUSES = [
  "requested",
  "approved",
  "active",
  "returned",
  "completed",
  "expired",
  "declined",
  "cancelled",
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];
export const OPEN_BOOKING_STATUSES = ["requested", "approved", "active", "returned"] as const;

export const STATUS_LABELS: Record<BookingStatus, string> = {
  requested: "Requested",
  approved: "Approved",
  active: "Active",
  returned: "Returned",
  completed: "Completed",
  expired: "Expired",
  declined: "Declined",
  cancelled: "Cancelled",
};

export const STATUS_SENTENCES: Record<BookingStatus, string> = {
  requested: "This booking hasn't been approved yet.",
  approved: "This booking is approved and hasn't been handed over.",
  active: "This rental is under way.",
  returned: "This rental has been returned.",
  completed: "This booking is complete.",
  expired: "This request has expired.",
  declined: "This request was declined.",
  cancelled: "This booking was cancelled.",
};

export const sideSchema = z.enum(["renter", "owner"]);
export type Side = z.infer<typeof sideSchema>;

/** The actions that a booking offers to its renter and owner, the most pressing first. */
export const BOOKING_ACTIONS = [
  "approve",
  "decline",
  "changeMethod",
  "changeDepositCard",
  "waiveDeposit",
  "handover",
  "return",
  "reportReturned",
  "approveExtension",
  "declineExtension",
  "acceptChange",
  "declineChange",
  "withdrawChange",
  "extend",
  "change",
  "billLateTime",
  "reportLost",
  "fileClaim",
  "review",
  "dropLine",
  "discount",
  "addCharge",
  "cancel",
  "reportProblem",
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

/** `confirming`: the owner approved and the provider has not answered. `failed`: the renter must give another method. */
const paymentStateSchema = z.enum(["held", "confirming", "failed", "paid", "released"]);
export type PaymentState = z.infer<typeof paymentStateSchema>;

/** `declined`: no hold could be placed, or renewed. */
const depositStateSchema = z.enum([
  "none",
  "scheduled",
  "placing",
  "held",
  "declined",
  "waived",
  "captured",
  "released",
]);
export type DepositState = z.infer<typeof depositStateSchema>;

/** `reported`: the renter says that it is back, and the owner has not yet agreed. */
const lineStatusSchema = z.enum(["waiting", "out", "reported", "returned", "lost", "dropped"]);
export type LineStatus = z.infer<typeof lineStatusSchema>;

const bookingLineSchema = tariffSchema.extend({
  id: idSchema,
  listingId: idSchema,
  title: z.string(),
  photo: z.string().nullable(),
  status: lineStatusSchema,
  start: z.string(),
  end: z.string(),
  timeZone: z.string(),
  pickupAt: instantSchema,
  dueAt: instantSchema,
  /** The same two moments on the listing's wall clock. */
  pickupTime: z.string(),
  dueTime: z.string(),
  subtotal: centsSchema,
  deposit: centsSchema,
  deliveryFee: centsSchema,
  deliveryLabel: z.string().nullable(),
  deliveryAddress: z.string().nullable(),
  taxPercent: z.number(),
  /** For the owner, and for the renter from approval until the booking ends. */
  pickup: z.object({ address: z.string(), lat: z.number(), lng: z.number(), instructions: z.string() }).nullable(),
  /** The owner's terms as the renter accepted them. Empty if there were none. */
  rentalTerms: z.string(),
  tracked: z.boolean(),
  handedOverAt: instantSchema.nullable(),
  /** When its late time stopped counting. */
  backAt: instantSchema.nullable(),
  /** For the owner, once it is approved: its unit. The name is null for a listing of one item. */
  unitId: idSchema.nullish(),
  unitName: z.string().nullish(),
  unitTrouble: unitTroubleSchema.optional(),
  /** For the owner: the earlier rental that still has this item, and must be marked returned before the handover. */
  heldBy: z
    .object({
      lineId: idSchema,
      /** One of these two is set, the second for a rental that was made elsewhere. */
      bookingId: idSchema.nullable(),
      outsideId: idSchema.nullable(),
      name: z.string().nullable(),
      start: z.string(),
      end: z.string(),
    })
    .nullable(),
  /** Back or lost, and not yet claimed for. */
  claimable: z.boolean(),
  /** Its time ran out before it was handed over. */
  missed: z.boolean(),
  overdue: z.boolean(),
  /** Overdue for long enough to be reported lost. */
  mayBeLost: z.boolean(),
  /** Still with an earlier renter, who is late or has lost it. */
  lateElsewhere: z.boolean(),
  /** What dropping this line now would refund, fees included. Null where it can't be dropped. */
  dropRefund: centsSchema.nullable(),
});
export type BookingLine = z.infer<typeof bookingLineSchema>;

const BOOKING_EVENTS = [
  "requested",
  "paymentFailed",
  "methodChanged",
  "approved",
  "declined",
  "expired",
  "cancelled",
  "depositHeld",
  "depositDeclined",
  "depositWaived",
  "handedOver",
  "lineDropped",
  "discounted",
  "extensionRequested",
  "extensionApproved",
  "extensionDeclined",
  "changeProposed",
  "changeAccepted",
  "changeDeclined",
  "chargeSent",
  "chargeDisputed",
  "chargeEnded",
  "overdue",
  "lateTimeBilled",
  "returnReported",
  "returned",
  "lost",
  "problemReported",
  "problemSettled",
  "refunded",
  "claimFiled",
  "claimDecided",
  "completed",
] as const;

const bookingEventSchema = z.object({
  id: idSchema,
  kind: z.enum(BOOKING_EVENTS),
  /** Null where a deadline or the provider caused it. */
  by: z.enum(["renter", "owner", "admin"]).nullable(),
  /** A sentence that suits both sides. */
  text: z.string(),
  /** What the person wrote. */
  note: z.string().nullable(),
  photos: z.array(z.string()),
  at: instantSchema,
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

export const extensionSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  /** `late`: time that the owner billed. It is paid for, but the due time stays. */
  kind: z.enum(["asked", "late"]),
  lineIds: z.array(idSchema),
  newEnd: z.string(),
  /** Fees included. */
  amount: centsSchema,
  /** `confirming`: approved, and the provider has not answered. */
  status: z.enum(["requested", "confirming", "approved", "declined", "expired"]),
  /** Why the last charge for it was refused. */
  paymentProblem: z.string().nullable(),
  expiresAt: instantSchema,
});
export type Extension = z.infer<typeof extensionSchema>;

const claimStatusSchema = z.enum(["filed", "reviewing", "approved", "denied", "paid"]);
export type ClaimStatus = z.infer<typeof claimStatusSchema>;

export const claimSummarySchema = z.object({ id: idSchema, status: claimStatusSchema, amount: centsSchema });
export type ClaimSummary = z.infer<typeof claimSummarySchema>;

/** Each is null unless it lies ahead of the booking as it stands. */
const deadlinesSchema = z.object({
  answerBy: instantSchema.nullable(),
  freeCancellationUntil: instantSchema.nullable(),
  depositHoldAt: instantSchema.nullable(),
  returnStandsAt: instantSchema.nullable(),
  /** The booking completes then, unless a claim or a problem is open. */
  claimBy: instantSchema.nullable(),
});
export type Deadlines = z.infer<typeof deadlinesSchema>;

/** The amounts include approved extensions and billed late time, and leave out dropped lines. */
export const bookingSchema = totalsSchema.extend({
  id: idSchema,
  listingId: idSchema,
  renterId: idSchema,
  ownerId: idSchema,
  renter: personSchema,
  owner: personSchema,
  /** The viewer's side. Null for support staff. */
  side: sideSchema.nullable(),
  status: z.enum(BOOKING_STATUSES),
  start: z.string(),
  end: z.string(),
  deliveryLabel: z.string().nullable(),
  /** What the owner has taken off the lines' prices. `subtotal` is what is left. */
  discount: centsSchema,
  paymentIntentId: z.string(),
  paymentState: paymentStateSchema,
  /** The provider's reason for a failed payment. Only the renter sees it. */
  paymentProblem: z.string().nullable(),
  deposit: centsSchema,
  depositState: depositStateSchema,
  lines: z.array(bookingLineSchema),
  timeline: z.array(bookingEventSchema),
  extensions: z.array(extensionSchema),
  /** The open change, which may be an extension, with what accepting it now would do. */
  change: changeSchema.extend(changeEffectSchema.shape).nullable(),
  /** They are apart from the booking's own amounts. */
  charges: z.array(extraChargeSchema),
  /** The oldest open claim, or else the latest. */
  claim: claimSummarySchema.nullable(),
  claims: z.array(claimSummarySchema),
  /** How much more can be claimed on this booking. */
  coverLeft: centsSchema,
  /** What claims have taken from the deposit. */
  depositTaken: centsSchema,
  /** Support refunded it as a cancellation after the handover. It carries on until the items are back. */
  cancelledBySupport: z.boolean(),
  overdue: z.boolean(),
  /** A reported problem is waiting for support. */
  disputed: z.boolean(),
  /** Whether the viewer has reviewed it. */
  reviewed: z.boolean(),
  deadlines: deadlinesSchema,
  /** What the viewer may do now, the most pressing first. */
  actions: z.array(z.enum(BOOKING_ACTIONS)),
  /** Why an action is closed to the viewer, where the status alone doesn't explain it. */
  refusals: z.partialRecord(z.enum(BOOKING_ACTIONS), z.string()).optional(),
  /** What the viewer's cancelling now would do. Send `refund` back as `expectedRefund`. */
  cancellation: z
    .object({
      refund: centsSchema,
      /** What support has already given back. */
      refundedBefore: centsSchema,
      ownerShare: centsSchema,
      /** The sales tax on what is not refunded. */
      tax: centsSchema,
      late: z.boolean(),
      explanation: z.string(),
    })
    .nullable(),
  /** Late time that has been neither billed nor waived, with its dates and its price. */
  lateTime: totalsSchema
    .extend({
      lines: z.array(bookingLineSchema.pick({ id: true, title: true, start: true, end: true, subtotal: true })),
    })
    .nullable(),
  /** What billing the late time now would charge, fees included. Send it back as `expectedAmount`. */
  lateTimeAmount: centsSchema.nullable(),
  /** The server's clock, to count down from. */
  now: instantSchema,
  createdAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const isOpenClaim = (claim: Pick<ClaimSummary, "status"> | null): boolean =>
  claim?.status === "filed" || claim?.status === "reviewing";

/** A change or an extension that is waiting for its answer or its payment. */
export const isOpenChange = ({ status }: { status: string }): boolean =>
  status === "requested" || status === "confirming";

/** A booking's name, from its lines: `Utility trailer`, or `Utility trailer and 2 more`. */
export const titleOf = ([first, ...rest]: { title: string }[]): string =>
  `${first?.title}${rest.length > 0 ? ` and ${rest.length} more` : ""}`;
