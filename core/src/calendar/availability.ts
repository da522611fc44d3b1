import {
  type LocalDate,
  type Span,
  type WallTime,
  dateOf,
  describeWhen,
  hasTime,
  spanProblem,
  toInterval,
} from "../time/index.ts";
import { DAY_MINUTES, addMinutes, later, minutesBetween, startOfDay, timeOfDay } from "./intervals.ts";
import {
  type Availability,
  type Obstacle,
  type ObstacleCode,
  type RentalTimes,
  checkFree,
  checkHandover,
  checkHorizon,
  checkLongest,
  checkNotice,
  checkOffer,
  checkShortest,
  checkTaken,
  checkUnits,
  lastStartDate,
  rentalTimes,
} from "./obstacles.ts";
import type { RentalRules } from "./rules.ts";

export { type Availability, type RentalTimes, type TakenTime, lastStartDate, rentalTimes } from "./obstacles.ts";

/** The step between the times that are offered to a renter. */
export const SLOT_MINUTES = 30;
const MAX_TRIES = 1500;
const LASTING: ObstacleCode[] = ["not_offered", "not_hourly", "too_short", "too_long", "too_far"];

export interface Refusal {
  code: ObstacleCode | "bad_span";
  /** Such as "Booked Jun 3–5. Next free: Jun 6". */
  message: string;
  /** The first span of the same length that can be booked. */
  nextFree: Span | null;
}

const clashOf = (availability: Availability, span: Span, { pickup, due }: RentalTimes) =>
  checkFree(availability, toInterval(span), { from: pickup, until: due });

const obstacleTo = (availability: Availability, span: Span): Obstacle | undefined =>
  checkOffer(availability, span) ??
  checkShortest(availability, span) ??
  checkLongest(availability, span) ??
  checkHorizon(availability, span) ??
  checkNotice(availability, span) ??
  clashOf(availability, span, rentalTimes(availability.rules, span)) ??
  checkHandover(availability.rules, span.start, "Pickup") ??
  checkHandover(availability.rules, span.end, "Return");

/** The rule itself, without the explanation: quick enough to ask of every day in a picker. */
export const isBookable = (availability: Availability, span: Span): boolean =>
  !spanProblem(span) && !obstacleTo(availability, span);

/** Why a renter can't request a span, or null if they can. */
export function whyNotBookable(availability: Availability, span: Span): Refusal | null {
  const problem = spanProblem(span);
  if (problem) return { code: "bad_span", message: problem, nextFree: null };
  return refuse(availability, span, obstacleTo(availability, span));
}

/** For a request that was once in order: only other claims on its time stop it, not notice or rules changed since. */
export const whyNotFree = (availability: Availability, span: Span, times: RentalTimes): Refusal | null =>
  refuse(availability, span, clashOf(availability, span, times));

/** A rental by the day stays due at the hour that was agreed. */
export const extendedDue = (due: WallTime, newEnd: Span["end"]): WallTime =>
  hasTime(newEnd) ? newEnd : `${newEnd}T${timeOfDay(due)}`;

/**
 * Why a rental can't run on to `newEnd`. The availability must leave the rental itself out. Until handover it may
 * change units, and so needs one that is free for its whole length.
 */
export function whyNotExtendable(
  availability: Availability,
  rental: Span & Pick<RentalTimes, "due"> & Partial<RentalTimes>,
  newEnd: Span["end"],
): Refusal | null {
  const longer = { start: rental.start, end: newEnd };
  const problem = newEnd > rental.end ? spanProblem(longer) : `Choose an end after ${describeWhen(rental.end)}.`;
  if (problem) return { code: "bad_span", message: problem, nextFree: null };

  const added = { from: toInterval(rental).until, until: toInterval(longer).until };
  const due = extendedDue(rental.due, newEnd);
  const pickup = rental.pickup ?? rentalTimes(availability.rules, rental).pickup;
  const obstacle =
    checkLongest(availability, longer) ??
    checkTaken(availability.rules, availability, added, { from: rental.due, until: due }) ??
    checkUnits(availability, toInterval(longer), { from: pickup, until: due }) ??
    checkHandover(availability.rules, newEnd, "Return");
  return obstacle ? { code: obstacle.code, message: obstacle.explain(), nextFree: null } : null;
}

function refuse(availability: Availability, span: Span, obstacle: Obstacle | undefined): Refusal | null {
  if (!obstacle) return null;
  const nextFree = findNextFree(availability, span);
  const offer = nextFree ? ` Next free: ${describeWhen(nextFree.start)}` : "";
  return { code: obstacle.code, message: obstacle.explain() + offer, nextFree };
}

function findNextFree(availability: Availability, wanted: Span): Span | null {
  const length = minutesBetween(wanted.start, wanted.end);
  let span = wanted;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    if (availability.knownUntil && toInterval(span).until > availability.knownUntil) return null;
    const obstacle = obstacleTo(availability, span);
    if (!obstacle) return span;
    if (LASTING.includes(obstacle.code)) return null;

    const step = hasTime(span.start) ? SLOT_MINUTES : DAY_MINUTES;
    const start = later(addMinutes(span.start, step), obstacle.clearsAt ?? "");
    span = hasTime(span.start)
      ? { start: nextSlot(start), end: addMinutes(nextSlot(start), length) }
      : { start: dateOf(start), end: dateOf(addMinutes(startOfDay(start), length)) };
  }
  return null;
}

const nextSlot = (time: WallTime): WallTime =>
  addMinutes(startOfDay(time), Math.ceil(minutesBetween(startOfDay(time), time) / SLOT_MINUTES) * SLOT_MINUTES);

/** The times of one day at which an hourly rental may start or end. */
export function openingSlots(rules: RentalRules, date: LocalDate): WallTime[] {
  const { pickup: opens, due: closes } = rentalTimes(rules, { start: date, end: date });
  const slots: WallTime[] = [];
  for (let slot = opens; slot < closes; slot = nextSlot(addMinutes(slot, 1))) slots.push(slot);
  return [...slots, closes];
}

/** Whether any rental by the day can start on a date: the shortest one, or one that runs on to a handover day. */
export function canStartOn(availability: Availability, date: LocalDate): boolean {
  if (date > lastStartDate(availability)) return false;
  const shortest = availability.rules.minDays ?? 1;
  return [0, 1, 2, 3, 4, 5, 6].some((extra) =>
    isBookable(availability, { start: date, end: dateOf(addMinutes(date, (shortest - 1 + extra) * DAY_MINUTES)) }),
  );
}
