import {
  type LocalDate,
  type Span,
  type TimedSpan,
  dateOf,
  describeWhen,
  hasTime,
  spanProblem,
  toInterval,
} from "../time/index.ts";
import { type RentalTimes, SLOT_MINUTES, halfHoursOn, rentalTimes, slotFrom } from "./hours.ts";
import { DAY_MINUTES, addMinutes, later, minutesBetween, startOfDay, timeOfDay } from "./intervals.ts";
import {
  type Availability,
  type Obstacle,
  type ObstacleCode,
  checkFree,
  checkHandover,
  checkHorizon,
  checkLongest,
  checkNotice,
  checkOffer,
  checkOrder,
  checkShortest,
  lastStartDate,
} from "./obstacles.ts";

export { type Availability, type TakenTime, lastStartDate } from "./obstacles.ts";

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

function obstacleTo(availability: Availability, span: TimedSpan): Obstacle | undefined {
  const { rules, now } = availability;
  const times = rentalTimes(rules, span, now);
  return (
    checkOffer(availability, span) ??
    checkShortest(availability, span) ??
    checkLongest(availability, span) ??
    checkHorizon(availability, span) ??
    checkNotice(availability, span) ??
    clashOf(availability, span, times) ??
    checkHandover(rules, times.pickup, "Pickup") ??
    checkHandover(rules, times.due, "Return") ??
    checkOrder(span, times)
  );
}

/** The rule itself, without the explanation: quick enough to ask of every day in a picker. */
export const isBookable = (availability: Availability, span: TimedSpan): boolean =>
  !spanProblem(span) && !obstacleTo(availability, span);

/** Why a renter can't request a span, or null if they can. */
export function whyNotBookable(availability: Availability, span: TimedSpan): Refusal | null {
  const problem = spanProblem(span);
  if (problem) return { code: "bad_span", message: problem, nextFree: null };
  return refuse(availability, span, obstacleTo(availability, span));
}

/** For a request that was once in order: only other claims on its time stop it, not notice or rules changed since. */
export const whyNotFree = (availability: Availability, span: Span, times: RentalTimes): Refusal | null =>
  refuse(availability, span, clashOf(availability, span, times));

function refuse(availability: Availability, { start, end }: Span, obstacle: Obstacle | undefined): Refusal | null {
  if (!obstacle) return null;
  const found = findNextFree(availability, { start, end });
  // Where only the chosen times are at fault, other dates are no help.
  const nextFree = found?.start === start ? null : found;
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
      ? { start: slotFrom(start), end: addMinutes(slotFrom(start), length) }
      : { start: dateOf(start), end: dateOf(addMinutes(startOfDay(start), length)) };
  }
  return null;
}

/**
 * A span as it can be booked: at the usual times if they work, and otherwise with the earliest pickup and the latest
 * return that notice and turnaround leave. Null if no times work.
 */
export function withWorkableTimes(availability: Availability, { start, end }: Span): TimedSpan | null {
  const { rules } = availability;
  if (spanProblem({ start, end })) return null;
  const obstacle = obstacleTo(availability, { start, end });
  if (!obstacle) return { start, end };
  if (hasTime(start) || !["too_soon", "turnaround"].includes(obstacle.code)) return null;

  const works = (span: TimedSpan) => !obstacleTo(availability, span);
  const choices = (date: LocalDate) => halfHoursOn(rules, date).map(timeOfDay);
  const returns = choices(end);
  // A pickup time works with some return time only if it works with the first one after it.
  const pickedUp = [{ start, end }, ...choices(start).map((pickupTime) => ({ start, end, pickupTime }))].find(
    (span) => {
      const { pickup } = rentalTimes(rules, span, availability.now);
      return works({ ...span, returnTime: returns.find((time) => `${end}T${time}` > pickup) });
    },
  );
  if (!pickedUp) return null;
  return [pickedUp, ...returns.reverse().map((returnTime) => ({ ...pickedUp, returnTime }))].find(works) ?? null;
}

/** Whether any rental by the day can start on a date: the shortest one, or one that runs on to a handover day. */
export function canStartOn(availability: Availability, date: LocalDate): boolean {
  if (date > lastStartDate(availability)) return false;
  const shortest = availability.rules.minDays ?? 1;
  return [0, 1, 2, 3, 4, 5, 6].some((extra) =>
    withWorkableTimes(availability, {
      start: date,
      end: dateOf(addMinutes(date, (shortest - 1 + extra) * DAY_MINUTES)),
    }),
  );
}
