import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { wall } from "@peer-rental/core/time";

import { Muted } from "@/components/ui/typography";

import type { FleetDay } from "./fleet-cells";
import { useGeometry } from "./fleet-geometry";

/** The mark of a day without pickups or returns. It has no room to grow, and the day's label says the same. */
export const StruckNumber = ({ day }: { day: number }) => (
  <Muted aria-hidden variant="labelMedium" allowFontScaling={false} style={styles.number}>
    {day}
  </Muted>
);

interface ClosedDaysProps {
  days: FleetDay[];
  handoverDays: number[];
}

/** A fleet row's days without pickups or returns. A selection changes neither prop, so it draws none of them again. */
export const ClosedDays = memo(function ClosedDays({ days, handoverDays }: ClosedDaysProps) {
  const { dayColumns } = useGeometry();
  return days
    .filter(({ weekday }) => !handoverDays.includes(weekday))
    .map(({ date, column }) => (
      <View key={date} style={[dayColumns(column), styles.day]}>
        <StruckNumber day={wall(date).date()} />
      </View>
    ));
});

const styles = StyleSheet.create({
  day: { pointerEvents: "none" },
  number: { textAlign: "center", lineHeight: 15, letterSpacing: 0, textDecorationLine: "line-through" },
});
