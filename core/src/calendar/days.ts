import { z } from "zod";

import { type LocalDate, dateOf } from "../time/index.ts";
import { DAY_MINUTES, addMinutes, firstOverlap, mergeIntervals, minutesBetween, startOfDay } from "./intervals.ts";
import { type Availability, rentalTimes } from "./obstacles.ts";

export const calendarDaySchema = z.object({ date: z.string(), state: z.enum(["free", "partial", "blocked"]) });
export type CalendarDay = z.infer<typeof calendarDaySchema>;
export type DayState = CalendarDay["state"];

export const datesFromTo = (from: LocalDate, to: LocalDate): LocalDate[] =>
  Array.from({ length: minutesBetween(from, to) / DAY_MINUTES + 1 }, (_, index) =>
    dateOf(addMinutes(from, index * DAY_MINUTES)),
  );

/** A day is blocked when none of its opening hours is left, and partial when it can't be had whole. */
export function dayStates(
  { rules, busy, turnarounds }: Pick<Availability, "rules" | "busy" | "turnarounds">,
  from: LocalDate,
  to: LocalDate,
): CalendarDay[] {
  const unavailable = mergeIntervals([...busy, ...turnarounds]);
  return datesFromTo(from, to).map((date) => {
    const { pickup: opens, due: closes } = rentalTimes(rules, { start: date, end: date });
    const inHours = firstOverlap(unavailable, { from: opens, until: closes });
    if (inHours && inHours.from <= opens && inHours.until >= closes) return { date, state: "blocked" };

    const touched = inHours ?? firstOverlap(busy, { from: startOfDay(date), until: addMinutes(date, DAY_MINUTES) });
    return { date, state: touched ? "partial" : "free" };
  });
}
