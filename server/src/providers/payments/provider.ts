import type { Page } from "@peer-rental/core/api";
import type { Cents } from "@peer-rental/core/money";
import type { MethodKind } from "@peer-rental/core/payments";

export type OperationKind = "hold" | "capture" | "release" | "refund" | "payout";

/** Where an operation stands now. One that was `pending` or `succeeded` turns `declined` if the money comes back. */
export type Answer =
  | {
      status: "succeeded" | "pending";
      /** When a hold lapses. */
      expiresAt?: Date;
      /** When there may next be news: the day it should settle, or the last on which it can come back. */
      checkAt?: Date;
    }
  | { status: "declined"; /** A sentence for the payer. */ reason: string }
  | { status: "unknown" };

/** A saved card or bank account. */
export interface Instrument {
  id: string;
  customerId: string;
  kind: MethodKind;
  label: string;
  /** The same for one card or account, whoever saves it. */
  fingerprint: string;
}

export type Saved = { instrument: Instrument; refusal?: never } | { instrument?: never; refusal: string };

export interface StatementLine {
  key: string;
  kind: OperationKind;
  amount: Cents;
  status: Exclude<Answer["status"], "unknown">;
  /** A hold that still reserves money. */
  isHeld: boolean;
}

/** Asks for every line, for one user's, or for those with the given keys. */
export interface StatementQuery {
  userId?: string;
  keys?: string[];
  cursor?: string;
}

/**
 * A payment processor. Every money call takes our idempotency `key`: a repeat takes effect once, and a key reused for
 * something else is rejected. A hold or a capture is named by the key that made it. No amount is ever zero.
 */
export interface PaymentsProvider {
  /** It moves no real money, and receipts say so. */
  readonly isTestMode: boolean;

  listMethods(userId: string): Promise<Instrument[]>;
  addMethod(userId: string, token: string): Promise<Saved>;
  removeMethod(instrumentId: string): Promise<void>;
  addPayoutAccount(ownerId: string, token: string): Promise<Saved>;

  /** On a bank account it reserves nothing and never lapses. */
  hold(call: { key: string; instrumentId: string; amount: Cents }): Promise<Answer>;
  /** Frees whatever it leaves of the hold. A bank debit is `pending` until it settles. */
  capture(call: { key: string; holdKey: string; amount: Cents }): Promise<Answer>;
  /** Succeeds on a hold that has lapsed. */
  release(call: { key: string; holdKey: string }): Promise<Answer>;
  refund(call: { key: string; captureKey: string; amount: Cents }): Promise<Answer>;
  payout(call: { key: string; ownerId: string; instrumentId: string; amount: Cents }): Promise<Answer>;

  /** An answer for each key, in their order. It is null if no call with that key has arrived. */
  lookUp(keys: string[]): Promise<(Answer | null)[]>;
  /** Which operations have news. They come late, repeated and in any order, until they are acknowledged. */
  notices(): Promise<{ id: string; key: string }[]>;
  acknowledge(noticeIds: string[]): Promise<void>;
  /** The provider's own record of its operations. Those that we made come in the order of their keys. */
  statement(query: StatementQuery): Promise<Page<StatementLine>>;
}
