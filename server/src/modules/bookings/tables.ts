import type {
  BookingEvent,
  BookingLine,
  BookingStatus,
  ClaimSummary,
  DepositState,
  Extension,
  LineStatus,
  PaymentState,
  Side,
} from "@peer-rental/core/bookings";
import type { Claim } from "@peer-rental/core/claims";
import type { Rates } from "@peer-rental/core/listings";
import type { Cents } from "@peer-rental/core/money";
import type { FeeRates, Totals } from "@peer-rental/core/pricing";
import type { Span, WallTime } from "@peer-rental/core/time";

export interface BookingRow extends Totals, FeeRates {
  id: string;
  renterId: string;
  ownerId: string;
  listingId: string;
  title: string;
  status: BookingStatus;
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
  claim: ClaimSummary | null;
  /** An approved claim that is waiting for the deposit's capture. */
  award: { amount: Cents; captureId: string } | null;
  disputed: boolean;
  reviewedBy: Side[];
  /** The requests that have changed it, so that a repeat changes nothing. */
  requestKeys: string[];
  remindAt: Date | null;
  expiresAt: Date;
  returnedAt: Date | null;
  createdAt: Date;
}

export interface LineRow extends Span, Rates {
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
  deliveryLabel: string | null;
  deliveryAddress: string | null;
  pickup: BookingLine["pickup"];
  remindAt: Date | null;
  markedOverdue: boolean;
  /** When late time stopped counting. */
  backAt: Date | null;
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
  "id" | "bookingId" | "status" | "amount" | "description" | "photos" | "answer" | "answerPhotos" | "decision"
> {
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
