import { z } from "zod";

import {
  type LocalDate,
  type WallTime,
  addDays,
  clockSchema,
  dateOf,
  dateOrWallTimeSchema,
  describeTime,
  hasTime,
  wall,
} from "./wall-clock.ts";

/** Two inclusive dates, or two wall-clock times. */
export interface Span {
  start: LocalDate | WallTime;
  end: LocalDate | WallTime;
}

/** The time that a span takes: from `from` up to, but not including, `until`. */
export interface Interval {
  from: WallTime;
  until: WallTime;
}

export const spanFields = { start: dateOrWallTimeSchema, end: dateOrWallTimeSchema };

export function spanProblem({ start, end }: Span): string | null {
  if (hasTime(start) !== hasTime(end)) return "Give two dates or two times, not one of each.";
  return (hasTime(start) ? end > start : end >= start) ? null : "The end must come after the start.";
}

/** For `.superRefine` on an object that has `spanFields`, optional or not. */
export function checkSpan({ start, end }: Partial<Span>, context: z.RefinementCtx): void {
  if (!start && !end) return;
  const message = start && end ? spanProblem({ start, end }) : "Choose both a start and an end.";
  if (message) context.addIssue({ code: "custom", path: ["end"], message });
}

/** For a rental by the day, the times of day that the renter chose, as `14:30`. Left out, they are the opening hours. */
export interface TimedSpan extends Span {
  pickupTime?: string | null;
  returnTime?: string | null;
}

const chosenTime = clockSchema.regex(/:[03]0$/, "Choose a time on the hour or the half hour.").nullish();
export const timedSpanFields = { ...spanFields, pickupTime: chosenTime, returnTime: chosenTime };

export function checkTimedSpan(span: TimedSpan, context: z.RefinementCtx): void {
  checkSpan(span, context);
  const misplaced = (["pickupTime", "returnTime"] as const).find((name) => span[name] && hasTime(span.start));
  const message = "A rental by the hour has its times in its start and end.";
  if (misplaced) context.addIssue({ code: "custom", path: [misplaced], message });
}

export const timedSpanSchema = z.object(timedSpanFields).superRefine(checkTimedSpan);
export const spanSchema = z.object(spanFields).superRefine(checkSpan);

export const toInterval = ({ start, end }: Span): Interval =>
  hasTime(start) ? { from: start, until: end } : { from: `${start}T00:00`, until: `${addDays(end, 1)}T00:00` };

export const overlaps = (a: Interval, b: Interval): boolean => a.from < b.until && b.from < a.until;

/** `Jun 3`, or `Jun 3, 9:00 AM`. */
export const describeWhen = (value: LocalDate | WallTime): string =>
  wall(value).format(hasTime(value) ? "MMM D, h:mm A" : "MMM D");

/** `Jun 3–5`, `Jun 30 – Jul 2`, or `Jun 3, 9:00 AM – 12:00 PM`. */
export function describeSpan({ start, end }: Span): string {
  const first = describeWhen(start);
  if (start === end) return first;
  if (dateOf(start) === dateOf(end)) return `${first} – ${describeTime(end)}`;
  if (!hasTime(start) && wall(start).isSame(wall(end), "month")) return `${first}–${wall(end).date()}`;
  return `${first} – ${describeWhen(end)}`;
}
