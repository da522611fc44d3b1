import { ApiError, invalid } from "@peer-rental/core/api";
import { DEPOSIT_LEAD_MS } from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { closeFlag, raiseFlag } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";
import {
  type Operation,
  type PaymentMethodRow,
  outcomeOf,
  readMethod,
  recordHolds,
  recordRelease,
  releaseHolds,
} from "../payments/index.ts";
import { depositDueAt } from "./facts.ts";
import { both, noticeOf, recordEvent } from "./history.ts";
import { type BookingRecord, save, subjectOf } from "./records.ts";

export async function readDepositCard(ctx: Context, renterId: string, methodId: string, path: string) {
  const method = await readMethod(ctx, renterId, methodId, path);
  if (method.kind !== "card") throw invalid(path, "A deposit can only be held on a card.");
  return method;
}

/** What claims have not yet taken of the deposit. */
export const depositLeft = ({ deposit, depositTaken }: BookingRecord): Cents => Math.max(0, deposit - depositTaken);

async function holdOn(ctx: Context, booking: BookingRecord, card: PaymentMethodRow): Promise<void> {
  if (depositLeft(booking) === 0) return endEmptyDeposit(ctx, booking);
  const [hold] = await recordHolds(ctx, card, [
    {
      key: `deposit:${ctx.newId()}`,
      subject: subjectOf(booking),
      purpose: "deposit",
      amount: depositLeft(booking),
      title: booking.title,
      payeeId: booking.ownerId,
    },
  ]);
  await save(ctx, booking, {
    depositMethodId: card.id,
    nextDepositHoldId: hold?.id,
    depositRenewsAt: null,
    depositState: booking.depositState === "held" ? "held" : "placing",
  });
}

/** Places the deposit's hold, or the one that will replace it. */
export async function holdDeposit(ctx: Context, booking: BookingRecord): Promise<void> {
  const { renterId, depositMethodId, methodId } = booking;
  const card = await readMethod(ctx, renterId, depositMethodId ?? methodId).catch((error: unknown) => {
    if (error instanceof ApiError) return null;
    throw error;
  });
  await (card ? holdOn(ctx, booking, card) : refuseDeposit(ctx, booking, "The card was removed."));
}

interface CardChoice {
  paymentMethodId: string;
}

export const changeDepositCard = async (ctx: Context, booking: BookingRecord, { paymentMethodId }: CardChoice) =>
  holdOn(ctx, booking, await readDepositCard(ctx, booking.renterId, paymentMethodId, "paymentMethodId"));

export const isPlacingOn = ({ depositState, depositMethodId }: BookingRecord, { paymentMethodId }: CardChoice) =>
  depositState === "placing" && depositMethodId === paymentMethodId;

/** A day before it lapses, but never so soon that a short-lived hold would be renewed without end. */
const renewalTime = (lapsesAt: Date, now: Date): Date =>
  after(lapsesAt, -Math.min(DEPOSIT_LEAD_MS, (lapsesAt.getTime() - now.getTime()) / 2));

export async function applyDepositHold(ctx: Context, booking: BookingRecord, hold: Operation): Promise<void> {
  if (outcomeOf(hold) !== "succeeded") return refuseDeposit(ctx, booking, hold.reason);

  const isRenewal = booking.depositState === "held";
  if (booking.depositHoldId) await recordRelease(ctx, booking.depositHoldId);
  await save(ctx, booking, {
    depositState: "held",
    depositHoldId: hold.id,
    nextDepositHoldId: null,
    paymentProblem: null,
    depositLapsesAt: hold.expiresAt,
    depositRenewsAt: hold.expiresAt && renewalTime(hold.expiresAt, ctx.clock.now()),
  });
  if (isRenewal) return;
  await closeFlag(ctx, { kind: "deposit", bookingId: booking.id, resolution: "The renter gave another card." });
  await recordEvent(ctx, booking, {
    kind: "depositHeld",
    text: `A deposit of ${formatCents(hold.amount)} is held on the renter's card.`,
  });
}

async function refuseDeposit(ctx: Context, booking: BookingRecord, reason: string | null): Promise<void> {
  const { depositLapsesAt } = booking;
  const isRenewal = booking.depositState === "held";
  // The old hold may be what the card has no room beside, so the second try waits until it is gone.
  if (isRenewal && depositLapsesAt && ctx.clock.now() < depositLapsesAt) {
    await save(ctx, booking, { nextDepositHoldId: null, depositRenewsAt: depositLapsesAt });
    const body = "Your card declined the deposit's renewal. We will try once more when the current hold ends.";
    return notify(ctx, noticeOf(booking, "renter", "Deposit not renewed", body));
  }

  await save(ctx, booking, {
    depositState: "declined",
    nextDepositHoldId: null,
    depositRenewsAt: null,
    paymentProblem: reason,
  });
  if (isRenewal) {
    const text = `The ${formatCents(depositLeft(booking))} deposit for ${booking.title} could not be renewed.`;
    await raiseFlag(ctx, { kind: "deposit", reason: text, bookingId: booking.id, userId: booking.renterId });
  }
  await recordEvent(ctx, booking, {
    kind: "depositDeclined",
    text:
      booking.status === "approved"
        ? "The deposit was declined. The handover waits until the renter gives another card or the owner waives it."
        : "The deposit could not be held. The rental goes on, and the renter is asked for another card.",
    tell: both("Deposit declined"),
  });
}

/** Ends the deposit's part in a booking that goes on. */
export async function endDeposit(
  ctx: Context,
  booking: BookingRecord,
  depositState: "none" | "scheduled" | "waived" | "captured" | "released",
) {
  await releaseHolds(ctx, booking.id, "deposit");
  await closeFlag(ctx, { kind: "deposit", bookingId: booking.id, resolution: "No deposit is needed any more." });
  await save(ctx, booking, { depositState, nextDepositHoldId: null, depositRenewsAt: null, paymentProblem: null });
}

const endEmptyDeposit = (ctx: Context, booking: BookingRecord) =>
  endDeposit(ctx, booking, booking.depositTaken > 0 ? "captured" : "none");

export async function waiveDeposit(ctx: Context, booking: BookingRecord): Promise<void> {
  await endDeposit(ctx, booking, "waived");
  await recordEvent(ctx, booking, {
    kind: "depositWaived",
    by: "owner",
    text: "The owner waived the deposit.",
    tell: { renter: "Deposit waived" },
  });
}

/** After a change of dates. A hold that is now too early is let go, and placed again a day before the new pickup. */
export async function followDatesWithDeposit(ctx: Context, booking: BookingRecord): Promise<void> {
  if (booking.status !== "approved" || !["placing", "held", "declined"].includes(booking.depositState)) return;
  if (depositDueAt(booking) <= ctx.clock.now()) return;
  await endDeposit(ctx, booking, "scheduled");
  await save(ctx, booking, { depositHoldId: null, depositLapsesAt: null });
}

/** After a dropped line, or a change to an item with a lower deposit. A smaller hold replaces the one in place, as in a renewal. */
export async function shrinkDeposit(ctx: Context, booking: BookingRecord): Promise<void> {
  if (booking.award || !["scheduled", "placing", "held", "declined"].includes(booking.depositState)) return;
  if (depositLeft(booking) === 0) await endEmptyDeposit(ctx, booking);
  else if (booking.depositRenewsAt) await save(ctx, booking, { depositRenewsAt: ctx.clock.now() });
}
