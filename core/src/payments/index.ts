export * from "./activity.ts";
export * from "./methods.ts";
export * from "./reconciliation.ts";
export * from "./routes.ts";
