import { conflict, notFound } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import { type Cents, formatCents } from "@peer-rental/core/money";
import type { WaitingRefund } from "@peer-rental/core/payments";
import { DAY_MS } from "@peer-rental/core/time";

import { schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { credit, debit, lockMoney, postEntry, subjectOf } from "../ledger/index.ts";
import { notify } from "../notices/index.ts";
import { leftToRefund, lockDebt, reduceDebt, standingPayment } from "./debts.ts";
import { flagPayment } from "./flags.ts";
import { readReadyMethod } from "./methods.ts";
import { drawnOn, followUpOn, readOperation, recordOperation, selectOperations } from "./operations.ts";
import type { NewOperation, Operation } from "./tables.ts";

/** The same refund, or a part of it, drawn on another charge or on the same one again. */
function replacing(refund: Operation, target: Operation, amount = refund.amount, name = "again"): NewOperation {
  const { id, subjectType, subjectId, purpose, title, note, reference } = refund;
  const kept = { subjectType, subjectId, purpose, title, note, reference };
  return { ...drawnOn(target), ...kept, amount, key: `${id}/${name}`, kind: "refund", replacesId: id };
}

/** The debt that stands where a charge's money should be, if there is one. */
function debtBehind({ id, status, purpose, subjectId, disputed, isDisputeWon }: Operation): string | null {
  if (status === "declined" && purpose === "debt") return subjectId;
  return status === "declined" || status === "returned" || (disputed > 0 && !isDisputeWon) ? id : null;
}

/**
 * Finds another way for a refund that did not go through, and gives what to send now.
 *
 * - If its charge is too old, the payer is asked where to send it.
 * - If its charge came back or is disputed, it comes off that debt, or goes to the card that paid the debt.
 * - Otherwise it is flagged, and tried again the next day.
 */
export async function rerouteRefund(ctx: Context, refund: Operation): Promise<Operation[]> {
  const charge = await readOperation(ctx, refund.parentId as string);
  const debtId = debtBehind(charge);
  const debt = debtId ? await lockDebt(ctx, debtId) : null;
  const payment = debt && (await standingPayment(ctx, debt));
  const part = Math.min(refund.amount, payment ? await leftToRefund(ctx, payment) : (debt?.outstanding ?? 0));
  if (!debt || part === 0) {
    await (refund.cause === "too_old" || refund.destination ? askWhereToSend : tryAgainTomorrow)(ctx, refund, charge);
    return [];
  }

  // A dispute may be over only part of a charge. The rest of the refund can still be drawn on the charge.
  const rest = refund.amount - part;
  const toSend = rest > 0 ? [await recordOperation(ctx, replacing(refund, charge, rest, "rest"))] : [];
  if (payment) return [...toSend, await recordOperation(ctx, replacing(refund, payment, part))];

  const offset = rest > 0 ? await recordOperation(ctx, replacing(refund, charge, part)) : refund;
  await setAgainstDebt(ctx, offset, debt.id, part);
  return toSend;
}

async function setAgainstDebt(ctx: Context, refund: Operation, debtId: string, amount: Cents): Promise<void> {
  await ctx.db.updateTable("paymentOperations").set({ status: "dropped" }).where("id", "=", refund.id).execute();
  await postEntry(ctx, {
    key: `${refund.id}/offset`,
    kind: "refund_offset",
    subject: subjectOf(refund),
    memo: refund.title,
    postings: [debit("refunds_payable", amount, refund.userId), credit("receivable", amount, refund.userId)],
  });
  await reduceDebt(ctx, debtId, amount);
}

async function tryAgainTomorrow(ctx: Context, refund: Operation, charge: Operation): Promise<void> {
  await flagPayment(ctx, refund, "payment", `A refund of ${formatCents(refund.amount)} failed. ${refund.reason}`);
  await recordOperation(ctx, replacing(refund, charge), after(ctx.clock.now(), DAY_MS));
}

async function askWhereToSend(ctx: Context, refund: Operation, charge: Operation): Promise<void> {
  await recordOperation(ctx, { ...replacing(refund, charge), methodId: null, destination: "asked" });
  await notify(ctx, {
    userId: refund.userId,
    kind: "action",
    tab: "Bookings",
    title: `Where should we send your ${formatCents(refund.amount)}?`,
    body: `${refund.reason} Choose a card or an account for your refund for ${refund.title}.`,
    link: appLink("Bookings", "PaymentHistory"),
  });
}

const refundsOf = (ctx: Context, userId: string) =>
  selectOperations(ctx).where("userId", "=", userId).where("kind", "=", "refund");

export const listWaitingRefunds = (ctx: Context, userId: string): Promise<WaitingRefund[]> =>
  refundsOf(ctx, userId).where("destination", "=", "asked").where("status", "=", "open").orderBy("id").execute();

/** Gives a waiting refund its destination, and returns it to be sent. A second tap carries on with the first. */
export const directRefund = (ctx: Context, userId: string, id: string, methodId: string): Promise<Operation> =>
  inTransaction(ctx, async (ctx) => {
    const { subjectId } = await refundsOf(ctx, userId)
      .where("id", "=", id)
      .where("destination", "is not", null)
      .executeTakeFirstOrThrow(() => notFound("refund"));
    const { instrumentId } = await readReadyMethod(ctx, userId, methodId);
    await lockMoney(ctx, [subjectId]);
    await ctx.db
      .updateTable("paymentOperations")
      .set({ destination: "chosen", methodId, instrumentId, createdAt: ctx.clock.now() })
      .where((where) => where.and({ id, destination: "asked", status: "open" }))
      .execute();
    const refund = await readOperation(ctx, id);
    if (refund.methodId !== methodId) throw conflict("This refund has already been sent to another of your methods.");
    await schedule(ctx, followUpOn(refund));
    return refund;
  });
