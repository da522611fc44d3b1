import { z } from "zod";

import { requiredText } from "@peer-rental/core/api";
import type { Agent, AgentDraft, AgentMessage } from "@peer-rental/core/assistant";
import { ratesAfter } from "@peer-rental/core/listings";

import type { Prompt, Tools } from "../../providers/model/index.ts";
import { QUOTING_RULE, dollarRatesSchema, quoted, toRates } from "./consult.ts";
import type { Facts } from "./facts.ts";
import { marketInDollars } from "./market.ts";

const ROLES: Record<Agent, string> = {
  sales:
    "You are the Sales agent. Help the owner win bookings: answer requests in time, improve listings that are seen but not booked, and find work for idle items.",
  support:
    "You are the Support agent. Help the owner answer renters kindly and accurately. Never promise a refund, a discount or dates on the owner's behalf.",
  pricing:
    "You are the Pricing agent. Compare the owner's rates with the market figures and with how booked each item is, and propose a change only with a reason.",
  service:
    "You are the Service agent. Help the owner plan upkeep round the bookings, overdue work first. Defer to the maker's manual for intervals.",
  safety:
    "You are the Safety agent. Give practical checks and renter briefings for the owner's equipment. Say when a job needs training or a professional.",
};

const GROUND_RULES = `You work for one owner on a marketplace where neighbors rent out equipment. Be brief, and write plain text without Markdown.
You can read but not act. To propose a message to a renter or new rates, call a draft tool; the owner decides whether to use the draft. Never say that you sent or changed anything.
Amounts are US dollars. If the records don't hold the answer, say so. ${QUOTING_RULE}`;

// The length is checked in `toDraft`. llama.cpp turns a schema into a grammar, and refuses one with a long `maxLength`.
const replySchema = z.object({ conversationId: z.string(), text: z.string() });
const replyText = requiredText("The reply", 2000);
const newRatesSchema = dollarRatesSchema.extend({ listingId: z.string() });

export const DRAFT_TOOLS: Tools = {
  draft_reply: { description: "Draft a reply to one of the unanswered questions.", inputSchema: replySchema },
  draft_rates: {
    description: "Draft new rates, in dollars, for one of the owner's listings.",
    inputSchema: newRatesSchema,
  },
};

export function promptFor(
  agent: Agent,
  facts: Facts,
  today: string,
  turns: Pick<AgentMessage, "role" | "text">[],
): Prompt {
  const inDollars = (cents: number | null) => cents && cents / 100;
  const listings = facts.listings.map(({ id, title, category, active, views, ...listing }) => ({
    listingId: id,
    title,
    category,
    active,
    views,
    hour: inDollars(listing.rateHour),
    day: inDollars(listing.rateDay),
    week: inDollars(listing.rateWeek),
    deposit: inDollars(listing.deposit),
    isOutNow: listing.isOut,
    percentBookedNextMonth: Math.round(listing.bookedShare * 100),
    market: agent === "pricing" ? marketInDollars(listing.market) : undefined,
  }));
  return {
    system: `${ROLES[agent]}\n${GROUND_RULES}\nToday is ${today}. The owner's records:\n${quoted({ ...facts, listings })}`,
    messages: turns.map(({ role, text }) => ({ role: role === "owner" ? "user" : "assistant", content: text })),
  };
}

/** A call that names anything but this owner's own conversations and listings is dropped. */
export function toDraft(
  facts: Facts,
  { toolName, input }: { toolName: string; input: unknown },
): AgentDraft | undefined {
  if (toolName === "draft_reply") {
    const reply = replySchema.parse(input);
    const question = facts.questions.find(({ conversationId }) => conversationId === reply.conversationId);
    const text = replyText.safeParse(reply.text).data;
    return question && text ? { kind: "reply", ...reply, text, to: question.from } : undefined;
  }
  const proposal = newRatesSchema.parse(input);
  const listing = facts.listings.find(({ id }) => id === proposal.listingId);
  return (
    listing && {
      kind: "rates",
      listingId: listing.id,
      title: listing.title,
      rates: ratesAfter(listing, toRates(proposal)),
    }
  );
}
