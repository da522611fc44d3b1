import { type Ref, useMemo, useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { type FleetRow as Row, datesFromTo, weekdayOf } from "@peer-rental/core/calendar";
import { type LocalDate, daysBetween } from "@peer-rental/core/time";

import { ArrowKeys } from "@/components/dates/arrow-keys";
import { type Point, cellAt } from "@/components/dates/drag";
import { DragSurface } from "@/components/dates/drag-surface";
import { nameDay } from "@/components/dates/months";
import { TwoWayScroll, type TwoWayScrollHandle } from "@/components/dates/two-way-scroll";
import { COLUMN_WIDTH, useColors } from "@/lib/theme";

import type { FleetCell, FleetSelection } from "../fleet-selection";
import { DAY_WIDTH, HEADING_HEIGHT, ROW_HEIGHT, TITLE_WIDTH, dayColumns, windowAt } from "./fleet-geometry";
import { FleetHeading } from "./fleet-heading";
import { FleetRow } from "./fleet-row";

const WEEKEND = [0, 6];

interface FleetTableProps {
  rows: Row[];
  from: LocalDate;
  to: LocalDate;
  today: LocalDate;
  selection: FleetSelection | null;
  onPressCell: (cell: FleetCell) => void;
  onPressTitle: (listingId: string) => void;
  onPressCorner: () => void;
  onDrag: (from: FleetCell, to: FleetCell) => void;
  ref: Ref<TwoWayScrollHandle>;
}

/** Every listing as a row over the same days. Only the rows and days near the view exist. */
export function FleetTable(props: FleetTableProps) {
  const { rows, from, to, today, selection, onPressCell, onPressTitle, onPressCorner, onDrag, ref } = props;
  const colors = useColors();
  const screen = useWindowDimensions();
  const offset = useRef<Point>({ x: 0, y: 0 });
  const anchor = useRef<FleetCell>(undefined);
  const [leadingColumn, setLeadingColumn] = useState(0);
  const [leadingRow, setLeadingRow] = useState(0);

  const allDays = useMemo(
    () =>
      datesFromTo(from, to).map((date, column) => ({ date, column, weekday: weekdayOf(date), name: nameDay(date) })),
    [from, to],
  );
  const [firstRow, lastRow] = windowAt(leadingRow, (screen.height * 0.6) / ROW_HEIGHT);
  const [firstColumn, lastColumn] = windowAt(
    leadingColumn,
    (Math.min(screen.width, COLUMN_WIDTH) - TITLE_WIDTH) / DAY_WIDTH,
  );
  const days = useMemo(() => allDays.slice(firstColumn, lastColumn + 1), [allDays, firstColumn, lastColumn]);

  const ruling = useMemo(
    () =>
      allDays.map(({ date, column, weekday }) => (
        <View
          key={date}
          style={[
            dayColumns(column),
            styles.column,
            { borderLeftColor: date === today ? colors.primary : colors.card },
            WEEKEND.includes(weekday) && { backgroundColor: colors.card },
          ]}
        />
      )),
    [allDays, today, colors],
  );

  function onScroll(moved: Partial<Point>) {
    const { x, y } = Object.assign(offset.current, moved);

    setLeadingColumn(cellAt(x + DAY_WIDTH / 2, DAY_WIDTH, allDays.length));
    setLeadingRow(cellAt(y, ROW_HEIGHT, rows.length));
  }

  function cellUnder({ x, y }: Point, isStart = false): FleetCell {
    const day = allDays[cellAt(Math.max(x - TITLE_WIDTH, 0) + offset.current.x, DAY_WIDTH, allDays.length)];
    const row = rows[cellAt(Math.max(y - HEADING_HEIGHT, 0) + offset.current.y, ROW_HEIGHT, rows.length)];
    return { date: day?.date ?? from, listingId: isStart && y < HEADING_HEIGHT ? undefined : row?.listingId };
  }
  const dragTo = (point: Point) => anchor.current && onDrag(anchor.current, cellUnder(point));
  function startDrag(point: Point) {
    anchor.current = point.x < TITLE_WIDTH ? undefined : cellUnder(point, true);
    dragTo(point);
  }

  const checked = new Set(selection?.listingIds);
  const selected = selection && {
    firstSelected: daysBetween(from, selection.start),
    lastSelected: daysBetween(from, selection.end),
  };

  return (
    <ArrowKeys stride={allDays.length} style={styles.fill}>
      <DragSurface onDragStart={startDrag} onDragMove={dragTo}>
        <TwoWayScroll
          ref={ref}
          width={TITLE_WIDTH + allDays.length * DAY_WIDTH}
          onScroll={onScroll}
          header={
            <FleetHeading
              {...{ days, today, selection, onPressCell, onPressCorner }}
              leading={allDays[leadingColumn]?.date ?? from}
              areAllChecked={checked.size === rows.length}
            />
          }
        >
          <View style={{ height: rows.length * ROW_HEIGHT }}>
            {ruling}
            {rows.slice(firstRow, lastRow + 1).map((row, position) => (
              <FleetRow
                key={row.listingId}
                {...{ row, from, to, days, onPressCell, onPressTitle }}
                {...(checked.has(row.listingId) && selected)}
                index={firstRow + position}
                dayCount={allDays.length}
                isChecked={selection ? checked.has(row.listingId) : undefined}
              />
            ))}
          </View>
        </TwoWayScroll>
      </DragSurface>
    </ArrowKeys>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, column: { borderLeftWidth: 1 } });
