import type { Booking, BookingLine, ChangeEffect, LineMove } from "@peer-rental/core/bookings";
import type { Rental } from "@peer-rental/core/calendar";
import { type Cents, formatCents } from "@peer-rental/core/money";

import { describeDeadline } from "./outlook";

export const rentalOf = ({ start, end, pickupTime, dueTime }: BookingLine | LineMove): Rental => ({
  start,
  end,
  pickup: pickupTime,
  due: dueTime,
});

/** `$35.40 more`, `$47.20 back` or `No extra cost`. */
export const describeDifference = (amount: Cents): string =>
  amount === 0 ? "No extra cost" : `${formatCents(Math.abs(amount))} ${amount > 0 ? "more" : "back"}`;

/** What a change does to free cancellation. There is nothing to say once the rental has begun. */
export function describeFreeCancellation(
  booking: Booking,
  { freeCancellationUntil: until }: ChangeEffect,
): string | null {
  if (booking.status !== "approved") return null;
  const present = booking.deadlines.freeCancellationUntil;
  if (!until)
    return present ? "Free cancellation ends with this change." : "Free cancellation has ended, and doesn't come back.";
  const verb = until === present ? "still runs" : present ? "then runs" : "comes back, and runs";
  return `Free cancellation ${verb} until ${describeDeadline(booking, until)}.`;
}
