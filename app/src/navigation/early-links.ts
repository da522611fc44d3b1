import { useEffect } from "react";
import { Linking } from "react-native";

import { createNavigationContainerRef } from "@react-navigation/native";
import { create } from "zustand";

import { useVisit } from "@/features/accounts/visit";
import { useFirstLink } from "@/lib/session";

import { type TabParams, appLinkOf } from "./linking";
import { visitorStateOf } from "./visitor-linking";

export const signedInNavigation = createNavigationContainerRef<TabParams>();

/** How many early links have come. The visitor's screens start again with each. */
export const useEarlyLinkCount = create(() => 0);

function keep(address: string | null): void {
  const link = address && appLinkOf(address);
  if (!link || link === "/" || signedInNavigation.isReady()) return;
  useFirstLink.setState({ link });
  useVisit.setState({ isLooking: visitorStateOf(link) !== undefined }, true);
  useEarlyLinkCount.setState((count) => count + 1, true);
}

/** Takes the links that come before anyone is signed in. One that is open to visitors shows at once, and any other waits. */
export function useEarlyLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(keep);
    const subscription = Linking.addEventListener("url", ({ url }) => keep(url));
    return () => subscription.remove();
  }, []);
}
