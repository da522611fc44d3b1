import type { Module } from "../../kernel/module.ts";
import { adminEndpoints } from "./admin-endpoints.ts";
import { catchUpJob } from "./catch-up.ts";
import { bookingEndpoints } from "./endpoints.ts";
import { extensionEndpoints } from "./extension-endpoints.ts";
import { bookingListeners, suspensionJob } from "./listeners.ts";

export { award, awardMade, depositHeld } from "./awards.ts";
export { changeBooking, makeMove, ruleOn } from "./changing.ts";
export { type Draft, createRequests } from "./create.ts";
export { readDepositCard } from "./deposits.ts";
export { assertAmountShown } from "./facts.ts";
export { markLost } from "./handovers.ts";
export { noticeOf, recordEvent, sharePhotos, titleOf } from "./history.ts";
export { CHECKOUT_REFERENCE } from "./listeners.ts";
export { type BookingRecord, readRecord, save as saveBooking, sideIn, sideOf } from "./records.ts";
export { declineRequestsFor, hasBookingUnderWay, readParties, recordReview } from "./services.ts";
export { PEOPLE, showBookings } from "./view.ts";

export const bookingsModule: Module = {
  endpoints: [...bookingEndpoints, ...extensionEndpoints, ...adminEndpoints],
  jobs: [catchUpJob, suspensionJob],
  listeners: bookingListeners,
};
