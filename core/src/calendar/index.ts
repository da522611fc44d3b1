export * from "./availability.ts";
export * from "./blocks.ts";
export * from "./days.ts";
export * from "./feeds.ts";
export * from "./intervals.ts";
export * from "./prices.ts";
export * from "./rules.ts";
export * from "./views.ts";
