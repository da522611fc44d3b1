import { describe, expect, test } from "vitest";

import { times } from "../support/at-once.ts";
import { book, bringTo } from "../support/bookings.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

const PRICE = 90_000;

async function forSale(server, fields?) {
  const owner = await server.user({ owner: true });
  const listing = await createListing(owner, { forSale: true, salePrice: PRICE, ...fields });
  async function shopper(token?) {
    const user = await server.user();
    const paymentMethodId = await addMethod(user, token);
    const buy = (headers?, expectedTotal = PRICE) =>
      user.try.post(`/listings/${listing.id}/buy`, { paymentMethodId, expectedTotal }, headers);
    return { ...user, buy, totals: () => providerTotals(server, user) };
  }
  return { owner, listing, shopper, isActive: async () => (await owner.get(`/listings/${listing.id}`)).active };
}

describe("a sale", () => {
  const server = serverForSuite();

  test("gives the buyer the address only once the seller confirms, and follows corrections until the handover", async () => {
    const { owner, listing, shopper } = await forSale(server);
    const [prier, buyer] = [await shopper(), await shopper()];
    const { body: first } = await prier.buy();
    expect((await prier.try.post(`/sales/${first.id}/confirm`)).status).toBe(403);
    const seen = [first, await prier.get(`/listings/${listing.id}`), await prier.post(`/sales/${first.id}/cancel`)];
    expect(JSON.stringify(seen)).not.toContain("1 Sample Street");

    const path = `/sales/${(await buyer.buy()).body.id}`;
    const moveTo = (pickupAddress) => owner.patch(`/listings/${listing.id}`, { pickupAddress });
    await moveTo("2 Sample Street");
    await owner.post(`${path}/confirm`);
    expect((await buyer.get(path)).pickupAddress).toBe("2 Sample Street");
    await moveTo("3 Sample Street");
    expect((await buyer.get("/notices")).items[0].title).toMatch(/^New address/);
    await owner.post(`${path}/handover`);
    expect((await buyer.get(path)).pickupAddress).toBe("3 Sample Street");
    await server.skip({ hours: 48 });
    expect((await buyer.get(path)).pickupAddress).toBeNull();
  });

  test("is cancelled, and both are told, if its payment comes back before the handover", async () => {
    const { owner, shopper, isActive } = await forSale(server);
    const buyer = await shopper("bank_returned");
    const path = `/sales/${(await buyer.buy()).body.id}`;
    await server.skip({ days: 10 });
    expect(await owner.get(path)).toMatchObject({ status: "refunded", actions: [] });
    expect((await owner.try.post(`${path}/handover`)).status).toBe(409);
    for (const user of [owner, buyer]) expect((await user.get("/notices")).items[0].title).toMatch(/is off$/);
    expect([(await buyer.get("/debts")).items, await isActive()]).toEqual([[], true]);
    await expectSoundBooks(server);
  });

  test("charges the price alone, declines open requests, and pays out 48 hours after the handover", async () => {
    const { owner, listing, shopper, isActive } = await forSale(server, { trackerId: "SOLD-1" });
    const [buyer, renter] = [await shopper(), await server.user()];
    const request = await book(renter, { listingId: listing.id });

    const { body: sale } = await buyer.buy();
    expect(sale).toMatchObject({ status: "paid", price: PRICE, buyerId: buyer.id, pickupAddress: null });
    expect(await buyer.totals()).toMatchObject({ held: 0, captured: PRICE });
    expect(await isActive()).toBe(false);
    expect((await renter.get(`/bookings/${request.id}`)).status).toBe("declined");
    expect((await renter.try.get(`/sales/${sale.id}`)).status).toBe(404);
    expect((await buyer.try.post(`/sales/${sale.id}/handover`)).status).toBe(403);
    expect((await owner.try.delete("/me")).status).toBe(409);

    await owner.post(`/sales/${sale.id}/handover`);
    expect((await owner.get("/tracking")).items).toEqual([]);
    expect((await buyer.try.post(`/sales/${sale.id}/cancel`)).status).toBe(409);
    await server.skip({ hours: 47 });
    expect((await owner.get("/payouts")).items).toEqual([]);
    await server.skip({ hours: 1 });
    expect((await owner.get("/payouts")).items).toMatchObject([{ amount: PRICE, status: "pending" }]);
    await expectSoundBooks(server);
  });

  test.each(["buyer", "owner"])(
    "cancelled twice by the %s is refunded once, and the item is listed again",
    async (side) => {
      const { owner, shopper, isActive } = await forSale(server);
      const buyer = await shopper();
      const { body: sale } = await buyer.buy();
      const answers = await Promise.all(
        [1, 2].map(() => ({ buyer, owner })[side].try.post(`/sales/${sale.id}/cancel`)),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect(await buyer.totals()).toMatchObject({ captured: PRICE, refunded: PRICE });
      expect(await isActive()).toBe(true);
      await expectSoundBooks(server);
    },
  );

  test.each(["card_declined", "card_capture_fails"])(
    "with %s leaves no sale and no hold, and the item on sale",
    async (token) => {
      const { shopper, isActive } = await forSale(server);
      const buyer = await shopper(token);
      expect((await buyer.buy()).status).toBe(402);
      expect(await buyer.totals()).toMatchObject({ held: 0, captured: 0 });
      expect((await buyer.get("/sales")).items).toEqual([]);
      expect(await isActive()).toBe(true);
    },
  );

  test.each(["retried", "abandoned"])("that times out and is %s is charged once", async (then) => {
    const { shopper } = await forSale(server);
    const buyer = await shopper("card_timeout");
    const key = { "idempotency-key": "once" };
    expect((await buyer.buy(key)).status).toBe(504);
    if (then === "abandoned") await server.skip({ minutes: 15 });
    else await expect.poll(async () => (await buyer.buy(key)).status).toBe(200);
    expect((await buyer.get("/sales")).items).toMatchObject([{ status: "paid" }]);
    expect((await buyer.buy(key)).status).toBe(200);
    expect((await buyer.buy()).body.message).toBe("You have already bought this item.");
    expect(await buyer.totals()).toMatchObject({ held: 0, captured: PRICE });
  });

  test("is refused at another price, and while the item is booked", async () => {
    const { owner, listing, shopper } = await forSale(server);
    const buyer = await shopper();
    expect((await buyer.buy({}, PRICE - 1)).body.code).toBe("amount_changed");
    await bringTo("approved", owner, await book(await server.user(), { listingId: listing.id }));
    expect(await buyer.buy()).toMatchObject({
      status: 409,
      body: { message: expect.stringMatching(/booked by a renter/) },
    });
    expect(await buyer.totals()).toMatchObject({ held: 0, captured: 0 });
  });

  test.each([
    ["refund", PRICE, []],
    ["pay", 0, [{ amount: PRICE }]],
  ])("with a reported problem waits until support chooses to %s", async (outcome, refunded, payouts) => {
    const { owner, shopper, isActive } = await forSale(server);
    const [buyer, admin] = [await shopper(), await server.user({ admin: true })];
    const { body: sale } = await buyer.buy();
    await owner.post(`/sales/${sale.id}/handover`);
    await buyer.post(`/sales/${sale.id}/problem`, { reason: "It never came." });
    await server.skip({ days: 3 });
    expect((await owner.get("/payouts")).items).toEqual([]);

    const flag = (await admin.get("/admin/flags")).items.find(
      ({ kind, saleId }) => kind === "dispute" && saleId === sale.id,
    );
    expect((await admin.try.post(`/admin/flags/${flag.id}/close`, { reason: "Nothing to do." })).status).toBe(409);
    await admin.post(`/admin/sales/${sale.id}/settle`, { outcome, reason: "Checked with both." });
    expect((await admin.get(`/admin/flags/${flag.id}`)).status).toBe("closed");
    expect((await buyer.totals()).refunded).toBe(refunded);
    expect((await owner.get("/payouts")).items).toMatchObject(payouts);
    expect(await isActive()).toBe(false);
    await expectSoundBooks(server);
  });
});

describe.skipIf(!hasPostgres)("on PostgreSQL", () => {
  const server = serverForSuite({ database: "postgres" });

  test("twelve buyers at once give one sale and one charge", async () => {
    const { owner, shopper } = await forSale(server);
    const buyers = await times(12, () => shopper());
    const answers = await Promise.all(buyers.map((buyer) => buyer.buy()));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(11).fill(409)]);
    const totals = await Promise.all(buyers.map((buyer) => buyer.totals()));
    expect(totals.filter(({ held, captured }) => held + captured > 0)).toMatchObject([{ held: 0, captured: PRICE }]);
    expect((await owner.get("/sales")).items).toHaveLength(1);
    await expectSoundBooks(server);
  });
});
