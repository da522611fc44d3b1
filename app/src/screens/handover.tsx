import { Screen } from "@/components/screens/screen";
import { HandoverForm } from "@/features/bookings/components/handover-form";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import type { ScreenProps } from "@/hooks/use-go";

export default function HandoverScreen({ route }: ScreenProps<"Handover">) {
  return (
    <Screen title="Handover">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenAction action="handover" booking={booking}>
            <HandoverForm booking={booking} lineId={route.params.lineId} />
          </OpenAction>
        )}
      </LoadedBooking>
    </Screen>
  );
}
