import { useEffect, useRef } from "react";

import type { QueryKey } from "@tanstack/react-query";

import { type ItemsInView, reportView } from "@/lib/long-lists";

/** Gives a list's `onViewableItemsChanged`, which tells its query which pages are worth refreshing. */
export function useViewReport({ queryKey, data }: { queryKey?: QueryKey; data: unknown }) {
  const view = useRef<ItemsInView>({ first: 0, last: 0 });

  // New data counts too, since the user may have scrolled to a stale page while it was being fetched.
  useEffect(() => {
    if (!queryKey) return;
    reportView(queryKey, view.current);
    return () => reportView(queryKey, null);
  }, [queryKey, data]);

  return ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
    const positions = viewableItems.flatMap(({ index }) => index ?? []);
    if (!queryKey || positions.length === 0) return;
    view.current = { first: Math.min(...positions), last: Math.max(...positions) };
    reportView(queryKey, view.current);
  };
}
