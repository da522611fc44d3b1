import assert from "node:assert/strict";

import { taxOn } from "./model/prices.ts";
import { listItem } from "./orders.ts";
import type { Call, Person, Sale, World } from "./world.ts";

const SALE_WEIGHTS = { confirm: 4, handover: 4, cancel: 1, report: 2, settle: 4 };

export function purchase(world: World): Call | undefined {
  const item = world.random.oneOf(world.items.filter(({ salePrice }) => salePrice !== null));
  if (!item) return undefined;
  const buyer = world.random.oneOf(world.renters);
  const tax = () => taxOn(item.salePrice, world.taxRateOf(item.owner));
  const expectedTotal = item.salePrice + tax();
  async function after(answer) {
    const isAsShown = expectedTotal === item.salePrice + tax();
    assert.ok(answer?.body.code !== "amount_changed" || !isAsShown, `Model: the sale costs ${expectedTotal}.`);
    const made = await world.query(
      `select id from sales where listing_id = '${item.id}' and buyer_id = '${buyer.id}' order by 1`,
    );
    for (const { id } of made.filter(({ id }) => !world.sales.some((sale) => sale.id === id))) {
      world.sales.push({ id, buyer, item, tax: tax() });
    }
  }
  const body = { paymentMethodId: world.anyMethod(buyer), expectedTotal };
  return { by: buyer, path: `/listings/${item.id}/buy`, body, after };
}

/** A sale whose charge was declined is shown to nobody. */
export async function lookAtSale(world: World, sale: Sale, by: Person) {
  const { status, body } = await world.send({ by, method: "GET", path: `/sales/${sale.id}` });
  const shown = status === 404 ? { status: "declined", actions: [] } : body;
  const mayKnowAddress = by === sale.item.owner || sale.mayBeConfirmed;
  assert.ok(!shown.pickupAddress || mayKnowAddress, `Model: sale ${sale.id} shows its address, unconfirmed.`);
  sale.isOver = !["confirming", "paid"].includes(shown.status) && !shown.payoutAt;
  return shown;
}

export function saleCall(world: World, sale: Sale, by: Person, action: string): Call {
  const { id } = sale;
  sale.mayBeConfirmed ||= by === sale.item.owner && (action === "confirm" || action === "handover");
  if (action === "report") return { by, path: `/sales/${id}/problem`, body: { reason: "It is not as described." } };
  if (action !== "settle") return { by, path: `/sales/${id}/${action}` };
  const outcome = world.choose("settle a sale:", { refund: 1, pay: 1 });
  return { by, path: `/admin/sales/${id}/settle`, body: { outcome, reason: "Both sides were heard." } };
}

export async function nextOnSale(world: World, sale: Sale): Promise<Call | undefined> {
  const { random, items } = world;
  const by = random.oneOf([sale.buyer, sale.item.owner, world.admin]);
  const { status, actions } = await lookAtSale(world, sale, by);
  if (status === "handed_over" && items.includes(sale.item)) {
    items.splice(items.indexOf(sale.item), 1);
    await listItem(world, sale.item.owner, { forSale: true });
  }
  const choices = random.chance(0.05) ? Object.keys(SALE_WEIGHTS) : actions;
  if (choices.length === 0) return undefined;
  const weights = Object.fromEntries(choices.map((action) => [action, SALE_WEIGHTS[action]]));
  return saleCall(world, sale, by, world.choose("sale", weights));
}
