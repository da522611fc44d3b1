export * from "./cents.ts";
