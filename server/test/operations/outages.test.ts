import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import { pino } from "pino";
import { afterEach, describe, expect, test } from "vitest";

import { CLOSE_CODES } from "@peer-rental/core/realtime";
import { addDays } from "@peer-rental/core/time";

import { POOL_SIZE } from "../../src/db/postgres.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { databaseLineForSuite } from "../support/database-line.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { addMethod, providerTotals } from "../support/payments.ts";
import { dial } from "../support/realtime.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

const METRICS_TOKEN = "sample-metrics-token-0123456789";

function serverBehindLine(options = {}, settings = {}) {
  const line = databaseLineForSuite();
  const logged: { level: number; msg: string }[] = [];
  const server = serverForSuite({
    environment: Object.assign(line.environment, { METRICS_TOKEN }, settings),
    log: pino({ level: "error" }, { write: (entry) => logged.push(JSON.parse(entry)) }),
    ...options,
  });
  afterEach(line.mend);
  return { line, server, logged };
}

describe.skipIf(!hasPostgres)("while PostgreSQL is out of reach", () => {
  const { line, server, logged } = serverBehindLine({ sweeping: true }, { DATABASE_TIMEOUT_SECONDS: "3" });

  test("requests get a 503 that says what to do, the log gets one line, and nobody is signed out", async () => {
    const user = await server.user();
    line.cut();
    const answers = [
      await server.stranger.try.get("/health"),
      await user.try.get("/me"),
      await user.try.patch("/me", { displayName: "Sample renter 2" }),
      await user.try.post("/checkout", {}),
    ];
    for (const { status, body, headers } of answers) {
      expect([status, body.code, headers.get("retry-after")]).toEqual([503, "database_down", "10"]);
    }
    expect(answers.map(({ body }) => body.message)).toEqual([
      "The service is unavailable for now. Try again in a minute.",
      "The service is unavailable for now. Try again in a minute.",
      "The service is unavailable, so this isn't confirmed. Try again in a minute.",
      "The service is unavailable, so this isn't confirmed. Try again in a minute: nobody is charged twice.",
    ]);
    const socket = await dial(server);
    socket.send({ type: "auth", token: user.token });
    expect(await socket.closeCode).toBe(CLOSE_CODES.serverFault);
    // Long enough for each of the sweep's loops to fail.
    await sleep(1500);
    expect(logged.map(({ msg }) => msg)).toEqual(["the database is unavailable"]);

    line.mend();
    expect((await user.get("/me")).id).toBe(user.id);
  });

  test("a frozen PostgreSQL gives a 503, in a transaction or outside one, and the server recovers by itself", async () => {
    const user = await server.user();
    let calls;
    const transaction = server.ctx.db.transaction().execute((db) => {
      line.freeze();
      calls = ["/me", "/health"].map((path) => user.try.get(path));
      return sql`select 1`.execute(db);
    });
    await expect(transaction).rejects.toThrow(/is unavailable/);
    for (const answer of await Promise.all(calls)) {
      expect(answer).toMatchObject({ status: 503, body: { code: "database_down" } });
    }

    line.mend();
    expect((await user.get("/me")).id).toBe(user.id);
  });

  test("with every connection taken, requests get a 503, and health and metrics still answer", async () => {
    const user = await server.user();
    const taken = await Promise.all(
      Array.from({ length: POOL_SIZE }, () => server.ctx.db.startTransaction().execute()),
    );
    const [me, health, metrics] = await Promise.all([
      user.try.get("/me"),
      user.try.get("/health"),
      server.clientFor(METRICS_TOKEN).get("/metrics"),
    ]).finally(() => Promise.all(taken.map((transaction) => transaction.rollback().execute())));
    for (const answer of [me, health]) expect(answer).toMatchObject({ status: 503, body: { code: "database_down" } });
    expect(metrics).toContain("database_up 0");
  });

  test("a session that PostgreSQL ends is an outage, and a faulty statement is not", async () => {
    const { db } = server.ctx;
    await expect(sql`select pg_terminate_backend(pg_backend_pid())`.execute(db)).rejects.toThrow(/is unavailable/);
    await expect.poll(async () => (await server.stranger.try.get("/health")).status).toBe(200);
    await expect(sql`select 1 / 0`.execute(db)).rejects.toMatchObject({ code: "22012" });
  });
});

describe.skipIf(!hasPostgres)("whichever answer of PostgreSQL's is lost", () => {
  const { line, server } = serverBehindLine();
  const PRICE = 14_160;
  const CALLS = {
    checkout: async ({ renter, item, card }) => ({
      user: renter,
      path: "/checkout",
      body: await orderFor(renter, [item], card),
      change: { held: PRICE },
    }),
    approval: async ({ owner, renter, item, card }) => ({
      user: owner,
      path: `/bookings/${(await book(renter, item, card)).id}/approve`,
      change: { held: -PRICE, captured: PRICE },
    }),
    cancellation: async ({ owner, renter, item, card }) => ({
      user: renter,
      path: `/bookings/${(await bringTo("approved", owner, await book(renter, item, card))).id}/cancel`,
      change: { refunded: PRICE },
    }),
  };

  test.each(Object.keys(CALLS))("the %s is never said to have failed, and its retry counts once", async (name) => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const card = await addMethod(renter);
    let listing;
    const outcomes = new Set<string>();

    for (let answers = 0, hasLost = true; hasLost; answers++) {
      const start = addDays("2027-07-01", (answers % 50) * 4);
      if (answers % 50 === 0) listing = await createListing(owner);
      const item = { listingId: listing.id, start, end: addDays(start, 2) };
      const { user, path, body = {}, change } = await CALLS[name]({ owner, renter, item, card });
      const expected = await providerTotals(server, renter);
      for (const [total, cents] of Object.entries(change)) expected[total] += cents;
      const headers = { "idempotency-key": randomUUID() };

      line.loseAnswerAfter(answers);
      const first = await user.try.post(path, body, headers);
      hasLost = line.hasLostAnswer();
      line.mend();
      outcomes.add(first.status === 200 ? "confirmed" : first.body.code);

      await user.post(path, body, headers);
      await server.skip({ minutes: 15 });
      expect(await providerTotals(server, renter)).toEqual(expected);
    }

    outcomes.delete("payment_unknown");
    expect([...outcomes]).toEqual(["database_down", "confirmed"]);
    expect(await brokenInvariants(server.ctx)).toEqual([]);
  });
});
