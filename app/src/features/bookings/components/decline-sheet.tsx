import { Text } from "react-native-paper";

import { MOVES, bookingRoutes } from "@peer-rental/core/bookings";

import { useBookingMove } from "../api/bookings";
import { type MoveSheetProps, NoteSheet } from "./note-sheet";

export function DeclineSheet({ booking, onClose }: MoveSheetProps) {
  const decline = useBookingMove(bookingRoutes.decline);
  return (
    <NoteSheet
      booking={booking}
      title="Decline this request?"
      confirmLabel="Decline request"
      onSend={(note) => decline.mutateAsync({ params: { id: booking.id }, body: { note } })}
      onClose={onClose}
    >
      <Text variant="bodyLarge">{MOVES.decline.money}</Text>
    </NoteSheet>
  );
}
