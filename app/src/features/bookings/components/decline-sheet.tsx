import { Text } from "react-native-paper";

import { bookingRoutes } from "@peer-rental/core/bookings";

import { useBookingAction } from "../api/bookings";
import { type ActionSheetProps, NoteSheet } from "./note-sheet";

export function DeclineSheet({ booking, onClose }: ActionSheetProps) {
  const decline = useBookingAction(bookingRoutes.decline);
  return (
    <NoteSheet
      booking={booking}
      title="Decline this request?"
      confirmLabel="Decline request"
      onSend={(note) => decline.mutateAsync({ params: { id: booking.id }, body: { note } })}
      onClose={onClose}
    >
      <Text variant="bodyLarge">The hold is released. Nothing is charged.</Text>
    </NoteSheet>
  );
}
