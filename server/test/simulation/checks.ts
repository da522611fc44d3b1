import assert from "node:assert/strict";

import type { StatementLine } from "../../src/providers/payments/index.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { type Deal, type Outcome, billFor, outcomesOf, sum } from "./model.ts";
import { look } from "./moves.ts";
import { lookAtSale } from "./sales.ts";
import type { World } from "./world.ts";

const hasOpenFlag = (match: string) =>
  `exists (select from flags where ${match} and kind = 'dispute' and status = 'open')`;

const RULES = {
  "Way out: support's queue is wrong about": `
    select id from bookings where disputed <> ${hasOpenFlag("booking_id = bookings.id")}
    union all select id from sales where (problem is not null) <> ${hasOpenFlag("sale_id = sales.id")}`,
  "Model: an item is both sold and promised to a renter in": `
    select sales.id from sales join booking_lines line using (listing_id) join bookings on bookings.id = line.booking_id
    where sales.status in ('confirming', 'paid', 'handed_over')
      and bookings.status in ('approved', 'active') and line.status in ('waiting', 'out', 'reported')`,
  "Model: late time is billed for days after the return of": `
    select id from booking_lines where paid_through > "end"
      and left(paid_through, 10)::date > (back_at at time zone time_zone)::date + 1`,
};

export async function checkInvariants(world: World, { atRest }: { atRest: boolean }): Promise<void> {
  const broken = await brokenInvariants(world.server.ctx, { atRest });
  assert.ok(broken.length === 0, `Invariant ${broken.join("\n")}`);
  for (const [problem, query] of Object.entries(RULES)) {
    const [found] = await world.query(query);
    assert.ok(!found, `${problem} ${found?.id}`);
  }
}

type Entry = StatementLine & { userId: string; subjectId: string; purpose: string };

/** The provider's own books. Ours only say which booking or sale each line belongs to. */
async function providerEntries(world: World): Promise<Entry[]> {
  const operations = await world.query(`
    select op.id, op.purpose, coalesce(owed.subject_id, op.subject_id) as subject_id
    from payment_operations op left join payment_operations owed on owed.id = op.subject_id`);
  const byKey = new Map(operations.map((operation) => [operation.id, operation]));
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
    const { total, deposit } = billFor(deal.lines);
    if (booking.status === "requested") explain(deal, "rental", total, total);
    if (booking.depositState !== "held") continue;
    assert.ok(
      explain(deal, "deposit", booking.deposit - booking.depositTaken, deposit),
      `Holds: the deposit of ${deal.id} is not held.`,
    );
  }
  assert.ok(unexplained.size === 0, `Holds: nothing needs ${JSON.stringify([...unexplained][0])}`);
}

/** Once everything is over and every debt is paid, the provider must have moved what the model says. */
export async function checkModel(world: World): Promise<void> {
  const entries = (await providerEntries(world)).filter(({ status }) => status !== "declined");
  const unexplained = new Set(entries.filter(({ kind }) => kind !== "hold" && kind !== "release"));
  function compare(id: string, payerId: string, ownerId: string, allowed: Outcome[]) {
    const total = (kind: string, userId: string) => {
      const found = [...unexplained].filter(
        (entry) => entry.subjectId === id && entry.kind === kind && entry.userId === userId,
      );
      for (const entry of found) unexplained.delete(entry);
      return sum(found.map(({ amount }) => amount));
    };
    const [paid, received] = [total("capture", payerId) - total("refund", payerId), total("payout", ownerId)];
    assert.ok(
      allowed.some((outcome) => paid >= outcome.paid[0] && paid <= outcome.paid[1] && received === outcome.received),
      `Model: for ${id} the payer paid ${paid} and the owner received ${received}, not ${JSON.stringify(allowed)}`,
    );
    world.count(
      allowed.length === 1 && allowed[0].paid[0] === allowed[0].paid[1] ? "modelled exactly" : "modelled within bounds",
    );
  }

  const audited = new Set((await world.query("select reason from admin_actions")).map(({ reason }) => reason));
  const lateBills = await world.query("select changes from extensions where status = 'approved'");
  const accepted = await world.query("select moves from booking_changes where status = 'approved'");
  const extended = [
    ...lateBills.flatMap(({ changes }) => changes),
    ...accepted.flatMap(({ moves }) => moves.map(({ lineId, end }) => ({ lineId, newEnd: end }))),
  ];
  for (const deal of world.deals) {
    const booking = await look(world, deal, "renter");
    const history = {
      booking,
      rulings: [...deal.rulings].filter(([reason]) => audited.has(reason)).map(([, ruling]) => ruling),
      extended: extended.filter(({ lineId }) => booking.lines.some(({ id }) => id === lineId)),
    };
    compare(deal.id, deal.renter.id, deal.owner.id, outcomesOf(deal, history));
  }
  for (const sale of world.sales) {
    const { status } = await lookAtSale(world, sale, sale.buyer);
    const price = status === "handed_over" ? sale.item.salePrice : 0;
    compare(sale.id, sale.buyer.id, sale.item.owner.id, [{ paid: [price, price], received: price }]);
  }
  assert.ok(unexplained.size === 0, `Model: nothing explains ${JSON.stringify([...unexplained][0])}`);
}
