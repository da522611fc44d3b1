import type { Module } from "../../kernel/module.ts";
import { adminEndpoints } from "./admin-endpoints.ts";
import { changeEndpoints } from "./change-endpoints.ts";
import { chargeEndpoints } from "./charge-endpoints.ts";
import { chargeListeners, collectJob } from "./charge-listeners.ts";
import { bookingEndpoints } from "./endpoints.ts";
import { bookingListeners, suspensionJob } from "./listeners.ts";
import { bookingLife } from "./table.ts";
import { mendZones } from "./zone-mending.ts";

export { type ActionCall, act, actAsAdmin, refusePayment } from "./acting.ts";
export { depositHeld } from "./awards.ts";
export { leadingClaim, missingClaim } from "./claim-records.ts";
export { type Draft, createRequests } from "./create.ts";
export { readDepositCard } from "./deposits.ts";
export { MAIL_RECEIPT } from "./endings.ts";
export { readReceipt } from "./receipt.ts";
export { assertAmountShown, paymentUnconfirmed } from "./facts.ts";
export { CHECKOUT_REFERENCE } from "./listeners.ts";
export { lockRecords, readParties, readRecord, sideIn, sideOf } from "./records.ts";
export { declineRequestsBetween, declineRequestsFor, hasBookingUnderWay, recordReview } from "./services.ts";
export { bookingLife } from "./table.ts";
export { PEOPLE, showBooking, showBookings } from "./view.ts";

export const bookingsModule: Module = {
  endpoints: [...bookingEndpoints, ...changeEndpoints, ...chargeEndpoints, ...adminEndpoints],
  jobs: [bookingLife.job, suspensionJob, collectJob, mendZones],
  listeners: [...bookingListeners, ...chargeListeners],
};
