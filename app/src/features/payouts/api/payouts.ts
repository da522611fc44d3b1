import { useMutation } from "@tanstack/react-query";

import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { messageOf } from "@/lib/api-client";
import { downloadFile } from "@/lib/download";
import { showToast } from "@/lib/toast";

export const usePayoutAccount = () => useApiQuery(payoutRoutes.account, {});

export const useSetPayoutAccount = (onSuccess: () => void) =>
  useApiMutation(payoutRoutes.setAccount, { quiet: true, refreshes: ["accounts"], onSuccess });

export const usePayoutSummary = () => useApiQuery(payoutRoutes.summary, {});

export const usePayouts = () => useApiPages(payoutRoutes.list, {});

const saveStatement = (year: number) =>
  downloadFile(payoutRoutes.statement, { query: { year } }, `statement-${year}.csv`);

export const useSaveStatement = () =>
  useMutation({ mutationFn: saveStatement, onError: (error) => showToast(messageOf(error)) });

export const useUserMoney = (id: string) => useApiQuery(payoutRoutes.userMoney, { params: { id } });
