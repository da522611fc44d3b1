import { expect, test } from "vitest";

import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const span = { start: "2027-06-03", end: "2027-06-05" };
const offer = async (fields = {}) => createListing(await server.user({ owner: true }), fields);

test("a project starts with all its items or not at all, and lists its bookings after checkout", async () => {
  const renter = await server.user();
  const items = [await offer(), await offer()].map(({ id }) => ({ listingId: id, ...span }));
  const unknown = { ...span, listingId: renter.id };
  expect((await renter.try.post("/projects", { name: "Deck", items: [...items, unknown] })).status).toBe(404);
  expect((await renter.get("/projects")).items).toEqual([]);

  const { id, total } = await renter.post("/projects", { name: "Deck", items });
  expect((await renter.get(`/projects/${id}/bookings`)).items).toEqual([]);
  const { bookings } = await renter.post("/checkout", {
    projectId: id,
    paymentMethodId: await addMethod(renter),
    expectedTotal: total,
  });
  const first = await renter.get(`/projects/${id}/bookings?limit=1`);
  const second = await renter.get(`/projects/${id}/bookings?limit=1&cursor=${first.nextCursor}`);
  expect([...second.items, ...first.items].map((booking) => booking.id)).toEqual(
    bookings.map((booking) => booking.id).sort(),
  );
});

test("similar items are others of the same kind that are free, whatever their make", async () => {
  const viewer = await server.user({ owner: true });
  const wanted = await offer({ title: "Honda EU2200i quiet generator", category: "tools" });
  await offer({ title: "Champion 4000 W generator", category: "tools" });
  await offer({ title: "Generator cover", category: "tools" });
  await createListing(viewer, { title: "My own generator", category: "tools" });
  const busyOwner = await server.user({ owner: true });
  const busy = await createListing(busyOwner, { title: "Busy generator", category: "tools" });
  await busyOwner.post(`/listings/${busy.id}/blocks`, span);

  const { items } = await viewer.get(`/listings/${wanted.id}/similar?${new URLSearchParams(span)}`);
  expect(items.map(({ title }) => title)).toEqual(["Champion 4000 W generator"]);
});
