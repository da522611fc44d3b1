import { invalid } from "@peer-rental/core/api";
import type { Subject } from "@peer-rental/core/ledger";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { announceChange } from "../../realtime/publish.ts";
import { credit, debit, isPosted, lockMoney, postEntry, subjectTotals } from "../ledger/index.ts";
import { releaseRefundedTax } from "../tax/index.ts";
import { drawnOn, outcomeOf, recordOperations, subjectOperations } from "./operations.ts";
import { subjectDebts } from "./refused-charges.ts";
import type { NewOperation, Operation } from "./tables.ts";

/** A refund that failed is tried again as another operation, so only the first of each line counts. */
const firstRefunds = (operations: Operation[]) =>
  operations.filter(({ kind, replacesId }) => kind === "refund" && !replacesId);

/** A declined charge that became a debt counts too. Its refund comes off the debt. An extra charge is the owner's, and doesn't count. */
function refundableCharges(operations: Operation[], debtIds: string[]): { charge: Operation; left: Cents }[] {
  const refunds = firstRefunds(operations);
  return operations
    .filter(
      (operation) =>
        operation.kind === "capture" &&
        operation.purpose !== "extra" &&
        (outcomeOf(operation) === "succeeded" || debtIds.includes(operation.id)),
    )
    .map((charge) => {
      const made = refunds.filter(({ parentId }) => parentId === charge.id);
      return { charge, left: charge.amount - sumOf(made, "amount") };
    });
}

interface RefundRequest {
  key: string;
  subject: Subject;
  amount: Cents;
  /** A short label for the payer, such as "Cancelled by the owner". */
  reason: string;
  /** Leaves the owner's share and the fees as they are. */
  atPlatformCost?: boolean;
}

/** Owes the payer a refund, spread over the subject's charges, oldest first. It gives the amount really refunded. */
export function recordRefund(ctx: Context, request: RefundRequest): Promise<Cents> {
  const { subject, amount, reason, atPlatformCost } = request;
  const key = `refund/${subject.id}/${request.key}`;
  return inTransaction(ctx, async (ctx) => {
    await lockMoney(ctx, [subject.id]);
    const operations = await subjectOperations(ctx, subject.id);
    if (await isPosted(ctx, key)) {
      const made = firstRefunds(operations).filter(({ reference }) => reference === key);
      return sumOf(made, "amount");
    }

    const charges = refundableCharges(operations, idsOf(await subjectDebts(ctx, subject.id)));
    const refundable = sumOf(charges, "left");
    if (atPlatformCost && amount > refundable) {
      throw invalid("amount", `Only ${formatCents(refundable)} of the charge is left to refund.`);
    }
    if (amount < 0 || (!atPlatformCost && amount > (await subjectTotals(ctx, subject.id)).unearned)) {
      throw new Error(`Can't refund ${amount} from the unearned money of ${subject.id}.`);
    }

    const refunds: NewOperation[] = [];
    for (const { charge, left } of charges) {
      const part = Math.min(left, amount - sumOf(refunds, "amount"));
      const terms = { key: `${key}/${charge.id}`, amount: part, note: reason, reference: key };
      if (part > 0) refunds.push({ ...drawnOn(charge), ...terms, kind: "refund" });
    }
    const refunded = sumOf(refunds, "amount");
    const payerId = charges[0]?.charge.userId;
    await postEntry(ctx, {
      key,
      kind: "refund",
      subject,
      memo: reason,
      postings: [
        atPlatformCost ? debit("platform_costs", amount) : debit("unearned", amount, subject.id),
        credit("refunds_payable", refunded, payerId),
        // The part that support already refunded is not refunded again: it repays the platform.
        credit("platform_costs", amount - refunded),
      ],
    });
    await releaseRefundedTax(ctx, subject, refundable - refunded);
    await recordOperations(ctx, refunds);
    if (payerId) announceChange(ctx, [payerId], ["payments"]);
    return refunded;
  });
}
