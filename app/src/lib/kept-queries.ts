import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type PersistedClient, persistQueryClient } from "@tanstack/query-persist-client-core";

import type { Route } from "@peer-rental/core/api";

import { queryClient } from "./query-client";

const KEPT = { meta: { isKept: true }, gcTime: Infinity };
/** Old enough to be fetched again, yet newer than a query that has no answer. */
const LONG_AGO = 1;

/** An answer comes back as a stale success, even if the last try to refresh it failed. */
function asStale(text: string): PersistedClient {
  const kept = JSON.parse(text) as PersistedClient;
  for (const { state } of kept.clientState.queries) {
    Object.assign(state, { status: "success", error: null, dataUpdatedAt: LONG_AGO });
  }
  return kept;
}

const [, restored] = persistQueryClient({
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "kept-queries",
    throttleTime: 100,
    deserialize: asStale,
  }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: KEPT } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.isKept === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
});

/** Release 0.1.0 kept each route's answer under a name of its own. */
async function adoptOlderCopy(name: string): Promise<void> {
  const text = await AsyncStorage.getItem(name);
  if (!text) return;
  const { queryKey, data } = JSON.parse(text) as { queryKey: unknown[]; data: unknown };
  if (queryClient.getQueryData(queryKey) === undefined)
    queryClient.setQueryData(queryKey, data, { updatedAt: LONG_AGO });
  await AsyncStorage.removeItem(name);
}

/**
 * Keeps a route's answers on the device, so that they show when the app starts offline. Signing out clears them with the
 * rest of the storage.
 */
export function keepOnDevice({ topic, path }: Route): void {
  queryClient.setQueryDefaults([topic, path], KEPT);
  // A copy that can't be read is only a cache miss.
  restored.then(() => adoptOlderCopy(`kept:${path}`)).catch(() => undefined);
}
