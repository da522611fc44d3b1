import { look } from "./look.ts";
import { DAY, later } from "./model/clock.ts";
import { reprice } from "./orders.ts";
import { refundAsGoodwill } from "./rulings.ts";
import type { Call, Person, World } from "./world.ts";
import { lendBeforePickup, moveToUnit, rentElsewhere, restock } from "./yard.ts";

/** The calls that pay a renter's debts, and that say where the refunds of their old debits should go. */
export async function looseEnds(world: World, renter: Person, card: () => string): Promise<Call[]> {
  const debts = (await world.read(renter, "/debts")).items.map(({ id, outstanding }) => ({
    path: `/debts/${id}/pay`,
    body: { paymentMethodId: card(), expectedTotal: outstanding },
  }));
  const refunds = (await world.read(renter, "/refunds/waiting")).items.map(({ id }) => ({
    path: `/refunds/${id}/destination`,
    body: { paymentMethodId: card() },
  }));
  return [...debts, ...refunds].map((call) => ({ ...call, by: renter }));
}

export const changeBank = (owner: Person, token: string): Call => ({
  by: owner,
  method: "PUT",
  path: "/me/payout-account",
  body: { token },
});

export async function setTaxRates(world: World): Promise<undefined> {
  const { random } = world;
  const places = [world.owners[0].zip, ...(random.chance(0.6) ? ["TX"] : [])];
  world.taxRates = new Map(places.map((place) => [place, random.between(1, 10_000)]));
  const rates = [...world.taxRates].map(([place, rate]) => ({ place, percent: rate / 1000 }));
  await world.ask(world.admin, "PUT", "/admin/tax-rates", { rates });
}

async function goodwillOn(world: World, ids: string[]): Promise<Call | undefined> {
  const chosen = world.random.oneOf(ids);
  const deal = world.deals.find(({ id }) => id === chosen);
  return deal && refundAsGoodwill(world, deal, await look(world, deal, "renter"));
}

type Errand = [weight: number, run: (world: World) => Promise<Call | undefined>];

/** What people do apart from their open bookings. */
export const ERRANDS: Record<string, Errand> = {
  rentElsewhere: [4, rentElsewhere],
  lendBeforePickup: [3, lendBeforePickup],
  moveToUnit: [1.5, moveToUnit],
  restock: [0.7, restock],
  setTaxRates: [0.5, setTaxRates],
  tieUpLooseEnd: [8, tieUpLooseEnd],
  changeBank: [2, changeAnyBank],
  goodwill: [2, goodwill],
  goodwillOnOldDebit: [1.5, goodwillOnOldDebit],
  replaceMethod: [1, replaceMethod],
  block: [1, block],
  reprice: [1.5, repriceAnyItem],
};

async function tieUpLooseEnd(world: World): Promise<Call | undefined> {
  const people = await world.query(`
    select user_id from debts where outstanding > 0
    union select user_id from payment_operations where destination = 'asked' and status = 'open' order by 1`);
  const { userId } = world.random.oneOf(people) ?? {};
  const renter = world.renters.find(({ id }) => id === userId);
  return renter && world.random.oneOf(await looseEnds(world, renter, () => world.anyCard(renter)));
}

async function changeAnyBank(world: World): Promise<Call> {
  const token = world.choose("bank", { bank_ok: 3, bank_closed: 1, bank_returned: 1, bank_balance_short: 1.5 });
  return changeBank(world.random.oneOf(world.owners), token);
}

function goodwill(world: World) {
  const recent = world.deals.slice(-20).map(({ id }) => id);
  return goodwillOn(world, recent);
}

async function goodwillOnOldDebit(world: World) {
  const debits = await world.query(
    `select subject_id from payment_operations op join provider_instruments bank on bank.id = op.instrument_id
    where kind = 'capture' and status = 'succeeded' and token like 'bank%' and created_at < $1 order by 1`,
    [new Date(world.now - 97 * DAY)],
  );
  const old = debits.map(({ subjectId }) => subjectId);
  return goodwillOn(world, old);
}

/** Bookings and queued retries may still name the old one. */
async function replaceMethod(world: World): Promise<Call> {
  const renter = world.random.oneOf(world.renters);
  const [token, id] = world.random.oneOf(Object.entries(renter.methods));
  async function after() {
    const { items } = await world.read(renter, "/payment-methods");
    if (items.some((method) => method.id === renter.methods[token])) return;
    renter.methods[token] = (await world.ask(renter, "POST", "/payment-methods", { token })).id;
  }
  return { by: renter, method: "DELETE", path: `/payment-methods/${id}`, after };
}

async function block({ random, items, openDeals, today }: World): Promise<Call> {
  const wanted = random.oneOf(openDeals.filter(({ awaitsAnswer }) => awaitsAnswer))?.rental.lines[0];
  const item = items.find(({ id }) => id === wanted?.listingId) ?? random.oneOf(items);
  const start = wanted?.start.slice(0, 10) ?? later(today, random.between(0, 6) * DAY);
  return { by: item.owner, path: `/listings/${item.id}/blocks`, body: { start, end: start } };
}

async function repriceAnyItem(world: World): Promise<undefined> {
  const off = (await world.query("select id from listings where not active and not sold")).map(({ id }) => id);
  await reprice(world, world.items.find(({ id }) => off.includes(id)) ?? world.random.oneOf(world.items));
}
