import { Platform } from "react-native";

import { WEB_APP_BASE } from "@peer-rental/core/links";

/** Has the browser keep the web app's files, so that it opens with no network. A phone's app is on the device already. */
export function keepAppOnDevice(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (Platform.OS !== "web" || __DEV__ || !("serviceWorker" in navigator)) return;
  // If this fails, as it does offline, the next start tries again.
  navigator.serviceWorker.register(`${WEB_APP_BASE}/service-worker.js`).catch(() => undefined);
}
