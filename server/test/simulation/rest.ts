import assert from "node:assert/strict";

import { DAY_MS, HOUR_MS } from "@peer-rental/core/time";

import { checkHolds, checkInvariants, checkModel } from "./checks.ts";
import { changeBank, looseEnds } from "./errands.ts";
import { look } from "./look.ts";
import { callFor } from "./requests.ts";
import { ruleOn } from "./rulings.ts";
import { lookAtSale, saleCall } from "./sales.ts";
import type { World } from "./world.ts";

const MOST_DAYS_TO_END = 40;
/** Long enough for every debit to clear or come back, and for every dispute to open and be decided. */
const DAYS_TO_SETTLE = 31;
/** Long enough for a debit to be too old to refund. */
const QUIET_DAYS = 100;

/** Stops the faults, gives the sweep the time that it is promised, and checks all that must then hold. */
export async function rest(world: World): Promise<void> {
  world.log("The faults stop.");
  world.provider.weather = "calm";
  await world.provider.deliverLateCalls();
  await world.travel(2 * HOUR_MS);
  // A refund that was declined is tried again a day later, and a dispute whose notice was lost is found that night.
  const waiting = await world.query(`
    select from payment_operations where status = 'open' and replaces_id is not null and destination is distinct from 'asked'`);
  if (waiting.length > 0 || world.provider.hasLostNewsOfDispute) await world.travel(DAY_MS);
  world.provider.hasLostNewsOfDispute = false;
  // A deadline may just have begun an operation, and one test card loses each first answer.
  const begun = () =>
    world.query("select from payment_operations where status = 'open' and created_at > $1", [
      new Date(world.now - HOUR_MS),
    ]);
  for (let turn = 0; turn < 5 && (await begun()).length > 0; turn++) await world.travel(HOUR_MS / 6);
  world.assertNoErrors();
  await checkInvariants(world, { atRest: true });
  await checkHolds(world);
}

/** Nobody does more than they must: owners take items back or part with them, support answers its queue, and time does the rest. */
async function endEverything(world: World): Promise<void> {
  for (let day = 0; world.openDeals.length + world.openSales.length > 0; day++) {
    for (const deal of world.openDeals) {
      const booking = await look(world, deal, "owner");
      assert.ok(deal.isOver || day < MOST_DAYS_TO_END, `Way out: none for ${JSON.stringify(booking)}`);
      const mayReturn = booking.actions.includes("return");
      const call = mayReturn ? callFor(world, deal, booking, "return") : ruleOn(world, deal, booking);
      const answer = call && (await world.send(world.withKey(call)));
      assert.ok(!mayReturn || answer.status === 200, `Way out: a return was offered for ${deal.id}, and refused.`);
    }
    for (const sale of world.openSales) {
      const shown = await lookAtSale(world, sale, world.admin);
      assert.ok(sale.isOver || day < MOST_DAYS_TO_END, `Way out: none for ${JSON.stringify(shown)}`);
      if (shown.actions.includes("settle")) await world.send(saleCall(world, sale, world.admin, "settle"));
      const { actions } = await lookAtSale(world, sale, sale.item.owner);
      if (actions.length > 0) await world.send(saleCall(world, sale, sale.item.owner, world.random.oneOf(actions)));
    }
    await world.travel(DAY_MS);
    world.assertNoErrors();
  }
}

/** Everything is brought to an end, and then nothing happens for a season. */
export async function closeForSeason(world: World): Promise<void> {
  await endEverything(world);
  await world.travel(QUIET_DAYS * DAY_MS);
  await rest(world);
}

export async function windDown(world: World): Promise<void> {
  await rest(world);
  for (const owner of world.owners) await world.send(changeBank(owner, "bank_ok"));
  await endEverything(world);
  await rest(world);
  await world.travel(DAYS_TO_SETTLE * DAY_MS);
  await rest(world);
  for (const renter of world.renters) {
    // A debt's payment can set off a refund, so the list is read afresh each time.
    for (let call; ([call] = await looseEnds(world, renter, () => renter.methods.card_ok)), call;) {
      await world.ask(renter, "POST", call.path, call.body);
    }
  }
  await rest(world);

  const open = await world.query(`
    select account, holder_id, sum(amount) from ledger_postings where holder_id is not null
    group by 1, 2 having sum(amount) <> 0`);
  assert.ok(open.length === 0, `Way out: money is still owed or unearned: ${JSON.stringify(open)}`);
  await checkModel(world);
}
