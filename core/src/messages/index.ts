export * from "./message.ts";
export * from "./routes.ts";
