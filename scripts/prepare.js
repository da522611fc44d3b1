// npm runs this after installing in a checkout, before packing, and when installing from a git address.
import fs from "node:fs";
import path from "node:path";

import { build, install, markInstalled } from "./set-up.js";
import { ROOT } from "./steps.js";

const hasBuildTools = fs.existsSync(path.join(ROOT, "node_modules/esbuild"));
await (hasBuildTools && process.env.npm_command !== "pack" ? markInstalled() : install());
await build();
