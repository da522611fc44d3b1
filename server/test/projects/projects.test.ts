import { beforeAll, describe, expect, test } from "vitest";

import { MAX_PROJECT_ITEMS } from "@peer-rental/core/projects";

import { addQuotedItems } from "../../src/modules/projects/index.ts";
import { createListing } from "../support/listings.ts";
import { fillCart } from "../support/projects.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const RATES = { rateHour: 800, rateDay: 4000, rateWeek: 15_000 };
const IN_TOWN = { label: "In town", maxMiles: 10, fee: 1500 };
const JUNE_3_TO_5 = { start: "2027-06-03", end: "2027-06-05" };
const DALLAS = "75201";

let owner, renter, trailer;
beforeAll(async () => {
  [owner, renter] = [await server.user({ owner: true }), await server.user()];
  trailer = await createListing(owner, { ...RATES, deposit: 20_000, deliveryOptions: [IN_TOWN] });
});

const addQuoted = (name, lines) =>
  addQuotedItems(server.ctx, name, { id: server.ctx.newId(), renterId: renter.id, expiresAt: new Date("2030"), lines });

describe("a listing's price", () => {
  const ask = (query) =>
    renter.try.get(`/listings/${trailer.id}/price?${new URLSearchParams({ ...JUNE_3_TO_5, ...query })}`);

  test("has its fees, its deposit and its reason", async () => {
    expect((await ask({})).body).toMatchObject({
      subtotal: 12_000,
      serviceFee: 1200,
      protectionFee: 960,
      deliveryFee: 0,
      total: 14_160,
      deposit: 20_000,
      problem: null,
    });
    expect((await ask({ end: "2027-06-06" })).body.reason).toBe("A week is cheaper than 4 days");
  });

  test("adds delivery, however the option and the ZIP code are typed", async () => {
    const { body } = await ask({ deliveryLabel: " in TOWN", deliveryZip: "78701-1234" });
    expect(body).toMatchObject({ deliveryFee: 1500, total: 15_660 });
    expect((await ask({ deliveryLabel: "In town" })).body.total).toBe(15_660);
  });

  test.each([
    [{ deliveryLabel: "In town", deliveryZip: DALLAS }, "deliveryZip", "too far"],
    [{ deliveryLabel: "In town", deliveryZip: "00000" }, "deliveryZip", "don't know"],
    [{ deliveryLabel: "By air", deliveryZip: "78701" }, "deliveryLabel", "doesn't offer"],
    [{ end: "2027-06-02" }, "end", "after the start"],
    [{ end: "2027-06-05T10:00" }, "end", "two dates"],
  ])("refuses %o at its field", async (query, path, words) => {
    const { status, body } = await ask(query);
    expect([status, body.errors]).toEqual([422, [{ path, message: expect.stringContaining(words) }]]);
  });
});

describe("a project", () => {
  test("has one bill for each owner, with fees rounded once on each", async () => {
    const other = await server.user({ owner: true });
    const listings = [];
    for (const lister of [owner, other, owner]) listings.push(await createListing(lister, { rateDay: 1005 }));
    const project = await fillCart(
      renter,
      listings.map(({ id }) => ({ listingId: id, end: "2027-06-03" })),
    );

    expect(project.bills.map((bill) => [bill.owner.id, bill.total])).toEqual([
      [owner.id, 2372],
      [other.id, 1186],
    ]);
    expect(project.total).toBe(3558);
    expect((await renter.get("/projects")).items[0]).toMatchObject({ id: project.id, total: 3558 });
  });

  test("takes items that can't be booked, and says why on each", async () => {
    const off = await createListing(owner);
    await owner.patch(`/listings/${off.id}`, { active: false });
    const forSale = await createListing(owner, { forRent: false, forSale: true, salePrice: 50_000 });
    const july = { listingId: trailer.id, start: "2027-07-01", end: "2027-07-01" };
    const { items } = await fillCart(renter, [
      { listingId: trailer.id },
      { listingId: trailer.id, start: "2027-06-05", end: "2027-06-07" },
      { listingId: off.id },
      { listingId: forSale.id },
      { ...july, deliveryLabel: "In town", deliveryZip: DALLAS },
    ]);

    expect(items.map((item) => item.problem)).toEqual([
      null,
      expect.stringContaining("your other dates"),
      expect.stringContaining("turned off"),
      expect.stringContaining("not for rent"),
      expect.stringContaining("too far"),
    ]);
    expect((await fillCart(owner, [july])).items[0].problemCode).toBe("own_listing");
  });

  test("says when blocked dates are next free, and still prices them", async () => {
    const { id } = await createListing(owner);
    const project = await fillCart(renter, [{ listingId: id }]);
    await owner.post(`/listings/${id}/blocks`, { start: "2027-06-05", end: "2027-06-08" });

    expect((await renter.get(`/projects/${project.id}`)).items).toMatchObject([
      { problem: expect.stringContaining("Next free: Jun 9"), problemCode: "dates_unavailable", subtotal: 12_000 },
    ]);
  });

  test("keeps a quoted price for its own dates only", async () => {
    const line = { listingId: trailer.id, ...JUNE_3_TO_5, price: 9000 };
    const { id } = await addQuoted("Deck", [line]);
    const { items, total } = await renter.get(`/projects/${id}`);
    const change = (fields) => renter.put(`/projects/${id}/items/${items[0].id}`, { ...JUNE_3_TO_5, ...fields });

    expect(total).toBe(10_620);
    expect(await change({ deliveryLabel: "In town" })).toMatchObject({ subtotal: 9000, deliveryFee: 1500 });
    expect(await change({ end: "2027-06-30" })).toMatchObject({ subtotal: 60_000, deliveryFee: 0 });
    expect((await change({})).subtotal).toBe(12_000);
  });

  test("can be renamed, emptied and deleted by its renter alone", async () => {
    const project = await fillCart(renter, [{ listingId: trailer.id }]);
    const [path, itemId] = [`/projects/${project.id}`, project.items[0].id];
    const owners = await fillCart(owner, []);
    const attempts = await Promise.all([
      owner.try.get(path),
      owner.try.patch(path, { name: "Mine" }),
      owner.try.delete(path),
      owner.try.post(`${path}/items`, { listingId: trailer.id, ...JUNE_3_TO_5 }),
      owner.try.put(`${path}/items/${itemId}`, JUNE_3_TO_5),
      owner.try.delete(`/projects/${owners.id}/items/${itemId}`),
    ]);
    expect(attempts.map(({ status }) => status)).toEqual(Array(6).fill(404));

    expect((await renter.patch(path, { name: "  Patio " })).name).toBe("Patio");
    expect(await renter.delete(`${path}/items/${itemId}`)).toMatchObject({ items: [], bills: [], total: 0 });
    await renter.delete(path);
    expect((await renter.try.get(path)).status).toBe(404);
  });

  test("refuses an item past its limit", async () => {
    const line = { listingId: trailer.id, ...JUNE_3_TO_5, price: 100 };
    const { id } = await addQuoted("Full", Array(MAX_PROJECT_ITEMS).fill(line));
    const { status, body } = await renter.try.post(`/projects/${id}/items`, line);
    expect([status, body.message]).toEqual([422, expect.stringContaining("at most 50")]);
  });
});
