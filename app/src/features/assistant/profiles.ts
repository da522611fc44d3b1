import type { Agent } from "@peer-rental/core/assistant";

export const AGENT_PROFILES: Record<Agent, { name: string; icon: string; job: string }> = {
  sales: {
    name: "Sales",
    icon: "trending-up",
    job: "Open requests and idle items",
  },
  support: {
    name: "Support",
    icon: "face-agent",
    job: "Replies to your renters",
  },
  pricing: {
    name: "Pricing",
    icon: "tag-outline",
    job: "Your rates against the market",
  },
  service: {
    name: "Service",
    icon: "wrench-outline",
    job: "Upkeep, and when to fit it in",
  },
  safety: {
    name: "Safety",
    icon: "shield-check-outline",
    job: "Checks before each handover",
  },
};
