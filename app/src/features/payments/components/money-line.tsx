import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { type Cents, formatCents } from "@peer-rental/core/money";

import { Column, Fill, Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import type { Tone } from "@/components/ui/tone";
import { Muted } from "@/components/ui/typography";

interface MoneyLineProps {
  label: string;
  amount: Cents;
  notes: (string | null | false)[];
  state?: { label: string; tone: Tone };
}

/** What it is at the left; how much, and where it stands, at the right. */
export const MoneyLine = ({ label, amount, notes, state }: MoneyLineProps) => (
  <Row style={styles.line}>
    <Fill>
      <Text variant="titleSmall">{label}</Text>
      <Muted>{notes.filter(Boolean).join("\n")}</Muted>
    </Fill>
    <Column gap={4} style={styles.figure}>
      <Text variant="titleSmall" style={styles.amount}>
        {formatCents(amount)}
      </Text>
      {state && (
        <Row>
          <Tag {...state} />
        </Row>
      )}
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  figure: { alignItems: "flex-end", maxWidth: "45%" },
  amount: { fontVariant: ["tabular-nums"] },
});
