import { Screen } from "@/components/screens/screen";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import { ReturnForm } from "@/features/bookings/components/return-form";
import type { ScreenProps } from "@/hooks/use-go";

export default function ReturnScreen({ route }: ScreenProps<"Return">) {
  return (
    <Screen title="Return">
      <LoadedBooking id={route.params.id}>
        {(booking) => {
          const action = booking.side === "owner" ? "return" : "reportReturned";
          return (
            <OpenAction action={action} booking={booking}>
              <ReturnForm lineId={route.params.lineId} action={action} booking={booking} />
            </OpenAction>
          );
        }}
      </LoadedBooking>
    </Screen>
  );
}
