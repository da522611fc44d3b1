import { beforeAll, beforeEach, expect, test } from "vitest";

import { createListing } from "../support/listings.ts";
import { fillCart } from "../support/projects.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const CHICAGO = { pickupLat: 41.8858, pickupLng: -87.6181 };
let admin, owner, renter;

const setRates = (rates: Record<string, number>) =>
  admin.put("/admin/tax-rates", { rates: Object.entries(rates).map(([place, percent]) => ({ place, percent })) });
const priceOf = (listing) => renter.get(`/listings/${listing.id}/price?start=2027-06-03&end=2027-06-05`);

beforeAll(async () => {
  [admin, owner, renter] = [
    await server.user({ admin: true }),
    await server.user({ owner: true }),
    await server.user(),
  ];
});
beforeEach(() => setRates({}));

test("there is no tax until a rate is entered, and a ZIP code's rate wins over its state's", async () => {
  const listing = await createListing(owner, { ...CHICAGO, pickupZip: "60601" });
  expect(await priceOf(listing)).toMatchObject({ tax: 0, total: 14_160 });
  await setRates({ IL: 8.25, TX: 1 });
  expect(await priceOf(listing)).toMatchObject({ tax: 990, total: 15_150 });
  await setRates({ IL: 8.25, "60601": 10.125 });
  expect(await priceOf(listing)).toMatchObject({ tax: 1215 });
  await setRates({ IL: 8.25, "60601": 0 });
  expect(await priceOf(listing)).toMatchObject({ tax: 0 });
});

test.each([
  ["its point alone", {}, 10],
  ["the ZIP code that ends its address", { pickupAddress: "1 Sample Street, Chicago, IL 60614-1234" }, 5],
  ["its point, where its ZIP code is far away", { pickupZip: "78704" }, 10],
])("a listing is placed by %s", async (_, fields, percent) => {
  await setRates({ "60601": 10, "60614": 5, TX: 1 });
  expect((await priceOf(await createListing(owner, { ...CHICAGO, ...fields }))).taxPercent).toBe(percent);
});

test("a cart taxes each item at its own place's rate", async () => {
  await setRates({ IL: 10, TX: 8.25 });
  const listings = [await createListing(owner, CHICAGO), await createListing(owner)];
  const cart = await fillCart(
    renter,
    listings.map(({ id }) => ({ listingId: id })),
  );
  expect(cart).toMatchObject({ tax: 2190, total: 30_510, bills: [{ tax: 2190 }] });
  expect((await renter.get("/projects")).items[0].total).toBe(30_510);
});

test("places are read as people type them, and bad rates are refused at their field", async () => {
  await setRates({ " il ": 6.25, "60601-1234": 10.25 });
  await admin.patch("/admin/tax-rates", { place: "tx", percent: 8.25 });
  const first = await admin.get("/admin/tax-rates?limit=2");
  expect(first.items.map(({ name }) => name)).toEqual(["Illinois", "Texas"]);
  expect((await admin.get(`/admin/tax-rates?cursor=${first.nextCursor}`)).items).toMatchObject([{ place: "60601" }]);

  for (const [rate, path] of [
    [{ place: "ZZ", percent: 1 }, "rates.1.place"],
    [{ place: "wi", percent: 1 }, "rates.0.place"],
    [{ place: "IN", percent: 8.2501 }, "rates.1.percent"],
    [{ place: "IN", percent: 825 }, "rates.1.percent"],
  ]) {
    const { status, body } = await admin.try.put("/admin/tax-rates", { rates: [{ place: "WI", percent: 5 }, rate] });
    expect([status, body.errors[0].path]).toEqual([422, path]);
  }
  await admin.delete("/admin/tax-rates/TX");
  expect((await admin.get("/admin/tax-rates")).items.map(({ place }) => place)).toEqual(["IL", "60601"]);
});
