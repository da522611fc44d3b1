import { titleOf } from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { priceBooking, sumOf } from "@peer-rental/core/pricing";
import { DAY_MS } from "@peer-rental/core/time";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { priceOfDropping, recordBillTax } from "./bill.ts";
import { giveBackDates } from "./dates.ts";
import { shrinkDeposit } from "./deposits.ts";
import { refund } from "./endings.ts";
import { assertAmountShown, chooseLines } from "./facts.ts";
import { recordEvent } from "./history.ts";
import { type BookingRecord, isAllBack, keptLines, linesIn, save, saveLines } from "./records.ts";
import type { BookingRow } from "./tables.ts";

/** A day ahead, or half way through a shorter rental. */
export const returnReminderTime = (dueAt: Date, now: Date): Date =>
  after(dueAt, -Math.min(DAY_MS, (dueAt.getTime() - now.getTime()) / 2));

/** Brings the booking's amounts, and the ledger's tax, into line with its lines. */
export async function reprice(ctx: Context, booking: BookingRecord, changes: Partial<BookingRow> = {}): Promise<void> {
  const lines = keptLines(booking);
  const bill = priceBooking(lines, { ...booking, ...changes });
  await save(ctx, booking, { ...changes, ...bill, deposit: sumOf(lines, "deposit") });
  await recordBillTax(ctx, booking);
}

/** The claim window opens once nothing is left to hand over or to bring back. */
export async function noteIfAllBack(ctx: Context, booking: BookingRecord, returnedAt: Date): Promise<void> {
  if (isAllBack(booking)) await save(ctx, booking, { returnedAt });
}

export async function dropLine(
  ctx: Context,
  booking: BookingRecord,
  { lineId, expectedRefund }: { lineId: string; expectedRefund?: Cents },
): Promise<void> {
  const lines = chooseLines(linesIn(booking, "waiting"), [lineId], "lineId");
  const amount = priceOfDropping(booking, lines);
  assertAmountShown("The refund", Math.min(amount, booking.refundable), expectedRefund);

  await giveBackDates(ctx, lines);
  await saveLines(ctx, lines, { status: "dropped" });
  await reprice(ctx, booking, { title: titleOf(keptLines(booking)) });
  if (sumOf(lines, "deposit") > 0) await shrinkDeposit(ctx, booking);
  const refunded = await refund(ctx, booking, { amount, reason: `${titleOf(lines)} was dropped` });
  await recordEvent(ctx, booking, {
    kind: "lineDropped",
    by: "owner",
    text: `${titleOf(lines)} wasn't collected and was dropped. The renter is refunded ${formatCents(refunded)}.`,
    tell: { renter: "Item dropped" },
  });
  await noteIfAllBack(ctx, booking, ctx.clock.now());
}
