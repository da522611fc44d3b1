import type { ComponentProps } from "react";

import { DefaultTheme, NavigationContainer, type ParamListBase } from "@react-navigation/native";

import { useMarketplace } from "@/features/accounts/api/marketplace";
import { useColors } from "@/lib/theme";

/** A navigation container in the app's colours, which also names the browser's tab. */
export function Container<Params extends ParamListBase>(props: ComponentProps<typeof NavigationContainer<Params>>) {
  const colors = useColors();
  const { name } = useMarketplace();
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
      {...props}
      theme={theme}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${name}` : name) }}
    />
  );
}
