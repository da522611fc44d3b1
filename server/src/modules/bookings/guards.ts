import {
  MAX_CHANGES,
  MAX_EXTRA_CHARGES,
  MAX_EXTRA_CHARGE_COUNT,
  type Side,
  isUndecidedCharge,
  roomForCharges,
} from "@peer-rental/core/bookings";
import { formatPrice } from "@peer-rental/core/money";

import type { Guard } from "../lifecycle/index.ts";
import { changeChargeInFlight, openChange, waitingChange } from "./change-records.ts";
import { chargeBeingPaid } from "./charge-records.ts";
import { claimableLines, hasOpenClaim } from "./claim-records.ts";
import { awaitsPayment, isLateCancellation, lineFacts, unpaidLateTime } from "./facts.ts";
import { type BookingRecord, keptLines, linesIn } from "./records.ts";

/** Who takes an action. `system` is another part of the server, such as the calendar. */
export type Taker = Side | "admin" | "system";

type BookingGuard = Guard<BookingRecord, Taker>;

export const noPaymentInFlight: BookingGuard = (booking) =>
  awaitsPayment(booking) && "A payment for this booking is still being confirmed. Try again in a few minutes.";

export const noAwardInFlight: BookingGuard = ({ award }) =>
  award !== null && "A claim's payment is still being confirmed. Try again in a few minutes.";

export const paymentWorks: BookingGuard = ({ paymentState }) =>
  paymentState === "failed" && "The renter's payment failed. You can approve once they give another method.";

export const paymentHasFailed: BookingGuard = ({ paymentState }) =>
  paymentState !== "failed" && "This request's payment is in order.";

export const depositWasDeclined: BookingGuard = ({ depositState }) =>
  depositState !== "declined" && "The deposit is in order.";

export const depositAllowsHandover: BookingGuard = ({ status, depositState }) =>
  status === "approved" &&
  depositState === "declined" &&
  "The deposit was declined. Wait for the renter to give another card, or waive it.";

export const somethingWaits: BookingGuard = (booking) =>
  linesIn(booking, "waiting").length === 0 && "Everything has been handed over.";

export const timeIsLeft: BookingGuard = (booking, { now }) =>
  linesIn(booking, "waiting").every((line) => now >= line.dueAt) &&
  "The rental's time has passed, so it can't be handed over.";

export const hasOtherLines: BookingGuard = (booking) =>
  keptLines(booking).length === 1 && "This is the only item. Cancel the booking instead.";

export const somethingIsUnconfirmed: BookingGuard = (booking) =>
  linesIn(booking, "out", "reported").length === 0 && "Nothing is with the renter.";

export const somethingIsOut: BookingGuard = (booking) => linesIn(booking, "out").length === 0 && "Nothing is with you.";

export const somethingMayBeLost: BookingGuard = (booking, { now }) =>
  !booking.lines.some((line) => lineFacts(booking, line, now).mayBeLost) &&
  "An item can be reported lost once it is 72 hours overdue.";

export const somethingCanBeChanged: BookingGuard = (booking) =>
  (linesIn(booking, "waiting", "out").length === 0 && "Everything has been returned.") ||
  (booking.changes.length >= MAX_CHANGES && `A booking can have at most ${MAX_CHANGES} changes.`);

/** A change whose payment was declined may be replaced by the side that proposed it. */
export const noChangeWaits: BookingGuard = (booking, { by }) => {
  const change = openChange(booking);
  if (!change || (change.paymentProblem && change.by === by)) return false;
  return `${change.isExtension ? "An extension" : "A change"} is already waiting for an answer.`;
};

export const otherSideProposed: BookingGuard = (booking, { by }) =>
  (openChange(booking)?.by ?? by) === by && "No change is waiting for your answer.";

export const thisSideProposed: BookingGuard = (booking, { by }) =>
  openChange(booking)?.by !== by && "You have no change waiting for an answer.";

export const changeIsAnswered: BookingGuard = (booking) => {
  const change = waitingChange(booking);
  if (!change) return false;
  return change.by === "owner"
    ? "Withdraw your change first."
    : `Answer the renter's ${change.isExtension ? "extension" : "change"} request first.`;
};

export const noChangeInFlight: BookingGuard = (booking) =>
  changeChargeInFlight(booking) !== null && "A change's payment is still being confirmed. Try again in a few minutes.";

export const chargesHaveRoom: BookingGuard = ({ charges }) =>
  (roomForCharges(charges) === 0 && `Extra charges can come to at most ${formatPrice(MAX_EXTRA_CHARGES)} a booking.`) ||
  (charges.length >= MAX_EXTRA_CHARGE_COUNT && `A booking can have at most ${MAX_EXTRA_CHARGE_COUNT} extra charges.`);

export const chargeIsUndecided: BookingGuard = ({ charges }) =>
  !charges.some(isUndecidedCharge) && "No extra charge is waiting for an answer.";

export const noExtraChargeInFlight: BookingGuard = (booking) =>
  chargeBeingPaid(booking) !== undefined &&
  "An extra charge's payment is still being confirmed. Try again in a few minutes.";

export const lateTimeIsUnpaid: BookingGuard = (booking, { now }) =>
  unpaidLateTime(booking, now).length === 0 && "There is no unpaid late time.";

export const subtotalIsLeft: BookingGuard = ({ subtotal }) => subtotal === 0 && "Nothing is left to take off.";

export const ownerDeclinesInstead: BookingGuard = ({ status }, { by }) =>
  by === "owner" && status === "requested" && "Decline the request instead.";

export const supportDecidesLateRefund: BookingGuard = (booking, { by, now }) =>
  booking.disputed &&
  isLateCancellation(booking, by, now) &&
  "Support is looking into this booking and will settle the refund.";

export const noProblemIsOpen: BookingGuard = ({ disputed }) =>
  disputed && "Support is already looking into this booking.";

export const problemIsOpen: BookingGuard = ({ disputed }) => !disputed && "This booking has no open problem.";

/** A renter's word that the owner has denied can't be given again until support has settled it. */
export const returnIsNotDenied: BookingGuard = (booking) =>
  booking.disputed &&
  linesIn(booking, "out").every((line) => line.returnDenied) &&
  "Support is looking into this return and will be in touch.";

/** The owner can deny a reported return even while another problem is open. */
export const hasSomethingToReport: BookingGuard = (booking, attempt) =>
  !(attempt.by === "owner" && linesIn(booking, "reported").length > 0) && noProblemIsOpen(booking, attempt);

export const somethingCanBeClaimed: BookingGuard = (booking) =>
  claimableLines(booking).length === 0 &&
  (booking.claims.length > 0
    ? "This booking already has a claim for everything that can be claimed."
    : "You can claim for an item once it is back, or report it lost.");

export const noDepositInFlight: BookingGuard = ({ nextDepositHoldId }) =>
  nextDepositHoldId !== null && "The deposit's hold is still being confirmed. Try again in a few minutes.";

export const noClaimIsOpen: BookingGuard = (booking) => hasOpenClaim(booking) && "Decide this booking's claim first.";

export const notYetReviewed: BookingGuard = ({ reviewedBy }, { by }) =>
  reviewedBy.some((side) => side === by) && "You have already reviewed this booking.";
