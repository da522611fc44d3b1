import { spawn } from "node:child_process";
import { once } from "node:events";

import { build, install } from "./set-up.js";
import { ROOT, run } from "./steps.js";

await install();

// Jest needs no build, and most steps of the build use only one core.
const jest = once(spawn("npm test --workspace app", { cwd: ROOT, stdio: "inherit", shell: true }), "exit");
await build();
const [status] = await jest;
if (status !== 0) process.exit(status ?? 1);

run("npx vitest run --project core --project server --project e2e");
