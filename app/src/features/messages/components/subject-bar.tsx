import { StyleSheet } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import type { Conversation } from "@peer-rental/core/messages";

import { Photo } from "@/components/ui/photo";
import { Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { GAP, GUTTER, useColors } from "@/lib/theme";

/** What a conversation is about, and the way there. */
export function SubjectBar({ conversation: { listingId, bookingId, title, photo } }: { conversation: Conversation }) {
  const colors = useColors();
  const go = useGo();
  return (
    <TouchableRipple
      role="button"
      onPress={() =>
        bookingId ? go.navigate("Booking", { id: bookingId }) : go.navigate("Listing", { id: listingId })
      }
      style={{ backgroundColor: colors.card }}
    >
      <Row gap={12} style={styles.bar}>
        {photo ? <Photo thumbnail url={photo} style={styles.photo} /> : null}
        <Fill gap={0}>
          <Text variant="titleSmall" numberOfLines={1}>
            {title}
          </Text>
          <Muted variant="bodySmall">{bookingId ? "View booking" : "View listing"}</Muted>
        </Fill>
        <Icon source="chevron-right" size={22} color={colors.muted} />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  photo: { width: 40, height: 40, borderRadius: GAP },
});
