import { type Booking, bookingRoutes } from "@peer-rental/core/bookings";

import { useApiQuery } from "@/hooks/use-api-query";

/** The requests that approving this one would decline. Undefined unless the viewer may approve it. */
export function useRivals({ id, actions }: Booking) {
  const enabled = actions.includes("approve");
  const { data } = useApiQuery(bookingRoutes.rivals, { params: { id } }, { enabled });
  return enabled ? data : undefined;
}
