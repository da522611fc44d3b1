import { ApiError, conflict, invalid } from "@peer-rental/core/api";
import {
  CLAIM_WINDOW_MS,
  DEPOSIT_LEAD_MS,
  type Deadlines,
  FREE_CANCELLATION_MS,
  LOST_AFTER_MS,
  OVERDUE_GRACE_MS,
  RETURN_STANDS_AFTER_MS,
  endCovering,
} from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { extraSubtotal } from "@peer-rental/core/pricing";

import { after } from "../../kernel/clock.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { changeChargeInFlight } from "./change-records.ts";
import { hasOpenClaim } from "./claim-records.ts";
import {
  type BookingRecord,
  type Line,
  firstPickup,
  isUnderWay,
  keptLines,
  lastDue,
  linesIn,
  openLateBill,
} from "./records.ts";
import type { LineChange } from "./tables.ts";

const overdueAt = (line: Line): Date => after(line.dueAt, OVERDUE_GRACE_MS);

export const unmarkedOverdueAt = (line: Line): Date | null =>
  line.status === "out" && !line.markedOverdue ? overdueAt(line) : null;

export const remindAt = (line: Line): Date | null => line.remindAt;

export const returnStandsAt = ({ status, backAt }: Line): Date | null =>
  status === "reported" && backAt ? after(backAt, RETURN_STANDS_AFTER_MS) : null;

export const answerBy = ({ status, expiresAt }: BookingRecord): Date | null =>
  status === "requested" ? expiresAt : null;

export const uncollectedAt = (booking: BookingRecord): Date | null =>
  linesIn(booking, "waiting").length > 0 ? lastDue(keptLines(booking)).dueAt : null;

export const claimBy = ({ status, returnedAt }: Pick<BookingRecord, "status" | "returnedAt">): Date | null =>
  status === "returned" && returnedAt ? after(returnedAt, CLAIM_WINDOW_MS) : null;

export const depositDueAt = (booking: BookingRecord): Date => after(firstPickup(booking).pickupAt, -DEPOSIT_LEAD_MS);

export const depositHoldAt = (booking: BookingRecord): Date | null =>
  booking.depositState === "scheduled" ? depositDueAt(booking) : null;

export const dueBy = (lines: Line[], deadlineOf: (line: Line) => Date | null, at: Date): Line[] =>
  lines.filter((line) => (deadlineOf(line) ?? Infinity) <= at);

/** The earliest of the lines' deadlines. */
export const firstOfLines =
  (deadlineOf: (line: Line) => Date | null) =>
  ({ lines }: BookingRecord): Date | null =>
    lines.map(deadlineOf).reduce((first, next) => (next && (!first || next < first) ? next : first), null);

export const freeCancellationUntil = (booking: BookingRecord): Date =>
  booking.freeCancellationEndedAt ?? after(firstPickup(booking).pickupAt, -FREE_CANCELLATION_MS);

/** Whether a cancellation by this side, now, costs the renter the late share. */
export const isLateCancellation = (booking: BookingRecord, by: string, now: Date): boolean =>
  by === "renter" &&
  booking.status === "approved" &&
  now >= freeCancellationUntil(booking) &&
  !booking.lines.some((line) => line.lateElsewhere);

export const isPaid = ({ paymentState }: BookingRecord): boolean => paymentState === "paid";

export const awaitsPayment = (booking: BookingRecord): boolean =>
  Boolean(booking.captureId ?? changeChargeInFlight(booking) ?? openLateBill(booking));

/** Whether anything keeps the booking from completing. */
export const hasOpenBusiness = (booking: BookingRecord): boolean =>
  booking.disputed || hasOpenClaim(booking) || booking.award !== null || awaitsPayment(booking);

/** Time that is already paid for, as billed late time, adds nothing. */
export const changeOf = (line: Line, newEnd: string): LineChange => ({
  lineId: line.id,
  newEnd,
  subtotal: newEnd > line.paidThrough ? extraSubtotal(line, { start: line.start, end: line.paidThrough }, newEnd) : 0,
});

export const unpaidLateTime = (booking: BookingRecord, now: Date): LineChange[] =>
  linesIn(booking, "out", "reported", "returned", "lost")
    .filter((line) => (line.backAt ?? now) > overdueAt(line))
    .map((line) => changeOf(line, endCovering(line, wallTimeAt(line.backAt ?? now, line.timeZone))))
    .filter((change) => change.subtotal > 0);

export function lineFacts(booking: BookingRecord, line: Line, now: Date) {
  const isOut = booking.status === "active" && line.status === "out" && !line.backAt;
  const isAwaited = isUnderWay(booking) && line.status === "waiting";
  return {
    status: line.status,
    missed: isAwaited && now >= line.dueAt,
    overdue: isOut && now >= overdueAt(line),
    mayBeLost: isOut && now >= after(line.dueAt, LOST_AFTER_MS),
    lateElsewhere: isAwaited && line.lateElsewhere,
  };
}

export function deadlinesOf(booking: BookingRecord, now: Date): Deadlines {
  const { status } = booking;
  const text = (instant: Date | null) => instant?.toISOString() ?? null;
  const freeUntil = freeCancellationUntil(booking);
  return {
    answerBy: text(answerBy(booking)),
    freeCancellationUntil: text(
      (status === "requested" || status === "approved") && now < freeUntil ? freeUntil : null,
    ),
    depositHoldAt: text(depositHoldAt(booking)),
    returnStandsAt: text(status === "active" ? firstOfLines(returnStandsAt)(booking) : null),
    claimBy: text(claimBy(booking)),
  };
}

export function assertAmountShown(what: string, amount: Cents, shown: Cents | undefined): void {
  if (shown === undefined || shown === amount) return;
  throw conflict(
    `${what} is now ${formatCents(amount)}, not ${formatCents(shown)}. Check it and confirm again.`,
    "amount_changed",
  );
}

export const paymentUnconfirmed = () =>
  new ApiError(504, "payment_unknown", "The payment provider hasn't answered yet. Try again: nobody is charged twice.");

/** The lines that a request names, or all that the action applies to. */
export function chooseLines(candidates: Line[], lineIds: string[] | undefined, path = "lineIds"): Line[] {
  if (!lineIds) return candidates;
  const chosen = candidates.filter((line) => lineIds.includes(line.id));
  if (chosen.length < new Set(lineIds).size)
    throw invalid(path, "That can't be done for this item now. Refresh the booking.");
  return chosen;
}
