import { type InfiniteData, type QueryKey, hashKey } from "@tanstack/react-query";

import type { Page } from "@peer-rental/core/api";

import { queryClient } from "./query-client";

/** The positions of the first and the last item on screen. */
export interface ItemsInView {
  first: number;
  last: number;
}

/** A stale page was carried over by a refresh, and is fetched when it comes into view. */
export type LoadedPage<Item> = Page<Item> & { isStale?: true };

const views = new Map<string, ItemsInView>();

export const idOf = (item: unknown): string | undefined => (item as { id?: string } | undefined)?.id;

/** A list's pages, each with the positions that it covers. */
function loadedPages<Item>(queryKey: QueryKey) {
  let end = 0;
  const pages = queryClient.getQueryData<InfiniteData<LoadedPage<Item>>>(queryKey)?.pages ?? [];
  return pages.map((page) => ({ ...page, start: end, end: (end += page.items.length) }));
}

const overlaps = (view: ItemsInView, start: number, end: number) => view.first < end && view.last >= start;

/**
 * While a list refreshes, gives the loaded page that follows an item, unless it is in view. That keeps a refresh to the
 * first page and those on screen, however far the list was scrolled. A list that doesn't report its view is fetched whole.
 */
export function carryOverPage<Item>(queryKey: QueryKey, afterId: string): LoadedPage<Item> | undefined {
  const view = views.get(hashKey(queryKey));
  const pages = loadedPages<Item>(queryKey);
  const items = pages.flatMap((page) => page.items);
  const start = items.findLastIndex((item) => idOf(item) === afterId) + 1;
  // New items push a few old ones off the page before, and those join this one.
  const page = pages.find((page) => page.end - start > page.items.length / 2);
  if (!view || start === 0 || !page || overlaps(view, start, page.end)) return undefined;
  return { items: items.slice(start, page.end), nextCursor: page.nextCursor, isStale: true };
}

/** Notes what a list shows, or that it has closed, and refreshes it if a stale page has come into view. */
export function reportView(queryKey: QueryKey, view: ItemsInView | null): void {
  if (!view) return void views.delete(hashKey(queryKey));
  views.set(hashKey(queryKey), view);
  if (loadedPages(queryKey).some(({ isStale, start, end }) => isStale && overlaps(view, start, end))) {
    void queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
  }
}
