import { shareClaim } from "@peer-rental/core/claims";
import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";
import {
  type Operation,
  assertMayPay,
  isLiveHold,
  outcomeOf,
  oweRefusedCharge,
  readOperation,
  recordCapture,
  recordCharge,
} from "../payments/index.ts";
import { payOwner } from "../payouts/index.ts";
import { claimNamed, claimableLines, hasOpenClaim, saveClaim } from "./claim-records.ts";
import { depositLeft, endDeposit, holdDeposit } from "./deposits.ts";
import { claimBy } from "./facts.ts";
import { recordEvent } from "./history.ts";
import { type BookingRecord, isAllBack, save, subjectOf } from "./records.ts";
import type { Award, ClaimRow } from "./tables.ts";

type Terms = Omit<Award, "captureId">;

/** How much of a claim the deposit could pay now. */
export async function depositHeld(ctx: Context, booking: BookingRecord): Promise<Cents> {
  if (booking.depositState !== "held" || !booking.depositHoldId) return 0;
  const hold = await readOperation(ctx, booking.depositHoldId);
  return isLiveHold(hold, ctx.clock.now()) ? Math.min(hold.amount, depositLeft(booking)) : 0;
}

/** Support has approved an amount. The deposit pays first, and the protection plan pays the rest. */
export async function collectApproved(ctx: Context, booking: BookingRecord, claim: ClaimRow, amount: Cents) {
  const { fromDeposit } = shareClaim(amount, await depositHeld(ctx, booking));
  await captureDeposit(ctx, booking, { claimId: claim.id, amount, accepted: false, charged: 0 }, fromDeposit);
}

/** The renter pays it all. What the deposit doesn't cover is charged first, so that a refusal changes nothing. */
export async function collectAccepted(ctx: Context, booking: BookingRecord, claim: ClaimRow, methodId: string) {
  const terms = { claimId: claim.id, amount: claim.amount, accepted: true, charged: 0 };
  const rest = claim.amount - (await depositHeld(ctx, booking));
  if (rest <= 0) return captureDeposit(ctx, booking, terms, claim.amount);

  const charge = await recordCharge(ctx, await assertMayPay(ctx, booking.renterId, methodId), {
    key: `claim:${ctx.newId()}`,
    subject: subjectOf(booking),
    purpose: "claim",
    amount: rest,
    title: booking.title,
    payeeId: booking.ownerId,
  });
  await save(ctx, booking, { award: { ...terms, captureId: charge.id } });
}

async function captureDeposit(ctx: Context, booking: BookingRecord, terms: Terms, amount: Cents): Promise<void> {
  if (amount === 0 || !booking.depositHoldId) return payAward(ctx, booking, terms, 0);
  const capture = await recordCapture(ctx, booking.depositHoldId, { amount, purpose: "claim" });
  await save(ctx, booking, { award: { ...terms, captureId: capture.id } });
}

/** `payment` is either the charge for what the deposit doesn't cover, or the deposit's capture. */
export async function applyAwardPayment(ctx: Context, booking: BookingRecord, payment: Operation): Promise<void> {
  const { award } = booking;
  if (!award) return;
  if (outcomeOf(payment) === "succeeded") {
    if (!payment.isCharge) return payAward(ctx, booking, award, payment.amount);
    return captureDeposit(ctx, booking, { ...award, charged: payment.amount }, award.amount - payment.amount);
  }
  if (!award.accepted) return payAward(ctx, booking, award, 0);
  if (award.charged === 0) return save(ctx, booking, { award: null });

  // The renter has agreed and paid part, so the part that the deposit's card refused is a debt.
  await oweRefusedCharge(ctx, payment);
  await payAward(ctx, booking, { ...award, charged: award.amount }, 0);
}

async function payAward(ctx: Context, booking: BookingRecord, terms: Terms, fromDeposit: Cents): Promise<void> {
  const { amount, charged } = terms;
  const claim = claimNamed(booking, terms.claimId);
  const fromPlan = amount - fromDeposit - charged;
  await save(ctx, booking, {
    award: null,
    refundable: booking.refundable + fromDeposit + charged,
    depositTaken: booking.depositTaken + fromDeposit,
  });
  const payoutId = await payOwner(ctx, {
    key: `claim:${claim.id}`,
    subject: subjectOf(booking),
    ownerId: booking.ownerId,
    title: booking.title,
    reason: "claim",
    amount,
    fromPlan,
    fees: 0,
  });
  const decision = claim.decision ?? { by: "renter", amount, reason: "", at: ctx.clock.now().toISOString() };
  await saveClaim(ctx, booking, claim, {
    status: "approved",
    payoutId,
    decision: { ...decision, fromDeposit, fromPlan, charged },
  });
  if (terms.accepted) {
    await recordEvent(ctx, booking, {
      kind: "claimDecided",
      by: "renter",
      text: `The renter accepted the claim of ${formatCents(amount)}, and the owner is paid it.`,
      tell: { owner: "Claim accepted" },
    });
  }
  await keepOrEndDeposit(ctx, booking, { wasCaptured: fromDeposit > 0 });
}

function mayStillBeClaimed(booking: BookingRecord, now: Date): boolean {
  const isInTime = now < (claimBy(booking) ?? Infinity);
  return !isAllBack(booking) || hasOpenClaim(booking) || (isInTime && claimableLines(booking).length > 0);
}

/** A capture frees the rest of its hold, so what is left of the deposit is held again while it may still be needed. */
async function keepOrEndDeposit(ctx: Context, booking: BookingRecord, { wasCaptured }: { wasCaptured: boolean }) {
  if (!["held", "placing", "declined"].includes(booking.depositState)) return;
  const isNeeded = depositLeft(booking) > 0 && mayStillBeClaimed(booking, ctx.clock.now());
  if (isNeeded && !wasCaptured) return;
  await endDeposit(ctx, booking, booking.depositTaken > 0 ? "captured" : "released");
  if (isNeeded) await holdDeposit(ctx, booking);
}
