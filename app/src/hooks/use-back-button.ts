import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { useStableCallback } from "./use-stable-callback";

/** Takes Android's back button. The latest to subscribe is asked first, so a redraw must not subscribe again. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const goBack = useStableCallback(() => onBack?.());
  const isWanted = Platform.OS === "android" && onBack !== undefined;

  useEffect(() => {
    if (!isWanted) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isWanted, goBack]);
}
