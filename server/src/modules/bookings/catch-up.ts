import { isOpenClaim } from "@peer-rental/core/bookings";

import { type Appointment, defineJob, schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { type Operation, inPaymentTransaction, outcomeOf, readOperation } from "../payments/index.ts";
import { applyCapture, applyNewHold, remindOfRequest } from "./approval.ts";
import { applyAwardCapture } from "./awards.ts";
import { applyDepositHold, holdDeposit } from "./deposits.ts";
import { referToSupport } from "./disputes.ts";
import { complete, expireRequest } from "./endings.ts";
import { applyExtensionCharge } from "./extensions.ts";
import { claimBy, depositHoldAt, earliest, returnStandsAt } from "./facts.ts";
import { letReturnStand, markOverdue, remindOfReturn, unmarkedOverdueAt } from "./handovers.ts";
import { announceBooking } from "./history.ts";
import { lapseExtension } from "./lines.ts";
import {
  type BookingRecord,
  isUnderWay,
  keptLines,
  lastDue,
  linesIn,
  lockBookings,
  lockRecords,
  openExtension,
} from "./records.ts";

interface Wait {
  operationId: (booking: BookingRecord) => string | null | undefined;
  /** Must leave the booking no longer waiting for the operation. */
  apply: (ctx: Context, booking: BookingRecord, operation: Operation) => Promise<void>;
}

const chargeInFlight = (booking: BookingRecord) => {
  const extension = openExtension(booking);
  return extension?.status === "confirming" ? extension.chargeId : null;
};

/** Every answer from the payment provider that a booking can be waiting for. */
const WAITS: Wait[] = [
  { operationId: (booking) => booking.captureId, apply: applyCapture },
  { operationId: (booking) => booking.nextHoldId, apply: applyNewHold },
  { operationId: (booking) => booking.nextDepositHoldId, apply: applyDepositHold },
  { operationId: chargeInFlight, apply: applyExtensionCharge },
  { operationId: (booking) => booking.award?.captureId, apply: applyAwardCapture },
];

interface Deadline {
  at: (booking: BookingRecord) => Date | null;
  /** Must leave `at` later, or null. */
  run: (ctx: Context, booking: BookingRecord, at: Date) => Promise<void>;
}

const when =
  (applies: (booking: BookingRecord) => boolean, at: Deadline["at"]): Deadline["at"] =>
  (booking) =>
    applies(booking) ? at(booking) : null;

const isUnanswered = ({ status, captureId }: BookingRecord) => status === "requested" && !captureId;
const isActive = ({ status }: BookingRecord) => status === "active";
const isUncollected = (booking: BookingRecord) =>
  isUnderWay(booking) && !booking.disputed && !chargeInFlight(booking) && linesIn(booking, "waiting").length > 0;
const isClear = (booking: BookingRecord) =>
  !booking.disputed && !isOpenClaim(booking.claim) && !booking.award && !chargeInFlight(booking);

/** Every move that time makes. */
const DEADLINES: Deadline[] = [
  { at: when(isUnanswered, (booking) => booking.remindAt), run: remindOfRequest },
  { at: when(isUnanswered, (booking) => booking.expiresAt), run: expireRequest },
  { at: when(isClear, claimBy), run: complete },
  { at: when(isUnderWay, depositHoldAt), run: holdDeposit },
  { at: (booking) => booking.depositRenewsAt, run: holdDeposit },
  {
    at: when(
      (booking) => !chargeInFlight(booking),
      (booking) => openExtension(booking)?.expiresAt ?? null,
    ),
    run: (ctx, booking) => lapseExtension(ctx, booking),
  },
  { at: when(isActive, ({ lines }) => earliest(lines.map((line) => line.remindAt))), run: remindOfReturn },
  { at: when(isActive, ({ lines }) => earliest(lines.map(unmarkedOverdueAt))), run: markOverdue },
  {
    at: when(
      (booking) => isActive(booking) && !chargeInFlight(booking),
      ({ lines }) => earliest(lines.map(returnStandsAt)),
    ),
    run: letReturnStand,
  },
  {
    at: when(isUncollected, (booking) => lastDue(keptLines(booking)).dueAt),
    run: (ctx, booking) => referToSupport(ctx, booking, "The rental's time ran out before everything was handed over."),
  },
];

function nextDeadline(booking: BookingRecord) {
  return DEADLINES.flatMap(({ at, run }) => {
    const instant = at(booking);
    return instant ? [{ at: instant, run }] : [];
  }).sort((a, b) => a.at.getTime() - b.at.getTime())[0];
}

export const awaitedOperationIds = (booking: BookingRecord): string[] =>
  WAITS.flatMap(({ operationId }) => operationId(booking) ?? []);

async function takeOneStep(ctx: Context, booking: BookingRecord): Promise<boolean> {
  for (const { operationId, apply } of WAITS) {
    const id = operationId(booking);
    const operation = id && (await readOperation(ctx, id));
    if (!operation || outcomeOf(operation) === "unknown") continue;
    await apply(ctx, booking, operation);
    return true;
  }
  const deadline = nextDeadline(booking);
  if (!deadline || deadline.at > ctx.clock.now()) return false;
  await deadline.run(ctx, booking, deadline.at);
  return true;
}

/**
 * Applies every provider's answer and every deadline that a locked booking has not yet seen. Requests, the sweep and
 * payment outcomes all come through here, so it does not matter which of them gets there first.
 */
export async function catchUp(ctx: Context, booking: BookingRecord): Promise<void> {
  while (await takeOneStep(ctx, booking));
}

export function nextAppointments(booking: BookingRecord): Appointment[] {
  const deadline = nextDeadline(booking);
  return deadline ? [{ job: catchUpJob, subject: booking.id, at: deadline.at }] : [];
}

/** Catches up, and sets the sweep for the booking's next deadline. */
export async function advance(ctx: Context, booking: BookingRecord): Promise<void> {
  await catchUp(ctx, booking);
  await schedule(ctx, ...nextAppointments(booking));
  announceBooking(ctx, booking);
}

export async function advanceAll(ctx: Context, ids: string[]): Promise<void> {
  await lockBookings(ctx, ids);
  // One booking's step can decline another, so each is read only when its turn comes.
  for (const id of ids) for (const booking of await lockRecords(ctx, [id])) await advance(ctx, booking);
}

export const catchUpJob = defineJob("bookings.catch-up", (ctx, id) =>
  inPaymentTransaction(ctx, (ctx) => advanceAll(ctx, [id])),
);
