import { type Page, type PageQuery, requiredText } from "@peer-rental/core/api";
import type { Agent, AgentMessage } from "@peer-rental/core/assistant";

import { pageById } from "../../db/paging.ts";
import { jsonb } from "../../db/schema.ts";
import type { CommitOnce } from "../../http/endpoint.ts";
import { utcToday } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import type { AssistantModel, Prompt } from "../../providers/model/index.ts";
import { type Answer, brief } from "./briefings.ts";
import { consultModel } from "./consult.ts";
import { type Facts, gatherFacts } from "./facts.ts";
import { DRAFT_TOOLS, promptFor, toDraft } from "./prompts.ts";

const REMEMBERED_MESSAGES = 6;
const MOST_DRAFTS = 10;
const answerText = requiredText("The answer", 8000);

export const pageChat = (ctx: Context, ownerId: string, agent: Agent, query: PageQuery): Promise<Page<AgentMessage>> =>
  pageById(
    ctx.db.selectFrom("agentMessages").selectAll().where("ownerId", "=", ownerId).where("agent", "=", agent),
    query,
  );

export async function clearChats(ctx: Context, ownerId: string, agents: readonly Agent[]): Promise<void> {
  await ctx.db.deleteFrom("agentMessages").where("ownerId", "=", ownerId).where("agent", "in", agents).execute();
}

async function askModel(model: AssistantModel, prompt: Prompt, facts: Facts): Promise<Answer> {
  const { text, calls } = await model.chat(prompt, DRAFT_TOOLS);
  const drafts = calls.flatMap((call) => toDraft(facts, call) ?? []).slice(0, MOST_DRAFTS);
  return { drafts, text: answerText.parse(text.trim() || (drafts.length > 0 ? "Here is my draft." : "")) };
}

/** The question is kept only together with its answer, so after a failure it can simply be sent again. */
export async function askAgent(
  ctx: Context,
  ownerId: string,
  agent: Agent,
  text: string,
  commitOnce: CommitOnce<AgentMessage>,
): Promise<AgentMessage> {
  const question: AgentMessage = { id: ctx.newId(), role: "owner", text, drafts: [], madeWithAi: false };
  const facts = await gatherFacts(ctx, ownerId);
  const { model } = ctx.providers;

  let answer: Answer;
  if (model) {
    const recent = await pageChat(ctx, ownerId, agent, { limit: REMEMBERED_MESSAGES });
    const prompt = promptFor(agent, facts, utcToday(ctx.clock), [...recent.items.toReversed(), question]);
    answer = await consultModel(ctx, ownerId, () => askModel(model, prompt, facts));
  } else {
    answer = brief(agent, text, facts);
  }

  const reply: AgentMessage = { id: ctx.newId(), role: "agent", ...answer, madeWithAi: model !== null };
  return commitOnce(async ({ db }) => {
    await db
      .insertInto("agentMessages")
      .values([question, reply].map((message) => ({ ...message, ownerId, agent, drafts: jsonb(message.drafts) })))
      .execute();
    return reply;
  });
}
