import { describe, expect, test } from "vitest";

import { book, orderFor } from "../support/bookings.ts";
import { busyInJune, days, readCalendar } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { fillCart } from "../support/projects.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const JUN_3_TO_5 = days("06-03", "06-05");

async function yardOf(quantity: number, fields = {}) {
  const owner = await server.user({ owner: true });
  const { id } = await createListing(owner, { quantity, ...fields });
  const path = `/listings/${id}`;
  const { items: units } = await owner.get(`${path}/units`);

  async function request(span = JUN_3_TO_5) {
    const renter = await server.user();
    return { ...(await book(renter, { listingId: id, ...span })), by: renter };
  }
  const approve = (booking) => owner.post(`/bookings/${booking.id}/approve`);
  const rent = async (span = JUN_3_TO_5) => {
    const booking = await request(span);
    await approve(booking);
    return booking;
  };
  const blockOf = async (booking) =>
    (await readCalendar(owner, id)).blocks.find((block) => block.id === booking.lines[0].id);
  return {
    owner,
    id,
    path,
    units,
    request,
    approve,
    rent,
    blockOf,
    unitOf: async (booking) => {
      const { unitId } = await blockOf(booking);
      return units.find((unit) => unit.id === unitId).name;
    },
    statusOf: async (booking) => (await owner.get(`/bookings/${booking.id}`)).status,
    move: (booking, unit) => owner.try.post(`/calendar/rentals/${booking.lines[0].id}/move`, { unitId: unit.id }),
    freeOn: async (date) => (await readCalendar(owner, id, `2027-${date}`, `2027-${date}`)).days[0].freeUnits,
  };
}

describe("the quantity", () => {
  test("is 1 unless given, at most 100, and rules out a sale", async () => {
    const { owner, path, units } = await yardOf(undefined);
    expect((await owner.get(path)).quantity).toBe(1);
    expect(units).toMatchObject([{ name: "#1" }]);
    for (const changes of [{ quantity: 0 }, { quantity: 101 }, { quantity: 2, forSale: true, salePrice: 100 }]) {
      expect((await owner.try.patch(path, changes)).body.errors).toMatchObject([{ path: "quantity" }]);
    }
    await owner.patch(path, { quantity: 100 });
    expect((await owner.get(`${path}/units`)).items.at(-1).name).toBe("#100");
  });

  test("can't go below what bookings need, and moves them together when it can", async () => {
    const { owner, path, units, rent, move, unitOf, request, statusOf } = await yardOf(3);
    const [first, second, later] = [await rent(), await rent(), await rent(days("06-20"))];
    await move(later, units[2]);
    const waiting = await request();

    const refused = await owner.try.patch(path, { quantity: 1 });
    expect(refused).toMatchObject({ status: 422, body: { errors: [{ path: "quantity" }] } });
    await owner.patch(path, { quantity: 2 });
    expect(await Promise.all([first, second, later].map(unitOf))).toEqual(["#1", "#2", "#1"]);
    expect(await statusOf(waiting)).toBe("declined");
  });

  test("deals the rentals again when moving one is not enough", async () => {
    const { owner, path, units, rent, move, unitOf } = await yardOf(3);
    const [early, late, long] = [await rent(days("06-03")), await rent(days("06-05")), await rent(JUN_3_TO_5)];
    await move(long, units[2]);
    await move(late, units[1]);
    await owner.patch(path, { quantity: 2 });
    expect(await unitOf(late)).toBe(await unitOf(early));
    expect(await unitOf(long)).not.toBe(await unitOf(early));
  });

  test("a unit can be renamed, and removed with its blocks and open service", async () => {
    const { owner, path, units, freeOn } = await yardOf(3);
    await owner.patch(`/units/${units[1].id}`, { name: " ABC 123 " });
    expect((await owner.try.patch(`/units/${units[2].id}`, { name: "abc 123" })).status).toBe(422);
    await owner.post(`${path}/service-records`, { title: "Hubs", ...days("06-03"), unitId: units[0].id });

    await owner.delete(`/units/${units[0].id}`);
    expect((await owner.get(`${path}/units`)).items.map(({ name }) => name)).toEqual(["ABC 123", "#3"]);
    expect((await owner.get(path)).quantity).toBe(2);
    expect(await freeOn("06-03")).toBe(2);
    expect((await owner.get("/service-records")).items).toEqual([]);
  });

  test("service on a single item doesn't take the units that are added later", async () => {
    const { owner, path, freeOn } = await yardOf(1);
    await owner.post(`${path}/service-records`, { title: "Hubs", ...days("06-03") });
    await owner.post(`${path}/blocks`, days("06-10"));
    await owner.patch(path, { quantity: 3 });
    expect([await freeOn("06-03"), await freeOn("06-10")]).toEqual([2, 0]);
  });
});

describe("approval", () => {
  test("with 3 units and requests A, B, C and D, approving A and B declines nothing, and C declines D", async () => {
    const { owner, request, approve, statusOf, unitOf } = await yardOf(3);
    const [a, b, c, d] = [await request(), await request(), await request(), await request()];
    for (const booking of [a, b]) {
      expect((await owner.get(`/bookings/${booking.id}/rivals`)).count).toBe(0);
      await approve(booking);
    }
    expect([await statusOf(c), await statusOf(d)]).toEqual(["requested", "requested"]);
    expect((await owner.get(`/bookings/${c.id}/rivals`)).count).toBe(1);
    await approve(c);
    expect(await statusOf(d)).toBe("declined");
    expect(await Promise.all([a, b, c].map(unitOf))).toEqual(["#1", "#2", "#3"]);
  });

  test("takes the unit that leaves the smallest gaps", async () => {
    const { owner, path, units, rent, unitOf } = await yardOf(3);
    await owner.post(`${path}/blocks`, { ...days("06-08"), unitId: units[1].id });
    await owner.post(`${path}/blocks`, { ...days("06-06"), unitId: units[2].id });
    expect([await unitOf(await rent()), await unitOf(await rent())]).toEqual(["#3", "#2"]);
  });

  test("needs one unit for the whole span, in the cart and in the search", async () => {
    const { owner, id, path, units } = await yardOf(2, { title: "Zeppelin mooring mast" });
    await owner.post(`${path}/blocks`, { ...days("06-03"), unitId: units[0].id });
    await owner.post(`${path}/blocks`, { ...days("06-05"), unitId: units[1].id });
    const renter = await server.user();
    const search = async ({ start, end }) =>
      (await renter.get(`/listings?lat=${AUSTIN.lat}&lng=${AUSTIN.lng}&q=zeppelin&start=${start}&end=${end}`)).items;

    expect(await busyInJune(renter, id)).toEqual([]);
    expect(await search(JUN_3_TO_5)).toEqual([]);
    expect(await search(days("06-03", "06-04"))).toHaveLength(1);
    expect((await fillCart(renter, [{ listingId: id, ...JUN_3_TO_5 }])).items[0].problem).toBe(
      "Booked: none of the 2 is free for all of Jun 3–5. Next free: Jun 4",
    );
  });

  test("a cart holds several units, and its request needs them all", async () => {
    const { owner, id, rent, approve, statusOf, freeOn } = await yardOf(3);
    const renter = await server.user();
    const item = { listingId: id, ...JUN_3_TO_5 };
    const crowded = await fillCart(renter, [{ ...item, quantity: 3 }, item]);
    expect(crowded.items.map(({ problem }) => problem)).toEqual([
      ...Array(3).fill(null),
      "Only 3 are free for Jun 3–5, and your other items take them.",
    ]);

    const order = async () => (await renter.post("/checkout", await orderFor(renter, [item, item]))).bookings[0];
    const [pair, rival] = [await order(), await order()];
    await approve(pair);
    expect([await freeOn("06-04"), await statusOf(rival)]).toEqual([1, "declined"]);
    await rent();
    expect(await busyInJune(owner, id)).toEqual([3, 4, 5]);
  });

  test("a line gives up its best unit to one that has no other", async () => {
    const { owner, id, path, units, approve, freeOn } = await yardOf(2);
    await owner.post(`${path}/blocks`, { ...days("06-02"), unitId: units[0].id });
    await owner.post(`${path}/blocks`, { ...days("06-09"), unitId: units[1].id });
    const renter = await server.user();
    const items = [JUN_3_TO_5, days("06-05", "06-09")].map((span) => ({ listingId: id, ...span }));
    await approve((await renter.post("/checkout", await orderFor(renter, items))).bookings[0]);
    expect(await freeOn("06-05")).toBe(0);
  });

  test("the database refuses two rentals of one unit", async () => {
    const { units, rent } = await yardOf(2);
    const [, second] = [await rent(), await rent()];
    const moving = server.ctx.db
      .updateTable("blocks")
      .set({ unitId: units[0].id })
      .where("id", "=", second.lines[0].id);
    await expect(moving.execute()).rejects.toThrow("no_double_booking");
  });
});

describe("blocks", () => {
  test("one with no unit takes them all, and freeing one unit leaves the rest blocked", async () => {
    const { owner, path, units, freeOn } = await yardOf(3);
    await owner.post(`${path}/blocks`, JUN_3_TO_5);
    const { editId } = await owner.post(`${path}/blocks/free`, { ...days("06-04"), unitId: units[1].id });
    expect([await freeOn("06-03"), await freeOn("06-04"), await freeOn("06-05")]).toEqual([0, 1, 0]);
    await owner.post(`/calendar/edits/${editId}/undo`);
    expect(await freeOn("06-04")).toBe(0);
  });

  test("another listing's unit is refused", async () => {
    const [{ owner, path }, { units }] = [await yardOf(2), await yardOf(2)];
    for (const end of ["blocks", "blocks/free", "service-records"]) {
      const { body } = await owner.try.post(`${path}/${end}`, { title: "Hubs", ...JUN_3_TO_5, unitId: units[1].id });
      expect(body.errors).toMatchObject([{ path: "unitId" }]);
    }
  });

  test("decline a request only when they take its last unit", async () => {
    const { owner, path, units, request, statusOf } = await yardOf(2);
    const booking = await request();
    expect((await owner.post(`${path}/blocks`, { ...days("06-03"), unitId: units[0].id })).declined).toEqual([]);
    expect((await owner.post(`${path}/blocks`, { ...days("06-05"), unitId: units[1].id })).declined).toHaveLength(1);
    expect(await statusOf(booking)).toBe("declined");
  });

  test("undo says first which requests it would decline", async () => {
    const { owner, path, request, statusOf } = await yardOf(1);
    await owner.post(`${path}/blocks`, JUN_3_TO_5);
    const { editId } = await owner.post(`${path}/blocks/free`, JUN_3_TO_5);
    const booking = await request();
    expect((await owner.get(`/calendar/edits/${editId}/undo`)).declined).toMatchObject([{ bookingId: booking.id }]);
    expect(await statusOf(booking)).toBe("requested");
  });
});

test("each unit has its own tracker, and the listing's is that of its first", async () => {
  const { owner, path, units } = await yardOf(3, { trackerId: "unit-a" });
  await owner.put(`/units/${units[1].id}/tracker`, { trackerId: "unit-b" });
  expect((await owner.try.put(`/units/${units[2].id}/tracker`, { trackerId: "UNIT-A" })).status).toBe(422);
  await server.stranger.post("/sandbox/pings", { trackerId: "unit-b", ...AUSTIN, at: server.ctx.clock.now() });
  const tracked = async () =>
    (await owner.get("/tracking")).items.map(({ title, lat }) => [title.slice(-2), lat]).sort();
  expect(await tracked()).toEqual([
    ["#1", null],
    ["#2", AUSTIN.lat],
  ]);

  await owner.delete(`/units/${units[0].id}`);
  expect(await tracked()).toEqual([["#2", AUSTIN.lat]]);
  expect((await owner.get(path)).trackerId).toBe("unit-b");
});

describe("changing units", () => {
  test("a rental moves to a free unit until handover", async () => {
    const { owner, units, rent, move, unitOf } = await yardOf(3);
    const [booking] = [await rent(), await rent()];
    const choices = await owner.get(`/calendar/rentals/${booking.lines[0].id}/free-units`);
    expect(choices.items).toMatchObject([{ name: "#3" }]);
    expect((await move(booking, units[1])).body.message).toBe("#2 isn't free for all of Jun 3–5.");
    await move(booking, units[2]);
    expect(await unitOf(booking)).toBe("#3");

    await owner.post(`/bookings/${booking.id}/handover`);
    expect((await move(booking, units[0])).status).toBe(409);
  });

  test("service over a rental is refused, unless it may move the rental and a unit is free", async () => {
    const { owner, path, units, rent, unitOf } = await yardOf(2);
    const booking = await rent();
    const service = (unit, moveRentals?) =>
      owner.try.post(`${path}/service-records`, { title: "Axle", ...days("06-04"), unitId: unit.id, moveRentals });
    expect((await service(units[0])).status).toBe(422);
    expect((await service(units[0], true)).body.unitName).toBe("#1");
    expect(await unitOf(booking)).toBe("#2");
    expect((await service(units[1], true)).body.message).toContain("no other unit is free");
  });

  test("only the owner's line names the unit, and says when that unit is in doubt", async () => {
    const { owner, units, rent } = await yardOf(2);
    const booking = await rent();
    const lineOf = async (viewer) => (await viewer.get(`/bookings/${booking.id}`)).lines[0];
    await owner.patch(`/units/${units[0].id}`, { lost: true });
    expect(await lineOf(owner)).toMatchObject({ unitId: units[0].id, unitName: "#1", unitTrouble: "lost" });
    expect(await lineOf(booking.by)).not.toHaveProperty("unitId");
  });

  test("a lost unit can't be booked, and its rentals say so, until it is found", async () => {
    const { owner, path, units, rent, blockOf, freeOn } = await yardOf(2);
    const booking = await rent();
    await owner.patch(`/units/${units[0].id}`, { lost: true });
    await owner.post(`${path}/blocks/free`, days("06-20"));
    expect([(await blockOf(booking)).booking.trouble, await freeOn("06-20")]).toEqual(["lost", 1]);
    await owner.patch(`/units/${units[0].id}`, { lost: false });
    expect([(await blockOf(booking)).booking.trouble, await freeOn("06-20")]).toEqual([undefined, 2]);
  });

  test("an extension changes units if it must, but not once the item is out", async () => {
    const { owner, rent, unitOf } = await yardOf(2);
    const [booking, next] = [await rent(), await rent(days("06-06"))];
    expect(await unitOf(next)).toBe("#1");
    const extend = (newEnd) => booking.by.try.post(`/bookings/${booking.id}/extensions`, { newEnd });
    await owner.post(`/extensions/${(await extend("2027-06-06")).body.id}/approve`);
    expect(await unitOf(booking)).toBe("#2");

    await owner.post(`/bookings/${booking.id}/handover`);
    await owner.post(`/listings/${booking.listingId}/blocks`, {
      ...days("06-07"),
      unitId: (await readCalendar(owner, booking.listingId)).units[1].id,
    });
    expect((await extend("2027-06-07")).status).toBe(422);
  });
});
