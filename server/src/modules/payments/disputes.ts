import { appLink } from "@peer-rental/core/links";
import { formatCents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";
import type { Dispute } from "../../providers/payments/index.ts";
import { announceChange } from "../../realtime/publish.ts";
import { credit, debit, postEntry, subjectOf } from "../ledger/index.ts";
import { notify } from "../notices/index.ts";
import type { Verdict } from "./ask.ts";
import { leftToRefund, lockDebt, openDebt, reduceDebt, standingPayment } from "./debts.ts";
import { drawnOn, readOperation, recordOperations } from "./operations.ts";
import type { NewOperation, Operation } from "./tables.ts";

/** A dispute only opens and is then won, so an answer that is repeated or overtaken brings no news of it. */
export function newDispute({ disputed, isDisputeWon }: Operation, verdict: Verdict): Dispute | undefined {
  const dispute = verdict.status === "succeeded" ? verdict.dispute : undefined;
  return dispute && (disputed === 0 || (dispute.isWon && !isDisputeWon)) ? dispute : undefined;
}

/** Books any news of a charge's dispute, with the subject's money locked. It gives the refunds to send. */
export async function followDispute(ctx: Context, heardOf: Operation, verdict: Verdict): Promise<Operation[]> {
  if (!newDispute(heardOf, verdict)) return [];
  const charge = await readOperation(ctx, heardOf.id);
  const dispute = newDispute(charge, verdict);
  if (!dispute) return [];

  await ctx.db
    .updateTable("paymentOperations")
    .set({ disputed: charge.disputed || dispute.amount, isDisputeWon: dispute.isWon })
    .where("id", "=", charge.id)
    .execute();
  announceChange(ctx, [charge.userId], ["payments"]);
  if (!dispute.isWon) await oweDisputedAmount(ctx, charge, dispute.amount);
  // A dispute that was won before we heard of it has left nothing to book.
  return dispute.isWon && charge.disputed > 0 ? payBack(ctx, charge) : [];
}

async function oweDisputedAmount(ctx: Context, charge: Operation, amount: number): Promise<void> {
  await postEntry(ctx, {
    key: `${charge.id}/disputed`,
    kind: "dispute_opened",
    subject: subjectOf(charge),
    memo: charge.title,
    postings: [debit("receivable", amount, charge.userId), credit("cash", amount)],
  });
  await openDebt(ctx, { ...charge, amount, reason: "Your bank took it back while it looks into your dispute." });
}

/** The money has come back, so what is left of the debt ends, and the payer gets back the part that they had made good. */
async function payBack(ctx: Context, charge: Operation): Promise<Operation[]> {
  const { id, userId, title, disputed } = charge;
  const debt = await lockDebt(ctx, id);
  const payment = await standingPayment(ctx, debt);
  const ended = payment ? 0 : debt.outstanding;
  const madeGood = disputed - ended;
  await postEntry(ctx, {
    key: `${id}/dispute-won`,
    kind: "dispute_won",
    subject: subjectOf(charge),
    memo: title,
    postings: [
      debit("cash", disputed),
      credit("receivable", ended, userId),
      credit("refunds_payable", madeGood, userId),
    ],
  });
  await reduceDebt(ctx, id, ended);
  await notify(ctx, {
    userId,
    tab: "Bookings",
    title: `Your bank has closed the dispute over ${title}`,
    body:
      madeGood > 0
        ? `We are sending back the ${formatCents(madeGood)} that you had made good.`
        : "You owe nothing for it.",
    link: appLink("Bookings", "PaymentHistory"),
  });

  // What the payer paid goes back to that card. Refunds that were set against the debt now come from the charge.
  const toCard = payment ? Math.min(madeGood, await leftToRefund(ctx, payment)) : 0;
  const refundOn = (target: Operation, amount: number): NewOperation => ({
    ...drawnOn(target),
    ...{ key: `${id}/payback/${target.id}`, kind: "refund", amount, note: "The dispute is over", reference: null },
    ...{ purpose: "debt", subjectType: "debt", subjectId: id },
  });
  const refunds = [refundOn(payment ?? charge, toCard), refundOn(charge, madeGood - toCard)];
  return recordOperations(
    ctx,
    refunds.filter(({ amount }) => amount > 0),
  );
}
