import { adminClaimRoutes } from "@peer-rental/core/claims";

import { useApiQuery } from "@/hooks/use-api-query";

export const useClaimCase = (id: string) => useApiQuery(adminClaimRoutes.read, { params: { id } });
