import { useSyncExternalStore } from "react";

import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";

onlineManager.setEventListener((setOnline) => {
  const subscription = addNetworkStateListener(({ isConnected }) => setOnline(isConnected !== false));
  return () => subscription.remove();
});

export const useIsOnline = (): boolean =>
  useSyncExternalStore(
    (notify) => onlineManager.subscribe(notify),
    () => onlineManager.isOnline(),
  );
