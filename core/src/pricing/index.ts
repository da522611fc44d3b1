export * from "./cover.ts";
export * from "./delivery.ts";
export * from "./totals.ts";
