import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { notify } from "../../src/modules/notices/index.ts";
import { announceChange, closeSockets } from "../../src/realtime/publish.ts";
import { createListing } from "../support/listings.ts";
import { startPostgres } from "../support/postgres.ts";
import { openSocket } from "../support/realtime.ts";
import { TestServer, hasPostgres } from "../support/server.ts";

describe.skipIf(!hasPostgres)("three servers on one PostgreSQL", () => {
  let postgres;
  const servers: TestServer[] = [];

  // A PostgreSQL of its own, since one test crashes it.
  beforeAll(async () => {
    postgres = await startPostgres({ fsync: "off" });
    const options = { database: "embedded", environment: { DATABASE_URL: postgres.url } } as const;
    for (let count = 0; count < 3; count++) servers.push(await new TestServer(options).start());
  });
  afterAll(async () => {
    for (const server of servers) await server.stop();
    await postgres.stop();
  });

  const onEach = (user) => Promise.all(servers.map((server) => openSocket(server, user)));

  test("messages cross once and in order, however long they are", async () => {
    const [owner, renter] = [await servers[0].user({ owner: true }), await servers[0].user()];
    const { id } = await renter.post("/conversations", { listingId: (await createListing(owner)).id });
    const ownersLines = await onEach(owner);
    const rentersLine = await openSocket(servers[1], renter);

    // The long ones are 12,000 bytes each, and NOTIFY carries under 8000.
    const texts = Array.from({ length: 20 }, (_, count) => (count % 4 === 0 ? "機".repeat(4000) : `Message ${count}`));
    for (const text of texts) rentersLine.send({ type: "msg", conversationId: id, text });
    for (const line of ownersLines) expect((await line.received("msg", 20)).map(({ text }) => text)).toEqual(texts);
  });

  test("notices and the end of a session cross", async () => {
    const user = await servers[0].user();
    const lines = await onEach(user);
    const { ctx } = servers[2];
    await notify(ctx, { userId: user.id, tab: "Bookings", title: "New request", body: "", link: "/bookings" });
    for (const line of lines) await line.received("changed");

    const session = await ctx.db.selectFrom("sessions").select("id").where("userId", "=", user.id).executeTakeFirst();
    closeSockets(ctx, user.id, [session.id]);
    expect(await Promise.all(lines.map((line) => line.closeCode))).toEqual([4401, 4401, 4401]);
  });

  test("after PostgreSQL restarts, sockets catch up, ended sessions close and events cross again", async () => {
    const [user, leaver] = [await servers[0].user(), await servers[0].user()];
    const lines = await onEach(user);
    const leaversLine = await openSocket(servers[1], leaver);
    // No event tells of this, as if it had been lost in the crash.
    await servers[0].ctx.db.deleteFrom("sessions").where("userId", "=", leaver.id).execute();

    await postgres.crashAndRestart();
    for (const line of lines) await line.received("ready", 2);
    expect(await leaversLine.closeCode).toBe(4401);

    announceChange(servers[0].ctx, [user.id], ["bookings"]);
    for (const line of lines)
      expect(await line.received("changed")).toEqual([{ type: "changed", topics: ["bookings"] }]);
  });
});
