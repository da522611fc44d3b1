import { Screen } from "@/components/screens/screen";
import { ChargeForm } from "@/features/bookings/components/charge-form";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import type { ScreenProps } from "@/hooks/use-go";

export default function ExtraChargeScreen({ route }: ScreenProps<"ExtraCharge">) {
  return (
    <Screen title="Extra charge">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenAction action="addCharge" booking={booking}>
            <ChargeForm booking={booking} />
          </OpenAction>
        )}
      </LoadedBooking>
    </Screen>
  );
}
