import { beforeEach, expect, test } from "vitest";

import { book, bringTo } from "../support/bookings.ts";
import { days } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { fillCart } from "../support/projects.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const RATES = { rateHour: 800, rateWeek: 15_000, rateMonth: 45_000, weekdayRates: { 0: 5500, 6: 5500 } };

let owner, renter, trailer, path;
beforeEach(async () => {
  [owner, renter] = [await server.user({ owner: true }), await server.user()];
  trailer = await createListing(owner, RATES);
  path = `/listings/${trailer.id}`;
});

const subtotalOf = async (span, { id } = trailer) =>
  (await renter.get(`/listings/${id}/price?${new URLSearchParams(span)}`)).subtotal;
const pricesOn = (...dates: string[]) => Promise.all(dates.map((date) => subtotalOf(days(date))));

test("a listing's price and its cart follow the weekend price and the monthly rate", async () => {
  expect(await subtotalOf(days("06-07", "06-30"))).toBe(54_000);
  const { items } = await fillCart(renter, [{ listingId: trailer.id, ...days("06-03", "06-06") }]);
  expect(items[0]).toMatchObject({ subtotal: 18_000, chargedAs: "1 week $150, and 2 weekend days at $15 more" });
});

test("dates take a price, and null restores the usual one in their middle", async () => {
  await owner.post(`${path}/prices`, { ...days("06-04", "06-10"), rateDay: 2500 });
  expect(await subtotalOf(days("06-07", "06-10"))).toBe(10_000);

  await owner.post(`${path}/prices`, { ...days("06-06", "06-07"), rateDay: null });
  expect(await pricesOn("06-03", "06-05", "06-06", "06-07", "06-08")).toEqual([4000, 2500, 5500, 4000, 2500]);
});

test("undo brings back the prices that the dates had, once", async () => {
  await owner.post(`${path}/prices`, { ...days("06-07", "06-08"), rateDay: 2500 });
  const { editId } = await owner.post(`${path}/prices`, { ...days("06-08", "06-09"), rateDay: 9000 });
  await owner.post(`/calendar/prices/${editId}/undo`);

  expect(await pricesOn("06-07", "06-08", "06-09")).toEqual([2500, 2500, 4000]);
  expect((await owner.try.post(`/calendar/prices/${editId}/undo`)).status).toBe(409);
});

test("a percentage prices a holiday on each listing by its own rate", async () => {
  const ladder = await createListing(owner, { rateDay: 999 });
  const holiday = days("07-05");
  await owner.post("/calendar/prices", { ...holiday, listingIds: [trailer.id, ladder.id], percentMore: 50 });
  expect([await subtotalOf(holiday), await subtotalOf(holiday, ladder)]).toEqual([6000, 1499]);
});

test("the rules set weekday prices, and a weekly price adds to them until it is undone", async () => {
  await owner.patch(`${path}/rules`, { weekdayRates: { 6: 6000, 0: null } });
  const fridays = { ...days("06-04"), listingIds: [trailer.id], rateDay: 4500, weekly: true };
  const { editId } = await owner.post("/calendar/prices", fridays);
  expect(await pricesOn("06-11", "06-12", "06-13")).toEqual([4500, 6000, 4000]);

  await owner.post(`/calendar/prices/${editId}/undo`);
  expect((await renter.get(`${path}/rules`)).weekdayRates).toEqual({ 6: 6000 });
});

test("a booking keeps the prices that it was made at, for an extension too", async () => {
  await owner.post(`${path}/prices`, { ...days("06-04"), rateDay: 2500 });
  const { id } = await bringTo("approved", owner, await book(renter, { listingId: trailer.id, ...days("06-04") }));
  await owner.post(`${path}/prices`, { ...days("06-04"), rateDay: 9000 });
  await owner.patch(path, { weekdayRates: null });
  expect((await renter.post(`/bookings/${id}/extensions`, { newEnd: "2027-06-05" })).amount).toBe(6490);
});

test.each([
  [{ ...days("06-07"), rateDay: 0 }, "rateDay"],
  [{ ...days("06-07") }, "rateDay"],
  [{ ...days("06-07", "06-06"), rateDay: 100 }, "end"],
  [{ start: "2027-06-07T09:00", end: "2027-06-08", rateDay: 100 }, "start"],
  [{ start: "2027-06-07", end: "2999-01-01", rateDay: 100 }, "end"],
])("%j is refused at %s", async (body, field) => {
  const { status, body: error } = await owner.try.post(`${path}/prices`, body);
  expect([status, error.errors[0].path]).toEqual([422, field]);
});
