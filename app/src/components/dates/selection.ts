import type { Span } from "@peer-rental/core/time";

/** An inclusive run of days or slots. While it is open, the next tap sets its other end. */
export interface Selection extends Span {
  isOpen: boolean;
}

export const selectBetween = (a: string, b: string): Selection =>
  a <= b ? { start: a, end: b, isOpen: false } : { start: b, end: a, isOpen: false };

export const selectByTap = (current: Selection | null, tapped: string): Selection =>
  current?.isOpen ? selectBetween(current.start, tapped) : { start: tapped, end: tapped, isOpen: true };

export const isWithin = (span: Span | null | undefined, value: string): boolean =>
  span ? span.start <= value && value <= span.end : false;
