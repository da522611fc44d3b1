import { conflict } from "@peer-rental/core/api";
import { titleOf } from "@peer-rental/core/bookings";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { findHolders } from "../calendar/index.ts";
import { notify } from "../notices/index.ts";
import { markOut, rehearseMarkOut } from "./dates.ts";
import { holdDeposit } from "./deposits.ts";
import { chooseLines, dueBy, paymentUnconfirmed, remindAt, unmarkedOverdueAt } from "./facts.ts";
import { both, noticeOf, recordEvent } from "./history.ts";
import { returnReminderTime } from "./lines.ts";
import { type BookingRecord, type Line, lastDue, linesIn, saveLines } from "./records.ts";

export interface ConditionReport {
  lineIds?: string[];
  photos: string[];
  note?: string;
}

/** An item is with one renter at a time, so the last rental must be marked returned first. */
async function linesToHandOver(ctx: Context, booking: BookingRecord, lineIds: string[] | undefined): Promise<Line[]> {
  const inTime = linesIn(booking, "waiting").filter((line) => ctx.clock.now() < line.dueAt);
  const lines = chooseLines(inTime, lineIds);
  const [taken] = await findHolders(ctx, idsOf(lines));
  if (!taken) return lines;
  const { holder, lineId } = taken;
  const title = titleOf(lines.filter(({ id }) => id === lineId));
  throw conflict(
    `${holder.name} still has ${title}, rented ${describeSpan(holder)}. Mark it returned first.`,
    "still_out",
  );
}

/** A handover ahead of time needs the deposit now. It is placed only if the handover could go ahead. */
export async function holdDepositEarly(
  ctx: Context,
  booking: BookingRecord,
  { lineIds }: ConditionReport,
): Promise<void> {
  if (booking.depositState !== "scheduled") return;
  await rehearseMarkOut(ctx, await linesToHandOver(ctx, booking, lineIds));
  await holdDeposit(ctx, booking);
}

export async function handOver(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, ...report }: ConditionReport,
): Promise<void> {
  if (booking.status === "approved" && booking.depositState === "placing") throw paymentUnconfirmed();
  // A change agreed since the deposit was placed for this handover has let the hold go again.
  if (booking.depositState === "scheduled")
    throw conflict("The dates have just changed. Check them, then hand it over again.");
  const lines = await linesToHandOver(ctx, booking, lineIds);
  await markOut(ctx, lines);
  for (const line of lines) {
    await saveLines(ctx, [line], {
      status: "out",
      handedOverAt: ctx.clock.now(),
      remindAt: returnReminderTime(line.dueAt, ctx.clock.now()),
    });
  }
  await recordEvent(ctx, booking, {
    ...report,
    kind: "handedOver",
    by: "owner",
    text: `${titleOf(lines)} handed over, due back ${describeWhen(lastDue(lines).dueTime)}.`,
    tell: { renter: "Handed over" },
  });
}

export async function remindOfReturn(ctx: Context, booking: BookingRecord, at: Date): Promise<void> {
  const lines = dueBy(booking.lines, remindAt, at);
  await saveLines(ctx, lines, { remindAt: null });
  const body = `Bring ${titleOf(lines)} back by ${describeWhen(lastDue(lines).dueTime)}, or ask for an extension.`;
  await notify(ctx, noticeOf(booking, "renter", "Due back soon", body));
}

export async function markOverdue(ctx: Context, booking: BookingRecord, at: Date): Promise<void> {
  const lines = dueBy(booking.lines, unmarkedOverdueAt, at);
  await saveLines(ctx, lines, { markedOverdue: true });
  await recordEvent(ctx, booking, {
    kind: "overdue",
    text: `${titleOf(lines)} was due back ${describeWhen(lastDue(lines).dueTime)}. Late time counts at the booked rates.`,
    tell: both("Overdue"),
  });

  const nextRenters = await ctx.db
    .selectFrom("bookingLines as line")
    .innerJoin("bookings", "bookings.id", "line.bookingId")
    .innerJoin("blocks as wanted", "wanted.id", "line.id")
    .innerJoin("blocks as held", (join) =>
      join.onRef("held.listingId", "=", "wanted.listingId").onRef("held.unitId", "=", "wanted.unitId"),
    )
    .distinctOn("wanted.unitId")
    .select(["bookings.id", "bookings.renterId", "bookings.ownerId", "line.title"])
    .where("held.id", "in", idsOf(lines))
    .where("line.status", "=", "waiting")
    .where("line.dueAt", ">", at)
    .where("bookings.status", "in", ["approved", "active"])
    .where("bookings.id", "<>", booking.id)
    .orderBy("wanted.unitId")
    .orderBy("line.pickupAt")
    .execute();
  const warning =
    "The previous renter hasn't brought it back yet. While it is overdue, you can cancel for a full refund.";
  await notify(ctx, ...nextRenters.map((next) => noticeOf(next, "renter", "May be late", warning)));
}
