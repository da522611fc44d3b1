import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Keeps the whole app clear of the notch and the system's buttons when a phone is on its side. */
export function SideInsets({ backgroundColor, children }: { backgroundColor: string; children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // The navigators would otherwise leave the same room a second time.
  const remaining = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
  return (
    <View style={{ flex: 1, paddingLeft: left, paddingRight: right, backgroundColor }}>
      <SafeAreaInsetsContext.Provider value={remaining}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}
