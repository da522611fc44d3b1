import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { BookingEvent } from "@peer-rental/core/bookings";

import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import { useColors } from "@/lib/theme";
import { describeInstant } from "@/utils/instants";

export function BookingTimeline({ events }: { events: BookingEvent[] }) {
  const colors = useColors();
  return (
    <TintedCard title="Timeline">
      <View role="list">
        {events.map((event) => {
          const isLatest = event === events.at(-1);
          return (
            <Row key={event.id} role="listitem" gap={12} style={styles.event}>
              <View style={styles.rail}>
                <View
                  style={[
                    styles.dot,
                    { borderColor: colors.primary, backgroundColor: isLatest ? colors.primary : colors.card },
                  ]}
                />
                {!isLatest && <View style={[styles.stem, { backgroundColor: colors.outlineVariant }]} />}
              </View>
              <Fill style={!isLatest && styles.spaced}>
                <Text variant={isLatest ? "titleSmall" : "bodyMedium"}>{event.text}</Text>
                <Muted variant="bodySmall">{describeInstant(event.at)}</Muted>
                {event.note ? <Muted>“{event.note}”</Muted> : null}
                <PhotoStrip urls={event.photos} width={64} />
              </Fill>
            </Row>
          );
        })}
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: "stretch" },
  rail: { alignItems: "center", paddingTop: 4 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  stem: { flex: 1, width: 2, marginTop: 4 },
  spaced: { paddingBottom: 12 },
});
