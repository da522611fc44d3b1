import type { ReactNode } from "react";

import type { NativeStackHeaderProps } from "@react-navigation/native-stack";

import { Header } from "./header";
import { OnceFocused } from "./once-focused";
import { ScreenBoundary } from "./screen-boundary";

/** What every stack puts around its screens. */
export const STACK_PROPS = {
  screenOptions: { header: (props: NativeStackHeaderProps) => <Header {...props} /> },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <OnceFocused>
      <ScreenBoundary>{children}</ScreenBoundary>
    </OnceFocused>
  ),
};
