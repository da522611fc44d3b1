import { useMemo } from "react";

import {
  type InfiniteData,
  type UseQueryOptions,
  hashKey,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import type { Page, Route, RouteInput, RouteOutput } from "@peer-rental/core/api";

import { callApi } from "@/lib/api-client";
import { carryOverPage, idOf } from "@/lib/long-lists";
import { queryClient } from "@/lib/query-client";

export const apiQueryOptions = <R extends Route>(route: R, input: RouteInput<R>) =>
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the topic and the path stand for the route
  queryOptions({
    queryKey: [route.topic, route.path, input] as readonly unknown[],
    queryFn: ({ signal }): Promise<RouteOutput<R>> => callApi(route, input, { signal, isRead: true }),
  });

type QueryTuning<Data> = Pick<UseQueryOptions<Data>, "enabled" | "staleTime" | "placeholderData" | "refetchInterval">;

export const useApiQuery = <R extends Route>(route: R, input: RouteInput<R>, tuning?: QueryTuning<RouteOutput<R>>) =>
  useQuery({ ...apiQueryOptions(route, input), ...tuning });

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** Where a page starts: the server's cursor, and the item before it. */
type PageStart = { cursor: string; afterId?: string } | undefined;

/** A list route, page by page. `data` is every item loaded so far. */
export function useApiPages<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled = true, keepPrevious = false } = {},
) {
  const hash = hashKey([route.topic, route.path, input, "pages"]);
  const queryKey = useMemo(() => JSON.parse(hash) as unknown[], [hash]);
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- the topic and the path stand for the route
  const list = useInfiniteQuery({
    queryKey,
    async queryFn({ pageParam: start, signal }): Promise<Page<ItemOf<R>>> {
      const carried = start?.afterId && carryOverPage<ItemOf<R>>(queryKey, start.afterId);
      if (carried) return carried;
      const query = { ...(input as { query?: object }).query, cursor: start?.cursor };
      const page = await callApi(route, { ...(input as object), query } as RouteInput<R>, { signal, isRead: true });
      return page as Page<ItemOf<R>>;
    },
    initialPageParam: undefined as PageStart,
    getNextPageParam: ({ nextCursor, items }): PageStart =>
      nextCursor ? { cursor: nextCursor, afterId: idOf(items.at(-1)) } : undefined,
    select: allItems<ItemOf<R>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
  // A spread would read every field of the result, and so redraw the list whenever any of them changed.
  return Object.assign(list, { queryKey });
}

/** An item that has moved up the list can still be on a stale page further down. Its first place counts. */
function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  const seen = new Set<unknown>();
  return pages.flatMap(({ items }) => {
    const fresh = items.filter((item) => !seen.has(idOf(item) ?? item));
    for (const item of fresh) seen.add(idOf(item) ?? item);
    return fresh;
  });
}

/** Changes the items that `useApiPages` holds for a route, without waiting for the next fetch. */
export function reviseLoadedItems<R extends Route>(route: R, revise: (item: ItemOf<R>) => ItemOf<R>): void {
  queryClient.setQueriesData<InfiniteData<Page<ItemOf<R>>>>(
    { queryKey: [route.topic, route.path] },
    (held) => held?.pages && { ...held, pages: held.pages.map((page) => ({ ...page, items: page.items.map(revise) })) },
  );
}

/** An item that a list of this route has already loaded. Its own screen can show that while it is fetched. */
export function findLoadedItem<R extends Route>(route: R, id: string): ItemOf<R> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [route.topic, route.path] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Partial<InfiniteData<Page<ItemOf<R>>>> | undefined)?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((item) => idOf(item) === id);
}
