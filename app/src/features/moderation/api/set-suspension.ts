import { moderationRoutes } from "@peer-rental/core/moderation";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useSetSuspension = (move: "suspend" | "reinstate") =>
  useApiMutation(moderationRoutes[move], { quiet: true, refreshes: ["bookings", "listings", "search", "payments"] });
