import { Screen } from "@/components/screens/screen";
import { LinkedCalendars } from "@/features/calendar/components/linked-calendars";
import type { ScreenProps } from "@/hooks/use-go";

export default function LinkedCalendarsScreen({ route }: ScreenProps<"LinkedCalendars">) {
  return (
    <Screen title="Linked calendars">
      <LinkedCalendars listingId={route.params.id} />
    </Screen>
  );
}
