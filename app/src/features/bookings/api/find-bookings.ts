import { adminBookingRoutes } from "@peer-rental/core/bookings";

import { useApiPages } from "@/hooks/use-api-query";

export const useBookingsByReference = (reference: string) =>
  useApiPages(adminBookingRoutes.find, { query: { reference } });
