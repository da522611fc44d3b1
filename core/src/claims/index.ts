export * from "./claim.ts";
export * from "./routes.ts";
