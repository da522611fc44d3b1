import { type Query, QueryCache, QueryClient } from "@tanstack/react-query";

import type { Topic } from "@peer-rental/core/api";

import { isUnreachable } from "./api-client";
import { checkServer, isOnline } from "./network";
import { onSessionEnd } from "./session";
import { showToast } from "./toast";

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      // Once the app knows that it is offline, the banner says so for every query.
      if (!isUnreachable(error) || !isOnline()) return;
      showToast(error.message, { label: "Retry", run: retryFailedQueries });
      checkServer();
    },
  }),
  // Offline, a call fails at once and says so. By default it would wait in silence.
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" },
  },
});

onSessionEnd(() => queryClient.clear());

export function retryFailedQueries(): void {
  void queryClient.refetchQueries({ type: "active", predicate: (query) => query.state.status === "error" });
}

/** Fetches again whatever is on screen of these topics, and marks the rest of them stale. */
export async function refreshTopics(topics: readonly Topic[]): Promise<void> {
  const predicate = ({ queryKey }: Query) => topics.includes(queryKey[0] as Topic);
  // Invalidating doesn't restart a first load, whose answer may be older than the change. Those go round again.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
