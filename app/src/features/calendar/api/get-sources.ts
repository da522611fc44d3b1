import { feedRoutes } from "@peer-rental/core/calendar";

import { useApiQuery } from "@/hooks/use-api-query";

export const useCalendarSources = (id: string) => useApiQuery(feedRoutes.sources, { params: { id } });
