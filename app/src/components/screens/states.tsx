import { useContext } from "react";
import { StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { NavigationContext } from "@react-navigation/native";

import { ApiError } from "@peer-rental/core/api";

import { PillButton, type PillButtonProps } from "@/components/ui/pill-button";
import { Column } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useAnnouncement } from "@/hooks/use-announcement";
import { isUnreachable, messageOf } from "@/lib/api-client";
import { useColors } from "@/lib/theme";

export interface NothingHereProps {
  icon: string;
  title: string;
  message?: string;
  action?: PillButtonProps;
  otherAction?: PillButtonProps;
}

export const NothingHere = ({ icon, title, message, action, otherAction }: NothingHereProps) => (
  <Column gap={12} style={styles.state}>
    <Icon source={icon} size={56} color={useColors().outline} />
    <Text variant="titleMedium" style={styles.centred}>
      {title}
    </Text>
    {message ? <Muted style={styles.centred}>{message}</Muted> : null}
    {action && <PillButton {...action} />}
    {otherAction && <PillButton kind="text" {...otherAction} />}
  </Column>
);

/** Where trying again would change nothing. The screens before sign-in have no navigator, and so no way back. */
function DeadEnd(state: NothingHereProps) {
  const navigation = useContext(NavigationContext);
  const goBack = navigation?.canGoBack() ? { label: "Go back", onPress: () => navigation.goBack() } : undefined;
  return <NothingHere {...state} action={goBack} />;
}

export const NotYours = ({ message }: { message: string }) => (
  <DeadEnd icon="lock-outline" title="This isn't open to you" message={message} />
);

export function LoadFailed({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  useAnnouncement(messageOf(error));
  const status = error instanceof ApiError && error.status;
  if (status === 403) return <NotYours message={messageOf(error)} />;
  const isBrokenLink = error instanceof ApiError && error.errors[0]?.path === "id";
  if (status === 404 || isBrokenLink)
    return <DeadEnd icon="map-marker-question-outline" title="This isn't here" message={messageOf(error)} />;
  return (
    <NothingHere
      icon={isUnreachable(error) ? "cloud-off-outline" : "alert-circle-outline"}
      title="This didn't load"
      message={messageOf(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", paddingHorizontal: 32, paddingVertical: 48 },
  centred: { textAlign: "center" },
});
