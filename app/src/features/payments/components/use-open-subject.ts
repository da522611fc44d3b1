import type { Subject } from "@peer-rental/core/ledger";

import { useGo } from "@/hooks/use-go";

/** Gives the way to open a booking or a sale. A debt has no screen of its own. */
export function useOpenSubject({ asAdmin = false } = {}): (subject: Subject | null) => (() => void) | undefined {
  const go = useGo();
  const bookingScreen = asAdmin ? "AdminBooking" : "Booking";
  return (subject) =>
    subject && subject.type !== "debt"
      ? () => go.navigate(subject.type === "booking" ? bookingScreen : "Sale", { id: subject.id })
      : undefined;
}
