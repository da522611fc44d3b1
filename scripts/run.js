import { build, install } from "./set-up.js";

await install();
await build();
// In this process, so that a signal sent to it reaches the server.
await import(new URL("../dist/server/cli.js", import.meta.url).href);
