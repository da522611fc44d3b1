import { reviewRoutes } from "@peer-rental/core/reviews";

import { useApiPages } from "@/hooks/use-api-query";

export const usePersonReviews = (id: string) => useApiPages(reviewRoutes.ofPerson, { params: { id } });
