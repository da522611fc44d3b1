import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { TARGET, useColors } from "@/lib/theme";

import { Fill, Row } from "../stack";
import { Muted, ProblemText } from "../typography";
import type { Bound } from "./bound";
import type { LabelledProps } from "./labelled";

interface ToggleRowProps extends LabelledProps {
  value: boolean;
  onChange: (value: boolean) => void;
  spokenLabel?: string;
  disabled?: boolean;
}

function Knob({ value, disabled }: Pick<ToggleRowProps, "value" | "disabled">) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        {
          alignItems: value ? "flex-end" : "flex-start",
          backgroundColor: value ? colors.primary : colors.outline,
          opacity: disabled ? 0.4 : 1,
        },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: colors.background }]} />
    </View>
  );
}

/** A switch by itself, where its place says what it is for. Only a screen reader says the label. */
export const BareToggle = ({
  label,
  value,
  onChange,
  disabled,
}: Pick<ToggleRowProps, "label" | "value" | "onChange" | "disabled">) => (
  <TouchableRipple
    role="switch"
    aria-label={label}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={styles.bare}
  >
    <Knob value={value} disabled={disabled} />
  </TouchableRipple>
);

/** The whole row is the switch. The knob is only drawn, since a real one would be a small control inside a control. */
export function ToggleRow({ label, hint, problem, value, onChange, spokenLabel, disabled }: ToggleRowProps) {
  return (
    <TouchableRipple
      role="switch"
      aria-label={spokenLabel ?? label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row style={styles.row}>
        <Fill gap={0}>
          <Text variant="bodyLarge">{label}</Text>
          {problem ? <ProblemText>{problem}</ProblemText> : hint ? <Muted variant="bodySmall">{hint}</Muted> : null}
        </Fill>
        <Knob value={value} disabled={disabled} />
      </Row>
    </TouchableRipple>
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelled
}: Bound<Values, Output> & LabelledProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ToggleRow
      {...labelled}
      value={Boolean(field.value)}
      onChange={field.onChange}
      problem={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, paddingVertical: 4 },
  bare: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: 4 },
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  knob: { width: 24, height: 24, borderRadius: 12 },
});
