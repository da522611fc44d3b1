import { Pressable, StyleSheet } from "react-native";

/** Dims what is behind an overlay. Each overlay also has a labelled way to close it. */
export const Scrim = ({ onPress }: { onPress: () => void }) => (
  <Pressable
    aria-hidden
    focusable={false}
    tabIndex={-1}
    onPress={onPress}
    style={[StyleSheet.absoluteFill, styles.scrim]}
  />
);

const styles = StyleSheet.create({ scrim: { backgroundColor: "rgba(20, 22, 30, 0.5)" } });
