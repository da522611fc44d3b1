import { z } from "zod";

import { countOf } from "../text/index.ts";
import {
  type Interval,
  type Span,
  type TimedSpan,
  type WallTime,
  dateOf,
  describeSpan,
  describeTime,
  describeWhen,
  hasTime,
  toInterval,
  wall,
} from "../time/index.ts";
import { type RentalTimes, hoursOn, rentalTimes } from "./hours.ts";
import {
  DAY_MINUTES,
  addMinutes,
  daysTouched,
  firstOverlap,
  intervalSchema,
  minutesBetween,
  toSpan,
  weekdayOf,
} from "./intervals.ts";
import { type RentalRules, rentalRulesSchema } from "./rules.ts";

const takenTimeSchema = z.object({
  /** Taken time, merged. */
  busy: z.array(intervalSchema),
  /** Rentals widened by the turnaround, merged. No other rental may be out during these. */
  turnarounds: z.array(intervalSchema),
});
export type TakenTime = z.infer<typeof takenTimeSchema>;

/** All that decides whether a span can be booked. It says nothing of who or why, so a renter may have it. */
export const availabilitySchema = z.object({
  /** On the listing's wall clock. */
  now: z.string(),
  /** The listing is on, and for rent. */
  offered: z.boolean(),
  hourly: z.boolean(),
  rules: rentalRulesSchema,
  ...takenTimeSchema.shape,
  /** With several units, `busy` holds only what takes them all, and this holds what takes each one. */
  units: z.array(takenTimeSchema).optional(),
});
export interface Availability extends z.infer<typeof availabilitySchema> {
  /** Set where blocks were read only up to this time, so that no later span is offered as free. */
  knownUntil?: WallTime;
}

export type ObstacleCode =
  "not_offered" | "not_hourly" | "too_short" | "too_long" | "too_soon" | "too_far" | "closed" | "taken" | "turnaround";

export interface Obstacle {
  code: ObstacleCode;
  /** Put off, because a search for free dates meets hundreds of obstacles and explains one. */
  explain: () => string;
  /** No span that starts before this gets past it. */
  clearsAt?: WallTime;
}

type Check = (availability: Availability, span: TimedSpan) => Obstacle | undefined;

export const checkOffer: Check = ({ offered, hourly }, { start }) => {
  if (!offered) return { code: "not_offered", explain: () => "This item isn't available to rent right now." };
  if (hasTime(start) && !hourly) return { code: "not_hourly", explain: () => "This item is rented by the day." };
  return undefined;
};

function lengthInDays(span: Span): number {
  const { from, until } = toInterval(span);
  return minutesBetween(from, until) / DAY_MINUTES;
}

export const checkShortest: Check = ({ rules: { minDays } }, span) =>
  minDays && lengthInDays(span) < minDays
    ? { code: "too_short", explain: () => `The shortest rental is ${countOf(minDays, "day")}.` }
    : undefined;

export const checkLongest: Check = ({ rules: { maxDays } }, span) =>
  lengthInDays(span) > maxDays
    ? { code: "too_long", explain: () => `The longest rental is ${countOf(maxDays, "day")}.` }
    : undefined;

export const checkNotice: Check = ({ now, rules }, span) => {
  const earliest = addMinutes(now, rules.noticeHours * 60);
  const { pickup } = rentalTimes(rules, span, now);
  const isSetTime = hasTime(span.start) || Boolean(span.pickupTime);
  const inTime = rules.noticeHours === 0 && !isSetTime ? now < hoursOn(rules, span.start).until : earliest <= pickup;
  if (inTime) return undefined;

  const explain = () => {
    if (isSetTime && pickup < now) return `${describeWhen(pickup)} has passed.`;
    if (span.start < dateOf(now)) return `${describeWhen(span.start)} has passed.`;
    if (rules.noticeHours === 0) return "It's too late to pick this up today.";
    return `The owner needs ${countOf(rules.noticeHours, "hour")} of notice.`;
  };
  return { code: "too_soon", explain, clearsAt: earliest };
};

export const lastStartDate = ({ now, rules }: Pick<Availability, "now" | "rules">) =>
  dateOf(addMinutes(now, rules.horizonDays * DAY_MINUTES));

export const checkHorizon: Check = (availability, { start }) =>
  dateOf(start) > lastStartDate(availability)
    ? {
        code: "too_far",
        explain: () => `Rentals can start at most ${countOf(availability.rules.horizonDays, "day")} ahead.`,
      }
    : undefined;

export function checkHandover(
  rules: RentalRules,
  when: Span["start"],
  kind: "Pickup" | "Return",
): Obstacle | undefined {
  if (!rules.handoverDays.includes(weekdayOf(when))) {
    return { code: "closed", explain: () => `${kind} isn't offered on ${wall(when).format("dddd")}s.` };
  }
  const { from, until } = hoursOn(rules, when);
  if (!hasTime(when) || (from <= when && when <= until)) return undefined;
  const day = () => (rules.weekdayHours[weekdayOf(when)] ? ` on ${wall(when).format("dddd")}s` : "");
  const explain = () => `${kind} is offered from ${describeTime(from)} to ${describeTime(until)}${day()}.`;
  return { code: "closed", explain };
}

/** The usual times need no check: in a day's last half hour, both are closing time. */
export const checkOrder = (
  { pickupTime, returnTime }: TimedSpan,
  { pickup, due }: RentalTimes,
): Obstacle | undefined =>
  (pickupTime || returnTime) && due <= pickup
    ? { code: "closed", explain: () => `The return must come after the pickup, at ${describeTime(pickup)}.` }
    : undefined;

const describeTaken = (taken: Interval) =>
  describeSpan(minutesBetween(taken.from, taken.until) >= DAY_MINUTES ? daysTouched(taken) : toSpan(taken));

/** `taken` is the time that a rental keeps from others, and `out` the part of it when the item is away. */
export function checkTaken(rules: RentalRules, time: TakenTime, taken: Interval, out: Interval): Obstacle | undefined {
  // Every kind of block reads as "Booked": that an owner is away is none of a stranger's business.
  const busy = firstOverlap(time.busy, taken);
  if (busy) return { code: "taken", explain: () => `Booked ${describeTaken(busy)}.`, clearsAt: busy.until };

  const turnaround = firstOverlap(time.turnarounds, out);
  return (
    turnaround && {
      code: "turnaround",
      explain: () => `The owner needs ${countOf(rules.turnaroundHours, "hour")} between rentals.`,
      clearsAt: turnaround.until,
    }
  );
}

/** One unit must be free for the whole time. If none is, the obstacle lasts until the first of them clears. */
export function checkUnits({ rules, units = [] }: Availability, taken: Interval, out: Interval): Obstacle | undefined {
  let soonest: Obstacle | undefined;
  for (const unit of units) {
    const obstacle = checkTaken(rules, unit, taken, out);
    if (!obstacle) return undefined;
    if (!soonest || (obstacle.clearsAt ?? "") < (soonest.clearsAt ?? "")) soonest = obstacle;
  }
  const explain = () => `Booked: none of the ${units.length} is free for all of ${describeTaken(taken)}.`;
  return soonest?.code === "taken" ? { ...soonest, explain } : soonest;
}

export const checkFree = (availability: Availability, taken: Interval, out: Interval): Obstacle | undefined =>
  checkTaken(availability.rules, availability, taken, out) ?? checkUnits(availability, taken, out);
