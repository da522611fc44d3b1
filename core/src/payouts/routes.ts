import { z } from "zod";

import { defineRoute, idParams, pageOf, pageQuery } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";
import { debtSchema, moneyEventSchema, paymentMethodSchema, providerTokenBody } from "../payments/index.ts";
import { payoutAccountSchema, payoutSchema, payoutSummarySchema, upcomingEarningSchema } from "./payout.ts";

const YEAR_MESSAGE = "Choose a year from 2000 to 2999.";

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
  statement: defineRoute({
    method: "GET",
    path: "/payouts/statement",
    topic: "payouts",
    summary: "Download a year's earnings and transfers as CSV",
    query: z.object({
      year: z.coerce.number<number>(YEAR_MESSAGE).int(YEAR_MESSAGE).min(2000, YEAR_MESSAGE).max(2999, YEAR_MESSAGE),
    }),
    produces: "text/csv",
    response: z.string(),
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
      account: payoutAccountSchema,
      balance: centsSchema,
      upcoming: z.array(upcomingEarningSchema),
      payouts: z.array(payoutSchema),
    }),
  }),
};
