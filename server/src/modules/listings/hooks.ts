import { defineHook } from "../../kernel/hooks.ts";
import type { ListingRow } from "./tables.ts";

/** Runs in the transaction that creates or changes a listing, which is locked. A listener may throw to refuse. */
export const listingChanged = defineHook<{ before: ListingRow | null; after: ListingRow }>();

/** Runs in the transaction that creates a listing as a copy of another of the same owner. */
export const listingCopied = defineHook<{ sourceId: string; copyId: string }>();

/** Asked when someone other than the owner reads a listing. One `true` shows them its address and exact point. */
export const addressViewers = defineHook<{ listingId: string; viewerId: string }, boolean>();
