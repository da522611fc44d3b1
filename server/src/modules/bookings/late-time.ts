import { invalid } from "@peer-rental/core/api";
import { type Booking, endCovering } from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { type Totals, sumOf } from "@peer-rental/core/pricing";
import { addDays, describeWhen, hasTime } from "@peer-rental/core/time";

import { jsonb } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { notify } from "../notices/index.ts";
import { type Operation, outcomeOf, oweRefusedCharge, readMethod, recordCharge } from "../payments/index.ts";
import { priceOfChanges } from "./bill.ts";
import { refund } from "./endings.ts";
import { assertAmountShown, changeOf, unpaidLateTime } from "./facts.ts";
import { noticeOf, recordEvent } from "./history.ts";
import { reprice } from "./lines.ts";
import { type BookingRecord, type Line, openLateBill, saveExtension, saveLines, subjectOf } from "./records.ts";
import type { ExtensionRow, LineChange } from "./tables.ts";

const lineOf = ({ lines }: BookingRecord, { lineId }: LineChange) => lines.find(({ id }) => id === lineId) as Line;

/** The late time that nobody has billed or waived yet. */
export function showLateTime(booking: BookingRecord, now: Date): Booking["lateTime"] {
  const changes = booking.status === "active" || booking.status === "returned" ? unpaidLateTime(booking, now) : [];
  if (changes.length === 0) return null;
  const lines = changes.map((change) => {
    const { id, title, paidThrough } = lineOf(booking, change);
    const start = hasTime(paidThrough) ? paidThrough : addDays(paidThrough, 1);
    return { id, title, start, end: change.newEnd, subtotal: change.subtotal };
  });
  return { lines, ...priceOfChanges(booking, changes) };
}

interface Lowering {
  /** What the owner asks for the late time, before fees. Left out, all of it. Zero waives it. */
  subtotal?: Cents;
}

function planBill(booking: BookingRecord, now: Date, { subtotal }: Lowering): LineChange[] {
  const changes = unpaidLateTime(booking, now);
  const full = sumOf(changes, "subtotal");
  let left = subtotal ?? full;
  if (left > full) throw invalid("subtotal", `The late time comes to ${formatCents(full)}. Bill that or less.`);
  return changes.map((change) => {
    const part = Math.min(left, change.subtotal);
    left -= part;
    return { ...change, subtotal: part };
  });
}

export const priceLateTime = (booking: BookingRecord, now: Date, lowering: Lowering): Totals =>
  priceOfChanges(booking, planBill(booking, now, lowering));

export async function billLateTime(
  ctx: Context,
  booking: BookingRecord,
  request: Lowering & { expectedAmount?: Cents },
): Promise<void> {
  const now = ctx.clock.now();
  const changes = planBill(booking, now, request);
  const amount = priceOfChanges(booking, changes).total;
  assertAmountShown("The price", amount, request.expectedAmount);

  const bill: ExtensionRow = {
    id: ctx.newId(),
    bookingId: booking.id,
    kind: "late",
    status: "confirming",
    changes,
    amount,
    methodId: booking.methodId,
    chargeId: amount > 0 ? (await chargeRenter(ctx, booking, amount)).id : null,
    paymentProblem: null,
    expiresAt: now,
  };
  await ctx.db
    .insertInto("extensions")
    .values({ ...bill, changes: jsonb(changes) })
    .execute();
  booking.extensions.push(bill);
  if (amount > 0) return;

  await addToBill(ctx, booking, bill);
  await recordEvent(ctx, booking, {
    kind: "lateTimeBilled",
    by: "owner",
    text: `The owner waived the late time up to ${describeEnd(bill)}.`,
    tell: { renter: "Late time waived" },
  });
}

const chargeRenter = async (ctx: Context, booking: BookingRecord, amount: Cents) =>
  recordCharge(ctx, await readMethod(ctx, booking.renterId, booking.methodId), {
    key: `late-time:${ctx.newId()}`,
    subject: subjectOf(booking),
    purpose: "late_time",
    amount,
    title: booking.title,
    payeeId: booking.ownerId,
  });

const describeEnd = ({ changes }: ExtensionRow) => describeWhen(changes[0]?.newEnd ?? "");

async function addToBill(ctx: Context, booking: BookingRecord, bill: ExtensionRow): Promise<void> {
  for (const change of bill.changes) {
    const line = lineOf(booking, change);
    await saveLines(ctx, [line], { subtotal: line.subtotal + change.subtotal, paidThrough: change.newEnd });
  }
  await saveExtension(ctx, bill, { status: "approved" });
  await reprice(ctx, booking, { refundable: booking.refundable + bill.amount });
}

/** The late time is billed whether or not the charge goes through: a refused one becomes the renter's debt. */
export async function applyLateTimeCharge(ctx: Context, booking: BookingRecord, charge: Operation): Promise<void> {
  const bill = openLateBill(booking);
  if (!bill) return;
  const isRefused = outcomeOf(charge) === "declined";
  if (isRefused) {
    await oweRefusedCharge(ctx, charge);
    await saveExtension(ctx, bill, { paymentProblem: "The payment was declined." });
  }
  await addToBill(ctx, booking, bill);

  const amount = formatCents(bill.amount);
  const payment = isRefused
    ? `The charge was declined, so the renter owes ${amount}.`
    : `The renter was charged ${amount}.`;
  await recordEvent(ctx, booking, {
    kind: "lateTimeBilled",
    by: "owner",
    text: `The owner billed the late time up to ${describeEnd(bill)}. ${payment}`,
    tell: isRefused ? {} : { renter: "Late time charged" },
  });
}

/** After a cancellation has refunded some of the billed late time, only the rest can still be given back. */
export async function cutLateBills(ctx: Context, { extensions }: BookingRecord, shareKept: number): Promise<void> {
  for (const bill of extensions) {
    const changes = bill.changes.map((change) => ({ ...change, subtotal: Math.floor(change.subtotal * shareKept) }));
    await saveExtension(ctx, bill, { changes });
  }
}

/** Gives back late time that was billed for after the moment at which these lines turn out to have been back. */
export async function refundLateTimeAfterReturn(ctx: Context, booking: BookingRecord, lines: Line[]): Promise<void> {
  const billed = booking.extensions.flatMap(({ kind, status, changes }) =>
    kind === "late" && status === "approved" ? changes : [],
  );
  const before = booking.total;
  for (const line of lines) {
    const paidThrough = endCovering(line, wallTimeAt(line.backAt ?? ctx.clock.now(), line.timeZone));
    if (paidThrough >= line.paidThrough) continue;

    const worth = (end: string) => changeOf({ ...line, paidThrough: line.end }, end).subtotal;
    const bills = billed.filter(({ lineId, newEnd }) => lineId === line.id && newEnd > line.end);
    const paid = Math.min(sumOf(bills, "subtotal"), worth(line.paidThrough), line.subtotal);
    await saveLines(ctx, [line], { paidThrough, subtotal: line.subtotal - Math.max(0, paid - worth(paidThrough)) });
    await reprice(ctx, booking);
  }
  if (booking.total >= before) return;

  const refunded = await refund(ctx, booking, { amount: before - booking.total, reason: "Late time after the return" });
  await recordEvent(ctx, booking, {
    kind: "refunded",
    text: `Late time had been billed for after the return, so the renter is refunded ${formatCents(refunded)}.`,
    tell: { renter: "Refund on its way" },
  });
}

export async function remindOfLateTime(ctx: Context, booking: BookingRecord): Promise<void> {
  const lateTime = showLateTime(booking, ctx.clock.now());
  if (!lateTime) return;
  const body = `Bill ${formatCents(lateTime.total)}, lower it or waive it. It lapses when the booking completes.`;
  await notify(ctx, noticeOf(booking, "owner", "Late time to bill", body));
}
