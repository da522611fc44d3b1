import { adminClaimRoutes } from "@peer-rental/core/claims";

import { useApiPages } from "@/hooks/use-api-query";

export const useClaimQueue = (decided: boolean) => useApiPages(adminClaimRoutes.queue, { query: { decided } });
