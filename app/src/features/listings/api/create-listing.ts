import { listingRoutes } from "@peer-rental/core/listings";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useCreateListing = () => useApiMutation(listingRoutes.create, { quiet: true, refreshes: ["search"] });
