import { AGENT_QUESTIONS, type Agent, type AgentDraft } from "@peer-rental/core/assistant";
import { CATEGORY_LABELS } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { countOf } from "@peer-rental/core/text";

import type { Facts } from "./facts.ts";
import { ratesAround } from "./price-advice.ts";
import { SAFETY_CHECKS } from "./safety.ts";

export interface Answer {
  text: string;
  drafts: AgentDraft[];
}

const MOST_POINTS = 5;
/** How far from the median a rate must be to be worth a mention. */
const PRICE_TOLERANCE = 0.2;

function section(heading: string, points: string[], whenNone = "", most = MOST_POINTS): string {
  if (points.length === 0) return whenNone;
  const more = points.length > most ? [`and ${points.length - most} more`] : [];
  return [heading, ...[...points.slice(0, most), ...more].map((point) => `• ${point}`)].join("\n");
}

const answer = (sections: string[], drafts: AgentDraft[] = []): Answer => ({
  text: sections.filter(Boolean).join("\n\n"),
  drafts,
});

const bookingsThatAre = ({ bookings }: Facts, status: string) =>
  bookings
    .filter((booking) => booking.status === status)
    .map(({ item, renter, when }) => `${item}: ${renter}, ${when}`);

const onOffer = ({ listings }: Facts) => listings.filter((listing) => listing.active && listing.forRent);
const idle = (facts: Facts) => onOffer(facts).filter((listing) => listing.bookedShare === 0 && !listing.isOut);

function pricing(facts: Facts): Answer {
  const compared = onOffer(facts).flatMap((listing) =>
    listing.market.figures ? [{ ...listing, median: listing.market.figures.median }] : [],
  );
  // A whole category mixes ladders with generators, so only items of a kind are grounds for a new rate.
  const adrift = compared.filter(
    ({ market, rateDay, median }) => market.basis === "similar" && Math.abs(rateDay / median - 1) > PRICE_TOLERANCE,
  );
  const points = compared.map(
    ({ title, rateDay, median, market }) =>
      `${title}: ${formatPrice(rateDay)} against ${formatPrice(median)} for ${market.count} ${market.basis === "similar" ? "similar items" : "in its category"}`,
  );
  return answer(
    [
      section(
        "Your daily rates against the median nearby:",
        points,
        "There are too few comparable listings nearby to judge your rates.",
      ),
    ],
    adrift
      .slice(0, MOST_POINTS)
      .map(({ id, title, median }) => ({ kind: "rates", listingId: id, title, rates: ratesAround(median) })),
  );
}

const unanswered = ({ questions }: Facts): Answer =>
  answer(
    [
      section(
        "Messages that you haven't answered:",
        questions.map(({ from, about, text }) => `${from}, about ${about}: “${text}”`),
        "You have answered every message.",
      ),
    ],
    questions.slice(0, MOST_POINTS).map(({ conversationId, from, about }) => ({
      kind: "reply",
      conversationId,
      to: from,
      text: `Hi ${from}, thanks for asking about the ${about}.`,
    })),
  );

function safetyChecks({ listings }: Facts): Answer {
  const categories = [...new Set(listings.map((listing) => listing.category))];
  const lists = categories.map((category) =>
    section(`${CATEGORY_LABELS[category]}, before each handover:`, SAFETY_CHECKS[category], "", Infinity),
  );
  return answer(lists.length > 0 ? lists : ["List an item, and I'll give you a checklist for its category."]);
}

interface Briefing {
  reads: keyof Facts["limits"];
  /** Words that show that a typed question is this one. */
  asked: RegExp;
  answer: (facts: Facts) => Answer;
}

const listOf = (heading: string, pointsOf: (facts: Facts) => string[], whenNone: string) => (facts: Facts) =>
  answer([section(heading, pointsOf(facts), whenNone)]);

const BRIEFINGS: { [A in Agent]: Record<keyof (typeof AGENT_QUESTIONS)[A], Briefing> } = {
  sales: {
    requests: {
      reads: "bookings",
      asked: /request|waiting|approv/i,
      answer: listOf(
        "Requests waiting for your answer:",
        (facts) => bookingsThatAre(facts, "requested"),
        "No request is waiting for you.",
      ),
    },
    idle: {
      reads: "listings",
      asked: /book|idle|free|availab/i,
      answer: listOf(
        "Not booked in the next 30 days. Try a new first photo, or feature them under Marketing:",
        (facts) => idle(facts).map(({ title, views }) => `${title} (${countOf(views, "view")})`),
        "Every item is out or has a booking in the next 30 days.",
      ),
    },
  },
  support: {
    messages: { reads: "questions", asked: /repl|message|waiting|answer/i, answer: unanswered },
    out: {
      reads: "bookings",
      asked: /\bout\b|overdue|\blate\b|return/i,
      answer: (facts) =>
        answer([
          section("Overdue:", bookingsThatAre(facts, "overdue")),
          section("Out and not yet due:", bookingsThatAre(facts, "active"), "Nothing is out and not yet due."),
        ]),
    },
    handovers: {
      reads: "bookings",
      asked: /hand|pick|next|coming/i,
      answer: listOf("Handovers coming up:", (facts) => bookingsThatAre(facts, "approved"), "No handover is planned."),
    },
  },
  pricing: { rates: { reads: "listings", asked: /rate|pric|charg|cheap|expensive|market/i, answer: pricing } },
  service: {
    free: {
      reads: "listings",
      asked: /free|availab|idle|when/i,
      answer: listOf(
        "Free for the next 30 days, so a good time for upkeep:",
        (facts) => idle(facts).map(({ title }) => title),
        "No item is free for all of the next 30 days.",
      ),
    },
    due: {
      reads: "service",
      asked: /servic|due|repair|maint|upkeep/i,
      answer: listOf(
        "Service to do:",
        ({ service }) => service.map(({ item, work, when, status }) => `${item}: ${work}, ${when} (${status})`),
        "No service is scheduled.",
      ),
    },
  },
  safety: { checks: { reads: "listings", asked: /check|safe|hand|inspect/i, answer: safetyChecks } },
};

/** An agent's answer when no model is set. To a question that it can't answer, it says which ones it can. */
export function brief(agent: Agent, question: string, facts: Facts): Answer {
  const briefing = Object.values<Briefing>(BRIEFINGS[agent]).find(({ asked }) => asked.test(question));
  const questions = Object.values<string>(AGENT_QUESTIONS[agent]);
  if (!briefing) return answer([section("No AI model is set up, so I can answer only these:", questions)]);
  const { text, drafts } = briefing.answer(facts);
  return answer([text, facts.limits[briefing.reads]], drafts);
}
