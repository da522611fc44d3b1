export * from "./agents.ts";
export * from "./market.ts";

/** The longest that an operator can let the model take. The app waits a little longer than this. */
export const MAX_MODEL_SECONDS = 60;
