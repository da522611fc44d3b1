import { adminBookingRoutes } from "@peer-rental/core/bookings";

import { useApiPages } from "@/hooks/use-api-query";

export const useUserBookings = (id: string) =>
  useApiPages(adminBookingRoutes.ofUser, { params: { id }, query: { limit: 5 } });
