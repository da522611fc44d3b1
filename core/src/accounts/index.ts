export * from "./blocking.ts";
export * from "./identity.ts";
export * from "./routes.ts";
export * from "./sign-in.ts";
export * from "./user.ts";
