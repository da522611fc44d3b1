import { type Listing, listingRoutes } from "@peer-rental/core/listings";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, reviseLoadedItems } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";

/** Without this, a switch would jump back until the list had been fetched again. */
function showAtOnce(edited: Listing): void {
  const { own, get } = listingRoutes;
  reviseLoadedItems(own, (listing) => (listing.id === edited.id ? edited : listing));
  queryClient.setQueryData(apiQueryOptions(get, { params: { id: edited.id } }).queryKey, edited);
}

export const useEditListing = ({ quiet = false } = {}) =>
  useApiMutation(listingRoutes.update, { quiet, refreshes: ["search", "calendar"], onSuccess: showAtOnce });
