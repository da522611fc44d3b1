import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useAdminBooking } from "@/features/bookings/api/support";
import { BookingFile } from "@/features/bookings/components/booking-file";
import type { ScreenProps } from "@/hooks/use-go";

export default function AdminBookingScreen({ route }: ScreenProps<"AdminBooking">) {
  return (
    <Screen title="Booking">
      <Loaded query={useAdminBooking(route.params.id)}>{(file) => <BookingFile file={file} />}</Loaded>
    </Screen>
  );
}
