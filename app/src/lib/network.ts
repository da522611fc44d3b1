import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";

import { systemRoutes } from "@peer-rental/core/system";

import { backoffMs } from "@/utils/backoff";

import { callApi, isUnreachable } from "./api-client";

const CHECK_TIMEOUT_MS = 8000;

let failures = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;
let runningCheck: AbortController | undefined;

/** Online means that the server answers. While it doesn't, it is tried again at growing intervals. */
export function setOnline(isOnline: boolean): void {
  clearTimeout(nextCheck);
  runningCheck?.abort();
  runningCheck = undefined;
  if (isOnline) failures = 0;
  else nextCheck = setTimeout(checkServer, backoffMs(failures++));
  onlineManager.setOnline(isOnline);
}

/** Finds out whether the app is online. Call it when something suggests that the answer has changed. */
export function checkServer(): void {
  if (runningCheck) return;
  const { signal } = (runningCheck = new AbortController());
  void callApi(systemRoutes.health, {}, { signal, timeoutMs: CHECK_TIMEOUT_MS })
    .then(
      () => true,
      (error: unknown) => !isUnreachable(error),
    )
    .then((answers) => signal.aborted || setOnline(answers));
}

// The device knows at once when it has no network, but having one proves nothing about the server.
onlineManager.setEventListener(() => {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => (isConnected === false ? setOnline(false) : checkServer())),
    AppState.addEventListener("change", (state) => {
      if (state === "active" && !isOnline()) checkServer();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
});

export const isOnline = (): boolean => onlineManager.isOnline();

export const onOnlineChange = (listener: (isOnline: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export const useIsOnline = (): boolean => useSyncExternalStore(onOnlineChange, isOnline);
