import { useState } from "react";
import { Text } from "react-native-paper";

import { type Availability, lastStartDate, openingSlots } from "@peer-rental/core/calendar";
import { type LocalDate, type Span, addDays, dateOf, describeSpan, hasTime } from "@peer-rental/core/time";

import { describeDays } from "@/components/dates/date-sheets";
import type { DayLook } from "@/components/dates/day-cell";
import { MonthPager } from "@/components/dates/month-pager";
import { monthOf } from "@/components/dates/months";
import { TimeGrid } from "@/components/dates/time-grid";
import { Loaded } from "@/components/screens/loaded";
import { Callout } from "@/components/ui/callout";
import { ChoiceGroup } from "@/components/ui/form/choices";
import { PillButton } from "@/components/ui/pill-button";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { TARGET } from "@/lib/theme";

import { useAvailability } from "../api/calendars";
import { renterLooks } from "../day-states";
import { type Extending, type Picking, extensionRule, newRentalRule } from "../picking";
import { MonthSkeleton } from "../skeleton/month-skeleton";
import { RulesSummary } from "./rules-summary";

interface PickerProps {
  value: Span | null | undefined;
  /** Gets null while the choice is incomplete or refused. */
  onChange: (span: Span | null) => void;
  /** The rental to lengthen. Its start stays, and the value is the whole new span. */
  extending?: Extending;
}

const UNITS = [
  { value: false, label: "By the day" },
  { value: true, label: "By the hour" },
];
const UNTOUCHED = { anchor: null, refusal: null };

function nextStep({ isHourly = false, hasDay = false, hasStart = false }) {
  if (!isHourly) return hasStart ? "Tap the return day." : "Tap the pickup day.";
  if (!hasDay) return "Tap a day to see its times.";
  return hasStart ? "Tap the return time." : "Tap the pickup time.";
}

function Picker({ availability, value, onChange, extending }: PickerProps & { availability: Availability }) {
  const { rules } = availability;
  const today = dateOf(availability.now);
  const opening = extending?.end ?? value?.start;
  const [isHourly, setIsHourly] = useState(hasTime(opening ?? today));
  const [month, setMonth] = useState(monthOf(opening ?? today));
  /** The day whose times are on show. */
  const [day, setDay] = useState(opening && dateOf(opening));
  const [{ anchor, refusal: tapRefusal }, setTaps] = useState<Omit<Picking, "span">>(UNTOUCHED);

  const rule = extending ? extensionRule(availability, extending) : newRentalRule(availability);
  // Dates that were free when they were chosen can be taken while the picker is open.
  const refusal = tapRefusal ?? (value ? rule.check(value) : null);
  const nextFree = refusal?.nextFree;
  const selection = value ?? (anchor ? { start: anchor, end: anchor } : extending) ?? null;
  const offersHours = availability.hourly && !rules.minDays && !extending;
  const looks = renterLooks(availability, month);

  function apply({ span, ...taps }: Picking) {
    setTaps(taps);
    onChange(span);
  }
  const clear = () => apply({ ...UNTOUCHED, span: null });

  function jumpTo(span: Span) {
    apply({ ...UNTOUCHED, span });
    setMonth(monthOf(span.start));
    setDay(dateOf(span.start));
  }

  function pressDay(date: LocalDate) {
    setDay(date);
    if (isHourly) clear();
    else apply(rule.tap(anchor, date));
  }

  function lookOf(date: LocalDate): DayLook {
    if (date < today) return { disabled: true, state: "past" };
    if (extending && extending.start <= date && date < dateOf(extending.end)) return { state: "your rental" };
    const look = looks.get(date);
    const live = isHourly
      ? openingSlots(rules, date).some((time) => rule.isLive(null, time))
      : rule.isLive(anchor, date);
    if (live) return { live, dotted: look?.dotted, state: look?.state };
    if (extending && date === dateOf(extending.end)) return { state: "your rental" };
    if (look?.dotted && offersHours && !isHourly && !anchor) return { ...look, faded: true, state: "only by the hour" };
    return { faded: true, struck: look?.struck, state: "unavailable" };
  }

  const hasStart = Boolean(anchor ?? extending);
  return (
    <Column>
      {offersHours && (
        <ChoiceGroup
          label="Rent it"
          choices={UNITS}
          value={isHourly}
          onChange={(hourly) => {
            setIsHourly(hourly);
            clear();
          }}
        />
      )}
      <MonthPager
        month={month}
        today={today}
        earliest={today}
        latest={addDays(lastStartDate(availability), hasStart ? rules.maxDays : 0)}
        selection={isHourly ? (day ? { start: day, end: day } : null) : selection}
        lookOf={lookOf}
        onPressDay={pressDay}
        onTurn={setMonth}
      />
      {isHourly && day ? (
        <TimeGrid
          times={openingSlots(rules, day)}
          selection={selection}
          isLive={(time) => rule.isLive(anchor, time)}
          onPress={(time) => apply(rule.tap(anchor, time))}
        />
      ) : null}
      <Row style={{ minHeight: TARGET }}>
        <Fill gap={0} aria-live="polite">
          {value ? <Text variant="titleSmall">{describeDays(value)}</Text> : null}
          {anchor || !value ? <Muted>{nextStep({ isHourly, hasDay: Boolean(day), hasStart })}</Muted> : null}
        </Fill>
        {anchor || value ? (
          <PillButton kind="text" label="Clear" spokenLabel="Clear the dates" onPress={clear} />
        ) : null}
      </Row>
      {refusal && (
        <Callout
          tone="danger"
          icon="calendar-remove-outline"
          message={refusal.message}
          action={nextFree ? { label: `Use ${describeSpan(nextFree)}`, onPress: () => jumpTo(nextFree) } : undefined}
        />
      )}
      <RulesSummary rules={rules} />
    </Column>
  );
}

/** The renter's choice of days or hours. Only what the availability rule allows is offered, and the rest says why. */
export const SpanPicker = ({ listing, ...picker }: PickerProps & { listing: { id: string } }) => (
  <Loaded query={useAvailability(listing.id, picker.extending?.bookingId)} skeleton={<MonthSkeleton />}>
    {({ availability }) => <Picker {...picker} availability={availability} />}
  </Loaded>
);
