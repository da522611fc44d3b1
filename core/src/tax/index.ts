import { z } from "zod";

import { defineRoute, doneSchema, pageOf, pageQuery } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";
import { zipSchema } from "../places/index.ts";

/** More than there are states and ZIP codes. */
const MAX_TAX_RATES = 50_000;
const MAX_TAX_PERCENT = 30;

const PLACE_HINT = "Enter a state's two letters, like IL, or a ZIP code, like 60601.";
const PERCENT_HINT = `Enter a percentage from 0 to ${MAX_TAX_PERCENT}, like 8.25.`;

const taxPlaceSchema = z
  .string(PLACE_HINT)
  .overwrite((place) => zipSchema.safeParse(place).data ?? place.trim().toUpperCase())
  .regex(/^([A-Z]{2}|\d{5})$/, PLACE_HINT);

export const taxRateSchema = z.object({
  place: taxPlaceSchema,
  percent: z
    .number(PERCENT_HINT)
    .min(0, PERCENT_HINT)
    .max(MAX_TAX_PERCENT, PERCENT_HINT)
    .refine((percent) => Number(percent.toFixed(3)) === percent, "Use at most three digits after the point."),
});
export type TaxRate = z.output<typeof taxRateSchema>;

/** `name` is the state's name or the ZIP code's town. */
const shownRateSchema = z.object({ id: z.string(), place: z.string(), name: z.string(), percent: z.number() });

const taxSumsSchema = z.object({ taxable: centsSchema, tax: centsSchema });

const taxReportSchema = taxSumsSchema.extend({
  month: z.string(),
  places: z.array(taxSumsSchema.extend({ place: z.string(), percent: z.number() })),
});
export type TaxReport = z.infer<typeof taxReportSchema>;

const monthQuery = z.object({
  /** Left out, the current month. */
  month: z
    .string()
    .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, "Write the month like 2027-06.")
    .optional(),
});

const admin = { topic: "payments", access: "admin" } as const;

export const taxRoutes = {
  list: defineRoute({
    ...admin,
    method: "GET",
    path: "/admin/tax-rates",
    summary: "List the sales tax rates, states first",
    query: pageQuery.extend({ cursor: taxPlaceSchema.optional() }),
    response: pageOf(shownRateSchema),
  }),
  replace: defineRoute({
    ...admin,
    method: "PUT",
    path: "/admin/tax-rates",
    summary: "Replace every sales tax rate. A ZIP code's rate wins over its state's, and bookings keep theirs",
    bodyLimit: MAX_TAX_RATES * 64,
    body: z.object({ rates: z.array(taxRateSchema).max(MAX_TAX_RATES, `Send at most ${MAX_TAX_RATES} rates.`) }),
    response: z.object({ rates: z.array(z.object({ place: z.string(), percent: z.number() })) }),
  }),
  set: defineRoute({
    ...admin,
    method: "PATCH",
    path: "/admin/tax-rates",
    summary: "Add or change one place's sales tax rate",
    body: taxRateSchema,
    response: doneSchema,
  }),
  remove: defineRoute({
    ...admin,
    method: "DELETE",
    path: "/admin/tax-rates/:place",
    summary: "Remove one place's sales tax rate",
    params: z.object({ place: taxPlaceSchema }),
    response: doneSchema,
  }),
  report: defineRoute({
    ...admin,
    method: "GET",
    path: "/admin/tax-report",
    summary: "A month's sales tax by place, less what was refunded in that month",
    query: monthQuery,
    response: taxReportSchema,
  }),
  reportFile: defineRoute({
    ...admin,
    method: "GET",
    path: "/admin/tax-report.csv",
    summary: "Download a month's sales tax by place as CSV",
    query: monthQuery,
    produces: "text/csv",
    response: z.string(),
  }),
};
