import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useDownload } from "@/hooks/use-download";

export const usePayoutAccount = () => useApiQuery(payoutRoutes.account, {});

export const useSetPayoutAccount = (onSuccess: () => void) =>
  useApiMutation(payoutRoutes.setAccount, { quiet: true, refreshes: ["accounts"], onSuccess });

export const usePayoutSummary = () => useApiQuery(payoutRoutes.summary, {});

export const usePayouts = () => useApiPages(payoutRoutes.list, {});

export const useSaveStatement = () => useDownload(payoutRoutes.statement, ({ query }) => `statement-${query.year}.csv`);

export const useUserMoney = (id: string) => useApiQuery(payoutRoutes.userMoney, { params: { id } });
