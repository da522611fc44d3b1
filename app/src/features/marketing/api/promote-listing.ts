import { marketingRoutes } from "@peer-rental/core/marketing";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const usePromoteListing = () => useApiMutation(marketingRoutes.promote);
