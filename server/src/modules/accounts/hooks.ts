import { defineHook } from "../../kernel/hooks.ts";

/** Asked before an account is deleted. A listener gives a sentence if the user has something open with it. */
export const deletionBlockers = defineHook<{ userId: string }, string | null>();

/** Runs in the transaction that deletes an account. The user's row stays, without anything that names them. */
export const accountDeleted = defineHook<{ userId: string }>();

/** Runs in the transaction that suspends an account. */
export const accountSuspended = defineHook<{ userId: string }>();
