import type { ReactNode } from "react";

import { CardSkeletons } from "./card-skeletons";
import { LoadFailed } from "./states";

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else that it is loading or has failed. Data that is on screen outlasts a failed refresh. */
export function Loaded<Data>({ query, skeleton = <CardSkeletons />, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) return <LoadFailed error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
