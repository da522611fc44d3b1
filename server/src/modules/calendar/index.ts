import type { Module } from "../../kernel/module.ts";
import { calendarEndpoints } from "./endpoints.ts";

export { bookableDuring } from "./bookable-during.ts";
export { type RentalLine, type SpanVerdict, checkAvailability, checkExtensions, findClashes } from "./checks.ts";
export { blockForService, freeFromService } from "./collisions.ts";
export { openRequests, requestsBlocked } from "./hooks.ts";
export { lockOwnListings, nowAt } from "./own-listings.ts";
export { extendDates, freeDates, markPickedUp, markReturned, resetEnds, takeDates } from "./rentals.ts";

export const calendarModule: Module = { endpoints: calendarEndpoints };
