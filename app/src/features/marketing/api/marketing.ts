import { marketingRoutes } from "@peer-rental/core/marketing";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages } from "@/hooks/use-api-query";

export const useListingPerformance = () => useApiPages(marketingRoutes.performance, {});

export const usePromoteListing = () => useApiMutation(marketingRoutes.promote);
