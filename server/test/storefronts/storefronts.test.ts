import { expect, test } from "vitest";

import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite({ environment: { PUBLIC_URL: "https://rent.example.com/" } });
const newOwner = (displayName?) => server.user({ owner: true, displayName });

test("the page shows active listings to anyone, with link previews and without the address", async () => {
  const owner = await newOwner();
  const listing = await createListing(owner);
  await createListing(owner, { title: "Resting saw", active: false });
  const banner = await uploadPhoto(owner);
  expect(await owner.put("/me/storefront", { slug: " Peña's Tools ", bio: "Hello", banner })).toMatchObject({
    url: "https://rent.example.com/s/penas-tools",
  });

  const page = await server.stranger.get("/s/Penas-Tools");
  expect(page).toContain(`href="/l/${listing.id}"`);
  expect(page).toContain(`<meta property="og:image" content="https://rent.example.com${banner}">`);
  expect(page).not.toMatch(/Resting saw|Sample Street|<script/);
  expect((await server.stranger.try.get(banner)).status).toBe(200);
  expect((await server.stranger.try.get("/s/penas-tools/code.png")).headers.get("content-type")).toBe("image/png");
  expect((await owner.put("/me/storefront", { slug: "penas-tools", bio: "Again" })).banner).toBe(banner);
});

test("markup in a name, title or bio stays text", async () => {
  const owner = await newOwner("<u>Sample</u>");
  await createListing(owner, { title: '<b title="x">Saw</b>' });
  await owner.put("/me/storefront", { slug: "marked-up", bio: '"><i>Tools & more</i>' });
  for (const path of ["/s/marked-up", "/s/marked-up/flyer"])
    expect(await server.stranger.get(path)).not.toMatch(/<[ubi][ >]/);
  expect(await server.stranger.get("/s/marked-up")).toContain("&quot;&gt;&lt;i&gt;Tools &amp; more&lt;/i&gt;");
});

test("a slug belongs to one owner, whatever its case", async () => {
  const owners = [await newOwner(), await newOwner()];
  const answers = await Promise.all(
    ["oak-hill", "OAK-Hill"].map((slug, position) => owners[position].try.put("/me/storefront", { slug })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(answers.find(({ status }) => status === 422).body.errors[0].path).toBe("slug");
});

test("a renter has no storefront, and an unknown one is a page that leads on", async () => {
  expect((await (await server.user()).try.put("/me/storefront", { slug: "not-yet" })).status).toBe(403);
  const { status, body } = await server.stranger.try.get("/s/not-yet");
  expect(status).toBe(404);
  expect(body).toContain("Find equipment near you");
});

test("promotions show on the storefront and the card, and leave the order of search alone", async () => {
  const owner = await newOwner();
  const dear = await createListing(owner, { title: "Dear tent", category: "event", rateDay: 9000 });
  await createListing(owner, { title: "Cheap tent", category: "event", rateDay: 1000 });
  await owner.put("/me/storefront", { slug: "tents" });
  await owner.patch(`/marketing/listings/${dear.id}`, { featured: true, badged: true });

  expect(await server.stranger.get("/s/tents")).toMatch(
    /Featured.*Owner&#39;s pick.*Dear tent.*More equipment.*Cheap tent/s,
  );
  const { items } = await owner.get(`/listings?lat=${AUSTIN.lat}&lng=${AUSTIN.lng}&category=event`);
  expect(items.map(({ title, badge }) => [title, badge])).toEqual([
    ["Cheap tent", null],
    ["Dear tent", "Owner's pick"],
  ]);
  expect((await (await newOwner()).try.patch(`/marketing/listings/${dear.id}`, { badged: false })).status).toBe(404);
});

test("a person counts as one view a day, and the owner as none", async () => {
  const [owner, visitor] = [await newOwner(), await server.user()];
  const { id } = await createListing(owner);
  for (const viewer of [owner, visitor, visitor]) await viewer.get(`/listings/${id}`);
  await server.skip({ days: 1 });
  await visitor.get(`/listings/${id}`);
  expect((await owner.get("/marketing/listings")).items).toMatchObject([{ id, views: 2, bookings: 0 }]);
});

test("an old address leads to the new one, and no rival can take it", async () => {
  const [owner, rival] = [await server.user({ owner: true }), await server.user({ owner: true })];
  const save = (user, slug) => user.try.put("/me/storefront", { slug });
  const leadsTo = async (slug) => (await server.stranger.try.get(`/s/${slug}`)).headers.get("location");
  for (const slug of ["printed", "renamed", "latest"]) await save(owner, slug);
  expect([await leadsTo("printed"), await leadsTo("Renamed")]).toEqual(["/s/latest", "/s/latest"]);
  expect((await save(rival, "printed")).body.errors).toMatchObject([{ path: "slug" }]);

  await save(owner, "printed");
  expect([await leadsTo("printed"), await leadsTo("latest")]).toEqual([null, "/s/printed"]);
  await owner.delete("/me");
  expect([(await server.stranger.try.get("/s/printed")).status, (await save(rival, "printed")).status]).toEqual([
    404, 422,
  ]);
});

test("a field that a save leaves out stays as it is", async () => {
  const owner = await newOwner();
  expect((await owner.try.put("/me/storefront", { bio: "Hello" })).body.errors).toMatchObject([{ path: "slug" }]);
  await owner.put("/me/storefront", { slug: "first-address", bio: "Hello" });
  expect(await owner.put("/me/storefront", { slug: "second-address" })).toMatchObject({ bio: "Hello" });
  expect(await owner.put("/me/storefront", { bio: "Bye" })).toMatchObject({ slug: "second-address", bio: "Bye" });
  expect(await owner.put("/me/storefront", {})).toMatchObject({ slug: "second-address", bio: "Bye" });
});
