import { beforeAll, expect, test } from "vitest";

import { HOURLY_AND_WEEKLY, sceneForSuite } from "../bookings/scene.ts";
import { bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";

const { server, rental, day, item, goTo, money, payouts } = sceneForSuite();
let admin;

const setRates = (percent: number) =>
  admin.put("/admin/tax-rates", {
    rates: [
      { place: "TX", percent },
      { place: "IL", percent: 10 },
    ],
  });
const taxed = (stage: "approved" | "returned") => rental({ stage, listing: HOURLY_AND_WEEKLY });
const ledgerOf = async ({ id }) => (await admin.get(`/admin/ledger/${id}`)).totals;

beforeAll(async () => {
  admin = await server.user({ admin: true });
  await setRates(8.25);
});

test("at 8.25%, three days cost $151.50, and the owner's share is unchanged", async () => {
  const { booking, renter, owner, path } = await taxed("returned");
  expect(booking).toMatchObject({ tax: 990, total: 15_150 });
  expect((await renter.get(`${path}/receipt`)).items.at(-1)).toMatchObject({ label: "Sales tax (8.25%)", amount: 990 });
  await goTo(3);
  expect(await payouts(owner)).toMatchObject([{ amount: 12_000 }]);
  expect(await ledgerOf(booking)).toMatchObject({ charged: 15_150, fees: 2160, tax: 990, unearned: 0 });
  expect(await admin.get("/admin/tax-report")).toMatchObject({
    month: "2027-05",
    tax: 990,
    places: [{ place: "TX", percent: 8.25, taxable: 12_000, tax: 990 }],
  });
  expect(await admin.get("/admin/tax-report.csv")).toContain('"2027-05","TX",8.25,120,9.9');
  expect((await admin.get("/admin/tax-report?month=2027-04")).places).toEqual([]);
});

test("cancelled late, $64.95 comes back, and cancelled in time, everything", async () => {
  const [late, early] = [await taxed("approved"), await taxed("approved")];
  await early.renter.post(`${early.path}/cancel`, { expectedRefund: 15_150 });
  await goTo(4);
  await late.renter.post(`${late.path}/cancel`, { expectedRefund: 6495 });
  expect(await money(late.renter)).toMatchObject({ captured: 15_150, refunded: 6495 });
  expect((await late.renter.get(`${late.path}/receipt`)).items.slice(-2)).toMatchObject([
    { label: "Refunded", amount: -6000 },
    { label: "Sales tax refunded", amount: -495 },
  ]);
  expect(await ledgerOf(late.booking)).toMatchObject({ ownerShare: 6000, fees: 2160, tax: 495 });
  expect(await ledgerOf(early.booking)).toMatchObject({ refunded: 15_150, tax: 0 });
});

test("a booking keeps its rate, for an extension and for the owner's refund", async () => {
  const { booking, renter, owner, path } = await taxed("approved");
  await setRates(20);
  const extension = await renter.post(`${path}/extensions`, { newEnd: day(8) });
  expect(extension.amount).toBe(3540 + 248);
  await owner.post(`/extensions/${extension.id}/approve`);
  await owner.post(`${path}/discounts`, { amount: 3000, reason: "Rain.", expectedRefund: 3540 + 248 });
  expect(await ledgerOf(booking)).toMatchObject({ tax: 990 });
  await setRates(8.25);
});

test("a dropped item takes back the tax at its own place's rate", async () => {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const listings = [await createListing(owner), await createListing(owner, { pickupLat: 41.88, pickupLng: -87.62 })];
  const { bookings } = await renter.post(
    "/checkout",
    await orderFor(
      renter,
      listings.map((listing) => item(listing)),
    ),
  );
  const { id, lines } = await bringTo("approved", owner, bookings[0]);
  await owner.post(`/bookings/${id}/drop-line`, { lineId: lines[1].id, expectedRefund: 14_160 + 1200 });
  expect(await ledgerOf({ id })).toMatchObject({ tax: 990 });
});

test("a refund by support takes its share of the tax with it, and a later cancellation the rest", async () => {
  const { booking, renter, path } = await taxed("approved");
  await admin.post(`/admin${path}/refund`, { amount: 7575, reason: "Goodwill." });
  expect(await ledgerOf(booking)).toMatchObject({ tax: 495, platformAdded: 7575 - 495 });
  await renter.post(`${path}/cancel`, { expectedRefund: 7575 });
  expect(await ledgerOf(booking)).toMatchObject({ tax: 0, platformAdded: 0, refunded: 15_150, unearned: 0 });
});

test.each([
  ["handover", { tax: 743, ownerShare: 9000, fees: 0 }],
  ["cancel", { tax: 0, refunded: 9743 }],
])("a sale is taxed on its price, through its %s", async (action, totals) => {
  const [owner, buyer] = [await server.user({ owner: true }), await server.user()];
  const path = `/listings/${(await createListing(owner, { forSale: true, salePrice: 9000 })).id}`;
  expect(await buyer.get(`${path}/sale-price`)).toEqual({ price: 9000, tax: 743, total: 9743 });
  const paymentMethodId = await addMethod(buyer);
  expect((await buyer.try.post(`${path}/buy`, { paymentMethodId, expectedTotal: 9000 })).status).toBe(409);
  const sale = await buyer.post(`${path}/buy`, { paymentMethodId, expectedTotal: 9743 });
  await owner.post(`/sales/${sale.id}/${action}`);
  await goTo(3);
  expect(await ledgerOf(sale)).toMatchObject({ charged: 9743, ...totals });
});
