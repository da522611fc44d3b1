import {
  type Availability,
  type MoveTerms,
  type Refusal,
  type Rental,
  availabilityForMove,
  canStartOn,
  datesFromTo,
  hoursOn,
  isBookable,
  openingSlots,
  planMove,
  rentalTimes,
  slotFrom,
  timeOfDay,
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

const pickingOf = (span: TimedSpan, refusal: Refusal | null): Picking => ({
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
        return { ...pickingOf(span, refusal), anchor: refusal && anchor };
      }
      const shortest = shortestFrom(availability, point);
      if (!canStart(point)) return pickingOf(shortest, check(shortest));
      return { anchor: point, span: workable(point, point), refusal: null };
    },
  };
}

/** A rental that is booked already, and is being given other dates. */
export interface Moving extends MoveTerms {
  bookingId: string;
  rental: Rental;
  /** `extend` offers only later ends. `end` offers any end, and `span` any dates. */
  freedom: "extend" | "end" | "span";
}

/** The span that a rental has, naming only those of its times that are not the usual ones. */
export function toTimedSpan({ rules, now }: Availability, { start, end, pickup, due }: Rental): TimedSpan {
  const usual = rentalTimes(rules, { start, end }, now);
  const named = (time: WallTime, usualTime: WallTime) => time !== usualTime && time === slotFrom(time);
  return {
    start,
    end,
    ...(named(pickup, usual.pickup) && { pickupTime: timeOfDay(pickup) }),
    ...(named(due, usual.due) && { returnTime: timeOfDay(due) }),
  };
}

/** A picker leaves the usual times unnamed. A change must name them, or it would keep the booked ones. */
export const withUsualTimes = (span: TimedSpan): TimedSpan => ({ pickupTime: null, returnTime: null, ...span });

/** The start stays, and one tap gives the new end. */
function newEndRule(availability: Availability, { rental, freedom }: Moving): PickingRule {
  const { start } = rental;
  const planTo = (end: Span["end"], times = {}) => planMove(availability, rental, { start, end, ...times });
  const whyNot = (end: Span["end"]) =>
    freedom === "extend" ? whyNotExtendable(availability, rental, end) : planTo(end).refusal;
  return {
    check: ({ end, returnTime = null }) => (freedom === "extend" ? whyNot(end) : planTo(end, { returnTime }).refusal),
    isLive: (_, point) => !whyNot(point),
    tap: (_, point) => pickingOf(toTimedSpan(availability, planTo(point).moved), whyNot(point)),
  };
}

/** Dates are picked as for a new rental, and keep the booked times where those work. */
function newSpanRule(availability: Availability, moving: Moving): PickingRule {
  const asNew = newRentalRule(availabilityForMove(availability, moving.rental, moving));
  const plan = (span: TimedSpan) => planMove(availability, moving.rental, span, moving);
  return {
    isLive: asNew.isLive,
    check: (span) => plan(withUsualTimes(span)).refusal,
    tap(anchor, point) {
      const picking = asNew.tap(anchor, point);
      const kept = picking.span && plan({ start: picking.span.start, end: picking.span.end });
      return kept && !kept.refusal ? { ...picking, span: toTimedSpan(availability, kept.moved) } : picking;
    },
  };
}

export const moveRule = (availability: Availability, moving: Moving): PickingRule =>
  (moving.freedom === "span" ? newSpanRule : newEndRule)(availability, moving);
