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
  return (
    <Row gap={0} style={[styles.pill, { backgroundColor: colors.elevation.level3 }]}>
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        enterKeyHint="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value ? <IconAction icon="close" label="Clear search" onPress={() => onChange("")} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexShrink: 1, borderRadius: TARGET / 2, paddingLeft: 14 },
  input: { flex: 1, minWidth: 0, minHeight: TARGET, paddingHorizontal: 10, fontSize: 16, borderRadius: TARGET / 2 },
});
