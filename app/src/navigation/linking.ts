import { type LinkingOptions, type NavigatorScreenParams, getStateFromPath } from "@react-navigation/native";

import { SCREEN_PATHS, TAB_PATHS, type TabName, WEB_APP_BASE, appLink } from "@peer-rental/core/links";

import type { StackParams } from "@/hooks/use-go";
import { SERVER_URL } from "@/lib/server-address";

export type TabParams = Record<TabName, NavigatorScreenParams<StackParams>>;

const BOOKINGS_HOME = { path: "", screens: { upcoming: "", active: "active", past: "past", requests: "requests" } };

/** The path inside the app that an address opens. A listing's page and a storefront open the screens that match them. */
export function appLinkOf(address: string): string | undefined {
  const path = address.replace(/^(https?:\/\/[^/]+|peerrental:)?\/*/i, "/").replace(/#.*/, "");
  const [, page, name] = /^\/([ls])\/([\w-]+)/.exec(path) ?? [];
  if (name)
    return page === "l" ? appLink("Explore", "Listing", { id: name }) : appLink("Explore", "Shop", { slug: name });
  return (path.startsWith(`${WEB_APP_BASE}/`) && path.slice(WEB_APP_BASE.length)) || undefined;
}

export const linking: LinkingOptions<TabParams> = {
  prefixes: ["peerrental://", SERVER_URL],
  getStateFromPath(path, config) {
    const link = appLinkOf(path);
    return link ? getStateFromPath(WEB_APP_BASE + link, config) : undefined;
  },
  config: {
    path: WEB_APP_BASE,
    screens: Object.fromEntries(
      Object.entries(TAB_PATHS).map(([tab, path]) => [
        tab,
        // With the tab's home beneath it, a screen opened by a link still has a way back.
        { path, initialRouteName: "Home", screens: { Home: tab === "Bookings" ? BOOKINGS_HOME : "", ...SCREEN_PATHS } },
      ]),
    ),
  },
};
