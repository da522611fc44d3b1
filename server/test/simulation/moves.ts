import assert from "node:assert/strict";

import { BOOKING_ACTIONS, type BookingAction, type Side, isOpenClaim } from "@peer-rental/core/bookings";
import { HOUR_MS, addDays } from "@peer-rental/core/time";

import { BOOKING_TABLE } from "../../src/modules/bookings/table.ts";
import type { Deal, Ruling } from "./model.ts";
import type { Weights } from "./random.ts";
import type { Call, World } from "./world.ts";

const NOT_PLAYED = [
  "review",
  "discount",
  "change",
  "acceptChange",
  "declineChange",
  "withdrawChange",
  "addCharge",
] as const;
type Move = Exclude<BookingAction, (typeof NOT_PLAYED)[number]>;
const ALL_MOVES = BOOKING_ACTIONS.filter((action): action is Move => !NOT_PLAYED.some((other) => other === action));
const FINISHED = ["completed", "expired", "declined", "cancelled"];

export async function look(world: World, deal: Deal, side: Side) {
  const booking = await world.read(deal[side], `/bookings/${deal.id}`);
  deal.isOver = FINISHED.includes(booking.status);
  deal.awaitsAnswer =
    booking.status === "requested" ||
    booking.depositState === "declined" ||
    booking.extensions.some(({ status, paymentProblem }) => status === "requested" && !paymentProblem);
  deal.wasLateElsewhere ||= booking.lines.some((line) => line.lateElsewhere);
  return booking;
}

/** The path under the booking, and the body, as the app would send them from what it shows. */
function requestFor(world: World, deal: Deal, booking: any, move: Move): [string, unknown?] {
  const { random } = world;
  const anyLine = (suits: (line: any) => boolean) => random.oneOf(booking.lines.filter(suits)) ?? booking.lines[0];
  const someLines = (suits: (line: any) => boolean) => (random.chance(0.4) ? { lineIds: [anyLine(suits).id] } : {});
  const being =
    (...statuses: string[]) =>
    (line) =>
      statuses.includes(line.status);
  const claim = () => ({ description: "It is bent.", amount: random.between(1, 50_000) });

  const requests: Record<Move, () => [string, unknown?]> = {
    approve: () => ["approve"],
    decline: () => ["decline"],
    cancel: () => ["cancel", { expectedRefund: booking.cancellation?.refund }],
    changeMethod: () => ["payment-method", { paymentMethodId: world.anyMethod(deal.renter) }],
    changeDepositCard: () => ["deposit-card", { paymentMethodId: world.anyCard(deal.renter) }],
    waiveDeposit: () => ["waive-deposit"],
    handover: () => ["handover", someLines(being("waiting"))],
    return: () => ["return", someLines(being("out", "reported"))],
    reportReturned: () => ["report-returned", someLines(being("out"))],
    approveExtension: () => ["approve"],
    declineExtension: () => ["decline"],
    extend() {
      const line = anyLine(being("waiting", "out"));
      const [date, time] = line.end.split("T");
      const later = addDays(date > world.today ? date : world.today, random.oneOf([1, 1, 2, 5]));
      const isLast = line.end === booking.end && random.chance(0.5);
      const body = {
        newEnd: time ? `${later}T${random.between(10, 17)}:00` : later,
        lineId: isLast ? undefined : line.id,
      };
      return ["extensions", { ...body, ...(random.chance(0.4) && { paymentMethodId: world.anyMethod(deal.renter) }) }];
    },
    billLateTime: () => ["bill-late-time", { expectedAmount: booking.lateTimeAmount ?? undefined }],
    reportLost: () => ["lost", { ...claim(), ...someLines((line) => line.mayBeLost) }],
    fileClaim: () => ["claims", claim()],
    dropLine() {
      const line = anyLine(being("waiting"));
      return ["drop-line", { lineId: line.id, expectedRefund: line.dropRefund ?? undefined }];
    },
    reportProblem: () => ["problem", { description: "Something went wrong." }],
  };
  return requests[move]();
}

export function callFor(world: World, deal: Deal, booking: any, move: Move): Call {
  const [name, body] = requestFor(world, deal, booking, move);
  const extension = move.endsWith("Extension") && (booking.extensions.at(-1) ?? deal);
  const path = extension ? `/extensions/${extension.id}/${name}` : `/bookings/${deal.id}/${name}`;
  const isBarred = deal.isOver || !(extension ? ["owner"] : BOOKING_TABLE.actions[move].by).includes(booking.side);
  return {
    by: deal[booking.side],
    path,
    body,
    deal,
    after: (answer) => assert.ok(!isBarred || answer?.status !== 200, `The ${booking.side} was allowed to ${move}.`),
  };
}

/** Most rentals go as planned, which is what brings them to the later states. */
function leanings({ now }: World, { habit }: Deal, booking: any): Weights<Move | "wait"> {
  const isPickupNear = booking.lines.some(
    (line) => line.status === "waiting" && Date.parse(line.pickupAt) - now < 20 * HOUR_MS,
  );
  const bringsBack = habit === "late" ? 0.05 : booking.overdue ? 8 : 2;
  return {
    wait: 4,
    approve: 30,
    decline: 1.5,
    changeMethod: 20,
    changeDepositCard: 8,
    waiveDeposit: 5,
    handover: habit === "absent" ? 0.1 : isPickupNear ? 20 : 1.5,
    return: bringsBack,
    reportReturned: bringsBack,
    extend: habit === "late" ? 0.5 : 3,
    approveExtension: 20,
    declineExtension: 3,
    billLateTime: 1.5,
    reportLost: 8,
    fileClaim: 4,
    dropLine: 0.8,
    cancel: booking.side === "renter" ? 0.6 : 0.2,
    reportProblem: 0.15,
  };
}

function rule(world: World, deal: Deal, path: string, ruling: Ruling, body: object): Call {
  const reason = `Ruling ${world.serial()}`;
  deal.rulings.set(reason, ruling);
  return { by: world.admin, path, body: { ...body, reason }, deal, keepsKey: true };
}

const anyRefund = ({ random }: World, { total }) => (random.chance(0.2) ? total : random.between(1, total));

export function refundAsGoodwill(world: World, deal: Deal, booking: any): Call {
  const amount = anyRefund(world, booking);
  return rule(world, deal, `/admin/bookings/${deal.id}/refund`, { refund: amount }, { amount });
}

/** What support does about the booking's open claim or problem, if it has one. */
export function ruleOn(world: World, deal: Deal, booking: any): Call | undefined {
  const { claim, disputed } = booking;
  if (isOpenClaim(claim) && (!disputed || world.random.chance(0.7))) {
    const verdict = world.choose("claim", { approve: 3, deny: 1 });
    const amount = verdict === "approve" ? world.random.between(1, claim.amount) : undefined;
    return rule(world, deal, `/admin/claims/${claim.id}/${verdict}`, { award: amount }, { amount });
  }
  if (!disputed) return undefined;
  const outcome = world.choose("settle", { lateCancellation: 1, ownerCancellation: 1, refund: 1, nothing: 1 });
  const amount = outcome === "refund" ? anyRefund(world, booking) : undefined;
  return rule(world, deal, `/admin/bookings/${deal.id}/settle`, { outcome, refund: amount }, { outcome, amount });
}

function amendClaim(world: World, deal: Deal, { claim, side }): Call {
  const [path, body] =
    side === "renter"
      ? [`/claims/${claim.id}/answer`, { answer: "It was bent before." }]
      : [`/claims/${claim.id}`, { description: "It is broken.", amount: world.random.between(1, 50_000) }];
  return { by: deal[side], method: "PUT", path, body, deal };
}

/** A moment at, just before or just after one of the booking's deadlines, as the time until then. */
function untilDeadline({ random, now }: World, { deadlines, lines }): number {
  const instants = [
    ...Object.values<string>(deadlines).map(Date.parse),
    ...lines.flatMap(({ pickupAt, dueAt }) => [
      Date.parse(pickupAt),
      ...[0, 1, 72].map((hours) => Date.parse(dueAt) + hours * HOUR_MS),
    ]),
  ];
  const next = Math.min(...instants.filter((instant) => instant > now + 1), now + 20 * HOUR_MS);
  return next - now + random.between(-1, 1);
}

/** What someone does next about a booking: a call, or a wait of so many milliseconds. */
export async function nextOn(world: World, deal: Deal): Promise<Call | number | undefined> {
  const { random } = world;
  const side = random.chance(0.62) ? "owner" : "renter";
  const booking = await look(world, deal, side);
  if (random.chance(0.06)) {
    world.count("a move at random");
    return callFor(world, deal, booking, random.oneOf(ALL_MOVES));
  }
  if (deal.isOver) return undefined;
  if (isOpenClaim(booking.claim) && random.chance(0.2)) return amendClaim(world, deal, booking);
  const ruling = random.chance(0.6) && ruleOn(world, deal, booking);
  if (ruling) return ruling;

  const weights = leanings(world, deal, booking);
  const offered = ["wait", ...booking.actions].filter((move) => move in weights);
  const move = world.choose("move", Object.fromEntries(offered.map((move) => [move, weights[move]])));
  if (move !== "wait") return callFor(world, deal, booking, move as Move);
  const isKeptWaiting = world.openDeals.some(({ awaitsAnswer }) => awaitsAnswer);
  return isKeptWaiting && random.chance(0.8) ? undefined : untilDeadline(world, booking);
}
