import tanstack from "@tanstack/eslint-plugin-query";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "**/testing/**", "e2e/**", "bench/**"];

const forbidImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });
const ban = (regex, message) => ({ regex, message });

const NOT_APP = ban("^@peer-rental/app|/app/src/", "The server and the app share only core.");
const NOT_SERVER = ban("^@peer-rental/server|/server/src/", "The server and the app share only core.");
const NOT_AXIOS = ban("^axios$", "Call the server through lib/api-client.");

const NO_AMBIENT_STATE = [
  ["NewExpression[callee.name='Date'][arguments.length=0]", "Use the injected clock."],
  ["MemberExpression[object.name='Date'][property.name='now']", "Use the injected clock."],
  ["CallExpression[callee.name='dayjs'][arguments.length=0]", "Use the injected clock."],
  ["MemberExpression[object.name='process'][property.name='env']", "Use the settings."],
].map(([selector, message]) => ({ selector, message }));

export default defineConfig(
  globalIgnores(["dist", ".data", "**/.expo", "app/ios", "app/android"]),
  {
    files: ["app/**"],
    extends: [expo, tanstack.configs["flat/recommended"]],
    settings: { "import/resolver": { typescript: { project: "app/tsconfig.json" } } },
    // The compiler checks these, and far faster.
    rules: Object.fromEntries(
      ["namespace", "default", "export", "no-unresolved", "no-named-as-default", "no-named-as-default-member"].map(
        (rule) => [`import/${rule}`, "off"],
      ),
    ),
  },
  { files: ["**/*.{ts,tsx,js}"], ignores: ["app/**"], extends: [typescript.configs.recommended] },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      eqeqeq: ["error", "smart"],
      "max-lines": ["error", { max: 300, skipBlankLines: true, skipComments: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["core/src/**"],
    ignores: TESTS,
    rules: {
      ...forbidImports(
        ban("^(?!\\.|zod$|dayjs)", "Core is pure: only zod and dayjs."),
        ban("^\\.\\./[^.][^/]*/(?!index\\.ts$)", "Use a noun through its index.ts."),
      ),
      "no-restricted-globals": ["error", "Intl"],
      "no-restricted-syntax": ["error", ...NO_AMBIENT_STATE],
    },
  },
  {
    files: ["server/src/**/*.ts"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...forbidImports(NOT_APP, ban("/modules/[^/]+/(?!index\\.ts$)", "Use a module through its index.ts.")),
      "no-restricted-syntax": ["error", ...NO_AMBIENT_STATE],
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    files: ["server/src/modules/*/**"],
    rules: forbidImports(NOT_APP, ban("^\\.\\./[^.][^/]*/(?!index\\.ts$)", "Use a module through its index.ts.")),
  },
  { files: ["server/src/compose.ts"], rules: { "no-restricted-syntax": "off" } },
  { files: ["app/src/**"], ignores: ["app/src/lib/api-client.ts"], rules: forbidImports(NOT_SERVER, NOT_AXIOS) },
  {
    files: ["app/src/features/**"],
    ignores: TESTS,
    rules: forbidImports(
      NOT_SERVER,
      NOT_AXIOS,
      ban("^@/(screens|navigation)/", "Screens use features, not the reverse."),
    ),
  },
  {
    files: ["app/src/{components,hooks,lib,utils}/**"],
    ignores: [...TESTS, "app/src/lib/api-client.ts"],
    rules: forbidImports(
      NOT_SERVER,
      NOT_AXIOS,
      ban("^@/(features|screens|navigation)/", "Shared parts know no feature."),
    ),
  },
  {
    files: TESTS.map((tests) => [tests, "**/*.{ts,tsx}"]),
    rules: { "@typescript-eslint/no-explicit-any": "off", "max-lines": ["error", { max: 500, skipBlankLines: true }] },
  },
  // A booking's whole life is meant to be read in one file.
  { files: ["server/src/modules/bookings/table.ts"], rules: { "max-lines": "off" } },
);
