import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader say a text when it appears or changes. A browser's does that for the `alert` role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS !== "web") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
