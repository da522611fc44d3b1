import type { ReactNode } from "react";

import { retryFailedQueries } from "@/lib/query-client";

import { CardSkeletons } from "./card-skeletons";
import { LoadFailed } from "./states";

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; isFetchedAfterMount?: boolean };
  /** For a form, which reads its starting values only once: waits for the server before it uses a cached copy. */
  fresh?: boolean;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * Shows a query's data, or else that it is loading or has failed. Data that is on screen outlasts a failed refresh.
 * Trying again also mends whatever failed along with it, such as the tabs' counts.
 */
export function Loaded<Data>({ query, fresh, skeleton = <CardSkeletons />, children }: LoadedProps<Data>) {
  if (fresh && query.isFetching && !query.isFetchedAfterMount) return skeleton;
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) return <LoadFailed error={query.error} onRetry={retryFailedQueries} />;
  return skeleton;
}
