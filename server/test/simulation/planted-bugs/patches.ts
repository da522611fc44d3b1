import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const FOLDER = fileURLToPath(new URL(".", import.meta.url));

/** Each is a patch beside this file, made with `git diff -U0` so that edits nearby don't break it. */
export const BUGS = fs.readdirSync(FOLDER).flatMap((file) => file.match(/.*(?=\.patch$)/) ?? []);

/** Throws if the patch doesn't apply to the sources under `root`. */
export function applyPatch(bug: string, root: string, ...flags: string[]): void {
  const patch = path.join(FOLDER, `${bug}.patch`);
  execFileSync("git", ["apply", "--unidiff-zero", ...flags, patch], { cwd: root, stdio: "pipe" });
}
