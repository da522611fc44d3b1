import { expect, test } from "vitest";

import { createListing, listingFields } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

test("a copy takes the original's rental rules, but not its blocks, and never a stranger's", async () => {
  const [owner, stranger] = [await server.user({ owner: true }), await server.user({ owner: true })];
  const { id } = await createListing(owner);
  const rules = await owner.patch(`/listings/${id}/rules`, { handoverDays: [1, 2, 3, 4, 5, 6], turnaroundHours: 24 });
  await owner.post(`/listings/${id}/blocks`, { start: "2027-05-10", end: "2027-05-12" });

  const copy = await createListing(owner, { copyOf: id });
  expect(await owner.get(`/listings/${copy.id}/rules`)).toEqual(rules);
  expect((await owner.get(`/listings/${copy.id}/calendar`)).blocks).toEqual([]);

  expect((await stranger.try.post("/listings", await listingFields(stranger, { copyOf: id }))).status).toBe(404);
  expect((await stranger.get("/me/listings")).items).toEqual([]);
});

test("an owner finds listings by parts of their titles, in any case and order", async () => {
  const owner = await server.user({ owner: true });
  for (const title of ["Dump trailer", "Utility trailer", "Tile saw, 100% wet"]) await createListing(owner, { title });
  const find = async (q: string) =>
    (await owner.get(`/me/listings?q=${encodeURIComponent(q)}`)).items.map(({ title }) => title);

  expect(await find("TRAIL")).toEqual(["Utility trailer", "Dump trailer"]);
  expect(await find(" trailer  dump ")).toEqual(["Dump trailer"]);
  expect(await find("%")).toEqual(["Tile saw, 100% wet"]);
  expect(await find("")).toHaveLength(3);
});
