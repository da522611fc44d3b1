import { Screen } from "@/components/screens/screen";
import { ConditionForm } from "@/features/bookings/components/condition-form";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import type { ScreenProps } from "@/hooks/use-go";

export default function ReturnScreen({ route }: ScreenProps<"Return">) {
  return (
    <Screen title="Return">
      <LoadedBooking id={route.params.id}>
        {(booking) => {
          const action = booking.side === "owner" ? "return" : "reportReturned";
          return (
            <OpenAction action={action} booking={booking}>
              <ConditionForm action={action} booking={booking} />
            </OpenAction>
          );
        }}
      </LoadedBooking>
    </Screen>
  );
}
