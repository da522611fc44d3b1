import { sql } from "kysely";
import { expect, test } from "vitest";
import { z } from "zod";

import { type Route, fillPath } from "@peer-rental/core/api";

import type { Client } from "../support/client.ts";
import { openSocket } from "../support/realtime.ts";
import { serverForSuite } from "../support/server.ts";
import { type Attempt, forbiddenAttempts, openAttempts } from "./attempts.ts";
import { CALENDAR_FILE, SECRETS, type Scene, setScene } from "./scene.ts";

const server = serverForSuite({ providers: () => ({ feeds: { fetch: async () => CALENDAR_FILE } }) });

let built: Promise<Scene>;
const theScene = () => (built ??= setScene(server));

function send(client: Client, { route, params, query, body }: Attempt) {
  const [method, path] = route.split(" ");
  const headers = typeof body === "string" ? { "content-type": "text/calendar" } : {};
  return client.try[method.toLowerCase()](`${fillPath(path, params)}?${new URLSearchParams(query)}`, body, headers);
}

/** A digest of each table. */
async function fingerprint() {
  const { rows } = await sql<{ name: string; digest: string }>`
    select tablename as name,
      md5(query_to_xml(format('select t::text from %I.%I t order by 1', schemaname, tablename), true, true, '')::text) as digest
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`.execute(server.ctx.db);
  return Object.fromEntries(rows.map(({ name, digest }) => [name, digest]));
}

/** A paging cursor is an id too, but it only ever narrows the caller's own list. */
const takesAnId = ({ params, query, body }: Route) =>
  [params, query, body].some((part) => {
    const { properties = {} } = part ? z.toJSONSchema(part, { io: "input", unrepresentable: "any" }) : {};
    return JSON.stringify({ ...properties, cursor: undefined }).includes('"format":"uuid"');
  });

test("every route that takes an id is tried below, as forbidden or as open", async () => {
  const scene = await theScene();
  const tried = [...forbiddenAttempts(scene), ...openAttempts(scene)].map(({ route }) => route);
  const routes = server.marketplace.endpoints.map(({ route }) => route).filter((route) => !route.access);
  const names = routes.filter(takesAnId).map(({ method, path }) => `${method} ${path}`);
  expect(names.length).toBeGreaterThan(70);
  expect(names.filter((name) => !tried.includes(name))).toEqual([]);
});

test("an outsider is refused on every record of two others, and nothing changes", async () => {
  const scene = await theScene();
  const before = await fingerprint();
  for (const attempt of forbiddenAttempts(scene)) {
    const { status, body } = await send(scene.outsider.user, attempt);
    const isRefusedAtField =
      status === 422 &&
      body.errors.length > 0 &&
      body.errors.every(({ path }) => path.split(".")[0] === attempt.slipped);
    const refusals = attempt.status ? [attempt.status] : isRefusedAtField ? [422] : [403, 404];
    expect.soft(refusals, `${attempt.route} gave ${JSON.stringify(body)}`).toContain(status);
  }

  const line = await openSocket(server, scene.outsider.user);
  line.send({ type: "msg", conversationId: scene.conversation.id, text: "Let me in." });
  expect(await line.received("error")).toMatchObject([{ code: "not_found" }]);
  expect(await fingerprint()).toEqual(before);
});

test("what an outsider may read holds nothing private", async () => {
  const scene = await theScene();
  const secrets = [...Object.values(SECRETS), scene.renter.id, scene.active.id, scene.card].map(String);
  for (const attempt of openAttempts(scene)) {
    const { status, body } = await send(scene.outsider.user, attempt);
    const text = JSON.stringify(body);
    expect.soft(status, attempt.route).toBe(200);
    expect
      .soft(
        secrets.filter((secret) => text.includes(secret)),
        attempt.route,
      )
      .toEqual([]);
    expect.soft(text, attempt.route).not.toMatch(/"(contact|zip|pickupZip|payoutAccountId|paymentCustomerId|last4)"/);
  }
});

test("a private photo opens only for the people whom it concerns", async () => {
  const { photos, owner, renter, admin, outsider } = await theScene();
  const people = Object.entries({ owner, renter, admin, outsider: outsider.user, stranger: server.stranger });
  const viewers = {};
  for (const [kind, url] of Object.entries(photos)) {
    viewers[kind] = [];
    for (const [name, client] of people) if ((await client.try.get(url)).status === 200) viewers[kind].push(name);
  }
  expect(viewers).toEqual({
    identity: ["renter", "admin"],
    condition: ["owner", "renter", "admin"],
    claim: ["owner", "renter", "admin"],
    answer: ["owner", "renter", "admin"],
    chat: ["owner", "renter"],
    unused: ["renter"],
  });
});

// Last, because it changes the records. Without it, a mistyped id in the table would pass as a refusal.
test("the same requests find their records when the people concerned make them", async () => {
  const scene = await theScene();
  const attempts = forbiddenAttempts(scene).filter(({ slipped }) => !slipped);
  const deletes = ({ route }: Attempt) => Number(route.startsWith("DELETE"));
  for (const attempt of attempts.sort((a, b) => deletes(a) - deletes(b))) {
    const refusal = (await send(scene.outsider.user, attempt)).body;
    const answers = [];
    for (const party of [scene.owner, scene.renter, scene.debtor]) answers.push((await send(party, attempt)).body);
    if (!attempt.status) expect.soft(answers, attempt.route).not.toEqual([refusal, refusal, refusal]);
  }
});
