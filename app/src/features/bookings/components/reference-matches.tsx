import { PagedList } from "@/components/screens/paged-list";
import { useGo } from "@/hooks/use-go";

import { useBookingsByReference } from "../api/support";
import { BookingCard } from "./booking-card";

/** For support staff: the booking whose reference a caller has read out. */
export function ReferenceMatches({ reference }: { reference: string }) {
  const go = useGo();
  return (
    <PagedList
      query={useBookingsByReference(reference)}
      empty={{
        icon: "receipt-text-outline",
        title: `No booking has the reference ${reference}`,
        message: "Check it against their receipt, or search for their name.",
      }}
      renderItem={(booking) => (
        <BookingCard booking={booking} onPress={() => go.push("AdminBooking", { id: booking.id })} />
      )}
    />
  );
}
