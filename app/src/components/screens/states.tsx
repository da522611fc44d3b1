import { StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { PillButton, type PillButtonProps } from "@/components/ui/pill-button";
import { Column } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { isUnreachable, messageOf } from "@/lib/api-client";
import { useColors } from "@/lib/theme";

export interface NothingHereProps {
  icon: string;
  title: string;
  message?: string;
  action?: PillButtonProps;
}

export const NothingHere = ({ icon, title, message, action }: NothingHereProps) => (
  <Column gap={12} style={styles.state}>
    <Icon source={icon} size={56} color={useColors().outline} />
    <Text variant="titleMedium" style={styles.centred}>
      {title}
    </Text>
    {message ? <Muted style={styles.centred}>{message}</Muted> : null}
    {action && <PillButton {...action} />}
  </Column>
);

export const LoadFailed = ({ error, onRetry }: { error: unknown; onRetry: () => void }) => (
  <NothingHere
    icon={isUnreachable(error) ? "cloud-off-outline" : "alert-circle-outline"}
    title="This didn't load"
    message={messageOf(error)}
    action={{ label: "Try again", onPress: onRetry }}
  />
);

const styles = StyleSheet.create({
  state: { alignItems: "center", paddingHorizontal: 32, paddingVertical: 48 },
  centred: { textAlign: "center" },
});
