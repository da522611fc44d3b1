import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER, useColors } from "@/lib/theme";

import { PillButton, type PillButtonProps } from "./pill-button";
import { Row } from "./stack";

interface ButtonPairProps {
  primary?: PillButtonProps;
  secondary?: PillButtonProps;
}

/** An outlined pill at the left and a filled one at the right. They stack when they don't fit. */
export const ButtonPair = ({ primary, secondary }: ButtonPairProps) => (
  <Row wrap>
    {secondary && <PillButton kind="outlined" {...secondary} style={styles.button} />}
    {primary && <PillButton {...primary} style={styles.button} />}
  </Row>
);

/** A screen's main actions, pinned to its foot. Children, such as a total or a problem, go above the buttons. */
export function ActionBar({ children, ...buttons }: ButtonPairProps & { children?: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { borderTopColor: colors.outlineVariant, backgroundColor: colors.background }]}>
      {children}
      <ButtonPair {...buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP, borderTopWidth: StyleSheet.hairlineWidth },
  button: { flexGrow: 1, minWidth: "45%" },
});
