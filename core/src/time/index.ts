export * from "./span.ts";
export * from "./wall-clock.ts";
export * from "./weekdays.ts";
