import {
  type Booking,
  type BookingStatus,
  type Side,
  discountAfterLateCancellation,
  splitForCancellation,
  splitForCompletion,
} from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";

import { schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { closeFlag } from "../moderation/index.ts";
import { recordRefund, releaseHolds } from "../payments/index.ts";
import { payOwner } from "../payouts/index.ts";
import { priceOfChanges, recordBillTax } from "./bill.ts";
import { openChange, saveChange } from "./change-records.ts";
import { giveBackDates } from "./dates.ts";
import { assertAmountShown, isLateCancellation, unpaidLateTime } from "./facts.ts";
import { both, otherThan, recordEvent } from "./history.ts";
import { type BookingRecord, keptLines, partyIds, save, subjectOf } from "./records.ts";
import type { EventRow } from "./tables.ts";

/** The receipts module runs this job, for the booking and the user that its subject names. */
export const MAIL_RECEIPT = { kind: "receipts.mail" };

/** The part that support has already refunded is not refunded again. Gives what the renter gets. */
export async function refund(
  ctx: Context,
  booking: BookingRecord,
  request: { amount: Cents; reason: string; atPlatformCost?: boolean },
): Promise<Cents> {
  if (request.amount === 0) return 0;
  const refunded = await recordRefund(ctx, { ...request, key: `refund:${ctx.newId()}`, subject: subjectOf(booking) });
  await save(ctx, booking, { refundable: booking.refundable - refunded });
  return refunded;
}

export function cancellationSplit(booking: BookingRecord, late: boolean) {
  const split = splitForCancellation(keptLines(booking), booking, { late });
  return { ...split, refund: Math.min(split.refund, booking.refundable) };
}

export function previewCancellation(
  booking: BookingRecord,
  side: Side,
  now: Date,
): NonNullable<Booking["cancellation"]> {
  if (booking.status === "requested") {
    return {
      refund: 0,
      refundedBefore: 0,
      ownerShare: 0,
      tax: 0,
      late: false,
      explanation: "Nothing has been charged. The hold is released.",
    };
  }
  const late = isLateCancellation(booking, side, now);
  const { refund, ownerShare, tax } = cancellationSplit(booking, late);
  const why = booking.freeCancellationEndedAt
    ? "Free cancellation had ended before the dates were changed"
    : "Pickup is 48 hours away or less";
  const explanation = late
    ? `${why}, so half the subtotal is refunded${tax > 0 ? ", with its tax" : ""}. Fees and delivery are not.`
    : `${side === "renter" ? "You get" : "The renter gets"} everything back, fees included.`;
  return {
    refund,
    refundedBefore: Math.max(0, booking.total - booking.refundable),
    ownerShare,
    tax,
    late,
    explanation,
  };
}

/** Every way out passes through here, so that none leaves a hold, a change or a flag behind. */
async function close(ctx: Context, booking: BookingRecord, ending: BookingStatus): Promise<void> {
  await releaseHolds(ctx, booking.id);
  const change = openChange(booking);
  if (change) await saveChange(ctx, change, { status: "expired" });

  const bookingId = booking.id;
  const resolution = `The booking is ${ending}.`;
  if (booking.disputed) await closeFlag(ctx, { kind: "dispute", bookingId, resolution });
  if (booking.depositState === "declined") await closeFlag(ctx, { kind: "deposit", bookingId, resolution });

  const depositIsOver = ["waived", "captured"].includes(booking.depositState);
  const depositState = booking.depositTaken > 0 ? "captured" : booking.depositHoldId ? "released" : "none";
  await save(ctx, booking, {
    ...(!depositIsOver && { depositState }),
    disputed: false,
    nextHoldId: null,
    nextDepositHoldId: null,
    depositRenewsAt: null,
    remindAt: null,
  });
}

interface RequestEnding extends Partial<Pick<EventRow, "by" | "note">> {
  kind: "declined" | "expired" | "cancelled";
  text: string;
  tell: Partial<Record<Side, string>>;
}

async function endRequest(ctx: Context, booking: BookingRecord, { text, ...event }: RequestEnding) {
  await close(ctx, booking, event.kind);
  await save(ctx, booking, { paymentState: "released", paymentProblem: null });
  await recordEvent(ctx, booking, { ...event, text: `${text} Nothing was charged.` });
}

export const expireRequest = (ctx: Context, booking: BookingRecord) =>
  endRequest(ctx, booking, {
    kind: "expired",
    text: "The request wasn't approved in time.",
    tell: both("Request expired"),
  });

export const declineRequest = (ctx: Context, booking: BookingRecord, { note }: { note?: string }) =>
  endRequest(ctx, booking, {
    kind: "declined",
    by: "owner",
    note,
    text: "The owner declined the request.",
    tell: { renter: "Request declined" },
  });

export const turnAwayRequest = (ctx: Context, booking: BookingRecord, { reason }: { reason: string }) =>
  endRequest(ctx, booking, { kind: "declined", text: reason, tell: { renter: "Request declined" } });

const earn = (ctx: Context, booking: BookingRecord, reason: "rental" | "cancellation", amount: Cents) =>
  payOwner(ctx, {
    key: `earning:${booking.id}`,
    subject: subjectOf(booking),
    ownerId: booking.ownerId,
    title: booking.title,
    reason,
    amount,
  });

export async function cancelPaidBooking(
  ctx: Context,
  booking: BookingRecord,
  { late, by, note }: { late: boolean; by: Side | "admin" | null; note?: string },
): Promise<void> {
  const split = splitForCancellation(keptLines(booking), booking, { late });
  const who = by === "admin" ? "support" : `the ${by ?? "marketplace"}`;
  await giveBackDates(ctx, booking.lines);
  await close(ctx, booking, "cancelled");
  const discount = discountAfterLateCancellation(keptLines(booking), booking);
  await recordBillTax(ctx, booking, late ? { discount } : { billed: [] });
  const refunded = await refund(ctx, booking, { amount: split.refund, reason: `Cancelled by ${who}` });
  await earn(ctx, booking, "cancellation", split.ownerShare);

  const ownerGets = split.ownerShare > 0 ? `, and the owner is paid ${formatCents(split.ownerShare)}` : "";
  await recordEvent(ctx, booking, {
    kind: "cancelled",
    by,
    note,
    text: `Cancelled by ${who}. The renter is refunded ${formatCents(refunded)}${ownerGets}.`,
    tell: by === "admin" || by === null ? both("Booking cancelled") : otherThan(by, "Booking cancelled"),
  });
}

/** An order is all or nothing, so when the charge for an instant booking is declined, each of its bookings ends. */
export async function callOff(ctx: Context, booking: BookingRecord): Promise<void> {
  const text = "A payment for the renter's order was declined, so none of it stands.";
  if (booking.status !== "requested") return cancelPaidBooking(ctx, booking, { late: false, by: null, note: text });
  const tell = booking.instant ? { renter: "Not booked" } : { owner: "Request withdrawn" };
  return endRequest(ctx, booking, { kind: "cancelled", text, tell });
}

export async function cancel(
  ctx: Context,
  booking: BookingRecord,
  { by, expectedRefund, note }: { by: Side; expectedRefund?: Cents; note?: string },
): Promise<void> {
  if (booking.status === "requested") {
    const text = "The renter withdrew the request.";
    return endRequest(ctx, booking, { kind: "cancelled", by, note, text, tell: { owner: "Request withdrawn" } });
  }
  const { refund, late } = previewCancellation(booking, by, ctx.clock.now());
  assertAmountShown("The refund", refund, expectedRefund);
  await cancelPaidBooking(ctx, booking, { late, by, note });
}

/** Pays the owner and lets the deposit go, once everything is back and nothing more can be claimed. */
export async function complete(ctx: Context, booking: BookingRecord): Promise<void> {
  const { cancelledBySupport } = booking;
  const { ownerShare } = splitForCompletion(booking);
  const unbilled = priceOfChanges(booking, unpaidLateTime(booking, ctx.clock.now())).total;
  await close(ctx, booking, cancelledBySupport ? "cancelled" : "completed");
  await earn(ctx, booking, cancelledBySupport ? "cancellation" : "rental", ownerShare);
  if (ctx.providers.mail) {
    await schedule(ctx, ...partyIds(booking).map((id) => ({ job: MAIL_RECEIPT, subject: `${booking.id}/${id}` })));
  }

  const sentences = [
    `The rental is ${cancelledBySupport ? "closed" : "complete"}, and the owner is paid ${formatCents(ownerShare)}.`,
    booking.depositState === "released" && "The deposit is released.",
    unbilled > 0 && `Late time of ${formatCents(unbilled)} was not billed and has lapsed.`,
  ];
  await recordEvent(ctx, booking, {
    kind: "completed",
    text: sentences.filter(Boolean).join(" "),
    tell: both(cancelledBySupport ? "Rental closed" : "Rental complete"),
  });
}
