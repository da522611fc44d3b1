export { MONTH_DAYS } from "./cover.ts";
export * from "./delivery.ts";
export * from "./span-price.ts";
export * from "./tariff.ts";
export * from "./totals.ts";
