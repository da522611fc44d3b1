import assert from "node:assert/strict";

import { isUndecided } from "./look.ts";
import { DAY, HOUR, isByHour, later } from "./model/clock.ts";
import { anyTimes } from "./orders.ts";
import type { Call, Deal, World } from "./world.ts";

/** The moves that only one side may make. Either may make the others. */
const ONLY = {
  owner: [
    ...["approve", "decline", "waiveDeposit", "handover", "return", "dropLine", "reportLost", "billLateTime"],
    ...["approveExtension", "declineExtension", "discount", "addCharge", "withdrawCharge", "fileClaim", "editClaim"],
  ],
  renter: [
    ...["changeMethod", "changeDepositCard", "reportReturned", "extend"],
    ...["acceptCharge", "disputeCharge", "answerClaim", "acceptClaim"],
  ],
};
export const ALL_MOVES = [
  ...[...ONLY.owner, ...ONLY.renter],
  ...["cancel", "reportProblem", "change", "acceptChange", "declineChange", "withdrawChange"],
];

const being =
  (...statuses: string[]) =>
  (line) =>
    statuses.includes(line.status);

/** A time at which these lines may have come back: when one was due, or any time since the handover. */
export function anyReturnTime({ random, now }: World, lines: any[]): string {
  const since = Math.max(...lines.map((line) => Date.parse(line.handedOverAt ?? line.pickupAt)));
  const nearDue = Date.parse(random.oneOf(lines).dueAt) + random.oneOf([0, HOUR, HOUR + 60_000, DAY]);
  return new Date(
    Math.min(now, random.chance(0.6) ? Math.max(since, nearDue) : random.between(since, now)),
  ).toISOString();
}

/** Other dates for a line, or from the owner another item. Once it is out, only its end can move. */
function anyChange(world: World, deal: Deal, booking: any, line: any) {
  const { random, today } = world;
  const shift = (when: string, days: number) => later(when, days * DAY);
  const times = !isByHour(line.start) && anyTimes(world);
  const kind = world.choose("change of", {
    end: 3,
    ...(line.status === "waiting" && { dates: 3, start: 1.5, ...(booking.side === "owner" && { item: 1.5 }) }),
  });
  if (kind === "end") {
    const end = shift(
      line.end,
      Math.max(0, (Date.parse(today) - Date.parse(line.end.slice(0, 10))) / DAY) + random.oneOf([-2, -1, -1, 1, 3]),
    );
    return { end: end < line.start ? shift(line.end, 1) : end, ...(times && { returnTime: times.returnTime }) };
  }
  if (kind === "item") {
    const { id } = random.oneOf(world.items.filter(({ owner }) => owner === deal.owner));
    return { listingId: id, ...times };
  }
  const days = random.oneOf([-1, 1, 1, 2, 4]);
  return { start: shift(line.start, days), ...(kind === "dates" && { end: shift(line.end, days) }), ...times };
}

/** The request for a move, as the app would send it from what it shows. A bare name is a path under the booking. */
function requestFor(world: World, deal: Deal, booking: any, move: string): Partial<Call> {
  const { random } = world;
  const any = (things: any[], suits: (thing: any) => boolean) => random.oneOf(things.filter(suits)) ?? things[0];
  const anyLine = (suits: (line: any) => boolean) => any(booking.lines, suits);
  const someLines = (suits: (line: any) => boolean) => (random.chance(0.4) ? { lineIds: [anyLine(suits).id] } : {});
  const claimForm = () => ({ description: "It is bent.", amount: random.between(1, random.oneOf([5000, 50_000])) });
  const method = () =>
    booking.side === "renter" && random.chance(0.5) && { paymentMethodId: world.anyMethod(deal.renter) };
  // A move at random may name a record that isn't there.
  const missing = { id: deal.id, amount: 1 };
  const change = booking.change ?? missing;
  const charge = () => any(booking.charges, isUndecided) ?? missing;
  const claim = () => any(booking.claims, isUndecided) ?? missing;

  const requests: Record<string, () => Partial<Call>> = {
    approve: () => ({ path: "approve" }),
    decline: () => ({ path: "decline" }),
    cancel: () => ({ path: "cancel", body: { expectedRefund: booking.cancellation?.refund } }),
    changeMethod: () => ({ path: "payment-method", body: { paymentMethodId: world.anyMethod(deal.renter) } }),
    changeDepositCard: () => ({ path: "deposit-card", body: { paymentMethodId: world.anyCard(deal.renter) } }),
    waiveDeposit: () => ({ path: "waive-deposit" }),
    dropLine() {
      const line = anyLine(being("waiting"));
      return { path: "drop-line", body: { lineId: line.id, expectedRefund: line.dropRefund ?? undefined } };
    },
    reportProblem: () => ({
      path: "problem",
      body: { description: "Something went wrong.", notBack: random.chance(0.5) },
    }),

    handover: () => ({ path: "handover", body: someLines(being("waiting")) }),
    return() {
      const out = booking.lines.filter(being("out", "reported"));
      const isDated =
        out.length > 0 && world.choose("return", { now: deal.habit === "forgotten" ? 0.3 : 3, dated: 1 }) === "dated";
      return {
        path: "return",
        body: { ...someLines(being("out", "reported")), ...(isDated && { returnedAt: anyReturnTime(world, out) }) },
      };
    },
    reportReturned() {
      const out = booking.lines.filter(being("out"));
      const lines = out.length > 0 && random.chance(0.6) ? out : [anyLine(being("out"))];
      return { path: "report-returned", body: { lineIds: lines.map(({ id }) => id) } };
    },
    billLateTime() {
      const kind = world.choose("late time", { billed: 4, lowered: 1, waived: 0.5 });
      const subtotal = kind === "waived" ? 0 : random.between(1, booking.lateTime?.subtotal ?? 1);
      return {
        path: "bill-late-time",
        body: kind === "billed" ? { expectedAmount: booking.lateTimeAmount ?? undefined } : { subtotal },
      };
    },

    extend() {
      const line = anyLine(being("waiting", "out"));
      const [date, time] = line.end.split("T");
      const day = later(date > world.today ? date : world.today, random.oneOf([1, 1, 2, 5]) * DAY);
      const isLast = line.end === booking.end && random.chance(0.5);
      const newEnd = time ? `${day}T${random.between(10, 17)}:00` : day;
      return { path: "extensions", body: { newEnd, lineId: isLast ? undefined : line.id, ...method() } };
    },
    approveExtension: () => ({ path: `/extensions/${change.id}/approve` }),
    declineExtension: () => ({ path: `/extensions/${change.id}/decline` }),
    change() {
      const line = anyLine(being("waiting", "out"));
      return { path: "changes", body: { lineId: line.id, ...anyChange(world, deal, booking, line), ...method() } };
    },
    acceptChange: () => ({
      path: `/changes/${change.id}/accept`,
      body: { expectedAmount: change.amount, ...method() },
    }),
    declineChange: () => ({ path: `/changes/${change.id}/decline` }),
    withdrawChange: () => ({ path: `/changes/${change.id}/withdraw` }),

    discount() {
      const amount = random.chance(0.1) ? booking.subtotal : random.between(1, Math.ceil(booking.subtotal / 2));
      return { path: "discounts", body: { amount, reason: "Sorry for the wait." } };
    },
    addCharge: () => ({
      path: "charges",
      body: { amount: random.between(1, random.oneOf([5000, 70_000])), note: `Fuel ${world.serial()}` },
    }),
    acceptCharge() {
      const { id, note } = charge();
      return { path: `/charges/${id}/accept`, note, body: { ...method() } };
    },
    disputeCharge: () => ({ path: `/charges/${charge().id}/dispute`, body: { note: "The tank was full." } }),
    withdrawCharge: () => ({ path: `/charges/${charge().id}/withdraw` }),

    reportLost: () => ({ path: "lost", body: { ...claimForm(), ...someLines((line) => line.mayBeLost) } }),
    fileClaim: () => ({ path: "claims", body: { ...claimForm(), ...someLines((line) => line.claimable) } }),
    editClaim: () => ({ method: "PUT", path: `/claims/${claim().id}`, body: claimForm() }),
    answerClaim() {
      const { id, amount } = claim();
      return { method: "PUT", path: `/claims/${id}/answer`, body: { answer: `Not ${amount}`, expectedAmount: amount } };
    },
    acceptClaim() {
      const { id, amount } = claim();
      return { path: `/claims/${id}/accept`, body: { expectedAmount: amount, ...method() } };
    },
  };
  return requests[move]();
}

export function callFor(world: World, deal: Deal, booking: any, move: string): Call {
  const { path, ...request } = requestFor(world, deal, booking, move);
  const isOthers = ONLY[booking.side === "owner" ? "renter" : "owner"].includes(move);
  // An extension's two answers are those of any change, so a renter may give them to the owner's.
  const isBarred = deal.isOver || (isOthers && !(move.endsWith("Extension") && booking.change?.by === "owner"));
  return {
    ...request,
    by: deal[booking.side],
    path: path.startsWith("/") ? path : `/bookings/${deal.id}/${path}`,
    deal,
    move,
    after(answer) {
      if (answer?.status !== 200) return;
      assert.ok(!isBarred, `The ${booking.side} was allowed to ${move}.`);
      world.count(`move ${move}`);
    },
  };
}
