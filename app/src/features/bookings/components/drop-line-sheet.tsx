import { useState } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";

import { bookingRoutes } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { ChoiceRow } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { ProblemText } from "@/components/ui/typography";
import { messageOf } from "@/lib/api-client";

import { useBookingAction } from "../api/bookings";
import { ACTION_LABELS } from "../labels";
import type { ActionSheetProps } from "./note-sheet";

export function DropLineSheet({ booking, onClose }: ActionSheetProps) {
  const drop = useBookingAction(bookingRoutes.dropLine);
  const [chosenId, setChosenId] = useState<string>();
  const lines = booking.lines.flatMap(({ id, title, dropRefund }) =>
    dropRefund === null ? [] : [{ id, title, dropRefund }],
  );
  const chosen = lines.length === 1 ? lines[0] : lines.find((line) => line.id === chosenId);

  function send() {
    if (!chosen) return;
    const body = { lineId: chosen.id, expectedRefund: chosen.dropRefund };
    void drop.mutateAsync({ params: { id: booking.id }, body }).then(onClose, () => undefined);
  }

  return (
    <BottomSheet
      title={ACTION_LABELS.dropLine}
      onClose={onClose}
      footer={
        <PillButton
          kind="danger"
          label={chosen ? `Drop and refund ${formatCents(chosen.dropRefund)}` : "Choose an item"}
          disabled={!chosen}
          busy={drop.isPending}
          onPress={send}
        />
      }
    >
      <Text variant="bodyLarge">
        Its dates are freed, you earn nothing from it, and the rest of the booking stands.
      </Text>
      <View role="radiogroup" aria-label="Item to drop">
        {lines.map((line) => (
          <ChoiceRow
            key={line.id}
            label={line.title}
            note={`Refunds ${formatCents(line.dropRefund)}, fees included`}
            selected={line === chosen}
            onPress={() => setChosenId(line.id)}
          />
        ))}
      </View>
      {drop.error ? <ProblemText>{messageOf(drop.error)}</ProblemText> : null}
    </BottomSheet>
  );
}
