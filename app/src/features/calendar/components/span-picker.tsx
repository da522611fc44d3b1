import { useState } from "react";
import { Text } from "react-native-paper";

import { type ListingCalendar, lastStartDate, openingSlots } from "@peer-rental/core/calendar";
import { type LocalDate, type Span, type TimedSpan, addDays, dateOf, hasTime } from "@peer-rental/core/time";

import { describeDays } from "@/components/dates/date-sheets";
import type { DayLook } from "@/components/dates/day-cell";
import { MonthPager } from "@/components/dates/month-pager";
import { monthOf } from "@/components/dates/months";
import { TimeGrid } from "@/components/dates/time-grid";
import { Loaded } from "@/components/screens/loaded";
import { ChoiceGroup } from "@/components/ui/form/choices";
import { PillButton } from "@/components/ui/pill-button";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { TARGET } from "@/lib/theme";

import { useAvailability } from "../api/calendars";
import { shownPrices } from "../day-prices";
import { renterLooks } from "../day-states";
import { type Moving, type Picking, moveRule, newRentalRule } from "../picking";
import { MonthSkeleton } from "../skeleton/month-skeleton";
import { RefusalNotice } from "./refusal-notice";
import { RentalTimes } from "./rental-times";
import { RulesSummary } from "./rules-summary";

interface PickerProps {
  value: TimedSpan | null | undefined;
  /** Gets null while the choice is incomplete or refused. */
  onChange: (span: TimedSpan | null) => void;
  isDelivery?: boolean;
  /** The booked rental to give other dates. Even where its start stays, the value is the whole new span. */
  moving?: Moving;
}

const UNITS = [
  { value: false, label: "By the day" },
  { value: true, label: "By the hour" },
];
const UNTOUCHED = { anchor: null, refusal: null };

function nextStep({ isHourly = false, hasDay = false, hasStart = false }) {
  if (!isHourly) return hasStart ? "Tap the return day." : "Tap the pickup day.";
  if (!hasDay) return "Tap a day to see its times.";
  return hasStart ? "Tap the return time, or a later day to keep it overnight." : "Tap the pickup time.";
}

function Picker({ calendar, value, onChange, moving, isDelivery }: PickerProps & { calendar: ListingCalendar }) {
  const { availability, tariff } = calendar;
  const { rules } = availability;
  const today = dateOf(availability.now);
  const extending = moving?.freedom === "span" ? undefined : moving?.rental;
  const opening = extending?.end ?? value?.start;
  const [isHourly, setIsHourly] = useState(hasTime(opening ?? today));
  const [month, setMonth] = useState(monthOf(opening ?? today));
  /** The day whose times are on show. */
  const [day, setDay] = useState(opening && dateOf(value?.end ?? opening));
  const [{ anchor, refusal: tapRefusal }, setTaps] = useState<Omit<Picking, "span">>(UNTOUCHED);

  /** Each tap shows its refusal anew, even the same one. */
  const [tapCount, setTapCount] = useState(0);

  const rule = moving ? moveRule(availability, moving) : newRentalRule(availability);
  // The booked dates stand, even if they are past or the rules have changed since.
  const isAsBooked =
    tapCount === 0 &&
    moving &&
    !moving.isOtherItem &&
    value?.start === moving.rental.start &&
    value.end === moving.rental.end;
  // Dates that were free when they were chosen can be taken while the picker is open.
  const refusal = tapRefusal ?? (value && !isAsBooked ? rule.check(value) : null);
  const selection = value ?? (anchor ? { start: anchor, end: anchor } : extending) ?? null;
  const offersHours = availability.hourly && !rules.minDays && !extending;
  const looks = renterLooks(availability, month);
  const priceOn = shownPrices(tariff, today);
  // A start that waits for its return stays while later days are looked at.
  const anchorOn = (date: LocalDate) => (anchor && dateOf(anchor) <= date ? anchor : null);

  function apply({ span, ...taps }: Picking) {
    setTaps(taps);
    setTapCount(tapCount + 1);
    onChange(span);
  }
  const clear = () => apply({ ...UNTOUCHED, span: null });

  function jumpTo(span: Span) {
    apply({ ...UNTOUCHED, span });
    setMonth(monthOf(span.start));
    setDay(dateOf(span.end));
  }

  function pressDay(date: LocalDate) {
    setDay(date);
    if (!isHourly) return apply(rule.tap(anchor, date));
    const start = anchorOn(date);
    // A day with no time to offer says why at once.
    if (hasLiveTime(date)) apply({ anchor: start, span: null, refusal: null });
    else apply({ ...rule.tap(start, openingSlots(rules, date).at(-2) ?? date), anchor: start });
  }

  function chooseTimes(span: TimedSpan) {
    const refused = rule.check(span);
    apply({ anchor: null, span: refused ? (value ?? null) : span, refusal: refused && { ...refused, nextFree: null } });
  }

  const hasLiveTime = (date: LocalDate) => openingSlots(rules, date).some((time) => rule.isLive(anchorOn(date), time));

  function lookOf(date: LocalDate): DayLook {
    if (date < today) return { disabled: true, state: "past" };
    if (moving?.freedom === "extend" && moving.rental.start <= date && date < dateOf(moving.rental.end))
      return { state: "your rental" };
    const look = looks.get(date);
    const live = isHourly ? hasLiveTime(date) : rule.isLive(anchor, date);
    if (live) return { live, dotted: look?.dotted, state: look?.state, price: priceOn(date) };
    if (extending && date === dateOf(extending.end)) return { state: "your rental" };
    if (look?.dotted && offersHours && !isHourly && !anchor) return { ...look, faded: true, state: "only by the hour" };
    return { faded: true, struck: look?.struck, state: "unavailable" };
  }

  const hasStart = Boolean(anchor ?? extending);
  const daysOnShow = day ? { start: dateOf(value?.start ?? anchor ?? day), end: dateOf(value?.end ?? day) } : null;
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
        selection={isHourly ? daysOnShow : selection}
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
      {refusal && <RefusalNotice key={tapCount} refusal={refusal} onUse={jumpTo} />}
      <Row style={{ minHeight: TARGET }}>
        <Fill gap={0} aria-live="polite">
          {value ? <Text variant="titleSmall">{describeDays(value)}</Text> : null}
          {anchor || !value ? <Muted>{nextStep({ isHourly, hasDay: Boolean(day), hasStart })}</Muted> : null}
        </Fill>
        {anchor || value ? (
          <PillButton kind="text" label="Clear" spokenLabel="Clear the dates" onPress={clear} />
        ) : null}
      </Row>
      {value && moving?.freedom !== "extend" && !hasTime(value.start) ? (
        <RentalTimes
          {...{ availability, value, isDelivery }}
          isOut={Boolean(extending)}
          isLive={(span) => !rule.check(span)}
          onChange={chooseTimes}
        />
      ) : null}
      <RulesSummary rules={rules} />
    </Column>
  );
}

/** The renter's choice of days or hours. Only what the availability rule allows is offered, and the rest says why. */
export const SpanPicker = ({ listing, ...picker }: PickerProps & { listing: { id: string } }) => (
  <Loaded query={useAvailability(listing.id, picker.moving?.bookingId)} skeleton={<MonthSkeleton />}>
    {(calendar) => <Picker {...picker} calendar={calendar} />}
  </Loaded>
);
