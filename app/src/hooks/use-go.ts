import { CommonActions, useLinkTo, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import {
  type SCREEN_PATHS,
  type ScreenName,
  TAB_PATHS,
  type TabName,
  WEB_APP_BASE,
  appLink,
} from "@peer-rental/core/links";

type RequiredName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | RequiredName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Exclude<Name, `${string}?`>
    : never;

/** A screen needs the values that its path names. Any others travel in the query string, so they are text too. */
type ParamsOf<Path> = [RequiredName<Path>] extends [never]
  ? Partial<Record<string, string>> | undefined
  : Record<RequiredName<Path>, string> & Partial<Record<string, string>>;

export type StackParams = { Home: undefined } & { [Name in ScreenName]: ParamsOf<(typeof SCREEN_PATHS)[Name]> };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

/** Moves within the current tab's stack. */
export const useGo = () => useNavigation<NativeStackNavigationProp<StackParams>>();

/** Opens a path made by `appLink`, in the tab that it names. */
export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  const navigation = useNavigation();
  return (link) => {
    const tab = (Object.keys(TAB_PATHS) as TabName[]).find((name) => appLink(name) === link);
    // A link would stack a second, blank copy of the tab's first screen on the one that the user left.
    if (tab) navigation.dispatch(CommonActions.navigate(tab, { screen: "Home", pop: true }));
    else linkTo(WEB_APP_BASE + link);
  };
}
