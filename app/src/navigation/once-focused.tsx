import { type ReactNode, useState } from "react";

import { useIsFocused } from "@react-navigation/native";

/** A link opens a tab's home beneath its screen. This leaves that home undrawn, and its data unfetched, until it is shown. */
export function OnceFocused({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused ? children : null;
}
