import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { Photo } from "@/components/ui/photo";
import { Fill, Row } from "@/components/ui/stack";

interface ItemLineProps {
  title: string;
  photo?: string | null;
  /** Lines of detail under the title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export const ItemLine = ({ title, photo, children, trailing }: ItemLineProps) => (
  <Row gap={12}>
    {photo ? <Photo thumbnail url={photo} style={styles.photo} /> : null}
    <Fill>
      <Text variant="titleMedium" numberOfLines={2}>
        {title}
      </Text>
      {children}
    </Fill>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({ photo: { width: 60, height: 60, borderRadius: 8 } });
