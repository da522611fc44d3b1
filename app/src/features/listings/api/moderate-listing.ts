import { listingRoutes } from "@peer-rental/core/listings";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useModerateListing = (move: "takeDown" | "restore") =>
  useApiMutation(listingRoutes[move], { quiet: true, refreshes: ["search", "moderation"] });
