import { defineHook } from "../../kernel/hooks.ts";

/** Asked when a listing is reported. The listener refuses an id that it doesn't know. */
export const reportedListing = defineHook<{ listingId: string }, { ownerId: string; title: string }>();

/** Asked by the admin home: how many claims are waiting for a decision. */
export const waitingClaims = defineHook<void, number>();
