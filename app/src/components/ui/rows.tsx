import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { GAP, TARGET, useColors } from "@/lib/theme";

import { Fill, Row } from "./stack";
import { Muted } from "./typography";

/** A label at the left and a figure at the right, as on a receipt. */
export function FigureRow({
  label,
  value,
  note,
  strong,
}: {
  label: string;
  value: string;
  note?: string | null;
  strong?: boolean;
}) {
  const variant = strong ? "titleMedium" : "bodyMedium";
  return (
    <Row style={styles.figure}>
      <Fill gap={0}>
        <Text variant={variant}>{label}</Text>
        {note ? <Muted variant="bodySmall">{note}</Muted> : null}
      </Fill>
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** One fact, led by an icon. */
export const FactRow = ({ icon, children }: { icon: string; children: ReactNode }) => (
  <Row>
    <Icon source={icon} size={18} color={useColors().muted} />
    <Text variant="bodyMedium" style={styles.fact}>
      {children}
    </Text>
  </Row>
);

interface LinkRowProps {
  icon: string;
  label: string;
  note?: string | null;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row of a menu. */
export function LinkRow({ icon, label, note, trailing, onPress }: LinkRowProps) {
  const colors = useColors();
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      <Row gap={12} style={styles.link}>
        <Icon source={icon} size={24} color={colors.primary} />
        <Fill gap={0}>
          <Text variant="bodyLarge">{label}</Text>
          {note ? <Muted>{note}</Muted> : null}
        </Fill>
        {trailing ?? <Icon source="chevron-right" size={22} color={colors.muted} />}
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "flex-start" },
  value: { fontVariant: ["tabular-nums"], textAlign: "right", maxWidth: "50%" },
  fact: { flex: 1 },
  link: { minHeight: TARGET + 4, paddingVertical: GAP },
});
