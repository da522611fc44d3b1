export * from "./entry.ts";
export * from "./listing.ts";
export * from "./price-line.ts";
export * from "./routes.ts";
