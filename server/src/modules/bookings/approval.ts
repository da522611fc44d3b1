import { formatCents } from "@peer-rental/core/money";
import { describeSpan } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { notify } from "../notices/index.ts";
import {
  type Operation,
  assertMayPay,
  outcomeOf,
  readMethod,
  recordCapture,
  recordHolds,
  recordRelease,
} from "../payments/index.ts";
import { recordBillTax } from "./bill.ts";
import { giveBackDates } from "./dates.ts";
import { noticeOf, recordEvent } from "./history.ts";
import { type BookingRecord, firstPickup, save, subjectOf } from "./records.ts";

/** A booking whose total is zero has no hold, and is paid at once. */
export async function chargeRenter(ctx: Context, booking: BookingRecord): Promise<void> {
  if (!booking.holdId) return confirmApproval(ctx, booking);
  const capture = await recordCapture(ctx, booking.holdId);
  await save(ctx, booking, { paymentState: "confirming", captureId: capture.id });
}

export async function confirmApproval(ctx: Context, booking: BookingRecord): Promise<void> {
  await save(ctx, booking, { paymentState: "paid", captureId: null, refundable: booking.total, remindAt: null });
  await recordBillTax(ctx, booking);
  const charged = `the renter was charged ${formatCents(booking.total)}`;
  await recordEvent(
    ctx,
    booking,
    booking.instant
      ? {
          kind: "approved",
          text: `Booked instantly for ${describeSpan(firstPickup(booking))}, and ${charged}.`,
          tell: { renter: "Booking confirmed", owner: "New booking" },
        }
      : {
          kind: "approved",
          by: "owner",
          text: `The owner approved, and ${charged}.`,
          tell: { renter: "Request approved" },
        },
  );
}

export async function askForAnotherMethod(ctx: Context, booking: BookingRecord, capture: Operation): Promise<void> {
  await giveBackDates(ctx, booking.lines);
  await save(ctx, booking, {
    paymentState: "failed",
    paymentProblem: capture.reason,
    captureId: null,
  });
  // Checkout calls the whole order off, and tells the renter itself.
  if (booking.instant) return;
  await recordEvent(ctx, booking, {
    kind: "paymentFailed",
    text: "The owner approved, but the payment was declined. The request needs another payment method.",
    tell: { renter: "Choose another payment method" },
  });
}

export async function changeMethod(
  ctx: Context,
  booking: BookingRecord,
  { paymentMethodId }: { paymentMethodId: string },
): Promise<void> {
  const method = await assertMayPay(ctx, booking.renterId, paymentMethodId);
  if (booking.nextHoldId) await recordRelease(ctx, booking.nextHoldId);
  const [hold] = await recordHolds(ctx, method, [
    {
      key: `rental:${ctx.newId()}`,
      subject: subjectOf(booking),
      purpose: "rental",
      amount: booking.total,
      title: booking.title,
      payeeId: booking.ownerId,
    },
  ]);
  await save(ctx, booking, { nextHoldId: hold?.id });
}

export async function applyNewHold(ctx: Context, booking: BookingRecord, hold: Operation): Promise<void> {
  if (outcomeOf(hold) !== "succeeded" || !hold.methodId) {
    return save(ctx, booking, { nextHoldId: null, paymentProblem: hold.reason });
  }
  if (booking.holdId) await recordRelease(ctx, booking.holdId);
  const method = await readMethod(ctx, booking.renterId, hold.methodId);
  await save(ctx, booking, {
    holdId: hold.id,
    nextHoldId: null,
    methodId: method.id,
    paymentState: "held",
    paymentProblem: null,
    ...(method.kind === "card" && booking.depositMethodId === booking.methodId && { depositMethodId: method.id }),
  });
  await recordEvent(ctx, booking, {
    kind: "methodChanged",
    by: "renter",
    text: "The renter gave another payment method, so the request can be approved.",
    tell: { owner: "Ready to approve" },
  });
}

export async function remindOfRequest(ctx: Context, booking: BookingRecord): Promise<void> {
  await save(ctx, booking, { remindAt: null });
  const [side, step] =
    booking.paymentState === "failed"
      ? (["renter", "Choose another payment method"] as const)
      : (["owner", "Approve or decline it"] as const);
  await notify(ctx, noticeOf(booking, side, "Request expires soon", `${step} in the next few hours, or it expires.`));
}
