import { useEffect } from "react";

import { keepPreviousData } from "@tanstack/react-query";

import type { RouteInput } from "@peer-rental/core/api";
import { calendarRoutes } from "@peer-rental/core/calendar";

import { addMonths, firstDayOf, lastDayOf, monthOf } from "@/components/dates/months";
import { useOwnListings } from "@/features/listings/api/listings";
import { useApiQuery } from "@/hooks/use-api-query";
import { useServerStatus } from "@/hooks/use-server-status";

/** What a renter may know of a listing's calendar. A booking that they are `extending` is left out of it. */
export const useAvailability = (id: string, extending?: string) =>
  useApiQuery(calendarRoutes.listing, { params: { id }, query: { extending } });

const MONTHS_BACK = 6;
const MONTHS_AHEAD = 24;

/** Every month that the owner can scroll to, in one request. */
export function useOwnerCalendar(id: string) {
  const status = useServerStatus();
  const month = status.data && monthOf(status.data.now);
  const query = month
    ? { from: firstDayOf(addMonths(month, -MONTHS_BACK)), to: lastDayOf(addMonths(month, MONTHS_AHEAD)) }
    : {};
  const calendar = useApiQuery(calendarRoutes.listing, { params: { id }, query }, { enabled: Boolean(month) });
  return month ? calendar : { ...status, data: undefined };
}

export const useFleet = (query: RouteInput<typeof calendarRoutes.fleet>["query"]) =>
  useApiQuery(calendarRoutes.fleet, { query }, { placeholderData: keepPreviousData });

/** All the owner's listings that are for rent. It has no data until the last page has come, so that "all" means all. */
export function useRentalListings() {
  const query = useOwnListings();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { ...query, data: hasNextPage ? undefined : data?.filter(({ forRent }) => forRent) };
}
