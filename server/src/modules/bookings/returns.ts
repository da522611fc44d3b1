import { invalid } from "@peer-rental/core/api";
import { titleOf } from "@peer-rental/core/bookings";
import { describeWhen } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { markLost as markUnitsLost } from "../calendar/index.ts";
import { listingsOf, setListingActive } from "../listings/index.ts";
import { markBack } from "./dates.ts";
import { chooseLines, dueBy, lineFacts, returnStandsAt } from "./facts.ts";
import type { ConditionReport } from "./handovers.ts";
import { both, recordEvent } from "./history.ts";
import { refundLateTimeAfterReturn, remindOfLateTime } from "./late-time.ts";
import { noteIfAllBack } from "./lines.ts";
import { type BookingRecord, type Line, linesIn, saveLines } from "./records.ts";

/** Stops each line's late clock at `at`, unless it stopped earlier. */
async function stopLateClock(ctx: Context, lines: Line[], at: Date): Promise<void> {
  const running = lines.filter(({ backAt }) => !backAt || backAt > at);
  await saveLines(ctx, running, { backAt: at });
}

/** Ends the renter's custody of these lines. The time to claim counts from `at`, even if they were back before then. */
export async function takeBack(
  ctx: Context,
  booking: BookingRecord,
  lines: Line[],
  status: "returned" | "lost",
  at: Date,
): Promise<void> {
  await stopLateClock(ctx, lines, at);
  await saveLines(ctx, lines, { status, remindAt: null, returnMarkedAt: at });
  await markBack(ctx, lines);
  await refundLateTimeAfterReturn(ctx, booking, lines);
  await noteIfAllBack(ctx, booking, at);
  await remindOfLateTime(ctx, booking);
}

const describeMoment = (at: Date, { timeZone }: Line) => describeWhen(wallTimeAt(at, timeZone));

function checkReturnTime(ctx: Context, lines: Line[], returnedAt: string): Date {
  const at = new Date(returnedAt);
  if (at > ctx.clock.now()) throw invalid("returnedAt", "That time is still to come. Choose when it came back.");
  for (const line of lines) {
    if (!line.handedOverAt || at >= line.handedOverAt) continue;
    const handover = describeMoment(line.handedOverAt, line);
    throw invalid("returnedAt", `${line.title} was handed over on ${handover}. Choose a time after that.`);
  }
  return at;
}

/** `Utility trailer returned`, with the time where that isn't now. */
function describeReturn(lines: Line[], now: Date): string {
  const [first] = lines;
  const isDated =
    first?.backAt && first.backAt < now && lines.every(({ backAt }) => Number(backAt) === Number(first.backAt));
  return `${titleOf(lines)} returned${isDated && first.backAt ? ` on ${describeMoment(first.backAt, first)}` : ""}`;
}

export async function markReturned(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, returnedAt, photos, note }: ConditionReport & { returnedAt?: string | null },
): Promise<void> {
  const now = ctx.clock.now();
  const lines = chooseLines(linesIn(booking, "out", "reported"), lineIds);
  await stopLateClock(ctx, lines, returnedAt ? checkReturnTime(ctx, lines, returnedAt) : now);
  await recordEvent(ctx, booking, {
    kind: "returned",
    by: "owner",
    photos,
    note,
    text: `${describeReturn(lines, now)}.`,
    tell: { renter: "Return confirmed" },
  });
  await takeBack(ctx, booking, lines, "returned", now);
}

/** Support's time overrules both sides'. It applies to what is still out or, if nothing is, to what has come back. */
export async function ruleOnReturn(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, returnedAt }: { lineIds?: string[]; returnedAt?: string | null },
): Promise<void> {
  if (!returnedAt) return;
  const out = linesIn(booking, "out", "reported");
  const back = linesIn(booking, "returned").filter((line) => line.handedOverAt);
  const lines = chooseLines(lineIds || out.length === 0 ? [...out, ...back] : out, lineIds);
  if (lines.length === 0) throw invalid("returnedAt", "Nothing was handed over, so there is no return to date.");

  const now = ctx.clock.now();
  await saveLines(ctx, lines, { backAt: checkReturnTime(ctx, lines, returnedAt) });
  await recordEvent(ctx, booking, {
    kind: "returned",
    by: "admin",
    text: `Support recorded ${describeReturn(lines, now)}.`,
  });
  const unmarked = lines.filter((line) => out.includes(line));
  await refundLateTimeAfterReturn(ctx, booking, lines);
  if (unmarked.length > 0) await takeBack(ctx, booking, unmarked, "returned", now);
}

export async function reportReturned(
  ctx: Context,
  booking: BookingRecord,
  { lineIds, photos, note }: ConditionReport,
): Promise<void> {
  const open = linesIn(booking, "out").filter((line) => !(booking.disputed && line.returnDenied));
  const lines = chooseLines(open, lineIds);
  await stopLateClock(ctx, lines, ctx.clock.now());
  await saveLines(ctx, lines, { status: "reported", remindAt: null, returnDenied: false });
  await recordEvent(ctx, booking, {
    kind: "returnReported",
    by: "renter",
    photos,
    note,
    text: `The renter reported ${titleOf(lines)} returned. That stands in 48 hours unless the owner says it isn't back.`,
    tell: { owner: "Confirm the return" },
  });
}

export async function letReturnStand(ctx: Context, booking: BookingRecord, at: Date): Promise<void> {
  const lines = dueBy(booking.lines, returnStandsAt, at);
  await recordEvent(ctx, booking, {
    kind: "returned",
    text: `The renter's return of ${titleOf(lines)} stands.`,
    tell: both("Return confirmed"),
  });
  await takeBack(ctx, booking, lines, "returned", at);
}

export async function markLost(
  ctx: Context,
  booking: BookingRecord,
  lineIds: string[] | undefined,
  evidence: { note?: string; photos?: string[] },
): Promise<Line[]> {
  const now = ctx.clock.now();
  const lines = chooseLines(
    booking.lines.filter((line) => lineFacts(booking, line, now).mayBeLost),
    lineIds,
  );
  await recordEvent(ctx, booking, {
    ...evidence,
    kind: "lost",
    by: "owner",
    text: `The owner reported ${titleOf(lines)} lost.`,
  });
  const emptied = await markUnitsLost(ctx, await listingsOf(ctx, lines), idsOf(lines));
  await takeBack(ctx, booking, lines, "lost", now);
  for (const listingId of emptied) await setListingActive(ctx, listingId, false);
  return lines;
}
