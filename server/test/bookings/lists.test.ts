import { describe, expect, test } from "vitest";

import { referenceOf } from "@peer-rental/core/text";

import { book, bringTo } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { sceneForSuite } from "./scene.ts";

const { server, day, goTo, rental, item } = sceneForSuite();

/** One owner and one renter, with a booking of a separate item for each pair of days. */
async function severalBookings(stage: "requested" | "approved" | "active", spans: number[][]) {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const ids = [];
  for (const [from, to] of spans) {
    const booking = await bringTo(stage, owner, await book(renter, item(await createListing(owner), from, to)));
    ids.push(booking.id);
    await server.skip({ minutes: 1 });
  }
  return { owner, renter, ids };
}

async function pagedIds(user, segment: string, cursor?: string) {
  const { items, nextCursor } = await user.get(
    `/bookings?segment=${segment}&limit=2${cursor ? `&cursor=${cursor}` : ""}`,
  );
  return [...items.map(({ id }) => id), ...(nextCursor ? await pagedIds(user, segment, nextCursor) : [])];
}

describe("the order of bookings", () => {
  test("Upcoming goes by pickup, and pages through ties and past a booking that has left", async () => {
    const { renter, ids } = await severalBookings("approved", [
      [9, 9],
      [4, 20],
      [6, 6],
      [6, 7],
      [3, 3],
    ]);
    expect(await pagedIds(renter, "upcoming")).toEqual([ids[4], ids[1], ids[2], ids[3], ids[0]]);

    await renter.post(`/bookings/${ids[1]}/cancel`);
    expect(await pagedIds(renter, "upcoming", ids[1])).toEqual([ids[2], ids[3], ids[0]]);
  });

  test("Active goes by due time", async () => {
    const { owner, ids } = await severalBookings("active", [
      [0, 5],
      [0, 1],
      [0, 3],
    ]);
    expect(await pagedIds(owner, "active")).toEqual([ids[1], ids[2], ids[0]]);
  });

  test("Requests go by deadline, an extension's included", async () => {
    const { owner, renter, ids } = await severalBookings("requested", [
      [5, 5],
      [7, 7],
      [1, 1],
    ]);
    expect(await pagedIds(owner, "requests")).toEqual([ids[2], ids[0], ids[1]]);

    await owner.post(`/bookings/${ids[0]}/approve`);
    await renter.post(`/bookings/${ids[0]}/extensions`, { newEnd: day(6) });
    expect(await pagedIds(owner, "requests")).toEqual([ids[2], ids[1], ids[0]]);
  });
});

test("support finds a booking by its reference, in either case, and nobody else can", async () => {
  const { renter, booking } = await rental();
  const admin = await server.user({ admin: true });
  const path = (reference) => `/admin/bookings?reference=${reference}`;
  for (const reference of [referenceOf(booking), referenceOf(booking).toLowerCase()]) {
    expect((await admin.get(path(reference))).items).toMatchObject([{ id: booking.id }]);
  }
  expect((await admin.get(path("00000000"))).items).toEqual([]);
  expect((await renter.try.get(path(referenceOf(booking)))).status).toBe(403);
});

test("the Bookings tab counts the requests and extensions that wait for the owner", async () => {
  const { owner, renter, path } = await rental();
  async function waiting(user) {
    // Unseen notices would count too.
    await user.post("/notices/seen", { tab: "Bookings" });
    return (await user.get("/me/badges")).tabs.Bookings ?? 0;
  }
  expect([await waiting(owner), await waiting(renter)]).toEqual([1, 0]);

  await owner.post(`${path}/approve`);
  expect(await waiting(owner)).toBe(0);
  await renter.post(`${path}/extensions`, { newEnd: day(8) });
  expect([await waiting(owner), await waiting(renter)]).toEqual([1, 0]);
  await goTo(1, "10:01");
  expect(await waiting(owner)).toBe(0);
});

test("an owner's upcoming earnings run from approval to completion, and wait for a reported problem", async () => {
  const { owner, path } = await rental({ start: day(1), end: day(3) });
  const upcoming = async () => (await owner.get("/payouts/summary")).upcoming;
  const twoDaysAfter = (time) => new Date(new Date(time).getTime() + 48 * 3_600_000).toISOString();
  expect(await upcoming()).toEqual([]);

  const { lines } = await owner.post(`${path}/approve`);
  expect(await upcoming()).toMatchObject([{ amount: 12_000, expectedAt: twoDaysAfter(lines[0].dueAt) }]);

  await goTo(1);
  await owner.post(`${path}/handover`);
  await owner.post(`${path}/return`);
  expect(await upcoming()).toMatchObject([{ expectedAt: twoDaysAfter(server.ctx.clock.now()), heldBecause: null }]);
  await goTo(3, "10:01");
  expect(await upcoming()).toEqual([]);

  const disputed = await rental({ stage: "approved" });
  await disputed.renter.post(`${disputed.path}/problem`, { description: "The owner doesn't answer." });
  expect((await disputed.owner.get("/payouts/summary")).upcoming).toMatchObject([
    { amount: 12_000, expectedAt: null, heldBecause: "A reported problem is open." },
  ]);
});

test("an open booking keeps both accounts, and once it has ended each takes its own address away", async () => {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const listing = await createListing(owner, { deliveryOptions: [{ label: "In town", maxMiles: 10, fee: 1500 }] });
  const delivery = { deliveryLabel: "In town", deliveryZip: "78704", deliveryAddress: "1 Sample Lane" };
  const { id } = await book(renter, { ...item(listing), ...delivery });
  const addresses = () =>
    server.ctx.db
      .selectFrom("bookingLines")
      .select(["deliveryAddress", "pickup"])
      .where("bookingId", "=", id)
      .execute();

  for (const user of [owner, renter]) {
    await expect(user.delete("/me")).rejects.toThrow(`The booking of ${listing.title} is still open`);
  }
  await owner.post(`/bookings/${id}/decline`);
  expect(await addresses()).toEqual([
    { deliveryAddress: expect.stringContaining("1 Sample Lane"), pickup: expect.anything() },
  ]);

  await renter.delete("/me");
  expect(await addresses()).toEqual([{ deliveryAddress: null, pickup: expect.anything() }]);
  expect((await owner.get(`/bookings/${id}`)).status).toBe("declined");
  await owner.delete("/me");
  expect(await addresses()).toEqual([{ deliveryAddress: null, pickup: null }]);
});
