import { marketingRoutes } from "@peer-rental/core/marketing";

import { useApiPages } from "@/hooks/use-api-query";

export const useListingPerformance = () => useApiPages(marketingRoutes.performance, {});
