import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useNavigation } from "@react-navigation/native";

import { Row } from "@/components/ui/stack";
import { KeyboardAvoidingView } from "@/lib/keyboard";
import { GAP, GUTTER, useColors } from "@/lib/theme";

import { OfflineBanner } from "./offline-banner";

/** The root of every screen: it names the header, and keeps its foot above the keyboard. */
export function Screen({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <View role="main" style={[styles.screen, { backgroundColor: useColors().background }]}>
      <OfflineBanner />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Puts its children, usually icons in the `onHeader` colour, at the right of the header. */
export function HeaderActions({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}

/** Carries the header's colour on below it, for a search pill and its icons. */
export const HeaderShelf = ({ children }: { children: ReactNode }) => (
  <Row gap={4} style={[styles.shelf, { backgroundColor: useColors().header }]}>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  shelf: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
});
