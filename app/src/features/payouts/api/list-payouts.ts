import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiPages } from "@/hooks/use-api-query";

export const usePayouts = () => useApiPages(payoutRoutes.list, {});
