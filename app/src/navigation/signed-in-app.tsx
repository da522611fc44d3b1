import { getStateFromPath } from "@react-navigation/native";

import { WEB_APP_BASE } from "@peer-rental/core/links";

import { LiveUpdates } from "@/features/messages/components/live-updates";
import { useFirstLink } from "@/lib/session";

import { Container } from "./container";
import { signedInNavigation } from "./early-links";
import { linking } from "./linking";
import { Tabs } from "./tabs";

/** Mounted only once someone is signed in, so a link that was opened before that still leads to its screen. */
export function SignedInApp() {
  const firstLink = useFirstLink((state) => state.link);
  return (
    <Container
      ref={signedInNavigation}
      linking={linking}
      initialState={firstLink ? getStateFromPath(WEB_APP_BASE + firstLink, linking.config) : undefined}
      onReady={() => useFirstLink.setState({ link: undefined })}
    >
      <LiveUpdates />
      <Tabs />
    </Container>
  );
}
