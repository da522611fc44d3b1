import { afterEach, expect, test, vi } from "vitest";

import { book, orderFor } from "../support/bookings.ts";
import { busyInJune } from "../support/calendar.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const TOTAL = 14_160;

afterEach(async () => {
  vi.restoreAllMocks();
  await expectSoundBooks(server);
});

async function offer(instantBook: boolean, owner?) {
  owner ??= await server.user({ owner: true });
  const { id } = await createListing(owner);
  await owner.patch(`/listings/${id}/rules`, { instantBook });
  return { owner, item: { listingId: id } };
}

async function cartOf(offers, token = "card_ok") {
  const renter = await server.user();
  const order = await orderFor(
    renter,
    offers.map(({ item }) => item),
    await addMethod(renter, token),
  );
  return {
    renter,
    order,
    checkOut: (headers?) => renter.try.post("/checkout", order, headers),
    project: () => renter.get(`/projects/${order.projectId}`),
    money: () => providerTotals(server, renter),
  };
}

const statusesOf = ({ body }) => body.bookings.map(({ status }) => status);
const titles = async (user) => (await user.get("/notices")).items.map(({ title }) => title);

test("an instant booking is charged at once, another owner's is held, and rival requests are declined", async () => {
  const [trailer, saw] = [await offer(false), await offer(false)];
  const rival = await server.user();
  const { id: rivalId } = await book(rival, trailer.item);
  await trailer.owner.patch(`/listings/${trailer.item.listingId}/rules`, { instantBook: true });
  const { checkOut, project, money } = await cartOf([trailer, saw]);
  expect(await project()).toMatchObject({ chargedNow: TOTAL, heldNow: TOTAL });

  expect(statusesOf(await checkOut())).toEqual(["approved", "requested"]);
  expect(await money()).toMatchObject({ captured: TOTAL, held: TOTAL });
  expect((await project()).items).toEqual([]);
  expect((await rival.get(`/bookings/${rivalId}`)).status).toBe("declined");
  expect(await titles(trailer.owner)).toEqual(["New booking: Utility trailer", "New request: Utility trailer"]);
});

test("a booking waits for its owner unless all of its items are instant", async () => {
  const trailer = await offer(true);
  const { checkOut, money } = await cartOf([trailer, await offer(false, trailer.owner)]);
  expect(statusesOf(await checkOut())).toEqual(["requested"]);
  expect(await money()).toMatchObject({ captured: 0 });
});

test("a renter who was shown a hold is not charged", async () => {
  const { renter, order } = await cartOf([await offer(true)]);
  expect((await renter.try.post("/checkout", { ...order, expectedChargedNow: 0 })).status).toBe(409);
});

test("a declined charge leaves no hold, no dates taken and the cart as it was", async () => {
  const trailer = await offer(true);
  const { renter, order, checkOut, project, money } = await cartOf([trailer, await offer(false)], "card_capture_fails");
  expect((await checkOut()).status).toBe(402);
  expect(await money()).toMatchObject({ captured: 0, held: 0 });
  expect(await busyInJune(renter, trailer.item.listingId)).toEqual([]);
  expect(await titles(trailer.owner)).toEqual([]);
  expect((await project()).items).toMatchObject([{ problem: null, warning: null }, { warning: null }]);

  const again = await renter.try.post("/checkout", { ...order, paymentMethodId: await addMethod(renter) });
  expect(statusesOf(again)).toEqual(["approved", "requested"]);
});

test("when the second charge is declined, the first is refunded", async () => {
  const { checkOut, money } = await cartOf([await offer(true), await offer(true)]);
  const { payments } = server.ctx.providers;
  const capture = payments.capture.bind(payments);
  vi.spyOn(payments, "capture")
    .mockImplementationOnce(capture)
    .mockResolvedValueOnce({ status: "declined", reason: "The card is over its limit." });

  expect(await checkOut()).toMatchObject({ status: 402, body: { message: expect.stringContaining("over its limit") } });
  expect(await money()).toMatchObject({ captured: TOTAL, refunded: TOTAL, held: 0 });
});

test.each(["a retry", "the sweep"])("an unanswered charge is confirmed by %s, once", async (by) => {
  const { checkOut, project, money } = await cartOf([await offer(true)]);
  const { payments } = server.ctx.providers;
  const silences = [
    vi.spyOn(payments, "capture").mockRejectedValue(new Error("No answer")),
    vi.spyOn(payments, "lookUp").mockRejectedValue(new Error("No answer")),
  ];
  const key = { "idempotency-key": crypto.randomUUID() };
  expect((await checkOut(key)).status).toBe(504);
  for (const silence of silences) silence.mockRestore();

  if (by === "the sweep") {
    await server.skip({ minutes: 5 });
    expect((await project()).items).toEqual([]);
  }
  expect(statusesOf(await checkOut(key))).toEqual(["approved"]);
  expect(await money()).toMatchObject({ captured: TOTAL, held: 0 });
});

test("of racing orders for the same dates, one is booked and the others keep nothing", async () => {
  const [trailer, saw] = [await offer(true), await offer(false)];
  const carts = await Promise.all([1, 2, 3, 4, 5, 6].map(() => cartOf([saw, trailer])));
  const answers = await Promise.all(carts.map(({ checkOut }) => checkOut()));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422, 422, 422]);

  for (const { renter, money } of carts.filter((_, index) => answers[index].status === 422)) {
    expect(await money()).toMatchObject({ captured: 0, held: 0 });
    expect((await renter.get("/bookings")).items).toEqual([]);
  }
});
