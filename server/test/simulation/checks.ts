import assert from "node:assert/strict";

import type { StatementLine } from "../../src/providers/payments/index.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { look } from "./look.ts";
import { sum } from "./model/prices.ts";
import { lookAtSale } from "./sales.ts";
import type { Deal, World } from "./world.ts";

const hasOpenFlag = (kind: string, match: string) =>
  `exists (select from flags where ${match} and kind = '${kind}' and status = 'open')`;

/** Each query finds what breaks a rule. The next step could hide a fault in these, so they are checked after every one. */
const CUSTODY = {
  "Custody: two people have the unit of": `
    select min(id::text) as id from simulation_rentals where status <> 'waiting' group by unit_id having count(*) > 1`,
  "Custody: no unit is kept for": `
    select id from simulation_rentals, clock where (status <> 'waiting' or due_at > now)
      and not exists (select from units where id = unit_id and not removed)`,
  "Custody: one unit is promised twice, once to": `
    select one.id from simulation_rentals one join simulation_rentals other using (unit_id)
    where one.id < other.id and one.pickup_at < other.due_at and other.pickup_at < one.due_at`,
};

const RULES = {
  "Way out: support's queue is wrong about": `
    select id from bookings where disputed <> ${hasOpenFlag("dispute", "booking_id = bookings.id")}
      or id in (select booking_id from extra_charges where status = 'disputed') <> ${hasOpenFlag("charge", "booking_id = bookings.id")}
    union all select id from sales where (problem is not null) <> ${hasOpenFlag("dispute", "sale_id = sales.id")}`,
  "Model: an item is both sold and promised to a renter in": `
    select sales.id from sales join simulation_rentals rental using (listing_id)
    where sales.status in ('confirming', 'paid', 'handed_over')
      and (rental.status <> 'waiting' or booking_id is not null or due_at > sales.created_at)`,
  "Model: the renter's answer was to another version of claim": `select id from claims where answer <> 'Not ' || amount`,
  "Model: extra charges come to over $1,000 on": `
    select booking_id as id from extra_charges group by 1 having sum(amount) > 100000`,
};

/** One statement, prepared once, so that it is cheap to ask often. */
async function check(world: World, rules: Record<string, string>): Promise<void> {
  const queries = Object.values(rules).map(
    (query, index) => `select $${index + 2}::text as problem, id::text from (${query}) found`,
  );
  const [found] = await world.query(`with clock as (select $1::timestamptz as now) ${queries.join(" union all ")}`, [
    new Date(world.now),
    ...Object.keys(rules),
  ]);
  assert.ok(!found, `${found?.problem} ${found?.id}`);
}

export const checkCustody = (world: World) => check(world, CUSTODY);

export async function checkInvariants(world: World, { atRest }: { atRest: boolean }): Promise<void> {
  const broken = await brokenInvariants(world.server.ctx, { atRest });
  assert.ok(broken.length === 0, `Invariant ${broken.join("\n")}`);
  await check(world, RULES);
}

type Entry = StatementLine & { userId: string; subjectId: string; purpose: string };

/** The provider's own books. Ours only say which booking or sale each line belongs to. */
async function providerEntries(world: World): Promise<Entry[]> {
  const operations = await world.query("select id, purpose, subject_id from payment_operations");
  const byKey = new Map(operations.map((operation) => [operation.id, operation]));
  // A debt's subject is the charge that left it, which may itself have paid a debt.
  for (const operation of operations) {
    while (byKey.has(operation.subjectId)) operation.subjectId = byKey.get(operation.subjectId).subjectId;
  }
  const entries = [];
  for (const { id: userId } of [...world.renters, ...world.owners]) {
    for (let cursor = undefined; cursor !== null;) {
      const page = await world.provider.books.statement({ userId, cursor });
      entries.push(...page.items.map((line) => ({ ...line, ...byKey.get(line.key), userId })));
      cursor = page.nextCursor;
    }
  }
  return entries;
}

/** At rest, a card holds a request's total or a deposit, once, and nothing else. */
export async function checkHolds(world: World): Promise<void> {
  const unexplained = new Set((await providerEntries(world)).filter(({ isHeld }) => isHeld));
  function explain(deal: Deal, purpose: string, least: number, most: number) {
    const fits = (hold: Entry) =>
      hold.subjectId === deal.id && hold.purpose === purpose && hold.amount >= least && hold.amount <= most;
    return unexplained.delete([...unexplained].find(fits));
  }
  for (const deal of world.openDeals) {
    const booking = await look(world, deal, "owner");
    const { rental } = deal;
    const { total } = rental.bill();
    if (booking.status === "requested") explain(deal, "rental", total, total);
    if (booking.depositState !== "held") continue;
    // A hold that has become too large is not always replaced at once.
    assert.ok(
      explain(deal, "deposit", rental.depositLeft, deal.bookedDeposit),
      `Holds: the deposit of ${deal.id} is not held.`,
    );
  }
  assert.ok(unexplained.size === 0, `Holds: nothing needs ${JSON.stringify([...unexplained][0])}`);
}

/** Once everything is over and every debt is paid, the provider must have moved what the model says. */
export async function checkModel(world: World): Promise<void> {
  const entries = (await providerEntries(world)).filter(({ status }) => status !== "declined");
  const unexplained = new Set(entries.filter(({ kind }) => kind !== "hold" && kind !== "release"));
  function compare(id: string, payerId: string, ownerId: string, modelled?: { paid: number; received: number }) {
    const total = (kind: string, userId: string) => {
      const found = [...unexplained].filter(
        (entry) => entry.subjectId === id && entry.kind === kind && entry.userId === userId,
      );
      for (const entry of found) unexplained.delete(entry);
      return sum(found.map(({ amount, withheld }) => amount - withheld));
    };
    const [paid, received] = [total("capture", payerId) - total("refund", payerId), total("payout", ownerId)];
    assert.ok(
      !modelled || (paid === modelled.paid && received === modelled.received),
      `Model: for ${id} the payer paid ${paid} and the owner received ${received}, not ${JSON.stringify(modelled)}`,
    );
    world.count(modelled ? "modelled to the cent" : "left open by the rules");
  }

  for (const deal of world.deals) {
    await look(world, deal, "renter");
    const { paid, earned, extras, isUnspecified } = deal.rental;
    const modelled = isUnspecified ? undefined : { paid: paid + extras, received: earned + extras };
    compare(deal.id, deal.renter.id, deal.owner.id, modelled);
  }
  for (const sale of world.sales) {
    const { status } = await lookAtSale(world, sale, sale.buyer);
    const [price, tax] = status === "handed_over" ? [sale.item.salePrice, sale.tax] : [0, 0];
    compare(sale.id, sale.buyer.id, sale.item.owner.id, { paid: price + tax, received: price });
  }
  assert.ok(unexplained.size === 0, `Model: nothing explains ${JSON.stringify([...unexplained][0])}`);
}
