import fs from "node:fs";
import path from "node:path";

import { build } from "esbuild";

import { ROOT } from "./steps.js";

const { dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, "package.json"), "utf8"));
const outdir = path.join(ROOT, "dist/server");
fs.rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: { cli: "server/src/cli.ts", "calendar-worker": "server/src/modules/calendar/ical/worker.ts" },
  outdir,
  bundle: true,
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(dependencies),
});
