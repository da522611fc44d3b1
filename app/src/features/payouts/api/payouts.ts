import { useMutation } from "@tanstack/react-query";

import { payoutRoutes } from "@peer-rental/core/payouts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { callApi, messageOf } from "@/lib/api-client";
import { saveFile } from "@/lib/save-file";
import { showToast } from "@/lib/toast";

export const usePayoutAccount = () => useApiQuery(payoutRoutes.account, {});

export const useSetPayoutAccount = (onSuccess: () => void) =>
  useApiMutation(payoutRoutes.setAccount, { quiet: true, refreshes: ["accounts"], onSuccess });

export const usePayoutSummary = () => useApiQuery(payoutRoutes.summary, {});

export const usePayouts = () => useApiPages(payoutRoutes.list, {});

const BYTE_ORDER_MARK = "\uFEFF";

async function saveStatement(year: number): Promise<void> {
  const csv = await callApi(payoutRoutes.statement, { query: { year } });
  // Decoding may drop the mark, and without it a spreadsheet garbles accents.
  await saveFile({ name: `statement-${year}.csv`, mimeType: "text/csv", text: BYTE_ORDER_MARK + csv.trimStart() });
}

export const useSaveStatement = () =>
  useMutation({ mutationFn: saveStatement, onError: (error) => showToast(messageOf(error)) });

export const useUserMoney = (id: string) => useApiQuery(payoutRoutes.userMoney, { params: { id } });
