import fs from "node:fs";

import { afterAll, beforeAll, expect, test } from "vitest";

import { uploadPhoto } from "../support/media.ts";
import { launchServer } from "../support/process.ts";
import { AUSTIN, makeTempFolder } from "../support/server.ts";

// Other programs rely on these names and statuses. Each call sends only what is required, to the built command, so a
// renamed or newly required field fails here even when the app and the other tests have moved with it.
const dataDir = makeTempFolder();
const JUNE = { start: "2027-06-03", end: "2027-06-05" };
let demo: Awaited<ReturnType<typeof launchServer>>;
let admin;

const setClock = (to: string) => demo.stranger.post("/sandbox/clock", { to });
const totalsOf = (user) => demo.stranger.get(`/sandbox/provider/${user.id}`);
const expectFields = (record, names: string) =>
  expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(" ")));

async function expectRefusal(call: Promise<any>, status: number) {
  expect(await call).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.any(String), errors: expect.any(Array) },
  });
}

async function list(fields = {}) {
  const owner = await demo.user({ owner: true });
  const listing = await owner.post("/listings", {
    title: "Utility trailer",
    category: "trailers",
    condition: "good",
    photos: [await uploadPhoto(owner)],
    rateDay: 4000,
    rateWeek: 15_000,
    pickupAddress: "1 Sample Street",
    pickupLat: AUSTIN.lat,
    pickupLng: AUSTIN.lng,
    ...fields,
  });
  return { owner, listing, path: `/listings/${listing.id}` };
}

async function order(listingId: string, token = "card_ok") {
  const renter = await demo.user();
  const method = await renter.post("/payment-methods", { token });
  const { id } = await renter.post("/projects", { name: "Deck" });
  await renter.post(`/projects/${id}/items`, { listingId, ...JUNE });
  const { items, total } = await renter.get(`/projects/${id}`);
  return { renter, items, body: { projectId: id, paymentMethodId: method.id, expectedTotal: total } };
}

beforeAll(async () => {
  demo = await launchServer(["demo", "--empty", "--data", dataDir]);
  await setClock("2027-05-03T15:00:00Z");
  admin = await demo.user({ admin: true });
});
afterAll(async () => {
  await demo?.stop();
  fs.rmSync(dataDir, { recursive: true, force: true });
});

test("pages and signing in", async () => {
  for (const path of ["/health", "/docs", "/openapi.json"]) await demo.stranger.get(path);
  expect((await demo.stranger.try.get("/")).headers.get("location")).toBe("/app/");
  await expectRefusal(demo.stranger.try.get("/bookings"), 401);

  await demo.stranger.post("/auth/code", { contact: "(512) 555-0142" });
  const { token, user } = await demo.stranger.post("/auth/session", { contact: "+1 512 555 0142", code: "000000" });
  expectFields(user, "id displayName avatarUrl zip lat lng isOwner idVerified payoutAccountId rating createdAt");
  expect(await demo.clientFor(token).get("/bookings?limit=5")).toEqual({ items: [], nextCursor: null });
  await expectRefusal(demo.clientFor(token).try.get("/admin/reconciliation"), 403);
});

test("a listing, its price and the owner's tools", async () => {
  const deliveryOptions = [{ label: "Local", maxMiles: 10, fee: 2500 }];
  const { owner, listing, path } = await list({ deposit: 20_000, deliveryOptions, trackerId: "Unit-1" });
  const renter = await demo.user();
  expectFields(listing, "id ownerId description rateHour salePrice forRent forSale active views createdAt");
  expect(await owner.patch(path, listing)).toEqual(listing);
  await expectRefusal(owner.try.patch(path, { rateDay: 40.5 }), 422);
  await expectRefusal(renter.try.patch(path, { active: false }), 404);

  const filters =
    "q=trailer&category=trailers&minPrice=4000&maxPrice=4000&start=2027-06-03&end=2027-06-05&delivery=true";
  expect((await renter.get(`/listings?lat=30.38&lng=-97.76&radius=25&${filters}`)).items).toMatchObject([
    { id: listing.id },
  ]);
  expect(
    await renter.get(`${path}/price?start=2027-06-03&end=2027-06-05&deliveryLabel=Local&deliveryZip=78701`),
  ).toMatchObject({
    subtotal: 12_000,
    serviceFee: 1200,
    protectionFee: 960,
    deliveryFee: 2500,
    total: 16_660,
    deposit: 20_000,
  });

  const ping = { lat: 30.3, lng: -97.7, at: "2027-05-03T14:20:00.000Z" };
  await demo.stranger.post("/sandbox/pings", { ...ping, trackerId: "Unit-1", speedMph: 0 });
  expect((await owner.get("/tracking")).items).toMatchObject([
    { ...ping, listingId: listing.id, stale: true, outsideGeofence: false },
  ]);
  await owner.post("/pricing/suggest", { category: "trailers", title: "Trailer", lat: AUSTIN.lat, lng: AUSTIN.lng });
  await owner.put("/me/storefront", { slug: "sample-shop", bio: "Trailers" });
  expect(await demo.stranger.get("/s/sample-shop")).toContain("Utility trailer");
  const { id } = await renter.post("/conversations", { listingId: listing.id });
  expect(await renter.get(`/conversations/${id}/messages`)).toEqual({ items: [], nextCursor: null });
});

test("the calendar", async () => {
  const { owner, listing, path } = await list();
  const file =
    "BEGIN:VCALENDAR\nVERSION:2.0\nBEGIN:VEVENT\nUID:a\nDTSTART;VALUE=DATE:20270607\nEND:VEVENT\nEND:VCALENDAR";
  await owner.post(`${path}/blocks`, JUNE);
  await owner.post(`${path}/blocks/free`, { start: "2027-06-04", end: "2027-06-04" });
  await owner.post(`${path}/calendar/import`, file, { "content-type": "text/calendar" });
  await owner.patch(`${path}/rules`, { noticeHours: 2 });

  const { days, blocks } = await owner.get(`${path}/calendar?from=2027-06-03&to=2027-06-07`);
  expect(days.map(({ state }) => state)).toEqual(["blocked", "free", "blocked", "free", "blocked"]);
  expect(blocks.map(({ reason }) => reason).sort()).toEqual(["imported", "owner", "owner"]);
  const { renter, items, body } = await order(listing.id);
  expect(items).toMatchObject([{ problem: expect.stringContaining("Booked") }]);
  await expectRefusal(renter.try.post("/checkout", body), 422);
});

test("payments that are refused, changed or unanswered", async () => {
  const { owner, listing, path } = await list({ forSale: true, salePrice: 50_000 });
  const declined = await order(listing.id, "card_declined");
  await expectRefusal(declined.renter.try.post("/checkout", declined.body), 402);

  const { renter, body } = await order(listing.id, "card_timeout");
  const key = { "Idempotency-Key": "first-order" };
  await expectRefusal(renter.try.post("/checkout", { ...body, expectedTotal: 1 }), 409);
  await expectRefusal(renter.try.post("/checkout", body, key), 504);
  const { bookings } = await renter.post("/checkout", body, key);
  expect(await totalsOf(renter)).toEqual({ held: 14_160, captured: 0, refunded: 0, paidOut: 0 });
  expect(await owner.post(`/bookings/${bookings[0].id}/decline`)).toMatchObject({ status: "declined" });

  const buyer = await order(listing.id);
  const [booking] = (await buyer.renter.post("/checkout", buyer.body)).bookings;
  await owner.post(`/bookings/${booking.id}/approve`);
  await expectRefusal(buyer.renter.try.post(`/bookings/${booking.id}/cancel`, { expectedRefund: 1 }), 409);
  await buyer.renter.post(`/bookings/${booking.id}/cancel`, { expectedRefund: 14_160 });
  const sale = await buyer.renter.post(`${path}/buy`, {
    paymentMethodId: buyer.body.paymentMethodId,
    expectedTotal: 50_000,
  });
  expect(sale).toMatchObject({ listingId: listing.id, buyerId: buyer.renter.id, price: 50_000, status: "paid" });
});

test("a rental, from checkout to payout", async () => {
  const { owner, listing } = await list({ deposit: 20_000 });
  await owner.put("/me/payout-account", { token: "bank_ok" });
  const { renter, body } = await order(listing.id);
  const [booking] = (await renter.post("/checkout", body)).bookings;
  const path = `/bookings/${booking.id}`;
  expectFields(booking, "listingId renterId ownerId start end status subtotal serviceFee protectionFee deliveryFee");
  expectFields(await renter.get(path), "total paymentIntentId deliveryLabel lines timeline actions");

  await owner.post(`${path}/approve`);
  await expectRefusal(owner.try.post(`${path}/approve`), 409);
  await setClock("2027-06-03T14:00:00Z");
  await owner.post(`${path}/handover`);
  await owner.post(`/extensions/${(await renter.post(`${path}/extensions`, { newEnd: "2027-06-07" })).id}/decline`);
  const extension = await renter.post(`${path}/extensions`, { newEnd: "2027-06-06" });
  expect(extension.amount).toBe(3540);
  await owner.post(`/extensions/${extension.id}/approve`);

  await setClock("2027-06-06T22:00:00Z");
  await owner.post(`${path}/return`);
  const claim = await owner.post(`${path}/claims`, { description: "Bent ramp", photos: [], amount: 50_000 });
  expect(claim.status).toBe("filed");
  await admin.post(`/admin/claims/${claim.id}/approve`, { amount: 50_000 });
  await setClock("2027-06-08T22:00:00Z");
  expect((await owner.get("/payouts")).items[0]).toMatchObject({
    bookingId: booking.id,
    amount: 15_000,
    status: "pending",
    paidAt: null,
  });
  expect(await totalsOf(renter)).toMatchObject({ held: 0, captured: 14_160 + 3540 + 20_000 });
  expect((await admin.get("/admin/reconciliation")).differences).toEqual([]);
});
