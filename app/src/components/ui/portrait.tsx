import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar, Text } from "react-native-paper";

import { useColors } from "@/lib/theme";

import { Photo } from "./photo";
import { Fill, Row } from "./stack";

interface Named {
  displayName: string;
  avatarUrl: string | null;
}

export function Portrait({ person, size = 32 }: { person: Named; size?: number }) {
  const colors = useColors();
  if (person.avatarUrl)
    return <Photo thumbnail url={person.avatarUrl} style={{ width: size, height: size, borderRadius: size / 2 }} />;
  const [initial = "?"] = person.displayName;
  return (
    <Avatar.Text
      aria-hidden
      size={size}
      label={initial.toUpperCase()}
      maxFontSizeMultiplier={1}
      color={colors.onPrimaryContainer}
      style={{ backgroundColor: colors.primaryContainer }}
    />
  );
}

/** A portrait and a name. Children, such as a rating, go at the right, or below if the name would be squeezed out. */
export const PersonLine = ({ person, children }: { person: Named; children?: ReactNode }) => (
  <Row wrap>
    <Portrait person={person} size={28} />
    <Fill style={styles.name}>
      <Text variant="bodyMedium" numberOfLines={1}>
        {person.displayName}
      </Text>
    </Fill>
    {children}
  </Row>
);

const styles = StyleSheet.create({ name: { minWidth: 72 } });
