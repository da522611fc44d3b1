import { expect, test } from "vitest";

import { key, sceneForSuite } from "./scene.ts";

const { rental, goTo, money, payouts, notices } = sceneForSuite();
const reason = "The ramp stuck.";

test("$20 off gives the renter $23.60 back, once, and the owner is paid $100", async () => {
  const { owner, renter, path } = await rental({ stage: "returned" });
  expect(await owner.get(`${path}/discount-price?amount=2000`)).toMatchObject({ refund: 2360, ownerShare: 10_000 });
  await owner.post(`${path}/discounts`, { amount: 2000, reason }, key("once"));
  const booking = await owner.post(`${path}/discounts`, { amount: 2000, reason }, key("once"));
  expect(booking).toMatchObject({ discount: 2000, subtotal: 10_000, total: 11_800 });
  expect(await money(renter)).toMatchObject({ captured: 14_160, refunded: 2360 });
  expect(await notices(renter)).toContain("Refund from the owner");

  await goTo(3);
  expect(await payouts(owner)).toMatchObject([{ amount: 10_000 }]);
  for (const [user, total] of [
    [renter, 11_800],
    [owner, 10_000],
  ] as const) {
    const receipt = await user.get(`${path}/receipt`);
    expect(receipt.total).toBe(total);
    expect(receipt.items).toContainEqual({ key: "discount", label: "Taken off by the owner", amount: -2000 });
    expect(receipt.movements).toContainEqual(expect.objectContaining({ kind: "refund", amount: 2360 }));
  }
  expect((await owner.try.post(`${path}/discounts`, { amount: 100, reason })).status).toBe(409);
});

test("it is the owner's to give, on a paid booking, up to the subtotal and at the refund shown", async () => {
  const { owner, renter, path } = await rental();
  const give = async (user, body = {}) =>
    (await user.try.post(`${path}/discounts`, { amount: 100, reason, ...body })).status;
  expect(await give(owner)).toBe(409);
  await owner.post(`${path}/approve`);
  expect(await give(renter)).toBe(403);
  expect(await give(owner, { amount: 12_001 })).toBe(422);
  expect(await give(owner, { expectedRefund: 100 })).toBe(409);
  expect(await give(owner, { amount: 12_000 })).toBe(200);
  expect(await money(renter)).toMatchObject({ refunded: 14_160 });
});

test("a late cancellation refunds half of what is left", async () => {
  const { owner, renter, path } = await rental({ stage: "approved" });
  await owner.post(`${path}/discounts`, { amount: 2000, reason });
  await goTo(4);
  await renter.post(`${path}/cancel`, { expectedRefund: 5000 });
  expect(await payouts(owner)).toMatchObject([{ amount: 5000 }]);
  expect((await renter.get(`${path}/receipt`)).total).toBe(6800);
});
