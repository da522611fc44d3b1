import { reviewRoutes } from "@peer-rental/core/reviews";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages } from "@/hooks/use-api-query";

export const useBookingReviews = (id: string) => useApiPages(reviewRoutes.ofBooking, { params: { id } });

export const useListingReviews = (id: string) => useApiPages(reviewRoutes.ofListing, { params: { id } });

export const usePersonReviews = (id: string) => useApiPages(reviewRoutes.ofPerson, { params: { id } });

export const useWriteReview = () =>
  useApiMutation(reviewRoutes.write, { quiet: true, refreshes: ["bookings", "listings", "accounts"] });

export const useRemoveReview = () =>
  useApiMutation(reviewRoutes.remove, { quiet: true, refreshes: ["moderation", "listings", "accounts"] });
