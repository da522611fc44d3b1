import { expect, test } from "vitest";

import { calendarWith } from "../operations/town.ts";
import { newRental } from "../support/bookings.ts";
import { createListing, listingFields } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite();

test("a takedown declines waiting requests, releases their holds, and can't be undone by copying", async () => {
  const { owner, renter, listing, path } = await newRental(server);
  const admin = await server.user({ admin: true });
  await admin.post(`/admin/listings/${listing.id}/take-down`, { reason: "Stolen." });
  await server.sweep();
  expect((await renter.get(path)).status).toBe("declined");
  expect((await server.stranger.get(`/sandbox/provider/${renter.id}`)).held).toBe(0);

  const copy = await owner.try.post("/listings", await listingFields(owner, { copyOf: listing.id }));
  expect([copy.status, (await owner.get("/me/listings")).items.length]).toEqual([409, 1]);
});

test("archiving waits for a booking, then hides the listing everywhere and leaves the booking whole", async () => {
  const { owner, renter, listing, path } = await newRental(server, { listing: { trackerId: "sample-1" } });
  const archive = async (user = owner) => (await user.try.delete(`/listings/${listing.id}`)).status;
  await owner.post(`/listings/${listing.id}/service-records`, {
    title: "Hubs",
    start: "2027-09-01",
    end: "2027-09-01",
  });
  await owner.post(`/listings/${listing.id}/calendar/import`, calendarWith("2027-10-01"), {
    "content-type": "text/calendar",
  });
  for (const move of ["approve", "handover", "return"]) {
    expect(await archive(), `before ${move}`).toBe(409);
    await owner.post(`${path}/${move}`);
  }
  await server.skip({ hours: 48 });
  expect([await archive(renter), await archive(), await archive()]).toEqual([404, 200, 200]);

  const search = `/listings?lat=${AUSTIN.lat}&lng=${AUSTIN.lng}`;
  for (const list of [
    "/me/listings",
    search,
    "/marketing/listings",
    "/tracking",
    "/calendar/fleet",
    "/service-records",
  ]) {
    expect(JSON.stringify(await owner.get(list)), list).not.toContain(listing.id);
  }
  expect(await server.ctx.db.selectFrom("calendarSources").select("id").execute()).toEqual([]);
  expect((await renter.try.get(`/listings/${listing.id}`)).status).toBe(404);
  expect((await owner.try.patch(`/listings/${listing.id}`, { active: true })).status).toBe(404);
  expect((await renter.get(path)).lines[0].title).toBe(listing.title);
  await createListing(owner, { trackerId: "sample-1" });
});

test("archiving waits for a sale", async () => {
  const [owner, buyer] = [await server.user({ owner: true }), await server.user()];
  const { id } = await createListing(owner, { forSale: true, salePrice: 9000 });
  const sale = await buyer.post(`/listings/${id}/buy`, {
    paymentMethodId: await addMethod(buyer),
    expectedTotal: 9000,
  });
  expect((await owner.try.delete(`/listings/${id}`)).status).toBe(409);
  await owner.post(`/sales/${sale.id}/cancel`);
  await owner.delete(`/listings/${id}`);
});

test("archiving waits for a rental made elsewhere", async () => {
  const owner = await server.user({ owner: true });
  const { id } = await createListing(owner);
  await owner.post(`/listings/${id}/outside-rentals`, {
    start: "2027-08-02",
    end: "2027-08-03",
    name: "Sample neighbor",
  });
  expect((await owner.try.delete(`/listings/${id}`)).status).toBe(409);
});
