import { beforeEach, expect, test } from "vitest";

import { busyDates, busyInJune, days, readCalendar } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { START, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
let owner, id;

beforeEach(async () => {
  await server.setClock(START);
  owner = await server.user({ owner: true });
  ({ id } = await createListing(owner));
});

const schedule = (span, title = "Grease the bearings") =>
  owner.post(`/listings/${id}/service-records`, { ...span, title });
const list = async (query = "") => (await owner.get(`/service-records?${query}`)).items;

test("scheduling service blocks its dates, moving it moves them, and deleting it frees them", async () => {
  const record = await schedule(days("06-03", "06-04"));
  expect(record).toMatchObject({ listingTitle: "Utility trailer", status: "scheduled", notes: "" });
  expect((await readCalendar(owner, id)).blocks).toMatchObject([{ reason: "service", serviceId: record.id }]);

  await owner.patch(`/service-records/${record.id}`, days("06-04", "06-06"));
  await owner.patch(`/service-records/${record.id}`, { title: "New tyres", notes: "Two\r\nof them" });
  await owner.post(`/listings/${id}/blocks/free`, days("06-01", "06-30"));
  expect((await readCalendar(owner, id)).blocks).toMatchObject([{ ...days("06-04", "06-06"), note: "New tyres" }]);
  expect(await owner.get(`/service-records/${record.id}`)).toMatchObject({ notes: "Two\nof them" });

  await owner.delete(`/service-records/${record.id}`);
  expect([await busyInJune(owner, id), await list()]).toEqual([[], []]);
});

test("what is due comes soonest first, in pages, and moves to the history once done", async () => {
  const later = await schedule(days("06-10"));
  const missed = await schedule(days("04-20"));
  const today = await schedule(days("05-03"));
  const page = await owner.get("/service-records?limit=2");
  expect(page.items.map(({ status }) => status)).toEqual(["overdue", "due"]);
  expect(await list(`cursor=${page.nextCursor}`)).toEqual([later]);

  for (const record of [missed, today]) await owner.post(`/service-records/${record.id}/done`);
  expect(await list("view=history")).toMatchObject([
    { id: today.id, status: "done", doneAt: START },
    { id: missed.id },
  ]);
  expect(await list(`listingId=${(await createListing(owner)).id}`)).toEqual([]);
});

test("finishing early frees the rest of the dates for good", async () => {
  const record = await schedule(days("05-03", "05-07"));
  await server.skip({ days: 2 });
  await owner.post(`/service-records/${record.id}/done`);
  await owner.patch(`/service-records/${record.id}`, { ...days("05-03", "05-07"), notes: "Went well" });
  expect(await busyDates(owner, id, "2027-05-01", "2027-05-31")).toEqual(["2027-05-03", "2027-05-04"]);
  expect((await owner.try.patch(`/service-records/${record.id}`, days("06-01"))).status).toBe(409);
});

test("records are the owner's alone, and need a title and both dates", async () => {
  const [record, other] = [await schedule(days("06-03")), await server.user({ owner: true })];
  const path = `/service-records/${record.id}`;
  const attempts = await Promise.all([
    other.try.get(path),
    other.try.patch(path, { title: "Mine" }),
    other.try.post(`${path}/done`),
    other.try.delete(path),
    other.try.post(`/listings/${id}/service-records`, { ...days("06-09"), title: "Mine" }),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  expect((await other.get(`/service-records?listingId=${id}`)).items).toEqual([]);

  expect((await owner.try.patch(path, { title: " " })).body.errors[0].path).toBe("title");
  expect((await owner.try.patch(path, { start: "2027-06-09" })).body.errors[0].path).toBe("end");
});
