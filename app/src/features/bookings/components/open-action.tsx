import { type ReactNode, useState } from "react";

import { type Booking, type BookingAction, STATUS_SENTENCES } from "@peer-rental/core/bookings";

import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { useGo } from "@/hooks/use-go";

import { useBooking } from "../api/bookings";

interface Props {
  action: BookingAction;
  booking: Booking;
  children: ReactNode;
}

/** Shows an action's form, or why the action is closed. A form that has been shown stays, so nothing typed vanishes. */
export function OpenAction({ action, booking, children }: Props) {
  const go = useGo();
  const isOpen = booking.actions.includes(action);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);
  if (wasOpen) return children;
  return (
    <NothingHere
      icon="calendar-lock-outline"
      title="That can't be done now"
      message={booking.refusals?.[action] ?? STATUS_SENTENCES[booking.status]}
      action={{ label: "Open the booking", onPress: () => go.popTo("Booking", { id: booking.id }) }}
    />
  );
}

export const LoadedBooking = ({ id, children }: { id: string; children: (booking: Booking) => ReactNode }) => (
  <Loaded query={useBooking(id)}>{children}</Loaded>
);

/** A form that was opened from Today goes back to Today, where the next handover waits. */
export function useBackToBooking(id: string) {
  const go = useGo();
  return () => (go.getState().routes.at(-2)?.name === "Today" ? go.goBack() : go.popTo("Booking", { id }));
}
