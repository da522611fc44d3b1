import { Screen } from "@/components/screens/screen";
import { ExtensionForm } from "@/features/bookings/components/extension-form";
import { LoadedBooking, OpenMove } from "@/features/bookings/components/open-move";
import type { ScreenProps } from "@/hooks/use-go";

export default function ExtendScreen({ route }: ScreenProps<"Extend">) {
  return (
    <Screen title="Extend the rental">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenMove action="extend" booking={booking}>
            <ExtensionForm booking={booking} />
          </OpenMove>
        )}
      </LoadedBooking>
    </Screen>
  );
}
