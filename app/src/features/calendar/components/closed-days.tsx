import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { type LocalDate, wall } from "@peer-rental/core/time";

import { Muted } from "@/components/ui/typography";

import { entriesOn } from "../entries";
import type { FleetLine } from "../fleet-lines";
import type { FleetDay } from "./fleet-cells";
import { useGeometry } from "./fleet-geometry";

/** The mark of a day without pickups or returns. It has no room to grow, and the day's label says the same. */
export const StruckNumber = ({ day }: { day: number }) => (
  <Muted aria-hidden variant="labelMedium" allowFontScaling={false} style={styles.number}>
    {day}
  </Muted>
);

/** A fleet row's days without pickups or returns. A selection changes neither prop, so it draws none of them again. */
export const ClosedDays = memo(function ClosedDays({ line, days }: { line: FleetLine; days: FleetDay[] }) {
  const { dayColumns, isDense } = useGeometry();
  const { listing, unit, drawn } = line;
  // A dense row has no room for the number above a bar or a count of free units.
  const hasCounts = !unit && listing.units.length > 1;
  const hasRoom = (date: LocalDate) => !isDense || (!hasCounts && entriesOn(drawn, date).length === 0);
  return days
    .filter(({ weekday, date }) => !listing.rules.handoverDays.includes(weekday) && hasRoom(date))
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
