import { priceAdviceRoutes } from "@peer-rental/core/assistant";

import { useApiMutation } from "@/hooks/use-api-mutation";

import { MODEL_CALL } from "./model-wait";

export const useSuggestPrice = () => useApiMutation(priceAdviceRoutes.suggest, MODEL_CALL);
