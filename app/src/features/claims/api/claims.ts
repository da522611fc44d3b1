import { adminClaimRoutes, claimRoutes } from "@peer-rental/core/claims";

import { useApiPages, useApiQuery } from "@/hooks/use-api-query";

export const useClaim = (bookingId: string, claimId: string | undefined) =>
  useApiQuery(claimRoutes.ofBooking, { params: { id: bookingId }, query: { claimId } });

export const useClaimQueue = (decided: boolean) => useApiPages(adminClaimRoutes.queue, { query: { decided } });

export const useClaimCase = (id: string) => useApiQuery(adminClaimRoutes.read, { params: { id } });
