export * from "./payout.ts";
export * from "./routes.ts";
