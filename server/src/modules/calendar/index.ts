import type { Module } from "../../kernel/module.ts";
import { calendarEndpoints } from "./endpoints.ts";
import { eraseCalendars } from "./erase.ts";
import { feedEndpoints } from "./feed-endpoints.ts";
import { copyRules } from "./rules.ts";
import { readLinkedCalendars } from "./source-reads.ts";

export { bookableDuring } from "./bookable-during.ts";
export { type RentalLine, type SpanVerdict, checkAvailability, checkExtensions, findClashes } from "./checks.ts";
export { readTariffs } from "./date-prices.ts";
export { openRequests, requestsBlocked } from "./hooks.ts";
export { lockOwnListing, nowAt } from "./own-listings.ts";
export { extendDates, freeDates, markPickedUp, markReturned, resetEnds, takeDates } from "./rentals.ts";
export { blockForService, freeFromService, reviseServiceBlock } from "./service-blocks.ts";

export const calendarModule: Module = {
  endpoints: [...calendarEndpoints, ...feedEndpoints],
  jobs: [readLinkedCalendars],
  listeners: [copyRules, eraseCalendars],
};
