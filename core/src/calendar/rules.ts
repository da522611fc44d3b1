import { z } from "zod";

import { type FieldProblem, defineRoute, idParams, idSchema } from "../api/index.ts";

export const MAX_HORIZON_DAYS = 730;
export const MAX_RENTAL_DAYS = 365;
/** For notice and for turnaround. */
const MAX_GAP_HOURS = 30 * 24;
/** How many listings one action, or one page of the fleet view, covers. */
export const MAX_FLEET_LISTINGS = 500;

const clockTime = z
  .string("Write the time like 09:00.")
  .trim()
  .overwrite((time) => time.padStart("09:00".length, "0"))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Write the time like 09:00.");

const wholeNumber = (min: number, max: number, unit: string) => {
  const message = `Enter a whole number of ${unit} from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

const weekday = z.int().min(0, "Weekdays run from 0 (Sunday) to 6.").max(6, "Weekdays run from 0 (Sunday) to 6.");

export const rentalRulesSchema = z.object({
  pickupTime: clockTime,
  returnTime: clockTime,
  /** 0 is Sunday. */
  handoverDays: z
    .array(weekday)
    .min(1, "Choose at least one day for pickups and returns.")
    .overwrite((days) => [...new Set(days)].sort()),
  noticeHours: wholeNumber(0, MAX_GAP_HOURS, "hours"),
  horizonDays: wholeNumber(1, MAX_HORIZON_DAYS, "days"),
  minDays: wholeNumber(1, MAX_RENTAL_DAYS, "days").nullable(),
  maxDays: wholeNumber(1, MAX_RENTAL_DAYS, "days"),
  turnaroundHours: wholeNumber(0, MAX_GAP_HOURS, "hours"),
});
export type RentalRules = z.infer<typeof rentalRulesSchema>;

export const DEFAULT_RULES: RentalRules = {
  pickupTime: "09:00",
  returnTime: "18:00",
  handoverDays: [0, 1, 2, 3, 4, 5, 6],
  noticeHours: 0,
  horizonDays: 365,
  minDays: null,
  maxDays: MAX_RENTAL_DAYS,
  turnaroundHours: 0,
};

/** Rules that are each valid, but contradict one another. */
export function ruleConflicts({ pickupTime, returnTime, minDays, maxDays }: Partial<RentalRules>): FieldProblem[] {
  const problems: FieldProblem[] = [];
  if (pickupTime && returnTime && returnTime <= pickupTime) {
    problems.push({ path: "returnTime", message: "The return time must be later in the day than the pickup time." });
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
    response: rentalRulesSchema,
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/listings/:id/rules",
    topic: "calendar",
    summary: "Change a listing's rental rules. Approved bookings stay as they are",
    params: idParams,
    body: rentalRulesSchema.partial().superRefine(checkRules),
    response: rentalRulesSchema,
  }),
  changeMany: defineRoute({
    method: "PATCH",
    path: "/calendar/rules",
    topic: "calendar",
    summary: "Change the rental rules of several listings: all of them, or none",
    body: rentalRulesSchema.partial().extend({ listingIds: listingIdsSchema }).superRefine(checkRules),
    response: z.object({ changed: z.array(idSchema) }),
  }),
};
