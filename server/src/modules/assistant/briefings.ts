import type { Agent, AgentDraft } from "@peer-rental/core/assistant";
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

const MOST_POINTS = 8;
/** How far from the median a rate must be to be worth a mention. */
const PRICE_TOLERANCE = 0.2;

function section(heading: string, points: string[], whenNone = ""): string {
  if (points.length === 0) return whenNone;
  const more = points.length > MOST_POINTS ? [`and ${points.length - MOST_POINTS} more`] : [];
  return [heading, ...[...points.slice(0, MOST_POINTS), ...more].map((point) => `• ${point}`)].join("\n");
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
const idle = (facts: Facts) => onOffer(facts).filter((listing) => listing.bookedShare === 0);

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

/** What each agent can work out from the owner's records alone, for when no model is set. */
export const BRIEFINGS: Record<Agent, (facts: Facts) => Answer> = {
  sales: (facts) =>
    answer([
      section(
        "Requests waiting for your answer:",
        bookingsThatAre(facts, "requested"),
        "No request is waiting for you.",
      ),
      section(
        "Not booked in the next 30 days. Try a new first photo, or feature them under Marketing:",
        idle(facts).map(({ title, views }) => `${title} (${countOf(views, "view")})`),
      ),
    ]),
  support: (facts) =>
    answer(
      [
        section(
          "Messages that you haven't answered:",
          facts.questions.map(({ from, about, text }) => `${from}, about ${about}: “${text}”`),
          "You have answered every message.",
        ),
        section("Out with renters now:", bookingsThatAre(facts, "active")),
        section("Handovers coming up:", bookingsThatAre(facts, "approved")),
      ],
      facts.questions.slice(0, MOST_POINTS).map(({ conversationId, from, about }) => ({
        kind: "reply",
        conversationId,
        to: from,
        text: `Hi ${from}, thanks for asking about the ${about}.`,
      })),
    ),
  pricing,
  service: (facts) =>
    answer([
      section(
        "Service to do:",
        facts.service.map(({ item, work, when, status }) => `${item}: ${work}, ${when} (${status})`),
        "No service is scheduled.",
      ),
      section(
        "Free for the next 30 days, so a good time for upkeep:",
        idle(facts).map(({ title }) => title),
      ),
    ]),
  safety({ listings }) {
    const categories = [...new Set(listings.map((listing) => listing.category))];
    const lists = categories.map((category) =>
      section(`${CATEGORY_LABELS[category]}, before each handover:`, SAFETY_CHECKS[category]),
    );
    return answer(lists.length > 0 ? lists : ["List an item, and I'll give you a checklist for its category."]);
  },
};
