import {
  type Agent,
  type ItemToPrice,
  MAX_MODEL_SECONDS,
  agentRoutes,
  priceAdviceRoutes,
} from "@peer-rental/core/assistant";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

/** The server gives up on the model first, and says so. */
const MODEL_CALL = { quiet: true, timeoutMs: (MAX_MODEL_SECONDS + 10) * 1000 };

export const useAgentHistory = (agent: Agent) => useApiPages(agentRoutes.history, { params: { agent } });

export const useAskAgent = ({ quiet = true } = {}) => useApiMutation(agentRoutes.ask, { ...MODEL_CALL, quiet });

export const useClearAgentHistory = () => useApiMutation(agentRoutes.clear);

export const useMarket = (item: ItemToPrice) => useApiQuery(priceAdviceRoutes.market, { body: item });

export const useSuggestPrice = () => useApiMutation(priceAdviceRoutes.suggest, MODEL_CALL);
