import { listingRoutes } from "@peer-rental/core/listings";

import { useApiMutation } from "@/hooks/use-api-mutation";

export const useEditListing = ({ quiet = false } = {}) =>
  useApiMutation(listingRoutes.update, { quiet, refreshes: ["search", "calendar"] });
