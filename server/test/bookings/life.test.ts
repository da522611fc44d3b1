import { describe, expect, test } from "vitest";

import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { key, sceneForSuite } from "./scene.ts";

const { server, day, goTo, outrunSweep, rental, item, money, payouts, notices, flags, dayStates } = sceneForSuite();

describe("a request", () => {
  test("acceptance 4: it expires after 24 hours, and the hold is released", async () => {
    const { owner, renter, path } = await rental();
    await goTo(1, "09:59");
    expect(await renter.get(path)).toMatchObject({ status: "requested", actions: ["cancel"] });
    expect(await notices(owner)).toEqual(["Request expires soon", "New request"]);
    expect((await money(renter)).held).toBe(14_160);

    await goTo(1, "10:00");
    expect(await renter.get(path)).toMatchObject({ status: "expired", actions: [] });
    expect(await money(renter)).toMatchObject({ held: 0, captured: 0 });
  });

  test("expires at its pickup time, or at its end if it was made after that", async () => {
    const tomorrow = await rental({ start: day(1), end: day(1) });
    const today = await rental({ start: day(0), end: day(0) });
    expect(tomorrow.booking.deadlines.answerBy).toBe(tomorrow.booking.lines[0].pickupAt);
    expect(today.booking.deadlines.answerBy).toBe(today.booking.lines[0].dueAt);
  });

  test("can't be approved past its deadline, however late the sweep is", async () => {
    const { owner, renter, path } = await rental();
    outrunSweep(1, "10:00");
    expect(await owner.try.post(`${path}/approve`)).toMatchObject({
      status: 409,
      body: { message: "This request has expired." },
    });
    await server.sweep();
    expect(await money(renter)).toMatchObject({ held: 0, captured: 0 });
  });

  test("leaves no hold when it is declined or withdrawn", async () => {
    const [declined, withdrawn] = [await rental(), await rental()];
    expect((await declined.owner.post(`${declined.path}/decline`)).status).toBe("declined");
    expect((await withdrawn.renter.post(`${withdrawn.path}/cancel`)).status).toBe("cancelled");
    for (const { renter } of [declined, withdrawn]) expect(await money(renter)).toMatchObject({ held: 0, captured: 0 });
  });

  test("is shown to its two sides only, in the right segments, and moved only by the right one", async () => {
    const { owner, renter, booking, listing, path } = await rental();
    const idsIn = async (user, segment) => (await user.get(`/bookings?segment=${segment}`)).items.map(({ id }) => id);
    expect([await idsIn(owner, "requests"), await idsIn(owner, "upcoming")]).toEqual([[booking.id], []]);
    expect([await idsIn(renter, "requests"), await idsIn(renter, "upcoming")]).toEqual([[], [booking.id]]);
    expect(booking).toEqual(await renter.get(path));
    expect(booking.lines[0].pickup).toBeNull();
    expect((await renter.get(`/listings/${listing.id}`)).pickupAddress).toBeUndefined();

    const other = await server.user();
    expect((await other.try.get(path)).status).toBe(404);
    expect((await other.try.get(`${path}/receipt`)).status).toBe(404);
    expect((await other.try.post(`${path}/cancel`)).status).toBe(404);
    expect((await renter.try.post(`${path}/approve`)).status).toBe(403);
    expect((await owner.try.post(`${path}/handover`)).status).toBe(409);

    await owner.post(`${path}/approve`);
    expect((await renter.get(path)).lines[0].pickup.address).toBe("1 Sample Street");
    expect((await renter.get(`/listings/${listing.id}`)).pickupAddress).toBe("1 Sample Street");
  });

  test("is declined and released when the owner blocks its dates", async () => {
    const { owner, renter, listing, path } = await rental();
    await owner.post(`/listings/${listing.id}/blocks`, { start: day(6), end: day(6) });
    expect((await renter.get(path)).status).toBe("declined");
    expect((await money(renter)).held).toBe(0);
  });
});

describe("approval", () => {
  test("takes the dates, charges once, and declines the requests that clash", async () => {
    const { owner, renter, listing, path } = await rental();
    const [rival, later] = [await server.user(), await server.user()];
    const clashing = await book(rival, item(listing, 7, 9));
    const clear = await book(later, item(listing, 8, 9));

    await owner.post(`${path}/approve`, {}, key("a"));
    expect((await owner.post(`${path}/approve`, {}, key("a"))).status).toBe("approved");
    expect((await owner.try.post(`${path}/approve`)).status).toBe(409);

    expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 });
    expect(await dayStates(rival, listing, 4, 8)).toEqual(["free", "blocked", "blocked", "blocked", "free"]);
    expect((await rival.get(`/bookings/${clashing.id}`)).status).toBe("declined");
    expect((await money(rival)).held).toBe(0);
    expect((await later.get(`/bookings/${clear.id}`)).status).toBe("requested");
  });

  test("is preceded by a list of the requests that it would decline, for the owner alone", async () => {
    const { owner, renter, listing, path } = await rental();
    const clashing = await book(await server.user(), item(listing, 7, 9));
    const next = await book(await server.user(), item(listing, 8, 9));
    expect(await owner.get(`${path}/rivals`)).toMatchObject({ count: 1, rivals: [{ id: clashing.id }] });
    expect((await renter.try.get(`${path}/rivals`)).status).toBe(404);

    await owner.patch(`/listings/${listing.id}/rules`, { turnaroundHours: 24 });
    expect((await owner.get(`${path}/rivals`)).rivals).toMatchObject([{ id: clashing.id }, { id: next.id }]);
    await owner.post(`${path}/approve`);
    expect((await owner.get(`/bookings/${next.id}`)).status).toBe("declined");
    expect(await owner.get(`${path}/rivals`)).toEqual({ count: 0, rivals: [], changeCount: 0, changes: [] });
  });

  test("gives the dates back if the capture fails, and goes through on another method", async () => {
    const { owner, renter, listing, path } = await rental({ token: "card_capture_fails" });
    expect((await owner.try.post(`${path}/approve`, {}, key("a"))).status).toBe(402);
    expect(await renter.get(path)).toMatchObject({ status: "requested", actions: ["changeMethod", "cancel"] });
    expect((await owner.get(path)).paymentProblem).toBeNull();
    expect(await dayStates(renter, listing, 5, 5)).toEqual(["free"]);
    expect(await notices(renter)).toContain("Choose another payment method");

    const change = async (token) =>
      renter.try.post(`${path}/payment-method`, { paymentMethodId: await addMethod(renter, token) });
    expect((await change("card_declined")).status).toBe(402);
    expect((await change("card_ok")).body.paymentState).toBe("held");
    expect((await money(renter)).held).toBe(14_160);

    expect((await owner.post(`${path}/approve`, {}, key("a"))).status).toBe("approved");
    expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 });
  });

  test.each(["a retry", "the sweep"])("whose answer is lost is finished by %s", async (finisher) => {
    const owner = await server.user({ owner: true });
    const renter = await server.user();
    const order = await orderFor(renter, [item(await createListing(owner))], await addMethod(renter, "card_timeout"));
    expect((await renter.try.post("/checkout", order)).status).toBe(504);
    const path = `/bookings/${(await renter.post("/checkout", order)).bookings[0].id}`;

    expect((await owner.try.post(`${path}/approve`)).status).toBe(504);
    expect(await renter.get(path)).toMatchObject({ status: "requested", paymentState: "confirming", actions: [] });
    await (finisher === "a retry" ? owner.post(`${path}/approve`) : server.skip({ minutes: 15 }));
    expect((await renter.get(path)).status).toBe("approved");
    expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 });
  });

  test("keeps the booked price and times when the listing is edited", async () => {
    const { owner, renter, listing, booking, path } = await rental();
    await owner.patch(`/listings/${listing.id}`, { rateDay: 9900, deposit: 5000, title: "Another name" });
    await owner.patch(`/listings/${listing.id}/rules`, { returnTime: "12:00" });
    const approved = await owner.post(`${path}/approve`);
    expect(approved).toMatchObject({ total: 14_160, deposit: 0, lines: [{ dueAt: booking.lines[0].dueAt }] });
    expect((await renter.post(`${path}/extensions`, { newEnd: day(8) })).amount).toBe(4720);
  });
});

describe("cancelling", () => {
  test("more than 48 hours before pickup refunds everything, once, and frees the dates", async () => {
    const { owner, renter, listing, path } = await rental({ stage: "approved" });
    await goTo(3, "08:59");
    expect((await renter.get(path)).cancellation).toMatchObject({ refund: 14_160, late: false });
    await renter.post(`${path}/cancel`, { expectedRefund: 14_160 });
    expect((await renter.try.post(`${path}/cancel`, { expectedRefund: 14_160 })).status).toBe(409);

    expect((await money(renter)).refunded).toBe(14_160);
    expect(await payouts(owner)).toEqual([]);
    expect(await dayStates(renter, listing, 5, 5)).toEqual(["free"]);
    expect((await renter.get(path)).lines[0].pickup).toBeNull();
    for (const side of [renter, owner]) expect((await side.get(`${path}/receipt`)).total).toBe(0);
  });

  test("acceptance 7: a day before pickup refunds half the subtotal and keeps the fees", async () => {
    const { owner, renter, path } = await rental({ stage: "approved" });
    await goTo(4, "09:00");
    expect((await renter.post(`${path}/cancel`, { expectedRefund: 6000 })).status).toBe("cancelled");
    expect(await money(renter)).toMatchObject({ captured: 14_160, refunded: 6000 });
    expect(await payouts(owner)).toMatchObject([{ amount: 6000, status: "pending" }]);
    expect((await renter.get(`${path}/receipt`)).total).toBe(8160);
    expect((await owner.get(`${path}/receipt`)).total).toBe(6000);
  });

  test("is refused if the refund has changed, as it does at exactly 48 hours", async () => {
    const { renter, path } = await rental({ stage: "approved" });
    await goTo(3, "09:00");
    const refusal = await renter.try.post(`${path}/cancel`, { expectedRefund: 14_160 });
    expect(refusal).toMatchObject({ status: 409, body: { code: "amount_changed" } });
    expect(refusal.body.message).toContain("$60.00");
    expect((await money(renter)).refunded).toBe(0);
  });

  test("late gives the odd cent to the renter, and the delivery fee to the owner", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const deliveryOptions = [{ label: "In town", maxMiles: 10, fee: 1500 }];
    const listing = await createListing(owner, { rateDay: 1005, deliveryOptions });
    const booking = await book(renter, { ...item(listing, 1, 1), deliveryLabel: "In town", deliveryZip: "78704" });
    expect(booking).toMatchObject({ total: 1186 + 1500, deliveryLabel: "In town" });
    await bringTo("approved", owner, booking);
    await renter.post(`/bookings/${booking.id}/cancel`);
    expect((await money(renter)).refunded).toBe(503);
    expect(await payouts(owner)).toMatchObject([{ amount: 502 + 1500 }]);
  });

  test("by the owner refunds everything until handover, and nobody can cancel after it", async () => {
    const [cancelled, active] = [await rental({ stage: "approved" }), await rental({ stage: "active" })];
    await goTo(5, "12:00");
    await cancelled.owner.post(`${cancelled.path}/cancel`);
    expect((await money(cancelled.renter)).refunded).toBe(14_160);
    for (const side of [active.owner, active.renter])
      expect((await side.try.post(`${active.path}/cancel`)).status).toBe(409);
  });
});

describe("handover and return", () => {
  test("acceptance 9: 48 hours after the return the booking completes, with one pending payout", async () => {
    const { owner, renter, booking, path } = await rental({ stage: "approved" });
    await goTo(5, "09:00");
    const photos = [await uploadPhoto(owner)];
    await owner.post(`${path}/handover`, { photos });
    expect((await renter.try.get(photos[0])).status).toBe(200);
    await goTo(7, "17:00");
    expect(await notices(renter)).toContain("Due back soon");
    await owner.post(`${path}/return`);

    await goTo(9, "16:59");
    expect([(await owner.get(path)).status, await payouts(owner)]).toEqual(["returned", []]);
    await goTo(9, "17:00");
    const { status, timeline } = await owner.get(path);
    expect(status).toBe("completed");
    expect(timeline.map(({ kind }) => kind)).toEqual(["requested", "approved", "handedOver", "returned", "completed"]);
    expect(await payouts(owner)).toMatchObject([{ bookingId: booking.id, amount: 12_000, status: "pending" }]);
    expect(await renter.get(`${path}/receipt`)).toMatchObject({ total: 14_160, totalLabel: "You paid" });
    expect(await owner.get(`${path}/receipt`)).toMatchObject({ total: 12_000, totalLabel: "You earned" });
  });

  test("an early handover takes the days in between, unless another booking has them", async () => {
    const { owner, renter, listing, path } = await rental({ stage: "approved", listing: { deposit: 5000 } });
    const other = await server.user();
    const between = await bringTo("approved", owner, await book(other, item(listing, 3, 3)));
    expect((await owner.try.post(`${path}/handover`)).status).toBe(422);
    expect((await money(renter)).held).toBe(0);

    await other.post(`/bookings/${between.id}/cancel`);
    await owner.post(`${path}/handover`);
    expect(await dayStates(other, listing, 1, 4)).toEqual(["blocked", "blocked", "blocked", "blocked"]);
  });

  test("goes line by line, and a line that was never collected is refunded with its fees", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const listings = [await createListing(owner, { rateDay: 1005 }), await createListing(owner, { rateDay: 1005 })];
    const order = await orderFor(renter, [item(listings[0], 6, 6), item(listings[1], 5, 5)]);
    const [booking] = (await renter.post("/checkout", order)).bookings;
    expect(booking).toMatchObject({ listingId: listings[0].id, start: day(5), end: day(6), total: 2372 });
    const [path, [dropped, kept]] = [`/bookings/${booking.id}`, booking.lines];

    await owner.post(`${path}/approve`);
    await owner.post(`${path}/handover`, { lineIds: [kept.id] });
    expect((await owner.try.post(`${path}/return`, { lineIds: [dropped.id] })).status).toBe(422);
    expect(await owner.post(`${path}/return`)).toMatchObject({ status: "active", lines: [{ dropRefund: 1186 }, {}] });

    const after = await owner.post(`${path}/drop-line`, { lineId: dropped.id, expectedRefund: 1186 });
    expect(after).toMatchObject({ status: "returned", total: 1186 });
    expect((await money(renter)).refunded).toBe(1186);
    expect((await renter.get(`${path}/receipt`)).total).toBe(1186);
    await goTo(2);
    expect(await payouts(owner)).toMatchObject([{ amount: 1005 }]);
  });

  test("the renter's word stops the overdue clock and stands after 48 hours", async () => {
    const { owner, renter, path } = await rental({ stage: "active" });
    await goTo(7, "17:00");
    await renter.post(`${path}/report-returned`);
    await goTo(9, "16:59");
    expect(await owner.get(path)).toMatchObject({ status: "active", overdue: false, lateTimeAmount: null });
    await goTo(11, "16:59");
    expect((await owner.get(path)).actions).toContain("fileClaim");
    await goTo(11, "17:00");
    expect((await owner.get(path)).status).toBe("completed");
  });

  test("the renter's word does not stand once the owner says that it isn't back", async () => {
    const { owner, renter, booking, path } = await rental({ stage: "active" });
    await goTo(7, "17:00");
    await renter.post(`${path}/report-returned`);
    await owner.post(`${path}/problem`, { description: "It isn't here.", notBack: true });
    await goTo(12);
    expect(await owner.get(path)).toMatchObject({ status: "active", overdue: true, disputed: true });
    expect(await flags(booking.id)).toEqual([{ kind: "dispute", status: "open" }]);
  });

  test("a rental that costs nothing sends nothing to the provider", async () => {
    const { owner, renter, listing, path } = await rental({ stage: "returned" });
    await server.ctx.db.updateTable("listings").set({ rateDay: 0 }).where("id", "=", listing.id).execute();
    const free = await bringTo("returned", owner, await book(renter, item(listing, 10, 10)));
    await goTo(2);
    expect((await owner.get(`/bookings/${free.id}`)).status).toBe("completed");
    expect((await money(renter)).captured).toBe((await renter.get(path)).total);
  });
});
