import type { InfiniteData } from "@tanstack/react-query";

import type { Page } from "@peer-rental/core/api";
import { type Listing, listingRoutes } from "@peer-rental/core/listings";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";

/** Without this, a switch would jump back until the list had been fetched again. */
function showAtOnce(edited: Listing): void {
  const { own, get } = listingRoutes;
  const replaceIn = (page: Page<Listing>) => ({
    ...page,
    items: page.items.map((listing) => (listing.id === edited.id ? edited : listing)),
  });
  queryClient.setQueriesData<InfiniteData<Page<Listing>>>(
    { queryKey: [own.topic, own.path] },
    (list) => list?.pages && { ...list, pages: list.pages.map(replaceIn) },
  );
  queryClient.setQueryData(apiQueryOptions(get, { params: { id: edited.id } }).queryKey, edited);
}

export const useEditListing = ({ quiet = false } = {}) =>
  useApiMutation(listingRoutes.update, { quiet, refreshes: ["search", "calendar"], onSuccess: showAtOnce });
