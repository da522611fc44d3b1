import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import { listingRoutes } from "@peer-rental/core/listings";

import { useApiPages } from "@/hooks/use-api-query";

export const useOwnListings = () => useApiPages(listingRoutes.own, { query: { limit: MAX_PAGE_SIZE } });
