import { expect, test } from "vitest";

import { sendMessage } from "../../src/modules/messages/index.ts";
import { book, newRental, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();
const reason = "Sample reason.";

const say = (user, conversationId, photoUrls = []) =>
  sendMessage(server.ctx, user.id, { conversationId, text: "Hello.", photoUrls });
const sendId = async (user, fields = {}) =>
  user.post("/me/identity", { legalName: "Sample name", photos: [await uploadPhoto(user)], ...fields });

test.each(["owner", "renter"])(
  "a block by the %s stops new dealings both ways, and a rental under way goes on",
  async (side) => {
    const rental = await newRental(server, { stage: "approved" });
    const { owner, renter, listing, path } = rental;
    const [blocker, blocked] = side === "owner" ? [owner, renter] : [renter, owner];
    const { id } = await renter.post("/conversations", { listingId: listing.id });
    const askForQuote = () => renter.try.post("/quotes", { ownerId: owner.id, request: "A trailer, please." });
    const quote = (await askForQuote()).body;

    for (let repeat = 0; repeat < 2; repeat++) await blocker.post(`/users/${blocked.id}/block`);
    await blocked.delete(`/users/${blocker.id}/block`);
    for (const user of [owner, renter]) await expect(say(user, id)).rejects.toMatchObject({ status: 403 });
    expect([(await askForQuote()).status, (await renter.get(`/quotes/${quote.id}`)).status]).toEqual([403, "expired"]);
    expect((await blocked.get(`/conversations/${id}`)).closedBecause).toBe("This person isn't available to you.");
    expect((await blocker.get("/me/blocked")).items).toMatchObject([{ id: blocked.id }]);
    expect([
      (await blocker.get(`/users/${blocked.id}`)).isBlocked,
      (await blocked.get(`/users/${blocker.id}`)).isBlocked,
    ]).toEqual([true, false]);
    const order = await orderFor(renter, [{ listingId: listing.id, start: "2027-08-02", end: "2027-08-03" }]);
    expect((await renter.try.post("/checkout", order)).body.code).toBe("listing_unavailable");
    expect((await owner.post(`${path}/handover`)).status).toBe("active");

    await blocker.delete(`/users/${blocked.id}/block`);
    await say(blocked, id);
    expect((await askForQuote()).status).toBe(200);
  },
);

test("a block declines the waiting requests between the two, and no others", async () => {
  const { owner, renter, listing, path } = await newRental(server);
  const other = await book(await server.user(), { listingId: listing.id });
  await owner.post(`/users/${renter.id}/block`);
  expect([(await owner.get(path)).status, (await owner.get(`/bookings/${other.id}`)).status]).toEqual([
    "declined",
    "requested",
  ]);
  expect((await server.stranger.get(`/sandbox/provider/${renter.id}`)).held).toBe(0);
});

test("a blocked person can't buy", async () => {
  const [owner, buyer] = [await server.user({ owner: true }), await server.user()];
  const { id } = await createListing(owner, { forSale: true, salePrice: 9000 });
  await owner.post(`/users/${buyer.id}/block`);
  const order = { paymentMethodId: await addMethod(buyer), expectedTotal: 9000 };
  expect((await buyer.try.post(`/listings/${id}/buy`, order)).body.code).toBe("blocked");
});

test("a reported message shows support its words and photos, and only its recipient can report it", async () => {
  const [owner, renter, admin] = [
    await server.user({ owner: true }),
    await server.user(),
    await server.user({ admin: true }),
  ];
  const conversation = await renter.post("/conversations", { listingId: (await createListing(owner)).id });
  const [reported, other] = [await uploadPhoto(renter), await uploadPhoto(renter)];
  const { id } = await say(renter, conversation.id, [reported]);
  await say(renter, conversation.id, [other]);

  const report = async (user) => (await user.try.post("/reports", { subject: "message", id, reason })).status;
  expect([await report(admin), await report(renter)]).toEqual([404, 409]);
  expect((await admin.try.get(reported)).status).toBe(404);
  expect([await report(owner), await report(owner)]).toEqual([200, 409]);
  expect((await admin.get(`/admin/flags?userId=${renter.id}`)).items).toMatchObject([
    { reason: `${reason}\n\nThe message: Hello.`, photos: [reported] },
  ]);
  expect([(await admin.try.get(reported)).status, (await admin.try.get(other)).status]).toEqual([200, 404]);
});

test("support decide nothing in which they are a party", async () => {
  const [admin, colleague, user] = [
    await server.user({ admin: true }),
    await server.user({ admin: true }),
    await server.user(),
  ];
  const status = async (path) => (await admin.try.post(`/admin/${path}`, { reason })).status;
  const check = await sendId(admin);
  expect([await status(`identities/${check.id}/approve`), await status(`identities/${check.id}/refuse`)]).toEqual([
    403, 403,
  ]);
  expect((await admin.get("/me")).idVerified).toBe(false);
  await colleague.post(`/admin/identities/${check.id}/approve`);

  const listing = await createListing(admin);
  await user.post("/reports", { subject: "listing", id: listing.id, reason });
  await admin.post("/reports", { subject: "user", id: user.id, reason });
  for (const { id: userId } of [admin, user]) {
    const [flag] = (await admin.get(`/admin/flags?userId=${userId}`)).items;
    expect(await status(`flags/${flag.id}/close`)).toBe(403);
  }
  expect(await status(`listings/${listing.id}/take-down`)).toBe(403);
  await colleague.post(`/admin/listings/${listing.id}/take-down`, { reason });
  expect(await status(`listings/${listing.id}/restore`)).toBe(403);
});

test("a renter's checked ID makes them an owner only once they list something", async () => {
  const [renter, admin] = [await server.user(), await server.user({ admin: true })];
  await admin.post(`/admin/identities/${(await sendId(renter, { purpose: "renting" })).id}/approve`);
  expect(await renter.get("/me")).toMatchObject({ idVerified: true, isOwner: false });
  await createListing(renter);
  expect((await renter.get("/me")).isOwner).toBe(true);
});
