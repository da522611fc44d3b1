import { keepPreviousData } from "@tanstack/react-query";

import { outsideRentalRoutes } from "@peer-rental/core/outside-rentals";
import { reportRoutes } from "@peer-rental/core/reports";

import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useDownload } from "@/hooks/use-download";

// Many kinds of change move a report, so it is fetched again whenever it is opened.
const TUNING = { placeholderData: keepPreviousData, staleTime: 0 };

export const useEarnings = (year: number | undefined) =>
  useApiQuery(reportRoutes.earnings, { query: { year } }, TUNING);

export const useRentalsElsewhere = (year: number) =>
  useApiPages(outsideRentalRoutes.list, { query: { from: `${year}-01-01`, to: `${year}-12-31`, limit: 10 } });

export const useSaveStatement = () => useDownload(reportRoutes.statement, ({ query }) => `statement-${query.year}.csv`);

export const useMoneyReport = (year: number | undefined) =>
  useApiQuery(reportRoutes.money, { query: { year } }, TUNING);

export const useSaveMoneyReport = () => useDownload(reportRoutes.moneyFile, ({ query }) => `money-${query?.year}.csv`);
