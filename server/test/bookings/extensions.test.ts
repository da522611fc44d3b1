import { describe, expect, test } from "vitest";

import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { HOURLY_AND_WEEKLY, key, sceneForSuite } from "./scene.ts";

const { server, day, goTo, outrunSweep, rental, item, money, payouts, notices, dayStates } = sceneForSuite();
const listing = HOURLY_AND_WEEKLY;

describe("an extension", () => {
  test("acceptance 6: moves the end, charges the difference with fees, and joins the payout", async () => {
    const { owner, renter, path, ...made } = await rental({ stage: "active", listing });
    expect(await renter.get(`${path}/extension-price?newEnd=${day(8)}`)).toMatchObject({ subtotal: 3000, total: 3540 });
    const extension = await renter.post(`${path}/extensions`, { newEnd: day(8) });
    expect(extension).toMatchObject({ amount: 3540, status: "requested", newEnd: day(8) });
    expect((await owner.get("/bookings?segment=requests")).items).toHaveLength(1);
    expect((await renter.try.post(`${path}/extensions`, { newEnd: day(9) })).status).toBe(409);
    expect((await renter.try.post(`/extensions/${extension.id}/approve`)).status).toBe(403);

    await owner.post(`/extensions/${extension.id}/approve`);
    expect((await owner.try.post(`/extensions/${extension.id}/approve`)).status).toBe(409);
    expect(await renter.get(path)).toMatchObject({ end: day(8), subtotal: 15_000, total: 17_700 });
    expect((await money(renter)).captured).toBe(17_700);
    expect(await dayStates(renter, made.listing, 8, 9)).toEqual(["blocked", "free"]);

    await owner.post(`${path}/return`);
    await goTo(2);
    expect(await payouts(owner)).toMatchObject([{ amount: 15_000 }]);
  });

  test("in steps costs what booking it at once does, and can cost nothing", async () => {
    const { owner, renter, path } = await rental({ stage: "approved", listing });
    const amounts = [];
    for (const end of [8, 11, 14]) {
      const { id, amount } = await renter.post(`${path}/extensions`, { newEnd: day(end) });
      await owner.post(`/extensions/${id}/approve`);
      amounts.push(amount);
    }
    expect(amounts).toEqual([3540, 0, 14_160]);
    expect((await money(renter)).captured).toBe(27_000 + 2700 + 2160);

    await renter.post(`${path}/cancel`);
    expect((await money(renter)).refunded).toBe(31_860);
  });

  test("needs its dates free both when asked and when approved", async () => {
    const { owner, renter, path, ...made } = await rental({ stage: "active" });
    const { id } = await renter.post(`${path}/extensions`, { newEnd: day(9) });
    await bringTo("approved", owner, await book(await server.user(), item(made.listing, 9, 10)));
    expect((await owner.try.post(`/extensions/${id}/approve`)).status).toBe(422);
    await owner.post(`/extensions/${id}/decline`);

    for (const newEnd of [day(9), day(7), `${day(8)}T12:00`]) {
      expect((await renter.try.post(`${path}/extensions`, { newEnd })).body.errors).toMatchObject([{ path: "newEnd" }]);
    }
    expect((await money(renter)).captured).toBe(14_160);
  });

  test("changes nothing if its charge is refused, and can be asked again with another method", async () => {
    const { owner, renter, path, ...made } = await rental({ stage: "active" });
    const paymentMethodId = await addMethod(renter, "card_capture_fails");
    const refused = await renter.post(`${path}/extensions`, { newEnd: day(8), paymentMethodId });
    expect((await owner.try.post(`/extensions/${refused.id}/approve`)).status).toBe(402);
    expect(await renter.get(path)).toMatchObject({ end: day(7), total: 14_160 });
    expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 });
    expect(await dayStates(renter, made.listing, 8, 8)).toEqual(["free"]);

    const { id } = await renter.post(`${path}/extensions`, { newEnd: day(8) });
    expect((await owner.post(`/extensions/${id}/approve`)).status).toBe("approved");
  });

  test("whose answers are lost is charged once", async () => {
    const { owner, renter, path } = await rental({ stage: "active" });
    const paymentMethodId = await addMethod(renter, "card_timeout");
    const { id } = await renter.post(`${path}/extensions`, { newEnd: day(8), paymentMethodId });
    const statuses = [];
    for (let tries = 0; tries < 4; tries++)
      statuses.push((await owner.try.post(`/extensions/${id}/approve`, {}, key("k"))).status);
    expect([statuses[0], statuses[3]]).toEqual([504, 200]);
    expect((await money(renter)).captured).toBe(14_160 + 4720);
  });

  test("lapses after 24 hours, however late the sweep is", async () => {
    const { owner, renter, path } = await rental({ stage: "active" });
    const { id } = await renter.post(`${path}/extensions`, { newEnd: day(8) });
    outrunSweep(1, "10:00");
    expect((await owner.try.post(`/extensions/${id}/approve`)).status).toBe(409);
    await server.sweep();
    expect((await renter.get(path)).extensions).toMatchObject([{ status: "expired" }]);
  });

  test("takes the lines that end last, unless it names one", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const items = [];
    for (const end of [6, 7, 7]) items.push(item(await createListing(owner), 5, end));
    const [booking] = (await renter.post("/checkout", await orderFor(renter, items))).bookings;
    await bringTo("approved", owner, booking);

    for (const lineId of [undefined, booking.lines[0].id]) {
      const { id, amount } = await renter.post(`/bookings/${booking.id}/extensions`, { newEnd: day(8), lineId });
      expect(amount).toBe(2 * 4720);
      await owner.post(`/extensions/${id}/approve`);
    }
    expect((await renter.get(`/bookings/${booking.id}`)).lines.map(({ end }) => end)).toEqual(Array(3).fill(day(8)));
  });
});

describe("an overdue item", () => {
  test("stays blocked, warns the next renter and lets them cancel for nothing", async () => {
    const { owner, renter, path, ...made } = await rental({ stage: "active" });
    const next = await server.user();
    const nextBooking = await bringTo("approved", owner, await book(next, item(made.listing, 9, 9)));
    await goTo(7, "18:59");
    expect((await renter.get(path)).overdue).toBe(false);
    expect((await next.get(`/bookings/${nextBooking.id}`)).cancellation.late).toBe(true);

    await goTo(7, "19:00");
    for (const side of [owner, renter])
      expect([(await side.get(path)).overdue, (await notices(side))[0]]).toEqual([true, "Overdue"]);
    expect((await notices(next))[0]).toBe("May be late");

    await goTo(8);
    expect(await dayStates(next, made.listing, 8, 8)).not.toEqual(["free"]);
    await next.post(`/bookings/${nextBooking.id}/cancel`, { expectedRefund: 4720 });
    expect((await money(renter)).captured).toBe(14_160);
  });

  test("can be billed as an extension would be, and no hour is billed twice", async () => {
    const { owner, renter, path } = await rental({ stage: "active" });
    expect((await owner.try.post(`${path}/bill-late-time`)).status).toBe(409);
    await goTo(8);
    expect((await owner.try.post(`${path}/bill-late-time`, { expectedAmount: 1 })).body.code).toBe("amount_changed");
    expect(await owner.post(`${path}/bill-late-time`, { expectedAmount: 4720 })).toMatchObject({
      end: day(7),
      overdue: true,
    });
    expect((await owner.try.post(`${path}/bill-late-time`)).status).toBe(409);

    await goTo(9);
    await owner.post(`${path}/return`);
    await goTo(10, "20:00");
    await owner.post(`${path}/bill-late-time`, { expectedAmount: 4720 });
    expect((await money(renter)).captured).toBe(5 * 4720);
    await goTo(11);
    expect(await payouts(owner)).toMatchObject([{ amount: 20_000 }]);
  });

  test("by the hour is billed by the hour, and an extension ends the lateness without charging it again", async () => {
    const { owner, renter, path } = await rental({
      stage: "active",
      listing,
      start: `${day(0)}T11:00`,
      end: `${day(0)}T12:00`,
    });
    await goTo(0, "13:30");
    await owner.post(`${path}/bill-late-time`, { expectedAmount: 1888 });
    const { id, amount } = await renter.post(`${path}/extensions`, { newEnd: `${day(0)}T15:00` });
    await owner.post(`/extensions/${id}/approve`);
    expect(amount).toBe(944);
    expect(await renter.get(path)).toMatchObject({ overdue: false, subtotal: 3200 });
  });
});
