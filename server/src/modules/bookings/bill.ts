import type { Cents } from "@peer-rental/core/money";
import { type BillLine, type Totals, billDifference, priceBooking, taxLines } from "@peer-rental/core/pricing";

import type { Context } from "../../kernel/context.ts";
import { recordTax } from "../tax/index.ts";
import { type BookingRecord, type Line, keptLines, subjectOf } from "./records.ts";

/** What the bill would move by if the booking had these lines and this discount. Both bills are priced whole. */
export const differenceTo = (booking: BookingRecord, lines: BillLine[], discount = booking.discount): Totals =>
  billDifference(booking, priceBooking(lines, { ...booking, discount }));

/** The same, where each of some lines' subtotals moves by an amount. */
export const priceOfChanges = (booking: BookingRecord, changes: { lineId: string; subtotal: Cents }[]): Totals =>
  differenceTo(
    booking,
    keptLines(booking).map((line) => ({
      ...line,
      subtotal: line.subtotal + (changes.find(({ lineId }) => lineId === line.id)?.subtotal ?? 0),
    })),
  );

/** What dropping lines takes off the bill, so that the rest costs what it would have cost booked alone. */
export function priceOfDropping(booking: BookingRecord, dropped: Line[]): Cents {
  const rest = keptLines(booking).filter((line) => !dropped.includes(line));
  return Math.abs(differenceTo(booking, rest).total);
}

/** Puts the bill's tax in the ledger. Lines that are not `billed` are named too, so that their tax is taken back. */
export function recordBillTax(
  ctx: Context,
  booking: BookingRecord,
  { billed = keptLines(booking), discount = booking.discount } = {},
): Promise<void> {
  const lines = booking.lines.map((line) => (billed.includes(line) ? line : { ...line, subtotal: 0, deliveryFee: 0 }));
  return recordTax(ctx, subjectOf(booking), taxLines(lines, discount));
}
