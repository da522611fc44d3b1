import type {
  BookingEvent,
  BookingStatus,
  DepositState,
  Extension,
  LineStatus,
  PaymentState,
  Side,
} from "@peer-rental/core/bookings";
import type { Claim } from "@peer-rental/core/claims";
import type { Cents } from "@peer-rental/core/money";
import type { Point } from "@peer-rental/core/places";
import type { FeeRates, Tariff, Totals } from "@peer-rental/core/pricing";
import type { Span, WallTime } from "@peer-rental/core/time";

import type { TaxTerms } from "../tax/index.ts";

export interface BookingRow extends Totals, FeeRates {
  id: string;
  renterId: string;
  ownerId: string;
  listingId: string;
  title: string;
  status: BookingStatus;
  /** The owner's approval was given in advance. */
  instant: boolean;
  /** What the owner has taken off the lines' prices. `subtotal` is what is left. */
  discount: Cents;
  /** What the renter was charged, less every refund. */
  refundable: Cents;
  methodId: string;
  paymentState: PaymentState;
  paymentProblem: string | null;
  /** Null where the total is zero. */
  holdId: string | null;
  /** Each `next…Id`, like `captureId`, names an operation whose outcome the booking is waiting for. */
  nextHoldId: string | null;
  captureId: string | null;
  deposit: Cents;
  depositState: DepositState;
  depositMethodId: string | null;
  depositHoldId: string | null;
  nextDepositHoldId: string | null;
  depositRenewsAt: Date | null;
  depositLapsesAt: Date | null;
  /** What claims have taken from the deposit. */
  depositTaken: Cents;
  award: Award | null;
  /** Support refunded it as a cancellation after the handover. It ends as `cancelled`, not as `completed`. */
  cancelledBySupport: boolean;
  /** Set where the renter moved the pickup after free cancellation had ended, which does not bring it back. */
  freeCancellationEndedAt: Date | null;
  disputed: boolean;
  reviewedBy: Side[];
  /** Set by the first review: the other side can write theirs until then. */
  reviewBy?: Date | null;
  remindAt: Date | null;
  expiresAt: Date;
  returnedAt: Date | null;
  createdAt: Date;
}

/** An approved or accepted claim that is waiting for one of its payments. */
export interface Award {
  claimId: string;
  amount: Cents;
  /** The renter accepted it and pays it all. Otherwise support approved it. */
  accepted: boolean;
  /** What the renter has paid so far besides the deposit. */
  charged: Cents;
  captureId: string;
}

export interface LineRow extends Span, Tariff, TaxTerms {
  id: string;
  bookingId: string;
  listingId: string;
  title: string;
  photo: string | null;
  status: LineStatus;
  /** Later than `end` once late time has been billed. */
  paidThrough: Span["end"];
  timeZone: string;
  pickupTime: WallTime;
  dueTime: WallTime;
  pickupAt: Date;
  dueAt: Date;
  subtotal: Cents;
  deposit: Cents;
  deliveryFee: Cents;
  /** What changes would have taken off a quoted price beyond zero. Time that is added later uses it up. */
  quoteCredit: Cents;
  deliveryLabel: string | null;
  deliveryAddress: string | null;
  pickup: (Point & { address: string }) | null;
  rentalTerms: string;
  remindAt: Date | null;
  /** The pickup time that the last reminder gave. If the pickup moves, another is due. */
  remindedOfPickupAt?: Date | null;
  markedOverdue: boolean;
  /** When late time stopped counting. */
  backAt: Date | null;
  handedOverAt: Date | null;
  /** When it was marked returned or lost, which is after `backAt` where the return was dated. */
  returnMarkedAt: Date | null;
  /** The renter reported it returned, and the owner says that it isn't back. */
  returnDenied: boolean;
}

export interface EventRow extends Omit<BookingEvent, "at"> {
  bookingId: string;
  at: Date;
}

export interface LineChange {
  lineId: string;
  newEnd: Span["end"];
  /** What the change adds to the line's subtotal. */
  subtotal: Cents;
}

/** A bill for late time. The API lists it among the extensions. */
export interface ExtensionRow extends Pick<
  Extension,
  "id" | "bookingId" | "kind" | "status" | "amount" | "paymentProblem"
> {
  changes: LineChange[];
  methodId: string;
  chargeId: string | null;
  expiresAt: Date;
}

export interface ClaimRow extends Pick<
  Claim,
  | "id"
  | "bookingId"
  | "status"
  | "amount"
  | "description"
  | "photos"
  | "answer"
  | "answerPhotos"
  | "decision"
  | "lineIds"
  | "earlier"
> {
  payoutId: string | null;
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    bookings: BookingRow;
    bookingLines: LineRow;
    bookingEvents: EventRow;
    extensions: ExtensionRow;
    claims: ClaimRow;
  }
}
