import { defineConfig } from "vitest/config";

const patient = { testTimeout: 180_000, hookTimeout: 180_000, expect: { poll: { timeout: 20_000 } } };
// As far from the listings, and from the browser in Honolulu, as a zone can be: no result may depend on it.
const env = { TZ: "Pacific/Kiritimati" };

export default defineConfig({
  test: {
    globalSetup: "server/test/support/global-setup.ts",
    projects: [
      { test: { name: "core", include: ["core/**/*.test.ts"], env, ...patient } },
      { test: { name: "server", include: ["server/test/**/*.test.ts"], exclude: ["**/install/**"], env, ...patient } },
      // Slow, and it needs the registry and a commit, so only CI asks for it.
      { test: { name: "install", include: ["server/test/install/*.test.ts"], ...patient } },
      { test: { name: "e2e", include: ["e2e/**/*.test.ts"], env, ...patient } },
    ],
  },
});
