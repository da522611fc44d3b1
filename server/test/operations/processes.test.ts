import fs from "node:fs";

import pg from "pg";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { MAX_CODES_PER_HOUR, MAX_TRIES_PER_CODE } from "@peer-rental/core/accounts";
import { addDays } from "@peer-rental/core/time";

import { book, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { createDatabase } from "../support/postgres.ts";
import { launchServer } from "../support/process.ts";
import { openSocket } from "../support/realtime.ts";
import { AUSTIN, hasPostgres, makeTempFolder } from "../support/server.ts";

/** Three processes, started at the same moment on one empty database and one folder. */
function threeProcesses(...command: string[]) {
  const cluster = { servers: [] as Awaited<ReturnType<typeof launchServer>>[], database: undefined };
  const dataDir = makeTempFolder();
  beforeAll(async () => {
    cluster.database = await createDatabase(process.env.TEST_POSTGRES_URL);
    const environment = { DATABASE_URL: cluster.database.url };
    cluster.servers = await Promise.all(
      [1, 2, 3].map(() => launchServer([...command, "--data", dataDir], { environment })),
    );
  });
  afterAll(async () => {
    const exitCodes = await Promise.all(cluster.servers.map((server) => server.stop()));
    await cluster.database.drop();
    fs.rmSync(dataDir, { recursive: true });
    expect(exitCodes).toEqual([0, 0, 0]);
    for (const { output } of cluster.servers) expect(output).not.toContain('"level":50');
  });
  return cluster;
}

describe.skipIf(!hasPostgres)("three demo processes", () => {
  const cluster = threeProcesses("demo", "--empty");
  const via = (index: number, user) => ({ ...user, ...cluster.servers[index % 3].clientFor(user.token) });
  const start = addDays(new Date().toISOString().slice(0, 10), 30);
  const span = { start, end: addDays(start, 1) };

  test("photos, messages, notices and pings cross between them", async () => {
    const [first, second, third] = cluster.servers;
    const [owner, renter] = [await first.user({ owner: true }), await second.user()];
    const listing = await createListing(owner, { trackerId: "Unit-1" });
    expect((await third.stranger.try.get(listing.photos[0])).status).toBe(200);
    const lines = await Promise.all(cluster.servers.map((server) => openSocket(server, owner)));

    await book(renter, { listingId: listing.id, ...span });
    for (const line of lines) {
      await expect.poll(() => line.ofType("changed").flatMap(({ topics }) => topics)).toContain("notices");
    }
    const { id: conversationId } = await renter.post("/conversations", { listingId: listing.id });
    (await openSocket(second, renter)).send({ type: "msg", conversationId, text: "Is it free?" });
    await third.stranger.post("/sandbox/pings", {
      trackerId: "Unit-1",
      lat: AUSTIN.lat,
      lng: AUSTIN.lng,
      at: new Date(),
    });
    for (const line of lines) {
      expect(await line.received("msg")).toMatchObject([{ text: "Is it free?" }]);
      expect(await line.received("ping")).toMatchObject([{ trackerId: "Unit-1" }]);
    }
  });

  test("a checkout sent to all three at once books once", async () => {
    const [owner, renter] = [await cluster.servers[0].user({ owner: true }), await cluster.servers[0].user()];
    const order = await orderFor(renter, [{ listingId: (await createListing(owner)).id, ...span }]);
    const answers = await Promise.all(
      [0, 1, 2].map((index) => via(index, renter).post("/checkout", order, { "idempotency-key": "once" })),
    );
    expect(new Set(answers.map(({ bookings }) => bookings[0].id)).size).toBe(1);
    expect((await renter.get(`/sandbox/provider/${renter.id}`)).held).toBe(order.expectedTotal);
  });

  test("each deadline fires once while all three sweep", async () => {
    const [first] = cluster.servers;
    const [owner, admin] = [await first.user({ owner: true }), await first.user({ admin: true })];
    const { id: listingId } = await createListing(owner);
    const renters = await Promise.all(Array.from({ length: 30 }, () => first.user()));
    await Promise.all(renters.map((renter, index) => book(via(index, renter), { listingId, ...span })));

    // Each process has a clock of its own, so the deadlines are moved instead.
    const client = new pg.Client(cluster.database.url);
    await client.connect();
    await client.query("update bookings set expires_at = now(); update jobs set run_at = now()");
    const left = "select count(*)::int from jobs where subject in (select id::text from bookings)";
    await expect.poll(async () => (await client.query(left)).rows, { timeout: 90_000 }).toEqual([{ count: 0 }]);
    await client.end();

    for (const renter of renters) {
      const { items } = await renter.get("/notices");
      expect(items.filter(({ title }) => /expired/i.test(title))).toHaveLength(1);
      await expect.poll(async () => (await renter.get(`/sandbox/provider/${renter.id}`)).held).toBe(0);
    }
    await expect.poll(async () => (await admin.get("/admin/reconciliation")).differences).toEqual([]);
  });
});

describe.skipIf(!hasPostgres)("three real processes", () => {
  const cluster = threeProcesses("serve");
  const spread = (times: number, path: string, body: object) =>
    Promise.all(Array.from({ length: times }, (_, index) => cluster.servers[index % 3].stranger.try.post(path, body)));

  test("share one limit on codes", async () => {
    const answers = await spread(3 * MAX_CODES_PER_HOUR, "/auth/code", { contact: "eager@example.com" });
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(MAX_CODES_PER_HOUR);
  });

  test("share one limit on guesses", async () => {
    const [first, second] = cluster.servers;
    const contact = "guessed@example.com";
    await first.stranger.post("/auth/code", { contact });
    await expect.poll(() => first.output).toContain(contact);
    const [, code] = /guessed@example.com: (\d+)/.exec(first.output);
    await spread(MAX_TRIES_PER_CODE, "/auth/session", { contact, code: code === "000000" ? "000001" : "000000" });
    expect((await second.stranger.try.post("/auth/session", { contact, code })).status).toBe(401);
  });
});
