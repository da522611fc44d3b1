import { useState } from "react";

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
  // It is read once. If it went away while a phone was still looking up its launch link, the container would start over.
  const [initialState] = useState(() => {
    const { link } = useFirstLink.getState();
    return link ? getStateFromPath(WEB_APP_BASE + link, linking.config) : undefined;
  });
  return (
    <Container
      ref={signedInNavigation}
      linking={linking}
      initialState={initialState}
      onReady={() => useFirstLink.setState({ link: undefined })}
    >
      <LiveUpdates />
      <Tabs />
    </Container>
  );
}
