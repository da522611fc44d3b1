import type { Point } from "@peer-rental/core/places";
import { searchRoutes } from "@peer-rental/core/search";

import { useApiPages } from "@/hooks/use-api-query";

import type { Filters } from "../filters";

export function useSearchListings({ lat, lng }: Point, { minPrice, maxPrice, ...filters }: Filters, limit?: number) {
  const query = { lat, lng, ...filters, minPrice: minPrice ?? undefined, maxPrice: maxPrice ?? undefined, limit };
  return useApiPages(searchRoutes.find, { query }, { keepPrevious: true });
}
