import { describe, expect, test } from "vitest";

import { key, sceneForSuite } from "../bookings/scene.ts";
import { orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";

const { server, goTo, outrunSweep, rental, item, money } = sceneForSuite();

/** A cart with one item from each of as many owners as there are listings. */
async function cart({ token = "card_ok", listings = [{}], to = 7 } = {}) {
  const renter = await server.user();
  const made = [];
  for (const fields of listings) {
    const owner = await server.user({ owner: true });
    made.push({ owner, listing: await createListing(owner, fields) });
  }
  const items = made.map(({ listing }) => item(listing, 5, to));
  const order = await orderFor(renter, items, await addMethod(renter, token));
  const bookings = async () => (await renter.get("/bookings")).items;
  return { renter, order, bookings, ...made[0] };
}

test("acceptance 3: two owners make two requests, priced by the formula, and empty the cart", async () => {
  const { renter, order } = await cart({ listings: [{}, { rateDay: 2500 }] });
  const { bookings } = await renter.post("/checkout", order);
  expect(bookings).toMatchObject([
    { status: "requested", subtotal: 12_000, serviceFee: 1200, protectionFee: 960, deliveryFee: 0, total: 14_160 },
    { status: "requested", subtotal: 7500, serviceFee: 750, protectionFee: 600, deliveryFee: 0, total: 8850 },
  ]);
  expect(new Set(bookings.map((booking) => booking.paymentIntentId)).size).toBe(2);
  expect((await renter.get(`/projects/${order.projectId}`)).items).toEqual([]);
  await server.skip({ minutes: 30 });
  expect(await money(renter)).toMatchObject({ held: 14_160 + 8850, captured: 0 });
});

describe("refuses, holding nothing,", () => {
  test("acceptance 5: dates that are booked, with a message on that line", async () => {
    const { listing } = await rental({ stage: "approved" });
    const renter = await server.user();
    const { status, body } = await renter.try.post("/checkout", await orderFor(renter, [item(listing, 6, 8)]));
    expect(status).toBe(422);
    expect(body.errors).toEqual([{ path: "items.0", message: expect.stringMatching(/^Booked .+ Next free/) }]);
    expect((await money(renter)).held).toBe(0);
  });

  test("a total other than the one shown", async () => {
    const { renter, owner, listing, order } = await cart();
    await owner.patch(`/listings/${listing.id}`, { rateDay: 4100 });
    expect(await renter.try.post("/checkout", order)).toMatchObject({ status: 409, body: { code: "amount_changed" } });
    expect((await money(renter)).held).toBe(0);
  });

  test("a deposit other than the one shown", async () => {
    const { renter, owner, listing, order } = await cart();
    await owner.patch(`/listings/${listing.id}`, { deposit: 50_000 });
    expect((await renter.try.post("/checkout", { ...order, expectedDeposit: 0 })).body.code).toBe("amount_changed");
  });

  test("a listing that is off or one's own, and someone else's method or project", async () => {
    const { renter, owner, listing, order } = await cart();
    const ownersMethod = await addMethod(owner);
    expect((await owner.try.post("/checkout", await orderFor(owner, [item(listing)]))).status).toBe(422);
    expect((await owner.try.post("/checkout", { ...order, paymentMethodId: ownersMethod })).status).toBe(404);
    expect((await renter.try.post("/checkout", { ...order, paymentMethodId: ownersMethod })).status).toBe(422);
    expect((await renter.try.post("/checkout", { ...order, expectedTotal: 14_160.5 })).status).toBe(422);
    await owner.patch(`/listings/${listing.id}`, { active: false });
    expect((await renter.try.post("/checkout", order)).status).toBe(422);
    expect((await money(renter)).held).toBe(0);
  });

  test("the whole order when one owner's hold is declined", async () => {
    const { renter, order, bookings } = await cart({ listings: [{}, { rateDay: 56_496 }], to: 5 });
    expect((await renter.try.post("/checkout", order)).status).toBe(402);
    expect(await bookings()).toEqual([]);
    expect((await money(renter)).held).toBe(0);
    expect((await renter.get(`/projects/${order.projectId}`)).items).toHaveLength(2);
  });

  test("a deposit with only a bank account, until there is a card for it", async () => {
    const { renter, order } = await cart({ token: "bank_ok", listings: [{ deposit: 20_000 }] });
    const onBank = { ...order, depositMethodId: order.paymentMethodId };
    for (const body of [order, onBank]) {
      expect((await renter.try.post("/checkout", body)).body.errors).toMatchObject([{ path: "depositMethodId" }]);
    }
    const { bookings } = await renter.post("/checkout", { ...order, depositMethodId: await addMethod(renter) });
    expect(bookings).toMatchObject([{ deposit: 20_000, depositState: "scheduled" }]);
  });
});

describe("after a timeout", () => {
  const timeOut = async (renter, order, headers?) =>
    expect((await renter.try.post("/checkout", order, headers)).status).toBe(504);

  test("ten retries make one booking and one hold for each owner", async () => {
    const { renter, order, bookings } = await cart({ token: "card_timeout", listings: [{}, {}] });
    await timeOut(renter, order, key("k"));
    expect(await bookings()).toEqual([]);

    const answers = [];
    for (let retry = 0; retry < 10; retry++) answers.push(await renter.post("/checkout", order, key("k")));
    expect(answers).toEqual(Array(10).fill(answers[0]));
    expect(await bookings()).toHaveLength(2);
    expect((await money(renter)).held).toBe(2 * 14_160);
  });

  test("the same cart under another key carries on with the same hold", async () => {
    const { renter, order, bookings } = await cart({ token: "card_timeout" });
    await timeOut(renter, order, key("first"));
    const second = await renter.post("/checkout", order, key("second"));
    expect(await renter.post("/checkout", order, key("first"))).toEqual(second);
    expect((await renter.try.post("/checkout", order, key("third"))).body.code).toBe("cart_empty");
    expect(await bookings()).toHaveLength(1);
    expect((await money(renter)).held).toBe(14_160);
  });

  test("another method replaces the unanswered hold at once", async () => {
    const { renter, order } = await cart({ token: "card_timeout" });
    await timeOut(renter, order);
    await renter.post("/checkout", { ...order, paymentMethodId: await addMethod(renter) });
    await server.sweep();
    expect((await money(renter)).held).toBe(14_160);
  });

  test("a hold with no booking is released within 15 minutes", async () => {
    const { renter, order, bookings } = await cart({ token: "card_timeout" });
    await timeOut(renter, order);
    expect((await money(renter)).held).toBe(14_160);
    await goTo(0, "10:15");
    expect([(await money(renter)).held, await bookings()]).toEqual([0, []]);
  });

  test("a much later retry starts afresh, even before the sweep has run", async () => {
    const { renter, order, bookings } = await cart({ token: "card_timeout" });
    await timeOut(renter, order, key("k"));
    outrunSweep(0, "11:00");
    await timeOut(renter, order, key("k"));
    await renter.post("/checkout", order, key("k"));
    await server.skip({ minutes: 15 });
    expect(await bookings()).toHaveLength(1);
    expect((await money(renter)).held).toBe(14_160);
  });
});

test("a repeat whose first answer was never stored gets the same booking", async () => {
  const { renter, order } = await cart();
  const first = await renter.post("/checkout", order, key("k"));
  await server.ctx.db.updateTable("requestKeys").set({ response: null }).execute();
  expect(await renter.post("/checkout", order, key("k"))).toEqual(first);
});

test("a debit that comes back stops new checkouts, and the owner is still paid", async () => {
  const { owner, renter, listing } = await rental({ stage: "returned", token: "bank_returned" });
  await goTo(20);
  expect((await renter.try.post("/checkout", await orderFor(renter, [item(listing, 25, 26)]))).body.code).toBe("debt");
  expect((await money(owner)).paidOut).toBe(12_000);
});
