import { describe, expect, test } from "vitest";

import { book, bringTo } from "../support/bookings.ts";
import { days } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { fillCart } from "../support/projects.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const SHORT_SATURDAY = { weekdayHours: { 6: { from: "10:00", until: "13:00" } } };
const CHOSEN = { pickupTime: "14:30", returnTime: "11:00" };

async function scene(rules = {}, fields = {}) {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const { id: listingId } = await createListing(owner, fields);
  await owner.patch(`/listings/${listingId}/rules`, rules);
  const inCart = async (item) => (await fillCart(renter, [{ listingId, ...item }])).items[0];
  return { owner, renter, listingId, inCart };
}

test("the usual times are each day's opening and closing time", async () => {
  const { inCart } = await scene(SHORT_SATURDAY);
  expect(await inCart({})).toMatchObject({ pickup: "2027-06-03T09:00", due: "2027-06-05T13:00", problem: null });
});

test.each([
  [{ pickupTime: "08:30" }, "Pickup is offered from 9:00 AM to 6:00 PM."],
  [{ returnTime: "13:30" }, "Return is offered from 10:00 AM to 1:00 PM on Saturdays."],
  [{ ...days("06-03"), ...CHOSEN }, "The return must come after the pickup, at 2:30 PM."],
])("%j can't be booked", async (item, problem) => {
  expect((await (await scene(SHORT_SATURDAY)).inCart(item)).problem).toBe(problem);
});

test.each([
  [{ pickupTime: "14:10" }, "pickupTime"],
  [{ returnTime: "2 pm" }, "returnTime"],
  [{ start: "2027-06-03T09:00", end: "2027-06-03T12:00", pickupTime: "09:00" }, "pickupTime"],
])("%j is refused at %s", async (item, field) => {
  const { renter, listingId } = await scene();
  const { id } = await renter.post("/projects", { name: "Deck" });
  const { status, body } = await renter.try.post(`/projects/${id}/items`, { listingId, ...days("06-03"), ...item });
  expect([status, body.errors[0].path]).toEqual([422, field]);
});

test("a weekday that closes before it opens is refused", async () => {
  const { owner, listingId } = await scene();
  const weekdayHours = { 6: { from: "13:00", until: "10:00" } };
  const { status, body } = await owner.try.patch(`/listings/${listingId}/rules`, { weekdayHours });
  expect([status, body.errors[0].path]).toEqual([422, "weekdayHours.6.until"]);
});

describe("chosen times", () => {
  test("leave the price alone, and move the deadlines and the feed's description", async () => {
    const { owner, renter, listingId } = await scene({}, { deposit: 10_000 });
    const { id } = await bringTo("approved", owner, await book(renter, { listingId, ...CHOSEN }));
    expect(await renter.get(`/bookings/${id}`)).toMatchObject({
      total: 14_160,
      lines: [{ pickupAt: "2027-06-03T19:30:00.000Z", dueAt: "2027-06-05T16:00:00.000Z" }],
      deadlines: { freeCancellationUntil: "2027-06-01T19:30:00.000Z", depositHoldAt: "2027-06-02T19:30:00.000Z" },
    });

    const { listing: address } = await owner.get(`/listings/${listingId}/calendar/addresses`);
    const feed = (await (await fetch(address)).text()).replaceAll("\r\n ", "");
    expect(feed).toContain("DTSTART;VALUE=DATE:20270603");
    expect(feed).toContain("Goes out Jun 3\\, 2:30 PM. Due back Jun 5\\, 11:00 AM.");
  });

  test("start the turnaround", async () => {
    const { owner, renter, listingId, inCart } = await scene({ turnaroundHours: 24 });
    await bringTo("approved", owner, await book(renter, { listingId, ...CHOSEN }));
    expect((await inCart({ ...days("06-06"), pickupTime: "10:30" })).problem).toContain("24 hours between rentals");
    expect((await inCart({ ...days("06-06"), pickupTime: "11:00" })).problem).toBeNull();
  });
});

test("today's pickup is the next half hour, and the owner still has the day to answer", async () => {
  await server.setClock("2027-06-03T15:10:00Z");
  const { renter, listingId, inCart } = await scene();
  expect((await inCart({ pickupTime: "10:00" })).problem).toBe("Jun 3, 10:00 AM has passed.");
  expect(await book(renter, { listingId, ...days("06-03") })).toMatchObject({
    lines: [{ pickupTime: "2027-06-03T10:30" }],
    deadlines: { answerBy: "2027-06-03T23:00:00.000Z" },
  });
});
