import { describe, expect, test } from "vitest";

import { milesBetween } from "@peer-rental/core/places";

import { inTransaction } from "../../src/kernel/context.ts";
import { accountDeleted, accountSuspended, updateUser } from "../../src/modules/accounts/index.ts";
import { countListingView } from "../../src/modules/listings/changes.ts";
import { readListing, setListingSold } from "../../src/modules/listings/index.ts";
import { createListing, listingFields } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const pointOf = ({ pickupLat, pickupLng }) => ({ lat: pickupLat, lng: pickupLng });
const pathsOf = ({ body }) => body.errors.map(({ path }) => path);

async function listed(fields?) {
  const owner = await server.user({ owner: true });
  const listing = await createListing(owner, fields);
  return { owner, listing, path: `/listings/${listing.id}` };
}

describe("listing an item", () => {
  test("needs a verified identity", async () => {
    const renter = await server.user();
    const refusal = await renter.try.post("/listings", await listingFields(renter));
    expect([refusal.status, refusal.body.code]).toEqual([403, "not_verified"]);
  });

  test("fills in what is left out or null, and ignores what isn't the owner's to set", async () => {
    const blanks = { description: undefined, deposit: null, rateHour: null, trackerId: " ", deliveryOptions: null };
    const { owner, listing } = await listed({ ...blanks, views: 99, rating: 5, badge: "Best", ownerId: "x" });
    expect(listing).toMatchObject({
      ...{ description: "", deposit: 0, rateHour: null, trackerId: null, deliveryOptions: [], active: true },
      ...{ forRent: true, forSale: false, views: 0, rating: 0, badge: null, ownerId: owner.id },
      ...{ timeZone: "America/Chicago", today: "2027-05-03" },
    });
  });

  test("publishes the owner's own photos, and nobody else's", async () => {
    const { owner, listing, path } = await listed();
    expect((await server.stranger.try.get(listing.photos[0])).status).toBe(200);
    const theirs = await uploadPhoto(await server.user());
    expect(pathsOf(await owner.try.patch(path, { photos: [theirs] }))).toEqual(["photos"]);
  });

  test("a ZIP code stands in for the point, and a new one moves it", async () => {
    const { owner, listing, path } = await listed({ pickupLat: null, pickupLng: null, pickupZip: "80202-1234" });
    expect(listing).toMatchObject({ pickupZip: "80202", timeZone: "America/Denver" });
    expect((await owner.patch(path, { pickupZip: "10001" })).timeZone).toBe("America/New_York");
  });

  test.each([
    ["title", { title: "x".repeat(81) }],
    ["photos", { photos: [] }],
    ["rateDay", { rateDay: undefined }],
    ["rateDay", { rateDay: 40.5 }],
    ["salePrice", { forSale: true }],
    ["forRent", { forRent: false }],
    ["pickupZip", { pickupLat: undefined, pickupLng: undefined }],
    ["pickupZip", { pickupZip: "00000" }],
    ["deliveryOptions", { deliveryOptions: "yes" }],
    [
      "deliveryOptions.1.label",
      { deliveryOptions: ["Local", "local"].map((label) => ({ label, maxMiles: 5, fee: 0 })) },
    ],
  ])("refuses a bad %s", async (field, fields) => {
    const owner = await server.user({ owner: true });
    const refusal = await owner.try.post("/listings", await listingFields(owner, fields));
    expect([refusal.status, pathsOf(refusal)]).toEqual([422, [field]]);
  });
});

describe("editing", () => {
  test("changes only what is sent, and null clears", async () => {
    const deliveryOptions = [{ label: "Local", maxMiles: 10, fee: 1500 }];
    const { owner, listing, path } = await listed({
      rateWeek: 20000,
      deposit: 5000,
      condition: "new",
      deliveryOptions,
    });
    expect(await owner.patch(path, {})).toEqual(listing);
    expect(await owner.patch(path, { title: " Box trailer ", rateWeek: null })).toEqual({
      ...listing,
      title: "Box trailer",
      rateWeek: null,
    });
  });

  test("holds the edited listing to the rules of a new one", async () => {
    const { owner, path } = await listed();
    expect(pathsOf(await owner.try.patch(path, { forSale: true }))).toEqual(["salePrice"]);
  });

  test("is for the owner alone", async () => {
    const { path } = await listed();
    const other = await server.user({ owner: true });
    expect((await other.try.patch(path, { rateDay: 1 })).status).toBe(404);
  });
});

describe("what others see", () => {
  test("no address or tracker, and a point up to half a mile off", async () => {
    const owner = await server.user({ owner: true });
    const renter = await server.user();
    for (let step = 0; step < 12; step++) {
      const listing = await createListing(owner, { pickupLat: 30 + step * 0.0137, trackerId: `seen-${step}` });
      const seen = await renter.get(`/listings/${listing.id}`);
      expect(JSON.stringify(seen)).not.toMatch(/pickupAddress|pickupZip|trackerId/);
      expect(milesBetween(pointOf(seen), pointOf(listing))).toBeGreaterThan(0.04);
      expect(milesBetween(pointOf(seen), pointOf(listing))).toBeLessThan(0.5);
    }
    expect(JSON.stringify(await renter.get(`/users/${owner.id}/listings`))).not.toMatch(/Sample Street|seen-/);
  });

  test("one driveway has one public point, through edits, twins and restarts", async () => {
    const { owner, path } = await listed();
    const renter = await server.user();
    const point = pointOf(await renter.get(path));

    await owner.patch(path, { pickupLat: 31 });
    await server.restart();
    await owner.patch(path, { pickupLat: AUSTIN.lat });
    const twin = await createListing(owner, { pickupLat: AUSTIN.lat + 0.0001 });
    expect(pointOf(await renter.get(path))).toEqual(point);
    expect(pointOf(await renter.get(`/listings/${twin.id}`))).toEqual(point);
  });

  test("views add up", async () => {
    const { owner, listing, path } = await listed();
    await countListingView(server.ctx, listing.id);
    await countListingView(server.ctx, listing.id);
    expect((await owner.get(path)).views).toBe(2);
  });
});

describe("turning off", () => {
  test("support can take a listing down, and only support can let it back", async () => {
    const { owner, path } = await listed();
    const [admin, renter] = [await server.user({ admin: true }), await server.user()];
    expect((await owner.try.post(`/admin${path}/take-down`, { reason: "No" })).status).toBe(403);

    await admin.post(`/admin${path}/take-down`, { reason: "The photos are of another item." });
    expect((await renter.try.get(path)).status).toBe(404);
    expect((await owner.get("/notices")).items[0].body).toContain("The photos are of another item.");
    expect((await owner.try.patch(path, { active: true })).status).toBe(409);

    await admin.post(`/admin${path}/restore`, { reason: "New photos." });
    expect((await owner.patch(path, { active: true })).active).toBe(true);
  });

  test("a sold listing stays off until the sale is undone", async () => {
    const { owner, listing, path } = await listed();
    await setListingSold(server.ctx, listing.id, true);
    expect((await owner.try.patch(path, { active: true })).status).toBe(409);
    expect((await owner.try.patch(path, { offUntil: "2027-06-01" })).status).toBe(409);
    expect((await setListingSold(server.ctx, listing.id, false)).active).toBe(true);
  });

  test("a suspended owner's listings go off and aren't brought back", async () => {
    const { owner, listing } = await listed();
    await updateUser(server.ctx, owner.id, { suspendedAt: server.ctx.clock.now() });
    await inTransaction(server.ctx, (ctx) => accountSuspended.run(ctx, { userId: owner.id }));
    expect((await readListing(server.ctx, listing.id)).active).toBe(false);
    expect((await setListingSold(server.ctx, listing.id, false)).active).toBe(false);
  });

  test("a deleted owner's address is forgotten", async () => {
    const { owner, listing } = await listed();
    await inTransaction(server.ctx, (ctx) => accountDeleted.run(ctx, { userId: owner.id }));
    const row = await readListing(server.ctx, listing.id);
    expect(row).toMatchObject({ active: false, pickupAddress: "", pickupLat: row.publicLat, pickupLng: row.publicLng });
  });

  test("until a date, it comes back at that midnight in its own zone, unless turned off for good", async () => {
    const [back, stays, moved] = [await listed(), await listed(), await listed()];
    expect(pathsOf(await back.owner.try.patch(back.path, { offUntil: "2027-05-03" }))).toEqual(["offUntil"]);
    for (const { owner, path } of [back, stays, moved])
      await owner.patch(path, { active: false, offUntil: "2027-05-10" });
    await back.owner.patch(back.path, { title: "Edited while off" });
    await stays.owner.patch(stays.path, { active: false });
    await moved.owner.patch(moved.path, { pickupZip: "80202" });

    await server.setClock("2027-05-10T04:59:00Z");
    expect(await back.owner.get(back.path)).toMatchObject({ active: false, offUntil: "2027-05-10" });
    await server.setClock("2027-05-10T05:00:00Z");
    expect(await back.owner.get(back.path)).toMatchObject({ active: true, offUntil: null });
    expect((await stays.owner.get(stays.path)).active).toBe(false);
    expect((await moved.owner.get(moved.path)).active).toBe(false);
    await server.skip({ hours: 1 });
    expect((await moved.owner.get(moved.path)).active).toBe(true);
  });
});
