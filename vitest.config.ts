import os from "node:os";

import { defineConfig } from "vitest/config";

import { LongestFirst } from "./server/test/support/longest-first.ts";

const patient = { testTimeout: 180_000, hookTimeout: 180_000, expect: { poll: { timeout: 20_000 } } };
const shared = {
  ...patient,
  // As far from the listings, and from the browser in Honolulu, as a zone can be: no result may depend on it.
  env: { TZ: "Pacific/Kiritimati" },
  // A worker loads the server once for all its files. Each still has a server and a database of its own.
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
};

export default defineConfig({
  test: {
    globalSetup: "server/test/support/global-setup.ts",
    maxWorkers: os.availableParallelism(),
    sequence: { sequencer: LongestFirst },
    projects: [
      { test: { name: "core", include: ["core/**/*.test.ts"], ...shared } },
      { test: { name: "server", include: ["server/test/**/*.test.ts"], exclude: ["**/install/**"], ...shared } },
      { test: { name: "e2e", include: ["e2e/**/*.test.ts"], ...shared } },
      // Slow, and it needs the registry and a commit, so only CI asks for it.
      { test: { name: "install", include: ["server/test/install/*.test.ts"], ...patient } },
    ],
  },
});
