import { agentRoutes } from "@peer-rental/core/assistant";

import { useApiMutation } from "@/hooks/use-api-mutation";

import { MODEL_CALL } from "./model-wait";

export const useAskAgent = () => useApiMutation(agentRoutes.ask, MODEL_CALL);
