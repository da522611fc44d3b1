import assert from "node:assert/strict";

import { follow } from "./journal.ts";
import { DAY, HOUR } from "./model/clock.ts";
import type { Deal, World } from "./world.ts";

const FINISHED = ["completed", "expired", "declined", "cancelled"];
export const isUndecided = ({ status }) => ["requested", "disputed", "filed", "reviewing"].includes(status);

function expectSame(deal: Deal, what: string, shown: unknown, modelled: unknown): void {
  const [is, should] = [shown, modelled].map((value) => JSON.stringify(value));
  assert.ok(is === should, `Model: ${what} of ${deal.id} is ${is}, and should be ${should}.`);
}

function compareCustody(deal: Deal, booking: any): void {
  const { rental } = deal;
  const shown = booking.lines.map(({ status, backAt, listingId, end }) => [
    status,
    backAt && Date.parse(backAt),
    listingId,
    end,
  ]);
  const modelled = rental.lines.map(({ status, backAt, listingId, end }) => [status, backAt, listingId, end]);
  expectSame(deal, "the custody", shown, modelled);

  const mayBeClaimed = booking.actions.includes("fileClaim") || booking.claims.some(isUndecided);
  const isNeeded =
    rental.linesIn("out", "reported").length > 0 || (mayBeClaimed && rental.lines.some((line) => line.wasHandedOver));
  assert.ok(
    !isNeeded || rental.depositLeft === 0 || ["held", "placing", "declined"].includes(booking.depositState),
    `Custody: the deposit of ${deal.id} is ${booking.depositState} while an item is out or can be claimed for.`,
  );
}

async function compareAmounts(world: World, deal: Deal, booking: any): Promise<void> {
  const { rental, history } = deal;
  const { status, side, change, cancellation } = booking;
  expectSame(deal, "the total", booking.total, rental.bill().total);
  expectSame(deal, "what was taken from the deposit", booking.depositTaken, rental.depositTaken);
  if (status === "active" || status === "returned")
    expectSame(deal, "the late time", booking.lateTimeAmount ?? 0, rental.costOf(rental.withLateTime(world.now)));
  if (change?.status === "requested" && !rental.supportCancelled) {
    expectSame(deal, "the price of the change", change.amount, rental.costOf(history.proposedLines));
    assert.ok(
      Date.parse(change.expiresAt) <= history.proposedAt + DAY,
      `Model: a change of ${deal.id} lasts too long.`,
    );
  }
  if (status !== "approved" || !cancellation) return;

  let isLate = side === "renter" && rental.isTooLateToCancel(world.now);
  if (isLate) {
    const [{ due }] = await world.query("select simulation_due_elsewhere($1) as due", [deal.id]);
    isLate = !due || due.getTime() + HOUR > world.now;
    if (!isLate) world.count("free cancellation, as the item is late elsewhere");
  }
  expectSame(deal, `the ${side}'s refund on cancelling`, cancellation.refund, rental.cancellation(isLate).refund);
}

/** Reads a booking as one of its sides, and holds what it shows against the model. */
export async function look(world: World, deal: Deal, side: "renter" | "owner") {
  const booking = await world.read(deal[side], `/bookings/${deal.id}`);
  await follow(world, deal);
  compareCustody(deal, booking);
  if (!deal.rental.isUnspecified) await compareAmounts(world, deal, booking);

  deal.isOver =
    FINISHED.includes(booking.status) &&
    !booking.charges.some((charge) => isUndecided(charge) || charge.status === "confirming");
  deal.awaitsAnswer =
    booking.status === "requested" ||
    booking.depositState === "declined" ||
    (booking.change?.status === "requested" && !booking.change.paymentProblem);
  return booking;
}
