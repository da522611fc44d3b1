import { ApiError, conflict, forbidden, invalid } from "@peer-rental/core/api";
import {
  type BookingAction,
  type BookingFacts,
  CLAIM_WINDOW_MS,
  DEPOSIT_LEAD_MS,
  FREE_CANCELLATION_MS,
  LOST_AFTER_MS,
  MOVES,
  OVERDUE_GRACE_MS,
  RETURN_STANDS_AFTER_MS,
  type Side,
  endCovering,
  moveRefusal,
} from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { type Totals, extraSubtotal, priceChange, sumOf } from "@peer-rental/core/pricing";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { type BookingRecord, type Line, firstPickup, isUnderWay, linesIn } from "./records.ts";
import type { LineChange } from "./tables.ts";

export const overdueAt = (line: Line): Date => after(line.dueAt, OVERDUE_GRACE_MS);

export const returnStandsAt = ({ status, backAt }: Line): Date | null =>
  status === "reported" && backAt ? after(backAt, RETURN_STANDS_AFTER_MS) : null;

export const claimBy = ({ status, returnedAt }: BookingRecord): Date | null =>
  status === "returned" && returnedAt ? after(returnedAt, CLAIM_WINDOW_MS) : null;

export const depositHoldAt = (booking: BookingRecord): Date | null =>
  booking.depositState === "scheduled" ? after(firstPickup(booking).pickupAt, -DEPOSIT_LEAD_MS) : null;

export const earliest = (instants: (Date | null)[]): Date | null =>
  instants.reduce((first, next) => (next && (!first || next < first) ? next : first), null);

/** Time that is already paid for, as billed late time, adds nothing. */
export const changeOf = (line: Line, newEnd: string): LineChange => ({
  lineId: line.id,
  newEnd,
  subtotal: newEnd > line.paidThrough ? extraSubtotal(line, { start: line.start, end: line.paidThrough }, newEnd) : 0,
});

export const priceOfChanges = (booking: BookingRecord, changes: LineChange[]): Totals =>
  priceChange(booking, { subtotal: sumOf(changes, "subtotal") }, booking);

export const unpaidLateTime = (booking: BookingRecord, now: Date): LineChange[] =>
  linesIn(booking, "out", "reported", "returned", "lost")
    .filter((line) => (line.backAt ?? now) > overdueAt(line))
    .map((line) => changeOf(line, endCovering(line, wallTimeAt(line.backAt ?? now, line.timeZone))))
    .filter((change) => change.subtotal > 0);

export function lineFacts(booking: BookingRecord, line: Line, now: Date) {
  const isOut = booking.status === "active" && line.status === "out";
  const isAwaited = isUnderWay(booking) && line.status === "waiting";
  return {
    status: line.status,
    missed: isAwaited && now >= line.dueAt,
    overdue: isOut && now >= overdueAt(line),
    mayBeLost: isOut && now >= after(line.dueAt, LOST_AFTER_MS),
    lateElsewhere: isAwaited && line.lateElsewhere,
  };
}

export function factsOf(booking: BookingRecord, side: Side | null, now: Date): BookingFacts {
  const { status, paymentState, depositState, claim, disputed, extensions } = booking;
  const text = (instant: Date | null) => instant?.toISOString() ?? null;
  const freeUntil = after(firstPickup(booking).pickupAt, -FREE_CANCELLATION_MS);
  const lateTime = status === "active" || status === "returned" ? unpaidLateTime(booking, now) : [];
  return {
    status,
    paymentState,
    depositState,
    claim,
    disputed,
    extensions,
    lines: booking.lines.map((line) => lineFacts(booking, line, now)),
    reviewed: side !== null && booking.reviewedBy.includes(side),
    lateTimeAmount: lateTime.length > 0 ? priceOfChanges(booking, lateTime).total : null,
    deadlines: {
      answerBy: text(status === "requested" ? booking.expiresAt : null),
      freeCancellationUntil: text(
        (status === "requested" || status === "approved") && now < freeUntil ? freeUntil : null,
      ),
      depositHoldAt: text(depositHoldAt(booking)),
      returnStandsAt: text(status === "active" ? earliest(booking.lines.map(returnStandsAt)) : null),
      claimBy: text(claimBy(booking)),
    },
    now: now.toISOString(),
  };
}

export function assertMove(ctx: Context, booking: BookingRecord, action: BookingAction, side: Side): void {
  const refusal = moveRefusal(action, factsOf(booking, side, ctx.clock.now()), side);
  if (refusal) throw MOVES[action].by.includes(side) ? conflict(refusal) : forbidden(refusal);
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

/** The lines that a request names, or all that the move applies to. */
export function chooseLines(candidates: Line[], lineIds: string[] | undefined, path = "lineIds"): Line[] {
  if (!lineIds) return candidates;
  const chosen = candidates.filter((line) => lineIds.includes(line.id));
  if (chosen.length < new Set(lineIds).size)
    throw invalid(path, "That can't be done for this item now. Refresh the booking.");
  return chosen;
}
