import { Screen } from "@/components/screens/screen";
import { ExtensionForm } from "@/features/bookings/components/extension-form";
import { LoadedBooking, OpenAction } from "@/features/bookings/components/open-action";
import type { ScreenProps } from "@/hooks/use-go";

export default function ExtendScreen({ route }: ScreenProps<"Extend">) {
  return (
    <Screen title="Extend the rental">
      <LoadedBooking id={route.params.id}>
        {(booking) => (
          <OpenAction action="extend" booking={booking}>
            <ExtensionForm booking={booking} />
          </OpenAction>
        )}
      </LoadedBooking>
    </Screen>
  );
}
