import { type ItemToPrice, priceAdviceRoutes } from "@peer-rental/core/assistant";

import { useApiQuery } from "@/hooks/use-api-query";

export const useMarket = (item: ItemToPrice) => useApiQuery(priceAdviceRoutes.market, { body: item });
