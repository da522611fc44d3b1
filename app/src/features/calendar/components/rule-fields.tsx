import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import {
  DAY_MINUTES,
  type OpeningHours,
  type RulesAndTerms,
  SLOT_MINUTES,
  addMinutes,
  timeOfDay,
} from "@peer-rental/core/calendar";
import { onAnyDay, withoutBlanks } from "@peer-rental/core/time";

import { WEEKDAYS } from "@/components/dates/months";
import { TimeInput } from "@/components/dates/time-input";
import { ChoiceChip } from "@/components/ui/form/choices";
import { Labelled, type LabelledProps } from "@/components/ui/form/labelled";
import { PillButton } from "@/components/ui/pill-button";
import { Fill, Row } from "@/components/ui/stack";
import { toggled } from "@/utils/toggled";

const TIMES = Array.from({ length: DAY_MINUTES / SLOT_MINUTES }, (_, slot) =>
  addMinutes(onAnyDay("00:00"), slot * SLOT_MINUTES),
);

interface RulesControl {
  control: Control<RulesAndTerms>;
}

interface HoursInputProps {
  labels: Record<keyof OpeningHours, string>;
  value: OpeningHours;
  problem?: string;
  onChange: (hours: OpeningHours) => void;
}

const HoursInput = ({ labels, value, problem, onChange }: HoursInputProps) => (
  <Row style={styles.pair}>
    {(["from", "until"] as const).map((end) => (
      <Fill key={end}>
        <TimeInput
          label={labels[end]}
          times={TIMES}
          value={onAnyDay(value[end])}
          problem={end === "until" ? problem : undefined}
          onChange={(time) => onChange({ ...value, [end]: timeOfDay(time) })}
        />
      </Fill>
    ))}
  </Row>
);

interface WeekdayChipsProps extends LabelledProps {
  value: number[];
  /** Left out, all seven. */
  among?: number[];
  onToggle: (weekday: number) => void;
}

const WeekdayChips = ({ value, among, onToggle, ...labelled }: WeekdayChipsProps) => (
  <Labelled {...labelled}>
    <Row wrap role="group" aria-label={labelled.label}>
      {WEEKDAYS.map((name, weekday) =>
        among && !among.includes(weekday) ? null : (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            selected={value.includes(weekday)}
            onPress={() => onToggle(weekday)}
          />
        ),
      )}
    </Row>
  </Labelled>
);

export function UsualHoursField({ control }: RulesControl) {
  const opens = useController({ control, name: "pickupTime" }).field;
  const { field: closes, fieldState } = useController({ control, name: "returnTime" });
  return (
    <HoursInput
      labels={{ from: "Pickup from", until: "Return by" }}
      value={{ from: opens.value, until: closes.value }}
      problem={fieldState.error?.message}
      onChange={({ from, until }) => {
        opens.onChange(from);
        closes.onChange(until);
      }}
    />
  );
}

export function HandoverDaysField({ control }: RulesControl) {
  const { field, fieldState } = useController({ control, name: "handoverDays" });
  return (
    <WeekdayChips
      label="Days for pickups and returns"
      hint="A rental can still run across the other days."
      problem={fieldState.error?.message}
      value={field.value}
      onToggle={(weekday) => field.onChange(toggled(field.value, weekday).sort())}
    />
  );
}

/** Stays one button until the owner has a day with other hours. */
export function WeekdayHoursField({ control }: RulesControl) {
  const { field, formState } = useController({ control, name: "weekdayHours" });
  const [from, until, handoverDays] = useWatch({ control, name: ["pickupTime", "returnTime", "handoverDays"] });
  const weekdays = Object.keys(field.value).map(Number);
  const [isOpen, setIsOpen] = useState(false);
  const change = (weekday: number | string, hours: OpeningHours | null) =>
    field.onChange(withoutBlanks({ ...field.value, [weekday]: hours }));

  if (!isOpen && weekdays.length === 0) {
    return <PillButton kind="text" icon="plus" label="Other hours on some days" onPress={() => setIsOpen(true)} />;
  }
  return (
    <>
      <WeekdayChips
        label="Days with other hours"
        value={weekdays}
        among={[...handoverDays, ...weekdays]}
        onToggle={(weekday) => {
          setIsOpen(true);
          change(weekday, weekdays.includes(weekday) ? null : { from, until });
        }}
      />
      {Object.entries(field.value).map(([weekday, hours]) => {
        const name = WEEKDAYS[Number(weekday)];
        return (
          <HoursInput
            key={weekday}
            labels={{ from: `${name} from`, until: `${name} until` }}
            value={hours}
            problem={formState.errors.weekdayHours?.[weekday]?.until?.message}
            onChange={(next) => change(weekday, next)}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
