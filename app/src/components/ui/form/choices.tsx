import { type FieldValues, useController } from "react-hook-form";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { TARGET, useColors } from "@/lib/theme";

import { Fill, Row } from "../stack";
import { Muted } from "../typography";
import type { Bound } from "./bound";
import { Labelled, type LabelledProps } from "./labelled";

interface OptionProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  disabled?: boolean;
}

export function ChoiceChip({ label, selected, onPress, role = "radio", disabled }: OptionProps) {
  const colors = useColors();
  const look = selected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
    : { borderColor: colors.outlineVariant };
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      borderless
      onPress={() => onPress()}
      style={[styles.chip, look]}
    >
      <Row gap={4}>
        {selected && <Icon source="check" size={16} color={colors.primary} />}
        <Text variant="labelLarge" style={[styles.label, disabled && { color: colors.onSurfaceDisabled }]}>
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
}

const MARKS = {
  radio: ["radiobox-blank", "radiobox-marked"],
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
} as const;

/** A full-width option, for choices that need a second line. */
export function ChoiceRow({
  label,
  note,
  selected,
  onPress,
  role = "radio",
  disabled,
}: OptionProps & { note?: string | null }) {
  const colors = useColors();
  return (
    <TouchableRipple role={role} aria-checked={selected} disabled={disabled} onPress={() => onPress()}>
      <Row gap={12} style={styles.row}>
        <Icon
          source={MARKS[role][selected ? 1 : 0]}
          size={24}
          color={disabled ? colors.onSurfaceDisabled : selected ? colors.primary : colors.muted}
        />
        <Fill gap={0}>
          <Text variant="bodyLarge">{label}</Text>
          {note ? <Muted>{note}</Muted> : null}
        </Fill>
      </Row>
    </TouchableRipple>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One of a few, in a row. Only a screen reader says the label. */
export const ChoiceChips = <Value,>({ label, choices, value, onChange, style }: ChoiceChipsProps<Value>) => (
  <Row wrap role="radiogroup" aria-label={label} style={style}>
    {choices.map((choice) => (
      <ChoiceChip
        key={`${choice.label}:${String(choice.value)}`}
        label={choice.label}
        selected={choice.value === value}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </Row>
);

type ChoiceGroupProps<Value> = LabelledProps & Omit<ChoiceChipsProps<Value>, "style">;

export const ChoiceGroup = <Value,>({ choices, value, onChange, ...labelled }: ChoiceGroupProps<Value>) => (
  <Labelled {...labelled}>
    <ChoiceChips label={labelled.label} {...{ choices, value, onChange }} />
  </Labelled>
);

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...group
}: Bound<Values, Output> & LabelledProps & { choices: readonly Choice<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup<unknown>
      {...group}
      value={field.value}
      onChange={field.onChange}
      problem={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 1,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
  row: { minHeight: TARGET + 4, paddingVertical: 4 },
});
