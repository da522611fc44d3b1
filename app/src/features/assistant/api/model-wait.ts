import { MAX_MODEL_SECONDS } from "@peer-rental/core/assistant";

/** The server gives up on the model first, and says so. */
export const MODEL_CALL = { quiet: true, timeoutMs: (MAX_MODEL_SECONDS + 10) * 1000 };
