export * from "./routes.ts";
export * from "./user.ts";
