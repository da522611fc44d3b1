import { isUndecided } from "./look.ts";
import { anyReturnTime } from "./requests.ts";
import type { Call, Deal, World } from "./world.ts";

// What support does.

const ruling = (world: World, deal: Deal, move: string, path: string, body: object): Call => ({
  by: world.admin,
  path: `/admin${path}`,
  body: { ...body, reason: "Both sides were heard." },
  deal,
  move,
});

const anyRefund = ({ random }: World, { total }) => (random.chance(0.2) ? total : random.between(1, total));

export const refundAsGoodwill = (world: World, deal: Deal, booking: any): Call =>
  ruling(world, deal, "refund", `/bookings/${deal.id}/refund`, { amount: anyRefund(world, booking) });

function decideCharge(world: World, deal: Deal, charge: any): Call {
  const share = world.choose("allow of a charge:", { all: 1, part: 1, none: 1 });
  const amount = { all: charge.amount, part: world.random.between(1, charge.amount), none: 0 }[share];
  return ruling(world, deal, "decideCharge", `/charges/${charge.id}/decide`, { amount });
}

function decideClaim(world: World, deal: Deal, claim: any): Call {
  const verdict = world.choose("claim", { approve: 3, deny: 1 });
  const amount = verdict === "approve" ? world.random.between(1, claim.amount) : undefined;
  return ruling(world, deal, `${verdict}Claim`, `/claims/${claim.id}/${verdict}`, { amount });
}

function settle(world: World, deal: Deal, booking: any): Call {
  const outcome = world.choose("settle", { lateCancellation: 1, ownerCancellation: 1, refund: 1, nothing: 1 });
  const handedOver = booking.lines.filter((line) => line.handedOverAt);
  return ruling(world, deal, "settle", `/bookings/${deal.id}/settle`, {
    outcome,
    ...(outcome === "refund" && { amount: anyRefund(world, booking) }),
    ...(handedOver.length > 0 && world.random.chance(0.35) && { returnedAt: anyReturnTime(world, handedOver) }),
  });
}

/** Answers one of the booking's open claims, disputed charges or problems, if it has any. */
export function ruleOn(world: World, deal: Deal, booking: any): Call | undefined {
  const cases = [
    ...booking.claims.filter(isUndecided).map((claim) => () => decideClaim(world, deal, claim)),
    ...booking.charges
      .filter(({ status }) => status === "disputed")
      .map((charge) => () => decideCharge(world, deal, charge)),
    ...(booking.disputed ? [() => settle(world, deal, booking)] : []),
  ];
  return world.random.oneOf(cases)?.();
}
