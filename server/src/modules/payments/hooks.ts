import { defineHook } from "../../kernel/hooks.ts";
import type { Operation } from "./tables.ts";

/** Runs first in the transaction that commits the outcome of holds and captures, for a listener to take its locks. */
export const outcomesComing = defineHook<Operation[]>();

/**
 * Runs once for each hold and capture, in the transaction that commits its outcome, and again if a charge comes back.
 * A listener that throws rolls the outcome back, so one that no longer wants the money records a release or a refund.
 */
export const outcomesRecorded = defineHook<Operation[]>();

/** A bank debit is no longer pending: it cleared or came back. */
export const debitEnded = defineHook<{ subjectId: string }>();

/** A payout's transfer was accepted, arrived, was refused or came back. */
export const transferChanged = defineHook<Operation>();

/** Asked before a method is removed. A listener gives a sentence if it still needs the method. */
export const methodDependents = defineHook<{ methodId: string }, string | null>();
