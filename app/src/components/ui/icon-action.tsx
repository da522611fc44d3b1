import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { TARGET, useColors } from "@/lib/theme";

import { CountBadge } from "./count-badge";

interface IconActionProps {
  icon: string;
  label: string;
  onPress: () => void;
  color?: string;
  count?: number;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, color, count, disabled }: IconActionProps) {
  const colors = useColors();
  return (
    <View>
      <TouchableRipple
        role="button"
        aria-label={count ? `${label}, ${count}` : label}
        borderless
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.target}
      >
        <Icon
          source={icon}
          size={24}
          color={disabled ? colors.onSurfaceDisabled : (color ?? colors.onSurfaceVariant)}
        />
      </TouchableRipple>
      {count ? (
        <CountBadge aria-hidden style={styles.count}>
          {count > 99 ? "99+" : count}
        </CountBadge>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: "center", justifyContent: "center" },
  count: { position: "absolute", top: 2, right: 2 },
});
