export * from "./errors.ts";
export * from "./fields.ts";
export * from "./paging.ts";
export * from "./route.ts";
