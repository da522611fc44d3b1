import { memo, useDeferredValue } from "react";
import { Pressable } from "react-native";

import { formatPrice } from "@peer-rental/core/money";
import { type Tariff, dayPriceOn } from "@peer-rental/core/pricing";
import type { LocalDate } from "@peer-rental/core/time";

import { arrowCell } from "@/components/dates/arrow-keys";

import { type Entry, describeState, entriesOn, withoutHandovers } from "../entries";
import type { FleetCell } from "../fleet-selection";
import { CLEAR_OF_HEADING, CLEAR_OF_TITLES, dayColumns } from "./fleet-geometry";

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

const Cell = memo(function Cell({ label, column, position, date, listingId, onPress }: CellProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress({ date, listingId })}
      style={[dayColumns(column), CLEAR_OF_TITLES, CLEAR_OF_HEADING]}
      {...arrowCell(position, false)}
    />
  );
});

interface FleetCellsProps {
  listingId: string;
  title: string;
  entries: Entry[];
  days: FleetDay[];
  handoverDays: number[];
  tariff: Tariff;
  /** The row's first cell, counted through the whole table. */
  firstPosition: number;
  firstSelected: number;
  lastSelected: number;
  onPress: (cell: FleetCell) => void;
}

const Cells = memo(function Cells(props: FleetCellsProps) {
  const { listingId, title, entries, days, handoverDays, firstPosition, firstSelected, lastSelected, onPress } = props;
  return days.map(({ date, column, weekday, name }) => {
    const selected = firstSelected <= column && column <= lastSelected ? ", selected" : "";
    const state = describeState(entriesOn(entries, date));
    const price = dayPriceOn(props.tariff, date);
    const priced = price === props.tariff.rateDay ? "" : `, ${formatPrice(price)}`;
    const label = `${title}, ${name}, ${handoverDays.includes(weekday) ? state : withoutHandovers(state)}${priced}${selected}`;
    return <Cell key={date} {...{ label, date, column, listingId, onPress }} position={firstPosition + column} />;
  });
});

/** A row's tap targets. They are many and show nothing, so they wait until a scroll or a selection has been drawn. */
export function FleetCells(props: FleetCellsProps) {
  const deferred = useDeferredValue<FleetCellsProps | null>(props, null);
  return deferred && <Cells {...deferred} />;
}
