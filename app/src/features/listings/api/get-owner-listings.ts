import { listingRoutes } from "@peer-rental/core/listings";

import { useApiPages } from "@/hooks/use-api-query";

/** Another person's active listings. */
export const useOwnerListings = (id: string) => useApiPages(listingRoutes.ofOwner, { params: { id } });
