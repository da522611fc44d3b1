import { type Ref, useCallback, useMemo } from "react";

import { type UnitLabel, weekdayOf } from "@peer-rental/core/calendar";
import type { Tariff } from "@peer-rental/core/pricing";
import type { LocalDate, Span } from "@peer-rental/core/time";

import { MonthScroller, type MonthScrollerHandle } from "@/components/dates/month-scroller";
import { WEEK_LENGTH, type Week, monthOf } from "@/components/dates/months";

import { shownPrices } from "../day-prices";
import {
  type Entry,
  countFreeUnits,
  describeState,
  describeUnits,
  entriesOfListing,
  entriesOn,
  withoutHandovers,
} from "../entries";
import { layDays } from "../lanes";
import { DAY_LANES, DayBars } from "./entry-bar";
import { FreeCount } from "./free-count";

const NUMBER_HEIGHT = 31;
const LANE_HEIGHT = 19;
const COUNT_HEIGHT = 30;

interface MonthViewProps {
  entries: Entry[];
  /** Given when several units are on show at once. Each day then says how many are free. */
  units?: UnitLabel[];
  handoverDays: number[];
  tariff: Tariff;
  range: Span;
  today: LocalDate;
  opensAt: LocalDate;
  selection: Span | null;
  onPressDay: (date: LocalDate) => void;
  onDrag: (from: LocalDate, to: LocalDate) => void;
  ref: Ref<MonthScrollerHandle>;
}

export function MonthView({ entries, units, handoverDays, tariff, range, ...scroller }: MonthViewProps) {
  const { today } = scroller;
  const priceOn = useMemo(() => shownPrices(tariff, today), [tariff, today]);
  const lookOf = useCallback(
    (date: LocalDate) => {
      const isClosed = !handoverDays.includes(weekdayOf(date));
      const held = entriesOn(entries, date);
      const state =
        date < today && held.length === 0 ? "past" : units ? describeUnits(held, units, date) : describeState(held);
      return {
        state: isClosed ? withoutHandovers(state) : state,
        faded: date < today || isClosed,
        struck: isClosed,
        price: priceOn(date),
      };
    },
    [entries, units, handoverDays, priceOn, today],
  );
  const renderOverlay = useCallback(
    ({ first, last, indent, dates }: Week) => (
      <>
        {units &&
          dates.map((date, position) => {
            const free = countFreeUnits(entries, units, date);
            const left = `${((indent + position) * 100) / WEEK_LENGTH}%` as const;
            const style = { top: NUMBER_HEIGHT, left, width: `${100 / WEEK_LENGTH}%` as const };
            return date < today && free === units.length ? null : (
              <FreeCount key={date} {...{ free, style }} total={units.length} />
            );
          })}
        <DayBars
          {...layDays(units ? entriesOfListing(entries) : entries, first, last, DAY_LANES)}
          columns={WEEK_LENGTH}
          indent={indent}
          top={NUMBER_HEIGHT + (units ? COUNT_HEIGHT : 0)}
          laneHeight={LANE_HEIGHT}
        />
      </>
    ),
    [entries, units, today],
  );

  return (
    <MonthScroller
      {...scroller}
      first={monthOf(range.start)}
      last={monthOf(range.end)}
      weekHeight={NUMBER_HEIGHT + DAY_LANES * LANE_HEIGHT + 1 + (units ? COUNT_HEIGHT : 0)}
      lookOf={lookOf}
      renderOverlay={renderOverlay}
    />
  );
}
