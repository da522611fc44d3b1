import { DefaultTheme, NavigationContainer, getStateFromPath } from "@react-navigation/native";

import { WEB_APP_BASE } from "@peer-rental/core/links";

import { useMarketplace } from "@/features/accounts/api/marketplace";
import { LiveUpdates } from "@/features/messages/components/live-updates";
import { useFirstLink } from "@/lib/session";
import { useColors } from "@/lib/theme";

import { linking } from "./linking";
import { Tabs } from "./tabs";

/** Mounted only once someone is signed in, so a link that was opened before that still leads to its screen. */
export function SignedInApp() {
  const colors = useColors();
  const { name } = useMarketplace();
  const firstLink = useFirstLink((state) => state.link);
  const theme = {
    ...DefaultTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
  return (
    <NavigationContainer
      linking={linking}
      initialState={firstLink ? getStateFromPath(WEB_APP_BASE + firstLink, linking.config) : undefined}
      onReady={() => useFirstLink.setState({ link: undefined })}
      theme={theme}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${name}` : name) }}
    >
      <LiveUpdates />
      <Tabs />
    </NavigationContainer>
  );
}
