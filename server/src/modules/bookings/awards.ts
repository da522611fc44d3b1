import { shareClaim } from "@peer-rental/core/claims";
import type { Cents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";
import { type Operation, isLiveHold, outcomeOf, readOperation, recordCapture } from "../payments/index.ts";
import { payOwner } from "../payouts/index.ts";
import { readClaim, saveClaim } from "./claim-records.ts";
import { endDeposit } from "./deposits.ts";
import { type BookingRecord, save, subjectOf } from "./records.ts";

export async function depositHeld(
  ctx: Context,
  { depositState, depositHoldId, deposit }: BookingRecord,
): Promise<Cents> {
  if (depositState !== "held" || !depositHoldId) return 0;
  const hold = await readOperation(ctx, depositHoldId);
  return isLiveHold(hold, ctx.clock.now()) ? Math.min(hold.amount, deposit) : 0;
}

/** Pays the owner for an approved claim. */
export async function award(ctx: Context, booking: BookingRecord, amount: Cents): Promise<void> {
  const { fromDeposit } = shareClaim(amount, await depositHeld(ctx, booking));
  if (fromDeposit === 0 || !booking.depositHoldId) return payAward(ctx, booking, amount, 0);

  const capture = await recordCapture(ctx, booking.depositHoldId, { amount: fromDeposit, purpose: "claim" });
  await save(ctx, booking, {
    award: { amount, captureId: capture.id },
    depositRenewsAt: null,
    nextDepositHoldId: null,
  });
}

/** Where the card refuses the capture, the plan pays it all. */
export const applyAwardCapture = (ctx: Context, booking: BookingRecord, capture: Operation) =>
  payAward(ctx, booking, booking.award?.amount ?? 0, outcomeOf(capture) === "succeeded" ? capture.amount : 0);

async function payAward(ctx: Context, booking: BookingRecord, amount: Cents, captured: Cents): Promise<void> {
  const shares = shareClaim(amount, captured);
  await save(ctx, booking, { award: null, refundable: booking.refundable + captured });
  if (["held", "placing", "declined"].includes(booking.depositState)) {
    await endDeposit(ctx, booking, captured > 0 ? "captured" : "released");
  }
  await payOwner(ctx, {
    key: `claim:${booking.id}`,
    subject: subjectOf(booking),
    ownerId: booking.ownerId,
    title: booking.title,
    reason: "claim",
    amount,
    fromPlan: shares.fromPlan,
    fees: 0,
  });
  const { decision } = await readClaim(ctx, { bookingId: booking.id });
  if (decision) await saveClaim(ctx, booking, { decision: { ...decision, ...shares } });
}
