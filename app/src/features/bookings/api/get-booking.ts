import { bookingRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

export const useBooking = (id: string) => useApiQuery(bookingRoutes.read, { params: { id } });
