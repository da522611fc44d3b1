import { Screen } from "@/components/screens/screen";
import { ChangeForm } from "@/features/bookings/components/change-form";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import type { ScreenProps } from "@/hooks/use-go";

export default function ChangeScreen({ route }: ScreenProps<"Change">) {
  return (
    <Screen title="Change the booking">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenAction action="change" booking={booking}>
            <ChangeForm booking={booking} />
          </OpenAction>
        )}
      </LoadedBooking>
    </Screen>
  );
}
