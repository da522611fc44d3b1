import { useState } from "react";

import dayjs from "dayjs";

import type { Booking, BookingLine } from "@peer-rental/core/bookings";

import { SheetInput } from "@/components/dates/date-fields";
import { DateSheet } from "@/components/dates/date-sheets";
import { ChoiceChips, ChoiceGroup } from "@/components/ui/form/choices";
import type { LabelledProps } from "@/components/ui/form/labelled";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { Column, Fill, Row } from "@/components/ui/stack";
import { describeDay, describeTimeOfDay, deviceDateOf } from "@/utils/instants";

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, "0")}:${index % 2 ? "30" : "00"}`,
);

const instantAt = (date: string, time: string) => dayjs(`${date}T${time}`).toISOString();

interface MomentProps {
  value: string;
  onChange: (instant: string) => void;
}

/** A day and a time on the device's clock. */
function MomentInputs({ value, onChange }: MomentProps) {
  const [sheet, setSheet] = useState<"date" | "time">();
  const close = () => setSheet(undefined);
  const [date, time] = [deviceDateOf(value), dayjs(value).format("HH:mm")];
  const times = HALF_HOURS.map((value) => ({ value, label: describeTimeOfDay(instantAt(date, value)) }));
  return (
    <Row>
      <Fill>
        <SheetInput label="Day" text={describeDay(value)} placeholder="" onPress={() => setSheet("date")} />
      </Fill>
      <Fill>
        <SheetInput
          label="Your time"
          icon="clock-outline"
          text={describeTimeOfDay(value)}
          placeholder=""
          onPress={() => setSheet("time")}
        />
      </Fill>
      {sheet === "date" && (
        <DateSheet
          title="Day of the return"
          value={date}
          minDaysAhead={null}
          onChoose={(day) => onChange(instantAt(day, time))}
          onClose={close}
        />
      )}
      {sheet === "time" && (
        <BottomSheet title="Time of the return" onClose={close}>
          <ChoiceChips
            label="Time"
            choices={times}
            value={time}
            onChange={(chosen) => {
              onChange(instantAt(date, chosen));
              close();
            }}
          />
        </BottomSheet>
      )}
    </Row>
  );
}

interface ReturnTimeProps extends LabelledProps {
  booking: Booking;
  lines: BookingLine[];
  /** What choosing no time means. */
  unsetLabel: string;
  value: string | null | undefined;
  onChange: (instant: string | null) => void;
}

/** When items came back. One tap covers the usual case of a return that was on time and was never marked. */
export function ReturnTime({ booking: { now }, lines, unsetLabel, value, onChange, ...labelled }: ReturnTimeProps) {
  const [isOther, setIsOther] = useState(false);
  const [dueAt] = lines
    .map((line) => line.dueAt)
    .filter((due) => due <= now)
    .sort();
  const chosen = !value ? "unset" : value === dueAt && !isOther ? "due" : "other";
  const choices = [
    { value: "unset", label: unsetLabel },
    ...(dueAt ? [{ value: "due", label: "On time" }] : []),
    { value: "other", label: "Another time" },
  ];
  return (
    <Column>
      <ChoiceGroup
        {...labelled}
        choices={choices}
        value={chosen}
        onChange={(choice) => {
          setIsOther(choice === "other");
          onChange(choice === "unset" ? null : (dueAt ?? now));
        }}
      />
      {value && chosen === "other" ? <MomentInputs value={value} onChange={onChange} /> : null}
    </Column>
  );
}
