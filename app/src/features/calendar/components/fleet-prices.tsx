import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { type Tariff, dayPriceOn } from "@peer-rental/core/pricing";

import { DayPrice } from "@/components/dates/day-price";
import { useColors } from "@/lib/theme";

import type { FleetDay } from "./fleet-cells";
import { useGeometry } from "./fleet-geometry";

/** A fleet row's days that have a price of their own. A selection changes neither prop, so it draws none again. */
export const FleetPrices = memo(function FleetPrices({ days, tariff }: { days: FleetDay[]; tariff: Tariff }) {
  const { dayColumns } = useGeometry();
  const colors = useColors();
  return days.map(({ date, column }) => {
    const price = dayPriceOn(tariff, date);
    return price === tariff.rateDay ? null : (
      <View key={date} style={[dayColumns(column), styles.day]}>
        <DayPrice price={price} color={colors.muted} />
      </View>
    );
  });
});

const styles = StyleSheet.create({ day: { pointerEvents: "none", justifyContent: "flex-end", paddingBottom: 4 } });
