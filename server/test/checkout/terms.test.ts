import { expect, test } from "vitest";

import { book, bringTo, orderFor } from "../support/bookings.ts";
import { days } from "../support/calendar.ts";
import { createListing } from "../support/listings.ts";
import { fillCart } from "../support/projects.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

async function scene(rules = {}, fields = {}) {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const { id: listingId } = await createListing(owner, fields);
  const setRules = (changes) => owner.patch(`/listings/${listingId}/rules`, changes);
  await setRules(rules);
  return { owner, renter, listingId, setRules, order: await orderFor(renter, [{ listingId }]) };
}

test("an owner who requires a checked ID rents only to those who have one", async () => {
  const { renter, listingId, order } = await scene({ renterIdRequired: true });
  expect((await renter.get(`/projects/${order.projectId}`)).items[0].problemCode).toBe("id_required");
  expect(await renter.try.post("/checkout", order)).toMatchObject({ status: 422, body: { code: "id_required" } });
  expect((await book(await server.user({ owner: true }), { listingId })).status).toBe("requested");
});

test("terms are accepted as they stand, and the booking keeps that text", async () => {
  const { renter, order, setRules } = await scene({ rentalTerms: "No towing over 55 mph." });
  const version = async () => (await renter.get(`/projects/${order.projectId}`)).termsVersion;
  const first = await version();
  expect((await renter.try.post("/checkout", order)).body.errors[0].path).toBe("acceptedTerms");

  await setRules({ rentalTerms: "Sweep it out." });
  expect((await renter.try.post("/checkout", { ...order, acceptedTerms: first })).status).toBe(409);
  const { bookings } = await renter.post("/checkout", { ...order, acceptedTerms: await version() });

  await setRules({ rentalTerms: "" });
  expect((await renter.get(`/bookings/${bookings[0].id}`)).lines[0].rentalTerms).toBe("Sweep it out.");
});

test("a note reaches its own owner and no other", async () => {
  const [first, second] = [await scene(), await scene()];
  const order = await orderFor(first.renter, [{ listingId: first.listingId }, { listingId: second.listingId }]);
  const notes = [{ ownerId: second.owner.id, text: " I have a 2-inch hitch. " }];
  const { bookings } = await first.renter.post("/checkout", { ...order, notes });
  expect(bookings.map(({ timeline }) => timeline[0].note)).toEqual([null, "I have a 2-inch hitch."]);
});

test("approval shows the whole address, and the pickup instructions as they stand", async () => {
  const { owner, renter, listingId } = await scene({}, { pickupZip: "78701", pickupInstructions: "Gate code 1234" });
  const request = await book(renter, { listingId });
  expect(JSON.stringify([request, await renter.get(`/listings/${listingId}`)])).not.toContain("Gate code");

  await bringTo("approved", owner, request);
  await owner.patch(`/listings/${listingId}`, { pickupInstructions: "Gate code 5678" });
  expect((await renter.get(`/bookings/${request.id}`)).lines[0].pickup).toMatchObject({
    address: "1 Sample Street, Austin, TX 78701",
    instructions: "Gate code 5678",
  });
});

test("a renter who has asked for an item and dates already is warned, and nobody else", async () => {
  const { renter, listingId } = await scene();
  await book(renter, { listingId });
  const warningFor = async (user, span) => (await fillCart(user, [{ listingId, ...span }])).items[0].warning;
  expect(await warningFor(renter, days("06-05", "06-07"))).toContain("already asked for this item for Jun 3–5");
  expect(await warningFor(renter, days("06-06"))).toBeNull();
  expect(await warningFor(await server.user(), days("06-03", "06-05"))).toBeNull();
});
