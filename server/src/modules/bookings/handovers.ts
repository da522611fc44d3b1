import { titleOf } from "@peer-rental/core/bookings";
import { describeWhen } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { setListingActive } from "../listings/index.ts";
import { notify } from "../notices/index.ts";
import { markBack, markOut, rehearseMarkOut } from "./dates.ts";
import { holdDeposit } from "./deposits.ts";
import { chooseLines, lineFacts, paymentUnconfirmed, remindAt, returnStandsAt, unmarkedOverdueAt } from "./facts.ts";
import { both, noticeOf, recordEvent } from "./history.ts";
import { lapseExtension, noteIfAllBack, returnReminderTime } from "./lines.ts";
import { type BookingRecord, type Line, lastDue, linesIn, saveLines } from "./records.ts";

interface ConditionReport {
  lineIds?: string[];
  photos: string[];
  note?: string;
}

function linesToHandOver(ctx: Context, booking: BookingRecord, lineIds: string[] | undefined): Line[] {
  const inTime = linesIn(booking, "waiting").filter((line) => ctx.clock.now() < line.dueAt);
  return chooseLines(inTime, lineIds);
}

/** A handover ahead of time needs the deposit now. It is placed only if the handover could go ahead. */
export async function holdDepositEarly(
  ctx: Context,
  booking: BookingRecord,
  { lineIds }: ConditionReport,
): Promise<void> {
  if (booking.depositState !== "scheduled") return;
  await rehearseMarkOut(ctx, linesToHandOver(ctx, booking, lineIds));
  await holdDeposit(ctx, booking);
}

export async function handOver(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, ...report }: ConditionReport,
): Promise<void> {
  if (booking.status === "approved" && booking.depositState === "placing") throw paymentUnconfirmed();
  const lines = linesToHandOver(ctx, booking, lineIds);
  await markOut(ctx, lines);
  for (const line of lines) {
    await saveLines(ctx, [line], { status: "out", remindAt: returnReminderTime(line.dueAt, ctx.clock.now()) });
  }
  await recordEvent(ctx, booking, {
    ...report,
    kind: "handedOver",
    by: "owner",
    text: `${titleOf(lines)} handed over, due back ${describeWhen(lastDue(lines).dueTime)}.`,
    tell: { renter: "Handed over" },
  });
}

/** Late time stops at the renter's word where they gave it, and otherwise at `at`. */
export async function takeBack(
  ctx: Context,
  booking: BookingRecord,
  lines: Line[],
  status: "returned" | "lost",
  at: Date,
) {
  await lapseExtension(ctx, booking, lines);
  await saveLines(
    ctx,
    lines.filter((line) => !line.backAt),
    { backAt: at },
  );
  await saveLines(ctx, lines, { status, remindAt: null });
  await markBack(ctx, lines);
  await noteIfAllBack(ctx, booking, at);
}

export async function markReturned(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, ...report }: ConditionReport,
): Promise<void> {
  const lines = chooseLines(linesIn(booking, "out", "reported"), lineIds);
  await takeBack(ctx, booking, lines, "returned", ctx.clock.now());
  await recordEvent(ctx, booking, {
    ...report,
    kind: "returned",
    by: "owner",
    text: `${titleOf(lines)} returned.`,
    tell: { renter: "Return confirmed" },
  });
}

export async function reportReturned(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, ...report }: ConditionReport,
): Promise<void> {
  const lines = chooseLines(linesIn(booking, "out"), lineIds);
  await lapseExtension(ctx, booking, lines);
  await saveLines(ctx, lines, { status: "reported", backAt: ctx.clock.now(), remindAt: null });
  await recordEvent(ctx, booking, {
    ...report,
    kind: "returnReported",
    by: "renter",
    text: `The renter reported ${titleOf(lines)} returned. That stands in 48 hours unless the owner reports a problem.`,
    tell: { owner: "Confirm the return" },
  });
}

const dueBy = (lines: Line[], deadlineOf: (line: Line) => Date | null, at: Date) =>
  lines.filter((line) => (deadlineOf(line) ?? Infinity) <= at);

export async function letReturnStand(ctx: Context, booking: BookingRecord, at: Date): Promise<void> {
  const lines = dueBy(booking.lines, returnStandsAt, at);
  await takeBack(ctx, booking, lines, "returned", at);
  await recordEvent(ctx, booking, {
    kind: "returned",
    text: `The renter's return of ${titleOf(lines)} stands.`,
    tell: both("Return confirmed"),
  });
}

export async function markLost(
  ctx: Context,
  booking: BookingRecord,
  { lineIds }: { lineIds?: string[] },
): Promise<void> {
  const now = ctx.clock.now();
  const lines = chooseLines(
    booking.lines.filter((line) => lineFacts(booking, line, now).mayBeLost),
    lineIds,
  );
  await takeBack(ctx, booking, lines, "lost", now);
  for (const { listingId } of lines) await setListingActive(ctx, listingId, false);
  await recordEvent(ctx, booking, { kind: "lost", by: "owner", text: `The owner reported ${titleOf(lines)} lost.` });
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
    text: `${titleOf(lines)} was due back ${describeWhen(lastDue(lines).dueTime)}. The owner can bill the late time.`,
    tell: both("Overdue"),
  });

  const nextRenters = await ctx.db
    .selectFrom("bookingLines as line")
    .innerJoin("bookings", "bookings.id", "line.bookingId")
    .distinctOn("line.listingId")
    .select(["bookings.id", "renterId", "ownerId", "line.title"])
    .where(
      "line.listingId",
      "in",
      lines.map((line) => line.listingId),
    )
    .where("line.status", "=", "waiting")
    .where("line.dueAt", ">", at)
    .where("bookings.status", "in", ["approved", "active"])
    .where("bookings.id", "<>", booking.id)
    .orderBy("line.listingId")
    .orderBy("line.pickupAt")
    .execute();
  const warning =
    "The previous renter hasn't brought it back yet. While it is overdue, you can cancel for a full refund.";
  await notify(ctx, ...nextRenters.map((next) => noticeOf(next, "renter", "May be late", warning)));
}
