import { memo, useDeferredValue } from "react";
import { Pressable } from "react-native";

import { formatPrice } from "@peer-rental/core/money";
import { dayPriceOn } from "@peer-rental/core/pricing";
import type { LocalDate } from "@peer-rental/core/time";

import { arrowCell } from "@/components/dates/arrow-keys";

import { describeState, describeUnits, entriesOn, withoutHandovers } from "../entries";
import type { FleetLine } from "../fleet-lines";
import type { FleetCell } from "../fleet-selection";
import { useGeometry } from "./fleet-geometry";

export interface FleetDay {
  date: LocalDate;
  column: number;
  weekday: number;
  /** As a screen reader says it. */
  name: string;
}

interface CellProps extends FleetCell {
  label: string;
  column: number;
  position: number;
  onPress: (cell: FleetCell) => void;
}

const Cell = memo(function Cell({ label, column, position, date, lineKey, onPress }: CellProps) {
  const { dayColumns, clearOfPinned } = useGeometry();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress({ date, lineKey })}
      style={[dayColumns(column), clearOfPinned]}
      {...arrowCell(position, false)}
    />
  );
});

interface FleetCellsProps {
  line: FleetLine;
  title: string;
  days: FleetDay[];
  /** The row's first cell, counted through the whole table. */
  firstPosition: number;
  firstSelected: number;
  lastSelected: number;
  onPress: (cell: FleetCell) => void;
}

const Cells = memo(function Cells(props: FleetCellsProps) {
  const { line, title, days, firstPosition, firstSelected, lastSelected, onPress } = props;
  const { key: lineKey, entries, unit, listing } = line;
  const {
    units,
    tariff,
    rules: { handoverDays },
  } = listing;
  return days.map(({ date, column, weekday, name }) => {
    const selected = firstSelected <= column && column <= lastSelected ? ", selected" : "";
    const state =
      !unit && units.length > 1 ? describeUnits(entries, units, date) : describeState(entriesOn(entries, date));
    const price = dayPriceOn(tariff, date);
    const priced = price === tariff.rateDay ? "" : `, ${formatPrice(price)}`;
    const label = `${title}, ${name}, ${handoverDays.includes(weekday) ? state : withoutHandovers(state)}${priced}${selected}`;
    return <Cell key={date} {...{ label, date, column, lineKey, onPress }} position={firstPosition + column} />;
  });
});

/** A row's tap targets. They are many and show nothing, so they wait until a scroll or a selection has been drawn. */
export function FleetCells(props: FleetCellsProps) {
  const deferred = useDeferredValue<FleetCellsProps | null>(props, null);
  return deferred && <Cells {...deferred} />;
}
