import { invalid } from "@peer-rental/core/api";
import {
  SETTLEMENT_LABELS,
  type Settlement,
  type Side,
  splitForCancellation,
  titleOf,
} from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { apportion } from "@peer-rental/core/pricing";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { closeFlag, raiseFlag, recordAdminAction } from "../moderation/index.ts";
import { giveBackDates } from "./dates.ts";
import { shrinkDeposit } from "./deposits.ts";
import { cancelPaidBooking, refund } from "./endings.ts";
import { both, otherThan, recordEvent } from "./history.ts";
import { cutLateBills } from "./late-time.ts";
import { noteIfAllBack, reprice } from "./lines.ts";
import { type BookingRecord, aboutBooking, keptLines, linesIn, save, saveLines } from "./records.ts";
import { takeBack } from "./returns.ts";

/** Hands a booking to support, which holds its payout. */
export async function referToSupport(
  ctx: Context,
  booking: BookingRecord,
  { reason }: { reason: string },
): Promise<void> {
  await save(ctx, booking, { disputed: true });
  await raiseFlag(ctx, { kind: "dispute", reason, ...aboutBooking(booking) });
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
  { by, description, photos, notBack }: { by: Side; description: string; photos: string[]; notBack: boolean },
): Promise<void> {
  // Only the owner's word that an item isn't back starts its late clock again.
  const denied = by === "owner" && notBack ? linesIn(booking, "reported") : [];
  await saveLines(ctx, denied, { status: "out", backAt: null, returnDenied: true });
  const report = denied.length > 0 ? `says that ${titleOf(denied)} isn't back` : "reported a problem";
  await save(ctx, booking, { disputed: true });
  await raiseFlag(ctx, {
    kind: "dispute",
    reason: description,
    ...aboutBooking(booking),
    reporterId: booking[`${by}Id`],
  });
  await recordEvent(ctx, booking, {
    kind: "problemReported",
    by,
    note: description,
    photos,
    text: `The ${by} ${report}. The payout waits until support has settled it.`,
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
    ...aboutBooking(booking),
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
    ...aboutBooking(booking),
  });
  await recordEvent(ctx, booking, {
    kind: "problemSettled",
    by: "admin",
    note: reason,
    text: `Support settled the problem: ${label.toLowerCase()}.`,
    tell: isCancellation(outcome) ? {} : both("Problem settled"),
  });
}

export const cancelBeforeHandover = (ctx: Context, booking: BookingRecord, { outcome }: Settling) =>
  cancelPaidBooking(ctx, booking, { late: outcome === "lateCancellation", by: "admin" });

/**
 * Refunds what a cancellation would, and leaves on the bill only the owner's share of it. Late time and claims then work
 * as on any rental. The fees that a late cancellation keeps stay unearned until the booking ends.
 */
export async function cancelAfterHandover(ctx: Context, booking: BookingRecord, { outcome }: Settling): Promise<void> {
  const late = outcome === "lateCancellation";
  const split = splitForCancellation(keptLines(booking), booking, { late });
  const deliveryFee = late ? booking.deliveryFee : 0;

  const uncollected = linesIn(booking, "waiting");
  await giveBackDates(ctx, uncollected);
  await saveLines(ctx, uncollected, { status: "dropped" });

  const shares = apportion(
    split.ownerShare - deliveryFee,
    keptLines(booking).map((line) => ({ line, weight: line.subtotal + 1 })),
    "weight",
  );
  for (const [index, { item, share }] of shares.entries()) {
    await saveLines(ctx, [item.line], { subtotal: share, deliveryFee: index === 0 ? deliveryFee : 0 });
  }
  await cutLateBills(ctx, booking, late ? 0.5 : 0);
  await reprice(ctx, booking, { cancelledBySupport: true, discount: 0 });
  if (uncollected.some(({ deposit }) => deposit > 0)) await shrinkDeposit(ctx, booking);
  if (uncollected.length > 0) await noteIfAllBack(ctx, booking, ctx.clock.now());

  const refunded = await refund(ctx, booking, { amount: split.refund, reason: "Cancelled by support" });
  const ending =
    linesIn(booking, "out", "reported").length > 0
      ? "It must still be returned, and until then"
      : "Until the time to claim ends,";
  await recordEvent(ctx, booking, {
    kind: "cancelled",
    by: "admin",
    text: `Support cancelled the rental, and the renter is refunded ${formatCents(refunded)}. ${ending} any deposit stays held.`,
    tell: both("Rental refunded"),
  });
}

/** Lines whose time has passed without a handover count as rented and back. */
export async function letBookingStand(ctx: Context, booking: BookingRecord, { outcome, amount, ...ruling }: Settling) {
  if (outcome === "refund" && amount) await refundAtOurCost(ctx, booking, { ...ruling, amount });
  const now = ctx.clock.now();
  const missed = linesIn(booking, "waiting").filter((line) => line.dueAt <= now);
  for (const line of missed) await saveLines(ctx, [line], { backAt: line.dueAt });
  if (missed.length > 0) await takeBack(ctx, booking, missed, "returned", now);
}
