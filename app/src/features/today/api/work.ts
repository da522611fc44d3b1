import { keepPreviousData } from "@tanstack/react-query";

import type { LocalDate } from "@peer-rental/core/time";
import { todayRoutes } from "@peer-rental/core/today";

import { useApiQuery } from "@/hooks/use-api-query";

/** Something falls overdue with no change on the server to announce it, so the list is fetched again this often. */
const REFRESH_MS = 60_000;

export const useDaysWork = (date?: LocalDate) =>
  useApiQuery(
    todayRoutes.work,
    { query: { date } },
    { placeholderData: keepPreviousData, refetchInterval: REFRESH_MS },
  );
