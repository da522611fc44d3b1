import { type Cents, formatCents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";
import { type Operation, outcomeOf } from "../payments/index.ts";
import { addExtension, addPaidTime, chargeExtension, describeEnd } from "./extensions.ts";
import { unpaidLateTime } from "./facts.ts";
import { recordEvent } from "./history.ts";
import { type BookingRecord, openExtension, saveExtension } from "./records.ts";

export async function billLateTime(
  ctx: Context,
  booking: BookingRecord,
  { expectedAmount }: { expectedAmount?: Cents },
): Promise<void> {
  const changes = unpaidLateTime(booking, ctx.clock.now());
  const bill = await addExtension(ctx, booking, { kind: "late", changes, methodId: booking.methodId }, expectedAmount);
  await chargeExtension(ctx, booking, bill);
}

export async function applyLateTimeCharge(ctx: Context, booking: BookingRecord, charge: Operation): Promise<void> {
  const bill = openExtension(booking);
  if (!bill) return;
  if (outcomeOf(charge) === "declined") {
    await saveExtension(ctx, bill, { status: "declined", paymentProblem: "The payment was declined." });
    return recordEvent(ctx, booking, {
      kind: "paymentFailed",
      text: `The ${formatCents(bill.amount)} charge for the late time was declined.`,
      tell: { renter: "Payment declined" },
    });
  }
  await addPaidTime(ctx, booking, bill);
  await recordEvent(ctx, booking, {
    kind: "lateTimeBilled",
    by: "owner",
    text: `The owner billed the late time up to ${describeEnd(bill)}. The renter was charged ${formatCents(bill.amount)}.`,
    tell: { renter: "Late time charged" },
  });
}
