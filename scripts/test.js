import { spawn } from "node:child_process";
import { once } from "node:events";

import { build, install } from "./set-up.js";
import { ROOT, run } from "./steps.js";

await install();

// Jest needs no build, so it runs beside it. It gets one worker a platform, because with an empty cache every worker
// compiles all of React Native for itself.
const jestRuns = ["ios", "android"].map((platform) => {
  const command = `npm test --workspace app -- --selectProjects ${platform} --maxWorkers 1`;
  return once(spawn(command, { cwd: ROOT, stdio: "inherit", shell: true }), "exit");
});
await build();
if ((await Promise.all(jestRuns)).some(([status]) => status !== 0)) process.exit(1);

run("npx vitest run --project core --project server --project e2e");
