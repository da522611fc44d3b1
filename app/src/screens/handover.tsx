import { Screen } from "@/components/screens/screen";
import { ConditionForm } from "@/features/bookings/components/condition-form";
import { LoadedBooking, OpenMove } from "@/features/bookings/components/open-move";
import type { ScreenProps } from "@/hooks/use-go";

export default function HandoverScreen({ route }: ScreenProps<"Handover">) {
  return (
    <Screen title="Handover">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenMove action="handover" booking={booking}>
            <ConditionForm action="handover" booking={booking} />
          </OpenMove>
        )}
      </LoadedBooking>
    </Screen>
  );
}
