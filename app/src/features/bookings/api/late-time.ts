import { bookingRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

/** The price of a lowered bill, with its fees. */
export const useLateTimePrice = (id: string, subtotal: number | undefined) =>
  useApiQuery(
    bookingRoutes.priceLateTime,
    { params: { id }, query: { subtotal } },
    { enabled: subtotal !== undefined },
  );
