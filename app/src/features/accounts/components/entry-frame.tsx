import { type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/components/ui/icon-action";
import { Row } from "@/components/ui/stack";
import { useBackButton } from "@/hooks/use-back-button";
import { KeyboardAvoidingView } from "@/lib/keyboard";
import { TARGET, TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

/** The frame of the screens that come before the navigator. */
export function EntryFrame({ title, onBack, children }: { title: string; onBack?: () => void; children: ReactNode }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(onBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Row
        role="banner"
        style={[styles.header, { backgroundColor: colors.header, paddingTop: top, minHeight: top + 56 }]}
      >
        <View style={styles.side}>
          {onBack && <IconAction icon="arrow-left" label="Back" color={colors.onHeader} onPress={onBack} />}
        </View>
        <Text
          role="heading"
          variant="titleMedium"
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={[styles.title, { color: colors.onHeader }]}
        >
          {title}
        </Text>
        <View style={styles.side} />
      </Row>
      <View role="main" style={[styles.fill, { paddingBottom: bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: 6 },
  side: { width: TARGET },
  title: { flex: 1, fontSize: 17, textAlign: "center" },
});
