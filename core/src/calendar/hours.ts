import { type Interval, type LocalDate, type TimedSpan, type WallTime, dateOf, hasTime } from "../time/index.ts";
import { addMinutes, earlier, later, minutesBetween, startOfDay, weekdayOf } from "./intervals.ts";
import type { RentalRules } from "./rules.ts";

/** The step between the times that are offered to a renter. */
export const SLOT_MINUTES = 30;

export interface RentalTimes {
  pickup: WallTime;
  due: WallTime;
}

/** When pickups and returns open and close on a date. */
export function hoursOn(rules: RentalRules, when: LocalDate | WallTime): Interval {
  const { from, until } = rules.weekdayHours[weekdayOf(when)] ?? { from: rules.pickupTime, until: rules.returnTime };
  return { from: `${dateOf(when)}T${from}`, until: `${dateOf(when)}T${until}` };
}

/** The first hour or half hour that is not before a time. */
export const slotFrom = (time: WallTime): WallTime =>
  addMinutes(startOfDay(time), Math.ceil(minutesBetween(startOfDay(time), time) / SLOT_MINUTES) * SLOT_MINUTES);

/** The two ends of a stretch of time, and every hour and half hour between them. */
export function slotsWithin({ from: opens, until: closes }: Interval): WallTime[] {
  const slots: WallTime[] = [];
  for (let slot = opens; slot < closes; slot = slotFrom(addMinutes(slot, 1))) slots.push(slot);
  return [...slots, closes];
}

/** The times of one day at which a rental may start or end. */
export const openingSlots = (rules: RentalRules, date: LocalDate): WallTime[] => slotsWithin(hoursOn(rules, date));

/** The times that a renter can choose for a rental by the day. */
export const halfHoursOn = (rules: RentalRules, date: LocalDate): WallTime[] =>
  openingSlots(rules, date).filter((time) => time === slotFrom(time));

function usualPickup(rules: RentalRules, date: LocalDate, now?: WallTime): WallTime {
  const { from: opens, until: closes } = hoursOn(rules, date);
  return now && dateOf(now) === date ? earlier(closes, later(opens, slotFrom(addMinutes(now, 1)))) : opens;
}

/** A rental by the day runs from opening time (today, the next half hour) to closing time, unless others are chosen. */
export function rentalTimes(rules: RentalRules, span: TimedSpan, now?: WallTime): RentalTimes {
  const { start, end, pickupTime, returnTime } = span;
  if (hasTime(start)) return { pickup: start, due: end };
  return {
    pickup: pickupTime ? `${start}T${pickupTime}` : usualPickup(rules, start, now),
    due: returnTime ? `${end}T${returnTime}` : hoursOn(rules, end).until,
  };
}
