import {
  type Availability,
  type Refusal,
  canStartOn,
  isBookable,
  openingSlots,
  whyNotBookable,
  whyNotExtendable,
} from "@peer-rental/core/calendar";
import { type LocalDate, type Span, type WallTime, addDays, dateOf, hasTime } from "@peer-rental/core/time";

/** What a renter has tapped so far. Its ends are both days or both times. */
export interface Picking {
  /** A start that waits for its end. */
  anchor: Span["start"] | null;
  span: Span | null;
  refusal: Refusal | null;
}

/** Which days or times are worth a tap, and what a tap does. */
export interface PickingRule {
  isLive(anchor: Picking["anchor"], point: LocalDate | WallTime): boolean;
  tap(anchor: Picking["anchor"], point: LocalDate | WallTime): Picking;
  check(span: Span): Refusal | null;
}

const settle = (span: Span, refusal: Refusal | null): Picking => ({
  anchor: null,
  span: refusal ? null : span,
  refusal,
});

function shortestFrom({ rules }: Availability, start: Span["start"]): Span {
  if (!hasTime(start)) return { start, end: addDays(start, (rules.minDays ?? 1) - 1) };
  return { start, end: openingSlots(rules, dateOf(start)).find((slot) => slot > start) ?? start };
}

export function newRentalRule(availability: Availability): PickingRule {
  const check = (span: Span) => whyNotBookable(availability, span);
  const canStart = (start: Span["start"]) =>
    hasTime(start) ? isBookable(availability, shortestFrom(availability, start)) : canStartOn(availability, start);

  return {
    check,
    isLive: (anchor, point) => (anchor ? isBookable(availability, { start: anchor, end: point }) : canStart(point)),
    tap(anchor, point) {
      if (anchor && point >= anchor) {
        const span = { start: anchor, end: point };
        const refusal = check(span);
        return { ...settle(span, refusal), anchor: refusal && anchor };
      }
      const shortest = shortestFrom(availability, point);
      if (!canStart(point)) return settle(shortest, check(shortest));
      const alone = { start: point, end: point };
      return { anchor: point, span: isBookable(availability, alone) ? alone : null, refusal: null };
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
