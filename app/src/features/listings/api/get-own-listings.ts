import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import { listingRoutes } from "@peer-rental/core/listings";

import { useApiPages } from "@/hooks/use-api-query";

/** With `q`, only those that have all its words in their title. */
export const useOwnListings = (q?: string) =>
  useApiPages(listingRoutes.own, { query: { limit: MAX_PAGE_SIZE, q } }, { keepPrevious: true });
