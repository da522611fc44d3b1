import { ANSWER_WITHIN_MS, type ChangeEffect, type Side } from "@peer-rental/core/bookings";
import { sumOf } from "@peer-rental/core/pricing";

import { after } from "../../kernel/clock.ts";
import { toInstant } from "../../kernel/zones.ts";
import type { AgreedMove } from "../calendar/index.ts";
import { differenceTo } from "./bill.ts";
import { paidThroughAfter } from "./change-plans.ts";
import { type StoredMove, waitingChange } from "./change-records.ts";
import { toRental } from "./dates.ts";
import { freeCancellationUntil } from "./facts.ts";
import { type BookingRecord, type Line, firstPickup, keptLines } from "./records.ts";

// What a change would do to a booking as it stands. Both sides are shown this, and accepting does exactly this.

interface Proposal {
  by: Side;
  moves: StoredMove[];
}

export const lineOf = ({ lines }: BookingRecord, { lineId }: StoredMove): Line =>
  lines.find(({ id }) => id === lineId) as Line;

export const movesOnlyEnd = (line: Line, move: StoredMove): boolean =>
  move.listingId === line.listingId && move.start === line.start && move.pickupTime === line.pickupTime;

/** The columns of a line that a move replaces. */
export function movedFields(
  line: Line,
  { listingId, title, start, end, pickupTime, dueTime, subtotal, terms }: StoredMove,
) {
  const { timeZone = line.timeZone } = terms;
  return {
    ...terms,
    ...{ listingId, title, start, end, pickupTime, dueTime },
    pickupAt: toInstant(pickupTime, timeZone),
    dueAt: toInstant(dueTime, timeZone),
    paidThrough: paidThroughAfter(line, end),
    subtotal: line.subtotal + subtotal,
  };
}

export const linesAfter = (booking: BookingRecord, moves: StoredMove[]): Line[] =>
  keptLines(booking).map((line) => {
    const move = moves.find(({ lineId }) => lineId === line.id);
    return move ? { ...line, ...movedFields(line, move) } : line;
  });

export const toAgreedMoves = (booking: BookingRecord, moves: StoredMove[]): AgreedMove[] =>
  moves.map((move) => ({
    line: toRental(lineOf(booking, move)),
    to: { listingId: move.listingId, start: move.start, end: move.end, pickup: move.pickupTime, due: move.dueTime },
    reservationId: move.reservationId,
  }));

/** A renter can't win free cancellation back by moving the pickup. They do get it back if the owner moves it. */
export function freeCancellationEndAfter(booking: BookingRecord, { by, moves }: Proposal, now: Date): Date | null {
  const until = freeCancellationUntil(booking);
  if (by === "renter") return now >= until ? until : null;
  const { pickupAt } = firstPickup({ ...booking, lines: linesAfter(booking, moves) });
  return Number(pickupAt) === Number(firstPickup(booking).pickupAt) ? booking.freeCancellationEndedAt : null;
}

export function priceMoves(booking: BookingRecord, moves: StoredMove[]) {
  const difference = differenceTo(booking, linesAfter(booking, moves));
  // What support has refunded is not refunded again. Adding zero turns -0 into 0.
  return { difference, amount: Math.max(difference.total, -booking.refundable) + 0 };
}

export function effectOf(booking: BookingRecord, proposal: Proposal, now: Date): ChangeEffect {
  const { moves } = proposal;
  const lines = linesAfter(booking, moves);
  const freeCancellationEndedAt = freeCancellationEndAfter(booking, proposal, now);
  const freeUntil = freeCancellationUntil({ ...booking, lines, freeCancellationEndedAt });
  return {
    ...priceMoves(booking, moves),
    moves,
    freeCancellationUntil: booking.status === "approved" && now < freeUntil ? freeUntil.toISOString() : null,
    deposit: sumOf(lines, "deposit"),
  };
}

/** A day from now, or sooner at a new pickup or return. */
export const expiryOf = (booking: BookingRecord, moves: StoredMove[], now: Date): Date =>
  moves
    .map((move) => {
      const line = lineOf(booking, move);
      const { pickupAt, dueAt } = movedFields(line, move);
      return movesOnlyEnd(line, move) || pickupAt <= now ? dueAt : pickupAt;
    })
    .reduce((first, next) => (next < first ? next : first), after(now, ANSWER_WITHIN_MS));

/** When the waiting change lapses. That is at once if its items or its price are no longer as they were proposed. */
export function changeLapsesAt(booking: BookingRecord): Date | null {
  const change = waitingChange(booking);
  if (!change) return null;
  const canBeMade = change.moves.every((move) => {
    const line = lineOf(booking, move);
    return line.status === "waiting" || (line.status === "out" && movesOnlyEnd(line, move));
  });
  return canBeMade && priceMoves(booking, change.moves).amount === change.amount ? change.expiresAt : booking.createdAt;
}
