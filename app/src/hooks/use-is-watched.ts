import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useIsFocused } from "@react-navigation/native";

function followAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription?.remove();
}

/** Whether this screen is on top, and the app in front. */
export function useIsWatched(): boolean {
  const isInFront = useSyncExternalStore(followAppState, () => AppState.currentState !== "background");
  return useIsFocused() && isInFront;
}
