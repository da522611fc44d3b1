import { trackingRoutes } from "@peer-rental/core/tracking";

import { useApiQuery } from "@/hooks/use-api-query";

export const useSharedPosition = (id: string) => useApiQuery(trackingRoutes.position, { params: { id } });
