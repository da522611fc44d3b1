import { expect, test } from "vitest";

import { REVIEW_DAYS } from "@peer-rental/core/reviews";

import { bringTo, newRental, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

const CLAIM_WINDOW = { hours: 48 };
const scoreOf = ({ rating, reviewCount }) => [rating, reviewCount];

async function completedRental() {
  const rental = await newRental(server, { stage: "returned", start: "2027-12-03", end: "2027-12-05" });
  await server.skip(CLAIM_WINDOW);
  return rental;
}

test("each side reviews a completed booking once, and only the renter's review rates the listing", async () => {
  const { owner, renter, listing, path } = await completedRental();
  const taps = await Promise.all(
    [1, 2, 3].map(() => renter.try.post(`${path}/reviews`, { stars: 4, text: " Solid. " })),
  );
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await renter.get(path)).actions).not.toContain("review");
  await owner.post(`${path}/reviews`, { stars: 2 });

  expect(scoreOf(await renter.get(`/listings/${listing.id}`))).toEqual([4, 1]);
  expect(scoreOf(await renter.get(`/users/${owner.id}`))).toEqual([4, 1]);
  expect(scoreOf(await owner.get(`/users/${renter.id}`))).toEqual([2, 1]);
  expect((await owner.get(`/listings/${listing.id}/reviews`)).items).toMatchObject([
    { authorId: renter.id, text: "Solid." },
  ]);
  expect((await owner.get(`/users/${renter.id}/reviews`)).items).toMatchObject([{ side: "owner", stars: 2, text: "" }]);
  expect((await owner.get(`${path}/reviews`)).items).toHaveLength(2);
  expect((await owner.get("/notices")).items[0].title).toBe("You have a new review");
});

test("there is no review before completion, from a stranger, or off the scale", async () => {
  const { renter, path } = await newRental(server, { stage: "returned" });
  expect((await renter.try.post(`${path}/reviews`, { stars: 5 })).status).toBe(409);
  await server.skip(CLAIM_WINDOW);

  const stranger = await server.user();
  expect((await stranger.try.post(`${path}/reviews`, { stars: 1 })).status).toBe(404);
  expect((await stranger.try.get(`${path}/reviews`)).status).toBe(404);
  for (const stars of [0, 6, 4.5, "5", undefined]) {
    expect((await renter.try.post(`${path}/reviews`, { stars })).body.errors).toMatchObject([{ path: "stars" }]);
  }
});

test("reviews that arrive together all count, once for the owner and once for each listing booked", async () => {
  const owner = await server.user({ owner: true });
  const listings = [await createListing(owner), await createListing(owner)];
  const writers = [];
  for (const [position, stars] of [5, 4, 4, 1].entries()) {
    const renter = await server.user();
    const day = `2027-07-1${position * 2}`;
    const items = listings.slice(0, position < 2 ? 2 : 1).map(({ id }) => ({ listingId: id, start: day, end: day }));
    const [booking] = (await renter.post("/checkout", await orderFor(renter, items))).bookings;
    await bringTo("returned", owner, booking);
    for (const writer of [renter, owner]) writers.push(() => writer.post(`/bookings/${booking.id}/reviews`, { stars }));
  }
  await server.skip(CLAIM_WINDOW);
  await Promise.all(writers.map((write) => write()));

  expect(scoreOf(await owner.get("/me"))).toEqual([3.5, 4]);
  expect(scoreOf(await owner.get(`/listings/${listings[0].id}`))).toEqual([3.5, 4]);
  expect(scoreOf(await owner.get(`/listings/${listings[1].id}`))).toEqual([4.5, 2]);
  const first = await owner.get(`/listings/${listings[0].id}/reviews?limit=3`);
  const rest = await owner.get(`/listings/${listings[0].id}/reviews?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ stars }) => stars).sort()).toEqual([1, 4, 4, 5]);
});

test("a deleted account's words go, and its stars stay", async () => {
  const { owner, renter, path } = await completedRental();
  await renter.post(`${path}/reviews`, { stars: 3, text: "I live next door." });
  await renter.delete("/me");
  await server.skip({ days: REVIEW_DAYS });
  expect((await owner.get(`/users/${owner.id}/reviews`)).items).toMatchObject([{ stars: 3, text: "" }]);
});

test("a review and its stars are hidden until the other side's time to write has passed", async () => {
  const { owner, renter, listing, path } = await completedRental();
  await renter.post(`${path}/reviews`, { stars: 1, text: "Rusty." });
  const seenByOwner = async () => ({
    lists: await Promise.all(
      [path, `/users/${owner.id}`, `/listings/${listing.id}`].map(
        async (of) => (await owner.get(`${of}/reviews`)).items.length,
      ),
    ),
    scores: [scoreOf(await owner.get("/me")), scoreOf(await owner.get(`/listings/${listing.id}`))].flat(),
    isToldStars: JSON.stringify(await owner.get("/notices")).includes("1 star"),
  });

  await server.skip({ days: REVIEW_DAYS, minutes: -1 });
  expect(await seenByOwner()).toEqual({ lists: [0, 0, 0], scores: [0, 0, 0, 0], isToldStars: false });
  expect((await renter.get(`${path}/reviews`)).items).toMatchObject([{ hiddenUntil: expect.any(String) }]);

  await server.skip({ minutes: 1 });
  expect(await seenByOwner()).toEqual({ lists: [1, 1, 1], scores: [1, 1, 1, 1], isToldStars: true });
  expect((await owner.try.post(`${path}/reviews`, { stars: 1 })).status).toBe(409);
  expect((await owner.get(path)).actions).not.toContain("review");
});

test("a reported review reaches support, who can take it out of the ratings", async () => {
  const { owner, renter, listing, path } = await completedRental();
  const admin = await server.user({ admin: true });
  const { id } = await renter.post(`${path}/reviews`, { stars: 1, text: "Insults." });
  const report = () => owner.try.post("/reports", { subject: "review", id, reason: "Abusive." });
  expect((await report()).status).toBe(404);
  await owner.post(`${path}/reviews`, { stars: 3 });
  expect((await report()).status).toBe(200);
  const flags = async () => (await admin.get(`/admin/flags?userId=${renter.id}`)).items;
  expect(await flags()).toMatchObject([{ reviewId: id, reason: "Abusive.\n\nThe 1-star review: Insults." }]);

  await admin.post(`/admin/reviews/${id}/remove`, { reason: "It is abusive." });
  expect([await flags(), (await owner.get(`/listings/${listing.id}/reviews`)).items]).toEqual([[], []]);
  expect([scoreOf(await owner.get("/me")), scoreOf(await owner.get(`/listings/${listing.id}`))].flat()).toEqual([
    0, 0, 0, 0,
  ]);
});
