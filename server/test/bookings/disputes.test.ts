import { beforeAll, describe, expect, test } from "vitest";

import { book } from "../support/bookings.ts";
import { key, sceneForSuite } from "./scene.ts";

const { server, goTo, rental, item, money, payouts, flags } = sceneForSuite();
const reason = "Both sides were heard.";
let admin;
beforeAll(async () => void (admin = await server.user({ admin: true })));

const audited = (bookingId: string) =>
  server.ctx.db.selectFrom("adminActions").select("reason").where("bookingId", "=", bookingId).execute();

describe("a booking that is never handed over", () => {
  test.each([
    ["lateCancellation", "cancelled", 6000, [6000]],
    ["ownerCancellation", "cancelled", 14_160, []],
    ["refund", "completed", 2500, [12_000]],
    ["nothing", "completed", 0, [12_000]],
  ])("is flagged at its end, and settled as %s ends %s", async (outcome, status, refunded, paid) => {
    const { owner, renter, booking, path } = await rental({ stage: "approved", listing: { deposit: 5000 } });
    await goTo(12);
    expect(await owner.get(path)).toMatchObject({
      status: "approved",
      disputed: true,
      actions: ["change", "discount", "cancel"],
    });
    expect((await renter.try.post(`${path}/cancel`)).status).toBe(409);
    expect((await admin.get(`/admin${path}`)).settlementRefunds).toEqual({
      lateCancellation: 6000,
      ownerCancellation: 14_160,
    });

    await admin.post(`/admin${path}/settle`, { outcome, amount: 2500, reason });
    expect((await admin.try.post(`/admin${path}/settle`, { outcome, amount: 2500, reason })).status).toBe(409);
    await goTo(14);
    expect((await owner.get(path)).status).toBe(status);
    expect(await money(renter)).toMatchObject({ held: 0, refunded });
    expect((await payouts(owner)).map(({ amount }) => amount)).toEqual(paid);
    expect(await flags(booking.id)).toEqual([{ kind: "dispute", status: "closed" }]);
    expect(await audited(booking.id)).toContainEqual({ reason });
  });
});

test("a reported problem holds the payout until it is settled", async () => {
  const { owner, renter, path } = await rental({ stage: "returned" });
  await renter.post(`${path}/problem`, { description: "A wheel came off." });
  await goTo(5);
  expect([(await owner.get(path)).status, await payouts(owner)]).toEqual(["returned", []]);
  expect((await renter.try.post(`/admin${path}/settle`, { outcome: "nothing", reason })).status).toBe(403);

  expect((await admin.post(`/admin${path}/settle`, { outcome: "nothing", reason })).booking.status).toBe("completed");
  expect(await payouts(owner)).toMatchObject([{ amount: 12_000 }]);
  expect((await renter.try.post(`${path}/problem`, { description: "Too late." })).status).toBe(409);
});

test("an owner's report does not take away the renter's free cancellation", async () => {
  const { owner, renter, booking, path } = await rental({ stage: "approved" });
  await owner.post(`${path}/problem`, { description: "No answer." });
  await renter.post(`${path}/cancel`, { expectedRefund: 14_160 });
  expect(await flags(booking.id)).toEqual([{ kind: "dispute", status: "closed" }]);
});

describe("a refund from support", () => {
  test("is the platform's cost, is made once, and stops at what is left", async () => {
    const { owner, renter, path } = await rental({ stage: "returned" });
    await admin.post(`/admin${path}/refund`, { amount: 10_000, reason }, key("k"));
    await server.ctx.db.updateTable("requestKeys").set({ response: null }).execute();
    await goTo(2);
    expect((await admin.post(`/admin${path}/refund`, { amount: 10_000, reason }, key("k"))).refundable).toBe(4160);
    expect((await admin.try.post(`/admin${path}/refund`, { amount: 4161, reason })).status).toBe(422);
    expect((await admin.try.post(`/admin${path}/refund`, { amount: 100 })).status).toBe(422);

    expect((await money(renter)).refunded).toBe(10_000);
    expect(await payouts(owner)).toMatchObject([{ amount: 12_000 }]);
    expect((await renter.get(`${path}/receipt`)).total).toBe(4160);
  });

  test("is not refunded again by a cancellation", async () => {
    const { renter, path } = await rental({ stage: "approved" });
    await admin.post(`/admin${path}/refund`, { amount: 10_000, reason });
    expect((await renter.get(path)).cancellation.refund).toBe(4160);
    await renter.post(`${path}/cancel`, { expectedRefund: 4160 });
    expect((await money(renter)).refunded).toBe(14_160);
  });
});

test("a suspension ends the user's requests and sends their bookings to support", async () => {
  const { owner, renter, listing, booking } = await rental({ stage: "approved" });
  const request = await book(renter, item(listing, 10, 11));
  await admin.post(`/admin/users/${renter.id}/suspend`, { reason });
  await server.sweep();
  expect((await owner.get(`/bookings/${request.id}`)).status).toBe("declined");
  expect((await money(renter)).held).toBe(0);
  expect(await flags(booking.id)).toEqual([{ kind: "dispute", status: "open" }]);
  expect((await admin.get(`/admin/users/${renter.id}/bookings`)).items).toHaveLength(2);
});
