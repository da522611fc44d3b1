import { expect, test } from "vitest";

import { bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { sceneForSuite } from "./scene.ts";

/** Stands between the server and the local provider, to decline holds or to see what was held at each release. */
const provider = { declinesHolds: false, calls: [] as string[] };

const { server, day, goTo, rental, item, money, notices, flags } = sceneForSuite({
  providers: ({ payments }) => ({
    payments: Object.assign(Object.create(payments), {
      hold(request) {
        provider.calls.push("hold");
        return payments.hold(provider.declinesHolds ? { ...request, amount: 66_666 } : request);
      },
      release(request) {
        provider.calls.push("release");
        return payments.release(request);
      },
    }),
  }),
});
const listing = { deposit: 20_000 };

async function withDepositCard(token: string) {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const order = await orderFor(renter, [item(await createListing(owner, listing))]);
  const { bookings } = await renter.post("/checkout", { ...order, depositMethodId: await addMethod(renter, token) });
  await bringTo("approved", owner, bookings[0]);
  return { owner, renter, path: `/bookings/${bookings[0].id}` };
}

test("it is held 24 hours before pickup, and released at completion", async () => {
  const { owner, renter, path, methodId } = await rental({ stage: "approved", listing });
  await goTo(4, "08:59");
  expect((await money(renter)).held).toBe(0);
  expect((await renter.try.delete(`/payment-methods/${methodId}`)).status).toBe(409);
  await goTo(4, "09:00");
  expect((await money(renter)).held).toBe(20_000);

  await owner.post(`${path}/handover`);
  await owner.post(`${path}/return`);
  await goTo(6, "09:00");
  expect(await renter.get(path)).toMatchObject({ status: "completed", depositState: "released" });
  expect(await money(renter)).toMatchObject({ held: 0, captured: 14_160 });
});

test("it is held at approval if that is later, or at handover if that is sooner", async () => {
  const soon = await rental({ stage: "approved", listing, start: day(1), end: day(1) });
  const early = await rental({ stage: "active", listing });
  for (const { renter, booking } of [soon, early]) {
    expect([booking.depositState, (await money(renter)).held]).toEqual(["held", 20_000]);
  }
  await soon.owner.post(`${soon.path}/cancel`);
  expect((await money(soon.renter)).held).toBe(0);
  await early.owner.post(`${early.path}/return`);
});

test("declined, it stops the handover until the renter gives another card", async () => {
  const { owner, renter, path } = await withDepositCard("card_declined");
  await goTo(5);
  for (const side of [owner, renter]) expect(await notices(side)).toContain("Deposit declined");
  expect((await owner.try.post(`${path}/handover`)).status).toBe(409);

  const give = async (token) =>
    renter.try.post(`${path}/deposit-card`, { paymentMethodId: await addMethod(renter, token) });
  expect((await give("bank_ok")).status).toBe(422);
  expect((await give("card_declined")).status).toBe(402);
  expect((await give("card_ok")).body.depositState).toBe("held");
  expect((await owner.post(`${path}/handover`)).status).toBe("active");
  await owner.post(`${path}/return`);
});

test("declined at the handover itself, it can be waived", async () => {
  const { owner, renter, path } = await withDepositCard("card_declined");
  expect((await owner.try.post(`${path}/handover`)).body.message).toContain("deposit was declined");
  await owner.post(`${path}/waive-deposit`);
  expect(await owner.post(`${path}/handover`)).toMatchObject({ status: "active", depositState: "waived" });
  expect((await money(renter)).held).toBe(0);
});

test("unanswered, it makes the handover wait, and is held once", async () => {
  const { owner, renter, path } = await withDepositCard("card_timeout");
  expect((await owner.try.post(`${path}/handover`)).status).toBe(504);
  expect((await owner.post(`${path}/handover`)).status).toBe("active");
  expect((await money(renter)).held).toBe(20_000);
  await owner.post(`${path}/return`);
});

test("it is still held on day 10, the new hold placed before the old is released", async () => {
  await goTo(3);
  const { owner, renter, path } = await rental({ stage: "active", listing, start: day(4), end: day(17) });
  provider.calls.length = 0;
  for (let offset = 4; offset <= 14; offset++) {
    await goTo(offset, "12:00");
    expect((await money(renter)).held).toBe(20_000);
  }
  expect(provider.calls).toEqual(["hold", "release"]);
  await owner.post(`${path}/return`);
});

test("a declined renewal is tried again once the old hold lapses, then flagged, and the rental goes on", async () => {
  const { renter, booking, path } = await rental({ stage: "active", listing, start: day(1), end: day(14) });
  provider.declinesHolds = true;
  await goTo(7, "09:59");
  expect([(await money(renter)).held, await flags(booking.id)]).toEqual([20_000, []]);
  expect(await notices(renter)).toContain("Deposit not renewed");

  await goTo(7, "10:00");
  provider.declinesHolds = false;
  expect(await renter.get(path)).toMatchObject({ status: "active", depositState: "declined" });
  expect(await flags(booking.id)).toEqual([{ kind: "deposit", status: "open" }]);

  await renter.post(`${path}/deposit-card`, { paymentMethodId: await addMethod(renter) });
  expect([(await money(renter)).held, await flags(booking.id)]).toEqual([
    20_000,
    [{ kind: "deposit", status: "closed" }],
  ]);
});

test("it shrinks when a line is dropped", async () => {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const items = [
    item(await createListing(owner, listing), 1, 1),
    item(await createListing(owner, { deposit: 5000 }), 1, 1),
  ];
  const [booking] = (await renter.post("/checkout", await orderFor(renter, items))).bookings;
  await bringTo("approved", owner, booking);
  expect((await money(renter)).held).toBe(25_000);
  await owner.post(`/bookings/${booking.id}/drop-line`, { lineId: booking.lines[0].id });
  expect((await money(renter)).held).toBe(5000);
});
