import fc from "fast-check";
import { sql } from "kysely";
import { beforeAll, describe, expect, test } from "vitest";

import { CATEGORIES } from "@peer-rental/core/listings";
import { milesBetween, pointAway } from "@peer-rental/core/places";

import { writeState } from "../../src/db/app-state.ts";
import { refreshSearchIndex } from "../../src/modules/search/index.ts";
import { orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const server = serverForSuite();
let owner, renter;
beforeAll(async () => {
  [owner, renter] = [await server.user({ owner: true }), await server.user()];
});

const pathFor = (query) => `/listings?${new URLSearchParams(JSON.parse(JSON.stringify(query)))}`;
const idsFound = async (query) => (await renter.get(pathFor(query))).items.map(({ id }) => id);
const at = ({ lat, lng }) => ({ pickupLat: lat, pickupLng: lng });

test("acceptance 1: a new listing is in My Listings, and in Explore for a renter 10 miles away", async () => {
  const newOwner = await server.user({ owner: true });
  expect((await newOwner.get("/me/listings")).items).toEqual([]);
  const photos = await Promise.all([1, 2, 3].map(() => uploadPhoto(newOwner)));
  const { id } = await createListing(newOwner, { photos, rateDay: 4000 });

  expect((await newOwner.get("/me/listings")).items).toMatchObject([{ id, photos, rateDay: 4000, active: true }]);
  const tenMilesOff = pointAway(AUSTIN, 10, 40);
  const { pickupLat, pickupLng } = await renter.get(`/listings/${id}`);
  const { items } = await renter.get(pathFor(tenMilesOff));
  expect(items).toMatchObject([{ id, rateDay: 4000, photos: [photos[0]], pickupLat, pickupLng }]);
  expect(items[0]).not.toHaveProperty("pickupAddress");
  expect(await idsFound({ ...tenMilesOff, radius: 5 })).toEqual([]);
});

test("acceptance 2: a listing that is turned off is missing from search, and can't be booked", async () => {
  const place = { lat: 35, lng: -100 };
  const { id } = await createListing(owner, at(place));
  await owner.patch(`/listings/${id}`, { active: false });
  expect(await idsFound(place)).toEqual([]);
  expect((await renter.try.post("/checkout", await orderFor(renter, [{ listingId: id }]))).status).toBe(422);
  expect((await renter.get("/bookings")).items).toEqual([]);

  await owner.patch(`/listings/${id}`, { active: true });
  expect(await idsFound(place)).toEqual([id]);
});

test("an edit shows in the search at once", async () => {
  const [from, to] = [
    { lat: 36, lng: -90 },
    { lat: 38, lng: -90 },
  ];
  const { id } = await createListing(owner, at(from));
  await owner.patch(`/listings/${id}`, { ...at(to), title: "Log splitter", rateDay: 900 });
  expect(await idsFound(from)).toEqual([]);
  expect(await idsFound({ ...to, q: "splitter", maxPrice: 900 })).toEqual([id]);
});

test("dates leave out what is blocked or only for sale, without shortening the page", async () => {
  const place = { lat: 42, lng: -95 };
  const list = (fields) => createListing(owner, { ...at(place), ...fields });
  const [blocked, free] = [await list({ rateDay: 100 }), await list({ rateDay: 300 })];
  await list({ forRent: false, rateDay: null, salePrice: 200 });
  await owner.post(`/listings/${blocked.id}/blocks`, { start: "2027-06-03", end: "2027-06-05" });

  expect(await idsFound({ ...place, start: "2027-06-05", end: "2027-06-07", limit: 1 })).toEqual([free.id]);
  expect(await idsFound({ ...place, start: "2027-06-06", end: "2027-06-07" })).toEqual([blocked.id, free.id]);
});

test("with dates, a card has the total that the price route gives, and a visitor sees the same", async () => {
  const [place, dates] = [
    { lat: 33, lng: -105 },
    { start: "2027-06-03", end: "2027-06-05" },
  ];
  const { id } = await createListing(owner, at(place));
  await owner.post(`/listings/${id}/prices`, { start: "2027-06-04", end: "2027-06-04", rateDay: 9000 });
  const { total } = await renter.get(`/listings/${id}/price?${new URLSearchParams(dates)}`);

  expect(total).toBe(20_060);
  expect((await server.stranger.get(pathFor({ ...place, ...dates }))).items).toMatchObject([{ id, total }]);
  expect((await renter.get(pathFor(place))).items[0]).not.toHaveProperty("total");
});

test("instant booking is on the card, and is a filter", async () => {
  const place = { lat: 33, lng: -95 };
  const [asks, instant] = [await createListing(owner, at(place)), await createListing(owner, at(place))];
  await owner.patch(`/listings/${instant.id}/rules`, { instantBook: true });

  expect((await renter.get(pathFor(place))).items).toMatchObject([
    { id: asks.id, instantBook: false },
    { id: instant.id, instantBook: true },
  ]);
  expect(await idsFound({ ...place, instantBook: true })).toEqual([instant.id]);
});

test("listings that an earlier release stored are indexed, and a common word among them keeps price order", async () => {
  const place = { lat: 33, lng: -85 };
  const { id } = await createListing(owner, { ...at(place), category: "tools", title: "Rake", rateDay: 100 });
  await sql`
    insert into listings select copy.* from listings, generate_series(1, 1600) n, jsonb_populate_record(listings,
      jsonb_build_object('id', gen_random_uuid(), 'rate_day', 100 + n, 'public_lat', ${place.lat}::float8 + (n % 2 - 0.5) / 10,
        'title', case when n % 3 = 0 then 'Ladder hook' else '10 ft stepladder' end)) copy
    where listings.id = ${id}`.execute(server.ctx.db);
  await writeState(server.ctx.db, "search-index", "earlier");
  await refreshSearchIndex(server.ctx);

  // The first is read from the index of headings, and the second from that of words.
  for (const q of ["ladder", "10 foot ladder"]) {
    const query = { ...place, q, limit: 3 };
    const first = await renter.get(pathFor(query));
    const second = await renter.get(pathFor({ ...query, cursor: first.nextCursor }));
    expect([...first.items, ...second.items].map(({ rateDay }) => rateDay)).toEqual([101, 102, 104, 105, 107, 108]);
  }
});

test("a word is found whether it is among the cheapest, only among the dearest, or across a cell's edge", async () => {
  const [here, across] = [
    { lat: 44.55, lng: -93.25 },
    { lat: 44.45, lng: -93.25 },
  ];
  const photos = [await uploadPhoto(owner)];
  const list = async (place, title, rateDay) =>
    (await createListing(owner, { ...at(place), title, rateDay, photos })).id;
  const rakes = [];
  for (let n = 0; n < 40; n++) rakes.push(await list(here, "Rake", 1000 + n));
  const [cheapRake, cranes] = [
    await list(across, "Rake", 500),
    [await list(across, "Crane", 9000), await list(here, "Crane", 9500)],
  ];
  await owner.post(`/listings/${rakes[0]}/blocks`, { start: "2027-06-03", end: "2027-06-05" });

  const found = (query) => idsFound({ ...here, limit: 2, ...query });
  expect(await found({ q: "rake" })).toEqual([cheapRake, rakes[0]]);
  expect(await found({ q: "rake", start: "2027-06-04", end: "2027-06-04" })).toEqual([cheapRake, rakes[1]]);
  expect(await found({ q: "crane" })).toEqual(cranes);
});

describe("words", () => {
  const place = { lat: 45, lng: -110 };
  let id;
  beforeAll(async () => {
    const text = { title: "Kid’s Piñata & Mitre-Saw 🎉", description: "Two batteries, a box. 5x8. 相机" };
    ({ id } = await createListing(owner, { ...at(place), ...text }));
  });

  test.each([
    "",
    "  SAW ",
    "saws",
    "pinata",
    "PIÑ",
    "kid's",
    "saw mitre",
    "batteries",
    "boxes",
    "5x8",
    "相机",
    "saw:* | '\\",
    "for rent",
  ])("%j finds it", async (q) => expect(await idsFound({ ...place, q })).toEqual([id]));

  test.each(["drill", "saw drill", "%", "'", "zeppelin"])("%j doesn't", async (q) => {
    expect(await idsFound({ ...place, q })).toEqual([]);
  });
});

test.each([
  ["lat", { lat: "" }],
  ["lng", { lng: 181 }],
  ["radius", { radius: 4 }],
  ["radius", { radius: 101 }],
  ["minPrice", { minPrice: "1e99" }],
  ["maxPrice", { minPrice: 500, maxPrice: 400 }],
  ["end", { start: "2027-06-03" }],
  ["cursor", { cursor: "99999999999_x" }],
  ["q", { q: "a\0b" }],
])("refuses a bad %s", async (path, query) => {
  const { status, body } = await renter.try.get(pathFor({ lat: 30, lng: -97, ...query }));
  expect([status, body.errors[0].path]).toEqual([422, path]);
});

test("page by page, it finds what a scan of every listing finds", async () => {
  const WORDS = ["saw", "auger", "tent", "lens"];
  // A corner of four cells, the antimeridian, and the far north, where cells are narrow.
  const towns = fc.constantFrom({ lat: 40.5, lng: -75 }, { lat: 52, lng: 180 }, { lat: 71.3, lng: -156.8 });
  const points = fc
    .tuple(towns, fc.nat(60), fc.nat(359))
    .map(([town, miles, bearing]) => pointAway(town, miles, bearing));
  const prices = fc.integer({ min: 1, max: 12 }).map((step) => step * 500);
  const maybe = (values) => fc.option(values, { nil: undefined, freq: 2 });

  const entries = fc.record({
    point: points,
    title: fc.subarray(WORDS, { minLength: 1 }).map((words) => words.join(" and ")),
    category: fc.constantFrom(...CATEGORIES.slice(0, 2)),
    offer: fc.oneof(
      fc.record({ rateDay: prices, salePrice: maybe(prices) }),
      fc.record({ forRent: fc.constant(false), rateDay: fc.constant(null), salePrice: prices }),
    ),
    deliveryOptions: fc.subarray([{ label: "Local", maxMiles: 30, fee: 0 }]),
    active: fc.constantFrom(true, true, true, false),
  });
  const photos = [await uploadPhoto(owner)];
  const all = [];
  for (const { point, offer, ...fields } of fc.sample(fc.noBias(entries), { seed: 1, numRuns: 150 })) {
    const { id } = await createListing(owner, { ...at(point), ...offer, ...fields, photos });
    all.push(await renter.get(`/listings/${id}`));
  }

  const scan = (query) => {
    const priceOf = (listing) => (query.forSale || !listing.forRent ? listing.salePrice : listing.rateDay);
    const milesTo = (listing) => milesBetween(query, { lat: listing.pickupLat, lng: listing.pickupLng });
    const hasRange = query.minPrice !== undefined || query.maxPrice !== undefined;
    return all
      .filter(
        (listing) =>
          listing.active &&
          milesTo(listing) <= (query.radius ?? 25) &&
          listing.title.includes(query.q ?? "") &&
          listing.category === (query.category ?? listing.category) &&
          priceOf(listing) >= (query.minPrice ?? 0) &&
          priceOf(listing) <= (query.maxPrice ?? Infinity) &&
          (!query.delivery || listing.deliveryOptions.some(({ maxMiles }) => milesTo(listing) <= maxMiles)) &&
          (query.forSale ? listing.forSale : !hasRange || listing.forRent),
      )
      .sort((a, b) => priceOf(a) - priceOf(b) || (a.id < b.id ? -1 : 1))
      .map(({ id }) => id);
  };

  const searches = fc.record({
    point: points,
    radius: maybe(fc.integer({ min: 5, max: 100 })),
    q: maybe(fc.constantFrom(...WORDS)),
    category: maybe(fc.constantFrom(...CATEGORIES.slice(0, 2))),
    minPrice: maybe(fc.constantFrom(500, 1500, 2500)),
    maxPrice: maybe(fc.constantFrom(2500, 5000)),
    delivery: maybe(fc.boolean()),
    forSale: maybe(fc.boolean()),
    limit: fc.integer({ min: 2, max: 8 }),
  });
  let total = 0;
  for (const { point, ...filters } of fc.sample(fc.noBias(searches), { seed: 2, numRuns: 200 })) {
    const found = [];
    let cursor;
    do {
      const page = await renter.get(pathFor({ ...point, ...filters, cursor }));
      found.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(found, JSON.stringify({ point, filters })).toEqual(scan({ ...point, ...filters }));
    total += found.length;
  }
  expect(total).toBeGreaterThan(400);
});
