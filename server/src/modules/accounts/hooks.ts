import { defineHook } from "../../kernel/hooks.ts";

/** Asked before an account is deleted. A listener gives a sentence if the user has something open with it. */
export const deletionBlockers = defineHook<{ userId: string }, string | null>();

/** Erases a user's data once their account has closed. It runs more than once. The user's row stays, without their name. */
export const accountDeleted = defineHook<{ userId: string }>();

/** Runs in the transaction that suspends an account, or closes it for deletion, before the user's row is locked. */
export const accountSuspended = defineHook<{ userId: string }>();
