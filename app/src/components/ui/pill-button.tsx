import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { GAP, GUTTER, TARGET, useColors } from "@/lib/theme";

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  kind?: "filled" | "outlined" | "tonal" | "text" | "danger";
  icon?: string;
  /** Shows progress, and ignores taps meanwhile. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it is a full-size target and its label wraps when the text is large. */
export function PillButton({
  label,
  onPress,
  kind = "filled",
  icon,
  busy,
  disabled,
  spokenLabel,
  style,
}: PillButtonProps) {
  const colors = useColors();
  const [backgroundColor, color, borderColor = "transparent"] = disabled
    ? [kind === "text" ? "transparent" : colors.surfaceDisabled, colors.onSurfaceDisabled]
    : (
        {
          filled: [colors.primary, colors.onPrimary],
          tonal: [colors.secondaryContainer, colors.onSecondaryContainer],
          outlined: ["transparent", colors.primary, colors.outline],
          danger: ["transparent", colors.error, colors.error],
          text: ["transparent", colors.primary],
        } as const
      )[kind];

  return (
    <TouchableRipple
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor, borderColor }, style]}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={color} />
        ) : icon ? (
          <Icon source={icon} size={18} color={color} />
        ) : null}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    borderRadius: TARGET / 2,
    borderWidth: 1,
    justifyContent: "center",
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
