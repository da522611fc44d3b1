// These scripts run before anything is installed, so they use only what Node ships with.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/**
 * Runs a command line from the repository's root, and ends this process if it fails.
 * @param {string} commandLine
 * @param {import("node:child_process").SpawnSyncOptions} [options]
 */
export function run(commandLine, options) {
  const { status } = spawnSync(commandLine, { cwd: ROOT, stdio: "inherit", shell: true, ...options });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string} input A file or a folder.
 * @returns {string[]} The files in it, tests left out.
 */
function filesIn(input) {
  const full = path.join(ROOT, input);
  if (!fs.existsSync(full) || /\.test\.tsx?$/.test(input)) return [];
  if (fs.statSync(full).isFile()) return [input];
  return fs
    .readdirSync(full)
    .sort()
    .flatMap((name) => filesIn(path.join(input, name)));
}

/**
 * Does a step unless its last run had the same inputs. The stamp lives in the output, so deleting that redoes the step.
 * @param {{ label: string, inputs: string[], output: string }} step
 * @param {() => unknown} work
 */
export async function whenChanged({ label, inputs, output }, work) {
  const hash = createHash("sha256");
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(fs.readFileSync(path.join(ROOT, file)));
  const digest = hash.digest("hex");

  const stamp = path.join(ROOT, output, ".inputs");
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === digest) return;

  console.error(`${label}…`);
  await work();
  fs.writeFileSync(stamp, digest);
}
