import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiQuery } from "@/hooks/use-api-query";

export const usePayoutAccount = () => useApiQuery(payoutRoutes.account, {});
