import { describe, expect, test } from "vitest";

import { book, bringTo } from "../support/bookings.ts";
import { busyInJune, days, readCalendar } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const JUN_3_TO_5 = days("06-03", "06-05");

async function yardOf(fields = {}) {
  const [owner, renter] = [await server.user({ owner: true }), await server.user({ displayName: "Robin" })];
  const { id } = await createListing(owner, fields);
  const record = (entry = {}) =>
    owner.try.post(`/listings/${id}/outside-rentals`, { name: "Sam", ...JUN_3_TO_5, ...entry });
  const rent = async (span, stage: Parameters<typeof bringTo>[0] = "approved") =>
    bringTo(stage, owner, await book(renter, { listingId: id, ...span }));
  return { owner, renter, id, record, rent };
}

describe("a rental made elsewhere", () => {
  test("takes dates as a booking does, and only its owner learns whose it is", async () => {
    const { owner, renter, id, record, rent } = await yardOf();
    const request = await rent(days("06-05", "06-06"), "requested");
    const preview = await owner.get(`/listings/${id}/outside-rentals/preview?start=2027-06-03&end=2027-06-05`);
    expect(preview.declined).toMatchObject([{ bookingId: request.id }]);

    const { body: rental } = await record({ phone: "555 0100", paid: 9000 });
    expect((await owner.get(`/bookings/${request.id}`)).status).toBe("declined");
    expect(await providerTotals(server, renter)).toMatchObject({ held: 0, captured: 0 });
    expect(await busyInJune(renter, id)).toEqual([3, 4, 5]);
    expect(JSON.stringify(await readCalendar(renter, id))).not.toContain("Sam");
    expect((await readCalendar(owner, id)).blocks).toMatchObject([
      { reason: "booking", booking: { id: rental.id, renterName: "Sam", outside: true } },
    ]);
    expect((await record(days("06-05"))).body.message).toContain("Booked Jun 3–5.");
    expect((await owner.try.post(`/listings/${id}/blocks`, days("06-04"))).body.message).toContain("Sam's booking");
  });

  test("can be changed, and deleted until it is out", async () => {
    const { owner, id, record } = await yardOf();
    const path = `/outside-rentals/${(await record()).body.id}`;
    await owner.patch(path, { name: "Samira", ...days("06-04", "06-07") });
    expect((await readCalendar(owner, id)).blocks).toMatchObject([
      { ...days("06-04", "06-07"), booking: { renterName: "Samira" } },
    ]);
    await owner.post(`${path}/handover`);
    expect((await owner.try.delete(path)).status).toBe(409);
    expect((await owner.try.patch(path, days("06-05", "06-07"))).status).toBe(422);
    expect((await owner.patch(path, days("06-04", "06-08"))).due).toBe("2027-06-08T18:00");
    await owner.post(`${path}/return`);
    await owner.delete(path);
    expect(await busyInJune(owner, id)).toEqual([]);
  });

  test("gets the unit that is named, if it is free", async () => {
    const { owner, id, record } = await yardOf({ quantity: 3 });
    const unitId = (await owner.get(`/listings/${id}/units`)).items[2].id;
    expect((await record({ unitId })).body.unitName).toBe("#3");
    expect((await record({ unitId })).status).toBe(422);
    expect((await record()).body.unitName).toBe("#1");
  });

  test("keeps the item from being sold or archived", async () => {
    const { owner, renter, id, record } = await yardOf({ forSale: true, salePrice: 9000 });
    await record();
    const order = { paymentMethodId: await addMethod(renter), expectedTotal: 9000 };
    expect((await renter.try.post(`/listings/${id}/buy`, order)).body.message).toContain("booked by a renter");
    expect((await owner.try.delete(`/listings/${id}`)).status).toBe(409);
  });

  test("is summed apart, whatever the page", async () => {
    const { owner, record } = await yardOf();
    await record({ paid: 9000 });
    await record({ ...days("06-30"), paid: 4000 });
    await record({ ...days("07-01"), paid: 500 });
    await record(days("06-10"));
    const june = await owner.get("/outside-rentals?from=2027-06-01&to=2027-06-30&limit=1");
    expect(june).toMatchObject({ count: 3, paid: 13_000, items: [days("06-10")] });
  });
});

test("Today lists a day's work in order of time, overdue first, and steps to other days", async () => {
  const deliveryOptions = [{ label: "Nearby", maxMiles: 20, fee: 1000 }];
  const { owner, id, record, rent } = await yardOf({ quantity: 4, deliveryOptions });
  const { items: units } = await owner.get(`/listings/${id}/units`);
  const late = (await record({ ...days("06-01", "06-02"), phone: "555 0100" })).body;
  const next = (await record({ name: "Kim", start: "2027-06-03T14:00", end: "2027-06-03T16:00", unitId: late.unitId }))
    .body;
  await rent({ ...JUN_3_TO_5, deliveryLabel: "Nearby", deliveryZip: AUSTIN.zip, deliveryAddress: "2 Sample Street" });
  await owner.post(`/listings/${id}/service-records`, { title: "Hubs", ...days("06-03"), unitId: units[3].id });
  await server.setClock("2027-06-01T15:00:00Z");
  await owner.post(`/outside-rentals/${late.id}/handover`);
  await server.setClock("2027-06-03T13:00:00Z");

  expect(await owner.get("/today")).toMatchObject({
    date: "2027-06-03",
    items: [
      { kind: "return", state: "overdue", renterName: "Sam", unitName: "#1", phone: "555 0100", outside: true },
      { kind: "service", work: "Hubs", unitName: "#4" },
      { kind: "delivery", renterName: "Robin", at: "2027-06-03T09:00", address: "2 Sample Street, 78704" },
      { kind: "pickup", renterName: "Kim", trouble: "overdue" },
      { kind: "return", renterName: "Kim", isOut: false },
    ],
  });
  expect((await owner.get("/today?date=2027-06-05")).items).toMatchObject([{ kind: "return", renterName: "Robin" }]);
  expect((await owner.get("/me/whereabouts")).items).toEqual([
    { listingId: id, out: 1, overdue: 1, dueBack: "2027-06-02T18:00", nextPickup: "2027-06-03T09:00" },
  ]);

  const refused = await owner.try.post(`/outside-rentals/${next.id}/handover`);
  expect(refused).toMatchObject({ status: 409, body: { message: expect.stringContaining("Sam still has #1") } });
  await owner.post(`/outside-rentals/${late.id}/return`);
  expect((await owner.post(`/outside-rentals/${next.id}/handover`)).stage).toBe("out");
});

test("Fleet keeps a booked listing, and its pickup, when For rent is turned off", async () => {
  const { owner, id, rent } = await yardOf();
  await rent(JUN_3_TO_5);
  await owner.patch(`/listings/${id}`, { forRent: false, forSale: true, salePrice: 9000 });
  expect(await owner.get("/calendar/fleet")).toMatchObject({
    items: [{ listingId: id }],
    handovers: [{ kind: "pickup" }],
  });
});

test("a rental made elsewhere that nobody collected can't be revived once the item is sold", async () => {
  const { owner, renter, id, record } = await yardOf({ forSale: true, salePrice: 9000 });
  const path = `/outside-rentals/${(await record(days("06-04", "06-04"))).body.id}`;
  await server.setClock("2027-06-06T15:00:00Z");
  await renter.post(`/listings/${id}/buy`, { paymentMethodId: await addMethod(renter), expectedTotal: 9000 });
  const answers = [await owner.try.patch(path, days("06-10", "06-11")), await owner.try.post(`${path}/handover`)];
  expect(answers.map(({ body }) => body.message)).toEqual(Array(2).fill("This item has been sold."));
});

test("nor can it be marked out on a unit that has since been removed, until it has new dates", async () => {
  const { owner, record } = await yardOf({ quantity: 2 });
  const { id, unitId } = (await record(days("06-07", "06-07"))).body;
  await server.setClock("2027-06-09T15:00:00Z");
  await owner.delete(`/units/${unitId}`);
  expect((await owner.try.post(`/outside-rentals/${id}/handover`)).status).toBe(409);
  await owner.patch(`/outside-rentals/${id}`, days("06-09", "06-10"));
  expect((await owner.post(`/outside-rentals/${id}/handover`)).unitId).not.toBe(unitId);
});
