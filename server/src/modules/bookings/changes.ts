import { conflict, forbidden, invalid } from "@peer-rental/core/api";
import { type ChangeWish, type Side, titleOf } from "@peer-rental/core/bookings";
import type { Cents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";
import { endMoves, reserveMoves } from "../calendar/index.ts";
import { listingsOf, readListing } from "../listings/index.ts";
import { assertMayPay, readMethod, recordCharge } from "../payments/index.ts";
import {
  expiryOf,
  freeCancellationEndAfter,
  lineOf,
  movedFields,
  movesOnlyEnd,
  priceMoves,
  toAgreedMoves,
} from "./change-effects.ts";
import { tellOfAcceptance, tellOfEnding, tellOfLapse, tellOfProposal, tellOfRefusedPayment } from "./change-history.ts";
import { type ExtensionWish, planChange, readSubstitute, wishToExtend } from "./change-plans.ts";
import { type ChangeRow, type StoredMove, addChange, openChange, saveChange, waitingChange } from "./change-records.ts";
import { followDatesWithDeposit, shrinkDeposit } from "./deposits.ts";
import { refund } from "./endings.ts";
import { assertAmountShown } from "./facts.ts";
import { reprice, returnReminderTime } from "./lines.ts";
import { pickupPlaceOf } from "./pickup-place.ts";
import { type BookingRecord, keptLines, saveLines, subjectOf } from "./records.ts";

interface Paying {
  by: Side;
  expectedAmount?: Cents;
  paymentMethodId?: string;
}

interface Named {
  changeId: string;
}

/** The method for a charge that this side agrees to now. Only the renter chooses one. */
async function methodIdFor(
  ctx: Context,
  booking: BookingRecord,
  amount: Cents,
  { by, paymentMethodId }: Paying,
  usualId: string,
) {
  if (by === "owner" && paymentMethodId) throw forbidden("Only the renter chooses a payment method.");
  if (by === "owner" || (amount <= 0 && !paymentMethodId)) return usualId;
  return (await assertMayPay(ctx, booking.renterId, paymentMethodId ?? usualId)).id;
}

async function propose(ctx: Context, booking: BookingRecord, moves: StoredMove[], request: Paying): Promise<void> {
  const { by, expectedAmount } = request;
  const { amount } = priceMoves(booking, moves);
  const methodId = await methodIdFor(ctx, booking, amount, request, booking.methodId);
  assertAmountShown("The price", amount, expectedAmount);
  const unpaid = waitingChange(booking);
  if (unpaid) await saveChange(ctx, unpaid, { status: "expired" });

  const lengthens = (move: StoredMove) =>
    movesOnlyEnd(lineOf(booking, move), move) && move.end > lineOf(booking, move).end;
  const change: ChangeRow = {
    ...{ by, moves, amount, methodId },
    id: ctx.newId(),
    bookingId: booking.id,
    isExtension: by === "renter" && amount >= 0 && moves.every(lengthens),
    listingIds: moves.map((move) => move.listingId),
    status: "requested",
    chargeId: null,
    paymentProblem: null,
    expiresAt: expiryOf(booking, moves, ctx.clock.now()),
  };
  await addChange(ctx, booking, change);
  await tellOfProposal(ctx, booking, change);
}

export const proposeChange = async (ctx: Context, booking: BookingRecord, request: ChangeWish & Paying) =>
  propose(ctx, booking, await planChange(ctx, booking, request, request.by), request);

export const planExtension = (ctx: Context, booking: BookingRecord, wish: ExtensionWish) =>
  planChange(ctx, booking, wishToExtend(booking, wish), "renter", "newEnd");

export const proposeExtension = async (ctx: Context, booking: BookingRecord, request: ExtensionWish & Paying) =>
  propose(ctx, booking, await planExtension(ctx, booking, request), request);

/** An answer names its change, so that it can't land on a newer one that its sender hasn't seen. */
function namedChange(booking: BookingRecord, { changeId }: Named): ChangeRow {
  const change = waitingChange(booking);
  if (change?.id !== changeId) throw conflict("That change is no longer waiting for an answer.");
  return change;
}

export const isBeingCharged = ({ changes }: BookingRecord, { changeId }: Named): boolean =>
  changes.some(({ id, status }) => id === changeId && status === "confirming");

const datesFieldOf = ({ isExtension }: ChangeRow) => (isExtension ? "newEnd" : "start");

const listingsFor = (ctx: Context, booking: BookingRecord, { moves }: ChangeRow) =>
  listingsOf(ctx, [...moves.map((move) => lineOf(booking, move)), ...moves]);

/** The dates come first, so that nobody is charged for dates that they don't get. */
export async function acceptChange(ctx: Context, booking: BookingRecord, request: Named & Paying): Promise<void> {
  const change = namedChange(booking, request);
  const { amount, moves } = change;
  assertAmountShown("The price", amount, request.expectedAmount);
  for (const move of moves) {
    if (move.listingId === lineOf(booking, move).listingId) continue;
    await readSubstitute(ctx, booking, move.listingId).catch(() => {
      throw invalid("listingId", `${move.title} is no longer on offer. Decline the change.`);
    });
  }
  const methodId = await methodIdFor(ctx, booking, amount, request, change.methodId);
  await reserveMoves(ctx, await listingsFor(ctx, booking, change), toAgreedMoves(booking, moves), datesFieldOf(change));
  if (amount <= 0) return makeChange(ctx, booking);

  const charge = await recordCharge(ctx, await readMethod(ctx, booking.renterId, methodId), {
    key: `change:${ctx.newId()}`,
    subject: subjectOf(booking),
    purpose: change.isExtension ? "extension" : "change",
    amount,
    title: booking.title,
    payeeId: booking.ownerId,
  });
  await saveChange(ctx, change, { status: "confirming", methodId, chargeId: charge.id, paymentProblem: null });
}

async function moveLine(ctx: Context, booking: BookingRecord, move: StoredMove): Promise<void> {
  const line = lineOf(booking, move);
  const fields = movedFields(line, move);
  const substitute = move.listingId !== line.listingId && (await readListing(ctx, move.listingId));
  await saveLines(ctx, [line], {
    ...fields,
    remindAt: line.status === "out" ? returnReminderTime(fields.dueAt, ctx.clock.now()) : null,
    markedOverdue: false,
    ...(substitute && {
      photo: substitute.photos[0] ?? null,
      pickup: await pickupPlaceOf(substitute),
    }),
  });
}

/** Runs once the change is accepted and, if it costs more, paid for. */
export async function makeChange(ctx: Context, booking: BookingRecord): Promise<void> {
  const change = openChange(booking);
  if (!change) return;
  const { total, deposit, refundable } = booking;
  const freeCancellationEndedAt = freeCancellationEndAfter(booking, change, ctx.clock.now());
  await tellOfAcceptance(ctx, booking, change);
  await endMoves(ctx, await listingsFor(ctx, booking, change), toAgreedMoves(booking, change.moves), true);
  for (const move of change.moves) await moveLine(ctx, booking, move);
  await saveChange(ctx, change, { status: "approved" });

  await reprice(ctx, booking, {
    freeCancellationEndedAt,
    title: titleOf(keptLines(booking)),
    listingId: booking.lines[0]?.listingId,
    refundable: refundable + Math.max(0, change.amount),
  });
  if (booking.total < total)
    await refund(ctx, booking, { amount: total - booking.total, reason: "The booking was changed" });
  await followDatesWithDeposit(ctx, booking);
  if (booking.deposit < deposit) await shrinkDeposit(ctx, booking);
}

export async function reopenChange(ctx: Context, booking: BookingRecord): Promise<void> {
  const change = openChange(booking);
  if (!change) return;
  await endMoves(ctx, await listingsFor(ctx, booking, change), toAgreedMoves(booking, change.moves), false);
  await saveChange(ctx, change, { status: "requested", paymentProblem: "The payment was declined." });
  await tellOfRefusedPayment(ctx, booking, change);
}

/** The side that proposed it withdraws it, and the other declines it. */
export async function endChange(ctx: Context, booking: BookingRecord, request: Named & { by: Side }): Promise<void> {
  const change = namedChange(booking, request);
  await saveChange(ctx, change, { status: request.by === change.by ? "withdrawn" : "declined" });
  await tellOfEnding(ctx, booking, change, request.by);
}

export async function lapseChange(ctx: Context, booking: BookingRecord): Promise<void> {
  const change = waitingChange(booking);
  if (!change) return;
  await saveChange(ctx, change, { status: "expired" });
  await tellOfLapse(ctx, booking, change);
}
