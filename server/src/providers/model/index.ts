import type { z } from "zod";

import type { Settings } from "../../settings.ts";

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

const MAX_OUTPUT_TOKENS = 1500;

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
    const model = createOpenAICompatible({ name: "assistant", baseURL: AI_BASE_URL, apiKey: AI_API_KEY })(AI_MODEL);
    return {
      ai,
      call: {
        model,
        maxRetries: 0,
        timeout: Math.round(AI_TIMEOUT_SECONDS * 1000),
        maxOutputTokens: MAX_OUTPUT_TOKENS,
      },
    };
  };

  return {
    async chat(prompt, tools) {
      const { ai, call } = await connect();
      const { text, toolCalls } = await ai.generateText({ ...call, ...prompt, tools });
      return { text, calls: toolCalls.filter((toolCall) => !toolCall.invalid) };
    },
    async fill(prompt, schema) {
      const { ai, call } = await connect();
      const model = ai.wrapLanguageModel({ model: call.model, middleware: ai.extractJsonMiddleware() });
      // Plain JSON mode, which far more servers offer than one with a schema.
      return schema.parse((await ai.generateText({ ...call, ...prompt, model, output: ai.Output.json() })).output);
    },
  };
}
