import { reviewRoutes } from "@peer-rental/core/reviews";

import { useApiPages } from "@/hooks/use-api-query";

export const useBookingReviews = (id: string) => useApiPages(reviewRoutes.ofBooking, { params: { id } });
