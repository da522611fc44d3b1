import { describe, expect, test } from "vitest";

import { sendMessage } from "../../src/modules/messages/index.ts";
import { newRental } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

const NAME = "Sample leaver";

describe("the other person", () => {
  const server = serverForSuite();

  test("keeps their own words, and sees the deleted name nowhere", async () => {
    const { owner, renter, listing, path } = await newRental(server, { stage: "returned" });
    await owner.patch("/me", { displayName: NAME });
    await server.skip({ days: 14 });
    await renter.post(`${path}/reviews`, { stars: 4, text: "A good trailer." });
    await owner.post(`${path}/reviews`, { stars: 5, text: "A good renter." });

    const ask = () => renter.post("/quotes", { ownerId: owner.id, request: "A trailer, please." });
    const [accepted, open] = [await ask(), await ask()];
    const lines = [{ listingId: listing.id, start: "2027-08-02", end: "2027-08-03", price: 5000 }];
    await owner.post(`/quotes/${accepted.id}/send`, { lines });
    await renter.post(`/quotes/${accepted.id}/accept`);
    const { id: conversationId } = await renter.post("/conversations", { listingId: listing.id });
    await sendMessage(server.ctx, owner.id, { conversationId, text: "Hello.", photoUrls: [] });
    await server.skip({ minutes: 20 });
    const seen = async () =>
      JSON.stringify(
        await Promise.all(["/notices", "/projects", "/quotes", "/conversations", path].map((one) => renter.get(one))),
      );
    expect(await seen()).toContain(`Quote from ${NAME}`);

    await owner.delete("/me");
    expect(await seen()).not.toContain(NAME);
    expect((await renter.get(`${path}/reviews`)).items.map(({ text }) => text)).toEqual(["", "A good trailer."]);
    expect(await renter.get(`/quotes/${open.id}`)).toMatchObject({ status: "expired", request: "A trailer, please." });
    expect((await renter.get("/notices")).items[0].title).toBe("Quote closed");
    expect((await renter.get(path)).owner.isFormer).toBe(true);
    expect((await renter.get(`/conversations/${conversationId}`)).closedBecause).toContain("closed their account");
    expect((await renter.try.post("/conversations", { bookingId: path.split("/")[2] })).status).toBe(409);
  });

  test("is told why a deleted renter's request has no text", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const { id } = await renter.post("/quotes", { ownerId: owner.id, request: "Call me at home." });
    await renter.delete("/me");
    expect((await owner.get(`/quotes/${id}`)).request).toBe("This request was removed with its writer's account.");
  });
});

describe.skipIf(!hasPostgres)("on PostgreSQL", () => {
  const server = serverForSuite({ database: "postgres" });

  test("deleting while both sides send messages neither deadlocks nor leaves any text", async () => {
    const owner = await server.user({ owner: true });
    const listing = await createListing(owner);
    for (let round = 0; round < 10; round++) {
      const renter = await server.user();
      const photoUrls = [await uploadPhoto(renter)];
      const { id: conversationId } = await renter.post("/conversations", { listingId: listing.id });
      async function chatter(senderId: string, photoUrls: string[]) {
        for (;;) await sendMessage(server.ctx, senderId, { conversationId, text: "Private.", photoUrls });
      }
      const talking = [chatter(renter.id, photoUrls), chatter(renter.id, []), chatter(owner.id, [])].map((talk) =>
        talk.catch((error) => error.status),
      );
      await renter.delete("/me");
      expect(await Promise.all(talking)).toEqual([409, 409, 409]);

      const left = server.ctx.db.selectFrom("messages").select("id").where("senderId", "=", renter.id);
      expect(await left.where("text", "<>", "").execute()).toEqual([]);
    }
  });
});
