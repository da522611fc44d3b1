import type { Agent, AgentMessage } from "@peer-rental/core/assistant";
import type { LocalDate } from "@peer-rental/core/time";

declare module "../../db/schema.ts" {
  interface Tables {
    agentMessages: AgentMessage & { ownerId: string; agent: Agent };
    modelUsage: { ownerId: string; day: LocalDate; calls: number };
  }
}
