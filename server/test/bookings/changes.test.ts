import fc from "fast-check";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";

import MIGRATION from "../../src/db/migrations/0030-booking-changes.ts";
import { act } from "../../src/modules/bookings/acting.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { HOURLY_AND_WEEKLY, key, sceneForSuite } from "./scene.ts";

const { server, rental, day, item, goTo, money, payouts, notices, dayStates } = sceneForSuite();

const days = (from: number, to: number) => ({ start: day(from), end: day(to) });

/** Days 5 to 7, at $8 an hour, $40 a day and $150 a week. */
async function booked(options: Parameters<typeof rental>[0] = {}) {
  const made = await rental({ stage: "approved", ...options, listing: { ...HOURLY_AND_WEEKLY, ...options.listing } });
  const { owner, renter, path } = made;
  async function change(wish: object, by = renter) {
    const proposed = await by.post(`${path}/changes`, wish);
    await (by === renter ? owner : renter).post(`/changes/${proposed.id}/accept`);
    return proposed.amount;
  }
  const paid = () => money(renter).then(({ captured, refunded }) => captured - refunded);
  return { ...made, change, paid, read: (user = renter) => user.get(path) };
}

describe("what a change costs", () => {
  test.each([
    [6, 8, 0],
    [12, 14, 0],
    [5, 6, -4720],
    [4, 7, 3540],
  ])("days 5 to 7 become %i to %i for %i cents", async (from, to, amount) => {
    const { change, paid, read, renter, listing } = await booked();
    expect(await change(days(from, to))).toBe(amount);
    expect(await read()).toMatchObject({ ...days(from, to), total: 14_160 + amount, change: null });
    expect(await paid()).toBe(14_160 + amount);
    const taken = (await dayStates(renter, listing, 3, 15)).flatMap((state, index) =>
      state === "free" ? [] : index + 3,
    );
    expect(taken).toEqual(Array.from({ length: to - from + 1 }, (_, index) => from + index));
  });

  test("there and back again is $35.40 more and then $35.40 back", async () => {
    const { change, paid, renter, path } = await booked();
    expect([await change(days(4, 7)), await change(days(5, 7))]).toEqual([3540, -3540]);
    expect(await paid()).toBe(14_160);
    expect((await renter.get(`${path}/receipt`)).total).toBe(14_160);
  });

  test("booked dates keep their prices, and added ones take the booked rates with today's date prices", async () => {
    const { change, owner, listing } = await booked({ listing: { rateWeek: null } });
    await owner.patch(`/listings/${listing.id}`, { rateDay: 9000 });
    await owner.post(`/listings/${listing.id}/prices`, { ...days(7, 8), rateDay: 6000 });
    expect(await change(days(5, 9))).toBe(11_800);
    expect(await change(days(5, 7))).toBe(-11_800);
  });

  test("a quoted price moves by what the change is worth, and never below zero", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const listing = await createListing(owner);
    const { id } = await renter.post("/quotes", { ownerId: owner.id, request: "A trailer, please." });
    await owner.post(`/quotes/${id}/send`, { lines: [{ ...item(listing), price: 5000 }] });
    const { projectId } = await renter.post(`/quotes/${id}/accept`);
    const order = { projectId, paymentMethodId: await addMethod(renter), expectedTotal: 5900 };
    const booking = await bringTo("approved", owner, (await renter.post("/checkout", order)).bookings[0]);
    const subtotals = [];
    for (const end of [8, 5, 7]) {
      const change = await renter.post(`/bookings/${booking.id}/changes`, days(5, end));
      await owner.post(`/changes/${change.id}/accept`);
      subtotals.push((await renter.get(`/bookings/${booking.id}`)).subtotal);
    }
    expect(subtotals).toEqual([9000, 0, 5000]);
  });

  test("any run of changes and refunds ends at the bill for the final booking, tax included", async () => {
    const admin = await server.user({ admin: true });
    const anyStep = fc.oneof(
      {
        weight: 3,
        arbitrary: fc.record({ from: fc.integer({ min: 3, max: 12 }), length: fc.nat(9), byOwner: fc.boolean() }),
      },
      { weight: 1, arbitrary: fc.record({ off: fc.integer({ min: 1, max: 3000 }) }) },
    );
    const anyTerms = fc.record({ rateDay: fc.integer({ min: 101, max: 9999 }), thousandths: fc.nat(12_000) });
    const property = fc.asyncProperty(
      anyTerms,
      fc.array(anyStep, { minLength: 2, maxLength: 6 }),
      async (terms, steps) => {
        await admin.put("/admin/tax-rates", { rates: [{ place: "TX", percent: terms.thousandths / 1000 }] });
        const { change, paid, read, owner, renter, listing, path, booking } = await booked({
          listing: { rateDay: terms.rateDay },
        });
        let [expected, takenOff] = [booking.total, 0];
        for (const step of steps) {
          const { start, end, subtotal } = await read();
          if ("off" in step) {
            if (step.off > subtotal) continue;
            expected -= (await owner.get(`${path}/discount-price?amount=${step.off}`)).refund;
            await owner.post(`${path}/discounts`, { amount: step.off, reason: "Goodwill." });
            takenOff += step.off;
            continue;
          }
          const span = days(step.from, step.from + step.length);
          if (span.start !== start || span.end !== end) expected += await change(span, step.byOwner ? owner : renter);
        }

        const { start, end, total } = await read();
        const afresh = await renter.get(`/listings/${listing.id}/price?start=${start}&end=${end}`);
        const subtotal = Math.max(0, afresh.subtotal - takenOff);
        const part = (thousandths: number) => Number((BigInt(subtotal) * BigInt(thousandths) + 50_000n) / 100_000n);
        const bill = subtotal + part(10_000) + part(8000) + part(terms.thousandths);
        expect([total, expected, await paid()]).toEqual([bill, bill, bill]);
        expect((await admin.get(`/admin/ledger/${booking.id}`)).totals.tax).toBe(part(terms.thousandths));
      },
    );
    await fc
      .assert(property, { seed: 20270603, numRuns: 15 })
      .finally(() => admin.put("/admin/tax-rates", { rates: [] }));
  }, 120_000);
});

describe("free cancellation", () => {
  test("that had ended stays ended when the renter moves the pickup", async () => {
    const { change, read, renter, path } = await booked();
    await goTo(3, "15:00");
    expect(await renter.post(`${path}/changes/preview`, days(12, 14))).toMatchObject({
      amount: 0,
      freeCancellationUntil: null,
    });
    await change(days(12, 14));
    await goTo(4);
    expect((await read()).cancellation).toMatchObject({ late: true, refund: 6000 });
    await renter.post(`${path}/cancel`, { expectedRefund: 6000 });
  });

  test("follows the new pickup if it was still running, or if the owner proposed the change", async () => {
    const [early, late] = [await booked(), await booked()];
    await early.change(days(12, 14));
    await goTo(4);
    await late.change(days(12, 14), late.owner);
    for (const { read } of [early, late])
      expect((await read()).cancellation).toMatchObject({ late: false, refund: 14_160 });
  });
});

describe("a proposal", () => {
  test("is answered by the other side, is the only one open, and can be withdrawn or declined", async () => {
    const { owner, renter, path, read } = await booked();
    const status = async (user, to: string, body?) => (await user.try.post(to, body)).status;
    const first = await renter.post(`${path}/changes`, days(6, 8), key("once"));
    expect((await renter.post(`${path}/changes`, days(6, 8), key("once"))).id).toBe(first.id);
    expect(await status(owner, `${path}/changes`, days(9, 11))).toBe(409);
    expect(await status(renter, `/changes/${first.id}/accept`)).toBe(403);
    expect(await status(owner, `/changes/${first.id}/withdraw`)).toBe(403);
    expect((await owner.get("/bookings?segment=requests")).items).toMatchObject([
      { change: { id: first.id, by: "renter" } },
    ]);
    expect(await renter.post(`/changes/${first.id}/withdraw`)).toMatchObject({ status: "withdrawn" });

    const second = await owner.post(`${path}/changes`, days(9, 11));
    expect(await status(owner, `/changes/${first.id}/accept`)).toBe(409);
    expect((await read()).actions).toEqual(expect.arrayContaining(["acceptChange", "declineChange"]));
    await renter.post(`/changes/${second.id}/decline`);
    expect(await read()).toMatchObject(days(5, 7));
    expect(await status(renter, `${path}/changes`, days(5, 7))).toBe(422);
    expect(await status(renter, `${path}/changes`, days(-1, 7))).toBe(422);
  });

  test("lapses after 24 hours, at its new pickup, or when the item is handed over", async () => {
    const [waiting, soon, collected] = [await booked(), await booked(), await booked()];
    await waiting.renter.post(`${waiting.path}/changes`, days(6, 8));
    await soon.renter.post(`${soon.path}/changes`, days(1, 3));
    await collected.renter.post(`${collected.path}/changes`, days(6, 8));
    expect((await collected.owner.post(`${collected.path}/handover`)).change).toBeNull();
    await goTo(1, "09:30");
    expect([(await waiting.read()).change?.status, (await soon.read()).change]).toEqual(["requested", null]);
    await goTo(1);
    expect((await waiting.read()).change).toBeNull();
    expect(await notices(waiting.renter)).toContain("Change lapsed");
  });

  test("needs its dates free when it is made and when it is accepted", async () => {
    const { owner, renter, listing, path, paid } = await booked();
    await owner.post(`/listings/${listing.id}/blocks`, days(9, 9));
    expect((await renter.try.post(`${path}/changes`, days(7, 9))).body.code).toBe("dates_unavailable");
    const { id } = await renter.post(`${path}/changes`, days(3, 7));
    await owner.post(`/listings/${listing.id}/blocks`, days(3, 3));
    expect((await owner.try.post(`/changes/${id}/accept`)).status).toBe(422);
    expect(await paid()).toBe(14_160);
  });

  test("and a request for the same dates each warn of the other, and the first approved has them", async () => {
    for (const winner of ["change", "request"]) {
      const { owner, renter, listing, path, booking, read } = await booked();
      const change = await renter.post(`${path}/changes`, days(10, 12));
      const request = await book(await server.user(), item(listing, 11, 13));
      expect(await owner.get(`/bookings/${request.id}/rivals`)).toMatchObject({
        changeCount: 1,
        changes: [{ id: booking.id }],
      });
      expect(await owner.get(`${path}/rivals`)).toMatchObject({ count: 1, rivals: [{ id: request.id }] });
      await owner.post(winner === "change" ? `/changes/${change.id}/accept` : `/bookings/${request.id}/approve`);
      expect((await owner.get(`/bookings/${request.id}`)).status).toBe(winner === "change" ? "declined" : "approved");
      if (winner === "request") expect((await owner.try.post(`/changes/${change.id}/accept`)).status).toBe(422);
      expect((await read()).start).toBe(day(winner === "change" ? 10 : 5));
    }
  });

  test("moves only the end of an item that is out", async () => {
    const { change, renter, path, owner, listing } = await booked({ stage: "active" });
    await goTo(5);
    expect((await renter.try.post(`${path}/changes`, days(6, 8))).body.errors[0].path).toBe("start");
    expect(await change({ end: day(6) }, owner)).toBe(-4720);
    expect(await dayStates(renter, listing, 7, 7)).toEqual(["free"]);
  });

  test("can move just the times, which a later move keeps, or go from days to hours", async () => {
    const { change, read } = await booked();
    expect(await change({ pickupTime: "14:30", returnTime: "11:00" })).toBe(0);
    await change(days(8, 10));
    expect((await read()).lines).toMatchObject([{ pickupTime: `${day(8)}T14:30`, dueTime: `${day(10)}T11:00` }]);
    expect(await change({ start: `${day(8)}T09:00`, end: `${day(8)}T12:00` })).toBe(2832 - 14_160);
  });

  test("names its item where there are several, and can move them together", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const items = [item(await createListing(owner)), item(await createListing(owner))];
    const { id, lines } = await bringTo(
      "approved",
      owner,
      (await renter.post("/checkout", await orderFor(renter, items))).bookings[0],
    );
    const path = `/bookings/${id}/changes`;
    expect((await renter.try.post(path, days(6, 8))).body.errors[0].path).toBe("lineId");
    for (const wish of [
      { lineIds: lines.map((line) => line.id), ...days(6, 8) },
      { lineId: lines[1].id, ...days(9, 11) },
    ]) {
      await owner.post(`/changes/${(await renter.post(path, wish)).id}/accept`);
    }
    expect((await renter.get(`/bookings/${id}`)).lines).toMatchObject([days(6, 8), days(9, 11)]);
  });

  test("takes another unit where its own is not free", async () => {
    const { change, owner, listing, read } = await booked({ listing: { quantity: 2 } });
    const [first] = (await owner.get(`/listings/${listing.id}/units`)).items;
    await owner.post(`/listings/${listing.id}/blocks`, { ...days(8, 9), unitId: first.id });
    expect(await change(days(6, 9))).toBe(3540);
    expect(await read()).toMatchObject(days(6, 9));
    expect(await dayStates(owner, listing, 5, 9)).toEqual([
      "free",
      "free",
      "free",
      expect.not.stringMatching("free"),
      expect.not.stringMatching("free"),
    ]);
  });
});

describe("its payment", () => {
  test.each([
    ["overlap the old ones", 4, 7],
    ["are elsewhere", 12, 15],
  ])("changes nothing if refused, where the new dates %s", async (_, from, to) => {
    const { owner, renter, listing, path, methodId, read, paid } = await booked();
    const before = await dayStates(renter, listing, 3, 16);
    const { id } = await owner.post(`${path}/changes`, days(from, to));
    const paymentMethodId = await addMethod(renter, "card_capture_fails");
    expect((await renter.try.post(`/changes/${id}/accept`, { paymentMethodId })).status).toBe(402);
    expect(await read()).toMatchObject({
      ...days(5, 7),
      change: { status: "requested", paymentProblem: expect.any(String) },
    });
    expect(await dayStates(renter, listing, 3, 16)).toEqual(before);
    await renter.post(`/changes/${id}/accept`, { paymentMethodId: methodId });
    expect(await paid()).toBe(17_700);
  });

  test("keeps the old dates and the new ones while it is unanswered, and is taken once", async () => {
    const { owner, renter, listing, path, paid } = await booked();
    const paymentMethodId = await addMethod(renter, "card_timeout");
    const { id } = await renter.post(`${path}/changes`, { ...days(9, 12), paymentMethodId });
    expect((await owner.try.post(`/changes/${id}/accept`)).status).toBe(504);
    const isFree = async () => (await dayStates(owner, listing, 7, 9)).map((state) => state === "free");
    expect(await isFree()).toEqual([false, true, false]);
    await server.skip({ minutes: 10 });
    expect(await isFree()).toEqual([true, true, false]);
    expect(await paid()).toBe(17_700);
  });

  test("moves the deposit's hold with the pickup", async () => {
    const { change, renter, read } = await booked({ listing: { deposit: 20_000 } });
    const held = async () => (await money(renter)).held;
    await goTo(4);
    expect(await held()).toBe(20_000);
    await change(days(20, 22));
    expect([await held(), (await read()).depositState]).toEqual([0, "scheduled"]);
    await change(days(5, 7));
    expect(await held()).toBe(20_000);
  });

  test("stops a handover whose deposit it let go between the handover's two steps", async () => {
    const { change, owner, path, read } = await booked({ listing: { deposit: 20_000 } });
    const call = { user: owner, params: { id: (await read()).id } };
    await act(server.ctx, call, "prepareHandover", { photos: [] });
    await change(days(20, 22));
    await expect(act(server.ctx, call, "handover", { photos: [] })).rejects.toThrow("The dates have just changed");
    expect(await owner.post(`${path}/handover`, {})).toMatchObject({ status: "active", depositState: "held" });
  });
});

describe("another item", () => {
  test.each([
    [9000, 0, 12_000],
    [3000, -3540, 9000],
  ])("at %i cents a day costs the booked price or less", async (rateDay, amount, payout) => {
    const { change, owner, renter, listing, path, read } = await booked({ listing: { deposit: 5000 } });
    const other = await createListing(owner, {
      title: "Box trailer",
      rateDay,
      deposit: 9000,
      pickupAddress: "9 Other Road",
    });
    expect(await change({ listingId: other.id }, owner)).toBe(amount);
    expect(await read()).toMatchObject({
      listingId: other.id,
      deposit: 5000,
      lines: [{ title: "Box trailer", pickup: { address: "9 Other Road" } }],
    });
    expect(await dayStates(renter, listing, 5, 5)).toEqual(["free"]);
    expect(await dayStates(renter, other, 5, 5)).not.toEqual(["free"]);
    await goTo(5);
    for (const step of ["handover", "return"]) await owner.post(`${path}/${step}`);
    await goTo(8);
    expect(await payouts(owner)).toMatchObject([{ amount: payout }]);
  });

  test("is the owner's to offer, from their own listings", async () => {
    const { owner, renter, path } = await booked();
    const [own, foreign] = [await createListing(owner), await createListing(await server.user({ owner: true }))];
    expect((await renter.try.post(`${path}/changes`, { listingId: own.id })).status).toBe(403);
    expect((await owner.try.post(`${path}/changes`, { listingId: foreign.id })).status).toBe(422);
  });
});

test.each(["requested", "confirming", "approved", "declined"])(
  "an extension that 0.1.0 stored as %s carries on",
  async (status) => {
    const { owner, renter, path, booking, read, paid } = await booked({ stage: "active" });
    const paymentMethodId = await addMethod(renter, status === "confirming" ? "card_timeout" : "card_ok");
    const { id } = await renter.post(`${path}/extensions`, { newEnd: day(8), paymentMethodId });
    if (status !== "requested")
      await owner.try.post(`/extensions/${id}/${status === "declined" ? "decline" : "approve"}`);
    const before = (await read()).extensions;
    expect(before).toMatchObject([{ status }]);

    // The row is put back as 0.1.0 kept it, and is converted by the migration's own statements.
    const changes = JSON.stringify([{ lineId: booking.lines[0].id, newEnd: day(8), subtotal: 3000 }]);
    await sql`with moved as (delete from booking_changes where id = ${id} returning *)
    insert into extensions select id, booking_id, 'asked', status, ${changes}::text::jsonb, amount, method_id, charge_id,
      payment_problem, expires_at from moved`.execute(server.ctx.db);
    await sql.raw(MIGRATION.slice(MIGRATION.indexOf("insert into booking_changes"))).execute(server.ctx.db);
    expect((await read()).extensions).toEqual(before);

    if (status === "requested") await owner.post(`/extensions/${id}/approve`);
    await server.skip({ minutes: 10 });
    const [end, total] = status === "declined" ? [7, 14_160] : [8, 17_700];
    expect(await read()).toMatchObject({ total, lines: [{ end: day(end), dueTime: `${day(end)}T18:00` }] });
    expect(await paid()).toBe(total);
  },
);
