import { trackingRoutes } from "@peer-rental/core/tracking";

import { useApiQuery } from "@/hooks/use-api-query";

export const useTrail = (id: string) => useApiQuery(trackingRoutes.trail, { params: { id } });
