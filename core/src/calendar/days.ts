import { z } from "zod";

import { type Interval, type LocalDate, dateOf } from "../time/index.ts";
import { hoursOn } from "./hours.ts";
import { DAY_MINUTES, addMinutes, firstOverlap, minutesBetween, startOfDay } from "./intervals.ts";
import type { Availability, TakenTime } from "./obstacles.ts";

export const calendarDaySchema = z.object({
  date: z.string(),
  state: z.enum(["free", "partial", "blocked"]),
  /** For a listing with several units, how many of them are free for the whole day. */
  freeUnits: z.int().optional(),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;
export type DayState = CalendarDay["state"];

export const datesFromTo = (from: LocalDate, to: LocalDate): LocalDate[] =>
  Array.from({ length: minutesBetween(from, to) / DAY_MINUTES + 1 }, (_, index) =>
    dateOf(addMinutes(from, index * DAY_MINUTES)),
  );

/** Whether some lists of merged intervals, taken together, leave nothing of `wanted`. */
function leaveNothing(lists: Interval[][], { from, until }: Interval): boolean {
  while (from < until) {
    const rest = { from, until };
    const covering = lists.map((list) => firstOverlap(list, rest)).find((found) => found && found.from <= rest.from);
    if (!covering) return false;
    from = covering.until;
  }
  return true;
}

function stateOf(times: TakenTime[], day: Interval, hours: Interval): DayState {
  const isTouched = times.some((time) => firstOverlap(time.busy, day) ?? firstOverlap(time.turnarounds, hours));
  if (!isTouched) return "free";
  const unavailable = times.flatMap(({ busy, turnarounds }) => [busy, turnarounds]);
  return leaveNothing(unavailable, hours) ? "blocked" : "partial";
}

/**
 * A day is blocked when none of its opening hours is left, and partial when it can't be had whole. With several units,
 * it is as free as the freest of them.
 */
export function dayStates(
  availability: Pick<Availability, "rules" | "busy" | "turnarounds" | "units">,
  from: LocalDate,
  to: LocalDate,
): CalendarDay[] {
  return datesFromTo(from, to).map((date) => {
    const day = { from: startOfDay(date), until: addMinutes(date, DAY_MINUTES) };
    const hours = hoursOn(availability.rules, date);
    if (!availability.units) return { date, state: stateOf([availability], day, hours) };

    const states = availability.units.map((unit) => stateOf([availability, unit], day, hours));
    const freeUnits = states.filter((state) => state === "free").length;
    return { date, state: freeUnits > 0 ? "free" : states.includes("partial") ? "partial" : "blocked", freeUnits };
  });
}
