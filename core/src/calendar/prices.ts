import { z } from "zod";

import { defineRoute, idParams, idSchema } from "../api/index.ts";
import { MAX_RATE, dayPriceSchema } from "../listings/index.ts";
import type { Cents } from "../money/index.ts";
import { type Span, checkSpan, localDateSchema } from "../time/index.ts";
import { listingIdsSchema } from "./rules.ts";

/** How far from today, either way, a date can have a price. */
export const MAX_PRICED_DAYS = 1200;

const priceFields = {
  start: localDateSchema,
  end: localDateSchema,
  /** Null restores the usual price. */
  rateDay: dayPriceSchema.nullable(),
};

const PERCENT_PROBLEM = "Enter a whole percentage, from 90 less to 900 more.";
export const percentMoreSchema = z.int(PERCENT_PROBLEM).min(-90, PERCENT_PROBLEM).max(900, PERCENT_PROBLEM);

export interface PricePlan extends Span {
  rateDay?: Cents | null;
  percentMore?: number;
  weekly?: boolean;
}

/** The day rate that a plan gives a listing, or null for its usual prices. A percentage is rounded to the cent. */
export const plannedRate = ({ rateDay = null, percentMore }: PricePlan, usual: Cents): Cents | null =>
  percentMore === undefined
    ? rateDay
    : Math.min(MAX_RATE, Math.max(1, Math.round((usual * (100 + percentMore)) / 100)));

const priceEditSchema = z.object({
  /** For undo. Null if nothing changed. */
  editId: idSchema.nullable(),
  changed: z.array(idSchema),
});
export type PriceEdit = z.infer<typeof priceEditSchema>;

export const priceRoutes = {
  set: defineRoute({
    method: "POST",
    path: "/listings/:id/prices",
    topic: "calendar",
    summary: "Set the day rate of some dates, or restore the usual one. Bookings and requests keep their prices",
    params: idParams,
    body: z.object(priceFields).superRefine(checkSpan),
    response: priceEditSchema,
  }),
  setMany: defineRoute({
    method: "POST",
    path: "/calendar/prices",
    topic: "calendar",
    summary:
      "Set the day rate of the same dates on several listings: to one amount, or to a percentage of each usual rate",
    body: z
      .object({
        ...priceFields,
        rateDay: priceFields.rateDay.optional(),
        /** In place of `rateDay`: how much more than each listing's usual day rate. Less is negative. */
        percentMore: percentMoreSchema.optional(),
        /** Prices the span's weekdays in every week, in place of its dates. */
        weekly: z.boolean().optional(),
        listingIds: listingIdsSchema,
      })
      .superRefine(checkSpan)
      .refine(({ rateDay, percentMore }) => (rateDay === undefined) !== (percentMore === undefined), {
        path: ["rateDay"],
        error: "Give either a price or a percentage.",
      }),
    response: priceEditSchema,
  }),
  undo: defineRoute({
    method: "POST",
    path: "/calendar/prices/:id/undo",
    topic: "calendar",
    summary: "Undo the owner's last change of date prices",
    params: idParams,
    response: priceEditSchema,
  }),
};
