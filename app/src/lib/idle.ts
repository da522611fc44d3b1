import { queryClient } from "./query-client";

/** Long enough for the first screen's photos to arrive on a slow connection. */
const QUIET_MS = 2000;

/** Resolves once no query has been fetched for a while, so that work for later takes nothing from the screen in view. */
export function whenIdle(): Promise<void> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== "updated") return;
      clearTimeout(timer);
      if (queryClient.isFetching() > 0) return;
      timer = setTimeout(() => {
        unsubscribe();
        resolve();
      }, QUIET_MS);
    });
  });
}
