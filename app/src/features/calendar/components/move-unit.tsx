import { useState } from "react";
import { View } from "react-native";

import type { UnitLabel, UnitTrouble } from "@peer-rental/core/calendar";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { Callout } from "@/components/ui/callout";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { LinkRow } from "@/components/ui/rows";
import { Muted, ProblemText } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useFreeUnits, useMoveRental } from "../api/units";

const TROUBLES: Record<UnitTrouble, string> = {
  overdue: "is overdue from its last rental",
  service: "is still in service",
  lost: "is lost",
  clash: "is wanted by a linked calendar then",
};

function MoveSheet({ rentalId, onClose }: { rentalId: string; onClose: () => void }) {
  const move = useMoveRental();
  function choose({ id: unitId, name }: UnitLabel) {
    const onSuccess = () => {
      showToast(`Moved to ${name}.`);
      onClose();
    };
    move.mutate({ params: { id: rentalId }, body: { unitId } }, { onSuccess });
  }
  return (
    <BottomSheet title="Move to another unit" onClose={onClose}>
      {move.error && <ProblemText>{messageOf(move.error)}</ProblemText>}
      <Loaded fresh query={useFreeUnits(rentalId)} skeleton={<CardSkeletons count={2} lines={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Muted>No other unit is free for these dates. Free one, or ask the renter about other dates.</Muted>
          ) : (
            <View>
              {items.map((unit, index) => (
                <LinkRow
                  key={unit.id}
                  icon="swap-horizontal"
                  label={unit.name}
                  note={index === 0 && items.length > 1 ? "Leaves the smallest gaps" : null}
                  onPress={() => choose(unit)}
                />
              ))}
            </View>
          )
        }
      </Loaded>
    </BottomSheet>
  );
}

interface MoveUnitProps {
  /** A booking's line, or a rental made elsewhere. */
  rentalId: string;
  unitName: string;
  trouble?: UnitTrouble;
}

/** Offers another unit for a rental that is yet to go out: as a warning if its own is in trouble, and quietly if not. */
export function MoveUnit({ rentalId, unitName, trouble }: MoveUnitProps) {
  const [isOpen, setIsOpen] = useState(false);
  const button = { label: "Move to another unit", onPress: () => setIsOpen(true) };
  return (
    <>
      {trouble ? (
        <Callout tone="warning" message={`${unitName} ${TROUBLES[trouble]}.`} action={button} />
      ) : (
        <PillButton kind="text" icon="swap-horizontal" {...button} />
      )}
      {isOpen && <MoveSheet rentalId={rentalId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
