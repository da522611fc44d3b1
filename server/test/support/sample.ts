import fs from "node:fs";
import path from "node:path";

import { waitForLock } from "fs-native-extensions";

import { ROOT, whenChanged } from "../../../scripts/steps.js";
import { backUp } from "../../src/backup/back-up.ts";
import { loadSampleData } from "../../src/sample/index.ts";
import { START, TestServer } from "./server.ts";

const STEP = {
  label: "Making the sample data",
  inputs: ["package-lock.json", "core/src", "server/src", "server/test/support/sample.ts"],
  output: "dist/sample",
};
const FILE = path.join(ROOT, STEP.output, "sample.backup.gz");

async function makeBackup() {
  const server = await new TestServer().start();
  try {
    const { marketplace, ctx } = server;
    await loadSampleData({ ...marketplace, travelTo: (to) => marketplace.travelTo(to ?? new Date(START)) });
    fs.rmSync(FILE, { force: true });
    await backUp(ctx.db, ctx.settings, FILE);
  } finally {
    await server.stop();
  }
}

/**
 * For a server's `backup` option: the demo's sample data, with the clock held at `START`. Making it takes ten times as
 * long as restoring it, so the first worker makes it while the others wait.
 */
export async function sampleBackup(): Promise<string> {
  fs.mkdirSync(path.dirname(FILE), { recursive: true });
  const lock = fs.openSync(`${FILE}.lock`, "a+");
  await waitForLock(lock);
  await whenChanged(STEP, makeBackup).finally(() => fs.closeSync(lock));
  return FILE;
}
