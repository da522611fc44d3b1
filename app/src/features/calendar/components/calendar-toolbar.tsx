import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/lib/theme";

/** One line of buttons above a calendar. It scrolls sideways, so the calendar keeps its height. */
export const CalendarToolbar = ({ children }: { children: ReactNode }) => (
  <View>
    <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  line: { gap: GAP, alignItems: "center", paddingHorizontal: GUTTER, paddingVertical: GAP },
});
