import { keepPreviousData, useMutation } from "@tanstack/react-query";

import { taxRoutes } from "@peer-rental/core/tax";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { messageOf } from "@/lib/api-client";
import { downloadFile } from "@/lib/download";
import { showToast } from "@/lib/toast";

export const useTaxRates = () => useApiPages(taxRoutes.list, {});

export const useSetTaxRate = () => useApiMutation(taxRoutes.set, { quiet: true });

export const useRemoveTaxRate = () => useApiMutation(taxRoutes.remove);

export const useTaxReport = (month: string | undefined) =>
  useApiQuery(taxRoutes.report, { query: { month } }, { placeholderData: keepPreviousData });

export const useSaveTaxReport = () =>
  useMutation({
    mutationFn: (month: string) => downloadFile(taxRoutes.reportFile, { query: { month } }, `sales-tax-${month}.csv`),
    onError: (error) => showToast(messageOf(error)),
  });
