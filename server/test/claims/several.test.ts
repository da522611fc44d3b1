import { beforeAll, describe, expect, test } from "vitest";

import { key, sceneForSuite } from "../bookings/scene.ts";
import { bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";

const { server, goTo, rental, item, money, payouts } = sceneForSuite();
const description = "The ramp is bent.";
let admin;
beforeAll(async () => void (admin = await server.user({ admin: true })));

const amountsPaidTo = async (owner) => (await payouts(owner)).map(({ amount }) => amount).sort((a, b) => a - b);

/** Two items with a $200 deposit each, both out for day 0. The rental costs $94.40. */
async function twoOut() {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const items = [];
  for (const title of ["Trailer", "Saw"])
    items.push(item(await createListing(owner, { title, deposit: 20_000 }), 0, 0));
  const { bookings } = await renter.post("/checkout", await orderFor(renter, items));
  const { id, lines } = await bringTo("active", owner, bookings[0]);
  const [trailer, saw] = ["Trailer", "Saw"].map((name) => ({
    lineIds: [lines.find(({ title }) => title === name).id],
  }));
  return { owner, renter, path: `/bookings/${id}`, trailer, saw };
}

describe("each item has its own claim", () => {
  test("a second lost item keeps its amount and photos, and the first's decision leaves it a deposit", async () => {
    const { owner, renter, path, trailer, saw } = await twoOut();
    await goTo(4);
    const first = await owner.post(`${path}/lost`, { ...trailer, description, amount: 15_000 });
    await admin.post(`/admin/claims/${first.id}/approve`);
    expect(await owner.get(path)).toMatchObject({ status: "active", depositState: "held", depositTaken: 15_000 });
    expect(await money(renter)).toMatchObject({ captured: 9440 + 15_000, held: 25_000 });

    const photos = [await uploadPhoto(owner)];
    const second = await owner.post(`${path}/lost`, { ...saw, description, photos, amount: 90_000 });
    expect(second).toMatchObject({ title: "Saw", amount: 90_000, photos, status: "filed" });
    const { decision } = await admin.post(`/admin/claims/${second.id}/approve`);
    expect(decision).toMatchObject({ fromDeposit: 25_000, fromPlan: 65_000 });

    await goTo(10);
    const booking = await owner.get(path);
    expect(booking).toMatchObject({ status: "completed", claims: [{ status: "paid" }, { status: "paid" }] });
    expect(await amountsPaidTo(owner)).toEqual([8000, 15_000, 90_000]);
    expect(await money(renter)).toMatchObject({ captured: 9440 + 40_000, held: 0 });
    expect((await owner.get(`${path}/receipt`)).total).toBe(113_000);
    expect((await renter.get(`${path}/claim?claimId=${first.id}`)).amount).toBe(15_000);
  });

  test("an item is claimed for once, while another is out or until 48 hours after the last return", async () => {
    const { owner, renter, path, trailer, saw } = await twoOut();
    const claim = (item, amount = 5000) => owner.try.post(`${path}/claims`, { ...item, description, amount });
    expect((await claim(trailer)).status).toBe(409);
    await owner.post(`${path}/return`, trailer);
    await goTo(3);
    expect((await claim(saw)).status).toBe(422);
    await admin.post(`/admin/claims/${(await claim(trailer)).body.id}/approve`);
    await owner.post(`${path}/return`, saw);
    await goTo(5, "09:59");
    expect([(await claim(trailer)).status, (await money(renter)).held]).toEqual([422, 35_000]);
    await goTo(5);
    expect([(await claim(saw)).status, (await money(renter)).held]).toEqual([409, 0]);
  });

  test("the $10,000 cap is on their sum, and a loss past it can still be reported", async () => {
    const { owner, path, trailer, saw } = await twoOut();
    await goTo(4);
    const first = await owner.post(`${path}/lost`, { ...trailer, description, amount: 700_000 });
    const { status, body } = await owner.try.post(`${path}/lost`, { ...saw, description, amount: 300_001 });
    expect([status, body.errors]).toEqual([422, [{ path: "amount", message: expect.stringContaining("$3,000.00") }]]);
    expect((await owner.try.post(`${path}/lost`, { ...saw, description })).status).toBe(422);

    await owner.put(`/claims/${first.id}`, { description, amount: 1_000_000 });
    await owner.post(`${path}/lost`, { ...saw, description: "Gone too." });
    expect(await owner.get(path)).toMatchObject({ status: "returned", coverLeft: 0, claims: [{ id: first.id }] });
  });
});

async function claimed(amount: number, options = {}) {
  const deal = await rental({ stage: "returned", listing: { deposit: 20_000 }, ...options });
  const { id } = await deal.owner.post(`${deal.path}/claims`, { description, amount });
  return { ...deal, claim: `/claims/${id}` };
}

test("a claim raised from $100 to $450 needs a new answer, and support sees both versions", async () => {
  const { owner, renter, claim } = await claimed(10_000);
  await renter.put(`${claim}/answer`, { answer: "I agree" });
  expect((await owner.put(claim, { description, amount: 10_000 })).answer).toBe("I agree");
  await owner.put(claim, { description, amount: 45_000 });
  expect(await admin.get(`/admin${claim}`)).toMatchObject({
    ...{ amount: 45_000, answer: null, status: "filed" },
    earlier: [{ amount: 10_000, answer: "I agree" }],
  });
  expect((await renter.try.put(`${claim}/answer`, { answer: "I agree", expectedAmount: 10_000 })).status).toBe(409);
  expect((await renter.try.post(`${claim}/accept`, { expectedAmount: 10_000 })).status).toBe(409);
});

describe("the renter accepts a claim", () => {
  test("of $450, from the $200 deposit first, once, with nothing from the plan", async () => {
    const { owner, renter, path, claim } = await claimed(45_000);
    expect((await owner.try.post(`${claim}/accept`)).status).toBe(403);
    const accepted = await renter.post(`${claim}/accept`, {}, key("accept"));
    expect(accepted.decision).toMatchObject({ by: "renter", fromDeposit: 20_000, charged: 25_000, fromPlan: 0 });
    await renter.post(`${claim}/accept`, {}, key("accept"));
    expect((await renter.try.post(`${claim}/accept`)).status).toBe(409);
    expect((await admin.try.post(`/admin${claim}/approve`)).status).toBe(409);

    await goTo(2);
    expect(await money(renter)).toMatchObject({ captured: 14_160 + 45_000, held: 0 });
    expect(await amountsPaidTo(owner)).toEqual([12_000, 45_000]);
    const [paid, earned] = [await renter.get(`${path}/receipt`), await owner.get(`${path}/receipt`)];
    expect(paid.items.slice(-2).map(({ amount }) => amount)).toEqual([20_000, 25_000]);
    expect([paid.total, earned.total]).toEqual([14_160 + 45_000, 12_000 + 45_000]);
    expect(earned.items.at(-1)).toMatchObject({ label: "Claim accepted by the renter", amount: 45_000 });
    expect(paid.movements.filter(({ label }) => label === "Claim charge")).toHaveLength(2);
  });

  test("of $50, which the deposit covers, and gets the rest back", async () => {
    const { renter, claim } = await claimed(5000);
    await renter.post(`${claim}/accept`);
    expect(await money(renter)).toMatchObject({ captured: 14_160 + 5000, held: 0 });
  });

  test("and a refused charge changes nothing", async () => {
    const { renter, claim, path } = await claimed(45_000);
    const paymentMethodId = await addMethod(renter, "card_declined");
    expect((await renter.try.post(`${claim}/accept`, { paymentMethodId })).status).toBe(402);
    expect((await renter.get(path)).claim.status).toBe("filed");
    expect(await money(renter)).toMatchObject({ captured: 14_160, held: 20_000 });
    expect((await renter.post(`${claim}/accept`)).status).toBe("approved");
  });

  test("and a lost answer is finished once, with the claim locked meanwhile", async () => {
    const { owner, renter, claim } = await claimed(45_000, { listing: {} });
    const paymentMethodId = await addMethod(renter, "card_timeout");
    expect((await renter.try.post(`${claim}/accept`, { paymentMethodId })).status).toBe(504);
    expect((await admin.try.post(`/admin${claim}/deny`, { reason: "No." })).status).toBe(409);
    await goTo(0, "11:00");
    expect([(await money(renter)).captured, await amountsPaidTo(owner)]).toEqual([14_160 + 45_000, [45_000]]);
  });

  test("and owes the deposit's part if that card then refuses it", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const order = await orderFor(renter, [item(await createListing(owner, { deposit: 20_000 }))]);
    const depositMethodId = await addMethod(renter, "card_capture_fails");
    const { id } = await bringTo(
      "returned",
      owner,
      (await renter.post("/checkout", { ...order, depositMethodId })).bookings[0],
    );
    const claim = await owner.post(`/bookings/${id}/claims`, { description, amount: 45_000 });
    expect((await renter.post(`/claims/${claim.id}/accept`)).decision).toMatchObject({ fromPlan: 0, charged: 45_000 });
    expect((await renter.get("/debts")).items).toMatchObject([{ outstanding: 20_000 }]);
    expect(await money(renter)).toMatchObject({ captured: 14_160 + 25_000, held: 0 });
  });
});
