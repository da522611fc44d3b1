import {
  type Availability,
  type Refusal,
  canStartOn,
  datesFromTo,
  hoursOn,
  isBookable,
  openingSlots,
  weekdayOf,
  whyNotBookable,
  whyNotExtendable,
  withWorkableTimes,
} from "@peer-rental/core/calendar";
import {
  type LocalDate,
  type Span,
  type TimedSpan,
  type WallTime,
  addDays,
  dateOf,
  hasTime,
} from "@peer-rental/core/time";

/** What a renter has tapped so far. Its ends are both days or both times. */
export interface Picking {
  /** A start that waits for its end. */
  anchor: Span["start"] | null;
  span: TimedSpan | null;
  refusal: Refusal | null;
}

/** Which days or times are worth a tap, and what a tap does. */
export interface PickingRule {
  isLive(anchor: Picking["anchor"], point: LocalDate | WallTime): boolean;
  tap(anchor: Picking["anchor"], point: LocalDate | WallTime): Picking;
  check(span: TimedSpan): Refusal | null;
}

const settle = (span: TimedSpan, refusal: Refusal | null): Picking => ({
  anchor: null,
  span: refusal ? null : span,
  refusal,
});

/** From closing time, the shortest rental by the hour runs to the next morning on which it can be returned. */
function shortestFrom({ rules }: Availability, start: Span["start"]): Span {
  if (!hasTime(start)) return { start, end: addDays(start, (rules.minDays ?? 1) - 1) };
  const date = dateOf(start);
  const nextOpen = datesFromTo(addDays(date, 1), addDays(date, 7)).find((day) =>
    rules.handoverDays.includes(weekdayOf(day)),
  );
  return {
    start,
    end: openingSlots(rules, date).find((slot) => slot > start) ?? hoursOn(rules, nextOpen ?? date).from,
  };
}

export function newRentalRule(availability: Availability): PickingRule {
  const check = (span: TimedSpan) => whyNotBookable(availability, span);
  const workable = (start: Span["start"], end: Span["end"]) => withWorkableTimes(availability, { start, end });
  const canStart = (start: Span["start"]) =>
    hasTime(start) ? isBookable(availability, shortestFrom(availability, start)) : canStartOn(availability, start);

  return {
    check,
    isLive: (anchor, point) => (anchor ? workable(anchor, point) !== null : canStart(point)),
    tap(anchor, point) {
      if (anchor && point >= anchor) {
        const span = workable(anchor, point) ?? { start: anchor, end: point };
        const refusal = check(span);
        return { ...settle(span, refusal), anchor: refusal && anchor };
      }
      const shortest = shortestFrom(availability, point);
      if (!canStart(point)) return settle(shortest, check(shortest));
      return { anchor: point, span: workable(point, point), refusal: null };
    },
  };
}

export interface Extending extends Span {
  bookingId: string;
  due: WallTime;
}

/** The start stays, and one tap gives the new end. */
export function extensionRule(availability: Availability, rental: Extending): PickingRule {
  const { start } = rental;
  const check = (span: Span) => whyNotExtendable(availability, rental, span.end);
  return {
    check,
    isLive: (_, point) => !check({ start, end: point }),
    tap: (_, point) => settle({ start, end: point }, check({ start, end: point })),
  };
}
