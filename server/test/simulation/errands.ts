import { addDays } from "@peer-rental/core/time";

import { look, refundAsGoodwill } from "./moves.ts";
import { anyTerms } from "./orders.ts";
import type { Call, Person, World } from "./world.ts";

export async function debtPayments(world: World, renter: Person, card: () => string): Promise<Call[]> {
  return (await world.read(renter, "/debts")).items.map(({ id, outstanding }) => ({
    by: renter,
    path: `/debts/${id}/pay`,
    body: { paymentMethodId: card(), expectedTotal: outstanding },
  }));
}

export const changeBank = (owner: Person, token: string): Call => ({
  by: owner,
  method: "PUT",
  path: "/me/payout-account",
  body: { token },
});

/** What people do apart from their open bookings. */
export const ERRANDS: Record<string, (world: World) => Promise<Call | undefined>> = {
  async payDebt(world) {
    const debtors = await world.query("select distinct user_id from debts where outstanding > 0 order by 1");
    const { userId } = world.random.oneOf(debtors) ?? {};
    const renter = world.renters.find(({ id }) => id === userId);
    return renter && world.random.oneOf(await debtPayments(world, renter, () => world.anyCard(renter)));
  },

  changeBank: async (world) =>
    changeBank(
      world.random.oneOf(world.owners),
      world.choose("bank", { bank_ok: 3, bank_closed: 1, bank_returned: 1 }),
    ),

  async goodwill(world) {
    const deal = world.random.oneOf(world.deals.slice(-20));
    return deal && refundAsGoodwill(world, deal, await look(world, deal, "renter"));
  },

  /** Bookings and queued retries may still name the old one. */
  async replaceMethod(world) {
    const renter = world.random.oneOf(world.renters);
    const [token, id] = world.random.oneOf(Object.entries(renter.methods));
    async function after() {
      const { items } = await world.read(renter, "/payment-methods");
      if (items.some((method) => method.id === renter.methods[token])) return;
      renter.methods[token] = (await world.ask(renter, "POST", "/payment-methods", { token })).id;
    }
    return { by: renter, method: "DELETE", path: `/payment-methods/${id}`, after };
  },

  async block({ random, items, openDeals, today }) {
    const wanted = random.oneOf(openDeals.filter(({ awaitsAnswer }) => awaitsAnswer))?.lines[0];
    const item = items.find(({ id }) => id === wanted?.listingId) ?? random.oneOf(items);
    const start = wanted?.start.slice(0, 10) ?? addDays(today, random.between(0, 6));
    return { by: item.owner, path: `/listings/${item.id}/blocks`, body: { start, end: start } };
  },

  /** Also turns a listing back on after its item was lost. */
  async reprice(world) {
    const off = (await world.query("select id from listings where not active and not sold")).map(({ id }) => id);
    const item = world.items.find(({ id }) => off.includes(id)) ?? world.random.oneOf(world.items);
    const terms = anyTerms(world);
    const body = { ...terms, active: true };
    const { status } = await world.send({ by: item.owner, method: "PATCH", path: `/listings/${item.id}`, body });
    if (status === 200) item.terms = terms;
    return undefined;
  },
};
