import { beforeEach, describe, expect, test } from "vitest";

import { book, bringTo, orderFor } from "../support/bookings.ts";
import { busyDates, busyInJune, calendarFile, days, importCalendar, readCalendar, stay } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { providerTotals } from "../support/payments.ts";
import { openSocket } from "../support/realtime.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
let owner, renter, other, id;

beforeEach(async () => {
  owner = await server.user({ owner: true });
  renter = await server.user({ displayName: "Sample renter" });
  other = await server.user({ displayName: "Sample renter 2" });
  ({ id } = await createListing(owner, { rateHour: 800 }));
});

const request = (user, span) => book(user, { listingId: id, ...span });
const rent = async (user, span, stage = "approved") => bringTo(stage, owner, await request(user, span));
const tryToBook = async (user, span) => user.try.post("/checkout", await orderFor(user, [{ listingId: id, ...span }]));
const tryToBlock = (span) => owner.try.post(`/listings/${id}/blocks`, span);
const statusOf = async (booking) => (await owner.get(`/bookings/${booking.id}`)).status;
const JUNE_3_TO_5 = days("06-03", "06-05");

describe("a booking", () => {
  test("blocks only once approved, and only its owner learns whose it is", async () => {
    const first = await request(renter, JUNE_3_TO_5);
    await request(other, days("06-04", "06-06"));
    expect(await busyInJune(other, id)).toEqual([]);
    expect((await readCalendar(owner, id)).requests).toHaveLength(2);

    await owner.post(`/bookings/${first.id}/approve`);
    expect(await readCalendar(owner, id)).toMatchObject({
      requests: [],
      blocks: [{ ...JUNE_3_TO_5, reason: "booking", booking: { id: first.id, renterName: "Sample renter" } }],
    });
    expect(JSON.stringify(await readCalendar(other, id))).not.toMatch(new RegExp(`Sample renter|${first.id}`));
    expect((await tryToBook(other, days("06-05", "06-07"))).body.message).toContain("Booked Jun 3–5. Next free: Jun 6");
    expect((await rent(other, days("06-06", "06-08"))).status).toBe("approved");
  });

  test("by the hour takes only its hours", async () => {
    await rent(renter, days("06-03T09:00", "06-03T12:00"));
    expect((await rent(other, days("06-03T12:00", "06-03T15:00"))).status).toBe("approved");
    expect((await tryToBook(other, days("06-03T14:00", "06-03T16:00"))).status).toBe(422);
  });

  test("survives Free and new rules, and frees its dates at once when cancelled", async () => {
    const booking = await rent(renter, JUNE_3_TO_5);
    const before = (await readCalendar(owner, id)).blocks;
    const { skipped } = await owner.post(`/listings/${id}/blocks/free`, days("06-01", "06-30"));
    await owner.patch(`/listings/${id}/rules`, { pickupTime: "11:00", maxDays: 1, handoverDays: [1] });
    expect(skipped[0].reason).toBe("Sample renter's booking (Jun 3–5) stays.");
    expect((await readCalendar(owner, id)).blocks).toEqual(before);

    await renter.post(`/bookings/${booking.id}/cancel`);
    expect(await busyInJune(other, id)).toEqual([]);
  });

  test("is refused by PostgreSQL itself if it overlaps another", async () => {
    await rent(renter, JUNE_3_TO_5);
    const { db, newId } = server.ctx;
    const row = await db.selectFrom("blocks").selectAll().where("listingId", "=", id).executeTakeFirst();
    const copy = db.insertInto("blocks").values({ ...row, id: newId(), starts: "2027-06-05T23:59" });
    await expect(copy.execute()).rejects.toThrow(/no_double_booking/);
  });

  test("can't want the same item twice at once", async () => {
    const lines = [JUNE_3_TO_5, days("06-05", "06-06")].map((span) => ({ listingId: id, ...span }));
    expect((await renter.try.post("/checkout", await orderFor(renter, lines))).status).toBe(422);
  });
});

describe("the API enforces", () => {
  test("turnaround, at checkout and at approval", async () => {
    const tooClose = await request(other, days("06-06"));
    await rent(renter, JUNE_3_TO_5);
    await owner.patch(`/listings/${id}/rules`, { turnaroundHours: 24 });
    expect((await owner.try.post(`/bookings/${tooClose.id}/approve`)).status).toBe(422);
    for (const day of ["06-02", "06-06"]) expect((await tryToBook(other, days(day))).status).toBe(422);
    expect((await rent(other, days("06-07"))).status).toBe("approved");
  });

  test.each([{ handoverDays: [1] }, { noticeHours: 720, horizonDays: 20 }, { minDays: 4 }, { maxDays: 2 }])(
    "%j on a new request, but not on one already made",
    async (rules) => {
      const earlier = await request(renter, days("05-20", "05-22"));
      await owner.patch(`/listings/${id}/rules`, rules);
      expect((await tryToBook(other, days("05-20", "05-22"))).status).toBe(422);
      expect((await owner.post(`/bookings/${earlier.id}/approve`)).status).toBe("approved");
    },
  );
});

describe("an extension", () => {
  test("to a free Jun 7 across a taken Jun 6 is refused, with no charge", async () => {
    const booking = await rent(renter, JUNE_3_TO_5);
    await rent(other, days("06-06"));
    const before = await providerTotals(server, renter);
    const { status, body } = await renter.try.post(`/bookings/${booking.id}/extensions`, { newEnd: "2027-06-07" });
    expect([status, body.message]).toEqual([422, expect.stringContaining("Booked Jun 6.")]);
    expect(await providerTotals(server, renter)).toEqual(before);
  });

  test("is checked again when approved, turnaround included", async () => {
    await owner.patch(`/listings/${id}/rules`, { turnaroundHours: 24 });
    const booking = await rent(renter, JUNE_3_TO_5);
    const extension = await renter.post(`/bookings/${booking.id}/extensions`, { newEnd: "2027-06-06" });
    const next = await rent(other, days("06-07"));
    const before = await providerTotals(server, renter);
    expect((await owner.try.post(`/extensions/${extension.id}/approve`)).status).toBe(422);
    expect(await providerTotals(server, renter)).toEqual(before);

    await other.post(`/bookings/${next.id}/cancel`);
    await owner.post(`/extensions/${extension.id}/approve`);
    expect((await readCalendar(owner, id)).blocks).toMatchObject([days("06-03", "06-06")]);
  });

  test("is picked on a calendar that leaves out only the caller's own booking", async () => {
    const booking = await rent(renter, JUNE_3_TO_5);
    const busyFor = async (user) =>
      (await user.get(`/listings/${id}/calendar?extending=${booking.id}`)).availability.busy;
    expect([(await busyFor(renter)).length, (await busyFor(other)).length]).toEqual([0, 1]);
  });
});

describe("a block", () => {
  test("over a booking is refused by name, whether it is once, weekly, for service or an undo", async () => {
    await tryToBlock(days("06-04"));
    const { editId } = await owner.post(`/listings/${id}/blocks/free`, days("06-04"));
    await rent(renter, JUNE_3_TO_5);
    const attempts = [
      await tryToBlock(days("06-05", "06-09")),
      await tryToBlock({ ...days("05-07"), weekly: true }),
      await owner.try.post(`/listings/${id}/service-records`, { ...days("06-03"), title: "Brakes" }),
      await owner.try.post(`/calendar/edits/${editId}/undo`),
    ];
    for (const { status, body } of attempts) {
      expect([status, body.message]).toEqual([422, expect.stringContaining("Sample renter's booking (Jun 3–5)")]);
    }
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);
  });

  test("over a request can be previewed, and then declines and releases it", async () => {
    const [covered, clear] = [await request(renter, JUNE_3_TO_5), await request(other, days("06-10"))];
    const preview = await owner.post("/calendar/blocks/preview", { listingIds: [id], ...days("06-05") });
    expect([preview.declined, await statusOf(covered)]).toMatchObject([[{ bookingId: covered.id }], "requested"]);

    expect((await tryToBlock(days("06-05"))).body.declined).toEqual(preview.declined);
    expect([await statusOf(covered), await statusOf(clear)]).toEqual(["declined", "requested"]);
    expect(await providerTotals(server, renter)).toMatchObject({ held: 0, captured: 0 });
  });

  test("across the fleet skips the booked listings, says why, and reaches the owner's other devices", async () => {
    const tiller = await createListing(owner, { title: "Tiller" });
    await rent(renter, JUNE_3_TO_5);
    const device = await openSocket(server, owner);
    expect(
      await owner.post("/calendar/blocks", { listingIds: [id, tiller.id], ...days("06-05", "06-06") }),
    ).toMatchObject({
      changed: [tiller.id],
      skipped: [
        { listingId: id, title: "Utility trailer", reason: "That overlaps Sample renter's booking (Jun 3–5)." },
      ],
    });
    expect((await device.received("changed")).flatMap(({ topics }) => topics)).toContain("calendar");
  });

  test("that is imported over a booking is kept, and shown as a clash", async () => {
    const booking = await rent(renter, JUNE_3_TO_5);
    const file = calendarFile(stay("20270605", "20270607"));
    await importCalendar(owner, id, file);
    expect((await importCalendar(owner, id, file)).body.clashes).toMatchObject([
      { bookingId: booking.id, ...JUNE_3_TO_5 },
    ]);
    expect((await readCalendar(owner, id)).blocks.map(({ reason, clash }) => [reason, clash])).toEqual([
      ["booking", true],
      ["imported", true],
    ]);
    expect((await owner.get("/notices")).items.filter(({ title }) => title.endsWith("wanted twice"))).toHaveLength(1);
  });
});

// These move the clock on from May 3, so they come last.
describe("an item that is out", () => {
  const busyInMay = async () => (await busyDates(other, id, "2027-05-01", "2027-05-31")).map((date) => +date.slice(8));
  const handovers = async () =>
    (await owner.get("/calendar/fleet")).handovers.map(({ kind, state }) => `${kind} ${state}`);

  test("early takes the days in between, unless another booking has them", async () => {
    const [first, second] = [await rent(renter, days("05-05")), await rent(other, days("05-08"))];
    expect((await owner.try.post(`/bookings/${second.id}/handover`)).body.message).toContain(
      "Sample renter's booking (May 5)",
    );
    await owner.post(`/bookings/${first.id}/handover`);
    expect(await busyInMay()).toEqual([3, 4, 5, 8]);
  });

  test("and overdue stays blocked until it is back", async () => {
    const booking = await rent(renter, days("05-03", "05-04"));
    expect(await handovers()).toEqual(["pickup waiting"]);
    await owner.post(`/bookings/${booking.id}/handover`);
    await server.skip({ days: 3 });
    expect([await busyInMay(), await handovers()]).toEqual([[3, 4, 5, 6], ["return overdue"]]);
    expect((await tryToBook(other, days("05-06"))).status).toBe(422);

    await owner.post(`/bookings/${booking.id}/return`);
    expect([await busyInMay(), await handovers()]).toEqual([[3, 4], ["return done"]]);
  });

  test("and back early frees the rest of its days", async () => {
    const booking = await rent(renter, days("05-06", "05-12"), "active");
    await server.skip({ days: 1 });
    await owner.post(`/bookings/${booking.id}/return`);
    expect(await busyInMay()).toEqual([6, 7]);
    expect((await rent(other, days("05-08"))).status).toBe("approved");
  });
});
