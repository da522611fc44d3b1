export { loadAdapter, openAdapter } from "./adapter.ts";
export { createLocalProvider } from "./local/index.ts";
export type * from "./provider.ts";
