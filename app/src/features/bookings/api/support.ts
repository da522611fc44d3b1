import { adminBookingRoutes } from "@peer-rental/core/bookings";

import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useBookingsByReference = (reference: string) =>
  useApiPages(adminBookingRoutes.find, { query: { reference } });

export const useAdminBooking = (id: string) => useApiQuery(adminBookingRoutes.read, { params: { id } });

export const useUserBookings = (id: string) =>
  useApiPages(adminBookingRoutes.ofUser, { params: { id }, query: { limit: 5 } });
