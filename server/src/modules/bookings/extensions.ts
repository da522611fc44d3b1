import { conflict, invalid } from "@peer-rental/core/api";
import { ANSWER_WITHIN_MS } from "@peer-rental/core/bookings";
import { extendedDue } from "@peer-rental/core/calendar";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { describeWhen } from "@peer-rental/core/time";

import { jsonb } from "../../db/schema.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { toInstant } from "../../kernel/zones.ts";
import { assertMayPay, readMethod, recordCharge } from "../payments/index.ts";
import { priceOfChanges } from "./bill.ts";
import { assertExtendable, moveEnds, restoreEnds } from "./dates.ts";
import { assertAmountShown, changeOf, chooseLines } from "./facts.ts";
import { recordEvent } from "./history.ts";
import { reprice, returnReminderTime } from "./lines.ts";
import {
  type BookingRecord,
  type Line,
  lastDue,
  linesIn,
  openExtension,
  saveExtension,
  saveLines,
  subjectOf,
} from "./records.ts";
import type { ExtensionRow, LineChange } from "./tables.ts";

interface Wish {
  newEnd: string;
  lineId?: string;
}

const changedLines = (booking: BookingRecord, changes: LineChange[]) =>
  changes.flatMap((change) =>
    booking.lines.filter((line) => line.id === change.lineId).map((line) => ({ ...change, line })),
  );

export const describeEnd = ({ changes }: ExtensionRow) => describeWhen(changes[0]?.newEnd ?? "");

function linesToExtend(booking: BookingRecord, lineId: string | undefined): Line[] {
  const candidates = linesIn(booking, "waiting", "out");
  if (lineId) return chooseLines(candidates, [lineId], "lineId");
  const { end } = lastDue(candidates);
  return candidates.filter((line) => line.end === end);
}

export async function planExtension(
  ctx: Context,
  booking: BookingRecord,
  { newEnd, lineId }: Wish,
): Promise<LineChange[]> {
  const lines = linesToExtend(booking, lineId);
  await assertExtendable(
    ctx,
    lines.map((line) => ({ line, newEnd })),
  );
  if (lines.some((line) => toInstant(extendedDue(line.dueTime, newEnd), line.timeZone) <= ctx.clock.now())) {
    throw invalid("newEnd", "Choose an end that is still to come.");
  }
  return lines.map((line) => changeOf(line, newEnd));
}

export async function addExtension(
  ctx: Context,
  booking: BookingRecord,
  fields: Pick<ExtensionRow, "kind" | "changes" | "methodId">,
  expectedAmount: Cents | undefined,
): Promise<ExtensionRow> {
  const amount = priceOfChanges(booking, fields.changes).total;
  assertAmountShown("The price", amount, expectedAmount);
  const extension: ExtensionRow = {
    ...fields,
    id: ctx.newId(),
    bookingId: booking.id,
    status: "requested",
    amount,
    chargeId: null,
    paymentProblem: null,
    expiresAt: after(ctx.clock.now(), ANSWER_WITHIN_MS),
  };
  await ctx.db
    .insertInto("extensions")
    .values({ ...extension, changes: jsonb(extension.changes) })
    .execute();
  booking.extensions.push(extension);
  return extension;
}

export async function requestExtension(
  ctx: Context,
  booking: BookingRecord,
  request: Wish & { expectedAmount?: Cents; paymentMethodId?: string },
): Promise<void> {
  const changes = await planExtension(ctx, booking, request);
  const method = await assertMayPay(ctx, booking.renterId, request.paymentMethodId ?? booking.methodId);
  const unpaid = openExtension(booking);
  if (unpaid) await saveExtension(ctx, unpaid, { status: "expired" });

  const extension = await addExtension(
    ctx,
    booking,
    { kind: "asked", changes, methodId: method.id },
    request.expectedAmount,
  );
  await recordEvent(ctx, booking, {
    kind: "extensionRequested",
    by: "renter",
    text: `The renter asked to extend to ${describeEnd(extension)}, for ${formatCents(extension.amount)}.`,
    tell: { owner: "Extension requested" },
  });
}

interface Named {
  extensionId: string;
}

function waitingExtension(booking: BookingRecord, { extensionId }: Named): ExtensionRow {
  const extension = openExtension(booking);
  if (extension?.id !== extensionId) throw conflict("That extension is no longer waiting for an answer.");
  return extension;
}

export const isBeingCharged = ({ extensions }: BookingRecord, { extensionId }: Named): boolean =>
  extensions.some(({ id, status }) => id === extensionId && status === "confirming");

export async function chargeExtension(ctx: Context, booking: BookingRecord, extension: ExtensionRow): Promise<void> {
  const method = await readMethod(ctx, booking.renterId, extension.methodId);
  const operation = await recordCharge(ctx, method, {
    key: `extension:${ctx.newId()}`,
    subject: subjectOf(booking),
    purpose: extension.kind === "late" ? "late_time" : "extension",
    amount: extension.amount,
    title: booking.title,
    payeeId: booking.ownerId,
  });
  await saveExtension(ctx, extension, { status: "confirming", chargeId: operation.id, paymentProblem: null });
}

export async function approveExtension(ctx: Context, booking: BookingRecord, named: Named): Promise<void> {
  const extension = waitingExtension(booking, named);
  await moveEnds(ctx, changedLines(booking, extension.changes));
  await (extension.amount > 0 ? chargeExtension(ctx, booking, extension) : confirmExtension(ctx, booking));
}

function newDue(line: Line, end: string, now: Date) {
  const dueTime = extendedDue(line.dueTime, end);
  const dueAt = toInstant(dueTime, line.timeZone);
  const remindAt = line.status === "out" ? returnReminderTime(dueAt, now) : null;
  return { end, dueTime, dueAt, remindAt, markedOverdue: false };
}

export async function addPaidTime(ctx: Context, booking: BookingRecord, extension: ExtensionRow): Promise<void> {
  for (const { line, newEnd, subtotal } of changedLines(booking, extension.changes)) {
    await saveLines(ctx, [line], {
      subtotal: line.subtotal + subtotal,
      paidThrough: newEnd > line.paidThrough ? newEnd : line.paidThrough,
      ...(extension.kind === "asked" && newDue(line, newEnd, ctx.clock.now())),
    });
  }
  await saveExtension(ctx, extension, { status: "approved" });
  await reprice(ctx, booking, { refundable: booking.refundable + extension.amount });
}

export async function confirmExtension(ctx: Context, booking: BookingRecord): Promise<void> {
  const extension = openExtension(booking);
  if (!extension) return;
  await addPaidTime(ctx, booking, extension);
  const cost =
    extension.amount > 0 ? `The renter was charged ${formatCents(extension.amount)}.` : "It costs nothing more.";
  await recordEvent(ctx, booking, {
    kind: "extensionApproved",
    by: "owner",
    text: `Extended to ${describeEnd(extension)}. ${cost}`,
    tell: { renter: "Extension approved" },
  });
}

export async function reopenExtension(ctx: Context, booking: BookingRecord): Promise<void> {
  const extension = openExtension(booking);
  if (!extension) return;
  await restoreEnds(ctx, changedLines(booking, extension.changes));
  await saveExtension(ctx, extension, { status: "requested", paymentProblem: "The payment was declined." });
  await recordEvent(ctx, booking, {
    kind: "paymentFailed",
    text: "The extension's payment was declined, so the dates stay as they were. The renter can ask again with another method.",
    tell: { renter: "Payment declined" },
  });
}

export async function declineExtension(ctx: Context, booking: BookingRecord, named: Named): Promise<void> {
  await saveExtension(ctx, waitingExtension(booking, named), { status: "declined" });
  await recordEvent(ctx, booking, {
    kind: "extensionDeclined",
    by: "owner",
    text: "The owner declined the extension. The dates stay as they were.",
    tell: { renter: "Extension declined" },
  });
}
