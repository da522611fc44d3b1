import { QueryCache, QueryClient } from "@tanstack/react-query";

import type { Topic } from "@peer-rental/core/api";

import { isUnreachable } from "./api-client";
import { onSessionEnd } from "./session";
import { showToast } from "./toast";

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error) {
      if (isUnreachable(error)) showToast(error.message, { label: "Retry", run: retryFailedQueries });
    },
  }),
  // Offline, a call fails at once and says so. By default it would wait in silence.
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" },
  },
});

onSessionEnd(() => queryClient.clear());

function retryFailedQueries(): void {
  void queryClient.refetchQueries({ type: "active", predicate: (query) => query.state.status === "error" });
}

/** Fetches again whatever is on screen of these topics, and marks the rest of them stale. */
export const refreshTopics = (topics: readonly Topic[]): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => topics.includes(queryKey[0] as Topic) });
