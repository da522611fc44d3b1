import { useState } from "react";
import { Divider, Text } from "react-native-paper";

import { bookingRoutes } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { Callout } from "@/components/ui/callout";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

import { useBookingMove } from "../api/booking-move";
import { type MoveSheetProps, NoteSheet } from "./note-sheet";

export function CancelSheet({ booking, onClose }: MoveSheetProps) {
  const cancel = useBookingMove(bookingRoutes.cancel);
  const [firstShown] = useState(booking.cancellation?.refund);
  if (!booking.cancellation) return null;

  const { refund, ownerShare, late, explanation } = booking.cancellation;
  const isRequest = booking.status === "requested";
  const fees = booking.serviceFee + booking.protectionFee;
  return (
    <NoteSheet
      booking={booking}
      title={isRequest ? "Withdraw this request?" : "Cancel this booking?"}
      confirmLabel={isRequest ? "Withdraw" : `Cancel and refund ${formatCents(refund)}`}
      onSend={(note) => cancel.mutateAsync({ params: { id: booking.id }, body: { expectedRefund: refund, note } })}
      onClose={onClose}
    >
      {firstShown !== undefined && firstShown !== refund && (
        <Callout
          tone="warning"
          title="The refund has changed"
          message={`It was ${formatCents(firstShown)} and is now ${formatCents(refund)}. The booking still stands.`}
        />
      )}
      <Text variant="bodyLarge">{explanation}</Text>
      {!isRequest && (
        <TintedCard>
          {late && (
            <>
              <FigureRow label="You paid" value={formatCents(booking.total)} />
              <FigureRow label="Goes to the owner" value={formatCents(-ownerShare)} />
              <FigureRow label="Fees, not refunded" value={formatCents(-fees)} />
              <Divider />
            </>
          )}
          <FigureRow
            strong
            label={booking.side === "owner" ? "The renter gets back" : "You get back"}
            value={formatCents(refund)}
          />
        </TintedCard>
      )}
    </NoteSheet>
  );
}
