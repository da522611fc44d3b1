import { bookingRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

export const useExtensionPrice = (id: string, newEnd: string | undefined, lineId: string | undefined) =>
  useApiQuery(
    bookingRoutes.priceExtension,
    { params: { id }, query: { newEnd: newEnd ?? "", lineId } },
    { enabled: newEnd !== undefined },
  );
