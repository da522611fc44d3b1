export * from "./entry.ts";
export * from "./listing.ts";
export * from "./routes.ts";
