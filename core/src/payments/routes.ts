import { z } from "zod";

import { defineRoute, doneSchema, idParams, idSchema, pageOf, pageQuery } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";
import { debtSchema, moneyEventSchema, waitingRefundSchema } from "./activity.ts";
import { entryPurposeSchema, paymentMethodSchema, providerTokenBody } from "./methods.ts";
import { reconciliationSchema } from "./reconciliation.ts";

export const paymentRoutes = {
  listMethods: defineRoute({
    method: "GET",
    path: "/payment-methods",
    topic: "payments",
    summary: "List your cards and bank accounts",
    response: pageOf(paymentMethodSchema),
  }),
  addMethod: defineRoute({
    method: "POST",
    path: "/payment-methods",
    topic: "payments",
    summary: "Save a card or a bank account",
    body: providerTokenBody,
    response: paymentMethodSchema,
  }),
  openEntryPage: defineRoute({
    method: "POST",
    path: "/payment-entry-pages",
    topic: "payments",
    summary: "Start entering a card or an account on the processor's page. Null if the processor has none",
    body: z.object({ purpose: entryPurposeSchema }),
    response: z.object({ page: z.object({ url: z.string(), token: z.string() }).nullable() }),
  }),
  chooseDefault: defineRoute({
    method: "POST",
    path: "/payment-methods/:id/default",
    topic: "payments",
    summary: "Make a method your default",
    params: idParams,
    response: doneSchema,
  }),
  removeMethod: defineRoute({
    method: "DELETE",
    path: "/payment-methods/:id",
    topic: "payments",
    summary: "Remove a method that no money depends on",
    params: idParams,
    response: doneSchema,
  }),
  history: defineRoute({
    method: "GET",
    path: "/payments",
    topic: "payments",
    summary: "List your holds, charges and refunds, newest first",
    query: pageQuery,
    response: pageOf(moneyEventSchema),
  }),
  listDebts: defineRoute({
    method: "GET",
    path: "/debts",
    topic: "payments",
    summary: "List what you owe for charges that came back",
    response: pageOf(debtSchema),
  }),
  payDebt: defineRoute({
    method: "POST",
    path: "/debts/:id/pay",
    topic: "payments",
    summary: "Pay a debt by card",
    movesMoney: true,
    params: idParams,
    body: z.object({ paymentMethodId: idSchema, expectedTotal: centsSchema }),
    response: debtSchema,
  }),
  listWaitingRefunds: defineRoute({
    method: "GET",
    path: "/refunds/waiting",
    topic: "payments",
    summary: "List your refunds that can't go back the way they came",
    response: pageOf(waitingRefundSchema),
  }),
  directRefund: defineRoute({
    method: "POST",
    path: "/refunds/:id/destination",
    topic: "payments",
    summary: "Send a waiting refund to one of your saved methods",
    movesMoney: true,
    params: idParams,
    body: z.object({ paymentMethodId: idSchema }),
    response: doneSchema,
  }),
  reconcile: defineRoute({
    method: "GET",
    path: "/admin/reconciliation",
    topic: "payments",
    summary: "Compare the ledger with the provider's books",
    access: "admin",
    response: reconciliationSchema,
  }),
  providerTotals: defineRoute({
    method: "GET",
    path: "/sandbox/provider/:userId",
    topic: "sandbox",
    summary: "Read the provider's own totals for a user",
    access: "public",
    params: z.object({ userId: idSchema }),
    response: z.object({ held: centsSchema, captured: centsSchema, refunded: centsSchema, paidOut: centsSchema }),
  }),
};
