import { Platform } from "react-native";

import { type LinkingOptions, getStateFromPath } from "@react-navigation/native";

import { SCREEN_PATHS, type ScreenName, TAB_PATHS, WEB_APP_BASE, appLink } from "@peer-rental/core/links";

import type { StackParams } from "@/hooks/use-go";

/** The screens above Explore that need no account. */
export const VISITOR_SCREENS = ["Listing", "ListingReviews", "Shop"] satisfies ScreenName[];

/** A visitor's screens have the addresses that they have in the Explore tab, so signing in keeps the address. */
export const visitorLinking: LinkingOptions<StackParams> = {
  // On a phone, links come through `useEarlyLinks`, which also keeps those that need an account.
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    path: WEB_APP_BASE,
    initialRouteName: "Home",
    screens: {
      Home: TAB_PATHS.Explore,
      ...Object.fromEntries(VISITOR_SCREENS.map((name) => [name, `${TAB_PATHS.Explore}/${SCREEN_PATHS[name]}`])),
    },
  },
};

/** The screens that a link opens for a visitor, whichever tab it names. Undefined where it needs an account. */
export function visitorStateOf(link: string) {
  const state = getStateFromPath(WEB_APP_BASE + link.replace(/^\/[^/?]*/, appLink("Explore")), visitorLinking.config);
  return state?.routes.at(-1)?.name === "Home" ? undefined : state;
}
