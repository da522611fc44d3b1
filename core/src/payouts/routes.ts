import { z } from "zod";

import { defineRoute, idParams, pageOf, pageQuery } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";
import { debtSchema, moneyEventSchema, paymentMethodSchema, providerTokenBody } from "../payments/index.ts";
import { payoutAccountSchema, payoutSchema, payoutSummarySchema, upcomingEarningSchema } from "./payout.ts";

export const payoutRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/payouts",
    topic: "payouts",
    summary: "List your payouts, newest first",
    query: pageQuery,
    response: pageOf(payoutSchema),
  }),
  summary: defineRoute({
    method: "GET",
    path: "/payouts/summary",
    topic: "payouts",
    summary: "Read your balance, what is coming and your monthly earnings",
    response: payoutSummarySchema,
  }),
  account: defineRoute({
    method: "GET",
    path: "/me/payout-account",
    topic: "payouts",
    summary: "Read the bank account that you are paid into",
    response: payoutAccountSchema,
  }),
  setAccount: defineRoute({
    method: "PUT",
    path: "/me/payout-account",
    topic: "payouts",
    summary: "Set the bank account that you are paid into, and send again what failed",
    body: providerTokenBody,
    response: payoutAccountSchema,
  }),
  userMoney: defineRoute({
    method: "GET",
    path: "/admin/users/:id/money",
    topic: "payouts",
    summary: "Read a user's methods, debts, balance and latest payments and payouts",
    access: "admin",
    params: idParams,
    response: z.object({
      methods: z.array(paymentMethodSchema),
      debts: z.array(debtSchema),
      payments: z.array(moneyEventSchema),
      /** Where there are older payments, the cursor at which their list goes on. */
      paymentsCursor: z.string().nullable(),
      account: payoutAccountSchema,
      balance: centsSchema,
      upcoming: z.array(upcomingEarningSchema),
      upcomingTotal: centsSchema,
      payouts: z.array(payoutSchema),
      payoutsCursor: z.string().nullable(),
    }),
  }),
  userPayments: defineRoute({
    method: "GET",
    path: "/admin/users/:id/payments",
    topic: "payments",
    summary: "List a user's holds, charges and refunds, newest first",
    access: "admin",
    params: idParams,
    query: pageQuery,
    response: pageOf(moneyEventSchema),
  }),
  userPayouts: defineRoute({
    method: "GET",
    path: "/admin/users/:id/payouts",
    topic: "payouts",
    summary: "List a user's payouts, newest first",
    access: "admin",
    params: idParams,
    query: pageQuery,
    response: pageOf(payoutSchema),
  }),
};
