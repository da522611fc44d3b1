import { expect, test } from "vitest";

import { writeSitemap } from "../../src/modules/storefronts/sitemap.ts";
import { newRental } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { serverForSuite } from "../support/server.ts";

const ORIGIN = "https://rent.example.com";
const server = serverForSuite({ environment: { PUBLIC_URL: ORIGIN } });
const statusOf = async (path: string) => (await server.stranger.try.get(path)).status;
const addressesIn = (xml: string) =>
  [...xml.matchAll(/<loc>(.*?)<\/loc>/g)].map(([, url]) => url.replace("&amp;", "&"));

test("a visitor gets what a signed-in stranger gets, except the tracker's position", async () => {
  const { listing, booking } = await newRental(server, { stage: "approved" });
  const signedIn = await server.user();
  const path = `/listings/${listing.id}`;
  await signedIn.get(path);
  for (const part of ["", "/reviews", `/calendar?extending=${booking.id}`, "/price?start=2027-06-04&end=2027-06-06"]) {
    expect(await server.stranger.get(path + part), part).toEqual(await signedIn.get(path + part));
  }
  expect((await server.stranger.get(path)).pickupAddress).toBeUndefined();
  expect(await statusOf(`${path}/position`)).toBe(401);
});

test("a visitor has no home to deliver to, so the price asks for a ZIP code", async () => {
  const deliveryOptions = [{ label: "In town", maxMiles: 20, fee: 1500 }];
  const { id } = await createListing(await server.user({ owner: true }), { deliveryOptions });
  const path = `/listings/${id}/price?start=2027-06-03&end=2027-06-05&deliveryLabel=In+town`;
  expect((await server.stranger.try.get(path)).body.errors).toMatchObject([{ path: "deliveryZip" }]);
  expect((await server.stranger.get(`${path}&deliveryZip=78701`)).deliveryFee).toBe(1500);
});

test("the largest listing's page is small, has a preview and structured data, and keeps text as text", async () => {
  const owner = await server.user({ owner: true });
  const photos = [await uploadPhoto(owner)];
  const title = '</script><b>"Saw"</b>';
  const description = '"<'.repeat(1000);
  const { id } = await createListing(owner, {
    title,
    description,
    photos,
    rateDay: 4050,
    forSale: true,
    salePrice: 90_000,
  });
  await owner.put("/me/storefront", { slug: "saw-shop" });

  const page = await server.stranger.get(`/l/${id}`);
  expect(Buffer.byteLength(page)).toBeLessThan(100_000);
  expect(page).toContain(`<meta property="og:image" content="${ORIGIN}${photos[0]}">`);
  expect(page).toContain(`href="/app/explore/listing/${id}"`);
  expect(page).toContain('href="/s/saw-shop"');
  expect(page).toContain("Austin, TX");
  expect(page).not.toMatch(/<b>|Sample Street|<script(?! type="application\/ld\+json")/);
  expect(JSON.parse(/ld\+json">(.*?)<\/script>/.exec(page)[1])).toMatchObject({
    name: title,
    description,
    offers: [{ price: "40.50", priceSpecification: { unitCode: "DAY" } }, { price: "900.00" }],
  });
  expect(await server.stranger.get("/storefronts/Saw-Shop")).toMatchObject({ owner: { id: owner.id } });
});

test("a listing that is off, taken down or archived has no page, and is not in the sitemap", async () => {
  const [owner, admin] = [await server.user({ owner: true }), await server.user({ admin: true })];
  const [on, off, takenDown, archived] = await Promise.all([1, 2, 3, 4].map(() => createListing(owner)));
  await owner.patch(`/listings/${off.id}`, { active: false });
  await admin.post(`/admin/listings/${takenDown.id}/take-down`, { reason: "Unsafe." });
  await owner.delete(`/listings/${archived.id}`);

  const addresses = addressesIn(await server.stranger.get("/sitemap.xml"));
  expect(addresses).toContain(`${ORIGIN}/l/${on.id}`);
  for (const id of [off.id, takenDown.id, archived.id, on.id.slice(0, 20)]) {
    expect(await server.stranger.try.get(`/l/${id}`)).toMatchObject({
      status: 404,
      body: expect.stringContaining("<h1>"),
    });
    expect(addresses).not.toContain(`${ORIGIN}/l/${id}`);
  }
  for (const { id } of [takenDown, archived]) expect(await statusOf(`/listings/${id}`)).toBe(404);
  expect(await server.stranger.get("/robots.txt")).toContain(`Sitemap: ${ORIGIN}/sitemap.xml`);
});

test("a large sitemap is an index, whose parts name every listing once, even one that came later", async () => {
  const owner = await server.user({ owner: true });
  for (let count = 0; count < 5; count++) await createListing(owner);
  const before = addressesIn(await server.stranger.get("/sitemap.xml"));
  await server.skip({ hours: 2 });
  const index = await writeSitemap(server.ctx, ORIGIN, {}, 2);
  const later = await createListing(owner);

  expect(index).toContain("<sitemapindex");
  expect(addressesIn(index)).toHaveLength(Math.ceil(before.length / 2));
  const parts = await Promise.all(addressesIn(index).map((url) => server.stranger.get(url.slice(ORIGIN.length))));
  expect(parts.flatMap(addressesIn)).toEqual([...before, `${ORIGIN}/l/${later.id}`]);
});
