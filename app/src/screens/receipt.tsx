import { Screen } from "@/components/screens/screen";
import { BookingReceipt } from "@/features/bookings/components/booking-receipt";
import { LoadedBooking } from "@/features/bookings/components/open-action";
import type { ScreenProps } from "@/hooks/use-go";

export default function ReceiptScreen({ route }: ScreenProps<"Receipt">) {
  return (
    <Screen title="Receipt">
      <LoadedBooking id={route.params.id}>{(booking) => <BookingReceipt booking={booking} />}</LoadedBooking>
    </Screen>
  );
}
