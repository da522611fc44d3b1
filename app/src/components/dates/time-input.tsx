import { useState } from "react";

import { type WallTime, describeTime } from "@peer-rental/core/time";

import type { LabelledProps } from "@/components/ui/form/labelled";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";

import { SheetInput } from "./date-fields";
import { TimeGrid } from "./time-grid";

interface TimeInputProps extends LabelledProps {
  value: WallTime;
  times: WallTime[];
  isLive?: (time: WallTime) => boolean;
  onChange: (time: WallTime) => void;
}

/** Shows a time, and opens a sheet of the others that can be chosen. */
export function TimeInput({ value, times, isLive, onChange, ...labelled }: TimeInputProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SheetInput
        {...labelled}
        icon="clock-outline"
        text={describeTime(value)}
        placeholder="Choose a time"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={labelled.label} onClose={() => setIsOpen(false)}>
          <TimeGrid
            times={times}
            isLive={isLive}
            selection={{ start: value, end: value }}
            onPress={(time) => {
              onChange(time);
              setIsOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
