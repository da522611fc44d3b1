import type { Page } from "@peer-rental/core/api";
import type { Cents } from "@peer-rental/core/money";
import type { EntryPurpose, MethodKind, TestToken } from "@peer-rental/core/payments";

export type OperationKind = "hold" | "capture" | "release" | "refund" | "payout";

/**
 * Why a call was declined, where that changes what happens next. `balance_short`: the marketplace's own balance can't
 * cover a payout. `too_old`: a charge can no longer be refunded the way it came.
 */
export type DeclineCause = "balance_short" | "too_old";

/** A payer's dispute of a card charge. The processor keeps `amount` back unless the marketplace wins. */
export interface Dispute {
  amount: Cents;
  isWon: boolean;
}

/** Where an operation stands now. One that was `pending` or `succeeded` turns `declined` if the money comes back. */
export type Answer =
  | {
      status: "succeeded" | "pending";
      /** When a hold lapses. */
      expiresAt?: Date;
      /** When there may next be news: the day it should settle, or the last on which it can come back. */
      checkAt?: Date;
      /** A charge has one dispute at most, and one that is won stays won. */
      dispute?: Dispute;
    }
  | { status: "declined"; /** A sentence for the payer. */ reason: string; cause?: DeclineCause }
  | { status: "unknown" };

/** A saved card or bank account. */
export interface Instrument {
  id: string;
  customerId: string;
  kind: MethodKind;
  label: string;
  /** The same for one card or account, whoever saves it. */
  fingerprint: string;
  /** A bank account that the processor has yet to verify. It can't pay until `listMethods` gives it without this. */
  isWaiting?: boolean;
}

export type Saved = { instrument: Instrument; refusal?: never } | { instrument?: never; refusal: string };

export interface StatementLine {
  key: string;
  kind: OperationKind;
  amount: Cents;
  status: Exclude<Answer["status"], "unknown">;
  /** A hold that still reserves money. */
  isHeld: boolean;
  /** The card or account that the money came from or went to. */
  instrumentId: string;
  /** What a dispute that has not been won keeps back from a charge. */
  withheld: Cents;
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

  /**
   * Starts a visit to the processor's own page, where a person enters a card or an account. Once they have finished,
   * `token` can be saved, by that person alone. Without this call, the app offers the local provider's test tokens.
   */
  openEntryPage?(userId: string, purpose: EntryPurpose): Promise<{ url: string; token: string }>;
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
  /** Goes back the way that the charge came, or to `toInstrumentId` if the charge is too old for that. */
  refund(call: { key: string; captureKey: string; amount: Cents; toInstrumentId?: string }): Promise<Answer>;
  payout(call: { key: string; ownerId: string; instrumentId: string; amount: Cents }): Promise<Answer>;

  /** An answer for each key, in their order. It is null if no call with that key has arrived. */
  lookUp(keys: string[]): Promise<(Answer | null)[]>;
  /** Which operations have news. They come late, repeated and in any order, until they are acknowledged. */
  notices(): Promise<{ id: string; key: string }[]>;
  acknowledge(noticeIds: string[]): Promise<void>;
  /** The provider's own record of its operations. Those that we made come in the order of their keys. */
  statement(query: StatementQuery): Promise<Page<StatementLine>>;
}

/** A provider in the processor's test mode, with what the contract's checks need to drive it. */
export interface ProviderTestKit {
  provider: PaymentsProvider;
  /** The processor's own token for a card or an account that behaves like this one of the local provider's. */
  tokenFor(behaviour: TestToken): string;
  /** Moves the processor's test clock on. */
  passDays(days: number): Promise<unknown>;
}

/** What the module named by `PAYMENTS_ADAPTER` exports. It reads its own keys from the environment. */
export interface PaymentsAdapter {
  createProvider(environment: Record<string, string | undefined>): PaymentsProvider | Promise<PaymentsProvider>;
  /** Needed only by `peer-rental check-adapter`. */
  createTestKit?(environment: Record<string, string | undefined>): ProviderTestKit | Promise<ProviderTestKit>;
}
