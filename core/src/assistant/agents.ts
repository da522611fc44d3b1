import { z } from "zod";

import { defineRoute, doneSchema, idSchema, pageOf, pageQuery, requiredText } from "../api/index.ts";
import { ratesSchema } from "../listings/index.ts";

export const AGENTS = ["sales", "support", "pricing", "service", "safety"] as const;
export const agentSchema = z.enum(AGENTS, "There is no such agent.");
export type Agent = z.infer<typeof agentSchema>;

/** The questions that each agent can answer from the owner's records alone, with no model. */
export const AGENT_QUESTIONS = {
  sales: { requests: "Which requests are waiting?", idle: "Which items aren't booked?" },
  support: { messages: "Who is waiting for a reply?", out: "What is out now?", handovers: "Which handovers are next?" },
  pricing: { rates: "Are my rates right?" },
  service: { due: "What needs service?", free: "What is free for upkeep?" },
  safety: { checks: "What should I check before a handover?" },
} as const satisfies Record<Agent, Record<string, string>>;

/** Something that an agent proposes. It has no effect until the owner sends or applies it. */
const draftSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("reply"), conversationId: idSchema, to: z.string(), text: z.string() }),
  z.object({ kind: z.literal("rates"), listingId: idSchema, title: z.string(), rates: ratesSchema }),
]);
export type AgentDraft = z.infer<typeof draftSchema>;

const agentMessageSchema = z.object({
  id: idSchema,
  role: z.enum(["owner", "agent"]),
  text: z.string(),
  drafts: z.array(draftSchema),
  madeWithAi: z.boolean(),
});
export type AgentMessage = z.infer<typeof agentMessageSchema>;

export const questionSchema = z.object({ text: requiredText("Your question", 2000) });

const history = {
  path: "/agents/:agent/messages",
  topic: "assistant",
  params: z.object({ agent: agentSchema }),
} as const;

export const agentRoutes = {
  history: defineRoute({
    ...history,
    method: "GET",
    summary: "Your chat with an agent, newest first",
    query: pageQuery,
    response: pageOf(agentMessageSchema),
  }),
  ask: defineRoute({
    ...history,
    method: "POST",
    summary: "Ask an agent, which can read and draft but never act",
    body: questionSchema,
    response: agentMessageSchema,
  }),
  clear: defineRoute({ ...history, method: "DELETE", summary: "Clear your chat with an agent", response: doneSchema }),
};
