import { type Generated, type Insertable, type Kysely, type Selectable, sql } from "kysely";

import type { TestToken } from "@peer-rental/core/payments";
import { DAY_MS } from "@peer-rental/core/time";

import { after } from "../../../kernel/clock.ts";
import type { Answer, DeclineCause, Dispute, OperationKind } from "../provider.ts";

interface OperationsTable {
  key: string;
  /** The call's parameters, to tell a repeat from a reused key. */
  request: string;
  kind: OperationKind;
  customerId: string;
  instrumentId: string;
  token: TestToken;
  parentKey: string | null;
  amount: number;
  refusal: string | null;
  cause: DeclineCause | null;
  expiresAt: Date | null;
  settlesAt: Date | null;
  returnsAt: Date | null;
  disputed: Generated<number>;
  disputedAt: Date | null;
  disputeWonAt: Date | null;
  ended: Generated<boolean>;
  refunded: Generated<number>;
  calls: Generated<number>;
}
export type BookedOperation = Selectable<OperationsTable>;
export type NewOperation = Insertable<OperationsTable>;

export const STATE_COLUMNS = [
  "key",
  "kind",
  "amount",
  "refusal",
  "expiresAt",
  "settlesAt",
  "returnsAt",
  "ended",
  "instrumentId",
  "cause",
  "disputed",
  "disputedAt",
  "disputeWonAt",
] as const;
export type OperationState = Pick<BookedOperation, (typeof STATE_COLUMNS)[number]>;

/** Kept out of the product's own `Tables`, so that no module can query them. */
export type Books = Kysely<{
  providerInstruments: {
    id: string;
    customerId: string;
    token: TestToken;
    isForPayouts: boolean;
    removed: Generated<boolean>;
    /** Null if it needs no verifying. */
    verifiedAt: Date | null;
  };
  providerOperations: OperationsTable;
  providerNotices: { id: string; key: string; dueAt: Date };
}>;

/** How long after it settles a bank transfer can still come back. */
export const RETURN_WINDOW_MS = 2 * DAY_MS;

export const countCall = { calls: sql<number>`provider_operations.calls + 1` };

function disputeAt({ disputed, disputedAt, disputeWonAt }: OperationState, now: Date): Dispute | undefined {
  if (!disputedAt || disputedAt > now || disputed === 0) return undefined;
  return { amount: disputed, isWon: disputeWonAt !== null && disputeWonAt <= now };
}

export function withheldAt(operation: OperationState, now: Date): number {
  const dispute = disputeAt(operation, now);
  return dispute && !dispute.isWon ? dispute.amount : 0;
}

/** Settlements, returns and disputes are dated when an operation is booked, so its state is a function of the time. */
export function answerAt(operation: OperationState, now: Date): Exclude<Answer, { status: "unknown" }> {
  const { refusal, kind, expiresAt, settlesAt, returnsAt } = operation;
  if (refusal) return { status: "declined", reason: refusal, cause: operation.cause ?? undefined };
  if (returnsAt && returnsAt <= now) {
    const reason = kind === "payout" ? "The bank sent the transfer back." : "The bank took the payment back.";
    return { status: "declined", reason };
  }
  if (!settlesAt) return { status: "succeeded", expiresAt: expiresAt ?? undefined, dispute: disputeAt(operation, now) };
  if (now < settlesAt) return { status: "pending", checkAt: settlesAt };
  const finalAt = after(settlesAt, RETURN_WINDOW_MS);
  return { status: "succeeded", checkAt: now < finalAt ? finalAt : undefined };
}

/** What the caller hears of an operation that has just been booked, or booked before. */
export function replyTo(request: string, operation: BookedOperation, now: Date): Answer {
  if (operation.request !== request) throw new Error(`The key ${operation.key} was used for another request.`);
  return operation.token === "card_timeout" && operation.calls === 1 ? { status: "unknown" } : answerAt(operation, now);
}

export function assertSendable(amount: number): void {
  if (!Number.isSafeInteger(amount) || amount <= 0) throw new Error(`${amount} is not an amount that can be sent.`);
}
