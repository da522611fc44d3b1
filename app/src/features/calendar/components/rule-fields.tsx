import { useState } from "react";
import { type Control, useController } from "react-hook-form";

import { DAY_MINUTES, type RentalRules, SLOT_MINUTES, addMinutes, timeOfDay } from "@peer-rental/core/calendar";
import { describeClock, onAnyDay } from "@peer-rental/core/time";

import { SheetInput } from "@/components/dates/date-fields";
import { WEEKDAYS } from "@/components/dates/months";
import { TimeGrid } from "@/components/dates/time-grid";
import { ChoiceChip } from "@/components/ui/form/choices";
import { Labelled } from "@/components/ui/form/labelled";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { Row } from "@/components/ui/stack";
import { toggled } from "@/utils/toggled";

const TIMES = Array.from({ length: DAY_MINUTES / SLOT_MINUTES }, (_, slot) =>
  addMinutes(onAnyDay("00:00"), slot * SLOT_MINUTES),
);

interface ClockFieldProps {
  control: Control<RentalRules>;
  name: "pickupTime" | "returnTime";
  label: string;
}

export function ClockField({ control, name, label }: ClockFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const chosen = onAnyDay(field.value);
  return (
    <>
      <SheetInput
        label={label}
        icon="clock-outline"
        text={describeClock(field.value)}
        placeholder="Choose a time"
        problem={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <TimeGrid
            times={TIMES}
            selection={{ start: chosen, end: chosen }}
            onPress={(time) => {
              field.onChange(timeOfDay(time));
              setIsOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

export function HandoverDaysField({ control }: { control: Control<RentalRules> }) {
  const { field, fieldState } = useController({ control, name: "handoverDays" });
  const label = "Days for pickups and returns";
  return (
    <Labelled label={label} hint="A rental can still run across the other days." problem={fieldState.error?.message}>
      <Row wrap role="group" aria-label={label}>
        {WEEKDAYS.map((name, weekday) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            selected={field.value.includes(weekday)}
            onPress={() => field.onChange(toggled(field.value, weekday).sort())}
          />
        ))}
      </Row>
    </Labelled>
  );
}
