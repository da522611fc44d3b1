import { agentRoutes } from "@peer-rental/core/assistant";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useClearAgentHistory = () => useApiMutation(agentRoutes.clear);
