import { useEffect } from "react";

import type { InfiniteData } from "@tanstack/react-query";

import { MAX_PAGE_SIZE, type Page } from "@peer-rental/core/api";
import { type TrackedItem, trackingRoutes } from "@peer-rental/core/tracking";

import { useApiPages } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";
import { type FrameOf, onFrame } from "@/lib/socket";

function follow({ type: _type, ...ping }: FrameOf<"ping">): void {
  const { topic, path } = trackingRoutes.list;
  const move = (item: TrackedItem) => (item.trackerId === ping.trackerId ? { ...item, ...ping, stale: false } : item);
  queryClient.setQueriesData<InfiniteData<Page<TrackedItem>>>(
    { queryKey: [topic, path] },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(move) })) },
  );
}

/** The owner's tracked items, moved by each ping as it comes over the socket. */
export function useTrackedItems() {
  useEffect(() => onFrame("ping", follow), []);
  return useApiPages(trackingRoutes.list, { query: { limit: MAX_PAGE_SIZE } });
}
