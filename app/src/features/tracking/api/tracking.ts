import { useEffect } from "react";

import { useQuery } from "@tanstack/react-query";

import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { apiQueryOptions, reviseLoadedItems, useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { queryClient } from "@/lib/query-client";
import { type FrameOf, onFrame } from "@/lib/socket";

const FOLLOW_EVERY_MS = 15_000;

function follow({ type: _type, ...ping }: FrameOf<"ping">): void {
  reviseLoadedItems(trackingRoutes.list, (item) =>
    item.trackerId === ping.trackerId ? { ...item, ...ping, stale: false } : item,
  );
  void queryClient.invalidateQueries({ queryKey: [trackingRoutes.trail.topic, trackingRoutes.trail.path] });
}

/** The owner's tracked items, moved by each ping as it comes over the socket. */
export function useTrackedItems() {
  useEffect(() => onFrame("ping", follow), []);
  return useApiPages(trackingRoutes.list, { query: { limit: MAX_PAGE_SIZE } });
}

export const useTrail = (id: string) => useApiQuery(trackingRoutes.trail, { params: { id } });

/** Pings go over the socket only to the owner, so anyone else's map asks again while the listing is tracked. */
export const useSharedPosition = (id: string) =>
  useQuery({
    ...apiQueryOptions(trackingRoutes.position, { params: { id } }),
    refetchInterval: ({ state }) => state.data?.tracked === true && FOLLOW_EVERY_MS,
  });

export const useTrackerAddress = () => useApiQuery(trackingRoutes.address, {});

export const useReplaceTrackerAddress = () => useApiMutation(trackingRoutes.replaceAddress);

export const useConfigureTracker = () => useApiMutation(trackingRoutes.configure, { quiet: true });
