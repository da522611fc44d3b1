import { Platform, Share } from "react-native";

import { setStringAsync } from "expo-clipboard";

import { showToast } from "./toast";

/** Many desktop browsers have no share sheet. */
export const hasShareSheet = Platform.OS !== "web" || "share" in navigator;

/** Opens the system's share sheet, or copies the link where there is none. */
export function shareLink(url: string): void {
  if (!hasShareSheet) return void setStringAsync(url).then(() => showToast("Link copied."));
  // Android shares only a message. A browser rejects when its sheet is closed without a choice.
  Share.share(Platform.OS === "android" ? { message: url } : { url }).catch(() => undefined);
}
