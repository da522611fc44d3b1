import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Route } from "@peer-rental/core/api";

import { queryClient } from "./query-client";

/**
 * Keeps the latest answer of a route on the device, so that it shows when the app starts offline. It comes back as
 * stale, and so is fetched again. Signing out clears it with the rest of the storage.
 */
export function keepOnDevice({ topic, path }: Route): void {
  const name = `kept:${path}`;

  void AsyncStorage.getItem(name).then((text) => {
    if (!text) return;
    const { queryKey, data } = JSON.parse(text) as { queryKey: unknown[]; data: unknown };
    if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    const { queryKey, state } = event.query;
    if (queryKey[0] !== topic || queryKey[1] !== path) return;
    void AsyncStorage.setItem(name, JSON.stringify({ queryKey, data: state.data }));
  });
}
