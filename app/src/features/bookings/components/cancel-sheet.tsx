import { useState } from "react";
import { Divider, Text } from "react-native-paper";

import { bookingRoutes } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";

import { Callout } from "@/components/ui/callout";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";

import { useBookingAction } from "../api/bookings";
import { type ActionSheetProps, NoteSheet } from "./note-sheet";

export function CancelSheet({ booking, onClose }: ActionSheetProps) {
  const cancel = useBookingAction(bookingRoutes.cancel);
  // The refund can change under the finger. A new one has to be accepted before it can be sent.
  const [accepted, setAccepted] = useState({ status: booking.status, refund: booking.cancellation?.refund ?? 0 });
  if (!booking.cancellation) return null;

  const { refund, refundedBefore, ownerShare, tax, late, explanation } = booking.cancellation;
  const isRequest = booking.status === "requested";
  const hasChanged = refund !== accepted.refund || booking.status !== accepted.status;
  const fees = booking.serviceFee + booking.protectionFee;
  const kept = booking.total - refundedBefore - refund;
  return (
    <NoteSheet
      booking={booking}
      title={isRequest ? "Withdraw this request?" : "Cancel this booking?"}
      confirmLabel={isRequest ? "Withdraw" : `Cancel and refund ${formatCents(refund)}`}
      disabled={hasChanged}
      onSend={(note) => cancel.mutateAsync({ params: { id: booking.id }, body: { expectedRefund: refund, note } })}
      onClose={onClose}
    >
      {hasChanged && (
        <Callout
          tone="warning"
          title={accepted.status === "requested" ? "The owner has just approved it" : "The refund has changed"}
          message={`${accepted.status === "requested" ? "The refund is now" : `It was ${formatCents(accepted.refund)} and is now`} ${formatCents(refund)}. The booking still stands.`}
          action={{ label: "I understand", onPress: () => setAccepted({ status: booking.status, refund }) }}
        />
      )}
      <Text variant="bodyLarge">{explanation}</Text>
      {!isRequest && (
        <TintedCard>
          {refundedBefore > 0 && (
            <>
              <FigureRow label="Paid" value={formatCents(booking.total)} />
              <FigureRow label="Already refunded" value={formatCents(-refundedBefore)} />
              {kept > 0 && <FigureRow label="Not refunded" value={formatCents(-kept)} />}
              <Divider />
            </>
          )}
          {late && refundedBefore === 0 && (
            <>
              <FigureRow label="You paid" value={formatCents(booking.total)} />
              <FigureRow label="Goes to the owner" value={formatCents(-ownerShare)} />
              <FigureRow label="Fees, not refunded" value={formatCents(-fees)} />
              {tax > 0 && <FigureRow label="Sales tax on what is kept" value={formatCents(-tax)} />}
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
