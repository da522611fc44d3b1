import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, GAP, GUTTER, useColors } from "@/lib/theme";

import { IconAction } from "../icon-action";
import { ScrollerContext, useProblemScroller } from "../problems-in-view";
import { Fill, Row } from "../stack";
import { ModalLayer } from "./modal-layer";
import { Scrim } from "./scrim";

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Shown above the title, such as a tag. */
  eyebrow?: ReactNode;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
}

/** Open for as long as it is rendered. */
export function BottomSheet({ title, onClose, children, eyebrow, footer }: BottomSheetProps) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { scroller, scrollProps } = useProblemScroller<ScrollView>();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={styles.stage}>
        <Scrim onPress={onClose} />
        <View style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: bottom + GAP }]}>
          <Row style={styles.head}>
            <Fill gap={GAP}>
              {eyebrow}
              <Text variant="titleLarge" role="heading" aria-level={2}>
                {title}
              </Text>
            </Fill>
            <IconAction icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            {...scrollProps}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            <ScrollerContext value={scroller}>{children}</ScrollerContext>
          </ScrollView>
          {footer ? (
            <View style={styles.section}>
              <ScrollerContext value={null}>{footer}</ScrollerContext>
            </View>
          ) : null}
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: { width: "100%", maxWidth: COLUMN_WIDTH, maxHeight: "90%", borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  head: { paddingTop: 12, paddingLeft: GUTTER, paddingRight: GAP },
  section: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: GAP },
});
