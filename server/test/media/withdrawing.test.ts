import fs from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { pruneLoosePhotos } from "../../src/modules/media/erasing.ts";
import { newRental } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

const isPublic = async (url: string) => (await server.stranger.try.get(url)).status === 200;
const filesOf = (url: string) =>
  fs.readdirSync(path.join(server.dataDir, "media", url.slice(-2))).filter((name) => name.startsWith(url.slice(-36)));

test("a photo stays public until the last place that shows it lets go", async () => {
  const owner = await server.user({ owner: true });
  const [shared, other] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  const listings = [await createListing(owner, { photos: [shared] }), await createListing(owner, { photos: [shared] })];
  await owner.patch("/me", { avatarUrl: shared });
  await owner.put("/me/storefront", { slug: "sample-yard", banner: shared });

  for (const letGo of [
    ...listings.map(
      ({ id }) =>
        () =>
          owner.patch(`/listings/${id}`, { photos: [other] }),
    ),
    () => owner.patch("/me", { avatarUrl: null }),
    () => owner.put("/me/storefront", { slug: "sample-yard", banner: null }),
  ]) {
    expect(await isPublic(shared)).toBe(true);
    await letGo();
  }
  expect([await isPublic(shared), await isPublic(other)]).toEqual([false, true]);
});

test("a removed photo gives way in bookings and leaves the disk, as do a deleted owner's", async () => {
  const { owner, renter, listing, path } = await newRental(server);
  const [[first], second] = [listing.photos, await uploadPhoto(owner)];
  await owner.patch(`/listings/${listing.id}`, { photos: [second] });
  expect((await renter.get(path)).lines[0].photo).toBe(second);

  await server.skip({ days: 8 });
  await pruneLoosePhotos.run({ ...server.ctx, settings: { ...server.ctx.settings, mode: "serve" } }, "");
  await server.sweep();
  expect([filesOf(first).length, filesOf(second).length]).toEqual([0, 2]);

  await owner.delete("/me");
  await server.sweep();
  expect((await renter.get(path)).lines[0].photo).toBeNull();
  expect([await isPublic(second), filesOf(second)]).toEqual([false, []]);
});
