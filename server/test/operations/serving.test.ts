import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import { pino } from "pino";
import { describe, expect, onTestFinished, test } from "vitest";

import { createUser, openSession } from "../../src/modules/accounts/index.ts";
import { readSettings } from "../../src/settings.ts";
import { createListing } from "../support/listings.ts";
import { createDatabase } from "../support/postgres.ts";
import { launchServer, runCommand } from "../support/process.ts";
import { freePort } from "../support/programs.ts";
import { dial } from "../support/realtime.ts";
import { TestServer, hasPostgres, makeTempFolder, serverForSuite } from "../support/server.ts";

const METRICS_TOKEN = "sample-metrics-token-0123456789";

function tempFolder() {
  const folder = makeTempFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

describe("settings", () => {
  const read = (environment) => () => readSettings({ mode: "serve", dataDir: ".", webDir: "." }, environment);

  test.each([
    ["DATABASE_URL", "mysql://user:hunter2@db/rentals"],
    ["PUBLIC_URL", "rent.example.com"],
    ["PUBLIC_URL", "https://example.com/rentals"],
    ["LOG_LEVEL", "loud"],
    ...["true", "1", "localhost", "0.0.0.0/0", "10.0.0.5,"].map((value) => ["TRUST_PROXY", value]),
    ...["-1", "1.5", "many"].map((value) => ["REQUESTS_PER_MINUTE", value]),
    ...["-1", "9999999"].map((value) => ["DATABASE_TIMEOUT_SECONDS", value]),
    ["METRICS_TOKEN", "hunter2"],
    ["SMTP_URL", "mail.example.com"],
    ["MAIL_FROM", "Rentals"],
    ["AI_TIMEOUT_SECONDS", "600"],
  ])("%s=%s is refused by name, without its value", (name, value) => {
    expect(read({ [name]: value })).toThrow(new RegExp(`^${name}: must (?!.*hunter2).*$`));
  });

  test("spaces, letter case and empty values make no difference", () => {
    const given = { LOG_LEVEL: " WARN ", TRUST_PROXY: "loopback, 10.1.0.0/16, ::1", SMTP_URL: "" };
    expect(read(given)()).toMatchObject({ LOG_LEVEL: "warn", REQUESTS_PER_MINUTE: 1200 });
  });

  test("the command says what is wrong, with no stack trace", async () => {
    const run = runCommand(["serve", "--data", tempFolder()], {
      environment: { AI_BASE_URL: "https://models.example.com" },
    });
    expect([await run.exitCode, run.output]).toEqual([1, "AI_MODEL: must be set when AI_BASE_URL is\n"]);
  });

  test("a password that breaks DATABASE_URL gets advice, and is not shown", async () => {
    const environment = { DATABASE_URL: "postgres://user:hunter2#@127.0.0.1/rentals" };
    const run = runCommand(["serve", "--data", tempFolder()], { environment });
    expect([await run.exitCode, run.output]).toEqual([1, expect.stringMatching(/^(?!.*hunter2).*Percent-encode.*\n$/)]);
  });

  test("with DATABASE_URL forgotten, no empty database is made beside the photos", async () => {
    const folder = tempFolder();
    fs.mkdirSync(`${folder}/media/0a`, { recursive: true });
    const run = runCommand(["serve", "--data", folder]);
    expect([await run.exitCode, run.output]).toEqual([1, expect.stringMatching(/Set DATABASE_URL/)]);
    expect(fs.existsSync(`${folder}/database`)).toBe(false);
  });

  test("the start warns of settings that a real town would miss", async () => {
    const environment = { PUBLIC_URL: "https://rent.example.com", SMTP_URL: `smtp://127.0.0.1:${await freePort()}` };
    const server = await launchServer(["serve", "--data", tempFolder()], { environment });
    await server.stop();
    expect(server.output.match(/\w+(?= is not set)/g)).toEqual(["MAIL_FROM", "TRUST_PROXY"]);
  });

  test("each one is in the manual", () => {
    const manual = fs.readFileSync(new URL("../../../docs/operations.md", import.meta.url), "utf8");
    const source = fs.readFileSync(new URL("../../src/settings.ts", import.meta.url), "utf8");
    const names = [...source.matchAll(/^ +([A-Z_]+):/gm)].map(([, name]) => name);
    expect(names).toContain("DATABASE_URL");
    expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
  });
});

describe("the real server behind a proxy", () => {
  const lines: string[] = [];
  const server = serverForSuite({
    mode: "serve",
    log: pino({ level: "debug" }, { write: (line) => lines.push(line) }),
    environment: { TRUST_PROXY: "loopback", REQUESTS_PER_MINUTE: "10", METRICS_TOKEN },
  });
  const from = (address: string) => ({ "x-forwarded-for": address });
  async function signIn(fields = {}) {
    const user = await createUser(server.ctx, {
      displayName: "Sample owner",
      isOwner: true,
      idVerified: true,
      ...fields,
    });
    return server.clientFor((await openSession(server.ctx, user)).token);
  }
  async function countServed(times: number, send: (count: number) => Promise<{ status: number }>) {
    let served = 0;
    for (let count = 0; count < times; count++) served += Number((await send(count)).status !== 429);
    return served;
  }

  test("a request is logged by its route, and no log line holds a secret or personal data", async () => {
    const owner = await signIn({ contact: "private@example.com" });
    const { id } = await createListing(owner, { pickupAddress: "9 Private Lane" });
    const feed = new URL((await owner.get(`/listings/${id}/calendar/addresses`)).listing).pathname;
    await server.stranger.get(feed);
    await owner.get("/listings?lat=30.1234&lng=-97.5&q=private", undefined, from("192.0.2.77"));
    await server.stranger.try.get("/private?token=private");

    // PostgreSQL quotes the whole row, or the value, when it refuses one.
    await sql`alter table listings add constraint refuses_all check (false) not valid`.execute(server.ctx.db);
    expect((await owner.try.patch(`/listings/${id}`, { title: "Private" })).status).toBe(500);
    await sql`alter table listings drop constraint refuses_all`.execute(server.ctx.db);
    await sql`select ${"private"}::text::uuid`
      .execute(server.ctx.db)
      .catch((err) => server.ctx.log.error({ err }, "failed"));

    const entries = () => lines.map((line) => JSON.parse(line));
    await expect
      .poll(entries)
      .toContainEqual(expect.objectContaining({ method: "PATCH", route: "/listings/:id", status: 500 }));
    expect(entries().flatMap(({ err }) => err ?? [])).toMatchObject([
      { code: "23514", constraint: "refuses_all" },
      { code: "22P02" },
    ]);
    for (const secret of ["private", owner.token, feed.split("/")[2], "30.1234", "192.0.2.77"]) {
      expect(lines.join("").toLowerCase()).not.toContain(secret.toLowerCase());
    }
  });

  test("metrics need their token", async () => {
    expect((await (await signIn({ isAdmin: true })).try.get("/metrics")).status).toBe(401);
    const metrics = await server.clientFor(METRICS_TOKEN).get("/metrics");
    expect(metrics).toContain('http_request_duration_seconds_count{method="GET",route="/metrics",status="401"} 1\n');
    expect(metrics).toMatch(/^database_up 1\n[^]*^jobs_lag_seconds \d/m);
  });

  test("answers carry security headers, and private ones are never cached", async () => {
    const { headers } = await (await signIn()).try.get("/me", undefined, { origin: "https://elsewhere.example" });
    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringContaining("script-src 'self';"),
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age="),
      "x-content-type-options": "nosniff",
      "x-frame-options": "SAMEORIGIN",
    });
    expect(headers.has("access-control-allow-origin")).toBe(false);
  });

  test("one caller's haste doesn't slow the others at their address, nor do photos count against them", async () => {
    const [hasty, neighbour] = [await signIn(), await signIn()];
    const [photo] = (await createListing(neighbour)).photos;
    const home = from("192.0.2.1");
    expect(await countServed(120, () => hasty.try.get("/me", undefined, home))).toBe(10);
    const refusal = await hasty.try.get("/me", undefined, home);
    expect([refusal.body.code, Number(refusal.headers.get("retry-after")) > 0]).toEqual(["too_fast", true]);
    expect(await countServed(60, () => server.stranger.try.get(photo, undefined, home))).toBe(60);
    expect((await neighbour.try.get("/me", undefined, home)).status).toBe(200);
  });

  test("a visitor who browses too fast is stopped, and others at that address can still sign in and work", async () => {
    const office = from("192.0.2.9");
    expect(await countServed(15, () => server.stranger.try.get("/listings?lat=30&lng=-97", undefined, office))).toBe(
      10,
    );
    expect((await server.stranger.try.post("/auth/code", { contact: "visitor@example.com" }, office)).status).toBe(200);
    expect((await (await signIn()).try.get("/me", undefined, office)).status).toBe(200);
  });

  test("a new token, a new IPv6 address or a forged header each time gets no new allowance", async () => {
    expect(
      await countServed(110, (count) =>
        server.clientFor(`made-up-${count}`).try.get("/me", undefined, from("192.0.2.2")),
      ),
    ).toBe(100);
    expect(
      await countServed(15, (count) => server.stranger.try.get("/me", undefined, from(`2001:db8::${count}`))),
    ).toBe(10);
    expect(
      await countServed(15, (count) =>
        server.stranger.try.get("/me", undefined, from(`198.51.100.${count}, 192.0.2.3`)),
      ),
    ).toBe(10);
  });
});

test("by default no forwarded address is believed, and there are no metrics", async () => {
  const server = await new TestServer({ mode: "serve", environment: { REQUESTS_PER_MINUTE: "1" } }).start();
  onTestFinished(() => server.stop());
  expect((await server.stranger.try.get("/metrics", undefined, { "x-forwarded-for": "192.0.2.1" })).status).toBe(404);
  expect((await server.stranger.try.get("/me", undefined, { "x-forwarded-for": "192.0.2.2" })).status).toBe(429);
});

test.skipIf(!hasPostgres)("health is 503 while the database is gone", async () => {
  const { url, drop } = await createDatabase(process.env.TEST_POSTGRES_URL);
  const server = await launchServer(["serve", "--data", tempFolder()], {
    environment: { DATABASE_URL: url, METRICS_TOKEN },
  });
  onTestFinished(() => server.stop("SIGKILL"));
  expect((await server.stranger.try.get("/health")).status).toBe(200);
  await drop();
  expect(await server.stranger.try.get("/health")).toMatchObject({ status: 503, body: { code: "database_down" } });
  expect(await server.clientFor(METRICS_TOKEN).get("/metrics")).toContain("database_up 0");
  expect(await server.stop()).toBe(0);
});

test("a stop finishes the request in hand, closes sockets, and gives up on a caller who has stalled", async () => {
  const server = await launchServer(["serve", "--data", tempFolder()]);
  onTestFinished(() => server.stop("SIGKILL"));
  const body = JSON.stringify({ contact: "late@example.com" });
  const headers = { "content-type": "application/json", "content-length": body.length, expect: "100-continue" };
  const [inHand, stalled] = [1, 2].map(() => http.request(`${server.url}/auth/code`, { method: "POST", headers }));
  await Promise.all([inHand, stalled].map((request) => once(request, "continue")));
  const cutOff = once(stalled, "error");
  const line = await dial(server);

  const exitCode = server.stop();
  await line.closeCode;
  await sleep(200);
  const [response] = await once(inHand.end(body), "response");
  expect(response.resume().statusCode).toBe(200);
  await cutOff;
  expect(await exitCode).toBe(0);
});
