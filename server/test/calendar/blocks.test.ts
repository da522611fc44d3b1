import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { DEFAULT_RULES } from "@peer-rental/core/calendar";

import { busyDates, busyInJune, days, readCalendar } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
let owner, renter, id;

beforeAll(async () => {
  renter = await server.user();
});
beforeEach(async () => {
  owner = await server.user({ owner: true });
  ({ id } = await createListing(owner, { rateHour: 800 }));
});

const block = (span, more = {}) => owner.post(`/listings/${id}/blocks`, { ...span, ...more });
const free = (span) => owner.post(`/listings/${id}/blocks/free`, span);
const undo = ({ editId }) => owner.try.post(`/calendar/edits/${editId}/undo`);
const blocks = async () => (await readCalendar(owner, id)).blocks;

describe("blocks", () => {
  test("freeing the middle of a block splits it, and both sides keep the note", async () => {
    await block(days("06-03", "06-09"), { note: "Away" });
    await free(days("06-05", "06-06"));
    expect(await blocks()).toMatchObject([
      { ...days("06-03", "06-04"), reason: "owner", note: "Away" },
      { ...days("06-07", "06-09"), reason: "owner", note: "Away" },
    ]);
  });

  test("hours can be blocked, and freed from a blocked day", async () => {
    await block(days("06-03T09:00", "06-03T12:00"));
    await block(days("06-04", "06-05"));
    await free(days("06-05T13:00", "06-05T15:00"));
    const calendar = await readCalendar(renter, id, "2027-06-02", "2027-06-05");
    expect(calendar.days.map(({ state }) => state)).toEqual(["free", "partial", "blocked", "partial"]);
  });

  test("blocking twice leaves one block, but another note is kept", async () => {
    await block(days("06-03", "06-05"));
    await block(days("06-03", "06-05"), { note: "Lent out" });
    await block(days("06-03", "06-05"), { note: "Lent out" });
    await block(days("06-04"), { note: "Wedding" });
    expect((await blocks()).map(({ note }) => note)).toEqual(["Lent out", "Wedding"]);
  });

  test("a weekly block repeats for ever, or until a date", async () => {
    await block(days("06-06"), { weekly: true });
    await block(days("06-02T09:00", "06-02T12:00"), { weekly: true, repeatUntil: "2027-06-16" });
    expect(await busyInJune(renter, id)).toEqual([2, 6, 9, 13, 16, 20, 27]);
    expect(await busyDates(renter, id, "2032-02-23", "2032-03-01")).toEqual(["2032-02-29"]);
  });

  test("one week can be freed from a series, and the rest still renamed or removed as one", async () => {
    await block(days("06-05", "06-06"), { weekly: true });
    await free(days("06-13", "06-19"));
    expect(await busyInJune(owner, id)).toEqual([5, 6, 12, 20, 26, 27]);

    await owner.patch(`/calendar/blocks/${(await blocks())[0].id}`, { note: "Weekends" });
    expect(new Set((await blocks()).map(({ note }) => note))).toEqual(new Set(["Weekends"]));
    await owner.delete(`/calendar/blocks/${(await blocks()).at(-1).id}`);
    expect(await blocks()).toEqual([]);
  });

  test("only the last edit can be undone, and only once", async () => {
    const first = await block(days("06-03", "06-09"), { note: "Away" });
    const before = await blocks();
    const last = await free(days("06-05"));
    expect((await free(days("06-20"))).editId).toBeNull();

    expect((await undo(first)).status).toBe(409);
    expect((await renter.try.post(`/calendar/edits/${last.editId}/undo`)).status).toBe(409);
    expect((await undo(last)).status).toBe(200);
    expect(await blocks()).toEqual(before);
    expect((await undo(last)).status).toBe(409);
  });

  test("a renter sees no note and no reason, and can change nothing", async () => {
    await block(days("06-03"), { note: "Gate code 1234" });
    await owner.post(`/listings/${id}/service-records`, { ...days("06-10"), title: "Brakes" });
    expect(JSON.stringify(await readCalendar(renter, id))).not.toMatch(/Gate|Brakes|reason|blocks|requests/);

    const [{ id: blockId }] = await blocks();
    const attempts = await Promise.all([
      renter.try.post(`/listings/${id}/blocks`, days("06-04")),
      renter.try.post(`/listings/${id}/blocks/free`, days("06-03")),
      renter.try.post("/calendar/blocks/preview", { ...days("06-03"), listingIds: [id] }),
      renter.try.patch(`/listings/${id}/rules`, { minDays: 9 }),
      renter.try.patch(`/calendar/blocks/${blockId}`, { note: "" }),
      renter.try.delete(`/calendar/blocks/${blockId}`),
      renter.try.get(`/listings/${id}/calendar/sources`),
      renter.try.get(`/listings/${id}/calendar/addresses`),
    ]);
    expect(new Set(attempts.map(({ status }) => status))).toEqual(new Set([404]));
  });

  test.each([
    [days("06-05", "06-03"), "end"],
    [days("02-29"), "start"],
    [{ start: "soon", end: "later", weekly: true }, "start"],
    [{ ...days("06-01", "06-07"), weekly: true }, "weekly"],
    [{ ...days("06-01"), weekly: true, repeatUntil: "2027-05-01" }, "repeatUntil"],
    [{ ...days("06-01"), note: "x".repeat(201) }, "note"],
  ])("%j is refused at %s", async (body, path) => {
    const { status, body: refusal } = await owner.try.post(`/listings/${id}/blocks`, body);
    expect([status, refusal.errors[0].path]).toEqual([422, path]);
  });

  test("a block of centuries costs no more than any other", async () => {
    await block({ start: "2000-01-01", end: "2999-12-31" });
    await block({ start: "2000-01-01", end: "2000-01-01", weekly: true, repeatUntil: "2999-12-31" });
    expect(await busyInJune(renter, id)).toHaveLength(30);
    await free({ start: "2000-01-01", end: "2999-12-31" });
    expect(await blocks()).toEqual([]);
    expect((await owner.try.get(`/listings/${id}/calendar?from=2000-01-01&to=2999-12-31`)).status).toBe(422);
  });

  test("the search by dates leaves out a blocked listing", async () => {
    await block(days("06-03", "06-05"));
    const finds = async ({ start, end }) => {
      const query = `lat=${AUSTIN.lat}&lng=${AUSTIN.lng}&radius=5&limit=100&start=${start}&end=${end}`;
      return (await renter.get(`/listings?${query}`)).items.some((listing) => listing.id === id);
    };
    expect([await finds(days("06-05", "06-07")), await finds(days("06-06", "06-08"))]).toEqual([false, true]);
  });
});

describe("rules", () => {
  test("a change keeps the other rules", async () => {
    expect(await owner.get(`/listings/${id}/rules`)).toMatchObject(DEFAULT_RULES);
    await owner.patch(`/listings/${id}/rules`, { turnaroundHours: 24, minDays: 2 });
    const rules = await owner.patch(`/listings/${id}/rules`, {
      pickupTime: " 8:30",
      handoverDays: [5, 1, 1],
      minDays: null,
    });
    expect(rules).toMatchObject({ ...DEFAULT_RULES, turnaroundHours: 24, pickupTime: "08:30", handoverDays: [1, 5] });
  });

  test.each([
    [{ pickupTime: "19:00" }, "returnTime"],
    [{ returnTime: "25:00" }, "returnTime"],
    [{ handoverDays: [] }, "handoverDays"],
    [{ minDays: 5, maxDays: 4 }, "minDays"],
    [{ noticeHours: 1.5 }, "noticeHours"],
  ])("%j is refused at %s", async (changes, path) => {
    const { status, body } = await owner.try.patch(`/listings/${id}/rules`, changes);
    expect([status, body.errors[0].path]).toEqual([422, path]);
  });

  test("several listings take a change together, or none does", async () => {
    const other = await createListing(owner, { title: "Tiller" });
    const listingIds = [id, other.id];
    await owner.patch(`/listings/${other.id}/rules`, { maxDays: 2 });

    const refused = await owner.try.patch("/calendar/rules", { listingIds, minDays: 3 });
    expect(refused.body.message).toBe("Tiller: The shortest rental can't be longer than the longest.");
    await owner.patch("/calendar/rules", { listingIds, noticeHours: 12 });
    expect((await owner.get("/calendar/fleet")).items.map(({ rules }) => rules)).toEqual([
      { ...DEFAULT_RULES, noticeHours: 12 },
      { ...DEFAULT_RULES, noticeHours: 12, maxDays: 2 },
    ]);
  });
});

test("one action blocks a whole fleet, and one undo frees it", async () => {
  const other = await createListing(owner);
  await createListing(owner, { forRent: false, forSale: true, salePrice: 50_000 });
  const edit = await owner.post("/calendar/blocks", { listingIds: [id, other.id], ...days("07-04") });
  const fleet = await owner.get("/calendar/fleet");
  expect(fleet).toMatchObject({ today: "2027-05-03", from: "2027-05-03", to: "2027-07-31" });
  expect(fleet.items.map((row) => row.blocks)).toMatchObject([[days("07-04")], [days("07-04")]]);

  await undo(edit);
  expect((await owner.get("/calendar/fleet")).items.flatMap((row) => row.blocks)).toEqual([]);
  expect(await renter.get("/calendar/fleet")).toMatchObject({ items: [], handovers: [] });
});
