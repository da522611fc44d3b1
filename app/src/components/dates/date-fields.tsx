import { useState } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { type Span, wall } from "@peer-rental/core/time";

import type { Bound } from "@/components/ui/form/bound";
import { Labelled, type LabelledProps } from "@/components/ui/form/labelled";
import { Row } from "@/components/ui/stack";
import { useColors } from "@/lib/theme";

import { type DateLimits, DateRangeSheet, DateSheet, describeDays } from "./date-sheets";

interface SheetInputProps extends LabelledProps {
  text: string | null;
  placeholder: string;
  icon?: string;
  onPress: () => void;
}

/** Looks like a filled input, and opens a sheet in which its value is chosen. */
export function SheetInput({
  text,
  placeholder,
  icon = "calendar-month-outline",
  onPress,
  ...labelled
}: SheetInputProps) {
  const colors = useColors();
  const borderBottomColor = labelled.problem ? colors.error : colors.outline;
  return (
    <Labelled {...labelled}>
      <TouchableRipple
        role="button"
        aria-label={`${labelled.label}: ${text ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.box, { backgroundColor: colors.surfaceVariant, borderBottomColor }]}
      >
        <Row>
          <Text variant="bodyLarge" style={[styles.text, !text && { color: colors.onSurfaceVariant }]}>
            {text ?? placeholder}
          </Text>
          <Icon source={icon} size={22} color={colors.muted} />
        </Row>
      </TouchableRipple>
    </Labelled>
  );
}

interface DateInputProps extends LabelledProps, DateLimits {
  placeholder?: string;
  clearable?: boolean;
}

export function DateRangeInput({
  value,
  onChange,
  placeholder = "Choose dates",
  clearable,
  minDaysAhead,
  ...labelled
}: DateInputProps & { value: Span | null; onChange: (value: Span | null) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SheetInput
        {...labelled}
        text={value && describeDays(value)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          title={labelled.label}
          value={value}
          minDaysAhead={minDaysAhead}
          onChoose={onChange}
          onClear={clearable ? () => onChange(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Fills a form's `start` and `end`. */
export function DateRangeField<Values extends FieldValues, Output>({
  control,
  ...input
}: DateInputProps & { control: Control<Values, unknown, Output> }) {
  const start = useController({ control, name: "start" as Path<Values> });
  const end = useController({ control, name: "end" as Path<Values> });
  const value = start.field.value && end.field.value ? { start: start.field.value, end: end.field.value } : null;
  const problem = (start.fieldState.error ?? end.fieldState.error)?.message;
  return (
    <DateRangeInput
      {...input}
      value={value}
      problem={problem && (value ? problem : "Choose the dates.")}
      onChange={(span) => {
        start.field.onChange(span?.start);
        end.field.onChange(span?.end);
      }}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  placeholder = "Choose a date",
  clearable,
  minDaysAhead,
  ...labelled
}: Bound<Values, Output> & DateInputProps) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SheetInput
        {...labelled}
        text={field.value ? wall(field.value).format("ddd, MMM D, YYYY") : null}
        placeholder={placeholder}
        problem={fieldState.error && (field.value ? fieldState.error.message : "Choose a date.")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={labelled.label}
          value={field.value}
          minDaysAhead={minDaysAhead}
          onChoose={field.onChange}
          onClear={clearable ? () => field.onChange(null) : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
