import { marketingRoutes } from "@peer-rental/core/marketing";
import { useApiPages } from "@/hooks/use-api-query";
import { useApiMutation } from "@/hooks/use-api-mutation";


export const useListingPerformance = () => useApiPages(marketingRoutes.performance, {});



export const usePromoteListing = () => useApiMutation(marketingRoutes.promote);
