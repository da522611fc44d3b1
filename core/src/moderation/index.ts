export * from "./flags.ts";
export * from "./routes.ts";
