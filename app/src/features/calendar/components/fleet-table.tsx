import { type RefObject, useMemo, useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { datesFromTo, weekdayOf } from "@peer-rental/core/calendar";
import { type LocalDate, daysBetween } from "@peer-rental/core/time";

import { ArrowKeys } from "@/components/dates/arrow-keys";
import { type Point, cellAt } from "@/components/dates/drag";
import { nameDay } from "@/components/dates/months";
import { ScrollingDrag } from "@/components/dates/scrolling-drag";
import { TwoWayScroll, type TwoWayScrollHandle } from "@/components/dates/two-way-scroll";
import { useColors } from "@/lib/theme";

import type { FleetLine } from "../fleet-lines";
import type { FleetCell, FleetSelection } from "../fleet-selection";
import { useGeometry, windowAt } from "./fleet-geometry";
import { FleetHeading } from "./fleet-heading";
import { FleetRow } from "./fleet-row";

const WEEKEND = [0, 6];

interface FleetTableProps {
  lines: FleetLine[];
  checkedLines: FleetLine[];
  from: LocalDate;
  to: LocalDate;
  today: LocalDate;
  selection: FleetSelection | null;
  onPressCell: (cell: FleetCell) => void;
  onPressTitle: (line: FleetLine) => void;
  onPressCorner: () => void;
  onDrag: (from: FleetCell, to: FleetCell) => void;
  ref: RefObject<TwoWayScrollHandle | null>;
}

/** Every listing and unit as a row over the same days. Only the rows and days near the view exist. */
export function FleetTable(props: FleetTableProps) {
  const { lines, checkedLines, from, to, today, selection, onPressCell, onPressTitle, onPressCorner, onDrag, ref } =
    props;
  const colors = useColors();
  const { titleWidth, dayWidth, rowHeight, headingHeight, dayColumns } = useGeometry();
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
  const [firstRow, lastRow] = windowAt(leadingRow, (screen.height * 0.7) / rowHeight);
  const [firstColumn, lastColumn] = windowAt(leadingColumn, (screen.width - titleWidth) / dayWidth);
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
    [allDays, today, colors, dayColumns],
  );

  function onScroll(moved: Partial<Point>) {
    const { x, y } = Object.assign(offset.current, moved);

    setLeadingColumn(cellAt(x + dayWidth / 2, dayWidth, allDays.length));
    setLeadingRow(cellAt(y, rowHeight, lines.length));
  }

  function cellUnder({ x, y }: Point, isStart = false): FleetCell {
    const day = allDays[cellAt(Math.max(x - titleWidth, 0) + offset.current.x, dayWidth, allDays.length)];
    const row = lines[cellAt(Math.max(y - headingHeight, 0) + offset.current.y, rowHeight, lines.length)];
    return { date: day?.date ?? from, lineKey: isStart && y < headingHeight ? undefined : row?.key };
  }
  const dragTo = (point: Point) => anchor.current && onDrag(anchor.current, cellUnder(point));
  function startDrag(point: Point) {
    anchor.current = point.x < titleWidth ? undefined : cellUnder(point, true);
    dragTo(point);
  }

  const scrollBy = ({ x, y }: Point) => ref.current?.scrollTo({ x: offset.current.x + x, y: offset.current.y + y });

  const checked = new Set(checkedLines);
  const selected = selection && {
    firstSelected: daysBetween(from, selection.start),
    lastSelected: daysBetween(from, selection.end),
  };

  return (
    <ArrowKeys stride={allDays.length} style={styles.fill}>
      <ScrollingDrag
        corner={{ x: titleWidth, y: headingHeight }}
        onScrollBy={scrollBy}
        onDragStart={startDrag}
        onDragMove={dragTo}
      >
        <TwoWayScroll
          ref={ref}
          width={titleWidth + allDays.length * dayWidth}
          onScroll={onScroll}
          header={
            <FleetHeading
              {...{ days, today, selection, onPressCell, onPressCorner }}
              leading={allDays[leadingColumn]?.date ?? from}
              areAllChecked={checked.size === lines.length}
            />
          }
        >
          <View style={{ height: lines.length * rowHeight }}>
            {ruling}
            {lines.slice(firstRow, lastRow + 1).map((line, position) => (
              <FleetRow
                key={line.key}
                {...{ line, from, to, days, onPressCell, onPressTitle }}
                {...(checked.has(line) && selected)}
                index={firstRow + position}
                dayCount={allDays.length}
                isChecked={selection ? checked.has(line) : undefined}
              />
            ))}
          </View>
        </TwoWayScroll>
      </ScrollingDrag>
    </ArrowKeys>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, column: { borderLeftWidth: 1 } });
