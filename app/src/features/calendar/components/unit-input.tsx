import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";

import type { UnitLabel } from "@peer-rental/core/calendar";

import { SheetInput } from "@/components/dates/date-fields";
import type { Bound } from "@/components/ui/form/bound";
import { ChoiceRow } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";

import { useUnits } from "../api/units";

interface UnitChoice {
  value: string | null | undefined;
  onChange: (unitId: string | null) => void;
  /** What it means to name no unit. */
  noneLabel: string;
}

export function UnitChoiceSheet(props: UnitChoice & { units: UnitLabel[]; onClose: () => void }) {
  const { units, value = null, noneLabel, onChange, onClose } = props;
  function choose(id: string | null) {
    onChange(id);
    onClose();
  }
  return (
    <BottomSheet title="Choose a unit" onClose={onClose}>
      <View role="radiogroup" aria-label="Unit">
        {[{ id: null, name: noneLabel }, ...units].map(({ id, name }) => (
          <ChoiceRow key={id} label={name} selected={id === value} onPress={() => choose(id)} />
        ))}
      </View>
    </BottomSheet>
  );
}

/** Chooses one of a listing's units. For a listing of one item it shows nothing. */
export function UnitField<Values extends FieldValues, Output>({
  control,
  name,
  listingId,
  noneLabel,
}: Bound<Values, Output> & { listingId: string; noneLabel: string }) {
  const { field, fieldState } = useController({ control, name });
  const choice = { value: field.value, onChange: field.onChange, noneLabel };
  const units = useUnits(listingId).data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (units.length < 2) return null;
  return (
    <>
      <SheetInput
        label="Unit"
        icon="menu-down"
        text={choice.value ? (units.find(({ id }) => id === choice.value)?.name ?? null) : choice.noneLabel}
        placeholder="Choose a unit"
        problem={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UnitChoiceSheet {...choice} units={units} onClose={() => setIsOpen(false)} />}
    </>
  );
}
