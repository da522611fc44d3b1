import { SALE_HOLD_HOURS } from "@peer-rental/core/sales";

import { type Guard, type Table, defineLifecycle } from "../lifecycle/index.ts";
import * as effects from "./effects.ts";
import { type SaleRow, type SaleSide, announceSale, lockSale, saveSale } from "./records.ts";

const isUnconfirmed: Guard<SaleRow, SaleSide> = ({ confirmed }) => confirmed && "This sale is already confirmed.";

const mayBeReported: Guard<SaleRow, SaleSide> = ({ payoutAt, problem }, { now }) =>
  (payoutAt === null || payoutAt <= now || problem !== null) &&
  `A problem can be reported once, within ${SALE_HOLD_HOURS} hours of the handover.`;

const problemIsOpen: Guard<SaleRow, SaleSide> = ({ problem }) => problem === null && "No problem is open on this sale.";

/** A sale's whole life. Nothing else changes its status. The diagram in docs/bookings.md is drawn from this. */
export const SALE_TABLE = {
  actions: {
    confirm: { by: ["owner"], from: ["paid"], guards: [isUnconfirmed], effects: [effects.confirm] },
    handover: { by: ["owner"], from: ["paid"], to: "handed_over", effects: [effects.handOver] },
    cancel: { by: ["buyer", "owner"], from: ["paid"], to: "refunded", effects: [effects.cancel] },
    report: { by: ["buyer"], from: ["handed_over"], guards: [mayBeReported], effects: [effects.reportProblem] },
    settle: { by: ["admin"], from: ["handed_over"], guards: [problemIsOpen], effects: [effects.settleForSeller] },
    settleAsRefund: {
      by: ["admin"],
      from: ["handed_over"],
      to: "refunded",
      guards: [problemIsOpen],
      effects: [effects.settleForBuyer],
    },
  },

  answers: {
    paymentTaken: {
      awaits: ({ chargeId }) => chargeId,
      outcome: "succeeded",
      from: ["confirming"],
      to: "paid",
      effects: [effects.completePurchase],
    },
    paymentDeclined: {
      awaits: ({ chargeId }) => chargeId,
      outcome: "declined",
      from: ["confirming"],
      to: "declined",
      effects: [effects.putBackOnSale],
    },
    paymentReturned: {
      awaits: ({ chargeId }) => chargeId,
      outcome: "returned",
      from: ["paid"],
      to: "refunded",
      effects: [effects.cancelUnpaid],
    },
  },

  deadlines: {
    paySeller: {
      at: ({ payoutAt }) => payoutAt,
      unless: ({ problem }) => problem !== null,
      from: ["handed_over"],
      effects: [effects.paySeller],
    },
  },
} as const satisfies Table<SaleRow, SaleSide>;

export const saleLife = defineLifecycle<SaleRow, SaleSide, typeof SALE_TABLE>(SALE_TABLE, {
  jobKind: "sales.pay-out",
  lock: lockSale,
  save: saveSale,
  announce: announceSale,
  sideNames: { buyer: "the buyer", owner: "the seller", admin: "support" },
  statusRefusals: {
    confirming: "The payment is still being confirmed.",
    declined: "The payment was declined.",
    paid: "The item hasn't been handed over yet.",
    handed_over: "The item has already been handed over.",
    refunded: "This sale was refunded.",
  },
});
