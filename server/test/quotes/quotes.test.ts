import { expect, test } from "vitest";

import { MAX_OPEN_REQUESTS_PER_OWNER } from "@peer-rental/core/quotes";

import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const DATES = { start: "2027-09-03", end: "2027-09-05" };

async function asked() {
  const [owner, renter] = [await server.user({ owner: true }), await server.user()];
  const [trailer, saw] = [await createListing(owner), await createListing(owner, { title: "Mitre saw" })];
  const ask = () => renter.try.post("/quotes", { ownerId: owner.id, request: "A deck, 12 by 16 feet", ...DATES });
  const path = `/quotes/${(await ask()).body.id}`;
  const lines = [
    { listingId: trailer.id, ...DATES, price: 9000 },
    { listingId: saw.id, ...DATES, price: 6000 },
  ];
  return { owner, renter, trailer, ask, path, lines, send: () => owner.post(`${path}/send`, { lines }) };
}

const titles = async (user) => (await user.get("/notices")).items.map(({ title }) => title);

test("accepting fills one cart at the quoted prices, however often it is tapped", async () => {
  const { owner, renter, path, send } = await asked();
  expect((await owner.get("/me/badges")).tabs).toEqual({ MyListings: 1 });
  expect(await send()).toMatchObject({ status: "sent", total: 15000, bill: { total: 17700 } });

  const taps = await Promise.all([1, 2, 3, 4].map(() => renter.try.post(`${path}/accept`)));
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  const { projectId } = await renter.get(path);
  expect((await renter.get("/projects")).items.map(({ id }) => id)).toEqual([projectId]);
  expect(await renter.get(`/projects/${projectId}`)).toMatchObject({
    total: 17700,
    items: [{ subtotal: 9000 }, { subtotal: 6000 }],
  });
  expect(await titles(owner)).toEqual(["Quote accepted", "Quote requested"]);
  expect(await titles(renter)).toEqual(["Your quote is ready"]);
});

test("taking one item out ends the whole quote's prices", async () => {
  const { renter, path, send } = await asked();
  await send();
  const { projectId } = await renter.post(`${path}/accept`);
  const [item] = (await renter.get(`/projects/${projectId}`)).items;
  const { items } = await renter.delete(`/projects/${projectId}/items/${item.id}`);
  expect(items).toMatchObject([{ subtotal: 12000, quotedPrice: null }]);
});

test("an accepted quote's prices lapse with its term, and checkout refuses the old total", async () => {
  const { renter, path, send } = await asked();
  const { expiresAt } = await send();
  await server.skip({ days: 6 });
  const { projectId, bill } = await renter.post(`${path}/accept`);
  const firstItem = async () => (await renter.get(`/projects/${projectId}`)).items[0];
  expect(await firstItem()).toMatchObject({ subtotal: 9000, quotedUntil: expiresAt, warning: null });

  await server.skip({ days: 1 });
  expect(await firstItem()).toMatchObject({ subtotal: 12000, warning: expect.stringContaining("run out") });
  const order = { projectId, paymentMethodId: await addMethod(renter), expectedTotal: bill.total };
  expect((await renter.try.post("/checkout", order)).status).toBe(409);
});

test("both sides of a quote reach one conversation, and nobody else does", async () => {
  const { owner, renter, path } = await asked();
  const subject = { quoteId: path.split("/").at(-1) };
  const { id } = await owner.post("/conversations", subject);
  expect((await renter.post("/conversations", subject)).id).toBe(id);
  expect((await (await server.user()).try.post("/conversations", subject)).status).toBe(404);
});

test("checking out books at the quoted prices", async () => {
  const { renter, path, send } = await asked();
  await send();
  const { projectId, bill } = await renter.post(`${path}/accept`);
  const order = { projectId, paymentMethodId: await addMethod(renter), expectedTotal: bill.total };
  expect((await renter.post("/checkout", order)).bookings).toMatchObject([{ subtotal: 15000, total: 17700 }]);
});

test("other dates for one item end the whole quote's prices", async () => {
  const { renter, path, send } = await asked();
  await send();
  const { projectId } = await renter.post(`${path}/accept`);
  const [item] = (await renter.get(`/projects/${projectId}`)).items;
  const moved = await renter.put(`/projects/${projectId}/items/${item.id}`, { ...DATES, end: "2027-09-06" });
  expect(moved.items.map(({ subtotal }) => subtotal)).toEqual([16000, 12000]);
});

test("a quote reserves no dates, and says when they have gone", async () => {
  const { owner, renter, trailer, path, send } = await asked();
  await send();
  const { days } = await renter.get(`/listings/${trailer.id}/calendar?from=${DATES.start}&to=${DATES.end}`);
  expect(days.map(({ state }) => state)).toEqual(["free", "free", "free"]);

  await owner.post(`/listings/${trailer.id}/blocks`, DATES);
  expect((await renter.get(path)).lines.map(({ problem }) => problem)).toEqual([expect.any(String), null]);
});

test("lines that can't be booked are refused at their fields", async () => {
  const { owner, trailer, path, lines } = await asked();
  const someoneElses = await createListing(await server.user({ owner: true }));
  async function refusedAt(change) {
    const { status, body } = await owner.try.post(`${path}/send`, { lines: [lines[0], { ...lines[1], ...change }] });
    expect(status).toBe(422);
    return body.errors.map((error) => error.path);
  }
  expect(await refusedAt({ listingId: someoneElses.id })).toEqual(["lines.1.listingId"]);
  expect(await refusedAt({ listingId: trailer.id })).toEqual(["lines.1.start"]);
  expect(await refusedAt({ start: "2027-01-01", end: "2027-01-02" })).toEqual(["lines.1.start"]);
  expect(await refusedAt({ end: "2027-09-01" })).toEqual(["lines.1.end"]);
  expect(await refusedAt({ price: 0 })).toEqual(["lines.1.price"]);
});

test("each move belongs to one side, and strangers see nothing", async () => {
  const { owner, renter, path, lines, send } = await asked();
  const stranger = await server.user();
  expect((await renter.try.post(`${path}/send`, { lines })).status).toBe(403);
  expect((await renter.try.post(`${path}/accept`)).status).toBe(409);
  await send();
  expect((await owner.try.post(`${path}/accept`)).status).toBe(403);
  expect((await owner.try.post(`${path}/send`, { lines })).status).toBe(409);
  for (const move of ["accept", "decline"]) expect((await stranger.try.post(`${path}/${move}`)).status).toBe(404);
  expect((await stranger.try.get(path)).status).toBe(404);
  expect((await stranger.get("/quotes")).items).toEqual([]);
  expect((await owner.try.post("/quotes", { ownerId: owner.id, request: "Myself" })).status).toBe(403);
  expect((await owner.try.post("/quotes", { ownerId: stranger.id, request: "Not an owner" })).status).toBe(409);
});

test("a declined request makes room for another", async () => {
  const { owner, renter, ask, path } = await asked();
  for (let open = 1; open < MAX_OPEN_REQUESTS_PER_OWNER; open++) await ask();
  expect((await ask()).status).toBe(409);
  expect(await owner.post(`${path}/decline`)).toMatchObject({ status: "declined" });
  expect(await titles(renter)).toEqual(["Quote closed"]);
  expect((await ask()).status).toBe(200);
});

test("a quote expires 7 days after it is sent, and an unanswered request 7 days after it is made", async () => {
  const [answered, ignored] = [await asked(), await asked()];
  await server.skip({ days: 5 });
  await answered.send();
  await server.skip({ days: 7, minutes: -1 });
  expect((await ignored.renter.get(ignored.path)).status).toBe("expired");
  expect((await answered.renter.get(answered.path)).status).toBe("sent");

  // With no job left to sweep, the guard alone must refuse.
  await server.ctx.db.deleteFrom("jobs").where("kind", "=", "expire-quote").execute();
  await server.skip({ minutes: 1 });
  expect((await answered.renter.try.post(`${answered.path}/accept`)).body.message).toBe("This quote has expired.");
  expect(await titles(ignored.renter)).toEqual(["Quote expired"]);
});
