import { conflict, invalid } from "@peer-rental/core/api";
import { CHARGE_ANSWER_MS, MAX_EXTRA_CHARGES, isUndecidedCharge, roomForCharges } from "@peer-rental/core/bookings";
import { type Cents, formatCents, formatPrice } from "@peer-rental/core/money";

import type { Actor } from "../../kernel/actor.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { credit, debit, lockMoney, postEntry } from "../ledger/index.ts";
import { closeFlag, raiseFlag, recordAdminAction } from "../moderation/index.ts";
import {
  type Operation,
  type PaymentMethodRow,
  assertMayTry,
  outcomeOf,
  oweRefusedCharge,
  readMethod,
  recordCharge,
} from "../payments/index.ts";
import { payOwner } from "../payouts/index.ts";
import { type ChargeRow, chargeBeingPaid, saveCharge } from "./charge-records.ts";
import { both, recordEvent } from "./history.ts";
import { type BookingRecord, aboutBooking, subjectOf } from "./records.ts";

// Extra charges, for fuel, cleaning and the like. They are no part of the booking's bill, and nothing waits for them.

interface Named {
  chargeId: string;
}

const describe = ({ amount }: ChargeRow) => `extra charge of ${formatCents(amount)}`;

export async function addCharge(
  ctx: Context,
  booking: BookingRecord,
  { amount, note, photos }: Pick<ChargeRow, "amount" | "note" | "photos">,
): Promise<void> {
  const room = roomForCharges(booking.charges);
  if (amount > room) {
    throw invalid(
      "amount",
      `Extra charges can come to ${formatPrice(MAX_EXTRA_CHARGES)} a booking, and ${formatCents(room)} is left.`,
    );
  }
  const charge: ChargeRow = {
    ...{ amount, note, photos },
    id: ctx.newId(),
    bookingId: booking.id,
    status: "requested",
    askedAmount: amount,
    objection: null,
    ruling: null,
    chargeId: null,
    answerBy: after(ctx.clock.now(), CHARGE_ANSWER_MS),
  };
  await ctx.db.insertInto("extraCharges").values(charge).execute();
  booking.charges.push(charge);
  await recordEvent(ctx, booking, {
    kind: "chargeSent",
    by: "owner",
    note,
    photos,
    text: `The owner sent an ${describe(charge)}. The renter can pay or dispute it. After 48 hours, support decides.`,
    tell: { renter: "Extra charge" },
  });
}

function undecidedCharge({ charges }: BookingRecord, { chargeId }: Named): ChargeRow {
  const charge = charges.find(({ id }) => id === chargeId);
  if (!charge || !isUndecidedCharge(charge)) throw conflict("That extra charge is no longer open.");
  return charge;
}

/** A booking has one flag for all its disputed charges. It closes with the last of them. */
async function decide(
  ctx: Context,
  booking: BookingRecord,
  charge: ChargeRow,
  fields: Partial<ChargeRow>,
  resolution: string,
) {
  const wasDisputed = charge.status === "disputed";
  await saveCharge(ctx, charge, fields);
  if (!wasDisputed || booking.charges.some(({ status }) => status === "disputed")) return;
  await closeFlag(ctx, { kind: "charge", bookingId: booking.id, resolution });
}

async function paymentOf(ctx: Context, booking: BookingRecord, amount: Cents, method: PaymentMethodRow) {
  const capture = await recordCharge(ctx, method, {
    key: `extra:${ctx.newId()}`,
    subject: subjectOf(booking),
    purpose: "extra",
    amount,
    title: booking.title,
    payeeId: booking.ownerId,
  });
  return { status: "confirming", chargeId: capture.id } as const;
}

export const isBeingPaid = (booking: BookingRecord, { chargeId }: Named): boolean =>
  chargeBeingPaid(booking)?.id === chargeId;

export async function acceptCharge(
  ctx: Context,
  booking: BookingRecord,
  request: Named & { paymentMethodId?: string },
): Promise<void> {
  const charge = undecidedCharge(booking, request);
  const method = await assertMayTry(ctx, booking.renterId, request.paymentMethodId ?? booking.methodId);
  await decide(ctx, booking, charge, await paymentOf(ctx, booking, charge.amount, method), "The renter accepted it.");
}

async function sendToSupport(ctx: Context, booking: BookingRecord, charge: ChargeRow, objection: string | null) {
  await saveCharge(ctx, charge, { status: "disputed", objection });
  const text = `The renter ${objection ? "disputed" : "hasn't answered"} the ${describe(charge)}. Support will decide.`;
  await raiseFlag(ctx, { kind: "charge", reason: `${booking.title}: ${text}`, ...aboutBooking(booking) });
  await recordEvent(ctx, booking, {
    kind: "chargeDisputed",
    by: objection ? "renter" : null,
    note: objection,
    text,
    tell: objection ? { owner: "Extra charge disputed" } : both("Extra charge with support"),
  });
}

/** One that went to support unanswered can still be given the renter's side. */
export async function disputeCharge(
  ctx: Context,
  booking: BookingRecord,
  request: Named & { note: string },
): Promise<void> {
  const charge = undecidedCharge(booking, request);
  if (charge.objection) throw conflict("You have already disputed this charge.");
  await sendToSupport(ctx, booking, charge, request.note);
}

const firstUnanswered = ({ charges }: BookingRecord) => charges.find(({ status }) => status === "requested");

export const firstAnswerBy = (booking: BookingRecord): Date | null => firstUnanswered(booking)?.answerBy ?? null;

export async function referUnanswered(ctx: Context, booking: BookingRecord): Promise<void> {
  const charge = firstUnanswered(booking);
  if (charge) await sendToSupport(ctx, booking, charge, null);
}

export async function withdrawCharge(ctx: Context, booking: BookingRecord, request: Named): Promise<void> {
  const charge = undecidedCharge(booking, request);
  const text = `The owner withdrew the ${describe(charge)}.`;
  await decide(ctx, booking, charge, { status: "withdrawn", amount: 0 }, text);
  await recordEvent(ctx, booking, {
    kind: "chargeEnded",
    by: "owner",
    text,
    tell: { renter: "Extra charge withdrawn" },
  });
}

export async function decideCharge(
  ctx: Context,
  booking: BookingRecord,
  request: Named & { amount: Cents; reason: string; admin: Actor },
): Promise<void> {
  const { amount, reason, admin } = request;
  const charge = undecidedCharge(booking, request);
  if (charge.status !== "disputed") throw conflict("The renter still has time to answer this charge.");
  if (amount > charge.amount)
    throw invalid("amount", `Allow at most the ${formatCents(charge.amount)} that was asked for.`);

  const share = amount === 0 ? "none" : amount === charge.amount ? "all" : formatCents(amount);
  const action = `${share} of the ${describe(charge)}`;
  const outcome =
    amount === 0
      ? { status: "denied" as const }
      : await paymentOf(ctx, booking, amount, await readMethod(ctx, booking.renterId, booking.methodId));
  await decide(ctx, booking, charge, { ...outcome, amount, ruling: reason }, `Allowed ${action}: ${reason}`);
  await recordAdminAction(ctx, { adminId: admin.id, action: `Allowed ${action}`, reason, ...aboutBooking(booking) });
  await recordEvent(ctx, booking, {
    kind: "chargeEnded",
    by: "admin",
    note: reason,
    text: `Support allowed ${action}.`,
    tell: both("Extra charge decided"),
  });
}

/** The money is earned in the transaction that records its arrival, so the booking's completion never takes it for fees. */
async function passToOwner(ctx: Context, booking: BookingRecord, charge: ChargeRow): Promise<void> {
  const { ownerId, title } = booking;
  await saveCharge(ctx, charge, { status: "paid" });
  await payOwner(ctx, {
    key: `extra:${charge.id}`,
    subject: subjectOf(booking),
    ownerId,
    title,
    reason: "extra",
    amount: charge.amount,
    fees: 0,
  });
  await recordEvent(ctx, booking, {
    kind: "chargeEnded",
    text: `The ${describe(charge)} is paid, and all of it goes to the owner.`,
    tell: { owner: "Extra charge paid" },
  });
}

export async function applyChargePayment(ctx: Context, booking: BookingRecord, capture: Operation): Promise<void> {
  const charge = chargeBeingPaid(booking);
  if (!charge) return;
  if (outcomeOf(capture) === "succeeded") return passToOwner(ctx, booking, charge);

  await saveCharge(ctx, charge, { status: "owed" });
  await oweRefusedCharge(ctx, capture, "uncollected");
  await recordEvent(ctx, booking, {
    kind: "paymentFailed",
    text: `The payment of the ${describe(charge)} was declined, so the renter owes it. The owner is paid once it is paid.`,
    tell: { owner: "Extra charge unpaid" },
  });
}

/** Runs once the renter has paid the debt that a refused charge left. */
export async function collectRepaid(ctx: Context, booking: BookingRecord, { chargeId }: Named): Promise<void> {
  const charge = booking.charges.find(({ id, status }) => id === chargeId && status === "owed");
  if (!charge) return;
  await lockMoney(ctx, [booking.id]);
  await postEntry(ctx, {
    key: `${charge.id}/collected`,
    kind: "charge",
    subject: subjectOf(booking),
    memo: `${booking.title} (an extra charge that was owed)`,
    postings: [debit("uncollected", charge.amount), credit("unearned", charge.amount, booking.id)],
  });
  await passToOwner(ctx, booking, charge);
}
