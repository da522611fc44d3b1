import type { InfiniteData } from "@tanstack/react-query";

import type { RouteOutput } from "@peer-rental/core/api";
import { type Point, placeRoutes } from "@peer-rental/core/places";
import { searchRoutes } from "@peer-rental/core/search";

import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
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

export const lookUpZip = (zip: string) => callApi(placeRoutes.lookUp, { params: { zip } });
