import type { LinkingOptions, NavigatorScreenParams } from "@react-navigation/native";

import { SCREEN_PATHS, TAB_PATHS, type TabName, WEB_APP_BASE } from "@peer-rental/core/links";

import type { StackParams } from "@/hooks/use-go";
import { SERVER_URL } from "@/lib/server-address";

export type TabParams = Record<TabName, NavigatorScreenParams<StackParams>>;

const BOOKINGS_HOME = { path: "", screens: { upcoming: "", active: "active", past: "past", requests: "requests" } };

export const linking: LinkingOptions<TabParams> = {
  prefixes: ["peerrental://", SERVER_URL],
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
