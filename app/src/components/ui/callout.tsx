import { StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { useAnnouncement } from "@/hooks/use-announcement";
import { RADIUS } from "@/lib/theme";

import { PillButton, type PillButtonProps } from "./pill-button";
import { Column, Fill, Row } from "./stack";
import { type Tone, useTone } from "./tone";

const ICONS: Record<Tone, string> = {
  info: "information-outline",
  neutral: "information-outline",
  warning: "alert-outline",
  success: "check-circle-outline",
  danger: "alert-circle-outline",
};

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: string;
  action?: PillButtonProps;
}

/** Something that the reader should know here, with what they can do about it. */
export function Callout({ message, title, tone = "info", icon = ICONS[tone], action }: CalloutProps) {
  const { background, text } = useTone(tone);
  useAnnouncement(tone === "danger" ? [title, message].filter(Boolean).join(". ") : undefined);
  return (
    <Column role={tone === "danger" ? "alert" : undefined} style={[styles.callout, { backgroundColor: background }]}>
      <Row gap={12}>
        <Icon source={icon} size={22} color={text} />
        <Fill>
          {title ? (
            <Text variant="titleSmall" style={{ color: text }}>
              {title}
            </Text>
          ) : null}
          <Text variant="bodyMedium" style={{ color: text }}>
            {message}
          </Text>
        </Fill>
      </Row>
      {action && <PillButton {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ callout: { borderRadius: RADIUS, padding: 12 } });
