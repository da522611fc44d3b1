import { type InfiniteData, useQueries } from "@tanstack/react-query";

import type { RouteOutput } from "@peer-rental/core/api";
import { type Point, placeRoutes } from "@peer-rental/core/places";
import { type SearchResult, searchRoutes } from "@peer-rental/core/search";
import type { Span } from "@peer-rental/core/time";

import { apiQueryOptions, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { callApi } from "@/lib/api-client";
import { queryClient } from "@/lib/query-client";

import type { Filters } from "../filters";

const queryOf = ({ lat, lng }: Point, { minPrice, maxPrice, ...filters }: Filters) => ({
  lat,
  lng,
  ...filters,
  minPrice: minPrice ?? undefined,
  maxPrice: maxPrice ?? undefined,
});

export function useSearchListings(origin: Point, filters: Filters, limit?: number) {
  const search = useApiPages(
    searchRoutes.find,
    { query: { ...queryOf(origin, filters), limit } },
    { keepPrevious: true },
  );
  const pages = queryClient.getQueryData<InfiniteData<RouteOutput<typeof searchRoutes.find>>>(search.queryKey)?.pages;
  return { search, searched: pages?.[0]?.searched };
}

export const useRemedy = (origin: Point, filters: Filters) =>
  useApiQuery(searchRoutes.remedy, { query: queryOf(origin, filters) });

export const useSimilar = (id: string, span?: Span) =>
  useApiQuery(searchRoutes.similar, { params: { id }, query: { ...span } });

/** A page that offers something else in place of the thing, or only mentions it, has no pick. */
function cheapestOf(
  { items, searched }: RouteOutput<typeof searchRoutes.find>,
  renterId: string,
): SearchResult | undefined {
  if (searched && (searched.lacking || !searched.showing)) return undefined;
  const rentals = items.filter(({ forRent, ownerId }) => forRent && ownerId !== renterId);
  return rentals.sort((a, b) => (a.total ?? a.rateDay) - (b.total ?? b.rateDay))[0];
}

/** The cheapest listing nearby for each need. With dates, it is the one that is free and costs least in all. */
export const usePicks = (needs: string[], renterId: string, search: Point & { radius: number } & Partial<Span>) =>
  useQueries({
    queries: needs.map((q) => apiQueryOptions(searchRoutes.find, { query: { ...search, q } })),
    combine: (searches) => ({
      data: searches.every(({ data }) => data)
        ? searches.map(({ data }) => data && cheapestOf(data, renterId))
        : undefined,
      error: searches.find(({ error }) => error)?.error ?? null,
      refetch: () => Promise.all(searches.map(({ refetch }) => refetch())),
    }),
  });

export const lookUpZip = (zip: string) => callApi(placeRoutes.lookUp, { params: { zip } });
