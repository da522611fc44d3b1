import { defineHook } from "../../kernel/hooks.ts";

/** Asked by the admin home: how many claims are waiting for a decision. */
export const waitingClaims = defineHook<void, number>();
