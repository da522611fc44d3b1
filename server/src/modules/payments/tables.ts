import type { Generated, Insertable, Selectable } from "kysely";

import type { MethodKind } from "@peer-rental/core/payments";

import type { DeclineCause, OperationKind } from "../../providers/payments/index.ts";
import type { SubjectColumns } from "../ledger/index.ts";

export type Purpose =
  "rental" | "deposit" | "extension" | "change" | "extra" | "late_time" | "claim" | "sale" | "debt" | "payout";

/**
 * `open` is recorded but unanswered, and may or may not have reached the provider. `returned` went through and came
 * back. `dropped` never had to be sent: a release with nothing to release, or a refund set against a debt.
 */
export type OperationStatus = "open" | "pending" | "succeeded" | "declined" | "returned" | "dropped";

interface OperationsTable extends SubjectColumns {
  /** Also the idempotency key that the provider gets. */
  id: string;
  /** The caller's name for it. Recording under the same key gives the same operation. */
  key: string;
  kind: OperationKind;
  purpose: Purpose;
  userId: string;
  methodId: string | null;
  instrumentId: string;
  /** The hold of a capture or a release; the capture of a refund. */
  parentId: string | null;
  /** The refund that failed, on the one that tries again. */
  replacesId: string | null;
  amount: number;
  title: string;
  /** Why a refund was made. */
  note: string | null;
  /** The caller's own, handed back in the hooks. */
  reference: string | null;
  /** Set on both halves of a hold that is captured at once. */
  isCharge: Generated<boolean>;
  status: Generated<OperationStatus>;
  /** Why it was declined or came back. */
  reason: string | null;
  cause: DeclineCause | null;
  /** How much of a charge its payer has disputed. It stays set after the dispute is won. */
  disputed: Generated<number>;
  isDisputeWon: Generated<boolean>;
  /** Set on a refund of a charge that is too old: its payer is `asked` where to send it, and then has `chosen`. */
  destination: "asked" | "chosen" | null;
  /** A hold that nothing has claimed by then is released. */
  claimBy: Date | null;
  expiresAt: Date | null;
  /** When a pending operation should clear. */
  expectedAt: Date | null;
  /** A hold whose release has been recorded. */
  releasing: Generated<boolean>;
  endedAt: Date | null;
  endedBy: "capture" | "release" | null;
  createdAt: Date;
}
export type Operation = Selectable<OperationsTable>;
export type NewOperation = Omit<Insertable<OperationsTable>, "id" | "createdAt">;

interface MethodsTable {
  id: string;
  userId: string;
  instrumentId: string;
  kind: MethodKind;
  label: string;
  fingerprint: string;
  isDefault: boolean;
  /** Another user has saved the same card or account. */
  isShared: Generated<boolean>;
  isWaiting: Generated<boolean>;
  removedAt: Date | null;
}
export type PaymentMethodRow = Selectable<MethodsTable>;

export interface DebtRow {
  /** The id of the capture that came back, is disputed, or was declined and is owed anyway. */
  id: string;
  userId: string;
  title: string;
  reason: string;
  outstanding: number;
  /** The latest charge made to pay it. */
  paymentId: string | null;
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    paymentOperations: OperationsTable;
    paymentMethods: MethodsTable;
    debts: DebtRow;
  }
}
