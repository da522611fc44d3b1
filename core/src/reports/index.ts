import { z } from "zod";

import { defineRoute, idSchema } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";

export const FIRST_YEAR = 2000;
const YEAR_MESSAGE = `Choose a year from ${FIRST_YEAR} to 2999.`;

const yearSchema = z.coerce
  .number<number>(YEAR_MESSAGE)
  .int(YEAR_MESSAGE)
  .min(FIRST_YEAR, YEAR_MESSAGE)
  .max(2999, YEAR_MESSAGE);

/** Left out, the year is the current one. */
const yearQuery = z.object({ year: yearSchema.optional() });

/** What an owner earns from. These add up to `earned`. */
export const INCOME_LABELS = {
  rent: "Rent",
  delivery: "Delivery",
  extras: "Extras",
  claims: "Claims",
  sales: "Sales",
} as const;
export type IncomeKind = keyof typeof INCOME_LABELS;
export const INCOME_KINDS = Object.keys(INCOME_LABELS) as IncomeKind[];

const ownerFiguresSchema = z.object({
  earned: centsSchema,
  rent: centsSchema,
  delivery: centsSchema,
  extras: centsSchema,
  claims: centsSchema,
  sales: centsSchema,
  /** Two units that are out for a day make two days. */
  daysRented: z.int(),
  /** The days of rentals made elsewhere. */
  daysElsewhere: z.int(),
  /** The days listed so far, times the units. */
  daysOffered: z.int(),
  /** The days rented here and elsewhere, out of those offered, from 0 to 1. */
  shareInUse: z.number(),
});
export type OwnerFigures = z.infer<typeof ownerFiguresSchema>;

/** `months` runs from January to December, or to the current month. */
const yearReportSchema = <Shape extends z.ZodRawShape>(figures: z.ZodObject<Shape>) =>
  z.object({
    year: z.int(),
    isCurrent: z.boolean(),
    total: figures,
    months: z.array(figures.extend({ month: z.string() })),
  });

const earningsSchema = yearReportSchema(ownerFiguresSchema).extend({
  /** Every item that earned or was offered in the year, the highest earner first. */
  items: z.array(ownerFiguresSchema.extend({ listingId: idSchema, title: z.string(), quantity: z.int() })),
  /** The rentals made elsewhere that started in the year. Their money is in no other figure. */
  elsewhere: z.object({ count: z.int(), paid: centsSchema }),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const OPERATOR_COUNTS = { bookings: "Bookings", sales: "Sales" } as const;

export const OPERATOR_AMOUNTS = {
  gross: "Gross value",
  fees: "Fees",
  refunds: "Refunds",
  supportCosts: "Support's refunds",
  planCosts: "Plan costs",
  debts: "New debts",
  unpaidDebts: "Still owed",
  tax: "Sales tax",
} as const;

const operatorFiguresSchema = z.object({
  /** Each booking and sale counts once, when it is first charged. */
  bookings: z.int(),
  sales: z.int(),
  /** All that was charged for them, with fees and tax, before refunds. */
  gross: centsSchema,
  fees: centsSchema,
  refunds: centsSchema,
  /** What support's refunds cost the platform. */
  supportCosts: centsSchema,
  /** What the protection plan paid on claims. */
  planCosts: centsSchema,
  debts: centsSchema,
  /** The part of those debts that is owed today. */
  unpaidDebts: centsSchema,
  /** Charged, less refunded. */
  tax: centsSchema,
});
export type OperatorFigures = z.infer<typeof operatorFiguresSchema>;

const moneyReportSchema = yearReportSchema(operatorFiguresSchema);
export type MoneyReport = z.infer<typeof moneyReportSchema>;

export const reportRoutes = {
  earnings: defineRoute({
    method: "GET",
    path: "/payouts/earnings",
    topic: "payouts",
    summary: "Read a year's earnings and days rented, by month and by item",
    query: yearQuery,
    response: earningsSchema,
  }),
  statement: defineRoute({
    method: "GET",
    path: "/payouts/statement",
    topic: "payouts",
    summary: "Download a year's earnings and transfers as CSV",
    query: z.object({ year: yearSchema }),
    produces: "text/csv",
    response: z.string(),
  }),
  money: defineRoute({
    method: "GET",
    path: "/admin/money-report",
    topic: "payments",
    access: "admin",
    summary: "Read a year's bookings, gross value, fees, refunds, costs, debts and tax, by month",
    query: yearQuery,
    response: moneyReportSchema,
  }),
  moneyFile: defineRoute({
    method: "GET",
    path: "/admin/money-report.csv",
    topic: "payments",
    access: "admin",
    summary: "Download the marketplace's figures for a year as CSV, one row a month",
    query: yearQuery,
    produces: "text/csv",
    response: z.string(),
  }),
};
