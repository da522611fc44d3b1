import { expect, test } from "vitest";

import { createListing } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

test("saved listings are one person's own, last saved first, and outlast being turned off but not a takedown", async () => {
  const [owner, renter, admin] = [
    await server.user({ owner: true }),
    await server.user(),
    await server.user({ admin: true }),
  ];
  const ids = [];
  for (let n = 0; n < 3; n++) ids.push((await createListing(owner)).id);
  for (const id of [ids[1], ids[0], ids[2], ids[1]]) await renter.put(`/me/saved-listings/${id}`);
  await owner.patch(`/listings/${ids[0]}`, { active: false });

  const first = await renter.get("/me/saved-listings?limit=2");
  expect(first.items).toMatchObject([
    { id: ids[2], active: true },
    { id: ids[0], active: false },
  ]);
  expect((await renter.get(`/me/saved-listings?cursor=${first.nextCursor}`)).items).toMatchObject([{ id: ids[1] }]);
  expect(await renter.get(`/me/saved-listings/${ids[1]}`)).toEqual({ saved: true });
  expect(await owner.get(`/me/saved-listings/${ids[1]}`)).toEqual({ saved: false });

  await renter.delete(`/me/saved-listings/${ids[1]}`);
  await admin.post(`/admin/listings/${ids[2]}/take-down`, { reason: "Spam." });
  expect((await renter.get("/me/saved-listings")).items).toMatchObject([{ id: ids[0] }]);
  expect((await owner.try.put(`/me/saved-listings/${ids[2]}`)).status).toBe(404);

  await owner.delete(`/listings/${ids[0]}`);
  expect((await renter.get("/me/saved-listings")).items).toEqual([]);
});
