import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { Icon } from "react-native-paper";

import { TARGET, useColors } from "@/lib/theme";

import { IconAction } from "./icon-action";
import { Row } from "./stack";

export function SearchPill({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focus = { outlineColor: colors.inversePrimary, outlineWidth: isFocused ? 3 : 0 };
  return (
    <Row gap={0} style={[styles.pill, { backgroundColor: colors.elevation.level3 }, focus]}>
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value ? <IconAction icon="close" label="Clear search" onPress={() => onChange("")} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexShrink: 1, borderRadius: TARGET / 2, paddingLeft: 14, outlineStyle: "solid" },
  // The ring goes round the whole pill, in place of the browser's box round the text.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 10,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
