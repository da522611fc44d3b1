import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { LiveUpdates } from "@/features/messages/components/live-updates";
import { useColors } from "@/lib/theme";

import { linking } from "./linking";
import { Tabs } from "./tabs";

const APP_NAME = "Peer Peer Equipment Rental";

/** Mounted only once someone is signed in, so a link that was opened before that still leads to its screen. */
export function SignedInApp() {
  const colors = useColors();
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
      theme={theme}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME) }}
    >
      <LiveUpdates />
      <Tabs />
    </NavigationContainer>
  );
}
