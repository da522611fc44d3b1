import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useBooking } from "@/features/bookings/api/bookings";
import { BookingReviews } from "@/features/reviews/components/booking-reviews";
import type { ScreenProps } from "@/hooks/use-go";

export default function ReviewScreen({ route }: ScreenProps<"Review">) {
  return (
    <Screen title="Review">
      <Loaded query={useBooking(route.params.id)}>
        {(booking) => <BookingReviews key={booking.id} booking={booking} />}
      </Loaded>
    </Screen>
  );
}
