export * from "./admin-routes.ts";
export * from "./booking.ts";
export * from "./cancellation.ts";
export * from "./discounts.ts";
export * from "./late-time.ts";
export * from "./receipt.ts";
export * from "./routes.ts";
export * from "./terms.ts";
