import { useCallback, useLayoutEffect, useRef } from "react";

/** An event handler that sees the latest state but keeps its identity, so that memoised children don't redraw. */
export function useStableCallback<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
