import { reviewRoutes } from "@peer-rental/core/reviews";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useWriteReview = () =>
  useApiMutation(reviewRoutes.write, { quiet: true, refreshes: ["bookings", "listings", "accounts"] });
