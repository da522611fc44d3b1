import type { Module } from "../../kernel/module.ts";
import { calendarEndpoints } from "./endpoints.ts";
import { clearWhenArchived, eraseCalendars } from "./erase.ts";
import { feedEndpoints } from "./feed-endpoints.ts";
import { followQuantity } from "./quantity.ts";
import { copyRules } from "./rules.ts";
import { readLinkedCalendars } from "./source-reads.ts";

export { bookableDuring } from "./bookable-during.ts";
export { readTariffs } from "./date-prices.ts";
export { type SpanVerdict, checkAvailability } from "./checks.ts";
export { findHolders, markLost } from "./custody.ts";
export { type AgreedMove, endMoves, planMoves, reserveMoves } from "./moves.ts";
export { type RentalLine, findClashes } from "./lines.ts";
export { chosenUnitId, readUnits, readUnitsOfLines } from "./units.ts";
export { openRequests, requestsBlocked } from "./hooks.ts";
export { readHandovers } from "./handovers.ts";
export { previewOutsideDates, renameOutsideBlock, takeOutsideDates } from "./outside-blocks.ts";
export { lockOwnListing, nowAt } from "./own-listings.ts";
export { freeDates, markPickedUp, markReturned, takeDates } from "./rentals.ts";
export { readRules } from "./rules.ts";
export { blockForService, freeFromService, reviseServiceBlock } from "./service-blocks.ts";

export const calendarModule: Module = {
  endpoints: [...calendarEndpoints, ...feedEndpoints],
  jobs: [readLinkedCalendars],
  listeners: [followQuantity, copyRules, eraseCalendars, clearWhenArchived],
};
