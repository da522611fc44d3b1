import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import { sql } from "kysely";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { backUp } from "../../src/backup/back-up.ts";
import { compose } from "../../src/compose.ts";
import { openSession, readUser } from "../../src/modules/accounts/index.ts";
import { book } from "../support/bookings.ts";
import { createClient } from "../support/client.ts";
import { brokenInvariants } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { createDatabase } from "../support/postgres.ts";
import { runCommand } from "../support/process.ts";
import { AUSTIN, TestServer, WEB_DIR, hasPostgres, makeTempFolder, serverForSuite } from "../support/server.ts";
import { FIXTURES, RELEASES, countRows, migrationChecksums, readAllRows } from "./backups.ts";
import { AWKWARD_TEXT, settleTown } from "./town.ts";

const DATABASES = hasPostgres ? ["embedded", "postgres"] : ["embedded"];
const scratch = makeTempFolder();
const newPath = () => path.join(scratch, randomUUID());
afterAll(() => fs.rmSync(scratch, { recursive: true }));

/** A database that belongs to a role with no other rights, as a hosted one does. */
async function newOwnedDatabase(): Promise<string> {
  const { url, drop } = await createDatabase(process.env.TEST_POSTGRES_URL);
  const role = new URL(url).pathname.slice(1);
  const superuser = new pg.Client(process.env.TEST_POSTGRES_URL);
  await superuser.connect();
  await superuser.query(`create role ${role} login password '${role}'; alter database ${role} owner to ${role}`);
  onTestFinished(async () => {
    await drop();
    await superuser.query(`drop role ${role}`).finally(() => superuser.end());
  });
  return Object.assign(new URL(url), { username: role, password: role }).href;
}

function placeAt(dataDir: string, DATABASE_URL?: string) {
  const environment = { DATABASE_URL };
  return {
    dataDir,
    async run(...args: string[]) {
      const run = runCommand([...args, "--data", dataDir], { environment });
      return { code: await run.exitCode, output: run.output };
    },
    async open() {
      const { ctx, http, travelTo, close } = await compose({ mode: "demo", dataDir, webDir: WEB_DIR }, { environment });
      onTestFinished(close);
      const url = await http.listen({ host: "127.0.0.1", port: 0 });
      const signIn = async (id: string) =>
        createClient(() => url, (await openSession(ctx, await readUser(ctx, id))).token);
      return { ctx, travelTo, signIn };
    },
  };
}
const newPlace = async (database: string) =>
  placeAt(newPath(), database === "postgres" ? await newOwnedDatabase() : undefined);
const succeeded = { code: 0, output: expect.stringMatching(/\d+ rows and \d+ photo files/) };
const refused = (reason: RegExp) => ({ code: 1, output: expect.stringMatching(reason) });

async function expectBusinessGoesOn({ ctx, travelTo, signIn }, town) {
  expect(await brokenInvariants(ctx)).toEqual([]);
  const [owner, renter] = [await signIn(town.ownerId), await signIn(town.renterId)];
  const listing = await renter.get(`/listings/${town.listingId}`);
  // 0.1.0 stored the line separator as typed, and a new listing stores it as a line break.
  expect(listing.description).toBeOneOf([AWKWARD_TEXT, AWKWARD_TEXT.replace("\u2028", "\n")]);
  expect((await renter.get(listing.photos[0])).subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  const { items } = await renter.get(`/listings?lat=${AUSTIN.lat}&lng=${AUSTIN.lng}&radius=25&q=slash`);
  expect(items.map(({ id }) => id)).toEqual([listing.id]);

  const [extended] = (await renter.get("/bookings?segment=active")).items;
  await owner.post(`/extensions/${extended.extensions[0].id}/approve`);
  expect((await renter.get(`/bookings/${extended.id}`)).end).toBe(extended.extensions[0].newEnd);

  const { start } = await owner.post(`${town.requested}/approve`);
  const change = await renter.post(`${town.requested}/changes`, { end: start });
  expect(await owner.post(`/changes/${change.id}/accept`)).toMatchObject({ status: "approved", amount: -4720 });
  for (const move of ["handover", "return"]) await owner.post(`${town.requested}/${move}`);
  await travelTo(new Date(ctx.clock.now().getTime() + 49 * 3600_000));
  expect((await renter.get(town.requested)).status).toBe("completed");
  expect(await brokenInvariants(ctx)).toEqual([]);
  await expect(sql`delete from ledger_postings`.execute(ctx.db)).rejects.toThrow(/append only/);
  await expect(sql`delete from users`.execute(ctx.db)).rejects.toThrow(/foreign key/);
}

describe("a backup of the embedded database", () => {
  const file = newPath();
  let town, rows, source;

  beforeAll(async () => {
    const server = await new TestServer({ database: "embedded" }).start();
    town = await settleTown(server);
    rows = await readAllRows(server.ctx.db);
    source = placeAt(server.dataDir);
    expect(await source.run("backup", "--demo", file)).toEqual(refused(/Stop the server/));
    await server.marketplace.close();
    expect(await source.run("backup", "--demo", file)).toEqual(succeeded);
    return () => fs.rmSync(server.dataDir, { recursive: true });
  });

  function altered(change: (text: string) => string) {
    const copy = newPath();
    fs.writeFileSync(copy, gzipSync(change(gunzipSync(fs.readFileSync(file)).toString())));
    return copy;
  }

  test.each(DATABASES)("restores exactly on %s, after failed tries that leave nothing behind", async (database) => {
    const place = await newPlace(database);
    const cutShort = newPath();
    fs.writeFileSync(cutShort, fs.readFileSync(file).subarray(0, -4));
    for (const broken of [cutShort, altered((text) => text.replace('{"end":true}\n', ""))]) {
      expect(await place.run("restore", "--demo", broken)).toEqual(refused(/cut short/));
    }
    expect(fs.readdirSync(path.join(place.dataDir, "media"))).toEqual([]);

    expect(await place.run("restore", "--demo", file)).toEqual(succeeded);
    expect(await place.run("restore", "--demo", file)).toEqual(refused(/already data/));
    const restored = await place.open();
    expect(await readAllRows(restored.ctx.db)).toEqual(rows);
    await expectBusinessGoesOn(restored, town);
  });

  test("is refused as real data, from a newer release, or if it is no backup, before anything is made", async () => {
    const place = await newPlace("embedded");
    const newer = altered((text) => text.replace('"migrations":[', '"migrations":["9999-later",'));
    expect(await place.run("restore", file)).toEqual(refused(/holds demo data/));
    expect(await place.run("restore", "--demo", newer)).toEqual(refused(/newer release/));
    expect(
      await place.run(
        "restore",
        "--demo",
        altered(() => "Dear diary\n"),
      ),
    ).toEqual(refused(/not a backup/));
    expect(await place.run("backup", newPath())).toEqual(refused(/No server has used/));
    expect(fs.existsSync(place.dataDir)).toBe(false);
  });

  test("is private, and never overwritten", async () => {
    expect(fs.statSync(file).mode & 0o077).toBe(0);
    expect(await source.run("backup", "--demo", file)).toEqual(refused(/already exists/));
  });
});

describe.skipIf(!hasPostgres)("PostgreSQL", () => {
  const server = serverForSuite({ database: "postgres" });

  test("a backup taken in the midst of bookings is of one moment", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    let [isBusy, approved] = [true, 0];
    const load = Array.from({ length: 3 }, async () => {
      for (; isBusy; approved++) {
        const { id } = await book(renter, { listingId: (await createListing(owner)).id });
        await owner.post(`/bookings/${id}/approve`);
      }
    });
    await expect.poll(() => approved).toBeGreaterThan(2);
    const [file, approvedBefore] = [newPath(), approved];
    await backUp(server.ctx.db, server.ctx.settings, file).finally(() => (isBusy = false));
    await Promise.all(load);

    const place = await newPlace("postgres");
    expect(await place.run("restore", "--demo", file)).toEqual(succeeded);
    const { ctx, travelTo, signIn } = await place.open();
    await travelTo(new Date(ctx.clock.now().getTime() + 3600_000));
    expect(await brokenInvariants(ctx)).toEqual([]);
    const { items } = await (await signIn(renter.id)).get("/bookings?limit=100");
    expect(items.filter(({ status }) => status === "approved").length).toBeGreaterThanOrEqual(approvedBefore);
  });

  test("a role that doesn't own its database is told so", async () => {
    const url = Object.assign(new URL(await newOwnedDatabase()), { pathname: new URL(server.databaseUrl).pathname });
    expect(await placeAt(newPath(), url.href).run("demo", "--port", "0")).toEqual(refused(/must own its database/));
  });

  test("no table takes its values from a sequence, which a backup would not carry", async () => {
    expect((await sql`select sequencename from pg_sequences`.execute(server.ctx.db)).rows).toEqual([]);
  });

  test("the real server refuses the demo's database, and both refuse one from a newer release", async () => {
    expect(await placeAt(newPath(), server.databaseUrl).run("serve", "--port", "0")).toEqual(
      refused(/holds demo data/),
    );
    await sql`insert into migrations values ('9999-later')`.execute(server.ctx.db);
    expect(await placeAt(newPath(), server.databaseUrl).run("demo", "--port", "0")).toEqual(refused(/newer release/));
  });
});

test("there is a fixture of at least one release", () => expect(RELEASES).not.toEqual([]));

describe.each(RELEASES)("release $release", ({ release, town, rows, migrations }) => {
  test("its migrations are unchanged, since a database that has one never runs it again", () => {
    expect(
      migrationChecksums(),
      "Add a migration. If this version is unreleased, run `npm run fixture`.",
    ).toMatchObject(migrations);
  });

  test.each(DATABASES)("its backup opens on %s", async (database) => {
    const place = await newPlace(database);
    expect(await place.run("restore", "--demo", `${FIXTURES}${release}.backup.gz`)).toEqual(succeeded);
    const restored = await place.open();
    const counts = await countRows(restored.ctx.db);
    // A later release enrols chores of its own, and notes more about the installation.
    expect(counts.jobs).toBeGreaterThanOrEqual(rows.jobs);
    expect(counts.app_state).toBeGreaterThanOrEqual(rows.app_state);
    // The extensions that 0.1.0 stored have become changes.
    counts.extensions += counts.booking_changes - (rows.booking_changes ?? 0);
    expect(counts).toMatchObject({ ...rows, jobs: counts.jobs, app_state: counts.app_state });
    await expectBusinessGoesOn(restored, town);
  });
});
