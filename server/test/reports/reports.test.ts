import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { csvLines } from "../../src/http/csv.ts";
import { sceneForSuite } from "../bookings/scene.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";

const { server, rental, day, item, goTo } = sceneForSuite();

const readCsv = async (user, path: string) => parse(await user.get(path), { bom: true, columns: true });

test("the operator's report counts each booking once, and reads its amounts from the ledger", async () => {
  const admin = await server.user({ admin: true });
  await admin.put("/admin/tax-rates", { rates: [{ place: "TX", percent: 8.25 }] });
  const done = await rental({ stage: "approved" });
  const extension = await done.renter.post(`${done.path}/extensions`, { newEnd: day(8) });
  await done.owner.post(`/extensions/${extension.id}/approve`);
  await done.owner.post(`${done.path}/handover`);
  await done.owner.post(`${done.path}/return`);
  const cancelled = await rental({ stage: "approved" });
  await cancelled.renter.post(`${cancelled.path}/cancel`);
  await rental();
  await admin.put("/admin/tax-rates", { rates: [] });
  await rental({ stage: "approved", token: "bank_returned", start: day(20), end: day(22) });
  await goTo(12);

  const { year, total, months } = await admin.get("/admin/money-report");
  const [fourDays, threeDays] = [16_000 + 2880 + 1320, 15_150];
  expect(total).toEqual({
    ...{ bookings: 3, sales: 0, gross: fourDays + threeDays + 14_160, fees: 2880, refunds: threeDays },
    ...{ supportCosts: 0, planCosts: 0, debts: 14_160, unpaidDebts: 14_160, tax: 1320 },
  });
  expect(months.map(({ month }) => month)).toEqual(["2027-01", "2027-02", "2027-03", "2027-04", "2027-05"]);
  expect((await readCsv(admin, "/admin/money-report.csv")).at(-1)).toMatchObject({
    Month: "2027-05",
    Bookings: "3",
    "Fees (USD)": "28.8",
  });
  expect((await admin.get(`/admin/money-report?year=${year - 1}`)).total.gross).toBe(0);
  expect((await admin.get(`/admin/money-report?year=${year + 1}`)).months).toEqual([]);
});

test("an owner's year is split by item and kind, with units counted and rentals made elsewhere apart", async () => {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const deliveryOptions = [{ label: "In town", maxMiles: 10, fee: 1500 }];
  const trailer = await createListing(owner, { title: "=Trailer", quantity: 2, deliveryOptions });
  const saw = await createListing(owner, { title: "Saw", rateDay: 1000 });
  const delivery = { deliveryLabel: "In town", deliveryZip: "78704", deliveryAddress: "1 Sample Lane" };
  const order = await orderFor(renter, [{ ...item(trailer, 1, 3), ...delivery }, item(saw, 1, 2)]);
  const [booking] = (await renter.post("/checkout", order)).bookings;
  await bringTo("returned", owner, booking);
  const charge = await owner.post(`/bookings/${booking.id}/charges`, { amount: 700, note: "Diesel" });
  await renter.post(`/charges/${charge.id}/accept`);
  await owner.post(`/listings/${trailer.id}/outside-rentals`, { start: day(5), end: day(6), name: "Lee", paid: 5000 });
  await goTo(9);

  const { year, total, months, items, elsewhere } = await owner.get("/payouts/earnings");
  expect(items).toMatchObject([
    { title: "=Trailer", earned: 14_100, rent: 12_000, delivery: 1500, extras: 600, daysRented: 3, daysElsewhere: 2 },
    { title: "Saw", earned: 2100, rent: 2000, extras: 100, daysRented: 2 },
  ]);
  expect(items.map(({ daysOffered, shareInUse }) => [daysOffered, shareInUse])).toEqual([
    [20, 0.25],
    [10, 0.2],
  ]);
  expect(total).toMatchObject({ earned: 16_200, daysRented: 5, daysOffered: 30 });
  expect(months.reduce((sum, { earned }) => sum + earned, 0)).toBe(16_200);
  expect(elsewhere).toEqual({ count: 1, paid: 5000 });
  expect((await owner.get(`/payouts/earnings?year=${year - 1}`)).items).toEqual([]);
  expect((await owner.get(`/payouts/earnings?year=${year + 1}`)).total.earned).toBe(0);

  const earned = (await readCsv(owner, `/payouts/statement?year=${year}`)).filter(({ Event }) => Event === "Earned");
  const about = { "Renter or buyer": booking.renter.displayName, Start: day(1), End: day(3), Item: "'=Trailer; Saw" };
  expect(earned).toMatchObject([
    { ...about, "Earned (USD)": "7.00", "Rent (USD)": "0.00", "Extras (USD)": "7.00" },
    { ...about, "Earned (USD)": "155.00", "Rent (USD)": "140.00", "Delivery (USD)": "15.00" },
  ]);
});

test("what is still to be earned covers every booking, and support can read every payment", async () => {
  const { owner, renter, booking } = await rental({ stage: "approved", start: day(5), end: day(5) });
  const { db } = server.ctx;
  const row = await db.selectFrom("bookings").selectAll().where("id", "=", booking.id).executeTakeFirstOrThrow();
  const copies = Array.from({ length: 549 }, () => ({ ...row, id: server.ctx.newId(), holdId: null }));
  await db.insertInto("bookings").values(copies).execute();
  const summary = await owner.get("/payouts/summary");
  await db.deleteFrom("bookings").where("ownerId", "=", owner.id).where("id", "<>", booking.id).execute();
  expect([summary.upcoming.length, summary.upcomingTotal]).toEqual([550, 550 * 4000]);

  const methodId = await addMethod(renter);
  const listing = await createListing(owner, { quantity: 2 });
  for (let offset = 1; offset <= 10; offset++) await book(renter, item(listing, offset, offset), methodId);
  const admin = await server.user({ admin: true });
  const { payments, paymentsCursor } = await admin.get(`/admin/users/${renter.id}/money`);
  const older = await admin.get(`/admin/users/${renter.id}/payments?cursor=${paymentsCursor}`);
  expect(older.items).not.toEqual([]);
  expect([...payments, ...older.items]).toEqual((await renter.get("/payments")).items);
});

test("in a CSV file, text never starts a formula and a negative number stays a number", () => {
  expect(csvLines([["-1+1", "@sum", -9.9, null, 2]])).toBe(`"'-1+1","'@sum",-9.9,,2\r\n`);
});
