import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { useAnnouncement } from "@/hooks/use-announcement";
import { COLUMN_WIDTH, GAP, GUTTER, RADIUS, useColors } from "@/lib/theme";
import type { ToastAction } from "@/lib/toast";

import { PillButton } from "../pill-button";
import { Row } from "../stack";
import { TopLayer } from "./top-layer";

type PlainToastProps = ToastConfigParams<{ action?: ToastAction }>;

function PlainToast({ text1, props: { action }, isVisible, hide }: PlainToastProps) {
  const colors = useColors();
  useAnnouncement(isVisible ? [text1, action?.label].filter(Boolean).join(" ") : undefined);
  // A hidden toast is only moved off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <Row role="alert" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Text variant="bodyMedium" style={[styles.message, { color: colors.inverseOnSurface }]}>
        {text1}
      </Text>
      {action && (
        <PillButton
          kind="tonal"
          label={action.label}
          onPress={() => {
            hide();
            action.run();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_KINDS = { plain: (props: PlainToastProps) => <PlainToast {...props} /> };
const CLEAR_OF_BARS = 128;

export const ToastHost = () => (
  <TopLayer>
    <Toast config={TOAST_KINDS} position="bottom" bottomOffset={useSafeAreaInsets().bottom + CLEAR_OF_BARS} />
  </TopLayer>
);

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    minHeight: 52,
    borderRadius: RADIUS,
    paddingLeft: GUTTER,
    padding: GAP,
  },
  message: { flex: 1 },
});
