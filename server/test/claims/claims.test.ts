import { beforeAll, expect, test } from "vitest";

import { key, sceneForSuite } from "../bookings/scene.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";

const { server, goTo, outrunSweep, rental, item, money, payouts, notices } = sceneForSuite();
const listing = { deposit: 20_000 };
const damage = { description: "The ramp is bent.", photos: [], amount: 50_000 };
const reason = "The photos show it.";
let admin;
beforeAll(async () => void (admin = await server.user({ admin: true })));

const amountsPaidTo = async (owner) => (await payouts(owner)).map(({ amount }) => amount).sort((a, b) => a - b);

test("acceptance 8: a claim of $12,000 is refused, and one of $10,000 is not", async () => {
  const { owner, path } = await rental({ stage: "returned" });
  const { status, body } = await owner.try.post(`${path}/claims`, { ...damage, amount: 1_200_000 });
  expect([status, body.errors]).toEqual([422, [{ path: "amount", message: "A claim can be at most $10,000." }]]);
  expect((await owner.post(`${path}/claims`, { ...damage, amount: 1_000_000 })).status).toBe("filed");
});

test("only the owner can claim, once, and within 48 hours of the return", async () => {
  const [first, second] = [await rental({ stage: "returned" }), await rental({ stage: "returned" })];
  expect((await first.renter.try.post(`${first.path}/claims`, damage)).status).toBe(403);
  await goTo(2, "09:59");
  await first.owner.post(`${first.path}/claims`, damage);
  expect((await first.owner.try.post(`${first.path}/claims`, damage)).status).toBe(409);
  expect((await (await server.user()).try.get(`${first.path}/claim`)).status).toBe(404);
  outrunSweep(2, "10:00");
  expect((await second.owner.try.post(`${second.path}/claims`, damage)).status).toBe(409);
});

test("$500 against a $200 deposit captures $200 and takes $300 from the plan, after holding everything up", async () => {
  const { owner, renter, path } = await rental({ stage: "returned", listing });
  const { id } = await owner.post(`${path}/claims`, damage);
  await goTo(10);
  expect([(await owner.get(path)).status, await payouts(owner), (await money(renter)).held]).toEqual([
    "returned",
    [],
    20_000,
  ]);

  const approved = await admin.post(`/admin/claims/${id}/approve`, { amount: 50_000, reason }, key("k"));
  expect(approved).toMatchObject({ status: "approved", decision: { fromDeposit: 20_000, fromPlan: 30_000 } });
  expect((await admin.try.post(`/admin/claims/${id}/approve`, { amount: 50_000, reason })).status).toBe(409);
  expect(await owner.get(path)).toMatchObject({ status: "completed", depositState: "captured" });
  expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 + 20_000 });
  expect(await amountsPaidTo(owner)).toEqual([12_000, 50_000]);
  expect((await renter.get(`${path}/receipt`)).total).toBe(34_160);
  expect((await owner.get(`${path}/receipt`)).total).toBe(62_000);

  await goTo(13);
  expect((await owner.get(`${path}/claim`)).status).toBe("paid");
});

test("a smaller amount captures part of the deposit and frees the rest", async () => {
  const { owner, renter, path } = await rental({ stage: "returned", listing });
  const { id } = await owner.post(`${path}/claims`, damage);
  expect((await admin.try.post(`/admin/claims/${id}/approve`, { amount: 50_001, reason })).status).toBe(422);
  await admin.post(`/admin/claims/${id}/approve`, { amount: 7500, reason });
  expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 + 7500 });
  await goTo(2);
  expect(await amountsPaidTo(owner)).toEqual([7500, 12_000]);
});

test.each([
  ["card_capture_fails", 0],
  ["card_timeout", 20_000],
])("with the deposit on %s, it pays %i and the owner still gets all of it", async (token, fromDeposit) => {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const order = await orderFor(renter, [item(await createListing(owner, listing), 1, 1)]);
  const [booking] = (await renter.post("/checkout", { ...order, depositMethodId: await addMethod(renter, token) }))
    .bookings;
  await bringTo("returned", owner, booking);
  const { id } = await owner.post(`/bookings/${booking.id}/claims`, damage);
  await admin.post(`/admin/claims/${id}/approve`, { reason });
  await goTo(2);
  expect((await admin.get(`/admin/claims/${id}`)).decision).toMatchObject({
    fromDeposit,
    fromPlan: 50_000 - fromDeposit,
  });
  expect(await money(renter)).toMatchObject({ held: 0, captured: 4720 + fromDeposit });
  expect(await amountsPaidTo(owner)).toEqual([4000, 50_000]);
});

test("it can be edited and answered until support, who sees every photo, denies it", async () => {
  const { owner, renter, path } = await rental({ stage: "approved", listing });
  const [before, after, evidence] = [await uploadPhoto(owner), await uploadPhoto(owner), await uploadPhoto(owner)];
  await owner.post(`${path}/handover`, { photos: [before] });
  await owner.post(`${path}/return`, { photos: [after] });
  const { id } = await owner.post(`${path}/claims`, { ...damage, photos: [evidence] });
  expect((await notices(renter))[0]).toBe("Claim filed");

  expect((await renter.try.put(`/claims/${id}`, damage)).status).toBe(403);
  await owner.put(`/claims/${id}`, { ...damage, photos: [evidence], amount: 9000 });
  await renter.put(`/claims/${id}/answer`, { answer: "It was bent already." });
  expect((await admin.get("/admin/claims")).items.at(-1)).toMatchObject({ id, amount: 9000, status: "reviewing" });
  expect(await admin.get(`/admin/claims/${id}`)).toMatchObject({
    handoverPhotos: [before],
    returnPhotos: [after],
    depositHeld: 20_000,
  });
  for (const url of [before, after, evidence]) expect((await admin.try.get(url)).status).toBe(200);

  await admin.post(`/admin/claims/${id}/deny`, { reason });
  expect((await owner.try.put(`/claims/${id}`, damage)).status).toBe(409);
  expect((await admin.get("/admin/claims?decided=true")).items[0]).toMatchObject({ id, status: "denied" });
  await goTo(2);
  expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 });
  expect(await amountsPaidTo(owner)).toEqual([12_000]);
});

test("after 72 hours overdue, a lost item counts as returned, turns its listing off and opens a claim", async () => {
  const { owner, path, ...made } = await rental({ stage: "active", listing });
  await goTo(10, "17:59");
  expect((await owner.try.post(`${path}/lost`, damage)).status).toBe(409);
  await goTo(10, "18:00");
  expect((await owner.post(`${path}/lost`, damage)).status).toBe("filed");
  expect(await owner.get(path)).toMatchObject({ status: "returned", overdue: false, lines: [{ status: "lost" }] });
  expect((await owner.get(`/listings/${made.listing.id}`)).active).toBe(false);
});

test("the next renter of a lost item can cancel for nothing, however near the pickup", async () => {
  const { owner, path, ...made } = await rental({ stage: "active" });
  const next = await server.user();
  const { id } = await bringTo("approved", owner, await book(next, item(made.listing, 12, 12)));
  await goTo(11);
  await owner.post(`${path}/lost`, damage);
  expect((await next.get(`/bookings/${id}`)).cancellation).toMatchObject({ refund: 4720, late: false });
});

test("support staff can't decide their own claim", async () => {
  const staff = await server.user({ owner: true, admin: true });
  const booking = await bringTo("returned", staff, await book(await server.user(), item(await createListing(staff))));
  const { id } = await staff.post(`/bookings/${booking.id}/claims`, damage);
  expect((await staff.try.post(`/admin/claims/${id}/approve`, { reason })).status).toBe(403);
});
