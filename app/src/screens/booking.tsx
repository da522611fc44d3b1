import { Screen } from "@/components/screens/screen";
import { BookingDetail } from "@/features/bookings/components/booking-detail";
import { LoadedBooking } from "@/features/bookings/components/open-action";
import { useStartConversation } from "@/features/messages/api/conversations";
import { SecondChance } from "@/features/search/components/second-chance";
import type { ScreenProps } from "@/hooks/use-go";

export default function BookingScreen({ route }: ScreenProps<"Booking">) {
  const { id } = route.params;
  const { start, isStarting } = useStartConversation();
  return (
    <Screen title="Booking">
      <LoadedBooking id={id}>
        {(booking) => (
          <BookingDetail
            key={id}
            booking={booking}
            onMessage={() => start({ bookingId: id })}
            isOpeningMessages={isStarting}
          >
            <SecondChance booking={booking} />
          </BookingDetail>
        )}
      </LoadedBooking>
    </Screen>
  );
}
