import { type TimedSpan, dateOf, describeWhen, hasTime, spanProblem, toInterval } from "../time/index.ts";
import { type Refusal, whyNotBookable, whyNotFree } from "./availability.ts";
import { rentalTimes } from "./hours.ts";
import { minutesBetween, timeOfDay } from "./intervals.ts";
import {
  type Availability,
  type Obstacle,
  checkHandover,
  checkLongest,
  checkOrder,
  checkShortest,
  checkTaken,
  checkUnits,
} from "./obstacles.ts";
import type { Rental } from "./placing.ts";

// Moving a booked rental to other dates or times. Each availability here must leave the rental itself out.

export interface MoveTerms {
  byOwner?: boolean;
  /** The availability is that of another item, which would take the booked one's place. */
  isOtherItem?: boolean;
}

export interface MovePlan {
  moved: Rental;
  refusal: Refusal | null;
}

const toRefusal = (obstacle: Obstacle | undefined): Refusal | null =>
  obstacle ? { code: obstacle.code, message: obstacle.explain(), nextFree: null } : null;

const keepsPickup = (rental: Rental, moved: Rental) => rental.start === moved.start && rental.pickup === moved.pickup;

/**
 * The rules for a rental that is already booked. It may move though its listing is off, and the owner is owed no more
 * notice than the booked pickup gives them.
 */
export function availabilityForMove(availability: Availability, rental: Rental, terms: MoveTerms = {}): Availability {
  const { now, rules, offered, hourly } = availability;
  const hoursLeft = Math.max(0, Math.floor(minutesBetween(now, rental.pickup) / 60));
  return {
    ...availability,
    offered: offered || !terms.isOtherItem,
    hourly: hourly || hasTime(rental.start),
    rules: { ...rules, noticeHours: terms.byOwner ? 0 : Math.min(rules.noticeHours, hoursLeft) },
  };
}

/** Whether the time is free, whatever the other rules say. Where only the end moves, only the added time is asked about. */
export function whyNotFreeToMove(
  availability: Availability,
  rental: Rental,
  moved: Rental,
  terms: MoveTerms = {},
): Refusal | null {
  if (terms.isOtherItem || !keepsPickup(rental, moved)) return whyNotFree(availability, moved, moved);
  if (moved.due <= rental.due) return null;
  const added = { from: toInterval(rental).until, until: toInterval(moved).until };
  return toRefusal(
    checkTaken(availability.rules, availability, added, { from: rental.due, until: moved.due }) ??
      checkUnits(availability, toInterval(moved), { from: moved.pickup, until: moved.due }),
  );
}

/** A rental by the day keeps the hours that were agreed, unless the new day's opening hours forbid it. A null time asks for the usual one. */
function withAgreedTimes({ rules }: Availability, rental: Rental, wanted: TimedSpan): TimedSpan {
  if (hasTime(wanted.start) || hasTime(rental.start)) return wanted;
  const carried = (agreed: string, date: string) =>
    checkHandover(rules, `${date}T${timeOfDay(agreed)}`, "Return") && !checkHandover(rules, agreed, "Return")
      ? undefined
      : timeOfDay(agreed);
  return {
    ...wanted,
    pickupTime: wanted.pickupTime === undefined ? carried(rental.pickup, wanted.start) : wanted.pickupTime,
    returnTime: wanted.returnTime === undefined ? carried(rental.due, wanted.end) : wanted.returnTime,
  };
}

function whyNotNewEnd(availability: Availability, rental: Rental, moved: Rental, wanted: TimedSpan): Refusal | null {
  const { rules, now } = availability;
  if (moved.due <= now) return { code: "too_soon", message: "Choose an end that is still to come.", nextFree: null };
  const checkLength = moved.end < rental.end ? checkShortest : checkLongest;
  const isTimeChosen = hasTime(moved.end) || (wanted.returnTime && wanted.returnTime !== timeOfDay(rental.due));
  return (
    toRefusal(checkLength(availability, moved)) ??
    whyNotFreeToMove(availability, rental, moved) ??
    toRefusal(checkHandover(rules, isTimeChosen ? moved.due : dateOf(moved.due), "Return")) ??
    toRefusal(checkOrder({ ...wanted, returnTime: timeOfDay(moved.due) }, moved))
  );
}

/** The rental as it would be on the wanted span, and why it can't be, if it can't. */
export function planMove(
  availability: Availability,
  rental: Rental,
  wanted: TimedSpan,
  terms: MoveTerms = {},
): MovePlan {
  const { start, end } = wanted;
  const at = (span: TimedSpan): Rental => ({ start, end, ...rentalTimes(availability.rules, span, availability.now) });
  const problem = spanProblem(wanted);
  if (problem) return { moved: rental, refusal: { code: "bad_span", message: problem, nextFree: null } };

  const agreed = withAgreedTimes(availability, rental, wanted);
  if (!terms.isOtherItem && keepsPickup(rental, at(agreed))) {
    return { moved: at(agreed), refusal: whyNotNewEnd(availability, rental, at(agreed), wanted) };
  }
  const relaxed = availabilityForMove(availability, rental, terms);
  const span = whyNotBookable(relaxed, agreed) ? wanted : agreed;
  return { moved: at(span), refusal: whyNotBookable(relaxed, span) };
}

/** An extension is a move of the end alone, to a later one. */
export const whyNotExtendable = (availability: Availability, rental: Rental, newEnd: Rental["end"]): Refusal | null =>
  newEnd > rental.end
    ? planMove(availability, rental, { start: rental.start, end: newEnd }).refusal
    : { code: "bad_span", message: `Choose an end after ${describeWhen(rental.end)}.`, nextFree: null };
