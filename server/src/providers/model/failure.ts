const MESSAGE_LENGTH = 200;

/** The model answered, but not with anything that can be used. */
export class UnusableAnswer extends Error {}

const WHY: Record<string, string> = {
  TimeoutError: "it did not answer within AI_TIMEOUT_SECONDS",
  AI_NoObjectGeneratedError: "its answer was not JSON",
  AI_NoOutputGeneratedError: "its answer was cut off",
  ZodError: "its answer was empty or did not have the fields that were asked for",
};

/** Why a call failed, for the log. The errors themselves carry the prompt and the answer, which hold people's words. */
export function explainFailure(error: unknown, apiKey?: string): { reason: string; statusCode?: number } {
  const { name, message, statusCode } = error as Error & { statusCode?: number };
  if (error instanceof UnusableAnswer) return { reason: message };
  if (name !== "AI_APICallError") return { reason: WHY[name] ?? name };
  // This is the server's own complaint, or the network's.
  return { statusCode, reason: (apiKey ? message.replaceAll(apiKey, "…") : message).slice(0, MESSAGE_LENGTH) };
}
