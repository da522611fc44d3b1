const ESM_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "gifted-charts-core",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }] },
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^axios$": require.resolve("axios") },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 60_000,
  // A worker grows with each file. At 650 MB, a busy machine can't free it in the half second that Jest allows to exit.
  workerIdleMemoryLimit: "256MB",
};
