import { Activity, type ReactNode } from "react";

import { useIsFocused } from "@react-navigation/native";

/**
 * Pauses a list while another screen covers it. In a browser its rows then measure nothing, so it would draw them all and
 * load every page to fill the space.
 */
export const WhileShown = ({ children }: { children: ReactNode }) => (
  <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>
);
