import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useTone } from "@/components/ui/tone";
import { useIsOnline } from "@/lib/network";
import { GAP } from "@/lib/theme";

export function OfflineBanner() {
  const { background, text } = useTone("warning");
  if (useIsOnline()) return null;
  return (
    <Text role="alert" variant="labelLarge" style={[styles.banner, { backgroundColor: background, color: text }]}>
      You’re offline. Showing what was saved.
    </Text>
  );
}

const styles = StyleSheet.create({ banner: { padding: GAP, textAlign: "center" } });
