import { describe, expect, test } from "vitest";

import { times } from "../support/at-once.ts";
import { book, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { hasPostgres } from "../support/server.ts";
import { key, sceneForSuite } from "./scene.ts";

const successes = (answers: { status: number }[]) => answers.filter(({ status }) => status === 200).length;

describe.skipIf(!hasPostgres)("racing on PostgreSQL", () => {
  const { server, day, goTo, outrunSweep, rental, item, money, payouts } = sceneForSuite({ database: "postgres" });

  test.each([
    ["one key", "card_timeout", () => "same"],
    ["ten keys", "card_timeout", String],
    ["ten keys", "card_ok", String],
  ])("one cart sent ten times under %s on %s makes one booking and one hold", async (_, token, keyOf) => {
    const renter = await server.user();
    const listing = await createListing(await server.user({ owner: true }));
    const order = await orderFor(renter, [item(listing)], await addMethod(renter, token));
    const answers = await times(10, (index) => renter.try.post("/checkout", order, key(keyOf(index))));
    await renter.try.post("/checkout", order, key(keyOf(0)));

    expect(answers.filter(({ status }) => ![200, 422, 504].includes(status))).toEqual([]);
    expect(answers.some(({ status }) => status === 504)).toBe(token === "card_timeout");
    expect((await renter.get("/bookings")).items).toHaveLength(1);
    expect((await money(renter)).held).toBe(14_160);
  });

  test("one cart sent on two cards at once is held on one", async () => {
    const renter = await server.user();
    const order = await orderFor(renter, [item(await createListing(await server.user({ owner: true })))]);
    const methods = [order.paymentMethodId, await addMethod(renter)];
    const answers = await times(2, (index) =>
      renter.try.post("/checkout", { ...order, paymentMethodId: methods[index] }),
    );
    await server.sweep();
    expect(successes(answers)).toBe(1);
    expect((await money(renter)).held).toBe(14_160);
  });

  test("cancel tapped many times refunds once", async () => {
    const { renter, path } = await rental({ stage: "approved" });
    expect(successes(await times(6, () => renter.try.post(`${path}/cancel`, { expectedRefund: 14_160 })))).toBe(1);
    expect((await money(renter)).refunded).toBe(14_160);
  });

  test("approve racing a withdrawal has one outcome, and the money matches it", async () => {
    for (const { owner, renter, path } of await times(6, () => rental())) {
      const answers = await Promise.all([
        owner.try.post(`${path}/approve`),
        renter.try.post(`${path}/cancel`, { expectedRefund: 0 }),
      ]);
      const wasApproved = (await renter.get(path)).status === "approved";
      expect(answers.map(({ status }) => status)).toEqual(wasApproved ? [200, 409] : [409, 200]);
      expect(await money(renter)).toMatchObject({ held: 0, captured: wasApproved ? 14_160 : 0, refunded: 0 });
    }
  });

  test("approve racing the expiry has one outcome, and the money matches it", async () => {
    const rentals = await times(6, () => rental());
    await goTo(1, "09:59");
    const approve = ({ owner, path }) => owner.try.post(`${path}/approve`);
    const approvals = rentals.slice(0, 4).map(approve);
    await Promise.race(approvals);
    outrunSweep(1, "10:00");
    approvals.push(...rentals.slice(4).map(approve));
    const [, ...answers] = await Promise.all([server.sweep(), ...approvals]);
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200, 409]));

    for (const [index, { renter, path }] of rentals.entries()) {
      const wasApproved = answers[index].status === 200;
      expect((await renter.get(path)).status).toBe(wasApproved ? "approved" : "expired");
      expect(await money(renter)).toMatchObject({ held: 0, captured: wasApproved ? 14_160 : 0 });
    }
  });

  test("of many requests for two items, approved at once, one gets them and is charged", async () => {
    const owner = await server.user({ owner: true });
    const items = await times(2, async () => item(await createListing(owner)));
    const requests = await times(8, async (index) => {
      const renter = await server.user();
      const order = await orderFor(renter, index % 2 ? items : items.toReversed());
      return { renter, id: (await renter.post("/checkout", order)).bookings[0].id };
    });
    expect(successes(await Promise.all(requests.map(({ id }) => owner.try.post(`/bookings/${id}/approve`))))).toBe(1);

    const totals = await Promise.all(requests.map(({ renter }) => money(renter)));
    expect(totals.filter(({ captured }) => captured > 0)).toHaveLength(1);
    expect(totals.filter(({ held }) => held > 0)).toEqual([]);
  });

  test("an extension racing another booking for its day leaves it with one of them", async () => {
    const { owner, renter, listing, path } = await rental({ stage: "active" });
    const extension = await renter.post(`${path}/extensions`, { newEnd: day(8) });
    const rival = await book(await server.user(), item(listing, 8, 9));
    const approvals = [`/extensions/${extension.id}/approve`, `/bookings/${rival.id}/approve`];
    expect(successes(await Promise.all(approvals.map((approval) => owner.try.post(approval))))).toBe(1);
  });

  test.each([3, 6])(
    "a change to start on day %i, racing a cancellation, leaves nothing paid if that went through",
    async (from) => {
      for (const { owner, renter, listing, path } of await times(5, () => rental({ stage: "approved" }))) {
        const change = await renter.post(`${path}/changes`, { start: day(from) });
        const [accepted, cancelled] = await Promise.all([
          owner.try.post(`/changes/${change.id}/accept`),
          renter.try.post(`${path}/cancel`),
        ]);
        expect([
          [200, 200],
          [200, 409],
          [409, 200],
        ]).toContainEqual([accepted.status, cancelled.status]);
        const { captured, refunded } = await money(renter);
        expect(captured - refunded).toBe(cancelled.status === 200 ? 0 : 14_160 + change.amount);
        const { days } = await owner.get(`/listings/${listing.id}/calendar?from=${day(3)}&to=${day(7)}`);
        expect(days.every(({ state }) => state === "free")).toBe(cancelled.status === 200);
      }
    },
  );

  test.each([false, true])(
    "a change racing another booking's approval has one winner, who alone pays (another item: %s)",
    async (isSubstitute) => {
      for (const { owner, renter, listing, path } of await times(5, () => rental({ stage: "approved" }))) {
        const wanted = isSubstitute ? await createListing(owner) : listing;
        const change = await owner.post(`${path}/changes`, { listingId: wanted.id, start: day(10), end: day(13) });
        const other = await server.user();
        const rival = await book(other, item(wanted, 12, 14));
        const [accepted, approved] = await Promise.all([
          renter.try.post(`/changes/${change.id}/accept`),
          owner.try.post(`/bookings/${rival.id}/approve`),
        ]);
        expect(successes([accepted, approved])).toBe(1);
        const hasMoved = accepted.status === 200;
        expect((await renter.get(path)).start).toBe(day(hasMoved ? 10 : 5));
        expect((await money(renter)).captured).toBe(hasMoved ? 18_880 : 14_160);
        expect(await money(other)).toMatchObject({ held: 0, captured: hasMoved ? 0 : 14_160 });
      }
    },
  );

  test("a claim approved many times at once is paid once", async () => {
    const { owner, renter, path } = await rental({ stage: "returned", listing: { deposit: 20_000 } });
    const admin = await server.user({ admin: true });
    const { id } = await owner.post(`${path}/claims`, { description: "Bent.", amount: 50_000 });
    expect(successes(await times(5, () => admin.try.post(`/admin/claims/${id}/approve`)))).toBe(1);
    expect(await payouts(owner)).toMatchObject([{ amount: 50_000 }]);
    expect((await money(renter)).captured).toBe(34_160);
  });
});
