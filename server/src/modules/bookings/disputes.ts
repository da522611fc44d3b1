import { conflict, invalid } from "@peer-rental/core/api";
import {
  type AdminBooking,
  SETTLEMENT_LABELS,
  type Settlement,
  type Side,
  isOpenClaim,
} from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { closeFlag, raiseFlag, recordAdminAction } from "../moderation/index.ts";
import { moneyTimeline } from "../payments/index.ts";
import { cancelPaidBooking, cancellationSplit, refund } from "./endings.ts";
import { takeBack } from "./handovers.ts";
import { both, otherThan, recordEvent } from "./history.ts";
import { type BookingRecord, linesIn, openExtension, readRecord, save, saveLines } from "./records.ts";
import { showBooking } from "./view.ts";

/** Hands a booking to support, which holds its payout. */
export async function referToSupport(ctx: Context, booking: BookingRecord, text: string): Promise<void> {
  await save(ctx, booking, { disputed: true });
  await raiseFlag(ctx, { kind: "dispute", reason: text, bookingId: booking.id });
  await recordEvent(ctx, booking, {
    kind: "problemReported",
    text: `${text} Support will settle it.`,
    tell: both("Support is stepping in"),
  });
}

export async function reportProblem(
  ctx: Context,
  booking: BookingRecord,
  by: Side,
  { description, photos }: { description: string; photos: string[] },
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

export async function refundAtOurCost(ctx: Context, booking: BookingRecord, amount: Cents, { admin, reason }: Ruling) {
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

export async function settle(
  ctx: Context,
  booking: BookingRecord,
  { outcome, amount, ...ruling }: Ruling & { outcome: Settlement; amount?: Cents | null },
): Promise<void> {
  if (!booking.disputed) throw conflict("This booking has no open problem.");
  if (booking.award || openExtension(booking)?.status === "confirming") {
    throw conflict("A payment for this booking is still being confirmed. Try again in a few minutes.");
  }
  const cancels = outcome === "lateCancellation" || outcome === "ownerCancellation";
  if (cancels && isOpenClaim(booking.claim)) throw conflict("Decide this booking's claim first.");

  const { admin, reason } = ruling;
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
    tell: cancels ? {} : both("Problem settled"),
  });
  if (cancels) return cancelPaidBooking(ctx, booking, { late: outcome === "lateCancellation", by: "admin" });
  if (outcome === "refund" && amount) await refundAtOurCost(ctx, booking, amount, ruling);

  // The booking stands, so lines whose time has passed count as rented and back.
  const now = ctx.clock.now();
  const missed = linesIn(booking, "waiting").filter((line) => line.dueAt <= now);
  for (const line of missed) await saveLines(ctx, [line], { backAt: line.dueAt });
  if (missed.length > 0) await takeBack(ctx, booking, missed, "returned", now);
}

export async function showToAdmin(ctx: Context, id: string, admin: Actor): Promise<AdminBooking> {
  const record = await readRecord(ctx, id);
  return {
    booking: await showBooking(ctx, id, admin, { anyone: true }),
    refundable: record.refundable,
    movements: await moneyTimeline(ctx, id, "admin"),
    settlementRefunds: record.disputed
      ? {
          lateCancellation: cancellationSplit(record, true).refund,
          ownerCancellation: cancellationSplit(record, false).refund,
        }
      : null,
  };
}
