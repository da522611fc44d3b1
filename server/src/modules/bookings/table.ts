import { BOOKING_STATUSES, STATUS_SENTENCES } from "@peer-rental/core/bookings";

import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { type Table, defineLifecycle } from "../lifecycle/index.ts";
import { listingsOf } from "../listings/index.ts";
import { performAfterCommit } from "../payments/index.ts";
import * as approval from "./approval.ts";
import { applyAwardPayment } from "./awards.ts";
import { changeLapsesAt } from "./change-effects.ts";
import { changeChargeInFlight } from "./change-records.ts";
import * as changes from "./changes.ts";
import { chargeBeingPaid } from "./charge-records.ts";
import * as charges from "./charges.ts";
import * as claims from "./claims.ts";
import { clashingRequestIds, requestIdsFor, takeBookedDates } from "./dates.ts";
import * as deposits from "./deposits.ts";
import { giveDiscount } from "./discounts.ts";
import * as disputes from "./disputes.ts";
import * as endings from "./endings.ts";
import * as facts from "./facts.ts";
import * as guards from "./guards.ts";
import * as handovers from "./handovers.ts";
import { announceBooking, noteReview } from "./history.ts";
import * as lateTime from "./late-time.ts";
import { dropLine } from "./lines.ts";
import { pickupReminderAt, remindOfPickup } from "./pickup-reminders.ts";
import { type BookingRecord, isAllBack, linesIn, lockBooking, lockRecords, openLateBill, save } from "./records.ts";
import * as returns from "./returns.ts";

const OWNER = ["owner"] as const;
const RENTER = ["renter"] as const;
const EITHER = ["renter", "owner"] as const;
const ADMIN = ["admin"] as const;
const SYSTEM = ["system"] as const;

const UNDER_WAY = ["approved", "active"] as const;
const HANDED_OVER = ["active", "returned"] as const;
const PAID_AND_OPEN = ["approved", "active", "returned"] as const;
/** An extra charge can outlast its booking. */
const AFTER_HANDOVER = ["active", "returned", "completed", "cancelled"] as const;

// The dates come first, so that nobody is charged for dates that they don't get.
const APPROVAL = [takeBookedDates, approval.chargeRenter, turnAwayRivalsIfPaid] as const;
const HANDOVER_GUARDS = [
  guards.somethingWaits,
  guards.timeIsLeft,
  guards.depositAllowsHandover,
  guards.noChangeInFlight,
] as const;
const PROPOSAL_GUARDS = [guards.noChangeWaits, guards.noPaymentInFlight, guards.somethingCanBeChanged] as const;
const CHARGE_GUARDS = [guards.chargeIsUndecided, guards.noExtraChargeInFlight] as const;
const AWARD_GUARDS = [guards.noAwardInFlight, guards.noDepositInFlight] as const;
const SETTLEMENT_GUARDS = [guards.problemIsOpen, guards.noPaymentInFlight, guards.noAwardInFlight] as const;

/** A booking's whole life. Nothing else changes its status. The diagram in docs/bookings.md is drawn from this. */
export const BOOKING_TABLE = {
  actions: {
    // The request
    approve: {
      by: OWNER,
      from: ["requested"],
      to: "approved",
      once: facts.isPaid,
      until: facts.answerBy,
      guards: [guards.paymentWorks],
      hasBegun: ({ paymentState }) => paymentState === "confirming" || paymentState === "failed",
      effects: APPROVAL,
    },
    approveInstantly: { by: SYSTEM, from: ["requested"], to: "approved", once: facts.isPaid, effects: APPROVAL },
    callOff: { by: SYSTEM, from: ["requested", "approved"], to: "cancelled", effects: [endings.callOff] },
    decline: {
      by: OWNER,
      from: ["requested"],
      to: "declined",
      until: facts.answerBy,
      guards: [guards.noPaymentInFlight],
      effects: [endings.declineRequest],
    },
    turnAway: { by: SYSTEM, from: ["requested"], to: "declined", effects: [endings.turnAwayRequest] },
    changeMethod: {
      by: RENTER,
      from: ["requested"],
      until: facts.answerBy,
      guards: [guards.paymentHasFailed],
      effects: [approval.changeMethod],
    },
    cancel: {
      by: EITHER,
      from: ["requested", "approved"],
      to: "cancelled",
      guards: [guards.ownerDeclinesInstead, guards.supportDecidesLateRefund, guards.noPaymentInFlight],
      effects: [endings.cancel],
    },

    // The deposit
    changeDepositCard: {
      by: RENTER,
      from: PAID_AND_OPEN,
      guards: [guards.depositWasDeclined],
      hasBegun: deposits.isPlacingOn,
      effects: [deposits.changeDepositCard],
    },
    waiveDeposit: { by: OWNER, from: UNDER_WAY, guards: [guards.depositWasDeclined], effects: [deposits.waiveDeposit] },

    // Out and back
    prepareHandover: { by: OWNER, from: UNDER_WAY, guards: HANDOVER_GUARDS, effects: [handovers.holdDepositEarly] },
    handover: {
      by: OWNER,
      from: UNDER_WAY,
      to: "active",
      guards: HANDOVER_GUARDS,
      effects: [handovers.handOver, turnAwayRivals],
    },
    dropLine: {
      by: OWNER,
      from: UNDER_WAY,
      to: "returned",
      once: isAllBack,
      guards: [guards.somethingWaits, guards.hasOtherLines, guards.noPaymentInFlight],
      effects: [dropLine],
    },
    reportReturned: {
      by: RENTER,
      from: ["active"],
      guards: [guards.somethingIsOut, guards.returnIsNotDenied],
      effects: [returns.reportReturned],
    },
    return: {
      by: OWNER,
      from: ["active"],
      to: "returned",
      once: isAllBack,
      guards: [guards.noPaymentInFlight, guards.somethingIsUnconfirmed],
      effects: [returns.markReturned],
    },
    reportLost: {
      by: OWNER,
      from: ["active"],
      to: "returned",
      once: isAllBack,
      guards: [guards.somethingMayBeLost, guards.noPaymentInFlight],
      effects: [claims.reportLost, turnAwayFromLostItems],
    },

    // Other dates, and more time. An extension is a change of the end, by the renter.
    change: { by: EITHER, from: UNDER_WAY, guards: PROPOSAL_GUARDS, effects: [changes.proposeChange] },
    extend: { by: RENTER, from: UNDER_WAY, guards: PROPOSAL_GUARDS, effects: [changes.proposeExtension] },
    acceptChange: {
      by: EITHER,
      from: UNDER_WAY,
      guards: [guards.otherSideProposed],
      hasBegun: changes.isBeingCharged,
      effects: [changes.acceptChange, turnAwayRivalsIfPaid],
    },
    declineChange: {
      by: EITHER,
      from: UNDER_WAY,
      guards: [guards.noPaymentInFlight, guards.otherSideProposed],
      effects: [changes.endChange],
    },
    withdrawChange: {
      by: EITHER,
      from: UNDER_WAY,
      guards: [guards.noPaymentInFlight, guards.thisSideProposed],
      effects: [changes.endChange],
    },
    billLateTime: {
      by: OWNER,
      from: HANDED_OVER,
      guards: [guards.changeIsAnswered, guards.noPaymentInFlight, guards.lateTimeIsUnpaid],
      hasBegun: (booking) => openLateBill(booking) !== undefined,
      effects: [lateTime.billLateTime],
    },

    // Money besides the rent
    discount: {
      by: OWNER,
      from: PAID_AND_OPEN,
      guards: [guards.noPaymentInFlight, guards.subtotalIsLeft],
      effects: [giveDiscount],
    },
    addCharge: {
      by: OWNER,
      from: HANDED_OVER,
      until: facts.claimBy,
      guards: [guards.chargesHaveRoom],
      effects: [charges.addCharge],
    },
    acceptCharge: {
      by: RENTER,
      from: AFTER_HANDOVER,
      guards: CHARGE_GUARDS,
      hasBegun: charges.isBeingPaid,
      effects: [charges.acceptCharge],
    },
    disputeCharge: { by: RENTER, from: AFTER_HANDOVER, effects: [charges.disputeCharge] },
    withdrawCharge: { by: OWNER, from: AFTER_HANDOVER, effects: [charges.withdrawCharge] },
    decideCharge: { by: ADMIN, from: AFTER_HANDOVER, guards: CHARGE_GUARDS, effects: [charges.decideCharge] },
    collectCharge: { by: SYSTEM, from: AFTER_HANDOVER, effects: [charges.collectRepaid] },

    // Claims
    fileClaim: {
      by: OWNER,
      from: HANDED_OVER,
      until: facts.claimBy,
      guards: [guards.somethingCanBeClaimed],
      effects: [claims.fileClaim],
    },
    editClaim: { by: OWNER, from: HANDED_OVER, guards: [guards.noAwardInFlight], effects: [claims.editClaim] },
    answerClaim: { by: RENTER, from: HANDED_OVER, effects: [claims.answerClaim] },
    acceptClaim: {
      by: RENTER,
      from: HANDED_OVER,
      guards: AWARD_GUARDS,
      hasBegun: claims.isBeingPaid,
      effects: [claims.acceptClaim],
    },
    decideClaim: { by: ADMIN, from: HANDED_OVER, guards: AWARD_GUARDS, effects: [claims.decideClaim] },
    followClaimPayouts: { by: SYSTEM, from: BOOKING_STATUSES, effects: [claims.followPayouts] },

    // Problems
    reportProblem: {
      by: EITHER,
      from: PAID_AND_OPEN,
      guards: [guards.hasSomethingToReport],
      effects: [disputes.reportProblem],
    },
    referToSupport: {
      by: SYSTEM,
      from: UNDER_WAY,
      guards: [guards.noProblemIsOpen],
      effects: [disputes.referToSupport],
    },
    settle: {
      by: ADMIN,
      from: PAID_AND_OPEN,
      to: "returned",
      once: isAllBack,
      guards: SETTLEMENT_GUARDS,
      effects: [disputes.closeProblem, returns.ruleOnReturn, disputes.letBookingStand],
    },
    cancelBeforeHandover: {
      by: ADMIN,
      from: ["approved"],
      to: "cancelled",
      guards: SETTLEMENT_GUARDS,
      effects: [disputes.closeProblem, disputes.cancelBeforeHandover],
    },
    // The money is refunded now. The booking carries on until its items are back and can no longer be claimed for.
    cancelAfterHandover: {
      by: ADMIN,
      from: HANDED_OVER,
      to: "returned",
      once: isAllBack,
      guards: [...SETTLEMENT_GUARDS, guards.noClaimIsOpen],
      effects: [disputes.closeProblem, returns.ruleOnReturn, disputes.cancelAfterHandover],
    },
    refund: { by: ADMIN, from: BOOKING_STATUSES, effects: [disputes.refundAtOurCost] },

    review: {
      by: EITHER,
      from: ["completed"],
      until: ({ reviewBy }) => reviewBy ?? null,
      guards: [guards.notYetReviewed],
      effects: [noteReview],
    },
  },

  answers: {
    paymentTaken: {
      awaits: ({ captureId }) => captureId,
      outcome: "succeeded",
      from: ["requested"],
      to: "approved",
      effects: [approval.confirmApproval, turnAwayRivals],
    },
    paymentDeclined: {
      awaits: ({ captureId }) => captureId,
      outcome: "declined",
      from: ["requested"],
      effects: [approval.askForAnotherMethod],
    },
    newHoldAnswered: { awaits: ({ nextHoldId }) => nextHoldId, from: ["requested"], effects: [approval.applyNewHold] },
    depositAnswered: {
      awaits: ({ nextDepositHoldId }) => nextDepositHoldId,
      from: PAID_AND_OPEN,
      effects: [deposits.applyDepositHold],
    },
    changePaid: {
      awaits: changeChargeInFlight,
      outcome: "succeeded",
      from: UNDER_WAY,
      effects: [changes.makeChange, turnAwayRivals],
    },
    changeUnpaid: {
      awaits: changeChargeInFlight,
      outcome: "declined",
      from: UNDER_WAY,
      effects: [changes.reopenChange],
    },
    extraChargeAnswered: {
      awaits: (booking) => chargeBeingPaid(booking)?.chargeId,
      from: AFTER_HANDOVER,
      effects: [charges.applyChargePayment],
    },
    lateTimeAnswered: {
      awaits: (booking) => openLateBill(booking)?.chargeId,
      from: HANDED_OVER,
      effects: [lateTime.applyLateTimeCharge],
    },
    awardAnswered: { awaits: ({ award }) => award?.captureId, from: HANDED_OVER, effects: [applyAwardPayment] },
  },

  deadlines: {
    remindOfRequest: {
      at: ({ remindAt }) => remindAt,
      unless: facts.awaitsPayment,
      from: ["requested"],
      effects: [approval.remindOfRequest],
    },
    expire: {
      at: facts.answerBy,
      unless: facts.awaitsPayment,
      from: ["requested"],
      to: "expired",
      effects: [endings.expireRequest],
    },
    complete: {
      at: facts.claimBy,
      unless: (booking) => booking.cancelledBySupport || facts.hasOpenBusiness(booking),
      from: ["returned"],
      to: "completed",
      effects: [endings.complete],
    },
    endCancelled: {
      at: facts.claimBy,
      unless: (booking) => !booking.cancelledBySupport || facts.hasOpenBusiness(booking),
      from: ["returned"],
      to: "cancelled",
      effects: [endings.complete],
    },
    holdDeposit: { at: facts.depositHoldAt, from: UNDER_WAY, effects: [deposits.holdDeposit] },
    renewDeposit: {
      at: ({ depositRenewsAt }) => depositRenewsAt,
      unless: ({ award }) => award !== null,
      from: PAID_AND_OPEN,
      effects: [deposits.holdDeposit],
    },
    lapseChange: {
      at: changeLapsesAt,
      unless: facts.awaitsPayment,
      from: PAID_AND_OPEN,
      effects: [changes.lapseChange],
    },
    remindOfPickup: { at: pickupReminderAt, from: UNDER_WAY, effects: [remindOfPickup] },
    referCharge: { at: charges.firstAnswerBy, from: AFTER_HANDOVER, effects: [charges.referUnanswered] },
    remindOfReturn: { at: facts.firstOfLines(facts.remindAt), from: ["active"], effects: [handovers.remindOfReturn] },
    markOverdue: {
      at: facts.firstOfLines(facts.unmarkedOverdueAt),
      from: ["active"],
      effects: [handovers.markOverdue],
    },
    letReturnStand: {
      at: facts.firstOfLines(facts.returnStandsAt),
      unless: facts.awaitsPayment,
      from: ["active"],
      to: "returned",
      once: isAllBack,
      effects: [returns.letReturnStand],
    },
    referUncollected: {
      at: facts.uncollectedAt,
      unless: (booking) => booking.disputed || facts.awaitsPayment(booking),
      from: UNDER_WAY,
      effects: [disputes.referUncollected],
    },
  },
} as const satisfies Table<BookingRecord, guards.Taker>;

export const bookingLife = defineLifecycle<BookingRecord, guards.Taker, typeof BOOKING_TABLE>(BOOKING_TABLE, {
  jobKind: "bookings.catch-up",
  lock: lockBooking,
  save,
  announce: announceBooking,
  sideNames: { renter: "the renter", owner: "the owner", admin: "support", system: "the marketplace" },
  statusRefusals: STATUS_SENTENCES,
});

// These effects take an action on other bookings, so they need the table and live beside it.

/** Declines the requests that are still open. One whose payment is being confirmed already has its dates. */
export async function turnAway(ctx: Context, bookingIds: string[], reason: string): Promise<void> {
  for (const booking of await lockRecords(ctx, bookingIds)) {
    if (booking.status !== "requested" || facts.awaitsPayment(booking)) continue;
    performAfterCommit(ctx, await bookingLife.runIfOpen(ctx, booking, "turnAway", { by: "system", reason }));
  }
}

async function turnAwayRivals(ctx: Context, booking: BookingRecord): Promise<void> {
  await turnAway(ctx, await clashingRequestIds(ctx, booking), "These dates are no longer free.");
}

/** Dates are taken for good only once they are paid for. Where there is a charge, its answer turns the rivals away. */
async function turnAwayRivalsIfPaid(ctx: Context, booking: BookingRecord): Promise<void> {
  if (!facts.awaitsPayment(booking)) await turnAwayRivals(ctx, booking);
}

async function turnAwayFromLostItems(ctx: Context, booking: BookingRecord): Promise<void> {
  const listings = await listingsOf(ctx, linesIn(booking, "lost"));
  const listingIds = idsOf(listings.filter(({ active }) => !active));
  await turnAway(ctx, await requestIdsFor(ctx, listingIds), "The item is no longer available.");
  // A listing with other units stays on, and loses only the requests that it no longer has room for.
  await turnAwayRivals(ctx, booking);
}
