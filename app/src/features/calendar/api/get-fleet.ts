import { keepPreviousData } from "@tanstack/react-query";

import { calendarRoutes } from "@peer-rental/core/calendar";

import { useApiQuery } from "@/hooks/use-api-query";

export const useFleet = (query: { from?: string; cursor?: string }) =>
  useApiQuery(calendarRoutes.fleet, { query }, { placeholderData: keepPreviousData });
