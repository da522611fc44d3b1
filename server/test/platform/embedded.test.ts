import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";

import { compose } from "../../src/compose.ts";
import { openEmbedded } from "../../src/db/embedded.ts";
import { embeddedUpkeep } from "../../src/db/upkeep.ts";
import { uploadPhoto } from "../support/media.ts";
import { launchServer } from "../support/process.ts";
import { findProgram } from "../support/programs.ts";
import { WEB_DIR, makeTempFolder, serverForSuite } from "../support/server.ts";

const server = serverForSuite({ database: "embedded" });
const openAgain = (mode) => compose({ mode, dataDir: server.dataDir, webDir: WEB_DIR }, { environment: {} });

test("a commit reaches the disk before it is confirmed", async () => {
  const fsync = vi.spyOn(fs, "fsyncSync");
  await server.ctx.db.insertInto("appState").values({ key: "probe", value: "1" }).execute();
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

test("a second server on the same folder is refused", async () => {
  await expect(openAgain("demo")).rejects.toThrow(/Another process is already using/);
});

test("real data can't go in the demo's folder", async () => {
  await expect(openAgain("serve")).rejects.toThrow(/holds demo data/);
});

test("upkeep vacuums and checkpoints", async () => {
  await embeddedUpkeep.run({ ...server.ctx, settings: { ...server.ctx.settings, mode: "serve" } }, "");
  const table = await server.ctx.db
    .selectFrom("pgClass")
    .select("reltuples")
    .where("relname", "=", "app_state")
    .executeTakeFirst();
  expect(table.reltuples).toBeGreaterThan(0);
});

test("a new database is on the disk before it is used", async () => {
  const dataDir = makeTempFolder();
  onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
  const flushed = new Set<number>();
  const fsync = vi.spyOn(fs, "fsyncSync").mockImplementation((handle) => void flushed.add(fs.fstatSync(handle).ino));
  await (await openEmbedded(dataDir)).close();
  fsync.mockRestore();

  const folder = path.join(dataDir, "database");
  const files = fs.readdirSync(folder, { recursive: true, encoding: "utf8" });
  // PostgreSQL rebuilds these at each start.
  const lasting = [".", "..", ...files.filter((name) => !/pg_internal\.init|postmaster\.|pg_stat/.test(name))];
  expect(lasting.length).toBeGreaterThan(500);
  expect(lasting.filter((name) => !flushed.has(fs.statSync(path.join(folder, name)).ino))).toEqual([]);
});

test.runIf(process.platform === "linux")("a first start stays under 600 MB", async () => {
  const dataDir = makeTempFolder();
  const first = await launchServer(["serve", "--data", dataDir]);
  onTestFinished(() => first.stop().then(() => fs.rmSync(dataDir, { recursive: true })));
  const [, peakKb] = /VmHWM:\s+(\d+)/.exec(fs.readFileSync(`/proc/${first.child.pid}/status`, "utf8"));
  expect(Number(peakKb) / 1024).toBeLessThan(600);
});

const prlimit = findProgram(["prlimit"]);

test.runIf(prlimit)("when the disk refuses a commit, the server says so and exits, and loses nothing", async () => {
  const dataDir = makeTempFolder();
  const launch = () => launchServer(["demo", "--empty", "--data", dataDir]);
  let running = await launch();
  onTestFinished(() => running.stop("SIGKILL").then(() => fs.rmSync(dataDir, { recursive: true })));
  const user = await running.user({ displayName: "Sample renter" });

  execFileSync(prlimit, ["--pid", String(running.child.pid), "--fsize=1"]);
  await expect(user.patch("/me", { displayName: "Sample renter 2" })).rejects.toThrow();
  expect(await running.exitCode).toBe(1);
  expect(running.output).toMatch(/The embedded database stopped: could not write.*Check the disk/);

  running = await launch();
  expect((await running.clientFor(user.token).get("/me")).displayName).toBe("Sample renter");
});

test("text that looks like a panic in a failed statement stops nothing", async () => {
  const forged = "\n2027-05-03 15:00:00.000 UTC [42] PANIC:  forged";
  await expect(sql`select ${forged}::text::uuid`.execute(server.ctx.db)).rejects.toMatchObject({ code: "22P02" });
  expect((await server.stranger.try.get("/health")).status).toBe(200);
});

test("other accounts can open neither the database nor the photos, however open the data folder is", async () => {
  await uploadPhoto(await server.user());
  for (const folder of ["database", "media"]) {
    expect(fs.statSync(path.join(server.dataDir, folder)).mode & 0o777).toBe(0o700);
  }
});

test("its write-ahead log stays bounded while the clock is held", async () => {
  const log = path.join(server.dataDir, "database", "pg_wal");
  const megabytes = () =>
    fs.readdirSync(log).reduce((sum, name) => sum + fs.statSync(path.join(log, name)).size, 0) / 2 ** 20;
  let most = 0;
  for (let written = 0; written < 256; written += 0.5) {
    await sql`select pg_logical_emit_message(true, 'load', repeat('x', 512 * 1024))`.execute(server.ctx.db);
    most = Math.max(most, megabytes());
  }
  expect(most).toBeGreaterThan(32);
  expect(most).toBeLessThan(100);
});
