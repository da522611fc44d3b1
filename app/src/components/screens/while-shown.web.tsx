import { Activity, type ReactNode, useEffect, useState } from "react";

import { useIsFocused } from "@react-navigation/native";

/**
 * Pauses a list while another screen covers it. In a browser its rows then measure nothing, so it would draw them all and
 * load every page to fill the space.
 */
export function WhileShown({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [hasWoken, setHasWoken] = useState(isFocused);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the list wakes in an effect of its own, which runs first
  useEffect(() => setHasWoken(isFocused), [isFocused]);

  // A paused FlashList fails if it is given fewer items, so it keeps those it had until a render after it has woken.
  const isAwake = hasWoken && isFocused;
  const [shown, setShown] = useState(children);
  if (isAwake && shown !== children) setShown(children);
  return <Activity mode={isFocused ? "visible" : "hidden"}>{shown}</Activity>;
}
