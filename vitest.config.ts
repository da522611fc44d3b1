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
      // A browser on a crowded CI machine can miss a wait. The report names each test that needed its second try.
      { test: { name: "e2e", include: ["e2e/**/*.test.ts"], retry: process.env.CI ? 1 : 0, env, ...patient } },
    ],
  },
});
