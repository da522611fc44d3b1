import { type Ref, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { Text } from "react-native-paper";

import { useColors } from "@/lib/theme";

import { Row } from "../stack";
import type { Bound } from "./bound";
import { Labelled, type LabelledProps } from "./labelled";

export type FilledInputProps = LabelledProps & TextInputProps & { prefix?: string; ref?: Ref<TextInput> };

export function FilledInput({ label, hint, problem, prefix, style, ...input }: FilledInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const lineColor = problem ? colors.error : isFocused ? colors.primary : colors.outline;
  return (
    <Labelled label={label} hint={hint} problem={problem}>
      <Row
        gap={0}
        style={[
          styles.box,
          { backgroundColor: colors.surfaceVariant, borderBottomColor: lineColor, outlineColor: lineColor },
          isFocused && styles.focused,
        ]}
      >
        {prefix ? (
          <Text variant="bodyLarge" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.onSurface }, style]}
        />
      </Row>
    </Labelled>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<Values, Output> & FilledInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FilledInput
      {...input}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderTopLeftRadius: 4, borderTopRightRadius: 4, borderBottomWidth: 1 },
  // Focus is drawn around the whole box, prefix included, in place of the browser's black ring around the text.
  focused: { outlineStyle: "solid", outlineWidth: 2, outlineOffset: -2 },
  prefix: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 12,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: "top" },
});
