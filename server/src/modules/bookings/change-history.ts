import type { Side } from "@peer-rental/core/bookings";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { describeSpan, describeTime, describeWhen, hasTime } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { lineOf } from "./change-effects.ts";
import { type ChangeRow, otherSide } from "./change-records.ts";
import { both, recordEvent } from "./history.ts";
import { type BookingRecord, keptLines } from "./records.ts";

// How a change is told on the timeline and in notices. An extension keeps its own name and event kinds.

const wordsFor = ({ isExtension }: ChangeRow) =>
  isExtension
    ? ({
        noun: "extension",
        title: "Extension",
        asked: "extensionRequested",
        made: "extensionApproved",
        ended: "extensionDeclined",
      } as const)
    : ({
        noun: "change",
        title: "Change",
        asked: "changeProposed",
        made: "changeAccepted",
        ended: "changeDeclined",
      } as const);

const newEndOf = ({ moves }: ChangeRow) => describeWhen(moves[0]?.end ?? "");

/** Such as `Jun 3–5 to Jun 4–6`. It reads the lines, so call it before they are changed. */
function describeMoves(booking: BookingRecord, { moves }: ChangeRow): string {
  const sentences = moves.map((move) => {
    const line = lineOf(booking, move);
    const timesOf = ({ pickupTime, dueTime }: typeof move | typeof line) =>
      `${describeTime(pickupTime)} to ${describeTime(dueTime)}`;
    const when = (rental: typeof move | typeof line) =>
      describeSpan(rental) + (!hasTime(rental.start) && timesOf(line) !== timesOf(move) ? ` (${timesOf(rental)})` : "");
    if (move.listingId !== line.listingId) return `${line.title}, ${when(line)}, to ${move.title}, ${when(move)}`;
    return `${moves.length < keptLines(booking).length ? `${line.title} from ` : ""}${when(line)} to ${when(move)}`;
  });
  return [...new Set(sentences)].join(", and ");
}

const describeMoney = (amount: Cents, verb: string) =>
  amount === 0
    ? "It costs nothing more."
    : `The renter ${verb} ${amount > 0 ? "charged" : "refunded"} ${formatCents(Math.abs(amount))}.`;

export function tellOfProposal(ctx: Context, booking: BookingRecord, change: ChangeRow): Promise<void> {
  const { by, amount, isExtension } = change;
  return recordEvent(ctx, booking, {
    kind: wordsFor(change).asked,
    by,
    text: isExtension
      ? `The renter asked to extend to ${newEndOf(change)}, for ${formatCents(amount)}.`
      : `The ${by} proposed to change ${describeMoves(booking, change)}. ${describeMoney(amount, "would be")}`,
    tell: { [otherSide(by)]: isExtension ? "Extension requested" : "Change proposed" },
  });
}

/** Call it before the lines are changed. */
export function tellOfAcceptance(ctx: Context, booking: BookingRecord, change: ChangeRow): Promise<void> {
  const { by, amount, isExtension } = change;
  const what = isExtension ? `Extended to ${newEndOf(change)}` : `Changed ${describeMoves(booking, change)}`;
  return recordEvent(ctx, booking, {
    kind: wordsFor(change).made,
    by: otherSide(by),
    text: `${what}. ${describeMoney(amount, "was")}`,
    tell: { [by]: isExtension ? "Extension approved" : "Change accepted" },
  });
}

export const tellOfRefusedPayment = (ctx: Context, booking: BookingRecord, change: ChangeRow): Promise<void> =>
  recordEvent(ctx, booking, {
    kind: "paymentFailed",
    text: `The ${wordsFor(change).noun}'s payment was declined, so the dates stay as they were. The renter can try again with another method.`,
    tell: { renter: "Payment declined" },
  });

export function tellOfEnding(ctx: Context, booking: BookingRecord, change: ChangeRow, by: Side): Promise<void> {
  const { noun, title, ended } = wordsFor(change);
  const [did, state] = by === change.by ? ["withdrew", "withdrawn"] : ["declined", "declined"];
  return recordEvent(ctx, booking, {
    kind: ended,
    by,
    text: `The ${by} ${did} the ${noun}. The dates stay as they were.`,
    tell: { [otherSide(by)]: `${title} ${state}` },
  });
}

export function tellOfLapse(ctx: Context, booking: BookingRecord, change: ChangeRow): Promise<void> {
  const { noun, title, ended } = wordsFor(change);
  return recordEvent(ctx, booking, {
    kind: ended,
    text: `The ${noun} request lapsed. The dates stay as they were.`,
    tell: change.by === "renter" ? { renter: `${title} lapsed` } : both(`${title} lapsed`),
  });
}
