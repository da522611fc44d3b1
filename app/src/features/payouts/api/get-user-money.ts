import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiQuery } from "@/hooks/use-api-query";

export const useUserMoney = (id: string) => useApiQuery(payoutRoutes.userMoney, { params: { id } });
