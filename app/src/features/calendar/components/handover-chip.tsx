import { StyleSheet } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import type { Handover } from "@peer-rental/core/calendar";
import { type LocalDate, dateOf, describeTime, describeWhen } from "@peer-rental/core/time";

import { Fill, Row } from "@/components/ui/stack";
import { useTone } from "@/components/ui/tone";
import { useGo } from "@/hooks/use-go";
import { GAP, RADIUS } from "@/lib/theme";

const TONES = { waiting: "info", overdue: "danger", done: "neutral" } as const;

const URGENCY = ["overdue", "waiting", "done"];

export const mostUrgentFirst = (handovers: Handover[]): Handover[] =>
  [...handovers].sort((a, b) => URGENCY.indexOf(a.state) - URGENCY.indexOf(b.state));

function headline({ kind, state, at }: Handover, today: LocalDate): string {
  const when = dateOf(at) === today ? describeTime(at) : describeWhen(at);
  if (state === "done") return kind === "pickup" ? "Picked up" : "Returned";
  if (state === "overdue") return `${kind === "pickup" ? "Pickup" : "Return"} overdue, ${when}`;
  return `${kind === "pickup" ? "Pickup" : "Return"} at ${when}`;
}

/** One of today's pickups or returns. It opens its booking. */
export function HandoverChip({ handover, today }: { handover: Handover; today: LocalDate }) {
  const go = useGo();
  const { kind, state, title, renterName, bookingId } = handover;
  const { background, text: color } = useTone(TONES[state]);
  const icon = {
    done: "check",
    overdue: "alert",
    waiting: kind === "pickup" ? "arrow-top-right" : "arrow-bottom-left",
  }[state];
  return (
    <TouchableRipple
      role="button"

      borderless
      onPress={() => go.navigate("Booking", { id: bookingId })}
      style={[styles.chip, { backgroundColor: background }]}
    >
      <Row>
        <Icon source={icon} size={20} color={color} />
        <Fill gap={0} style={styles.words}>
          <Text variant="labelLarge" numberOfLines={1} style={{ color }}>
            {headline(handover, today)}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
            {renterName} · {title}
          </Text>
        </Fill>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 260, borderRadius: RADIUS, paddingHorizontal: 12, paddingVertical: GAP },
  words: { flexBasis: "auto" },
});
