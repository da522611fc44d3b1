import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { IconAction } from "@/components/ui/icon-action";
import { Row } from "@/components/ui/stack";

interface StepperProps {
  title: string;
  unit: "year" | "month" | "day";
  onStep: (by: 1 | -1) => void;
  isFirst?: boolean;
  isLast?: boolean;
}

/** The name of the year, month or day on show, between arrows to its neighbours. */
export const Stepper = ({ title, unit, onStep, isFirst, isLast }: StepperProps) => (
  <Row gap={0}>
    <IconAction icon="chevron-left" label={`Previous ${unit}`} disabled={isFirst} onPress={() => onStep(-1)} />
    <Text variant="titleMedium" aria-live="polite" style={styles.title}>
      {title}
    </Text>
    <IconAction icon="chevron-right" label={`Next ${unit}`} disabled={isLast} onPress={() => onStep(1)} />
  </Row>
);

const styles = StyleSheet.create({ title: { flex: 1, textAlign: "center" } });
