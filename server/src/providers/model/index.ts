import type { z } from "zod";

import type { Settings } from "../../settings.ts";
import { UnusableAnswer } from "./failure.ts";

export { explainFailure } from "./failure.ts";

export interface Prompt {
  system: string;
  messages: { role: "user" | "assistant"; content: string }[];
}

/** What the model may ask for, by name. Its requests come back as data; none is ever carried out here. */
export type Tools = Record<string, { description: string; inputSchema: z.ZodType }>;

export interface AssistantModel {
  chat(prompt: Prompt, tools: Tools): Promise<{ text: string; calls: { toolName: string; input: unknown }[] }>;
  /** Rejects unless the answer is JSON that fits the schema. */
  fill<Answer>(prompt: Prompt, schema: z.ZodType<Answer>): Promise<Answer>;
}

/** A reasoning model spends part of this on thinking. */
const MAX_OUTPUT_TOKENS = 4000;

/** Any OpenAI-compatible server, or null where none is set. */
export function createAssistantModel({
  AI_BASE_URL,
  AI_MODEL,
  AI_API_KEY,
  AI_TIMEOUT_SECONDS,
}: Settings): AssistantModel | null {
  if (!AI_BASE_URL || !AI_MODEL) return null;

  // The library is large, so it is loaded on first use. Its retries are off, as they would keep the owner waiting.
  const connect = async () => {
    const [ai, { createOpenAICompatible }] = await Promise.all([import("ai"), import("@ai-sdk/openai-compatible")]);
    const provider = createOpenAICompatible({
      name: "assistant",
      baseURL: AI_BASE_URL,
      apiKey: AI_API_KEY,
      // Newer OpenAI models refuse `max_tokens`. A server that ignores this name is stopped by the timeout.
      transformRequestBody: (body) => ({ ...body, max_completion_tokens: MAX_OUTPUT_TOKENS }),
    });
    // Some chat templates open the <think> tag themselves, so the answer holds only its end.
    const middleware = ai.extractReasoningMiddleware({ tagName: "think", startWithReasoning: true });
    const model = ai.wrapLanguageModel({ model: provider(AI_MODEL), middleware });
    return { ai, call: { model, maxRetries: 0, timeout: Math.round(AI_TIMEOUT_SECONDS * 1000) } };
  };

  return {
    async chat(prompt, tools) {
      const { ai, call } = await connect();
      const { text, toolCalls } = await ai.generateText({ ...call, ...prompt, tools });
      if (text.includes("<think>")) throw new UnusableAnswer("it was cut off while it was still thinking");
      return { text, calls: toolCalls.filter((toolCall) => !toolCall.invalid) };
    },
    async fill(prompt, schema) {
      const { ai, call } = await connect();
      const model = ai.wrapLanguageModel({ model: call.model, middleware: ai.extractJsonMiddleware({ transform }) });
      // Plain JSON mode, which far more servers offer than one with a schema.
      return schema.parse((await ai.generateText({ ...call, ...prompt, model, output: ai.Output.json() })).output);
    },
  };
}

/** Keeps the object, and drops any code fence or remark around it. */
const transform = (text: string) => text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1);
