import { type Ref, useCallback, useMemo } from "react";

import { weekdayOf } from "@peer-rental/core/calendar";
import type { Tariff } from "@peer-rental/core/pricing";
import type { LocalDate, Span } from "@peer-rental/core/time";

import { MonthScroller, type MonthScrollerHandle } from "@/components/dates/month-scroller";
import { WEEK_LENGTH, type Week, monthOf } from "@/components/dates/months";

import { shownPrices } from "../day-prices";
import { type Entry, describeState, entriesOn, withoutHandovers } from "../entries";
import { layDays } from "../lanes";
import { DAY_LANES, DayBars } from "./entry-bar";

const NUMBER_HEIGHT = 31;
const LANE_HEIGHT = 19;

interface MonthViewProps {
  entries: Entry[];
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

export function MonthView({ entries, handoverDays, tariff, range, ...scroller }: MonthViewProps) {
  const { today } = scroller;
  const priceOn = useMemo(() => shownPrices(tariff, today), [tariff, today]);
  const lookOf = useCallback(
    (date: LocalDate) => {
      const isClosed = !handoverDays.includes(weekdayOf(date));
      const held = entriesOn(entries, date);
      const state = date < today && held.length === 0 ? "past" : describeState(held);
      return {
        state: isClosed ? withoutHandovers(state) : state,
        faded: date < today || isClosed,
        struck: isClosed,
        price: priceOn(date),
      };
    },
    [entries, handoverDays, priceOn, today],
  );
  const renderOverlay = useCallback(
    ({ first, last, indent }: Week) => (
      <DayBars
        {...layDays(entries, first, last, DAY_LANES)}
        columns={WEEK_LENGTH}
        indent={indent}
        top={NUMBER_HEIGHT}
        laneHeight={LANE_HEIGHT}
      />
    ),
    [entries],
  );

  return (
    <MonthScroller
      {...scroller}
      first={monthOf(range.start)}
      last={monthOf(range.end)}
      weekHeight={NUMBER_HEIGHT + DAY_LANES * LANE_HEIGHT + 1}
      lookOf={lookOf}
      renderOverlay={renderOverlay}
    />
  );
}
