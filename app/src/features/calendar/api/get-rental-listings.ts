import { useEffect } from "react";

import { useOwnListings } from "@/features/listings/api/get-own-listings";

/** All the owner's listings that are for rent. It has no data until the last page has come, so that "all" means all. */
export function useRentalListings() {
  const query = useOwnListings();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { ...query, data: hasNextPage ? undefined : data?.filter(({ forRent }) => forRent) };
}
