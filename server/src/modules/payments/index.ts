import type { Module } from "../../kernel/module.ts";
import { accountDeleted, deletionBlockers } from "../accounts/index.ts";
import { paymentEndpoints, providerEndpoints } from "./endpoints.ts";
import { followUp, readNotices } from "./jobs.ts";
import { reconcileNightly } from "./reconcile/nightly.ts";
import { checkWaitingMethods, detachRemovedMethods, markRemoved, paymentsBlockingDeletion } from "./wallet.ts";

export { moneyTimeline, paymentHistory } from "./activity.ts";
export { listDebts } from "./debts.ts";
export { claimHolds, recordCapture, recordCharge, recordHolds, recordRelease, releaseHolds } from "./holds.ts";
export { debitEnded, methodDependents, outcomesComing, outcomesRecorded, transferChanged } from "./hooks.ts";
export { assertMayPay, assertMayTry, defaultCard, readMethod, showMethods } from "./methods.ts";
export {
  assertSucceeded,
  isLiveHold,
  operationsRecordedBy,
  outcomeOf,
  readOperation,
  recordOperation,
  subjectOperations,
} from "./operations.ts";
export { performAfterCommit, performOperations, recordAnswers, sendOperations } from "./perform.ts";
export { recordRefund } from "./refunds.ts";
export { oweRefusedCharge, owedFor } from "./refused-charges.ts";
export type { Operation, PaymentMethodRow } from "./tables.ts";

export const paymentsModule: Module = {
  endpoints: paymentEndpoints,
  sandboxEndpoints: providerEndpoints,
  jobs: [followUp, readNotices, detachRemovedMethods, checkWaitingMethods, reconcileNightly],
  listeners: [
    deletionBlockers.on((ctx, { userId }) => paymentsBlockingDeletion(ctx, userId)),
    accountDeleted.on((ctx, { userId }) => markRemoved(ctx, userId)),
  ],
};
