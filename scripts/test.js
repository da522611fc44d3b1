import { build, install } from "./set-up.js";
import { run } from "./steps.js";

await install();
await build();
run("npm test --workspace app");
run("npx vitest run --project core --project server --project e2e");
