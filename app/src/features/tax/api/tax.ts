import { keepPreviousData } from "@tanstack/react-query";

import { taxRoutes } from "@peer-rental/core/tax";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useDownload } from "@/hooks/use-download";

export const useTaxRates = () => useApiPages(taxRoutes.list, {});

export const useSetTaxRate = () => useApiMutation(taxRoutes.set, { quiet: true });

export const useRemoveTaxRate = () => useApiMutation(taxRoutes.remove);

export const useTaxReport = (month: string | undefined) =>
  useApiQuery(taxRoutes.report, { query: { month } }, { placeholderData: keepPreviousData });

export const useSaveTaxReport = () => useDownload(taxRoutes.reportFile, ({ query }) => `sales-tax-${query?.month}.csv`);
