import { HOUR_MS } from "../time/index.ts";

/** How long an owner has to answer a request or an extension. */
export const ANSWER_WITHIN_MS = 24 * HOUR_MS;
/** A renter who cancels with more than this left before pickup gets everything back. */
export const FREE_CANCELLATION_MS = 48 * HOUR_MS;
/** How long before pickup a deposit is held, and how long before it lapses it is renewed. */
export const DEPOSIT_LEAD_MS = 24 * HOUR_MS;
export const OVERDUE_GRACE_MS = HOUR_MS;
export const LOST_AFTER_MS = 72 * HOUR_MS;
/** How long an owner has to contest a renter's "I returned it". */
export const RETURN_STANDS_AFTER_MS = 48 * HOUR_MS;
export const CLAIM_WINDOW_MS = 48 * HOUR_MS;

export const MAX_CONDITION_PHOTOS = 12;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAMED_LINES = 100;
