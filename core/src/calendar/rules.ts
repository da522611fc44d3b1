import { z } from "zod";

import { type FieldProblem, defineRoute, idParams, idSchema, typedText } from "../api/index.ts";
import { listedRatesSchema, weekdayRatesEntrySchema } from "../listings/index.ts";
import { WEEKDAY_PROBLEM, byWeekday, clockSchema, withoutBlanks } from "../time/index.ts";

export const MAX_HORIZON_DAYS = 730;
export const MAX_RENTAL_DAYS = 365;
/** For notice and for turnaround. */
const MAX_GAP_HOURS = 30 * 24;
/** How many listings one action, or one page of the fleet view, covers. */
export const MAX_FLEET_LISTINGS = 500;

const wholeNumber = (min: number, max: number, unit: string) => {
  const message = `Enter a whole number of ${unit} from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

const weekday = z.int().min(0, WEEKDAY_PROBLEM).max(6, WEEKDAY_PROBLEM);

const MAX_TERMS_LENGTH = 5000;
const CLOSES_TOO_SOON = "The return time must be later in the day than the pickup time.";

const hoursSchema = z
  .object({ from: clockSchema, until: clockSchema })
  .refine(({ from, until }) => from < until, { path: ["until"], error: CLOSES_TOO_SOON });
export type OpeningHours = z.infer<typeof hoursSchema>;

export const rentalRulesSchema = z.object({
  pickupTime: clockSchema,
  returnTime: clockSchema,
  /** The hours of weekdays that differ from those two. 0 is Sunday. */
  weekdayHours: z.record(z.string(), hoursSchema),
  handoverDays: z
    .array(weekday)
    .min(1, "Choose at least one day for pickups and returns.")
    .overwrite((days) => [...new Set(days)].sort()),
  noticeHours: wholeNumber(0, MAX_GAP_HOURS, "hours"),
  horizonDays: wholeNumber(1, MAX_HORIZON_DAYS, "days"),
  minDays: wholeNumber(1, MAX_RENTAL_DAYS, "days").nullable(),
  maxDays: wholeNumber(1, MAX_RENTAL_DAYS, "days"),
  turnaroundHours: wholeNumber(0, MAX_GAP_HOURS, "hours"),
  /** The owner's approval, given in advance. */
  instantBook: z.boolean("Use true or false."),
  renterIdRequired: z.boolean("Use true or false."),
});
export type RentalRules = z.infer<typeof rentalRulesSchema>;

/** With the terms that a renter accepts at checkout. Like the weekday prices, they are stored on the listing. */
export const rulesAndTermsSchema = rentalRulesSchema.extend({ rentalTerms: typedText("The terms", MAX_TERMS_LENGTH) });
export type RulesAndTerms = z.infer<typeof rulesAndTermsSchema>;

const shownRulesSchema = rulesAndTermsSchema.extend({ weekdayRates: listedRatesSchema.shape.weekdayRates });
export type ShownRules = z.infer<typeof shownRulesSchema>;

/** `weekdayHours` and `weekdayRates` are replaced whole. */
const ruleChangesSchema = rulesAndTermsSchema
  .extend({
    weekdayHours: byWeekday(hoursSchema).nullable().transform(withoutBlanks),
    weekdayRates: weekdayRatesEntrySchema.transform(withoutBlanks),
  })
  .partial();

export const DEFAULT_RULES: RentalRules = {
  pickupTime: "09:00",
  returnTime: "18:00",
  weekdayHours: {},
  handoverDays: [0, 1, 2, 3, 4, 5, 6],
  noticeHours: 0,
  horizonDays: 365,
  minDays: null,
  maxDays: MAX_RENTAL_DAYS,
  turnaroundHours: 0,
  instantBook: false,
  renterIdRequired: false,
};

/** Rules that are each valid, but contradict one another. */
export function ruleConflicts({ pickupTime, returnTime, minDays, maxDays }: Partial<RentalRules>): FieldProblem[] {
  const problems: FieldProblem[] = [];
  if (pickupTime && returnTime && returnTime <= pickupTime) {
    problems.push({ path: "returnTime", message: CLOSES_TOO_SOON });
  }
  if (minDays && maxDays && minDays > maxDays) {
    problems.push({ path: "minDays", message: "The shortest rental can't be longer than the longest." });
  }
  return problems;
}

export function checkRules(rules: Partial<RentalRules>, context: z.RefinementCtx): void {
  for (const { path, message } of ruleConflicts(rules)) context.addIssue({ code: "custom", path: [path], message });
}

export const listingIdsSchema = z
  .array(idSchema)
  .min(1, "Choose at least one listing.")
  .max(MAX_FLEET_LISTINGS, `Choose at most ${MAX_FLEET_LISTINGS} listings at once.`)
  .overwrite((ids) => [...new Set(ids)]);

export const rulesRoutes = {
  read: defineRoute({
    method: "GET",
    path: "/listings/:id/rules",
    topic: "calendar",
    summary: "Read a listing's rental rules",
    params: idParams,
    response: shownRulesSchema,
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/listings/:id/rules",
    topic: "calendar",
    summary: "Change a listing's rental rules. Approved bookings stay as they are",
    params: idParams,
    body: ruleChangesSchema.superRefine(checkRules),
    response: shownRulesSchema,
  }),
  changeMany: defineRoute({
    method: "PATCH",
    path: "/calendar/rules",
    topic: "calendar",
    summary: "Change the rental rules of several listings: all of them, or none",
    body: ruleChangesSchema.extend({ listingIds: listingIdsSchema }).superRefine(checkRules),
    response: z.object({ changed: z.array(idSchema) }),
  }),
};
