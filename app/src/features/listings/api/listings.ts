import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import { type Listing, type ListingSummary, listingRoutes } from "@peer-rental/core/listings";
import { savedRoutes, searchRoutes } from "@peer-rental/core/search";
import { todayRoutes } from "@peer-rental/core/today";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, findLoadedItem, reviseLoadedItems, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";

export const useListing = (id: string) => useApiQuery(listingRoutes.get, { params: { id } });

/** What the card that led to a listing knew of it. */
export const findListingSummary = (id: string): ListingSummary | undefined =>
  findLoadedItem(searchRoutes.find, id) ??
  findLoadedItem(savedRoutes.list, id) ??
  findLoadedItem(listingRoutes.own, id) ??
  findLoadedItem(listingRoutes.ofOwner, id);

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
