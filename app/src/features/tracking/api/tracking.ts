import { useEffect } from "react";

import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { reviseLoadedItems, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { type FrameOf, onFrame } from "@/lib/socket";

function follow({ type: _type, ...ping }: FrameOf<"ping">): void {
  reviseLoadedItems(trackingRoutes.list, (item) =>
    item.trackerId === ping.trackerId ? { ...item, ...ping, stale: false } : item,
  );
}

/** The owner's tracked items, moved by each ping as it comes over the socket. */
export function useTrackedItems() {
  useEffect(() => onFrame("ping", follow), []);
  return useApiPages(trackingRoutes.list, { query: { limit: MAX_PAGE_SIZE } });
}

export const useTrail = (id: string) => useApiQuery(trackingRoutes.trail, { params: { id } });

export const useSharedPosition = (id: string) => useApiQuery(trackingRoutes.position, { params: { id } });

export const useConfigureTracker = () => useApiMutation(trackingRoutes.configure, { quiet: true });
