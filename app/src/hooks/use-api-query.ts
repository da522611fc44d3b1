import {
  type InfiniteData,
  type UseQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import type { Page, Route, RouteInput, RouteOutput } from "@peer-rental/core/api";

import { callApi } from "@/lib/api-client";
import { queryClient } from "@/lib/query-client";

export const apiQueryOptions = <R extends Route>(route: R, input: RouteInput<R>) =>
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the topic and the path stand for the route
  queryOptions({
    queryKey: [route.topic, route.path, input] as readonly unknown[],
    queryFn: ({ signal }): Promise<RouteOutput<R>> => callApi(route, input, { signal, isRead: true }),
  });

type QueryTuning<Data> = Pick<UseQueryOptions<Data>, "enabled" | "staleTime" | "placeholderData">;

export const useApiQuery = <R extends Route>(route: R, input: RouteInput<R>, tuning?: QueryTuning<RouteOutput<R>>) =>
  useQuery({ ...apiQueryOptions(route, input), ...tuning });

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** A list route, page by page. `data` is every item loaded so far. */
export const useApiPages = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled = true, keepPrevious = false } = {},
) =>
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the topic and the path stand for the route
  useInfiniteQuery({
    queryKey: [route.topic, route.path, input, "pages"],
    queryFn: ({ pageParam, signal }) => {
      const query = { ...(input as { query?: object }).query, cursor: pageParam };
      return callApi(route, { ...(input as object), query } as RouteInput<R>, { signal, isRead: true }) as Promise<
        Page<ItemOf<R>>
      >;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<R>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });

const allItems = <Item>({ pages }: { pages: Page<Item>[] }): Item[] => pages.flatMap((page) => page.items);

/** Changes the items that `useApiPages` holds for a route, without waiting for the next fetch. */
export function reviseLoadedItems<R extends Route>(route: R, revise: (item: ItemOf<R>) => ItemOf<R>): void {
  queryClient.setQueriesData<InfiniteData<Page<ItemOf<R>>>>(
    { queryKey: [route.topic, route.path] },
    (list) => list?.pages && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(revise) })) },
  );
}
