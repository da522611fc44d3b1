// `npm run simulate:bugs`. Plants each bug in a scratch copy of the sources, and checks that the simulation fails.
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { ROOT } from "../../../../scripts/steps.js";
import { BUGS, applyPatch } from "./patches.ts";

const COPIED = ["core", "server", "scripts", "pages", "package.json", "package-lock.json", "tsconfig.base.json"];
const PLAN = ["--worlds", "10", "--steps", "400"];

function makeCopy(): string {
  const copy = fs.mkdtempSync(path.join(os.tmpdir(), "planted-bugs-"));
  for (const name of COPIED) fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  // The installed packages are shared, apart from the workspaces, which must lead to the copy.
  fs.mkdirSync(path.join(copy, "node_modules/@peer-rental"), { recursive: true });
  for (const name of fs.readdirSync(path.join(ROOT, "node_modules")).filter((name) => name !== "@peer-rental"))
    fs.symlinkSync(path.join(ROOT, "node_modules", name), path.join(copy, "node_modules", name));
  fs.symlinkSync(path.join(copy, "core"), path.join(copy, "node_modules/@peer-rental/core"));
  return copy;
}

function simulateIn(cwd: string, options: string[]) {
  const { stdout, stderr } = spawnSync("npm", ["run", "-s", "simulate", "--", ...options], { cwd, encoding: "utf8" });
  const [failure, seed] = /^Seed (\d+) failed.*/m.exec(stdout) ?? [];
  if (!/^\d+ steps passed/m.test(stdout)) throw new Error(`The simulation did not run.\n${stdout}${stderr}`);
  return { failure, seed };
}

const copy = makeCopy();
const soundSeeds = new Set<string>();

/** A failure says nothing of a bug unless the same world passes without it. */
function assertPassesUnpatched(seed: string): void {
  if (soundSeeds.has(seed)) return;
  const { failure } = simulateIn(copy, [...PLAN, "--seed", seed, "--worlds", "1"]);
  if (failure) throw new Error(`With no bug planted: ${failure}`);
  soundSeeds.add(seed);
}

try {
  for (const bug of process.argv.length > 2 ? process.argv.slice(2) : BUGS) {
    applyPatch(bug, copy);
    const { failure, seed } = simulateIn(copy, PLAN);
    applyPatch(bug, copy, "--reverse");
    if (failure) assertPassesUnpatched(seed);
    else process.exitCode = 1;
    console.log(failure ? `Caught ${bug}: ${failure.slice(0, 200)}` : `MISSED ${bug}`);
  }
} finally {
  fs.rmSync(copy, { recursive: true });
}
