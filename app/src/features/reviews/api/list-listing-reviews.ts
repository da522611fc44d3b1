import { reviewRoutes } from "@peer-rental/core/reviews";

import { useApiPages } from "@/hooks/use-api-query";

export const useListingReviews = (id: string) => useApiPages(reviewRoutes.ofListing, { params: { id } });
