import { sql } from "kysely";
import { beforeAll, describe, expect, test } from "vitest";

import custodyMigration from "../../src/db/migrations/0027-custody.ts";
import { toInstant } from "../../src/kernel/zones.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { HOURLY_AND_WEEKLY, sceneForSuite } from "./scene.ts";

const { server, day, goTo, rental, item, money, payouts, notices, flags, dayStates } = sceneForSuite();
const at = (offset: number, time: string) => toInstant(`${day(offset)}T${time}`, "America/Chicago").toISOString();
const reason = "Both sides were heard.";
let admin;
beforeAll(async () => void (admin = await server.user({ admin: true })));

/** Handed over now, at 10:00 on day 0, and due back at 18:00. It costs $47.20. */
const oneDayOut = (options = {}) => rental({ stage: "active", start: day(0), end: day(0), ...options });

describe("one holder at a time", () => {
  async function forgottenReturn(listing = {}) {
    const first = await oneDayOut({ listing });
    const request = await book(await server.user(), item(first.listing, 2, 4));
    const next = `/bookings/${(await bringTo("approved", first.owner, request)).id}`;
    await goTo(2);
    return { ...first, next };
  }

  test("the next handover waits for the return, which can be dated so that no late time is owed", async () => {
    const { owner, renter, booking, path, next } = await forgottenReturn({ deposit: 5000 });
    expect((await owner.get(next)).lines[0].heldBy).toMatchObject({ bookingId: booking.id, start: day(0) });
    const { status, body } = await owner.try.post(`${next}/handover`);
    expect([status, body.message]).toEqual([409, expect.stringMatching(/still has Utility trailer.*returned first/)]);

    const returned = await owner.post(`${path}/return`, { returnedAt: at(0, "17:30") });
    expect(returned).toMatchObject({ status: "returned", lateTime: null, lateTimeAmount: null });
    expect((await owner.post(`${next}/handover`)).status).toBe("active");
    await goTo(4);
    expect((await owner.try.post(`${path}/bill-late-time`)).status).toBe(409);
    expect(await money(renter)).toMatchObject({ captured: 4720, held: 0 });
  });

  test("the next renter isn't told who has it", async () => {
    const { listing, owner } = await oneDayOut();
    const renter = await server.user();
    const { id } = await bringTo("approved", owner, await book(renter, item(listing, 2, 4)));
    expect((await renter.get(`/bookings/${id}`)).lines[0].heldBy).toBeNull();
  });

  test("a return is neither before the handover nor still to come", async () => {
    const { owner, path } = await oneDayOut();
    await goTo(1);
    for (const returnedAt of [at(0, "09:59"), at(1, "10:01"), "yesterday"]) {
      const { status, body } = await owner.try.post(`${path}/return`, { returnedAt });
      expect([status, body.errors[0].path]).toEqual([422, "returnedAt"]);
    }
  });

  test("two holders that 0.1.0 stored both carry on, and the first's late time ends at the second's handover", async () => {
    const { owner, path, next, booking } = await forgottenReturn();
    const setStage = (stage) =>
      server.ctx.db.updateTable("blocks").set({ stage }).where("originId", "=", booking.id).execute();
    await setStage("reserved");
    await owner.post(`${next}/handover`);
    await setStage("out");
    await sql.raw(custodyMigration.match(/update booking_lines line set back_at[^;]*/)[0]).execute(server.ctx.db);

    await goTo(4);
    expect(await owner.get(path)).toMatchObject({ overdue: false, lateTime: { subtotal: 8000 } });
    await owner.post(`${next}/return`);
    expect((await owner.post(`${path}/return`, { returnedAt: at(0, "18:00") })).lateTime).toBeNull();
    await goTo(6);
    expect([(await owner.get(path)).status, (await owner.get(next)).status]).toEqual(["completed", "completed"]);
  });
});

describe("a late cancellation is free only if the renter's own unit is held up", () => {
  /** An approved booking of day 1 for $47.20, on the unit at this place in the listing's list. */
  async function nextOnUnit({ owner, listing }, place: number) {
    const renter = await server.user();
    const { id, lines } = await bringTo("approved", owner, await book(renter, item(listing, 1, 1)));
    const unitId = (await owner.get(`/listings/${listing.id}/units`)).items[place].id;
    await owner.try.post(`/calendar/rentals/${lines[0].id}/move`, { unitId });
    return { renter, refund: async () => (await renter.get(`/bookings/${id}`)).cancellation.refund };
  }

  test("so another unit's being overdue is no excuse, and brings no warning", async () => {
    const first = await oneDayOut({ listing: { quantity: 2 } });
    const [onOther, onSame] = [await nextOnUnit(first, 1), await nextOnUnit(first, 0)];
    await goTo(0, "19:00");
    expect([await onSame.refund(), await onOther.refund()]).toEqual([4720, 2000]);
    expect(await notices(onSame.renter)).toContain("May be late");
    expect(await notices(onOther.renter)).not.toContain("May be late");
  });

  test("by a rental made elsewhere, or by its loss", async () => {
    const owner = await server.user({ owner: true });
    const listing = await createListing(owner, { quantity: 2 });
    const walkIn = await owner.post(`/listings/${listing.id}/outside-rentals`, {
      name: "Sample",
      start: day(0),
      end: day(0),
    });
    await owner.post(`/outside-rentals/${walkIn.id}/handover`);
    const next = await nextOnUnit({ owner, listing }, 0);
    await goTo(0, "19:00");
    expect(await next.refund()).toBe(4720);
    await owner.post(`/outside-rentals/${walkIn.id}/return`);
    expect(await next.refund()).toBe(2000);
    await owner.patch(`/units/${walkIn.unitId}`, { lost: true });
    expect(await next.refund()).toBe(4720);
  });
});

describe("a renter's return", () => {
  test("stands when the owner reports a dent, and a claim is offered", async () => {
    const { owner, renter, booking, path } = await oneDayOut();
    await goTo(0, "17:00");
    await renter.post(`${path}/report-returned`);
    expect((await owner.post(`${path}/problem`, { description: "It has a dent." })).actions).toContain("fileClaim");
    await goTo(3);
    expect(await owner.get(path)).toMatchObject({ status: "returned", overdue: false, lateTimeAmount: null });
    await admin.post(`/admin/bookings/${booking.id}/settle`, { outcome: "nothing", reason });
    expect((await owner.try.post(`${path}/bill-late-time`)).status).toBe(409);
    expect((await money(renter)).captured).toBe(4720);
  });

  test("can be reported, and denied, while another problem is open, but not reported again", async () => {
    const { owner, renter, path } = await oneDayOut();
    await renter.post(`${path}/problem`, { description: "It won't start." });
    await renter.post(`${path}/report-returned`);
    const denied = await owner.post(`${path}/problem`, { description: "It isn't here.", notBack: true });
    expect(denied.lines[0]).toMatchObject({ status: "out", backAt: null });
    expect((await renter.try.post(`${path}/report-returned`)).status).toBe(409);
  });

  test("can't be dated later by the owner", async () => {
    const { owner, renter, path } = await oneDayOut();
    await renter.post(`${path}/report-returned`);
    await goTo(1, "20:00");
    expect((await owner.post(`${path}/return`, { returnedAt: at(1, "19:00") })).lateTime).toBeNull();
  });

  test("that was denied gets its time from support, and $141.60 of late time comes back", async () => {
    const { owner, renter, booking, path } = await oneDayOut();
    await renter.post(`${path}/report-returned`);
    await owner.post(`${path}/problem`, { description: "It isn't here.", notBack: true });
    await goTo(3);
    await owner.post(`${path}/bill-late-time`, { expectedAmount: 14_160 });
    const ruling = { outcome: "nothing", reason, returnedAt: at(0, "17:00") };
    const settled = await admin.post(`/admin/bookings/${booking.id}/settle`, ruling);
    expect(settled.booking).toMatchObject({ status: "returned", overdue: false, total: 4720, lateTime: null });
    await goTo(5);
    expect(await money(renter)).toMatchObject({ captured: 4720 + 14_160, refunded: 14_160 });
    expect(await payouts(owner)).toMatchObject([{ amount: 4000 }]);
  });
});

describe("late time", () => {
  test("is shown with its dates, and can be lowered but not raised", async () => {
    const { owner, renter, path } = await oneDayOut();
    await goTo(2);
    expect((await owner.post(`${path}/return`)).lateTime).toMatchObject({
      lines: [{ start: day(1), end: day(2), subtotal: 8000 }],
      total: 9440,
    });
    expect(await notices(owner)).toContain("Late time to bill");
    expect((await owner.try.post(`${path}/bill-late-time`, { subtotal: 8001 })).status).toBe(422);
    expect((await owner.get(`${path}/late-time-price?subtotal=2000`)).total).toBe(2360);
    const billed = await owner.post(`${path}/bill-late-time`, { subtotal: 2000, expectedAmount: 2360 });
    expect(billed).toMatchObject({ lateTime: null, total: 4720 + 2360 });
    await goTo(4);
    expect([(await money(renter)).captured, (await payouts(owner))[0].amount]).toEqual([7080, 6000]);
  });

  test("can be waived", async () => {
    const { owner, renter, path } = await oneDayOut();
    await goTo(1);
    await owner.post(`${path}/return`);
    expect((await owner.post(`${path}/bill-late-time`, { subtotal: 0 })).lateTime).toBeNull();
    expect((await money(renter)).captured).toBe(4720);
  });

  test("can be billed for as long as the booking is open, and says so when it lapses", async () => {
    const [held, lapsing] = [await oneDayOut(), await oneDayOut()];
    await goTo(1);
    for (const { owner, path } of [held, lapsing]) await owner.post(`${path}/return`);
    await held.renter.post(`${held.path}/problem`, { description: "It leaked." });
    await goTo(5);
    expect((await held.owner.post(`${held.path}/bill-late-time`)).total).toBe(9440);
    expect((await lapsing.owner.get(lapsing.path)).timeline.at(-1).text).toContain("$47.20 was not billed");
  });

  test("that the weekly rate covers isn't offered", async () => {
    const { owner, path } = await oneDayOut({ end: day(4), listing: HOURLY_AND_WEEKLY });
    await goTo(5);
    const booking = await owner.get(path);
    expect(booking).toMatchObject({ overdue: true, lateTime: null });
    expect(JSON.stringify([booking.actions, booking.timeline])).not.toMatch(/bill/i);
  });

  /** Two days at $564.96 and one day late, which the local provider declines at $666.66. */
  async function declined() {
    const deal = await oneDayOut({ end: day(1), listing: { rateDay: 56_496 } });
    await goTo(2);
    await deal.owner.post(`${deal.path}/return`);
    await deal.owner.post(`${deal.path}/bill-late-time`, { expectedAmount: 66_666 });
    return deal;
  }

  test("that is declined is a debt, which is flagged, shown on the receipt and paid once", async () => {
    const { owner, renter, booking, listing, path } = await declined();
    expect((await renter.get("/debts")).items).toMatchObject([{ outstanding: 66_666 }]);
    expect(await flags(booking.id)).toContainEqual({ kind: "debt", status: "open" });
    expect(await renter.get(`${path}/receipt`)).toMatchObject({ totalLabel: "You paid", total: booking.total });
    expect((await owner.try.post(`${path}/bill-late-time`)).status).toBe(409);
    expect((await renter.try.post("/checkout", await orderFor(renter, [item(listing, 20, 20)]))).status).toBe(402);

    // A cent from support takes the debt off the amount that the provider always declines.
    await admin.post(`/admin/bookings/${booking.id}/refund`, { amount: booking.total + 1, reason });
    const [{ id, outstanding }] = (await renter.get("/debts")).items;
    await renter.post(`/debts/${id}/pay`, { paymentMethodId: await addMethod(renter), expectedTotal: 66_665 });
    await goTo(4);
    expect([outstanding, (await renter.get("/debts")).items]).toEqual([66_665, []]);
    expect(await payouts(owner)).toMatchObject([{ amount: 3 * 56_496 }]);
  });
});

describe("a rental that support refunds while it is out", () => {
  async function refunded(outcome: string) {
    const deal = await oneDayOut({ end: day(2), listing: { deposit: 20_000, trackerId: `OUT-${day(0)}` } });
    await deal.owner.put(`/tracking/${deal.listing.id}`, { geofenceMiles: null, shared: true });
    await deal.renter.post(`${deal.path}/problem`, { description: "It won't start." });
    const { booking } = await admin.post(`/admin${deal.path}/settle`, { outcome, reason });
    return { ...deal, booking };
  }

  test("stays out, with its deposit, its dates, its privacy and its cover", async () => {
    const { owner, renter, listing, booking, path } = await refunded("ownerCancellation");
    expect(booking).toMatchObject({ status: "active", depositState: "held", lines: [{ status: "out" }] });
    expect(await money(renter)).toMatchObject({ captured: 14_160, refunded: 14_160, held: 20_000 });
    expect((await renter.get(`${path}/receipt`)).total).toBe(0);
    expect(await dayStates(owner, listing, 1, 2)).toEqual(["blocked", "blocked"]);

    await goTo(1);
    const ping = { trackerId: listing.trackerId, lat: 30.5, lng: -97.5, at: at(1, "10:00"), speedMph: 0 };
    await server.stranger.post("/sandbox/pings", ping);
    expect((await (await server.user()).get(`/listings/${listing.id}/position`)).position).toBeNull();

    await owner.post(`${path}/return`);
    const claim = await owner.post(`${path}/claims`, { description: "The ramp is bent.", amount: 5000 });
    await admin.post(`/admin/claims/${claim.id}/approve`);
    await goTo(3);
    expect((await owner.get(path)).status).toBe("cancelled");
    expect(await payouts(owner)).toMatchObject([{ amount: 5000 }]);
    expect((await money(renter)).held).toBe(0);
  });

  test("as a late cancellation pays the owner half, and any late time", async () => {
    const { owner, renter, path } = await refunded("lateCancellation");
    await goTo(3);
    await owner.post(`${path}/return`);
    await owner.post(`${path}/bill-late-time`, { expectedAmount: 4720 });
    await goTo(5);
    expect(await money(renter)).toMatchObject({ captured: 14_160 + 4720, refunded: 6000, held: 0 });
    expect(await payouts(owner)).toMatchObject([{ amount: 6000 + 4000 }]);
    expect((await owner.get(`${path}/receipt`)).total).toBe(10_000);
  });

  test.each([
    ["support", 2720],
    ["the owner, afterwards", 3080],
  ])("gives billed late time back once when %s dates the return", async (by, paid) => {
    const { owner, renter, path } = await oneDayOut();
    const dated = { returnedAt: at(0, "17:00") };
    await goTo(1);
    await owner.post(`${path}/bill-late-time`, { expectedAmount: 4720 });
    await renter.post(`${path}/problem`, { description: "I brought it back on time." });
    await admin.post(`/admin${path}/settle`, { outcome: "lateCancellation", reason, ...(by === "support" && dated) });
    if (by !== "support") await owner.post(`${path}/return`, dated);
    await goTo(4);
    const { captured, refunded } = await money(renter);
    expect([captured - refunded, await payouts(owner)]).toMatchObject([paid, [{ amount: 2000 }]]);
  });

  test("lets go of the deposit of an item that was never collected, and carries on past its renewal", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const items = [];
    for (const deposit of [0, 5000]) items.push(item(await createListing(owner, { deposit }), 0, 9));
    const [booking] = (await renter.post("/checkout", await orderFor(renter, items))).bookings;
    const path = `/bookings/${(await bringTo("approved", owner, booking)).id}`;
    await owner.post(`${path}/handover`, { lineIds: [booking.lines.find(({ deposit }) => deposit === 0).id] });
    await renter.post(`${path}/problem`, { description: "The other one wasn't there." });
    await admin.post(`/admin${path}/settle`, { outcome: "ownerCancellation", reason });
    expect((await money(renter)).held).toBe(0);
    await goTo(8);
    expect((await owner.post(`${path}/return`)).status).toBe("returned");
  });

  test("is on both sides' pages for support, with their names", async () => {
    const { owner, renter, booking } = await refunded("ownerCancellation");
    for (const { id } of [owner, renter]) {
      expect((await admin.get(`/admin/flags?status=closed&userId=${id}`)).items).toMatchObject([
        { kind: "dispute", payer: { id: renter.id }, owner: { id: owner.id } },
      ]);
      expect((await admin.get(`/admin/actions?userId=${id}`)).items).toMatchObject([{ bookingId: booking.id }]);
    }
  });
});

test("a position is hidden while an item is booked, even if nobody marked the handover", async () => {
  const owner = await server.user({ owner: true });
  const listing = await createListing(owner, { trackerId: "UNMARKED" });
  await owner.put(`/tracking/${listing.id}`, { geofenceMiles: null, shared: true });
  await bringTo("approved", owner, await book(await server.user(), item(listing, 1, 2)));
  await goTo(2);
  await server.stranger.post("/sandbox/pings", {
    trackerId: "UNMARKED",
    lat: 30.5,
    lng: -97.5,
    at: at(2, "10:00"),
    speedMph: 0,
  });
  expect((await (await server.user()).get(`/listings/${listing.id}/position`)).position).toBeNull();
});

test("after support has refunded $60.00 of $94.40, a late cancellation says so", async () => {
  const { renter, path } = await rental({ stage: "approved", start: day(1), end: day(2) });
  await admin.post(`/admin${path}/refund`, { amount: 6000, reason });
  expect((await renter.get(path)).cancellation).toMatchObject({ late: true, refundedBefore: 6000, refund: 3440 });
});

test("a receipt doesn't count a debit that came back until it is paid again", async () => {
  const { renter, path } = await rental({ stage: "approved", token: "bank_returned", start: day(20), end: day(22) });
  await goTo(14);
  const receipt = await renter.get(`${path}/receipt`);
  expect([receipt.total, receipt.items.at(-1)]).toEqual([
    0,
    { key: "owed", label: "Unpaid and still owed", amount: -14_160 },
  ]);
  const [{ id }] = (await renter.get("/debts")).items;
  await renter.post(`/debts/${id}/pay`, { paymentMethodId: await addMethod(renter), expectedTotal: 14_160 });
  expect((await renter.get(`${path}/receipt`)).total).toBe(14_160);
});
