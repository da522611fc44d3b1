export * from "./quote.ts";
export * from "./routes.ts";
