import { claimRoutes } from "@peer-rental/core/claims";

import { useApiQuery } from "@/hooks/use-api-query";

export const useClaim = (bookingId: string) => useApiQuery(claimRoutes.ofBooking, { params: { id: bookingId } });
