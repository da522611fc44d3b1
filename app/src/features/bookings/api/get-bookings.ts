import { type Segment, bookingRoutes } from "@peer-rental/core/bookings";

import { useApiPages } from "@/hooks/use-api-query";

export const useBookings = (segment: Segment) => useApiPages(bookingRoutes.list, { query: { segment } });
