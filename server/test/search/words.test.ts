import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";

import { pointAway } from "@peer-rental/core/places";
import { describeSearched } from "@peer-rental/core/search";

import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { serverForSuite } from "../support/server.ts";
import { EXAMPLES, HELD_BACK, type Labelled, STOCK } from "./labelled-queries.ts";

const server = serverForSuite();
const YARD = { lat: 40.2, lng: -100.2 };
const kinds = new Map<string, string>();
let owner, photos;

const list = ({ lat, lng }, title, fields = {}) =>
  createListing(owner, {
    pickupLat: lat,
    pickupLng: lng,
    category: "tools",
    description: "",
    title,
    photos,
    ...fields,
  });
const ask = (path, query) => server.stranger.get(`${path}?${new URLSearchParams({ ...YARD, ...query })}`);
const search = (query) => ask("/listings", query);
const titlesOf = ({ items }) => items.map(({ title }) => title);

beforeAll(async () => {
  owner = await server.user({ owner: true });
  photos = [await uploadPhoto(owner)];
  for (const [kind, lines] of Object.entries(STOCK)) {
    for (const [title, description = ""] of lines.map((line) => line.split(" :: "))) {
      kinds.set((await list(YARD, title, { description, rateDay: 500 + 100 * kinds.size })).id, kind);
    }
  }
});

async function score([q, kind, title = ""]: Labelled) {
  const { items } = await search({ q });
  const right = items.filter(({ id }) => kinds.get(id) === kind);
  return { isFound: right.some((item) => item.title.includes(title)), right: right.length, shown: items.length };
}

test.each(EXAMPLES)("%j finds only what was meant", async (...example) => {
  const { isFound, right, shown } = await score(example as Labelled);
  expect({ isFound, right }).toEqual({ isFound: true, right: shown });
});

test("of searches that it was not tuned to, 75% find their item, with 88% of results of the right kind", async () => {
  const scores = await Promise.all(HELD_BACK.map(score));
  const sum = (field) => scores.reduce((total, one) => total + Number(one[field]), 0);
  expect(sum("isFound") / scores.length).toBeGreaterThanOrEqual(0.75);
  expect(sum("right") / sum("shown")).toBeGreaterThanOrEqual(0.88);
});

test.each([
  ["purple generator", "Showing generators. None mention “purple”."],
  ["quiet generator for camping", "Showing generators. None mention “camping”."],
  ["compresor", "Showing compressors."],
  ["bobcat", "Showing skid steers."],
  ["dewlat saw", "Showing results for “dewalt saw”."],
  ["dump trailer", "No dump trailers nearby. Showing trailers."],
  ["table saw", "No table saws nearby. These listings mention your words."],
  ["gas generators", undefined],
])("%j says what was searched", async (q, sentence) => {
  const { searched } = await search({ q });
  expect(searched && describeSearched(searched)).toBe(sentence);
});

test("a category's name finds the category, and a word that is still being typed finds its ending", async () => {
  expect((await search({ q: "tools", limit: 100 })).items).toHaveLength(kinds.size);
  expect(titlesOf(await search({ q: "theod" }))).toEqual(["Topcon digital theodolite"]);
});

test("an English word is not taken for a typo of another", async () => {
  for (const q of ["trainer", "latter", "tend"]) expect(titlesOf(await search({ q }))).toEqual([]);
});

test("later pages keep the first page's reading, though a better match has been listed meanwhile", async () => {
  const place = { lat: 42.2, lng: -100.2 };
  for (const n of [1, 2, 3]) await list(place, `Makita planer ${n}`, { rateDay: 1000 * n });
  await list(place, "Bosch planer", { rateDay: 2500 });
  const query = { ...place, q: "purple makkita planer", limit: 2 };
  const first = await search(query);
  await list(place, "Purple Makkita planer", { rateDay: 9000 });

  const second = await search({ ...query, cursor: first.nextCursor });
  expect([...titlesOf(first), ...titlesOf(second)]).toEqual([1, 2, 3].map((n) => `Makita planer ${n}`));
  expect(second.searched).toEqual(first.searched);
});

test("no text breaks a title or a search", async () => {
  const pieces = fc.constantFrom(
    ..."saw with for and 1/0 0 .5 x ' \" \\ : * & | ! ( ft constructor __proto__ ½ 相 -".split(" "),
  );
  const texts = fc
    .array(fc.tuple(pieces, fc.constantFrom("", " ")), { maxLength: 6 })
    .map((all) => all.flat().join(""));
  const place = { lat: 44.2, lng: -100.2 };
  for (const text of fc.sample(texts, { seed: 3, numRuns: 40 })) {
    await list(place, `Item ${text}`, { description: text });
    expect((await search({ ...place, q: `item ${text}` })).items.length, text).toBeGreaterThan(0);
  }
});

describe("an empty search", () => {
  const place = { lat: 46.2, lng: -100.2 };
  const dates = { start: "2027-06-03", end: "2027-06-04" };
  beforeAll(async () => {
    const { id } = await list(place, "Generator", { rateDay: 5000 });
    await owner.post(`/listings/${id}/blocks`, dates);
    await list(place, "Generator cover", { rateDay: 500 });
    await list(pointAway(place, 40, 0), "Canoe", { category: "adventure" });
  });

  test.each([
    [{ q: "generator", ...dates, minPrice: 100 }, "filters", ["dates"], null],
    [{ q: "generator", ...dates, maxPrice: 900 }, "filters", ["dates", "price"], null],
    [{ q: "canoe" }, "distance", [], 50],
    [{ category: "adventure" }, "distance", [], 50],
    [{ q: "generator", category: "adventure" }, "filters", ["category"], null],
    [{ q: "canoe", forSale: true }, "distance", ["forSale"], 50],
    [{ q: "zeppelin", delivery: true }, "words", [], null],
    [{ q: "zeppelin", lat: 10 }, "distance", [], null],
  ])("%j is put down to %s", async (query, cause, filters, radius) => {
    expect((await search({ ...place, ...query })).items).toEqual([]);
    expect(await ask("/search/remedy", { ...place, ...query })).toEqual({ cause, filters, radius });
  });
});
