import { type Agent, agentRoutes } from "@peer-rental/core/assistant";

import { useApiPages } from "@/hooks/use-api-query";

export const useAgentHistory = (agent: Agent) => useApiPages(agentRoutes.history, { params: { agent } });
