import { invalid } from "@peer-rental/core/api";
import { SETTLEMENT_LABELS, type Settlement, type Side } from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { closeFlag, raiseFlag, recordAdminAction } from "../moderation/index.ts";
import { cancelPaidBooking, refund } from "./endings.ts";
import { takeBack } from "./handovers.ts";
import { both, otherThan, recordEvent } from "./history.ts";
import { type BookingRecord, linesIn, save, saveLines } from "./records.ts";

/** Hands a booking to support, which holds its payout. */
export async function referToSupport(
  ctx: Context,
  booking: BookingRecord,
  { reason }: { reason: string },
): Promise<void> {
  await save(ctx, booking, { disputed: true });
  await raiseFlag(ctx, { kind: "dispute", reason, bookingId: booking.id });
  await recordEvent(ctx, booking, {
    kind: "problemReported",
    text: `${reason} Support will settle it.`,
    tell: both("Support is stepping in"),
  });
}

export const referUncollected = (ctx: Context, booking: BookingRecord) =>
  referToSupport(ctx, booking, { reason: "The rental's time ran out before everything was handed over." });

export async function reportProblem(
  ctx: Context,
  booking: BookingRecord,
  { by, description, photos }: { by: Side; description: string; photos: string[] },
): Promise<void> {
  if (by === "owner") await saveLines(ctx, linesIn(booking, "reported"), { status: "out", backAt: null });
  await save(ctx, booking, { disputed: true });
  await raiseFlag(ctx, { kind: "dispute", reason: description, bookingId: booking.id, reporterId: booking[`${by}Id`] });
  await recordEvent(ctx, booking, {
    kind: "problemReported",
    by,
    note: description,
    photos,
    text: `The ${by} reported a problem. The payout waits until support has settled it.`,
    tell: otherThan(by, "Problem reported"),
  });
}

interface Ruling {
  admin: Actor;
  reason: string;
}

export async function refundAtOurCost(
  ctx: Context,
  booking: BookingRecord,
  { admin, reason, amount }: Ruling & { amount: Cents },
) {
  if (amount > booking.refundable) {
    throw invalid("amount", `At most ${formatCents(booking.refundable)} is left to refund.`);
  }
  await refund(ctx, booking, { amount, reason: "Refund from support", atPlatformCost: true });
  await recordAdminAction(ctx, {
    adminId: admin.id,
    action: `Refunded ${formatCents(amount)}`,
    reason,
    bookingId: booking.id,
  });
  await recordEvent(ctx, booking, {
    kind: "refunded",
    by: "admin",
    text: `Support refunded the renter ${formatCents(amount)}. The owner's share is unchanged.`,
    tell: { renter: "Refund on its way" },
  });
}

type Settling = Ruling & { outcome: Settlement; amount?: Cents | null };

export const isCancellation = (outcome: Settlement) =>
  outcome === "lateCancellation" || outcome === "ownerCancellation";

export async function closeProblem(ctx: Context, booking: BookingRecord, { outcome, admin, reason }: Settling) {
  const label = SETTLEMENT_LABELS[outcome];
  await save(ctx, booking, { disputed: false });
  await closeFlag(ctx, { kind: "dispute", bookingId: booking.id, resolution: `${label}: ${reason}` });
  await recordAdminAction(ctx, {
    adminId: admin.id,
    action: `Settled a problem: ${label}`,
    reason,
    bookingId: booking.id,
  });
  await recordEvent(ctx, booking, {
    kind: "problemSettled",
    by: "admin",
    note: reason,
    text: `Support settled the problem: ${label.toLowerCase()}.`,
    tell: isCancellation(outcome) ? {} : both("Problem settled"),
  });
}

export const cancelBySupport = (ctx: Context, booking: BookingRecord, { outcome }: Settling) =>
  cancelPaidBooking(ctx, booking, { late: outcome === "lateCancellation", by: "admin" });

/** Lines whose time has passed without a handover count as rented and back. */
export async function letBookingStand(ctx: Context, booking: BookingRecord, { outcome, amount, ...ruling }: Settling) {
  if (outcome === "refund" && amount) await refundAtOurCost(ctx, booking, { ...ruling, amount });
  const now = ctx.clock.now();
  const missed = linesIn(booking, "waiting").filter((line) => line.dueAt <= now);
  for (const line of missed) await saveLines(ctx, [line], { backAt: line.dueAt });
  if (missed.length > 0) await takeBack(ctx, booking, missed, "returned", now);
}
