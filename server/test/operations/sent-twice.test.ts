import { randomUUID } from "node:crypto";

import { sql } from "kysely";
import { expect, test, vi } from "vitest";

import { REPLAYED_HEADER, fillPath } from "@peer-rental/core/api";

import { readCatalogue } from "../../src/backup/tables.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { serverForSuite } from "../support/server.ts";
import { listOperations, schemasOf } from "./api-document.ts";
import { calendarWith } from "./town.ts";
import { validRequest } from "./valid-requests.ts";

const server = serverForSuite({
  environment: { REQUESTS_PER_MINUTE: "100000" },
  providers: () => ({ feeds: { fetch: async () => calendarWith("2028-01-01") } }),
});
/** Jobs come and go. A crash can leave the provider with a card that nobody saved, which is never charged. */
const UNCOUNTED = ["jobs", "provider_instruments"];
const newKey = () => ({ "idempotency-key": randomUUID() });

/** How many rows each table gains while `act` runs. */
async function rowsAddedBy(act: () => Promise<unknown>) {
  const { db } = server.ctx;
  const tables = [...(await readCatalogue(db)).keys()].filter((table) => !UNCOUNTED.includes(table));
  const counts = tables.map((table) => sql`(select count(*) from ${sql.id(table)})::integer`);
  const count = async () => (await sql<any>`select array[${sql.join(counts)}] as counts`.execute(db)).rows[0].counts;
  const before = await count();
  await act();
  const added = (await count()).map((rows, index) => [tables[index], rows - before[index]]);
  return Object.fromEntries(added.filter(([, rows]) => rows !== 0));
}

/** The tables that gained more rows than from one request. Fewer is fine, as some notices go out only the first time. */
const excess = (added, once) => Object.keys(added).filter((table) => added[table] > Math.max(0, once[table] ?? 0));

/** Stands for a crash: no answer can be stored while `act` runs. */
async function whileAnswersAreLost(act: () => Promise<unknown>) {
  const { db } = server.ctx;
  await sql`alter table request_keys add constraint crash check (response is null) not valid`.execute(db);
  await act().finally(() => sql`alter table request_keys drop constraint crash`.execute(db));
  server.errors.splice(0);
}

test("every signed-in POST acts once, through a crash, a twin and a later repeat", { timeout: 600_000 }, async () => {
  const admin = await server.user({ admin: true });
  const posts = (await listOperations(server)).filter(
    ([route, { security }]) => route.startsWith("POST") && security.length > 0 && route !== "POST /media",
  );
  expect(posts.length).toBeGreaterThan(60);

  const untried = [];
  for (const [route, operation] of posts.filter(([route]) => route.match(process.env.SENT_TWICE_ROUTES ?? ""))) {
    const { type, schemas } = schemasOf(operation);
    async function prepare() {
      const { user, parts } = await validRequest(server, admin, route, schemas);
      // Staff aren't told of a queue again while their last notice about it is unread.
      await server.ctx.db.updateTable("notices").set({ read: true }).where("userId", "=", admin.id).execute();
      const headers = { ...newKey(), ...(type && { "content-type": type }) };
      return () => user.try.post(fillPath(route.slice("POST ".length), parts.path), parts.body, headers);
    }

    let status;
    const sendOnce = await prepare();
    const once = await rowsAddedBy(async () => ({ status } = await sendOnce()));
    if (status !== 200) {
      untried.push(route);
      continue;
    }

    const [sendTwins, answers] = [await prepare(), []];
    const twins = await rowsAddedBy(async () => answers.push(...(await Promise.all([sendTwins(), sendTwins()]))));
    const repeat = await sendTwins();
    expect.soft(excess(twins, once), `${route}, twins`).toEqual([]);
    expect.soft([...answers, repeat], route).toMatchObject(Array(3).fill({ status: 200 }));
    expect.soft(repeat.headers.get(REPLAYED_HEADER), route).toBe("true");
    expect.soft([answers[0].body, answers[1].body], route).toContainEqual(repeat.body);

    const send = await prepare();
    const afterCrash = await rowsAddedBy(async () => {
      await whileAnswersAreLost(send);
      expect.soft((await send()).status, `${route}, after a crash`).toBe(200);
    });
    expect.soft(excess(afterCrash, once), `${route}, after a crash`).toEqual([]);
  }
  expect(untried, "These need a recipe in valid-requests.ts").toEqual([]);
  await expectSoundBooks(server);
});

test("a new key, or none, is a new action", async () => {
  const user = await server.user();
  for (const headers of [newKey(), newKey(), {}, {}]) await user.post("/projects", { name: "Deck" }, headers);
  expect((await user.get("/projects")).items).toHaveLength(4);
});

test("a key belongs to one user and one request", async () => {
  const [first, second, key] = [await server.user(), await server.user(), newKey()];
  const project = await first.post("/projects", { name: "Deck" }, key);
  expect((await second.post("/projects", { name: "Deck" }, key)).id).not.toBe(project.id);
  expect((await first.try.post("/projects", { name: "Shed" }, key)).body.code).toBe("key_reused");
});

test("a refusal doesn't use up the key", async () => {
  const [owner, renter, key] = [await server.user({ owner: true }), await server.user(), newKey()];
  const request = "A trailer, please.";
  expect((await renter.try.post("/quotes", { ownerId: randomUUID(), request }, key)).status).toBe(404);
  expect((await renter.try.post("/quotes", { ownerId: owner.id, request }, key)).status).toBe(200);
});

test("twins ask the provider for one card", async () => {
  const [user, key] = [await server.user(), newKey()];
  const addMethod = vi.spyOn(server.ctx.providers.payments, "addMethod");
  const [first, twin] = await Promise.all([1, 2].map(() => user.post("/payment-methods", { token: "card_ok" }, key)));
  expect(twin).toEqual(first);
  expect(addMethod).toHaveBeenCalledOnce();
});

test("deleting an account erases the answers stored for it, and no others", async () => {
  const [leaver, stayer] = [await server.user(), await server.user()];
  for (const user of [leaver, stayer]) await user.post("/projects", { name: "Pergola" }, newKey());
  await leaver.delete("/me");
  const kept = await server.ctx.db
    .selectFrom("requestKeys")
    .select("key")
    .where("response", "like", "%Pergola%")
    .execute();
  expect(kept).toEqual([{ key: expect.stringContaining(stayer.id) }]);
});
