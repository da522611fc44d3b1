import { earlier, later } from "@peer-rental/core/calendar";
import type { Span } from "@peer-rental/core/time";

/** A run of days or of times. While it is open, the next tap sets its other end. */
export interface Selection extends Span {
  isOpen: boolean;
}

export const oneDay = (date: string): Span => ({ start: date, end: date });

/** From one cell to another, in either order. */
export const selectBetween = (a: Span, b: Span): Selection => ({
  start: earlier(a.start, b.start),
  end: later(a.end, b.end),
  isOpen: false,
});

export const selectByTap = (current: Selection | null, cell: Span): Selection =>
  current?.isOpen ? selectBetween(current, cell) : { start: cell.start, end: cell.end, isOpen: true };

export const isWithin = (span: Span | null | undefined, value: string): boolean =>
  span ? span.start <= value && value <= span.end : false;
