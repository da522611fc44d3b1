import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const usePayoutAccount = () => useApiQuery(payoutRoutes.account, {});

export const useSetPayoutAccount = (onSuccess: () => void) =>
  useApiMutation(payoutRoutes.setAccount, { quiet: true, refreshes: ["accounts"], onSuccess });

export const usePayoutSummary = () => useApiQuery(payoutRoutes.summary, {});

export const usePayouts = () => useApiPages(payoutRoutes.list, {});

export const useUserMoney = (id: string) => useApiQuery(payoutRoutes.userMoney, { params: { id } });

const FEW = { limit: 10 };

export const useUserPayments = (id: string) => useApiPages(payoutRoutes.userPayments, { params: { id }, query: FEW });

export const useUserPayouts = (id: string) => useApiPages(payoutRoutes.userPayouts, { params: { id }, query: FEW });
