import { type NewEntry, credit, debit, subjectOf } from "../ledger/index.ts";
import type { Operation, OperationStatus } from "./tables.ts";

type Movement = Pick<NewEntry, "kind" | "postings">;

function captureMovement({ status, amount, userId, purpose, subjectId }: Operation, from: OperationStatus) {
  if (from === "open") {
    const source = status === "pending" ? debit("receivable", amount, userId) : debit("cash", amount);
    const use = purpose === "debt" ? credit("receivable", amount, userId) : credit("unearned", amount, subjectId);
    return { kind: "charge", postings: [source, use] } satisfies Movement;
  }
  if (status === "succeeded") {
    const postings = [debit("cash", amount), credit("receivable", amount, userId)];
    return { kind: "debit_settled", postings } satisfies Movement;
  }
  // A debit that fails before it clears is receivable already.
  if (from === "pending") return null;
  const postings = [debit("receivable", amount, userId), credit("cash", amount)];
  return { kind: "debit_returned", postings } satisfies Movement;
}

/** Cash leaves when the provider accepts a refund or a payout, not when it arrives. */
function outgoingMovement({ status, amount, userId }: Operation, kind: "refund" | "payout", from: OperationStatus) {
  const payable = kind === "refund" ? "refunds_payable" : "owner_payable";
  if (from === "open") {
    const postings = [debit(payable, amount, userId), credit("cash", amount)];
    return { kind: `${kind}_sent`, postings } satisfies Movement;
  }
  if (status !== "returned") return null;
  const postings = [debit("cash", amount), credit(payable, amount, userId)];
  return { kind: `${kind}_returned`, postings } satisfies Movement;
}

/** The entry for an operation that has just left the status `from`. Holds, releases and declines post nothing. */
export function entryFor(operation: Operation, from: OperationStatus): NewEntry | null {
  const { id, kind, status, title } = operation;
  if (kind === "hold" || kind === "release" || status === "declined") return null;
  const movement = kind === "capture" ? captureMovement(operation, from) : outgoingMovement(operation, kind, from);
  return movement && { ...movement, key: `${id}/${status}`, subject: subjectOf(operation), memo: title };
}
