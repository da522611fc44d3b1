import { defineConfig } from "vitest/config";

const patient = { testTimeout: 180_000, hookTimeout: 180_000, expect: { poll: { timeout: 20_000 } } };

export default defineConfig({
  test: {
    globalSetup: "server/test/support/global-setup.ts",
    projects: [
      { test: { name: "core", include: ["core/**/*.test.ts"], ...patient } },
      { test: { name: "server", include: ["server/test/**/*.test.ts"], ...patient } },
      { test: { name: "e2e", include: ["e2e/**/*.test.ts"], ...patient } },
    ],
  },
});
