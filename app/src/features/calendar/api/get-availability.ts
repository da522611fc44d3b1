import { calendarRoutes } from "@peer-rental/core/calendar";

import { useApiQuery } from "@/hooks/use-api-query";

/** What a renter may know of a listing's calendar. */
export const useAvailability = (id: string) => useApiQuery(calendarRoutes.listing, { params: { id } });
