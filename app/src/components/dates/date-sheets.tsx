import { useCallback, useState } from "react";

import { countOf } from "@peer-rental/core/text";
import { type LocalDate, type Span, addDays, daysBetween, describeSpan, hasTime } from "@peer-rental/core/time";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { ButtonPair } from "@/components/ui/action-bar";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { Muted } from "@/components/ui/typography";
import { useServerStatus } from "@/hooks/use-server-status";
import { deviceDateOf } from "@/utils/instants";

import { MONTH_PAGER_HEIGHT, MonthPager } from "./month-pager";
import { monthOf } from "./months";
import { type Selection, oneDay, selectByTap } from "./selection";

export interface DateLimits {
  /** The first day that can be chosen, counted from today. The default is 0, and `null` allows the past. */
  minDaysAhead?: number | null;
}

interface DayChooserProps extends DateLimits {
  selection: Span | null;
  onPressDay: (date: LocalDate) => void;
}

function Pager({ today, minDaysAhead = 0, selection, onPressDay }: DayChooserProps & { today: LocalDate }) {
  const earliest = minDaysAhead === null ? undefined : addDays(today, minDaysAhead);
  const [month, setMonth] = useState(monthOf(selection?.start ?? earliest ?? today));
  const lookOf = useCallback(
    (date: LocalDate) => ({ disabled: earliest !== undefined && date < earliest }),
    [earliest],
  );
  return <MonthPager {...{ month, today, earliest, selection, lookOf, onPressDay }} onTurn={setMonth} />;
}

const DayChooser = (props: DayChooserProps) => (
  <Loaded
    query={useServerStatus()}
    skeleton={<CardSkeletons count={1} lines={1} coverHeight={MONTH_PAGER_HEIGHT - 80} />}
  >
    {({ now }) => <Pager {...props} today={deviceDateOf(now)} />}
  </Loaded>
);

interface SheetProps<Value> extends DateLimits {
  title: string;
  value?: Value | null;
  onChoose: (value: Value) => void;
  /** Given, the sheet offers to clear the value. */
  onClear?: () => void;
  onClose: () => void;
}

const clearButton = ({ onClear, onClose }: Pick<SheetProps<never>, "onClear" | "onClose">) =>
  onClear && {
    label: "Clear",
    onPress() {
      onClear();
      onClose();
    },
  };

/** Chooses one day, and closes on the tap. */
export function DateSheet({ title, value, minDaysAhead, onChoose, onClear, onClose }: SheetProps<LocalDate>) {
  const clear = value ? clearButton({ onClear, onClose }) : undefined;
  return (
    <BottomSheet title={title} onClose={onClose} footer={clear && <ButtonPair secondary={clear} />}>
      <DayChooser
        minDaysAhead={minDaysAhead}
        selection={value ? oneDay(value) : null}
        onPressDay={(date) => {
          onChoose(date);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

/** `Jun 3–5 · 3 days`. Times are given as they are. */
export const describeDays = (span: Span): string =>
  hasTime(span.start)
    ? describeSpan(span)
    : `${describeSpan(span)} · ${countOf(daysBetween(span.start, span.end) + 1, "day")}`;

/** Chooses a first and a last day, which may be the same. */
export function DateRangeSheet({ title, value, minDaysAhead, onChoose, onClear, onClose }: SheetProps<Span>) {
  const [selection, setSelection] = useState<Selection | null>(value ? { ...value, isOpen: false } : null);
  const onPressDay = useCallback(
    (date: LocalDate) => setSelection((current) => selectByTap(current, oneDay(date))),
    [],
  );

  function confirm() {
    if (selection) onChoose({ start: selection.start, end: selection.end });
    onClose();
  }

  const footer = (
    <>
      <Muted aria-live="polite">
        {selection ? describeDays(selection) : "Tap the first day, then the last."}
        {selection?.isOpen ? ". Tap the last day for more." : ""}
      </Muted>
      <ButtonPair
        secondary={clearButton({ onClear, onClose })}
        primary={{ label: "Use these dates", disabled: !selection, onPress: confirm }}
      />
    </>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <DayChooser minDaysAhead={minDaysAhead} selection={selection} onPressDay={onPressDay} />
    </BottomSheet>
  );
}
