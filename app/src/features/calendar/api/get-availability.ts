import { calendarRoutes } from "@peer-rental/core/calendar";

import { useApiQuery } from "@/hooks/use-api-query";

/** What a renter may know of a listing's calendar. A booking that they are `extending` is left out of it. */
export const useAvailability = (id: string, extending?: string) =>
  useApiQuery(calendarRoutes.listing, { params: { id }, query: { extending } });
