import fs from "node:fs";

import { expect, test, vi } from "vitest";

import { compose } from "../../src/compose.ts";
import { WEB_DIR, serverForSuite } from "../support/server.ts";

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
  await server.skip({ minutes: 11 });
  const table = await server.ctx.db
    .selectFrom("pgClass")
    .select("reltuples")
    .where("relname", "=", "app_state")
    .executeTakeFirst();
  expect(table.reltuples).toBeGreaterThan(0);
});
