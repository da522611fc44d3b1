// npm runs this after installing in a checkout, before packing, and when installing from a git address.
import fs from "node:fs";
import path from "node:path";

import { build, install, markInstalled } from "./set-up.js";
import { ROOT } from "./steps.js";

// npm passes --global on to its own install in the clone, and then unpacks over a link to a folder that it deletes.
if (process.env.npm_config_global === "true" && process.env._PACOTE_NO_PREPARE_) {
  console.error("npm can't build a package for a global install from git. Clone it, run `npm pack`, and install that.");
  process.exit(1);
}

const hasBuildTools = fs.existsSync(path.join(ROOT, "node_modules/esbuild"));
await (hasBuildTools && process.env.npm_command !== "pack" ? markInstalled() : install());
await build();
