import { type ComponentType, useEffect } from "react";

import { type NavigationAction, getPathFromState, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { SCREEN_PATHS, type ScreenName, appLink } from "@peer-rental/core/links";

import { askToSignIn, stopAsking, useVisit } from "@/features/accounts/visit";
import type { StackParams } from "@/hooks/use-go";
import { useFirstLink } from "@/lib/session";

import { Container } from "./container";
import { useEarlyLinkCount } from "./early-links";
import { appLinkOf } from "./linking";
import { HOME_SCREENS, SCREENS } from "./screens";
import { STACK_PROPS } from "./stack-props";
import { VISITOR_SCREENS, visitorLinking, visitorStateOf } from "./visitor-linking";

const Stack = createNativeStackNavigator<StackParams>();

const REASONS: Partial<Record<ScreenName, string>> = {
  Saved: "Sign in to see the listings that you saved.",
  Person: "Sign in to see this person's profile.",
  RequestQuote: "Sign in to ask for a quote.",
  Report: "Sign in to send a report.",
  VerifyIdentity: "Sign in to have your ID checked.",
};

/** A move to a screen that visitors don't have becomes a request to sign in, which then leads there. */
function askFor({ payload }: NavigationAction): void {
  const { name, params } = (payload ?? {}) as { name?: ScreenName; params?: Record<string, string> };
  if (!name || !(name in SCREEN_PATHS)) return;
  askToSignIn({ reason: REASONS[name] ?? "Sign in to go on.", link: appLink("Explore", name, params) });
}

function VisitorStack() {
  const navigation = useNavigationContainerRef<StackParams>();
  const asked = useVisit((visit) => visit.asked);
  const firstLink = useFirstLink((state) => state.link);

  useEffect(() => {
    const state = asked && navigation.getRootState();
    if (state) useFirstLink.setState({ link: asked.link ?? appLinkOf(getPathFromState(state, visitorLinking.config)) });
  }, [asked, navigation]);

  return (
    <Container
      ref={navigation}
      linking={visitorLinking}
      initialState={(firstLink && visitorStateOf(firstLink)) || { routes: [{ name: "Home" }] }}
      onUnhandledAction={askFor}
      // The browser's Back button moves these screens even while the form covers them.
      onStateChange={stopAsking}
    >
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Home" component={HOME_SCREENS.Explore} />
        {VISITOR_SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
        ))}
      </Stack.Navigator>
    </Container>
  );
}

/** Explore, and what it leads to, for someone who has not signed in. */
export const VisitorApp = () => <VisitorStack key={useEarlyLinkCount()} />;
