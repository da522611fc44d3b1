import { useLinkTo, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

import { type SCREEN_PATHS, type ScreenName, WEB_APP_BASE } from "@peer-rental/core/links";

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
  return (link) => linkTo(WEB_APP_BASE + link);
}
