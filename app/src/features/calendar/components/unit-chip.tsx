import { useState } from "react";

import type { UnitLabel } from "@peer-rental/core/calendar";

import { PillButton } from "@/components/ui/pill-button";

import { UnitChoiceSheet } from "./unit-input";

interface UnitChipProps {
  units: UnitLabel[];
  shown?: UnitLabel;
  onShow: (unitId: string | null) => void;
}

/** Chooses whether a listing's calendar shows all its units, or one of them. */
export function UnitChip({ units, shown, onShow }: UnitChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const all = `All ${units.length} units`;
  return (
    <>
      <PillButton
        kind="tonal"
        icon="menu-down"
        label={shown?.name ?? all}
        spokenLabel={`Showing: ${shown?.name ?? all}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnitChoiceSheet
          units={units}
          noneLabel={all}
          value={shown?.id}
          onChange={onShow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
