import { adminBookingRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

export const useAdminBooking = (id: string) => useApiQuery(adminBookingRoutes.read, { params: { id } });
