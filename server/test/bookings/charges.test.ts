import { beforeAll, expect, test } from "vitest";

import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { key, sceneForSuite } from "./scene.ts";

const { server, rental, goTo, money, payouts, flags } = sceneForSuite();
const DIESEL = { amount: 4000, note: "Diesel, 10 gallons." };
let admin;

beforeAll(async () => {
  admin = await server.user({ admin: true });
});

async function charged() {
  const made = await rental({ stage: "returned" });
  const { id } = await made.owner.post(`${made.path}/charges`, DIESEL);
  const earnings = async () => (await payouts(made.owner)).map(({ reason, amount }) => [reason, amount]).reverse();
  return { ...made, charge: `/charges/${id}`, earnings };
}

test("an accepted charge is paid once, with no fees, as a payout of its own, and is on both receipts", async () => {
  const { owner, renter, path, charge, earnings } = await charged();
  await renter.post(`${charge}/accept`, {}, key("once"));
  expect(await renter.post(`${charge}/accept`, {}, key("once"))).toMatchObject({ status: "paid" });
  expect((await renter.try.post(`${charge}/accept`)).status).toBe(409);
  expect(await money(renter)).toMatchObject({ captured: 18_160 });
  await goTo(3);
  expect(await earnings()).toEqual([
    ["extra", 4000],
    ["rental", 12_000],
  ]);
  for (const [user, total] of [
    [renter, 18_160],
    [owner, 16_000],
  ] as const) {
    const receipt = await user.get(`${path}/receipt`);
    expect(receipt.total).toBe(total);
    expect(receipt.items.at(-1)).toMatchObject({ label: "Extra charge: Diesel, 10 gallons.", amount: 4000 });
    expect(receipt.movements).toContainEqual(expect.objectContaining({ label: "Extra charge", amount: 4000 }));
  }
});

test.each([4000, 1500, 0])("a dispute holds nothing up, and support allows %i cents", async (amount) => {
  const { renter, path, booking, charge, earnings } = await charged();
  const decide = (amount: number) => admin.try.post(`/admin${charge}/decide`, { amount, reason: "By the photos." });
  expect((await decide(amount)).status).toBe(409);
  await renter.post(`${charge}/dispute`, { note: "I filled it." });
  await goTo(3);
  expect((await renter.get(path)).status).toBe("completed");
  expect(await earnings()).toEqual([["rental", 12_000]]);
  expect(await flags(booking.id)).toEqual([{ kind: "charge", status: "open" }]);
  expect((await renter.try.delete("/me")).status).toBe(409);

  expect((await decide(4001)).status).toBe(422);
  expect((await decide(amount)).body).toMatchObject({ amount, status: amount ? "paid" : "denied" });
  expect(await money(renter)).toMatchObject({ captured: 14_160 + amount });
  expect((await earnings()).slice(1)).toEqual(amount ? [["extra", amount]] : []);
  expect(await flags(booking.id)).toEqual([{ kind: "charge", status: "closed" }]);
});

test("48 hours of silence sends it to support, and the owner can still withdraw it", async () => {
  const { owner, renter, booking, charge } = await charged();
  await goTo(2, "09:59");
  expect(await flags(booking.id)).toEqual([]);
  await goTo(2);
  expect(await flags(booking.id)).toEqual([{ kind: "charge", status: "open" }]);
  await owner.post(`${charge}/withdraw`);
  expect(await flags(booking.id)).toEqual([{ kind: "charge", status: "closed" }]);
  expect(await money(renter)).toMatchObject({ captured: 14_160 });
});

test("a refused charge is a debt, and reaches the owner only once that is paid", async () => {
  const { renter, path, methodId, charge, earnings } = await charged();
  const paymentMethodId = await addMethod(renter, "card_declined");
  expect(await renter.post(`${charge}/accept`, { paymentMethodId })).toMatchObject({ status: "owed" });
  await goTo(3);
  expect(await earnings()).toEqual([["rental", 12_000]]);
  expect((await renter.get(`${path}/receipt`)).total).toBe(14_160);

  const [debt] = (await renter.get("/debts")).items;
  await renter.post(`/debts/${debt.id}/pay`, { paymentMethodId: methodId, expectedTotal: 4000 });
  await server.skip({ minutes: 1 });
  expect(await earnings()).toEqual([
    ["rental", 12_000],
    ["extra", 4000],
  ]);
  expect((await renter.get(`${path}/receipt`)).total).toBe(18_160);
});

test("its bank debit doesn't delay the rental's payout, and no refund of the rental draws on it", async () => {
  const { owner, renter, path, charge } = await charged();
  await goTo(1);
  await renter.post(`${charge}/accept`, { paymentMethodId: await addMethod(renter, "bank_ok") });
  await goTo(2, "10:05");
  expect(await payouts(owner)).toMatchObject([
    { reason: "rental", note: null, expectedAt: expect.any(String) },
    { reason: "extra", note: "Waiting for the bank payment to clear." },
  ]);
  expect((await admin.try.post(`/admin${path}/refund`, { amount: 14_161, reason: "Too much." })).status).toBe(422);
});

test("the owner sends them from handover until 48 hours after the return, up to $1,000 in all", async () => {
  const { owner, renter, path } = await rental({ stage: "approved" });
  const send = async (amount: number, user = owner, photos = []) =>
    (await user.try.post(`${path}/charges`, { ...DIESEL, amount, photos })).status;
  expect(await send(100)).toBe(409);
  await owner.post(`${path}/handover`);
  const photo = await uploadPhoto(owner);
  expect([
    await send(100, renter),
    await send(100_001),
    await send(60_000, owner, [photo]),
    await send(40_001),
  ]).toEqual([403, 422, 200, 422]);
  expect((await renter.try.get(photo)).status).toBe(200);
  await owner.post(`${path}/return`);
  await goTo(2, "09:59");
  expect(await send(100)).toBe(200);
  await goTo(2);
  expect(await send(100)).toBe(409);
});
