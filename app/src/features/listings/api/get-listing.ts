import { listingRoutes } from "@peer-rental/core/listings";

import { useApiQuery } from "@/hooks/use-api-query";

export const useListing = (id: string) => useApiQuery(listingRoutes.get, { params: { id } });
