import type { Agent } from "@peer-rental/core/assistant";

export const AGENT_PROFILES: Record<Agent, { name: string; icon: string; job: string; opener: string }> = {
  sales: {
    name: "Sales",
    icon: "trending-up",
    job: "Open requests and idle items",
    opener: "How can I get more bookings?",
  },
  support: {
    name: "Support",
    icon: "face-agent",
    job: "Replies to your renters",
    opener: "Who is waiting for a reply?",
  },
  pricing: {
    name: "Pricing",
    icon: "tag-outline",
    job: "Your rates against the market",
    opener: "Are my rates right?",
  },
  service: {
    name: "Service",
    icon: "wrench-outline",
    job: "Upkeep, and when to fit it in",
    opener: "What needs service?",
  },
  safety: {
    name: "Safety",
    icon: "shield-check-outline",
    job: "Checks before each handover",
    opener: "What should I check before a handover?",
  },
};
