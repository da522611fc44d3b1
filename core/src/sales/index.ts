import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { defineRoute, idParams, idSchema, instantSchema, pageOf, pageQuery } from "../api/index.ts";
import { shownCents } from "../bookings/index.ts";
import { reasonBody } from "../moderation/index.ts";
import { centsSchema } from "../money/index.ts";
import { moneyEventSchema } from "../payments/index.ts";

/** How long after the handover the buyer can report a problem, and the seller waits to be paid. */
export const SALE_HOLD_HOURS = 48;

/** `confirming` lasts while the bank hasn't answered. A sale whose charge is declined is never shown. */
const saleStatusSchema = z.enum(["confirming", "paid", "handed_over", "refunded"]);
export type SaleStatus = z.infer<typeof saleStatusSchema>;

export const SALE_ACTIONS = ["confirm", "handover", "cancel", "report", "settle"] as const;
const saleActionSchema = z.enum(SALE_ACTIONS);
export type SaleAction = z.infer<typeof saleActionSchema>;

const saleSummarySchema = z.object({
  id: idSchema,
  listingId: idSchema,
  buyerId: idSchema,
  ownerId: idSchema,
  buyer: personSchema,
  owner: personSchema,
  title: z.string(),
  photo: z.string().nullable(),
  price: centsSchema,
  tax: centsSchema,
  /** What the buyer pays: the price and the tax. */
  total: centsSchema,
  status: saleStatusSchema,
  /** The seller has agreed to the sale. Handing the item over confirms it too. */
  confirmed: z.boolean(),
  /** What the buyer reported, while support looks into it. */
  problem: z.string().nullable(),
  /** When the payout is made. Null before the handover, and once it has been. */
  payoutAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type SaleSummary = z.infer<typeof saleSummarySchema>;

const saleSchema = saleSummarySchema.extend({
  /** Until the sale is over. The buyer gets it only once the seller has confirmed. */
  pickupAddress: z.string().nullable(),
  actions: z.array(saleActionSchema),
  money: z.array(moneyEventSchema),
});
export type Sale = z.infer<typeof saleSchema>;

const action = { method: "POST", topic: "sales", movesMoney: true, params: idParams, response: saleSchema } as const;

export const saleRoutes = {
  price: defineRoute({
    method: "GET",
    path: "/listings/:id/sale-price",
    topic: "listings",
    summary: "What buying an item costs. Send `total` back as `expectedTotal`",
    params: idParams,
    response: saleSummarySchema.pick({ price: true, tax: true, total: true }),
  }),
  buy: defineRoute({
    ...action,
    path: "/listings/:id/buy",
    summary: "Buy an item. Its price and any sales tax are charged at once, with no fees",
    body: z.object({ paymentMethodId: idSchema, expectedTotal: shownCents("The expected total") }),
  }),
  list: defineRoute({
    method: "GET",
    path: "/sales",
    topic: "sales",
    summary: "Your purchases and sales, newest first",
    query: pageQuery,
    response: pageOf(saleSummarySchema),
  }),
  read: defineRoute({
    method: "GET",
    path: "/sales/:id",
    topic: "sales",
    summary: "Read a sale",
    params: idParams,
    response: saleSchema,
  }),
  confirm: defineRoute({
    ...action,
    path: "/sales/:id/confirm",
    summary: "Confirm a sale, which gives the buyer the address",
  }),
  handover: defineRoute({ ...action, path: "/sales/:id/handover", summary: "Mark a sold item handed over" }),
  cancel: defineRoute({
    ...action,
    path: "/sales/:id/cancel",
    summary: "Cancel a sale before the handover, for a full refund",
  }),
  report: defineRoute({
    ...action,
    path: "/sales/:id/problem",
    summary: "Ask support to step in, which holds the payout",
    body: reasonBody,
  }),
  settle: defineRoute({
    ...action,
    path: "/admin/sales/:id/settle",
    access: "admin",
    summary: "Settle a reported sale by refunding the buyer or paying the seller",
    body: reasonBody.extend({ outcome: z.enum(["refund", "pay"], "Choose an outcome.") }),
  }),
};
