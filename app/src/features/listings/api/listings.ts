import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import { type Listing, listingRoutes } from "@peer-rental/core/listings";
import { todayRoutes } from "@peer-rental/core/today";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, reviseLoadedItems, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";

export const useListing = (id: string) => useApiQuery(listingRoutes.get, { params: { id } });

/** With `q`, only those that have all its words in their title. */
export const useOwnListings = (q?: string) =>
  useApiPages(listingRoutes.own, { query: { limit: MAX_PAGE_SIZE, q } }, { keepPrevious: true });

export const useWhereabouts = () => useApiQuery(todayRoutes.whereabouts, {});

/** Another person's active listings. */
export const useOwnerListings = (id: string) => useApiPages(listingRoutes.ofOwner, { params: { id } });

export const useCreateListing = () => useApiMutation(listingRoutes.create, { quiet: true, refreshes: ["search"] });

/** Without this, a switch would jump back until the list had been fetched again. */
function showAtOnce(edited: Listing): void {
  const { own, get } = listingRoutes;
  reviseLoadedItems(own, (listing) => (listing.id === edited.id ? edited : listing));
  queryClient.setQueryData(apiQueryOptions(get, { params: { id: edited.id } }).queryKey, edited);
}

export const useEditListing = ({ quiet = false } = {}) =>
  useApiMutation(listingRoutes.update, { quiet, refreshes: ["search", "calendar"], onSuccess: showAtOnce });

export const useModerateListing = (move: "takeDown" | "restore") =>
  useApiMutation(listingRoutes[move], { quiet: true, refreshes: ["search", "moderation"] });

export const useArchiveListing = () =>
  useApiMutation(listingRoutes.archive, { quiet: true, refreshes: ["search", "calendar"] });
