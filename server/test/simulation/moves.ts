import { isUndecided, look } from "./look.ts";
import { HOUR } from "./model/clock.ts";
import type { Weights } from "./random.ts";
import { ALL_MOVES, callFor } from "./requests.ts";
import { ruleOn } from "./rulings.ts";
import type { Call, Deal, World } from "./world.ts";

/** Most rentals go as planned, which is what brings them to the later states. */
function leanings({ now }: World, { habit }: Deal, booking: any): Weights {
  const isPickupNear = booking.lines.some(
    (line) => line.status === "waiting" && Date.parse(line.pickupAt) - now < 20 * HOUR,
  );
  const bringsBack = habit === "late" ? 0.05 : booking.overdue ? 8 : 2;
  const hasReport = booking.lines.some(({ status }) => status === "reported");
  const proposes = habit === "prompt" ? 2 : 0.5;
  return {
    wait: 5,
    approve: 30,
    decline: 1.5,
    changeMethod: 20,
    changeDepositCard: 8,
    waiveDeposit: 7,
    cancel: booking.side === "renter" ? 0.7 : 0.15,
    dropLine: 0.8,
    reportProblem: hasReport && booking.side === "owner" ? 0.8 : 0.2,

    handover: habit === "absent" ? 0.1 : isPickupNear ? 20 : 1.5,
    return: habit === "forgotten" ? (booking.overdue ? 0.6 : 0.05) : bringsBack,
    reportReturned: habit === "forgotten" ? 1 : bringsBack,
    billLateTime: 2.5,

    extend: proposes,
    change: proposes,
    approveExtension: 20,
    declineExtension: 3,
    acceptChange: 20,
    declineChange: 3,
    withdrawChange: 1.5,

    discount: 0.4,
    addCharge: 0.8,
    acceptCharge: 3,
    disputeCharge: 2,
    withdrawCharge: 0.4,

    reportLost: habit === "late" ? 8 : 0.5,
    fileClaim: 4,
    editClaim: 2,
    answerClaim: 3,
    acceptClaim: 6,
  };
}

/** The booking's own actions, and those on its open claims and extra charges. */
function offeredBy({ actions, side, claims, charges }): string[] {
  const onClaim = side === "owner" ? ["editClaim"] : ["answerClaim", "acceptClaim"];
  const onCharge = side === "owner" ? ["withdrawCharge"] : ["acceptCharge", "disputeCharge"];
  return [...actions, ...(claims.some(isUndecided) ? onClaim : []), ...(charges.some(isUndecided) ? onCharge : [])];
}

/** A moment at, just before or just after one of the booking's deadlines, as the time until then. */
function untilDeadline({ random, now }: World, { deadlines, lines, change, charges }): number {
  const instants = [
    ...[...Object.values(deadlines), change?.expiresAt, ...charges.map(({ answerBy }) => answerBy)].map(Date.parse),
    ...lines.flatMap(({ pickupAt, dueAt }) => [
      Date.parse(pickupAt),
      ...[0, 1, 72].map((hours) => Date.parse(dueAt) + hours * HOUR),
    ]),
  ];
  const next = Math.min(...instants.filter((instant) => instant > now + 1), now + 20 * HOUR);
  return next - now + random.between(-1, 1);
}

/** When a handover is held up by an earlier rental, the app offers to mark that one returned. */
async function returnFromHolder(world: World, { owner }: Deal, { bookingId, outsideId }): Promise<Call> {
  world.count("a return marked for the next handover");
  if (outsideId) return { by: owner, path: `/outside-rentals/${outsideId}/return` };
  const earlier = world.deals.find(({ id }) => id === bookingId);
  return callFor(world, earlier, await look(world, earlier, "owner"), "return");
}

/** What someone does next about a booking: a call, or a wait of so many milliseconds. */
export async function nextOn(world: World, deal: Deal): Promise<Call | number | undefined> {
  const { random } = world;
  const booking = await look(world, deal, random.chance(0.58) ? "owner" : "renter");
  if (random.chance(0.05)) {
    world.count("a move at random");
    return callFor(world, deal, booking, random.oneOf(ALL_MOVES));
  }
  if (deal.isOver) return undefined;
  const ruling = random.chance(0.35) && ruleOn(world, deal, booking);
  if (ruling) return ruling;

  const weights = leanings(world, deal, booking);
  const offered = ["wait", ...offeredBy(booking)].filter((move) => move in weights);
  // A move that has not yet succeeded is favoured, so that a short run still makes them all.
  const isNew = (move: string) => move !== "wait" && !world.tally[`move ${move}`];
  const move = random.weighing(offered, (move) => weights[move] * (isNew(move) ? 6 : 1));
  const isHeldUp = ({ heldBy, pickupAt }) => heldBy && Date.parse(pickupAt) <= world.now;
  const holder = move === "handover" && booking.lines.find(isHeldUp)?.heldBy;
  if (holder && random.chance(0.3)) return returnFromHolder(world, deal, holder);
  if (holder) world.count("a handover tried while the item is out");
  if (move !== "wait") return callFor(world, deal, booking, move);
  const isKeptWaiting = world.openDeals.some(({ awaitsAnswer }) => awaitsAnswer);
  return isKeptWaiting && random.chance(0.7) ? undefined : untilDeadline(world, booking);
}
